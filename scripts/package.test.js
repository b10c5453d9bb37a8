// The package as a vendor gets it: installed outside the checkout, with no development tools.
import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import {
    cpSync,
    existsSync,
    mkdtempSync,
    readdirSync,
    rmSync,
    writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { after, before, test } from "node:test";
import { ROOT } from "./run.js";

const folder = mkdtempSync(join(tmpdir(), "sales-portal-package-"));
const command = join(folder, "node_modules/.bin/sales-portal");
const env = {
    PATH: process.env.PATH,
    PORT: "0",
    DATA_DIR: join(folder, "data"),
};
const npm = (cwd, ...args) =>
    execFileSync("npm", [...args, "--loglevel=error"], { cwd });

before(() => {
    npm(ROOT, "pack", "--pack-destination", folder);
    const [tarball] = readdirSync(folder);
    writeFileSync(join(folder, "package.json"), "{}");
    npm(
        folder,
        "install",
        `./${tarball}`,
        "--ignore-scripts",
        "--prefer-offline",
        "--no-audit",
    );
    // Compiling SQLite again would take minutes and show nothing about this package.
    const built =
        "node_modules/better-sqlite3/build/Release/better_sqlite3.node";
    cpSync(join(ROOT, built), join(folder, built));
});

after(() => rmSync(folder, { recursive: true, force: true }));

const addressOf = async (t, subcommand) => {
    const child = spawn(command, [subcommand], {
        cwd: folder,
        env,
        stdio: ["ignore", "pipe", "inherit"],
    });
    const exited = once(child, "exit");
    t.after(() => child.kill() && exited);
    return new Promise((resolve, reject) => {
        exited.then(() => reject(new Error(`${subcommand} stopped`)));
        createInterface(child.stdout).on("line", line => {
            const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
            if (address) resolve(address);
        });
    });
};

const assertServesApp = async url => {
    const page = await fetch(`${url}/balances`);
    assert.match(
        page.headers.get("content-security-policy"),
        /default-src 'self'/,
    );
    const [, script] = /<script[^>]* src="([^"]+)"/.exec(await page.text());
    const { headers } = await fetch(url + script, { method: "HEAD" });
    assert.match(headers.get("content-type"), /javascript/);
    assert.match(headers.get("cache-control"), /immutable/);
};

test("the demo serves the browser app, and leaves the data folder alone", async t => {
    await assertServesApp(await addressOf(t, "demo"));
    assert.equal(existsSync(env.DATA_DIR), false);
});

test("serve serves the browser app, and takes the example export", async t => {
    const url = await addressOf(t, "serve");
    await assertServesApp(url);
    const run = (extra, ...args) =>
        execFileSync(command, args, {
            env: { ...env, ...extra },
            stdio: "pipe",
        });
    const add =
        "company add --name Shop --currency-a USD --currency-b IQD --time-zone UTC --json";
    const { syncKey } = JSON.parse(run({}, ...add.split(" ")));
    run(
        { SYNC_KEY: syncKey },
        "push",
        join(ROOT, "docs/example-export"),
        "--server",
        url,
    );
    assert.notEqual(
        JSON.parse(run({}, "company", "list", "--json"))[0].lastSyncAt,
        null,
    );
});

test("it brings no React Native", () => {
    assert.equal(existsSync(join(folder, "node_modules/react-native")), false);
});
