import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { startSenders } from "../testing/senders.js";
import { startServer } from "../testing/server.js";

let senders, server, visitor;

before(async () => {
    senders = await startSenders();
    server = await startServer({ env: senders.env });
    visitor = server.client();
});

after(async () => {
    await server.close();
    senders.close();
});

test("a code arrives by e-mail and signs in", async () => {
    const contact = "Owner@Example.com";
    await visitor.post("/auth/code", { contact });
    const { from, to } = senders.mails.at(-1);
    assert.deepEqual([from, to], ["codes@example.com", ["owner@example.com"]]);
    const code = senders.lastMailedCode();
    const { body } = await visitor.post("/auth/verify", { contact, code });
    assert.equal(
        (await server.client(body.token).read("/me")).role,
        "customer",
    );
});

test("a code arrives through the SMS gateway, in the user's language", async () => {
    const contact = "00964 770 000 0001";
    await visitor.post("/auth/code", { contact, language: "ar" });
    const { to, text, authorization } = senders.texts.at(-1);
    assert.equal(authorization, `Basic ${btoa("vendor:p@ss")}`);
    assert.equal(to, "+9647700000001");
    const [, code] = /^رمز دخولك.* (\d{6})\./.exec(text);
    const { body } = await visitor.post("/auth/verify", { contact: to, code });
    assert.equal(body.user.locale, "ar");
});

test("a failed send is reported, and costs neither the hour's codes nor the last one", async () => {
    const contact = "+9647700000002";
    await visitor.post("/auth/code", { contact });
    const [code] = /\d{6}/.exec(senders.texts.at(-1).text);
    senders.gatewayStatus = 500;
    for (let tries = 0; tries < 6; tries += 1) {
        const { status, body } = await visitor.post("/auth/code", { contact });
        assert.deepEqual([status, body.error.code], [503, "send_failed"]);
    }
    assert.equal(
        (await visitor.post("/auth/verify", { contact, code })).status,
        200,
    );
});
