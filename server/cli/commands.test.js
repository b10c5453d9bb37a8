import assert from "node:assert/strict";
import { it, test } from "node:test";
import { readCommand, runCommand } from "../testing/command.js";
import { onEachEngine } from "../testing/engines.js";

const ADD = [
    "company",
    "add",
    "--name",
    "Shop",
    "--currency-a",
    "usd",
    "--time-zone",
    "asia/baghdad",
];

onEachEngine("commands, while the server runs,", server => {
    const read = (...args) => readCommand(server.storage.env, ...args);

    it("add, change and list a company, with its last sync and error", async () => {
        const company = await read(...ADD);
        assert.deepEqual(Object.keys(company), [
            "id",
            "customerCode",
            "syncKey",
        ]);
        const owner = await server.owner(company);
        await server.sync(company, {});
        await server.trySync(company, { stores: [{ id: "s1" }] });
        await read("company", "set", company.id, "--premium", "true");
        assert.equal((await owner.read("/companies")).items[0].isPremium, true);
        const listed = await read("company", "list");
        assert.deepEqual(
            listed.find(it => it.id === company.id),
            {
                id: company.id,
                name: "Shop",
                currencyA: "USD",
                currencyB: null,
                timeZone: "Asia/Baghdad",
                isPremium: true,
                lastSyncAt: "2026-03-10T12:00:00.000Z",
                lastSyncError:
                    "422 Nothing was saved: stores[0].name is required.",
                lastSyncErrorAt: "2026-03-10T12:00:00.000Z",
            },
        );
    });

    it("replace a key and a shared code", async () => {
        const company = await server.addCompany();
        await read(
            ...ADD,
            "--customer-code",
            company.customerCode.toLowerCase(),
        );
        const rekeyed = await read("company", "rotate-key", company.id);
        assert.equal((await server.trySync(company, {})).status, 401);
        assert.equal((await server.trySync(rekeyed, {})).status, 200);
        const owner = await server.owner(
            await read("company", "rotate-code", company.id),
        );
        assert.equal((await owner.read("/companies")).items.length, 2);
        await assert.rejects(server.owner(company), /unknown_customer_code/);
    });

    it("list and revoke members, and make and remove agents", async () => {
        const company = await server.addCompany();
        const owner = await server.owner(company, "+9647700000001");
        const [member] = await read("member", "list", company.id);
        assert.equal(member.contact, "+9647700000001");
        await read("member", "revoke", company.id, "00964 770 000 0001");
        assert.deepEqual((await owner.read("/companies")).items, []);

        await read("agent", "add", owner.contact);
        assert.equal((await owner.read("/me")).role, "agent");
        await read("agent", "remove", owner.contact);
        assert.equal((await owner.get("/me")).status, 401);
    });

    it("name the cause of a mistake", async () => {
        const cases = [
            [/IANA name/, ...ADD, "--time-zone", "Baghdad"],
            [/must differ/, ...ADD, "--currency-b", "USD"],
            [
                /No company has that customer code/,
                ...ADD,
                "--customer-code",
                "mine",
            ],
            [/No company has the id "x"/, "company", "rotate-key", "x"],
            [/not an agent/, "agent", "remove", "nobody@example.com"],
        ];
        for (const [cause, ...args] of cases) {
            const { code, stderr } = await runCommand(
                server.storage.env,
                ...args,
            );
            assert.equal(code, 1);
            assert.match(stderr, cause);
        }
    });
});

test("every command has help", async () => {
    const walk = async path => {
        const { code, stdout } = await runCommand({}, ...path, "--help");
        assert.equal(code, 0);
        assert.ok(
            stdout.startsWith(`Usage: ${["sales-portal", ...path].join(" ")}`),
        );
        const list = stdout.split("Commands:")[1] ?? "";
        const names = [...list.matchAll(/^ {2}(?!help)([a-z-]+)/gm)].map(
            it => it[1],
        );
        for (const name of names) await walk([...path, name]);
        return names;
    };
    assert.ok((await walk([])).includes("serve"));
});
