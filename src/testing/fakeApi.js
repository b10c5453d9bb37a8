// An in-memory server behind the real request layer, in place of axios's network adapter.
import { createHash } from "node:crypto";
import { AxiosError } from "axios";
import { http } from "../Api/client";
import { FAKE_ROUTES } from "./fake";
import { freshState } from "./fake/base";
import { refusal } from "./fake/refusal";

const OPEN_ROUTES = ["POST /auth/code", "POST /auth/verify"];

let overrides, failures, latency, isOffline;

const matchRoute = (call, { route }) => {
    const match = new RegExp(
        `^${route.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`,
    ).exec(call);
    const pairs = Object.entries(match?.groups ?? {});
    return (
        match &&
        Object.fromEntries(
            pairs.map(([name, value]) => [name, decodeURIComponent(value)]),
        )
    );
};

const handle = async ({ method, path, ...request }) => {
    const { state } = fakeApi;
    const call = `${method} ${path}`;
    const failure = failures.find(
        each => !each.route || matchRoute(call, each),
    );
    if (failure) throw refusal(failure.status, failure.code, failure.details);
    if (state.hasExpired && !OPEN_ROUTES.includes(call))
        throw refusal(401, "unauthorized");

    // As on the server, "/parties/totals" wins over "/parties/:partyId".
    const [found] = [...overrides, ...FAKE_ROUTES]
        .map(each => ({ ...each, params: matchRoute(call, each) }))
        .filter(each => each.params)
        .sort(
            (a, b) =>
                Object.keys(a.params).length - Object.keys(b.params).length,
        );
    if (!found) throw refusal(501, "no_fake_route");
    const { params, reply } = found;
    if (
        params.companyId &&
        !state.companies.some(({ id }) => id === params.companyId)
    ) {
        throw refusal(403, "forbidden");
    }
    return (await reply({ ...request, params, state })) ?? {};
};

const answer = async request => {
    const headers = { date: new Date(fakeApi.state.now).toUTCString() };
    try {
        const data = JSON.stringify(await handle(request));
        if (request.method !== "GET") return { status: 200, data, headers };
        headers.etag = `"${createHash("sha1").update(data).digest("hex")}"`;
        return request.headers["If-None-Match"] === headers.etag
            ? { status: 304, data: "", headers }
            : { status: 200, data, headers };
    } catch (thrown) {
        if (thrown instanceof Error) throw thrown;
        return { ...thrown, headers };
    }
};

const wait = millis => new Promise(resolve => setTimeout(resolve, millis));

http.defaults.adapter = async config => {
    const url = new URL(http.getUri(config));
    const isJson = /json/.test(config.headers.get("Content-Type"));
    const request = {
        method: config.method.toUpperCase(),
        path: url.pathname.replace(/^\/v1/, ""),
        query: Object.fromEntries(url.searchParams),
        body: isJson && config.data ? JSON.parse(config.data) : config.data,
        headers: config.headers.toJSON(),
    };
    fakeApi.requests.push(request);
    if (isOffline) throw new AxiosError("Network Error", "ERR_NETWORK", config);
    if (config.timeout && latency >= config.timeout) {
        await wait(config.timeout);
        throw new AxiosError("Timed out", "ETIMEDOUT", config);
    }
    if (latency) await wait(latency);
    const reply = await answer(request);
    request.status = reply.status;
    return { ...reply, config };
};

export const fakeApi = {
    on: (route, reply) => overrides.unshift({ route, reply }),
    delay: millis => (latency = millis),
    /** Fails one route, or all of them, until `recover`. */
    fail: ({ status = 500, code = "internal", details } = {}, route) =>
        failures.unshift({ status, code, details, route }),
    goOffline: () => (isOffline = true),
    expireSession: () => (fakeApi.state.hasExpired = true),
    recover: () => {
        failures = [];
        latency = 0;
        isOffline = false;
    },
    reset: () => {
        fakeApi.recover();
        overrides = [];
        fakeApi.state = freshState();
        fakeApi.requests = [];
    },
};

fakeApi.reset();
beforeEach(fakeApi.reset);
