import { toTimestamp } from "../../core/days.js";
import { restartWatches } from "./balanceReview.js";
import { evaluateAlerts } from "./evaluate.js";

const EVALUATE = import.meta.resolve("./evaluate.js");

/** Other chores and a shutdown wait for this one, so a long queue takes several turns. */
const TURN_MILLIS = 20_000;

export const afterSync = (trx, { company, changes, now }) => {
    const ids = changes.materials.map(it => (it.after ?? it.before).id);
    return evaluateAlerts(trx, {
        company,
        now,
        materialIds: [...new Set(ids)],
        partyChanges: changes.parties,
    });
};

export const onLink = (trx, { company, userId, now }) =>
    evaluateAlerts(trx, { company, now, userId, materialIds: null });

export const onPremiumChange = async (trx, { company }) => {
    if (company.isPremium) await restartWatches(trx, company.id);
};

/** The daily pass of each company whose day has turned. */
export const chore = async ({ database, jobs, now }) => {
    const due = await database.db
        .selectFrom("alertStates")
        .select("companyId")
        .where("nextPassAt", "<=", toTimestamp(now))
        .orderBy("nextPassAt")
        .execute();
    const deadline = performance.now() + TURN_MILLIS;
    let failure;
    for (const { companyId } of due) {
        if (performance.now() > deadline) break;
        // One company's failure must not hold up the rest.
        await jobs.write(EVALUATE, "dailyPass", { companyId }).catch(error => {
            failure ??= error;
        });
    }
    if (failure) throw failure;
};
