// The tests need PostgreSQL and Chromium, which npm does not carry.
import { existsSync } from "node:fs";
import { launchOptions } from "../e2e/support/chromium.js";
import { findPostgres } from "../server/testing/postgres.js";
import { run } from "./run.js";

const missing = [
    ...(findPostgres() ? [] : ["postgresql"]),
    ...(launchOptions.executablePath ? [] : ["chromium"]),
].join(" ");

if (missing && existsSync("/usr/bin/apt-get")) {
    const sudo = process.getuid() === 0 ? "" : "sudo ";
    console.log(`Installing what the tests need: ${missing}`);
    run(`${sudo}apt-get update`);
    run(
        `${sudo}env DEBIAN_FRONTEND=noninteractive apt-get install -y --no-install-recommends ${missing}`,
    );
} else if (missing) {
    console.error(`Install these and put them on the PATH: ${missing}`);
    process.exit(1);
}
