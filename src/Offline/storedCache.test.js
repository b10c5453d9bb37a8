import { QueryClient } from "@tanstack/react-query";
import { keysUnder, storage } from "../Device/storage";
import { CACHE_LIMITS, openStoredCache } from "./storedCache";

const launch = async (userId = "u1") => {
    const client = new QueryClient({
        defaultOptions: { queries: { gcTime: Infinity, staleTime: Infinity } },
    });
    const cache = await openStoredCache(client, userId);
    const fetch = (name, data, meta = { persist: true }) =>
        client.fetchQuery({ queryKey: [name], queryFn: () => data, meta });
    return {
        ...cache,
        client,
        fetch,
        read: name => client.getQueryData([name]),
    };
};

afterEach(async () => {
    jest.restoreAllMocks();
    await storage.clear();
});

test("brings an answer back with its time, as due for a refresh", async () => {
    const first = await launch();
    await first.fetch("sales", { total: "18000000000000002" });
    await first.fetch("search", { items: [] }, {});

    const second = await launch();

    expect(second.client.getQueryState(["sales"])).toMatchObject({
        data: { total: "18000000000000002" },
        dataUpdatedAt: first.client.getQueryState(["sales"]).dataUpdatedAt,
        isInvalidated: true,
    });
    expect(second.read("search")).toBeUndefined();
});

test("gives another user nothing, and removes the last one's entries", async () => {
    await (await launch("u1")).fetch("sales", { total: "1" });

    expect((await launch("u2")).read("sales")).toBeUndefined();
    expect(await keysUnder("cache/")).toEqual([]);
});

test("drops damaged entries and those of another version, and keeps the rest", async () => {
    await (await launch()).fetch("sales", { total: "1" });
    const [sound] = await keysUnder("cache/");
    await storage.setMany({
        [`${sound}-cut`]: '{"queryKey":["cut"],"da',
        [`${sound}-odd`]: '{"queryKey":"odd","updatedAt":1,"data":{}}',
        [`${sound}-null`]: "null",
        'cache/0/u1/["old"]': '{"queryKey":["old"],"updatedAt":1,"data":{}}',
    });

    const { client } = await launch();

    expect(client.getQueriesData({})).toEqual([[["sales"], { total: "1" }]]);
    expect(await keysUnder("cache/")).toEqual([sound]);
});

test("works on with a full disk or an unreadable store", async () => {
    jest.spyOn(storage, "getMany").mockRejectedValue(new Error("Row too big"));
    jest.spyOn(storage, "setItem").mockRejectedValue(new Error("Disk full"));

    const { fetch } = await launch();

    expect(await fetch("sales", { total: "1" })).toEqual({ total: "1" });
});

test("gives up the oldest entries past its count, also across launches", async () => {
    await (await launch()).fetch("oldest", {});
    const { fetch } = await launch();
    for (let index = 0; index < CACHE_LIMITS.entries; index += 1)
        await fetch(index, {});

    expect(await keysUnder("cache/")).toHaveLength(CACHE_LIMITS.entries);
    expect((await launch()).read("oldest")).toBeUndefined();
});

test("stays within its size, and skips an answer that is too large alone", async () => {
    const { fetch } = await launch();
    const text = "x".repeat(CACHE_LIMITS.entryLength - 100);
    for (let index = 0; index < 15; index += 1) await fetch(index, { text });
    await fetch("huge", { text, more: text });

    const stored = Object.values(
        await storage.getMany(await keysUnder("cache/")),
    );
    expect(stored.join("").length).toBeLessThanOrEqual(
        CACHE_LIMITS.totalLength,
    );
    const { read } = await launch();
    expect([read(14), read("huge")]).toEqual([{ text }, undefined]);
});

test("keeps the first pages of a long list", async () => {
    const pageParams = [0, 1, 2, 3, 4, 5];
    await (await launch()).fetch("list", { pageParams, pages: pageParams });

    expect((await launch()).read("list")).toEqual({
        pageParams: [0, 1, 2, 3],
        pages: [0, 1, 2, 3],
    });
});

test("forgets chosen entries, and stores nothing once closed", async () => {
    const { fetch, forget, close } = await launch();
    await fetch("kept", {});
    await fetch("lost", {});
    forget(([name]) => name === "lost");
    close();
    await fetch("late", {});

    expect((await launch()).client.getQueriesData({})).toEqual([
        [["kept"], {}],
    ]);
});
