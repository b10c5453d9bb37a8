// Walks every route of the OpenAPI document, so a new route is covered as it is added.
import assert from "node:assert/strict";
import { it } from "node:test";
import {
    exampleCall,
    listRoutes,
    readEverything,
    send,
} from "../testing/apiDocument.js";
import { onEachEngine } from "../testing/engines.js";
import {
    BUSINESS_MARK,
    openTradingHouse,
    TICKET_MARK,
} from "../testing/tradingHouse.js";

const PUBLIC = ["GET /health", "POST /v1/auth/code", "POST /v1/auth/verify"];
const SYNC = "POST /v1/sync";

const isCompanyRoute = ({ template }) => template.includes("/companies/{");
const isTicketRoute = ({ template }) =>
    /^\/v1\/(tickets|attachments)/.test(template);

onEachEngine("every route", server => {
    /** `makeCaller` is called for each route, since some of them end a session. */
    const walk = async (makeCaller, check, isSpared = () => false) => {
        const house = await openTradingHouse(server);
        const before = await readEverything(house.owner, house.ids);
        const routes = await listRoutes(house.owner);
        assert.ok(routes.length > 30);
        for (const route of routes) {
            const reply = await send(
                await makeCaller(house),
                route,
                exampleCall(route, house.ids),
            );
            const text = JSON.stringify(reply.body);
            assert.ok(!text.includes(BUSINESS_MARK), route.name);
            if (!isSpared(route)) {
                assert.ok(!text.includes(TICKET_MARK), route.name);
                assert.ok(
                    !reply.headers.get("content-type").startsWith("image"),
                    route.name,
                );
            }
            assert.ok(
                check(route, reply.status),
                `${route.name} gave ${reply.status}`,
            );
        }
        const after = await readEverything(house.owner, house.ids);
        for (const route of routes.filter(it => !isSpared(it))) {
            assert.deepEqual(after[route.name], before[route.name], route.name);
        }
    };

    it("answers the owner, so the walk aims at real records", async () => {
        const { owner, ids } = await openTradingHouse(server);
        const answers = await readEverything(owner, ids);
        for (const [name, { status }] of Object.entries(answers)) {
            assert.equal(status, 200, name);
        }
        for (const mark of [BUSINESS_MARK, TICKET_MARK]) {
            assert.ok(JSON.stringify(answers).includes(mark));
        }
    });

    it("refuses a caller with no token", () =>
        walk(
            () => server.client(),
            (route, status) => PUBLIC.includes(route.name) || status === 401,
        ));

    it("lets a sync key do nothing but sync", () =>
        walk(
            ({ company }) => server.client(company.syncKey),
            ({ name }, status) =>
                PUBLIC.includes(name) || status === (name === SYNC ? 200 : 401),
        ));

    const keepsOut = (route, status) => {
        if (isCompanyRoute(route)) return status === 403 || status === 404;
        return route.name === SYNC ? status === 401 : status < 500;
    };

    it("gives another company's member nothing", async () => {
        const other = await server.addCompany({ premium: true });
        await walk(() => server.owner(other), keepsOut);
    });

    it("gives an agent tickets and nothing else", () =>
        walk(() => server.addAgent(), keepsOut, isTicketRoute));
});
