import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createDatabase, startPostgres } from "./postgres.js";

export const ENGINES = ["sqlite", "postgres"];

/**
 * An empty database, as the settings that name it. `npm test` shares one PostgreSQL through
 * TEST_POSTGRES_URL; a test file that runs alone starts its own.
 */
export const createStorage = async engine => {
    if (engine === "sqlite") {
        const folder = await mkdtemp(join(tmpdir(), "sales-portal-"));
        return {
            env: { DATA_DIR: folder, DATABASE_URL: "" },
            remove: () => rm(folder, { recursive: true, force: true }),
        };
    }
    const shared = process.env.TEST_POSTGRES_URL;
    const own = shared ? null : await startPostgres({ fsync: "off" });
    const { url, drop } = await createDatabase(shared ?? own.url);
    return { env: { DATABASE_URL: url }, remove: own?.stop ?? drop };
};
