import { dayOf, earlier, later } from "../../core/days.js";
import { toDecimal, toUnits } from "../../core/money.js";
import { PARTS } from "./parts.js";

/** What each part is grouped `by`, and the fields that add up within a group. */
const GROUPINGS = {
    parties: { by: ["kind"], sums: ["balanceA", "balanceB"] },
    materials: { by: ["storeId", "unit"], sums: ["qty"] },
    summaries: {
        by: ["currency"],
        sums: ["sales", "purchases", "expenses", "profit"],
    },
    operations: { by: ["type", "currency"], sums: ["total"] },
};

const createTally = ({ by, sums }) => {
    const groups = new Map();
    const fieldsFrom = (names, value) =>
        Object.fromEntries(names.map(name => [name, value(name)]));
    return {
        add: record => {
            const key = by.map(field => record[field]).join("\n");
            if (!groups.has(key))
                groups.set(key, { record, count: 0, units: {} });
            const group = groups.get(key);
            group.count += 1;
            for (const field of sums) {
                if (!(field in record)) continue;
                group.units[field] =
                    (group.units[field] ?? 0n) + toUnits(record[field]);
            }
        },
        list: () =>
            [...groups.keys()].sort().map(key => {
                const { record, count, units } = groups.get(key);
                return {
                    ...fieldsFrom(by, field => record[field] ?? null),
                    count,
                    ...fieldsFrom(sums, field => toDecimal(units[field])),
                };
            }),
    };
};

/**
 * An export whose `rows` are counted on their way through, so that they are read once.
 * `figures` then gives `counts` per part, `totals` per group and the `dates` spanned.
 */
export const withFigures = exported => {
    const [counts, totals, dates] = [{}, {}, {}];
    function* rows(part, options) {
        const { child } = PARTS[part];
        const tally = GROUPINGS[part] && createTally(GROUPINGS[part]);
        counts[part] = 0;
        for (const record of exported.rows(part, options)) {
            counts[part] += 1;
            if (record[child]) {
                counts[child] = (counts[child] ?? 0) + record[child].length;
            }
            if (record.date) {
                const day = dayOf(record.date);
                const span = (dates[part] ??= { from: day, to: day });
                span.from = earlier(span.from, day);
                span.to = later(span.to, day);
            }
            tally?.add(record);
            yield record;
        }
        if (tally) totals[part] = tally.list();
    }
    return { ...exported, rows, figures: { counts, totals, dates } };
};
