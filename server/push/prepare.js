import { gzipSync } from "node:zlib";
import { readSnapshot } from "../sync/snapshot.js";
import { createFaults } from "./faults.js";
import { bodyOf, planRequests, widen } from "./requests.js";

/** No rule of the format depends on which zone it is. */
const ANY_COMPANY = { timeZone: "UTC" };
const CHILD_FIELD = /^(?:lines|lots)\W(\d+)\W+(\w+)$/;

const faultsOf = ({ rows }) => {
    const body = {};
    for (const { part, record } of rows) (body[part] ??= []).push(record);
    try {
        readSnapshot(body, ANY_COMPANY);
        return [];
    } catch (error) {
        if (Array.isArray(error.details)) return error.details;
        throw error;
    }
};

const reportFault = (exported, request, fault, faults) => {
    const [, child, field = fault.field] = CHILD_FIELD.exec(fault.field) ?? [];
    const row = request.rows.filter(({ part }) => part === fault.part)[
        fault.row
    ];
    const place = row
        ? exported.placeOf(
              fault.part,
              row.record,
              field,
              child && Number(child),
          )
        : { file: fault.part };
    faults.add(place, `${field} ${fault.reason}.`);
};

/**
 * Checks every request as the server will, and gives them gzipped, with the whole of what
 * they mark as `complete`. Throws a PushError that places each fault in its file.
 */
export const prepareRequests = (exported, options) => {
    const faults = createFaults();
    const [requests, closing, complete] = [[], [], {}];
    for (const request of planRequests(exported, options)) {
        for (const fault of request.isClosing ? [] : faultsOf(request)) {
            reportFault(exported, request, fault, faults);
        }
        for (const [part, extent] of Object.entries(request.complete)) {
            complete[part] = widen(complete[part], extent);
        }
        (request.isClosing ? closing : requests).push({
            body: gzipSync(bodyOf(exported, request, options), { level: 1 }),
            rows: request.rows.length,
        });
    }
    faults.throwIfAny();
    return { requests: [...requests, ...closing], complete };
};
