import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { on, once } from "node:events";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { bodyOf, createClient } from "../testing/client.js";
import { AGENT, OWNER } from "./seed.js";

const BIN = fileURLToPath(new URL("../cli/main.js", import.meta.url));

/** Gives a function that waits until the child has printed a match. */
const watchOutput = child => {
    const chunks = on(child.stdout.setEncoding("utf8"), "data", {
        close: ["end"],
    });
    let output = "";
    return async pattern => {
        while (!pattern.test(output)) {
            const { value, done } = await chunks.next();
            assert.ok(!done, `The demo ended after printing:\n${output}`);
            output += value[0];
        }
        return pattern.exec(output)[1];
    };
};

test("the demo signs people in by printed codes, and leaves nothing behind", async t => {
    const folder = await mkdtemp(join(tmpdir(), "sales-portal-"));
    const demo = spawn(process.execPath, [BIN, "demo"], {
        cwd: folder,
        stdio: ["ignore", "pipe", "inherit"],
        env: {
            PORT: "0",
            TMPDIR: folder,
            DATA_DIR: join(folder, "real-data"),
            // `serve` would refuse to start with any of these.
            DATABASE_URL: "ignored",
            SMTP_URL: "ignored",
            SMS_GATEWAY_URL: "ignored",
        },
    });
    t.after(() => {
        demo.kill("SIGKILL");
        return rm(folder, { recursive: true, force: true });
    });
    const printed = watchOutput(demo);
    const url = await printed(/demo: (http:\/\/127\.0\.0\.1:\d+)\n/);
    const signIn = async contact => {
        const visitor = createClient(url);
        bodyOf(await visitor.post("/auth/code", { contact }));
        const code = await printed(new RegExp(`code for ${contact}: (\\d{6})`));
        const { token } = bodyOf(
            await visitor.post("/auth/verify", { contact, code }),
        );
        return createClient(url, token);
    };

    const owner = await signIn(OWNER);
    const { items } = await owner.read("/companies");
    assert.deepEqual(items.map(company => company.isPremium).sort(), [
        false,
        true,
    ]);
    const wholesaler = items.find(company => company.isPremium);
    const watches = await owner.read(`/companies/${wholesaler.id}/watches`);
    assert.equal(watches.items.length, 1);

    const agent = await signIn(AGENT);
    const tickets = await agent.readAll("/tickets");
    assert.deepEqual(tickets.map(ticket => ticket.status).sort(), [
        "answered",
        "closed",
        "open",
        "waiting",
    ]);

    const newcomer = await signIn("new@example.com");
    const customerCode = await printed(/(\S+) +Two Rivers Wholesale/);
    const linked = bodyOf(
        await newcomer.post("/companies/link", { customerCode }),
    );
    assert.deepEqual(
        linked.items.map(company => company.name),
        ["Two Rivers Wholesale"],
    );

    assert.match((await readdir(folder)).join(), /^sales-portal-demo-\w+$/);
    demo.kill("SIGINT");
    assert.deepEqual(await once(demo, "exit"), [0, null]);
    assert.deepEqual(await readdir(folder), []);
});
