import { createRequire } from "node:module";
import { expect } from "@playwright/test";
import { createInstance } from "i18next";
import ar from "../../src/Locales/ar/index.js";
import { isolate } from "../../src/Locales/bidi.js";
import en from "../../src/Locales/en/index.js";
import { storeSession } from "./session.js";

const axe = createRequire(import.meta.url)("axe-core");

const createTexts = () => {
    const i18n = createInstance();
    i18n.init({
        resources: { en: { translation: en }, ar: { translation: ar } },
        lng: "en",
        initAsync: false,
        interpolation: { escape: value => isolate(value, i18n.dir()) },
    });
    return i18n;
};

/** Runs in the page: the visible texts that stick out of the window or are cut short. */
const findClippedTexts = () => {
    const scrollsSideways = node =>
        node !== null &&
        (getComputedStyle(node).overflowX === "auto" ||
            scrollsSideways(node.parentElement));
    const isClipped = node => {
        const { left, right } = node.getBoundingClientRect();
        const isFigure = /^[\s\d.,+\-\u2066-\u2069]+$/.test(node.textContent);
        return (
            ((left < -1 || right > window.innerWidth + 1) &&
                !scrollsSideways(node)) ||
            (isFigure && node.scrollWidth > node.clientWidth + 1)
        );
    };
    return [...document.querySelectorAll("body [dir=auto]")]
        .filter(node =>
            node.checkVisibility({
                visibilityProperty: true,
                opacityProperty: true,
            }),
        )
        .filter(isClipped)
        .map(node => node.textContent);
};

/** What tests do with the app in a page. */
export const driveApp = (page, server) => {
    const i18n = createTexts();

    const settle = () =>
        page.evaluate(async () => {
            await new Promise(requestAnimationFrame);
            await document.fonts.ready;
            const ending = document
                .getAnimations()
                .filter(
                    each => each.effect.getTiming().iterations !== Infinity,
                );
            await Promise.allSettled(ending.map(each => each.finished));
        });

    /** Opens the app on a device set to `language`, signed in if there is a `client`. */
    const open = async ({ client, path = "/", language = "en" } = {}) => {
        await i18n.changeLanguage(language);
        await page.addInitScript(tag => {
            Object.defineProperty(navigator, "languages", {
                value: [tag],
                configurable: true,
            });
        }, language);
        if (client) await storeSession(page, server.url, client);
        await page.goto(server.url + path);
        await page.getByRole("main").waitFor();
        return client;
    };

    return {
        open,
        t: (key, values) => i18n.t(key, values),
        tab: key =>
            page
                .getByRole("navigation")
                .getByRole("tab", { name: i18n.t(key) }),

        /** Gives the user's client. With a null company, the user has none. */
        openAs: async (company, { contact, ...options } = {}) =>
            open({
                ...options,
                client: await (company
                    ? server.owner(company, contact)
                    : server.signIn(contact)),
            }),

        openAsAgent: async ({ contact, ...options } = {}) =>
            open({ ...options, client: await server.addAgent(contact) }),

        /** Goes through the sign-in screen. */
        signIn: async contact => {
            const field = key => page.getByLabel(i18n.t(key), { exact: true });
            const button = key =>
                page.getByRole("button", { name: i18n.t(key) });
            await field("auth.contact").fill(contact);
            await button("auth.sendCode").click();
            await field("auth.code").waitFor();
            await field("auth.code").fill(server.codeFor(contact));
            await button("auth.signIn").click();
            await page.getByRole("banner").waitFor();
        },

        expectAccessible: async () => {
            await settle();
            await page.evaluate(axe.source);
            const { violations } = await page.evaluate(() => window.axe.run());
            const faults = violations.flatMap(({ id, nodes }) =>
                nodes.map(
                    node =>
                        `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`,
                ),
            );
            expect(faults).toEqual([]);
        },

        expectNoOverflow: async () => {
            await settle();
            await expect
                .poll(() => page.evaluate(findClippedTexts), { timeout: 3_000 })
                .toEqual([]);
        },

        screenshot: async (path, size) => {
            const usual = page.viewportSize();
            await page.setViewportSize({ ...usual, ...size });
            // Lists and charts lay themselves out again over a few frames.
            await page.waitForTimeout(300);
            await settle();
            await page.screenshot({ path });
            await page.setViewportSize(usual);
        },
    };
};
