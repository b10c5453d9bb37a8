// Every evaluation goes through here, in the transaction of its cause.
import { lockCompany } from "../companies/companies.js";
import { reviewBalances } from "./balanceReview.js";
import { lockMembers, openJournal, pruneAlerts } from "./journal.js";
import { reviewStock } from "./stockReview.js";

/**
 * Evaluates what has changed, for one `userId` or for everyone. `materialIds` null stands
 * for all materials. Whatever comes first on a company's day makes that day's full pass.
 * The company must be locked.
 */
export const evaluateAlerts = async (
    trx,
    { company, now, userId, materialIds = [], partyChanges = [] },
) => {
    const journal = await openJournal(trx, company, now);
    const isIdle = materialIds?.length === 0 && partyChanges.length === 0;
    if (journal.isPassDue || !isIdle) {
        const members = await lockMembers(trx, company.id);
        if (journal.isPassDue) {
            await reviewStock(trx, journal, members, null);
            for (const member of members) {
                await pruneAlerts(trx, member, journal.today);
            }
        } else {
            const chosen = members.filter(
                it => !userId || it.userId === userId,
            );
            await reviewStock(trx, journal, chosen, materialIds);
        }
        await reviewBalances(trx, journal, company, partyChanges);
    }
    await journal.close();
};

/** A job. A second server that comes for the same day finds nothing to do. */
export const dailyPass = (database, { companyId, now }) =>
    database.write(async trx => {
        const company = await lockCompany(trx, companyId);
        await evaluateAlerts(trx, { company, now });
    });
