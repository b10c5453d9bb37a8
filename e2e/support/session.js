/** Leaves a page's browser as the app would after `client` (from the test server) signed in. */
export const storeSession = async (page, serverUrl, { token, user }) => {
    await page.goto(`${serverUrl}/health`);
    await page.evaluate(
        session => localStorage.setItem("sales-portal.session", session),
        JSON.stringify({ token, user }),
    );
};
