import { openShop } from "../../server/alerts/testing/shop.js";

/** Resolves once the page's next poll for alerts has been answered. */
export const nextPoll = page =>
    page.waitForResponse(/\/push-devices\/.*\/messages/);

/** Opens the app as a shop's owner, and waits until it listens for alerts. */
export const listen = async ({ page, app }, shop, path, language) => {
    const polled = nextPoll(page);
    await app.open({ client: shop.owner, path, language });
    await polled;
};

/** A premium shop whose owner watches Corner Shop from a balance of 500. */
export const openWatchingShop = async server => {
    const shop = await openShop(server, { premium: true });
    await shop.balance("500");
    await shop.watch();
    return shop;
};

export const shown = (page, testId) =>
    page.getByTestId(testId).filter({ visible: true });
