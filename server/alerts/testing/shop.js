import { DAY } from "../../../core/days.js";
import { bodyOf } from "../../testing/client.js";
import * as records from "../../testing/records.js";

export const material = (id, qty, fields) =>
    records.material(id, {
        name: `Item ${id}`,
        unit: "bag",
        qty: String(qty),
        ...fields,
    });

export const manyLow = count =>
    Array.from({ length: count }, (_, index) => material(`m${index}`, 1));

/** A company with one linked owner, and short ways to drive both. */
export const openShop = async (server, options) => {
    const company = await server.addCompany(options);
    const owner = await server.owner(company);
    const sync = body => server.sync(company, body);
    await sync({
        stores: [
            { id: "s1", name: "Main" },
            { id: "s2", name: "Depot" },
        ],
    });
    const change = async (method, path, body) =>
        bodyOf(await owner[method](company.path + path, body));
    return {
        company,
        owner,
        sync,
        stock: (...materials) => sync({ materials }),
        balance: (balanceA, fields) =>
            sync({
                parties: [
                    records.party("p1", {
                        name: "Corner Shop",
                        balanceA,
                        ...fields,
                    }),
                ],
            }),
        alerts: (query, reader = owner) =>
            reader.readAll("/notifications", {
                companyId: company.id,
                limit: 200,
                ...query,
            }),
        groups: query => owner.read("/notification-groups", query),
        settings: body => change("put", "/alert-settings", body),
        rule: (id, body) => change("patch", `/material-rules/${id}`, body),
        watch: options => change("put", "/watches/p1", options),
        nextDay: (days = 1) => server.clock.advance(days * DAY),
    };
};

/** A registered device. Each call of the result is one poll, which gives its items. */
export const openDevice = async (client, pushId = "phone") => {
    const path = `/push-devices/${pushId}`;
    let { cursor } = bodyOf(await client.put(path, { platform: "android" }));
    return async (through = client) => {
        const reply = await through.read(`${path}/messages`, { cursor });
        cursor = reply.cursor;
        return reply.items;
    };
};
