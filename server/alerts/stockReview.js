// Brings members' low-stock and expiry alerts in line with the materials.
import { later } from "../../core/days.js";
import { compare } from "../../core/money.js";
import { expiryWindow } from "../../core/stock.js";
import { nextStep, STOCK_CAUSES } from "../../core/stockAlerts.js";
import { chunks } from "../database/bulk.js";
import { unpackLots } from "../sync/packing.js";
import { ofMember, readMemberRules } from "./memberRules.js";

const MATERIAL_COLUMNS = [
    ...["id", "storeId", "name", "unit", "qty", "minQty"],
    ...["tracksStock", "lots"],
];

/** Past this many changed materials, one scan is cheaper than looking each one up. */
const MOST_LOOKUPS = 2000;

const materialRows = (trx, companyId) =>
    trx
        .selectFrom("materials")
        .select(MATERIAL_COLUMNS)
        .where("companyId", "=", companyId);

const rowsWithIds = async (trx, companyId, ids) => {
    const batches = [];
    for (const batch of chunks(ids, MOST_LOOKUPS)) {
        const query = materialRows(trx, companyId).where("id", "in", batch);
        batches.push(await query.execute());
    }
    return batches.flat();
};

/** Every row that any of the members could be alerted to. The rules then decide. */
const suspectRows = async (trx, companyId, readers) => {
    const lowStock = readers.map(it => it.rules.lowStock).reduce(later);
    const lastDay = readers.map(it => it.window.lastDay).reduce(later);
    const ownIds = new Set(
        readers.flatMap(it => [...it.rules.minimums.keys()]),
    );
    const rows = await materialRows(trx, companyId)
        .where(eb =>
            eb.or([
                eb("qty", "<=", lowStock),
                eb("qty", "<=", eb.ref("minQty")),
                eb("nextExpiry", "<=", lastDay),
            ]),
        )
        .execute();
    return rows
        .filter(row => !ownIds.has(row.id))
        .concat(await rowsWithIds(trx, companyId, [...ownIds]));
};

const byMaterial = rows => {
    const materials = new Map();
    for (const row of rows) {
        if (!materials.has(row.id)) materials.set(row.id, []);
        materials.get(row.id).push({ ...row, lots: unpackLots(row.lots) });
    }
    return materials;
};

/** Those that are open or from today: at most one for each material and kind. */
const currentAlerts = async (trx, member, today, materialIds) => {
    const query = trx
        .selectFrom("alerts")
        .selectAll()
        .where(ofMember(member, "alerts"))
        .where("kind", "!=", "balance_change")
        .where(eb => eb.or([eb("status", "=", "open"), eb("day", "=", today)]));
    return (
        materialIds ? query.where("refId", "in", materialIds) : query
    ).execute();
};

const planKind = (kind, { rules, window }, materials, current) => {
    const alerts = new Map(
        current.filter(it => it.kind === kind).map(it => [it.refId, it]),
    );
    const raised = [];
    const updated = [];
    for (const refId of new Set([...materials.keys(), ...alerts.keys()])) {
        const alert = alerts.get(refId);
        const cause = STOCK_CAUSES[kind](
            materials.get(refId) ?? [],
            rules,
            window,
        );
        const params = cause && JSON.stringify(cause.params);
        const step = nextStep({
            alert,
            params,
            isMuted: rules.muted.has(refId),
            today: window.today,
            dailyReminders: rules.dailyReminders,
        });
        if (step?.update) updated.push({ ...alert, ...step.update });
        if (step?.raise) {
            raised.push({
                kind,
                refId,
                params,
                rank: cause.rank,
                replaces: alert?.seq,
            });
        }
    }
    // Lists run newest first, so the most urgent is numbered last.
    raised.sort((a, b) => compare(b.rank, a.rank) || compare(b.refId, a.refId));
    return { raised, updated };
};

/** Reviews the materials with `changedIds`, or without them every material. */
export const reviewStock = async (trx, journal, members, changedIds) => {
    if (members.length === 0 || changedIds?.length === 0) return;
    const { today } = journal;
    const [{ companyId }] = members;
    const readers = [];
    for (const member of members) {
        const rules = await readMemberRules(trx, companyId, member.userId);
        readers.push({
            member,
            rules,
            window: expiryWindow(today, rules.expiryDays),
        });
    }
    const ids = changedIds?.length <= MOST_LOOKUPS ? changedIds : null;
    const materials = byMaterial(
        await (ids
            ? rowsWithIds(trx, companyId, ids)
            : suspectRows(trx, companyId, readers)),
    );
    for (const reader of readers) {
        const current = await currentAlerts(trx, reader.member, today, ids);
        for (const kind of Object.keys(STOCK_CAUSES)) {
            const { raised, updated } = planKind(
                kind,
                reader,
                materials,
                current,
            );
            await journal.write(reader.member, raised, updated);
        }
    }
};
