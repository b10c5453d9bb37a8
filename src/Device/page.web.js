export const resetAddress = () => window.history.replaceState(null, "", "/");

export const setPageTitle = title => {
    document.title = title;
};
