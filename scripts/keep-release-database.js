// Run once at each release: keeps a small database that every later release must open.
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { backUp } from "../server/database/sqliteFiles.js";
import { NOON } from "../server/testing/engines.js";
import { startServer } from "../server/testing/server.js";
import { openTradingHouse } from "../server/testing/tradingHouse.js";
import { VERSION } from "../server/version.js";
import { ROOT } from "./run.js";

const base = join(ROOT, "server/database/releases", VERSION);
const server = await startServer({ now: NOON });
const { company, owner, ids } = await openTradingHouse(server);
const { DATA_DIR } = server.storage.env;
const copy = join(DATA_DIR, "copy");
await backUp(DATA_DIR, copy, {});
// "wx": what a release stored is never made again.
await writeFile(`${base}.sqlite.gz`, gzipSync(await readFile(copy)), {
    flag: "wx",
});
await writeFile(
    `${base}.json`,
    `${JSON.stringify({ company, token: owner.token, ids }, null, 4)}\n`,
);
await server.close();
