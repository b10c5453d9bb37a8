// Best-selling materials and top clients. These are jobs: a year's tallies take a while.
import { eachMonth, earlier, endOfMonth, later } from "../../core/days.js";
import { toDecimal } from "../../core/money.js";
import { WHOLE_COMPANY } from "../summaries/dailyTotals.js";
import { readMaterialNames } from "./materialNames.js";
import { monthOf, NAMED_LINE } from "./salesTallies.js";
import { leaders, tallyOf } from "./tally.js";

const PLACES = 5;

/** The fewest ranges of `period` that cover some days: closed months whole, the rest by day. */
const periodsOf = (from, to, openMonths) =>
    eachMonth(from, to).map(first => {
        const month = monthOf(first);
        const last = endOfMonth(first);
        return from <= first && last <= to && !openMonths.has(month)
            ? [month, month]
            : [later(from, first), earlier(to, last)];
    });

const readLeaders = async (trx, subject, { companyId, from, to, storeId }) => {
    const open = await trx
        .selectFrom("openMonths")
        .select("month")
        .where("companyId", "=", companyId)
        .execute();
    const openMonths = new Set(open.map(row => row.month));
    const byCurrency = new Map();
    for (const [first, last] of periodsOf(from, to, openMonths)) {
        const rows = await trx
            .selectFrom("salesTallies")
            .select(["currency", "entries"])
            .where("companyId", "=", companyId)
            .where("period", ">=", first)
            .where("period", "<=", last)
            .where("subject", "=", subject)
            .where("storeId", "=", storeId ?? WHOLE_COMPANY)
            .execute();
        for (const { currency, entries } of rows) {
            if (!byCurrency.has(currency)) byCurrency.set(currency, []);
            byCurrency.get(currency).push(entries);
        }
    }
    return [...byCurrency.keys()].sort().flatMap(currency =>
        leaders(tallyOf(byCurrency.get(currency)), PLACES).map(it => ({
            ...it,
            currency,
        })),
    );
};

const lookUp = async (trx, table, column, companyId, ids) => {
    if (ids.length === 0) return [];
    return trx
        .selectFrom(table)
        .selectAll()
        .where("companyId", "=", companyId)
        .where(column, "in", ids)
        .execute();
};

export const bestSellers = (database, filter) =>
    database.read(async trx => {
        const best = await readLeaders(trx, "material", filter);
        const isNamed = ({ id }) => id.startsWith(NAMED_LINE);
        const ids = best.filter(it => !isNamed(it)).map(it => it.id);
        const { companyId } = filter;
        const describe = await readMaterialNames(trx, companyId, ids);
        const named = await lookUp(
            trx,
            "lineNames",
            "materialId",
            companyId,
            ids,
        );
        return best.map(leader => {
            const materialId = isNamed(leader) ? null : leader.id;
            const material = describe(materialId, filter.storeId);
            const lineName = materialId
                ? named.find(it => it.materialId === materialId)?.name
                : leader.id.slice(NAMED_LINE.length);
            return {
                currency: leader.currency,
                materialId,
                name: material?.name ?? lineName ?? null,
                unit: material?.unit ?? null,
                qty: material?.hasMixedUnits ? null : toDecimal(leader.qty),
                amount: toDecimal(leader.amount),
                isListed: Boolean(material),
            };
        });
    });

export const topClients = (database, filter) =>
    database.read(async trx => {
        const best = await readLeaders(trx, "client", filter);
        const ids = best.map(it => it.id);
        const parties = await lookUp(
            trx,
            "parties",
            "id",
            filter.companyId,
            ids,
        );
        return best.map(({ id, currency, amount }) => {
            const party = parties.find(it => it.id === id);
            return {
                currency,
                partyId: id,
                name: party?.name ?? null,
                amount: toDecimal(amount),
                isListed: Boolean(party),
            };
        });
    });
