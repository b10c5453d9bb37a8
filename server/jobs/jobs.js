// Long work runs in threads, so that the main one keeps answering. A job is a module's
// export, `(database, args) => result`, named by `import.meta.resolve(file)` and its name.
// It finds the time in `args.now`.
import pLimit from "p-limit";
import { Piscina } from "piscina";
import { MINUTE } from "../../core/days.js";
import { ApiError } from "../errors.js";

const POSTGRES_WRITERS = 4;

const startPool = ({ databaseUrl, dataDir }) =>
    new Piscina({
        filename: import.meta.resolve("./worker.js"),
        workerData: { databaseUrl, dataDir },
        minThreads: 0,
        maxThreads: 1,
        // Longer than the usual gap between two syncs.
        idleTimeout: 10 * MINUTE,
        concurrentTasksPerWorker: POSTGRES_WRITERS,
        // The default parks an idle thread, which would freeze its database sockets.
        atomics: "disabled",
        recordTiming: false,
    });

const stopPool = async pool => {
    if (pool.threads.length > 0) await pool.run(null, { name: "close" });
    await pool.destroy();
};

export const startJobs = ({ config, database, clock }) => {
    const [writers, readers] = [startPool(config), startPool(config)];
    // One job at a time joins SQLite's queue, so a short write waits for one job at most.
    const writing = pLimit(database.engine === "sqlite" ? 1 : POSTGRES_WRITERS);
    const heavy = pLimit(1);

    const run = async (pool, module, name, args) => {
        const task = { module, name, args: { ...args, now: clock() } };
        const { value, failure, isApiError } = await pool.run(task);
        if (!failure) return value;
        throw Object.assign(isApiError ? new ApiError() : new Error(), failure);
    };

    return {
        read: (module, name, args) => run(readers, module, name, args),
        /** Heavy jobs run one at a time, which bounds memory. */
        write: (module, name, args, { isHeavy } = {}) => {
            const job = () => run(writers, module, name, args);
            const queued = () => writing(() => database.inTurn(job));
            return isHeavy ? heavy(queued) : queued();
        },
        close: () => Promise.all([stopPool(writers), stopPool(readers)]),
    };
};
