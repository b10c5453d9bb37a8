import assert from "node:assert/strict";
import path from "node:path";
import { after, before } from "node:test";
import { fileURLToPath } from "node:url";
import { sum, toDecimal, toUnits } from "../core/money.js";
import { pushCommand } from "../server/push/testing/command.js";
import { startServer } from "../server/testing/server.js";

const COMPANIES = {
    "online-retail": { currencyA: "GBP", timeZone: "Europe/London" },
    classicmodels: { currencyA: "USD", timeZone: "America/Los_Angeles" },
    "openboxes-lots": { currencyA: "USD", timeZone: "America/New_York" },
};

/** A path inside the folder that `npm run test:data` was given. */
export const dataPath = (...names) => {
    assert.ok(
        process.env.PUBLIC_DATA,
        "Run this with: npm run test:data -- DIR",
    );
    return path.join(process.env.PUBLIC_DATA, ...names);
};

/** Runs `sales-portal push --json` on a data set with its mapping, and gives the output. */
export const pushDataSet = async (name, args, syncKey) => {
    const mapping = new URL(`mappings/${name}.json`, import.meta.url);
    const { code, stdout, stderr } = await pushCommand(
        [
            dataPath(name),
            "--mapping",
            fileURLToPath(mapping),
            "--json",
            ...args,
        ],
        syncKey,
    );
    assert.equal(code, 0, stderr);
    return JSON.parse(stdout);
};

/**
 * Loads a data set into a real server before the checks of the calling file. By then the
 * result holds the `server`, the `company`, its signed-in `owner` and the command's
 * `report`; `push(...args)` sends the files again. `now` sets the server's clock.
 */
export const useDataSet = (name, { now } = {}) => {
    const data = {
        push: (...args) =>
            pushDataSet(
                name,
                ["--server", data.server.url, ...args],
                data.company.syncKey,
            ),
    };
    before(async () => {
        data.server = await startServer({ now });
        data.company = await data.server.addCompany({
            name,
            currencyB: undefined,
            ...COMPANIES[name],
        });
        data.report = await data.push();
        data.owner = await data.server.owner(data.company);
    });
    after(() => data.server?.close());
    return data;
};

/** The exact sum of one decimal field of some items. */
export const sumOf = (items, field) =>
    toDecimal(sum(items.map(item => toUnits(item[field]))));
