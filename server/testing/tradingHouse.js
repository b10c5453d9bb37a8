// A company with something in every table, for tests that cover the whole product.
import { randomUUID } from "node:crypto";
import { bodyOf } from "./client.js";
import { PNG } from "./media.js";
import { material, operation, party, ticket } from "./records.js";

/** Occurs in every business record, and in none that an agent may see. */
export const BUSINESS_MARK = "7654321";
export const TICKET_MARK = "Confidential question";

const snapshot = balanceA => ({
    stores: [{ id: "s1", name: `Store ${BUSINESS_MARK}` }],
    summaries: [{ date: "2026-03-09", currency: "IQD", sales: BUSINESS_MARK }],
    parties: [
        party("p1", {
            name: `عميل ${BUSINESS_MARK}`,
            balanceA,
            balanceB: "99999999999999.9999",
        }),
    ],
    materials: [
        material("m1", {
            name: `Rice ${BUSINESS_MARK}`,
            qty: "4",
            salePrice: "8",
            currency: "USD",
            lots: [{ expiry: "2026-03-20", qty: "4" }],
        }),
    ],
    operations: ["2026-01-05", "2026-03-10T09:15:00"].map((date, index) =>
        operation(`o${index}`, {
            date,
            storeId: "s1",
            partyId: "p1",
            total: BUSINESS_MARK,
            lines: [{ materialId: "m1", qty: "1", price: BUSINESS_MARK }],
        }),
    ),
});

/** Gives the company, its owner, and the ids of its records by route parameter. */
export const openTradingHouse = async server => {
    const { company, owner, path } = await server.trading(snapshot("1"), {
        premium: true,
    });
    const ids = {
        companyId: company.id,
        storeId: "s1",
        partyId: "p1",
        materialId: "m1",
        operationId: "o1",
        ticketId: randomUUID(),
        attachmentId: randomUUID(),
        pushId: randomUUID(),
    };
    const question = ticket(company, {
        id: ids.ticketId,
        subject: TICKET_MARK,
        attachmentIds: [ids.attachmentId],
    });
    for (const [method, url, body] of [
        ["PUT", `${path}/alert-settings`, { lowStock: 7, expiryDays: 40 }],
        ["PATCH", `${path}/material-rules/m1`, { minimum: "9" }],
        ["PUT", `${path}/watches/p1`],
        ["PUT", `/attachments/${ids.attachmentId}`, PNG],
        ["POST", "/tickets", question],
    ]) {
        bodyOf(await owner.call(method, url, body));
    }
    const device = await owner.put(`/push-devices/${ids.pushId}`, {
        platform: "web",
    });
    ids.cursor = device.body.cursor;
    await server.sync(company, snapshot(BUSINESS_MARK));
    ids.notificationId = (await owner.read("/notifications")).items[0].id;
    return { company, owner, ids };
};
