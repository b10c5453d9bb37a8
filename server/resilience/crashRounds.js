// Kills a serving process at random moments while it takes syncs and tickets, and checks
// after each restart that it kept every acknowledged write and no half of any other.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import fc from "fast-check";
import { bodyOf, createClient } from "../testing/client.js";
import { startServing } from "../testing/command.js";
import { PNG } from "../testing/media.js";
import { material, operation, ticket } from "../testing/records.js";
import { startServer } from "../testing/server.js";
import { createStorage } from "../testing/storage.js";

const SALES_PER_SYNC = 300;

/** Each sync brings sales of 1 and one material that is low, all marked with its number. */
const numberedSync = number => ({
    materials: [material(String(number), { qty: "1" })],
    operations: Array.from({ length: SALES_PER_SYNC }, (_, index) =>
        operation(`${number}-${index}`, { number: `<${number}>` }),
    ),
});

const writeUntilKilled = async (write, acknowledged) => {
    try {
        for (;;) acknowledged.push(await write());
    } catch (error) {
        // fetch gives a broken connection as the cause of its error.
        if (!error.cause) throw error;
    }
};

const checkSyncs = async (owner, { id, path }, acknowledged) => {
    const kept = (await owner.readAll(`${path}/materials`, { limit: 200 }))
        .map(it => it.id)
        .sort();
    assert.deepEqual(
        acknowledged.filter(number => !kept.includes(number)),
        [],
    );
    const sales = String(kept.length * SALES_PER_SYNC);
    const recounted = await owner.read(`${path}/operation-totals`, { q: "<" });
    const maintained = await owner.read(`${path}/summaries`);
    assert.equal(recounted.items[0].total, sales);
    assert.equal(maintained.items[0].sales, sales);
    const alerts = await owner.readAll("/notifications", {
        companyId: id,
        limit: 200,
    });
    assert.deepEqual(alerts.map(it => it.refId).sort(), kept);
};

const checkTickets = async (owner, acknowledged, checked) => {
    const kept = (await owner.readAll("/tickets", { limit: 200 })).map(
        it => it.id,
    );
    assert.deepEqual(
        acknowledged.filter(id => !kept.includes(id)),
        [],
    );
    for (const id of kept.filter(it => !checked.has(it))) {
        const { messages } = await owner.read(`/tickets/${id}`);
        assert.deepEqual(
            messages.map(it => it.attachments.length),
            [1],
        );
        checked.add(id);
    }
};

/** Gives how many syncs and tickets were acknowledged in all. */
export const runCrashRounds = async ({ engine, rounds, seed }) => {
    const storage = await createStorage(engine);
    const setUp = await startServer({ engine, storage });
    const {
        company,
        owner: { token },
    } = await setUp.trading(numberedSync(0));
    await setUp.close();
    const [syncs, tickets, checked] = [["0"], [], new Set()];
    let next = 0;
    let served = await startServing(storage.env);
    try {
        for (const delay of fc.sample(fc.noBias(fc.nat(400)), {
            seed,
            numRuns: rounds,
        })) {
            const desktop = createClient(served.url, company.syncKey);
            const owner = createClient(served.url, token);
            const sendSync = async () => {
                const number = (next += 1);
                bodyOf(await desktop.post("/sync", numberedSync(number)));
                return String(number);
            };
            const sendTicket = async () => {
                const attachmentId = randomUUID();
                bodyOf(await owner.put(`/attachments/${attachmentId}`, PNG));
                const sent = ticket(company, { attachmentIds: [attachmentId] });
                return bodyOf(await owner.post("/tickets", sent)).id;
            };
            // One of each first, so that the kill finds the threads at work.
            syncs.push(await sendSync());
            tickets.push(await sendTicket());
            await Promise.all([
                writeUntilKilled(sendSync, syncs),
                writeUntilKilled(sendSync, syncs),
                writeUntilKilled(sendTicket, tickets),
                sleep(delay).then(() => served.stop("SIGKILL")),
            ]);
            served = await startServing(storage.env);
            const restarted = createClient(served.url, token);
            await checkSyncs(restarted, company, syncs);
            await checkTickets(restarted, tickets, checked);
        }
    } finally {
        await served.stop("SIGKILL");
        await storage.remove();
    }
    return { syncs: syncs.length, tickets: tickets.length };
};
