// The routes of the running server, from its OpenAPI document, with a valid call to each.
import { randomUUID } from "node:crypto";

const DAYS = { from: "2026-01-01", to: "2026-03-10" };

const exampleOf = (schema, name, ids) => {
    if (name in ids) return ids[name];
    if (name === "id") return randomUUID();
    if (schema.enum) return schema.enum.at(-1);
    if (schema.format === "date") return DAYS[name] ?? DAYS.to;
    if (schema.properties) {
        const names = Object.keys(schema.properties).filter(
            it => schema.required?.includes(it) || it in ids,
        );
        return Object.fromEntries(
            names.map(it => [it, exampleOf(schema.properties[it], it, ids)]),
        );
    }
    return { integer: 1, boolean: true, array: [] }[schema.type] ?? "USD";
};

/** Each route is `{ name, method, template, parameters, bodySchema }`. */
export const listRoutes = async client => {
    const { paths } = await client.read("/openapi.json");
    return Object.entries(paths).flatMap(([template, methods]) =>
        Object.entries(methods).map(
            ([method, { parameters = [], requestBody }]) => ({
                name: `${method.toUpperCase()} ${template}`,
                method: method.toUpperCase(),
                template,
                parameters,
                bodySchema: requestBody?.content["application/json"].schema,
            }),
        ),
    );
};

/** `{ path, query, body }` for a route, aimed at the records in `ids`. */
export const exampleCall = ({ parameters, bodySchema }, ids) => {
    const valuesIn = place =>
        Object.fromEntries(
            parameters
                .filter(
                    it =>
                        it.in === place &&
                        (it.required || it.name === "companyId"),
                )
                .map(it => [it.name, exampleOf(it.schema, it.name, ids)]),
        );
    return {
        path: valuesIn("path"),
        query: valuesIn("query"),
        body: bodySchema && exampleOf(bodySchema, "body", ids),
    };
};

export const send = (
    client,
    { method, template },
    { path, query, body, headers },
) => {
    const url = template.replace(/\{(\w+)\}/g, (_, name) =>
        encodeURIComponent(String(path[name]).toWellFormed()),
    );
    // The client starts at /v1.
    return client.call(
        method,
        `/..${url}?${new URLSearchParams(query)}`,
        body,
        headers,
    );
};

/** What every GET answers, by route. */
export const readEverything = async (client, ids) => {
    const answers = {};
    for (const route of await listRoutes(client)) {
        if (route.method !== "GET") continue;
        const { status, body } = await send(
            client,
            route,
            exampleCall(route, ids),
        );
        answers[route.name] = { status, body };
    }
    return answers;
};
