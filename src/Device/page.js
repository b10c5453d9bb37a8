// Only a browser has a page, with an address and a title, round the app.
export const resetAddress = () => {};

export const setPageTitle = () => {};
