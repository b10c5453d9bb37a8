import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { HOUR, MINUTE } from "../../core/days.js";
import { onEachEngine } from "../testing/engines.js";

const newContact = () => `${randomUUID()}@example.com`;
const wrongFor = code => (code === "000000" ? "111111" : "000000");

onEachEngine(
    "sign-in",
    server => {
        const ask = (contact, address = "192.0.2.1") =>
            server
                .client()
                .post(
                    "/auth/code",
                    { contact },
                    { "x-forwarded-for": address },
                );
        const issued = async () => {
            const contact = newContact();
            await ask(contact);
            const verify = code =>
                server.client().post("/auth/verify", { contact, code });
            return { contact, code: server.codeFor(contact), verify };
        };

        it("takes a six-digit code once, in any digits", async () => {
            const { code, verify } = await issued();
            assert.match(code, /^\d{6}$/);
            const arabic = code.replace(/\d/g, digit => "٠١٢٣٤٥٦٧٨٩"[digit]);
            const replies = await Promise.all([verify(arabic), verify(arabic)]);
            assert.deepEqual(replies.map(it => it.status).sort(), [200, 422]);
        });

        it("lets a code last ten minutes", async () => {
            const [fresh, old] = [await issued(), await issued()];
            server.clock.advance(10 * MINUTE - 1);
            assert.equal((await fresh.verify(fresh.code)).status, 200);
            server.clock.advance(1);
            assert.equal(
                (await old.verify(old.code)).body.error.code,
                "wrong_code",
            );
        });

        it("kills a code after five wrong tries, not four", async () => {
            for (const [tries, status] of [
                [4, 200],
                [5, 422],
            ]) {
                const { code, verify } = await issued();
                await Promise.all(
                    Array.from({ length: tries }, () => verify(wrongFor(code))),
                );
                assert.equal((await verify(code)).status, status);
            }
        });

        it("sends five codes an hour to a contact", async () => {
            const contact = newContact();
            const replies = await Promise.all(
                Array.from({ length: 7 }, () => ask(contact)),
            );
            const refused = replies.filter(it => it.status === 429);
            assert.deepEqual(
                refused.map(it => it.headers.get("retry-after")),
                ["3600", "3600"],
            );
            server.clock.advance(HOUR);
            assert.equal((await ask(contact)).status, 200);
        });

        it("sends sixty codes an hour to a network", async () => {
            for (let host = 1; host <= 60; host += 1) {
                assert.equal(
                    (await ask(newContact(), `2001:db8::${host}`)).status,
                    200,
                );
            }
            assert.equal(
                (await ask(newContact(), "2001:db8::ffff")).status,
                429,
            );
            assert.equal(
                (await ask(newContact(), "2001:db8:0:1::1")).status,
                200,
            );
        });

        it("answers a known and an unknown contact alike", async () => {
            const { contact } = await server.signIn();
            const [known, unknown] = [
                await ask(contact),
                await ask(newContact()),
            ];
            assert.deepEqual(
                [known.status, known.body],
                [unknown.status, unknown.body],
            );
            assert.equal(
                (await ask("owner")).body.error.code,
                "invalid_contact",
            );
        });

        it("revokes one token at sign-out, and all of them with the account", async () => {
            const company = await server.addCompany();
            const phone = await server.owner(company);
            const tablet = await server.signIn(phone.contact);
            const laptop = await server.signIn(phone.contact);
            await phone.post("/auth/sign-out");
            assert.equal((await phone.get("/me")).status, 401);
            assert.equal((await tablet.delete("/me")).status, 200);
            assert.equal((await laptop.get("/me")).status, 401);
            const again = await server.signIn(phone.contact);
            assert.deepEqual((await again.read("/companies")).items, []);
            assert.equal((await server.trySync(company, {})).status, 200);
        });

        it("stores no token, key or code as it is", async () => {
            const company = await server.addCompany();
            const { token } = await server.owner(company);
            const { code } = await issued();
            const { db } = server.app.database;
            const values = [];
            for (const { name } of await db.introspection.getTables()) {
                const rows = await db.selectFrom(name).selectAll().execute();
                values.push(...rows.flatMap(Object.values).map(String));
            }
            assert.ok(values.includes(company.id));
            assert.ok(!values.includes(code));
            const { syncKey, customerCode } = company;
            for (const secret of [
                token,
                syncKey,
                customerCode,
                customerCode.replaceAll("-", ""),
            ]) {
                assert.ok(!values.some(value => value.includes(secret)));
            }
        });
    },
    { env: { TRUST_PROXY: "127.0.0.1" } },
);
