import assert from "node:assert/strict";
import { once } from "node:events";
import { request } from "node:http";
import { connect } from "node:net";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { createClient } from "../testing/client.js";
import { runCommand, startServing } from "../testing/command.js";
import { operation, party } from "../testing/records.js";
import { startSenders } from "../testing/senders.js";
import { startServer } from "../testing/server.js";
import { ENGINES } from "../testing/storage.js";

const serveBeside = async (t, engine, env) => {
    const server = await startServer({ engine });
    const served = await startServing({ ...server.storage.env, ...env });
    t.after(() => served.stop("SIGKILL").then(server.close));
    return { server, served, visitor: createClient(served.url) };
};

for (const engine of ENGINES) {
    test(
        `SIGTERM finishes a sync in flight on ${engine}`,
        { timeout: 60_000 },
        async t => {
            const { server, served } = await serveBeside(t, engine);
            const { company, owner, path } = await server.trading({});
            // As a browser does, ahead of need.
            const unused = connect(
                new URL(served.url).port,
                "127.0.0.1",
            ).resume();
            const upload = request(`${served.url}/v1/sync`, {
                method: "POST",
                headers: {
                    authorization: `Bearer ${company.syncKey}`,
                    expect: "100-continue",
                },
            });
            await once(upload, "continue");
            const exited = served.stop();
            await sleep(300);
            upload.end(JSON.stringify({ operations: [operation("o1")] }));
            const [response] = await once(upload, "response");
            assert.equal(response.resume().statusCode, 200);
            assert.equal(await exited, 0);
            unused.destroy();
            assert.equal(
                (await owner.read(`${path}/operations`)).items.length,
                1,
            );
        },
    );
}

test("with no way to send a code, serve says so and prints none", async t => {
    const { served, visitor } = await serveBeside(t, "sqlite");
    const reply = await visitor.post("/auth/code", {
        contact: "a@example.com",
    });
    assert.equal(reply.body.error.code, "no_sender");
    await served.stop();
    const messages = served.log.map(line => JSON.parse(line).msg).join("\n");
    assert.match(messages, /No way to send sign-in codes/);
    assert.doesNotMatch(messages, /\d{6}/);
});

test("logs are JSON, with no secret, contact, name, search or figure", async t => {
    const senders = await startSenders();
    t.after(senders.close);
    const { server, served, visitor } = await serveBeside(t, "sqlite", {
        ...senders.env,
        LOG_LEVEL: "debug",
    });
    const { syncKey, customerCode, path } = await server.addCompany();
    const contact = "private@example.com";
    await visitor.post("/auth/code", { contact });
    const code = senders.lastMailedCode();
    const { token } = (await visitor.post("/auth/verify", { contact, code }))
        .body;
    const [owner, desktop] = [token, syncKey].map(it =>
        createClient(served.url, it),
    );
    await owner.post("/companies/link", { customerCode });
    await desktop.post("/sync", {
        parties: [party("p1", { name: "Hush Ltd", balanceA: "4321.87" })],
    });
    await desktop.post("/sync", Buffer.from('{"name": Hush 4321.87'));
    await owner.get(`${path}/operations/Hush`, { q: "Hush" });
    await owner.get("/Hush");
    await served.stop();

    const entries = served.log.map(line => JSON.parse(line));
    assert.ok(entries.some(it => it.route === "/v1/sync" && it.status === 422));
    const logged = JSON.stringify(
        entries.map(({ time, pid, ...rest }) => rest),
    );
    for (const secret of [
        syncKey,
        customerCode,
        token,
        code,
        contact,
        "Hush",
        "4321.87",
    ]) {
        assert.ok(!logged.includes(secret), secret);
    }
});

test("a wrong setting stops serve with its name", async () => {
    for (const env of [
        { PORT: "http" },
        { TRUST_PROXY: "1" },
        { DATABASE_URL: "mysql://127.0.0.1" },
        { SMTP_URL: "smtp://127.0.0.1" },
    ]) {
        const { code, stderr } = await runCommand(env, "serve");
        assert.equal(code, 1);
        assert.ok(stderr.includes(Object.keys(env)[0]));
    }
});
