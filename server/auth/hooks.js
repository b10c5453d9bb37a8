import { toTimestamp } from "../../core/days.js";

export const chore = ({ database, now }) =>
    database.write(async trx => {
        for (const table of ["signInCodes", "throttles"]) {
            await trx
                .deleteFrom(table)
                .where("expiresAt", "<", toTimestamp(now))
                .execute();
        }
    });
