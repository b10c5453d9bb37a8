// Checks a parsed sync body and turns it into typed rows. Nothing here touches the database.
import { parseInstant } from "../../core/days.js";
import { MAX_SYNC_ROWS } from "../../core/limits.js";
import { ApiError, tooLarge } from "../errors.js";
import {
    day,
    isObject,
    NOT_A_TIME,
    readRecord,
    record,
    required,
} from "./fields.js";
import { keyOf, PARTS } from "./parts.js";

const MAX_LISTED_FAULTS = 1000;

const RANGE = record(
    { from: required(day), to: required(day) },
    ({ from, to }) => from > to && ["from", "must not be after to"],
);

const faultList = () => {
    const listed = [];
    let count = 0;
    return {
        add(part, row, field, reason) {
            count += 1;
            if (count <= MAX_LISTED_FAULTS) {
                listed.push({ part, row, field, reason });
            }
        },
        throwIfAny() {
            if (count === 0) return;
            const { part, row, field, reason } = listed[0];
            const place = `${part}${row === null ? "" : `[${row}]`}${field ? `.${field}` : ""}`;
            const rest = count > 1 ? ` There are ${count} faults in all.` : "";
            const message = `Nothing was saved: ${place} ${reason}.${rest}`;
            throw new ApiError(422, "invalid_input", message, listed);
        },
    };
};

const countRows = body =>
    PARTS.flatMap(({ name }) => [body[name], body.deleted?.[name]])
        .filter(Array.isArray)
        .reduce((count, list) => count + list.length, 0);

const listIn = (value, name, faults) => {
    if (Array.isArray(value ?? [])) return value ?? [];
    faults.add(name, null, null, "must be a list");
    return [];
};

const objectIn = (body, name, faults) => {
    if (isObject(body[name] ?? {})) return body[name] ?? {};
    faults.add(name, null, null, "must be an object");
    return {};
};

const readRows = (part, list, timeZone, faults) => {
    const rowOfKey = new Map();
    const rows = listIn(list, part.name, faults).map((sent, index) => {
        const report = (...fault) => faults.add(part.name, index, ...fault);
        const row = readRecord(part.shape, sent, timeZone, report);
        if (!row) return null;
        const key = keyOf(part, row);
        if (rowOfKey.has(key)) {
            const same = part.key.join(" and ");
            report(
                part.key[0],
                `repeats the ${same} of row ${rowOfKey.get(key)}`,
            );
        } else {
            rowOfKey.set(key, index);
        }
        return row;
    });
    return { rows, rowOfKey };
};

const readDeleted = (part, list, rowOfKey, timeZone, faults) => {
    const name = `deleted.${part.name}`;
    const fields = part.shape.fields.filter(([field]) =>
        part.key.includes(field),
    );
    const keys = new Map();
    listIn(list, name, faults).forEach((sent, index) => {
        const report = (...fault) => faults.add(name, index, ...fault);
        const isBareId = part.key.length === 1 && !isObject(sent);
        const given = isBareId ? { id: sent } : sent;
        const key = readRecord({ fields }, given, timeZone, report);
        if (!key) return;
        const twin = rowOfKey.get(keyOf(part, key));
        if (twin === undefined) keys.set(keyOf(part, key), key);
        else report(part.key[0], `is also sent as row ${twin} of ${part.name}`);
    });
    return [...keys.values()];
};

/** Null when the part is not complete, `{}` for all of it, or a range of days. */
const readComplete = (part, sent, timeZone, faults) => {
    const report = (...fault) =>
        faults.add(`complete.${part.name}`, null, ...fault);
    if (typeof (sent ?? false) === "boolean") return sent ? {} : null;
    if (part.isDated && isObject(sent)) {
        return readRecord(RANGE, sent, timeZone, report);
    }
    const orRange = part.isDated ? ", or { from, to }" : "";
    return report(null, `must be true or false${orRange}`);
};

const readTakenAt = (sent, timeZone, faults) => {
    if (sent === undefined || sent === null) return null;
    const instant =
        typeof sent === "string" ? parseInstant(sent, timeZone) : null;
    if (instant === null) faults.add("takenAt", null, null, NOT_A_TIME);
    return instant;
};

/** Gives `{ takenAt, confirmRemoval, parts: [{ part, rows, deleted, complete }] }`. */
export const readSnapshot = (body, { timeZone }) => {
    const faults = faultList();
    if (!isObject(body)) faults.add("body", null, null, "must be an object");
    faults.throwIfAny();
    const rowCount = countRows(body);
    if (rowCount > MAX_SYNC_ROWS) {
        throw tooLarge(
            `A request holds at most ${MAX_SYNC_ROWS} rows, and this one has ${rowCount}. Send it in several requests.`,
        );
    }
    const deleted = objectIn(body, "deleted", faults);
    const complete = objectIn(body, "complete", faults);
    const parts = PARTS.map(part => {
        const { name } = part;
        const { rows, rowOfKey } = readRows(part, body[name], timeZone, faults);
        // A misspelt part would otherwise read as "there are none", and remove them all.
        if (complete[name] && (body[name] ?? null) === null) {
            faults.add(
                name,
                null,
                null,
                'is required with "complete"; send [] if there are none',
            );
        }
        return {
            part,
            rows,
            deleted: readDeleted(
                part,
                deleted[name],
                rowOfKey,
                timeZone,
                faults,
            ),
            complete: readComplete(part, complete[name], timeZone, faults),
        };
    });
    const takenAt = readTakenAt(body.takenAt, timeZone, faults);
    const confirmRemoval = body.confirmRemoval ?? false;
    if (typeof confirmRemoval !== "boolean") {
        faults.add("confirmRemoval", null, null, "must be true or false");
    }
    faults.throwIfAny();
    return { takenAt, confirmRemoval, parts };
};
