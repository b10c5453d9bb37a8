import { addDays, earlier, later } from "../../core/days.js";
import { MAX_SYNC_BYTES, MAX_SYNC_ROWS } from "../../core/limits.js";
import { possibleDays } from "./dates.js";
import { PushError } from "./faults.js";
import { PARTS } from "./parts.js";
import { describeKey, keyOf } from "./stage.js";

/** Well under the server's limits, so that a retry on a poor connection costs little. */
const USUAL_SIZE = { rows: 10_000, bytes: 4 * 1024 * 1024 };
/** The bytes leave room for all that a body holds beside its rows. */
const LARGEST_SIZE = { rows: MAX_SYNC_ROWS, bytes: MAX_SYNC_BYTES - 1024 };
const LIMITS_TEXT = `one request (${MAX_SYNC_ROWS} rows, ${MAX_SYNC_BYTES / 2 ** 20} MB)`;

const exceeds = (size, batch, more = { rows: [], bytes: 0 }) =>
    batch.rows.length + more.rows.length > size.rows ||
    batch.bytes + more.bytes > size.bytes;

/** Rows that must travel together. `refusal` says why, should they outgrow a request. */
const createBlock = refusal => ({ rows: [], bytes: 0, refusal });

const addRow = (block, row) => {
    block.rows.push(row);
    block.bytes += row.bytes;
    if (exceeds(LARGEST_SIZE, block)) {
        throw new PushError(`${block.refusal()} Nothing was sent.`);
    }
};

const encode = (part, record) => {
    const json = JSON.stringify(record);
    return { part, record, json, bytes: Buffer.byteLength(json) + 1 };
};

function* encodedRows(exported, part, options) {
    for (const record of exported.rows(part, options))
        yield encode(part, record);
}

function* singleRows(exported, part) {
    for (const row of encodedRows(exported, part)) {
        const block = createBlock(
            () =>
                `In ${part}, ${describeKey(part, keyOf(part, row.record))} alone is larger than ${LIMITS_TEXT}.`,
        );
        addRow(block, row);
        yield block;
    }
}

const cannotSplit = subject => () =>
    `--complete cannot be used: the ${subject} do not fit ${LIMITS_TEXT}, and each request would remove the other's. Run without --complete.`;

function* wholePart(exported, part) {
    const block = createBlock(cannotSplit(part));
    for (const row of encodedRows(exported, part)) addRow(block, row);
    yield { ...block, complete: true };
}

function* dayBlocks(exported, part) {
    let block = null;
    for (const row of encodedRows(exported, part, { byDay: true })) {
        const [day, lastDay] = possibleDays(row.record.date);
        if (block && block.day !== day) yield block;
        if (block?.day !== day) {
            block = { ...createBlock(cannotSplit(`${part} of ${day}`)), day };
        }
        row.lastDay = lastDay;
        addRow(block, row);
    }
    if (block) yield block;
}

/**
 * A block a day, whose ranges join up from the export's first day to its last. The day of
 * a time with an offset depends on the company's zone, which is not known here. So the
 * range is only what is covered in any zone, and a block has as `carried` the earlier rows
 * that may fall in its range.
 */
function* dateRanges(exported, part) {
    let [firstDay, previousDay, carried] = [null, null, []];
    for (const block of dayBlocks(exported, part)) {
        for (const { lastDay } of block.rows) {
            firstDay = earlier(firstDay ?? lastDay, lastDay);
        }
        const from = later(
            firstDay,
            previousDay ? addDays(previousDay, 1) : "",
        );
        const complete = from <= block.day && { from, to: block.day };
        yield { ...block, carried, complete };
        carried = [...carried, ...block.rows].filter(
            row => row.lastDay > block.day,
        );
        previousDay = block.day;
    }
}

const blocksOf = (exported, part, isComplete) => {
    if (!isComplete) return singleRows(exported, part);
    const isDated = "date" in PARTS[part].fields;
    return (isDated ? dateRanges : wholePart)(exported, part);
};

/** What `complete` says of a part once it covers one more block. */
export const widen = (complete, next) =>
    complete?.from ? { from: complete.from, to: next.to } : next;

/**
 * An operation that the server holds in this request's range may since have moved to a day
 * of a later request. So the range is only marked complete once every row has arrived, by a
 * closing request that repeats the range's operations. The server keeps their lines.
 */
const withLateRemoval = ({ rows, complete: { operations, ...complete } }) => {
    if (!operations) return [{ rows, complete }];
    const repeated = rows
        .filter(row => row.part === "operations")
        .map(row => encode(row.part, { ...row.record, lines: undefined }));
    return [
        { rows, complete },
        { rows: repeated, complete: { operations }, isClosing: true },
    ];
};

/**
 * Splits an export into requests: `{ rows, complete }`, each row with its `part`, `record`
 * and `json`. Those that are `isClosing` must be sent after all the others. There is always
 * one request, since even an empty one shows that the export is alive.
 */
export function* planRequests(exported, { complete, size = USUAL_SIZE }) {
    const createRequest = () => ({ ...createBlock(), complete: {} });
    let request = createRequest();
    for (const part of exported.parts) {
        for (const block of blocksOf(exported, part, complete)) {
            let { rows } = block;
            if (request.rows.length > 0 && exceeds(size, request, block)) {
                yield* withLateRemoval(request);
                request = createRequest();
                rows = [...(block.carried ?? []), ...rows];
            }
            request.refusal = block.refusal;
            for (const row of rows) addRow(request, row);
            if (block.complete) {
                const { [part]: sofar } = request.complete;
                request.complete[part] = widen(sofar, block.complete);
            }
        }
    }
    yield request;
}

/** The fields of a sync body other than its parts. */
export const bodyFields = ({ takenAt }, complete, { confirmRemoval }) => ({
    takenAt,
    ...(Object.keys(complete).length > 0 && { complete }),
    ...(confirmRemoval && { confirmRemoval }),
});

export const bodyOf = (exported, { rows, complete }, options) => {
    const lists = exported.parts.flatMap(part => {
        const list = rows.filter(row => row.part === part).map(row => row.json);
        return list.length > 0 || complete[part]
            ? [`,"${part}":[${list.join(",")}]`]
            : [];
    });
    const fields = JSON.stringify(bodyFields(exported, complete, options));
    return `${fields.slice(0, -1)}${lists.join("")}}`;
};
