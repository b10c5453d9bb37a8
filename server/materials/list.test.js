import assert from "node:assert/strict";
import { it } from "node:test";
import Ajv from "ajv";
import { onEachEngine } from "../testing/engines.js";
import { exportReply, listReply } from "./schemas.js";
import { assertHas, material, openShop } from "./testing/shop.js";

const named = (...names) => names.map(name => material(name));
const lot = (expiry, qty = "1") => ({ expiry, qty });

onEachEngine("The materials list", server => {
    it("ignores case, accents, letter variants and the kind of digits", async () => {
        const shop = await openShop(
            server,
            named("أسبرين", "Crème", "رز بسمتي", "Rice 5 kg"),
        );
        const searches = {
            اسبرين: "أسبرين",
            creme: "Crème",
            رز: "رز بسمتي",
            "KG ٥ ric": "Rice 5 kg",
        };
        for (const [q, name] of Object.entries(searches)) {
            assert.deepEqual(await shop.ids({ q }), [name]);
        }
        assert.deepEqual(await shop.ids({ q: "rice flour" }), []);
    });

    it("takes %, _, quotes and backslashes as ordinary characters", async () => {
        const names = ["50% off", "a_b", "O'Neil", '12" pipe', "c\\d"];
        const shop = await openShop(server, named(...names, "plain"));
        for (const [place, q] of [..."%_'\"\\"].entries()) {
            assert.deepEqual(await shop.ids({ q }), [names[place]]);
        }
    });

    it("puts an exact barcode first in every order, and keeps its zeros", async () => {
        const shop = await openShop(server, [
            material("a", { barcode: "001234" }),
            material("b 00123"),
            material("z", { barcode: "00123", qty: "99" }),
        ]);
        for (const sort of ["name", "quantity", "expiry"]) {
            assert.deepEqual(await shop.ids({ q: " ٠٠١٢٣ ", sort, limit: 1 }), [
                "z",
                "a",
                "b 00123",
            ]);
        }
        assert.deepEqual(await shop.ids({ q: "123" }), ["a", "b 00123", "z"]);
    });

    it("lists a material once, with its total, stores and price range", async () => {
        const shop = await openShop(server, [
            material("rice", { qty: "40", lots: [lot("2027-01-01", "40")] }),
            material("rice", { storeId: "s2", qty: "-3", salePrice: "9" }),
            material("rice", {
                storeId: "s3",
                qty: "6.5",
                purchasePrice: null,
            }),
        ]);
        const [merged, ...others] = await shop.list();
        assert.deepEqual(others, []);
        assertHas(merged, {
            storeId: null,
            qty: "43.5",
            unit: "bag",
            storeCount: 3,
            stockedIn: ["s1", "s3"],
            purchasePrice: "6",
            salePrice: null,
            currency: "USD",
            salePrices: [{ currency: "USD", min: "8", max: "9" }],
            states: ["low", "out"],
            lowStores: [
                { storeId: "s2", qty: "-3", unit: "bag", threshold: "5" },
            ],
            lots: [
                {
                    storeId: "s1",
                    number: null,
                    expiry: "2027-01-01",
                    qty: "40",
                },
            ],
        });
        assertHas((await shop.list({ storeId: "s1" }))[0], {
            storeId: "s1",
            qty: "40",
            salePrice: "8",
            states: [],
        });
    });

    it("adds neither different units nor different currencies", async () => {
        const shop = await openShop(server, [
            material("oil", { unit: "carton" }),
            material("oil", {
                storeId: "s2",
                unit: "bottle",
                salePrice: "3000",
                currency: "IQD",
                purchasePrice: null,
            }),
        ]);
        assertHas((await shop.list())[0], {
            qty: null,
            unit: null,
            quantities: [
                { unit: "carton", qty: "10" },
                { unit: "bottle", qty: "10" },
            ],
            salePrice: null,
            currency: null,
            purchasePrice: "6",
            purchaseCurrency: "USD",
            salePrices: [
                { currency: "USD", min: "8", max: "8" },
                { currency: "IQD", min: "3000", max: "3000" },
            ],
        });
    });

    it("finds a material by any store's name or barcode, and shows the name that matched", async () => {
        const shop = await openShop(server, [
            material("m", { name: "Aubergine", barcode: "1" }),
            material("m", { storeId: "s2", name: "Eggplant", barcode: "2" }),
            material("n", { storeId: "s2", name: "Carrot" }),
        ]);
        const names = async query =>
            (await shop.list(query)).map(item => item.name);
        assert.deepEqual(await names(), ["Aubergine", "Carrot"]);
        assert.deepEqual(await names({ storeId: "s2" }), [
            "Carrot",
            "Eggplant",
        ]);
        assert.deepEqual(await names({ q: "egg", storeId: "s1" }), []);
        assertHas((await shop.list({ q: "2" }))[0], {
            name: "Eggplant",
            qty: "20",
            barcode: null,
        });
    });

    it("sorts by value within a currency, with what has no price last", async () => {
        const shop = await openShop(server, [
            material("unpriced", { purchasePrice: null }),
            material("dinars", { purchasePrice: "9000", currency: "IQD" }),
            material("small", { salePrice: "900" }),
            material("large", { qty: "100" }),
        ]);
        assert.deepEqual(await shop.ids({ sort: "value" }), [
            "large",
            "small",
            "dinars",
            "unpriced",
        ]);
        assert.deepEqual(await shop.ids({ sort: "value", currency: "IQD" }), [
            "dinars",
            "large",
            "small",
            "unpriced",
        ]);
        assert.deepEqual(await shop.ids({ sort: "saleValue" }), [
            "small",
            "large",
            "unpriced",
            "dinars",
        ]);
    });

    it("values stock per currency, and says what it left out or counted below zero", async () => {
        const shop = await openShop(server, [
            material("milk", {
                lots: [
                    lot("2026-03-09", "2"),
                    lot("2026-03-10", "3"),
                    lot("2026-04-10", "5"),
                ],
            }),
            material("owed", { qty: "-1" }),
            material("tea", {
                currency: "IQD",
                salePrice: "9000",
                purchaseCurrency: "USD",
            }),
            material("unpriced", { purchasePrice: null, salePrice: null }),
            material("delivery", { qty: "-500", tracksStock: false }),
        ]);
        assertHas(await shop.totals(), {
            counts: { all: 5, low: 1, out: 1, expiring: 1, expired: 1 },
            count: 5,
            negativeRows: 1,
            purchase: {
                values: [
                    {
                        currency: "USD",
                        stock: "114",
                        expiring: "18",
                        expired: "12",
                    },
                ],
                unpricedRows: 1,
            },
            sale: {
                values: [
                    {
                        currency: "USD",
                        stock: "72",
                        expiring: "24",
                        expired: "16",
                    },
                    {
                        currency: "IQD",
                        stock: "90000",
                        expiring: "0",
                        expired: "0",
                    },
                ],
                unpricedRows: 1,
            },
        });
        const expired = await shop.totals({ status: "expired" });
        assert.deepEqual(
            [
                expired.counts.all,
                expired.count,
                expired.purchase.values[0].stock,
            ],
            [5, 1, "60"],
        );
    });

    it("keeps the largest values exact", async () => {
        const most = "99999999999999.9999";
        const shop = await openShop(
            server,
            ["s1", "s2"].map(storeId =>
                material("m", {
                    storeId,
                    qty: most,
                    salePrice: "99999999999999",
                }),
            ),
        );
        assert.equal((await shop.list())[0].qty, "199999999999999.9998");
        assert.equal(
            (await shop.totals()).sale.values[0].stock,
            "19999999999999799980000000000.0002",
        );
    });

    it("uses each member's own thresholds, and previews others without saving them", async () => {
        const shop = await openShop(server, [
            material("a", { qty: "8" }),
            material("b", { qty: "30", lots: [lot("2026-05-01")] }),
        ]);
        const { path } = shop.company;
        assertHas(
            (await shop.totals({ lowStock: 30, expiryDays: 60 })).counts,
            { low: 2, expiring: 1 },
        );
        assertHas((await shop.totals()).counts, { low: 0, expiring: 0 });
        await shop.owner.put(`${path}/alert-settings`, {
            lowStock: 8,
            expiryDays: 60,
        });
        assert.deepEqual(await shop.ids({ status: "low" }), ["a"]);
        assert.deepEqual(await shop.ids({ status: "expiring" }), ["b"]);
        const partner = await server.owner(shop.company);
        assert.deepEqual(
            await partner.readAll(`${path}/materials`, { status: "low" }),
            [],
        );
    });

    it("ages lots at the company's midnight, with no sync", async () => {
        const shop = await openShop(server, [
            material("milk", { lots: [lot("2026-03-10")] }),
        ]);
        server.clock.set("2026-03-10T20:59:59Z");
        assert.deepEqual((await shop.list())[0].states, ["expiring"]);
        server.clock.set("2026-03-10T21:00:00Z");
        assert.deepEqual((await shop.list())[0].states, ["expired"]);
    });

    it("exports the stores that are low, with what all the stores hold", async () => {
        const shop = await openShop(server, [
            material("rice", { qty: "40" }),
            material("rice", { storeId: "s2", qty: "2", minQty: "12" }),
            material("salt"),
        ]);
        const [row, ...others] = await shop.exported({ status: "low" });
        assertHas(row, {
            id: "rice",
            storeId: "s2",
            qty: "2",
            threshold: "12",
            listedQty: "42",
            states: ["low"],
        });
        assert.deepEqual(others, []);
        assert.equal((await shop.exported()).length, 3);
        assert.deepEqual(await shop.exported({ q: "none" }), []);
    });

    it("writes the replies that its schemas promise", async () => {
        const shop = await openShop(server, [
            material("a", { lots: [lot("2026-03-01"), lot(null)] }),
            { id: "a", storeId: "s2", name: "a", qty: "0" },
            { id: "b", storeId: "s2", name: "b", qty: "1", tracksStock: false },
        ]);
        const ajv = new Ajv({ allowUnionTypes: true, validateFormats: false });
        for (const [route, schema] of [
            ["materials", listReply],
            ["material-export", exportReply],
        ]) {
            const body = await shop.owner.read(`${shop.company.path}/${route}`);
            assert.ok(ajv.validate(schema, body), ajv.errorsText());
            assert.deepEqual(
                Object.keys(body.items[0]).sort(),
                [...schema.properties.items.items.required].sort(),
            );
        }
    });

    it("pages past a name that folding makes very long", async () => {
        const shop = await openShop(
            server,
            ["a", "b"].map(id => material(id, { name: "ﷺ".repeat(500) })),
        );
        assert.deepEqual(await shop.ids({ limit: 1 }), ["a", "b"]);
    });

    it("refuses bad input, and keeps companies apart", async () => {
        const shop = await openShop(server, named("mine"));
        const other = await openShop(server, named("theirs"));
        for (const query of [
            { status: "fine" },
            { sort: "colour" },
            { cursor: "x" },
            { q: "a".repeat(101) },
        ]) {
            assert.equal(
                (await shop.owner.get(`${shop.company.path}/materials`, query))
                    .status,
                422,
            );
        }
        assert.deepEqual(
            [await shop.ids(), await other.ids()],
            [["mine"], ["theirs"]],
        );
        assert.equal(
            (await shop.owner.get(`${other.company.path}/material-export`))
                .status,
            404,
        );
    });
});
