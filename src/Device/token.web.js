const KEY = "sales-portal.session";

export const readCredentials = async () =>
    JSON.parse(localStorage.getItem(KEY));

export const saveCredentials = async credentials =>
    localStorage.setItem(KEY, JSON.stringify(credentials));

export const removeCredentials = async () => localStorage.removeItem(KEY);
