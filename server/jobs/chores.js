import { MINUTE } from "../../core/days.js";
import { hooksNamed } from "../hooks.js";

export const runChores = async ({ database, jobs, clock, log }) => {
    for (const chore of hooksNamed("chore")) {
        try {
            await chore({ database, jobs, now: clock() });
        } catch (error) {
            log.error({ err: error }, "chore failed");
        }
    }
};

/** Runs the chores now, which catches up after downtime, and then every minute. */
export const scheduleChores = app => {
    let timer;
    let running;
    let isStopped = false;
    const run = () => {
        running = runChores(app).then(() => {
            if (!isStopped) timer = setTimeout(run, MINUTE).unref();
        });
    };
    app.addHook("onListen", async () => run());
    app.addHook("preClose", async () => {
        isStopped = true;
        clearTimeout(timer);
        await running;
    });
};
