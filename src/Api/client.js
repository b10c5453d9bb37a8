import axios from "axios";
import { MAX_PAGE_SIZE } from "../../core/limits";
import { serverUrl } from "../Config/server";
import { noteServerTime } from "../stores/clock";
import { setOnline } from "../stores/connection";
import { useSession } from "../stores/session";
import { ApiError, errorOfReply } from "./errors";
import { endSession } from "./localSession";
import { COMPANIES_KEY, queryClient } from "./queryClient";
import { knownReply, rememberReply } from "./replies";

const TIMEOUT = 15_000;
const COMPANY_ROUTE = /^\/companies\/[^/]+\//;

export const apiUrl = path => `${serverUrl}/v1${path}`;

export const companyPath = (companyId, path) =>
    `/companies/${encodeURIComponent(companyId)}${path}`;

export const authHeaders = () => {
    const { token } = useSession.getState();
    return token ? { Authorization: `Bearer ${token}` } : {};
};

export const http = axios.create({
    baseURL: apiUrl(""),
    timeout: TIMEOUT,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
});

const unreachable = code => {
    setOnline(false);
    return new ApiError({ code });
};

const exchange = async config => {
    try {
        return await http.request(config);
    } catch (error) {
        if (axios.isCancel(error) || !axios.isAxiosError(error)) throw error;
        throw unreachable(error.code === "ETIMEDOUT" ? "timeout" : "offline");
    }
};

// A Wi-Fi sign-in page answers 200 to anything, and must not pass for our data.
const isForeignPage = reply =>
    reply.status < 300 && /^text\/html/.test(reply.headers["content-type"]);

const send = async config => {
    const { token } = useSession.getState();
    const reply = await exchange({
        ...config,
        headers: { ...authHeaders(), ...config.headers },
    });
    const error = reply.status >= 400 ? errorOfReply(reply) : null;
    if (isForeignPage(reply) || error?.isUnreachable)
        throw unreachable("offline");
    noteServerTime(Date.parse(reply.headers.date));
    setOnline(true);

    if (token !== useSession.getState().token) {
        // The answer belongs to a session that ended while it was on its way.
        throw new ApiError({ status: 401, code: "unauthorized" });
    }
    if (reply.status === 401 && token) endSession({ hasExpired: true });
    if ([403, 404].includes(reply.status) && COMPANY_ROUTE.test(config.url)) {
        // The company leaves the app only once the list confirms that it is lost.
        queryClient.invalidateQueries(
            { queryKey: COMPANIES_KEY },
            { cancelRefetch: false },
        );
    }
    if (error) throw error;
    return reply;
};

export const withoutBlanks = (params = {}) =>
    Object.fromEntries(
        Object.entries(params ?? {}).filter(
            ([, value]) => (value ?? "") !== "",
        ),
    );

const get = async (url, query, config = {}) => {
    const params = withoutBlanks(query);
    const address = http.getUri({ url, params });
    const known = knownReply(address);
    const reply = await send({
        ...config,
        url,
        params,
        headers: { ...config.headers, "If-None-Match": known?.etag },
    });
    const { etag, data } =
        reply.status === 304
            ? known
            : { etag: reply.headers.etag, data: reply.data };
    if (etag && !config.responseType) rememberReply(address, { etag, data });
    return data;
};

const write = method => async (url, data, config) =>
    (await send({ ...config, method, url, data: data ?? {} })).data;

export const api = {
    get,
    post: write("post"),
    put: write("put"),
    patch: write("patch"),
    delete: async (url, config) =>
        (await send({ ...config, method: "delete", url })).data,
};

/** A whole list: the first page's reply with every page's items. */
export const fetchAllPages = async (path, params, config) => {
    const pages = [];
    do {
        const cursor = pages[pages.length - 1]?.nextCursor;
        pages.push(
            await get(
                path,
                { limit: MAX_PAGE_SIZE, ...params, cursor },
                config,
            ),
        );
    } while (pages[pages.length - 1].nextCursor);
    return {
        ...pages[0],
        items: pages.flatMap(page => page.items),
        nextCursor: null,
    };
};
