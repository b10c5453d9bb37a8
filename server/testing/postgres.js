// A throwaway PostgreSQL on loopback, from the binaries that this machine has.
import { execFile } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { existsSync, readdirSync } from "node:fs";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { promisify } from "node:util";
import pg from "pg";

const DEBIAN_HOME = "/usr/lib/postgresql";
const NOBODY = 65534;

/** The folder with initdb and pg_ctl, or undefined. Debian keeps them off the PATH. */
export const findPostgres = () =>
    [
        ...(existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : []).map(
            version => join(DEBIAN_HOME, version, "bin"),
        ),
        ...process.env.PATH.split(delimiter),
    ].find(folder =>
        ["initdb", "pg_ctl"].every(tool => existsSync(join(folder, tool))),
    );

export const freePort = async () => {
    const probe = createServer().listen(0, "127.0.0.1");
    await once(probe, "listening");
    const { port } = probe.address();
    await once(probe.close(), "close");
    return port;
};

/** `settings` are extra lines of postgresql.conf, such as `{ fsync: "off" }`. */
export const startPostgres = async (settings = {}) => {
    const bin = findPostgres();
    if (!bin) throw new Error("PostgreSQL is not installed: initdb not found.");
    const folder = await mkdtemp(join(tmpdir(), "sales-portal-pg-"));
    // PostgreSQL refuses to run as root.
    const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
    if (user.uid) await chown(folder, user.uid, user.gid);
    const data = join(folder, "data");
    const run = (tool, ...args) =>
        promisify(execFile)(join(bin, tool), ["-D", data, ...args], {
            ...user,
            cwd: folder,
        });
    const port = await freePort();
    const options = Object.entries({
        port,
        listen_addresses: "127.0.0.1",
        unix_socket_directories: folder,
        max_connections: 400,
        ...settings,
    }).map(([name, value]) => `-c ${name}=${value}`);
    const log = join(folder, "log");
    const start = () =>
        run("pg_ctl", "-l", log, "-o", options.join(" "), "start");
    const halt = (mode = "fast") => run("pg_ctl", "-m", mode, "stop");

    await run(
        "initdb",
        "-U",
        "postgres",
        "-A",
        "trust",
        "-E",
        "UTF8",
        "--locale=C",
        "-N",
    );
    await start();
    return {
        url: `postgres://postgres@127.0.0.1:${port}/postgres`,
        start,
        halt,
        stop: async () => {
            await halt("immediate");
            await rm(folder, { recursive: true, force: true });
        },
    };
};

const administer = async (url, statement) => {
    const client = new pg.Client(url);
    await client.connect();
    await client.query(statement).finally(() => client.end());
};

/** A new, empty database on a running server. */
export const createDatabase = async serverUrl => {
    const name = `test_${randomBytes(6).toString("hex")}`;
    await administer(serverUrl, `create database ${name}`);
    return {
        url: serverUrl.replace(/[^/]*$/, name),
        drop: () => administer(serverUrl, `drop database ${name} with (force)`),
    };
};
