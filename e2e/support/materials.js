// A small shop, and the ways in which tests work its Materials tab.
import { expect } from "@playwright/test";
import { material } from "../../server/materials/testing/shop.js";

export const [ASPIRIN, CREAM, RICE, SALT] = [
    "أسبرين",
    "Crème 50%",
    "Rice 5 kg",
    "Salt",
];
export const EVERYTHING = [CREAM, RICE, SALT, ASPIRIN];

const operation = (id, type, price, qty, total) => ({
    id,
    type,
    number: id,
    date: "2026-03-01T09:00:00",
    storeId: "s1",
    currency: "USD",
    total,
    lines: [{ materialId: "rice", qty, price }],
});

const rice = { name: RICE, barcode: "00123", purchasePrice: "6.37" };

export const SHOP = {
    stores: [
        { id: "s1", name: "Main" },
        { id: "s2", name: "Harbour" },
    ],
    materials: [
        material("rice", {
            ...rice,
            qty: "40",
            lots: [{ expiry: "2026-03-20", qty: "30", number: "L7" }],
        }),
        material("rice", { ...rice, storeId: "s2", qty: "2", salePrice: "9" }),
        material("cream", { name: CREAM, barcode: "9001234", qty: "0" }),
        material("aspirin", {
            storeId: "s2",
            name: ASPIRIN,
            qty: "100",
            lots: [{ expiry: "2026-03-09", qty: "100" }],
        }),
        material("salt", {
            name: SALT,
            currency: "IQD",
            purchasePrice: "500",
            salePrice: "750",
        }),
    ],
    operations: [
        operation("S-1", "sale", "8", "21", "168"),
        operation("P-1", "purchase", "6.37", "50", "318.5"),
    ],
};

export const openShop = async (
    { server, app, page },
    { body = SHOP, path = "/materials", language } = {},
) => {
    const company = await server.addCompany();
    await server.sync(company, body);
    await app.openAs(company, { path, language });
    const rows = page.getByTestId("material-row").filter({ visible: true });
    // A recycled list keeps its rows in any order in the page.
    const topToBottom = () =>
        rows.evaluateAll(nodes =>
            nodes
                .sort(
                    (a, b) =>
                        a.getBoundingClientRect().top -
                        b.getBoundingClientRect().top,
                )
                .map(node => node.textContent),
        );
    return {
        rows,
        search: page.getByRole("searchbox", {
            name: app.t("materials.search"),
        }),
        chip: state =>
            page.getByRole("checkbox", {
                name: app.t(`materials.state.${state}`),
            }),
        choose: async (title, label) => {
            await page
                .getByRole("button", { name: new RegExp(`^${app.t(title)}:`) })
                .click();
            await page.getByRole("radio", { name: label }).click();
        },
        expectNames: names =>
            expect
                .poll(topToBottom)
                .toEqual(names.map(name => expect.stringContaining(name))),
    };
};
