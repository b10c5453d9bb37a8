import { gzipSync } from "node:zlib";
import { readSnapshot } from "../sync/snapshot.js";
import { createFaults } from "./faults.js";
import { bodyOf, planRequests, widen } from "./requests.js";

/** No rule of the format depends on which zone it is. */
const ANY_COMPANY = { timeZone: "UTC" };
const CHILD_FIELD = /^(?:lines|lots)\W(\d+)\W+(\w+)$/;

const faultsOf = body => {
    try {
        readSnapshot(JSON.parse(body), ANY_COMPANY);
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
        ? exported.placeOf(fault.part, row.key, field, child && Number(child))
        : { file: fault.part };
    faults.add(place, `${field} ${fault.reason}.`);
};

/**
 * Checks every request as the server will, and gives them gzipped, with the whole of what
 * they mark as `complete`. Throws a PushError that places each fault in its file.
 */
export const prepareRequests = (exported, options) => {
    const faults = createFaults();
    const [requests, complete] = [[], {}];
    for (const request of planRequests(exported, options)) {
        const body = bodyOf(exported, request, options);
        for (const fault of faultsOf(body)) {
            reportFault(exported, request, fault, faults);
        }
        for (const [part, extent] of Object.entries(request.complete)) {
            complete[part] = widen(complete[part], extent);
        }
        requests.push({
            body: gzipSync(body, { level: 3 }),
            rows: request.rows.length,
        });
    }
    faults.throwIfAny();
    return { requests, complete };
};
