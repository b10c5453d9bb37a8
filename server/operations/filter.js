import { OPERATION_TYPES } from "../../core/records.js";
import { searchWords } from "../../core/search.js";
import { holdsEveryWord, withinDays } from "../database/sql.js";
import { invalidInput } from "../errors.js";

const readTypes = text => {
    const types = text ? [...new Set(text.split(","))] : OPERATION_TYPES;
    if (types.every(type => OPERATION_TYPES.includes(type))) return types;
    throw invalidInput("type", `must be one of ${OPERATION_TYPES.join(", ")}`);
};

/** A request's filter, in a form that can go to a job. */
export const readFilter = ({ id }, { type, q = "", ...query }) => ({
    companyId: id,
    from: query.from,
    to: query.to,
    storeId: query.storeId,
    currency: query.currency,
    partyId: query.partyId,
    types: readTypes(type),
    words: searchWords(q),
});

const inNumberOrPartyName = (companyId, word) => eb =>
    eb.or([
        holdsEveryWord("operations.search", [word])(eb),
        eb(
            "partyId",
            "in",
            eb
                .selectFrom("parties as named")
                .select("named.id")
                .where("named.companyId", "=", companyId)
                .where(holdsEveryWord("named.search", [word])),
        ),
    ]);

export const selectMatching = (db, filter) => {
    let query = db
        .selectFrom("operations")
        .where("operations.companyId", "=", filter.companyId)
        .where(withinDays("date", filter));
    if (filter.types.length < OPERATION_TYPES.length) {
        query = query.where("type", "in", filter.types);
    }
    for (const column of ["storeId", "currency", "partyId"]) {
        if (filter[column]) query = query.where(column, "=", filter[column]);
    }
    for (const word of filter.words) {
        query = query.where(inNumberOrPartyName(filter.companyId, word));
    }
    return query;
};
