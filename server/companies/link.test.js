import assert from "node:assert/strict";
import { it } from "node:test";
import { HOUR } from "../../core/days.js";
import { onEachEngine } from "../testing/engines.js";

onEachEngine("linking", server => {
    const link = (user, customerCode) =>
        user.post("/companies/link", { customerCode });

    it("takes a code in any case, with or without dashes, for all its companies", async () => {
        const { customerCode } = await server.addCompany({ name: "B" });
        await server.addCompany({
            name: "A",
            customerCode,
            timeZone: "Pacific/Kiritimati",
        });
        const user = await server.signIn();
        const plain = customerCode
            .toLowerCase()
            .replaceAll("-", "")
            .replaceAll("0", "o");
        for (const typed of [plain, ` ${customerCode.replaceAll("-", " ")} `]) {
            assert.equal((await link(user, typed)).body.items.length, 2);
        }
        const items = await user.readAll("/companies", { limit: 1 });
        assert.deepEqual(
            items.map(it => [it.name, it.today, it.lastSyncAt]),
            [
                ["A", "2026-03-11", null],
                ["B", "2026-03-10", null],
            ],
        );
    });

    it("allows ten wrong guesses an hour", async () => {
        const { customerCode } = await server.addCompany();
        const user = await server.signIn();
        for (let guess = 0; guess < 10; guess += 1) {
            assert.equal(
                (await link(user, `WRONG-${guess}`)).body.error.code,
                "unknown_customer_code",
            );
        }
        assert.equal((await link(user, customerCode)).status, 429);
        server.clock.advance(HOUR);
        assert.equal((await link(user, customerCode)).status, 200);
    });

    it("ends a revoked member's access at once, and their code with it", async () => {
        const company = await server.addCompany();
        const [leaver, stayer] = [
            await server.owner(company),
            await server.owner(company),
        ];
        const { customerCode } = await server.revoke(company, leaver.contact);
        assert.equal(
            (await leaver.get(`${company.path}/summaries`)).status,
            404,
        );
        assert.equal(
            (await stayer.get(`${company.path}/summaries`)).status,
            200,
        );
        assert.equal((await link(leaver, company.customerCode)).status, 422);
        assert.equal(
            (await link(await server.signIn(), customerCode)).status,
            200,
        );
    });

    it("shows no business data to a member who becomes an agent", async () => {
        const { owner, path } = await server.trading({});
        await server.addAgent(owner.contact);
        assert.equal((await owner.get(`${path}/summaries`)).status, 403);
        assert.equal((await owner.get("/companies")).status, 403);
    });
});
