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
    const { to, text } = senders.texts.at(-1);
    assert.equal(to, "+9647700000001");
    const [, code] = /^رمز دخولك.* (\d{6})\./.exec(text);
    const { body } = await visitor.post("/auth/verify", { contact: to, code });
    assert.equal(body.user.locale, "ar");
});

test("a gateway that refuses is reported", async () => {
    senders.gatewayStatus = 500;
    const reply = await visitor.post("/auth/code", {
        contact: "+9647700000002",
    });
    assert.deepEqual(
        [reply.status, reply.body.error.code],
        [503, "send_failed"],
    );
});
