// Seeded requests that no client should send. None may fail the server or hang it.
import assert from "node:assert/strict";
import { it } from "node:test";
import { gzipSync } from "node:zlib";
import fc from "fast-check";
import { exampleCall, listRoutes, send } from "../testing/apiDocument.js";
import { onEachEngine } from "../testing/engines.js";
import { material, operation, party } from "../testing/records.js";
import { openTradingHouse } from "../testing/tradingHouse.js";

const cursorOf = values =>
    Buffer.from(JSON.stringify(values)).toString("base64url");

const AWKWARD = [
    ...[
        "",
        " ",
        "\0",
        "\ud800",
        "%",
        "'",
        "\\",
        "__proto__",
        "constructor",
        "toString",
    ],
    ...[
        "0",
        "-1",
        "1.5",
        "1e400",
        "٣",
        "9".repeat(19),
        "-99999999999999.9999",
        "NaN",
    ],
    ...[
        "0000-01-01",
        "1900-01-01",
        "2999-12-31",
        "2026-02-30",
        "1900-01-01T00:00+23:59",
    ],
    ...["EUR", "ﷺ".repeat(100), "a ".repeat(50), "x".repeat(5000)],
    ...[null, true, 0, -1, 2 ** 63, 1e-9, [], [[]], {}, { toString: 1 }],
];
const piece = fc.constantFrom(
    "2026-03-10",
    "x",
    "",
    "1",
    "-1",
    "9".repeat(30),
    "\0",
    "2026-13-45",
);
const awkward = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...AWKWARD) },
    { weight: 1, arbitrary: fc.string({ unit: "binary" }) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
);
const cursor = fc.array(piece, { minLength: 1, maxLength: 4 }).map(cursorOf);

const JSON_TYPE = { "content-type": "application/json" };
const BAD_BODIES = [
    [Buffer.from("[".repeat(30_000) + "]".repeat(30_000)), JSON_TYPE],
    [Buffer.from(`{"a":"${"x".repeat(200_000)}"}`), JSON_TYPE],
    [
        gzipSync(Buffer.alloc(40_000_000)),
        { ...JSON_TYPE, "content-encoding": "gzip" },
    ],
    [Buffer.from([0x7b, 0x22, 0xff, 0xfe, 0x00]), JSON_TYPE],
    [Buffer.from('{"__proto__":{"role":"agent"}}'), JSON_TYPE],
    [Buffer.from("null"), JSON_TYPE],
    [Buffer.alloc(0), JSON_TYPE],
    [Buffer.from("a=1"), { "content-type": "text/plain" }],
    [Buffer.from("<a/>"), { "content-type": ";" }],
];

const asText = value =>
    typeof value === "string" ? value : JSON.stringify(value);

/** Some of a route's inputs, each replaced by an awkward value or by another valid word. */
const changesFor = ({ parameters, bodySchema }) => {
    const inputs = [
        ...parameters.filter(
            it => it.name !== "companyId" || it.in === "query",
        ),
        ...Object.entries(bodySchema?.properties ?? {}).map(
            ([name, schema]) => ({ in: "body", name, schema }),
        ),
    ].map(({ in: place, name, schema }) => {
        const words = schema.enum ? fc.constantFrom(...schema.enum) : awkward;
        const value = fc.oneof(name === "cursor" ? cursor : words, awkward);
        return value.map(it => [
            place,
            name,
            place === "body" ? it : asText(it),
        ]);
    });
    return inputs.length
        ? fc.array(fc.oneof(...inputs), { minLength: 1, maxLength: 3 })
        : fc.constant([]);
};

const assertAnswered = ({ status, body }, what) => {
    assert.ok(status < 500, `${status} for ${what}`);
    if (status >= 400) assert.equal(typeof body.error.code, "string", what);
};

onEachEngine("generated requests", server => {
    it("get an answer from every route", { timeout: 600_000 }, async () => {
        for (const route of await listRoutes(server.client())) {
            const { company, owner, ids } = await openTradingHouse(server);
            const caller =
                route.template === "/v1/sync"
                    ? server.client(company.syncKey)
                    : owner;
            const runs =
                route.parameters.length * 15 + (route.bodySchema ? 40 : 1);
            for (const changes of fc.sample(changesFor(route), {
                seed: 10,
                numRuns: runs,
            })) {
                const call = exampleCall(route, ids);
                for (const [place, name, value] of changes)
                    call[place][name] = value;
                const what = `${route.name} ${JSON.stringify(changes).slice(0, 300)}`;
                assertAnswered(await send(caller, route, call), what);
            }
            for (const [body, headers] of route.method === "GET"
                ? []
                : BAD_BODIES) {
                const call = { ...exampleCall(route, ids), body, headers };
                assertAnswered(await send(caller, route, call), route.name);
            }
        }
    });

    it("get an answer when one field of a synced row is awkward", async () => {
        const { company, owner, ids } = await openTradingHouse(server);
        const line = {
            materialId: "m1",
            name: "Line",
            qty: "99999999999999",
            price: "99999999999999",
        };
        const lot = { expiry: "2026-03-11", qty: "1", number: "L1" };
        const effect = { currency: "USD", amount: "99999999999999" };
        const rows = () => ({
            parties: [
                party("p1", { balanceA: "1", balanceB: "1", phone: "1" }),
            ],
            materials: [
                material("m1", {
                    barcode: "1",
                    unit: "kg",
                    minQty: "1",
                    salePrice: "1",
                    currency: "USD",
                    lots: [{ ...lot }],
                }),
            ],
            operations: [
                operation("o1", {
                    partyId: "p1",
                    storeId: "s1",
                    number: "1",
                    paid: "99999999999999",
                    lines: [{ ...line }],
                    effects: Array.from({ length: 12 }, () => ({ ...effect })),
                }),
            ],
        });
        const targets = ({
            parties: [client],
            materials: [item],
            operations: [sale],
        }) => [
            client,
            item,
            item.lots[0],
            sale,
            sale.lines[0],
            sale.effects[0],
        ];
        const reads = (await listRoutes(owner)).filter(
            it => it.method === "GET",
        );
        const choices = fc.tuple(
            fc.nat(),
            fc.nat(),
            fc.nat(),
            fc.constantFrom(...AWKWARD),
        );
        for (const [row, field, read, value] of fc.sample(choices, {
            seed: 11,
            numRuns: 400,
        })) {
            const body = rows();
            const target = targets(body)[row % 6];
            const name =
                Object.keys(target)[field % Object.keys(target).length];
            target[name] = value;
            const what = `${row % 6} ${name} ${JSON.stringify(value).slice(0, 100)}`;
            assertAnswered(await server.trySync(company, body), what);
            const route = reads[read % reads.length];
            assertAnswered(
                await send(owner, route, exampleCall(route, ids)),
                `${route.name} after ${what}`,
            );
        }
    });
});
