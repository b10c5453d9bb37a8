// `npm run test:data -- DIR`: runs every *.check.js here against the public data in DIR.
import { spawnSync } from "node:child_process";
import { existsSync, readdirSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

const DATA_SETS = [
    "online-retail",
    "classicmodels",
    "openboxes-lots",
    "csv-spectrum",
];

const fail = message => {
    console.error(`${message}\nUsage: npm run test:data -- DIR`);
    process.exit(1);
};

const [given] = process.argv.slice(2);
if (!given) fail(`Name the folder that holds ${DATA_SETS.join(", ")}.`);
// npm runs scripts from the package's root, and INIT_CWD is where it was called.
const folder = path.resolve(process.env.INIT_CWD ?? "", given);
if (!existsSync(folder)) fail(`There is no folder ${folder}.`);
const missing = DATA_SETS.filter(name => !existsSync(path.join(folder, name)));
if (missing.length > 0) fail(`${folder} lacks ${missing.join(", ")}.`);

const here = fileURLToPath(new URL(".", import.meta.url));
const checks = readdirSync(here)
    .filter(name => name.endsWith(".check.js"))
    .map(name => path.join(here, name));
const { status } = spawnSync(
    process.execPath,
    ["--test", "--test-reporter=spec", ...checks],
    { stdio: "inherit", env: { ...process.env, PUBLIC_DATA: folder } },
);
process.exit(status ?? 1);
