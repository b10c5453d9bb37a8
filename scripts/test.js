// npm test [-- SUITE…]: installs what is missing, then runs every suite or those named.
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { attempt, installAndBuild, ROOT, run } from "./run.js";

const nodeTests = (...folders) => {
    const files = folders.flatMap(folder =>
        readdirSync(join(ROOT, folder), { recursive: true })
            .filter(file => file.endsWith(".test.js"))
            .map(file => join(folder, file)),
    );
    return `node --test --test-reporter=spec ${files.join(" ")}`;
};

const withPostgres = async command => {
    const { startPostgres } = await import("../server/testing/postgres.js");
    const postgres = await startPostgres({ fsync: "off" });
    const hasPassed = attempt(command, { TEST_POSTGRES_URL: postgres.url });
    await postgres.stop();
    return hasPassed;
};

const SUITES = {
    lint: () => attempt("npm run lint"),
    unit: () => attempt(nodeTests("core", "bench")),
    server: () => withPostgres(nodeTests("server")),
    components: () => attempt("npx jest"),
    browser: () => attempt("npx playwright test"),
    phones: () =>
        attempt(nodeTests("native")) &&
        attempt("node scripts/bundle-phones.js"),
    package: () => attempt(nodeTests("scripts")),
};

const names =
    process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const unknown = names.find(name => !Object.hasOwn(SUITES, name));
if (unknown) {
    console.error(
        `No suite is called ${unknown}. There are: ${Object.keys(SUITES).join(", ")}.`,
    );
    process.exit(1);
}

installAndBuild();
run("node scripts/system-tools.js");

const failed = [];
for (const name of names) {
    console.log(`\n== ${name} ==`);
    if (!(await SUITES[name]())) failed.push(name);
}
if (failed.length) console.error(`\nFailed: ${failed.join(", ")}`);
console.log(
    `suites: ${names.length - failed.length} passed, ${failed.length} failed`,
);
process.exitCode = failed.length ? 1 : 0;
