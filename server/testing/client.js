/** Calls /v1 with a bearer. Each call gives `{ status, headers, body }`. */
export const createClient = (url, token) => {
    const call = async (method, path, body, headers) => {
        const isJson = body !== undefined && !(body instanceof Uint8Array);
        const response = await fetch(`${url}/v1${path}`, {
            method,
            headers: {
                ...(token && { authorization: `Bearer ${token}` }),
                ...(isJson && { "content-type": "application/json" }),
                ...headers,
            },
            body: isJson ? JSON.stringify(body) : body,
        });
        const bytes = Buffer.from(await response.arrayBuffer());
        const type = response.headers.get("content-type") ?? "";
        return {
            status: response.status,
            headers: response.headers,
            body:
                type.includes("json") && bytes.length
                    ? JSON.parse(bytes)
                    : bytes,
        };
    };
    const get = (path, query = {}, headers) => {
        const given = Object.entries(query).filter(
            ([, it]) => it !== undefined,
        );
        const search = given.length ? `?${new URLSearchParams(given)}` : "";
        return call("GET", path + search, undefined, headers);
    };
    /** The body of a GET that must succeed. */
    const read = async (path, query) => bodyOf(await get(path, query));
    return {
        token,
        call,
        get,
        read,
        post: (...args) => call("POST", ...args),
        put: (...args) => call("PUT", ...args),
        patch: (...args) => call("PATCH", ...args),
        delete: (...args) => call("DELETE", ...args),
        /** Every item of a paged list. */
        readAll: async (path, query) => {
            const items = [];
            let cursor;
            do {
                const page = await read(path, { ...query, cursor });
                items.push(...page.items);
                cursor = page.nextCursor;
            } while (cursor);
            return items;
        },
    };
};

export const bodyOf = ({ status, body }) => {
    if (status < 300) return body;
    throw new Error(`Unexpected ${status}: ${JSON.stringify(body)}`);
};
