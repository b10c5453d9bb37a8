import {
    buttonOf,
    chipOf,
    openTrading,
    paramsOf,
    TRADE,
} from "./support/dashboard.js";
import { expect, test } from "./support/fixtures.js";

const openCharts = (fixtures, body = TRADE) =>
    openTrading(fixtures, body, { path: "/charts" });
const readoutOf = page => page.getByTestId("chart-readout");
const summaryOf = page => page.getByTestId("chart-summary");

const chartBox = async page => {
    await page.getByTestId("zero-line").waitFor({ state: "attached" });
    const { x, y, width, height } = await page
        .getByRole("slider")
        .boundingBox();
    return { at: part => x + width * part, middle: y + height / 2 };
};

test("each range states its total and growth", async ({
    page,
    server,
    app,
}) => {
    await openTrading({ server, app });
    await buttonOf(page, "Charts").click();
    await expect(summaryOf(page)).toHaveText(
        /9 Feb – 10 Mar 20262,150\.00USD.*-53\.3%.*4,600\.00 USD/,
    );

    await chipOf(page, "7 d").click();
    await expect(summaryOf(page)).toHaveText(/450\.00USD.*\+50%/);

    await chipOf(page, "12 mo").click();
    await expect(summaryOf(page)).toHaveText(
        /6,750\.00USDNo growth.*only part/,
    );
    await expect(readoutOf(page)).toHaveText(
        /^March 2026 \(so far\)Sales750\.00 USD1 Mar – 10 Mar 20250\.00/,
    );

    await chipOf(page, "Custom").click();
    await page.getByLabel("From").fill("2026-02-11");
    await page.getByLabel("To", { exact: true }).fill("2026-02-11");
    await buttonOf(page, "Apply").click();
    await expect(summaryOf(page)).toHaveText(
        /11 Feb 20261,400\.00USD.*was zero/,
    );
});

test("the metric, currency and store can be chosen", async ({
    page,
    server,
    app,
}) => {
    await openCharts({ server, app });
    await page.getByRole("tab", { name: "Profit" }).click();
    await expect(readoutOf(page)).toContainText(
        "Profit (estimated)-175.00 USD",
    );
    await chipOf(page, "IQD").click();
    await expect(readoutOf(page)).toContainText("1,500,000 IQD");
    await buttonOf(page, "Store: All stores").click();
    await page.getByRole("dialog").getByText("Harbour").click();
    await expect(summaryOf(page)).toHaveText(/20260IQD/);
});

test("dragging reads a day without redrawing, and leads to its operations", async ({
    page,
    server,
    app,
}) => {
    await openCharts({ server, app });
    const { at, middle } = await chartBox(page);
    await page
        .getByRole("slider")
        .locator("svg")
        .first()
        .evaluate(plot => {
            window.redraws = 0;
            const all = { attributes: true, childList: true, subtree: true };
            new MutationObserver(() => (window.redraws += 1)).observe(
                plot,
                all,
            );
        });

    await page.mouse.move(at(0.9), middle);
    await page.mouse.down();
    await page.mouse.move(at(0), middle, { steps: 10 });
    await expect(readoutOf(page)).toContainText("Monday, 9 February 2026");
    await page.mouse.move(at(0.115), middle, { steps: 3 });
    await page.mouse.up();
    await expect(readoutOf(page)).toHaveText(
        "Wednesday, 11 February 2026Sales1,400.00 USD12 Jan 20260.00 USD",
    );
    expect(await page.evaluate(() => window.redraws)).toBe(0);

    await buttonOf(page, "See this day's operations").click();
    await expect(buttonOf(page, "S-5")).toBeVisible();
    expect(paramsOf(page)).toEqual({
        type: "sale",
        from: "2026-02-11",
        to: "2026-02-11",
        currency: "USD",
    });
});

test("the keyboard and a screen reader get the same values", async ({
    page,
    server,
    app,
}) => {
    await openCharts({ server, app });
    const slider = page.getByRole("slider", { name: "Sales per day, USD" });
    await slider.press("ArrowLeft");
    await expect(slider).toHaveAttribute(
        "aria-valuetext",
        "Monday, 9 March 2026. Sales: 200.00 USD. 7 Feb 2026: 0.00 USD",
    );
});

test("days before the first record are a gap, not zero", async ({
    page,
    server,
    app,
}) => {
    await openCharts(
        { server, app },
        { operations: TRADE.operations.slice(6) },
    );
    await page.getByRole("slider").press("Home");
    await expect(readoutOf(page)).toHaveText(
        "Monday, 9 February 2026SalesNo data",
    );
    await expect(buttonOf(page, "See this day's operations")).toBeDisabled();
});

test.describe("with a finger", () => {
    test.use({ hasTouch: true, viewport: { width: 390, height: 640 } });

    test("sideways reads the chart, a tap picks a day, and upwards scrolls", async ({
        page,
        context,
        server,
        app,
    }) => {
        await openCharts({ server, app });
        const { at, middle } = await chartBox(page);
        const devTools = await context.newCDPSession(page);
        const touch = (type, ...touchPoints) =>
            devTools.send("Input.dispatchTouchEvent", { type, touchPoints });
        const swipe = async (x, dx, dy) => {
            await touch("touchStart", { x, y: middle });
            for (let step = 1; step <= 10; step += 1) {
                await touch("touchMove", {
                    x: x + (dx * step) / 10,
                    y: middle + (dy * step) / 10,
                });
            }
            await touch("touchEnd");
        };

        await swipe(at(0.7), at(0) - at(0.7), -20);
        await expect(readoutOf(page)).toContainText("9 February");
        expect((await chartBox(page)).middle).toBe(middle);

        await page.touchscreen.tap(at(0.99), middle);
        await expect(readoutOf(page)).toContainText("10 March");

        await swipe(at(0.3), 0, -120);
        await expect
            .poll(async () => (await chartBox(page)).middle)
            .toBeLessThan(middle);
        await expect(readoutOf(page)).toContainText("10 March");
    });
});
