import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { onEachEngine } from "../testing/engines.js";
import { ticket } from "../testing/records.js";

onEachEngine("tickets", server => {
    const opened = async () => {
        const { company, owner } = await server.trading({});
        const sent = ticket(company);
        const { body } = await owner.post("/tickets", sent);
        const path = `/tickets/${sent.id}`;
        const say = async (who, text, id = randomUUID()) =>
            (await who.post(`${path}/messages`, { id, text })).body;
        return {
            company,
            owner,
            sent,
            body,
            path,
            say,
            agent: await server.addAgent(),
        };
    };

    it("move through their statuses, with messages in order", async () => {
        const { owner, agent, body, path, say } = await opened();
        const close = async who =>
            (await who.patch(path, { status: "closed" })).body;
        const steps = [
            body,
            await say(agent, "1"),
            await say(owner, "2"),
            await close(owner),
            await say(owner, "3"),
            await close(agent),
            await say(agent, "4"),
        ];
        assert.equal(
            steps.map(step => step.status).join(" "),
            "open answered waiting closed waiting closed answered",
        );
        const { messages } = await owner.read(path);
        assert.deepEqual(
            messages.slice(1).map(it => it.text),
            [..."1234"],
        );
        assert.equal((await owner.patch(path, { status: "open" })).status, 422);
        assert.equal((await owner.read(path)).status, "answered");
    });

    it("arrive once however often they are sent, and a late retry moves no status", async () => {
        const { company, owner, agent, path, say } = await opened();
        const [sent, id] = [ticket(company), randomUUID()];
        const twice = await Promise.all(
            [1, 2].map(() => owner.post("/tickets", sent)),
        );
        assert.deepEqual(
            twice.map(it => it.body.messages.length),
            [1, 1],
        );
        await Promise.all([say(owner, "Again", id), say(owner, "Again", id)]);
        await say(agent, "Seen");
        await say(owner, "Again", id);
        const { status, messages } = await owner.read(path);
        assert.deepEqual([status, messages.length], ["answered", 3]);
    });

    it("are their owner's alone, even within a company", async () => {
        const { company, agent, sent, path, say } = await opened();
        const colleague = await server.owner(company);
        assert.deepEqual((await colleague.read("/tickets")).items, []);
        assert.equal((await colleague.get(path)).status, 404);
        assert.equal((await say(colleague, "Mine")).error.code, "not_found");
        assert.equal((await colleague.post("/tickets", sent)).status, 409);
        const outsider = await server.signIn();
        assert.equal(
            (await outsider.post("/tickets", ticket(company))).status,
            403,
        );
        assert.equal((await agent.read(path)).companyName, "Test Trading");
    });

    it("are listed for an agent by status", async () => {
        const [first, second] = [await opened(), await opened()];
        await second.owner.patch(second.path, { status: "closed" });
        const open = await first.agent.readAll("/tickets", {
            status: "open",
            limit: 1,
        });
        const isListed = ({ sent }) => open.some(it => it.id === sent.id);
        assert.deepEqual([first, second].map(isListed), [true, false]);
    });

    it("keep to the limits, counting an emoji as one character", async () => {
        const { company, owner, say } = await opened();
        const cases = [
            [200, { subject: "🙂".repeat(120), description: "ن".repeat(4000) }],
            [422, { subject: " ab " }],
            [422, { subject: "x".repeat(121) }],
            [422, { description: "  " }],
            [422, { description: "x".repeat(4001) }],
            [422, { category: "other" }],
            [422, { id: "1" }],
        ];
        for (const [status, fields] of cases) {
            assert.equal(
                (await owner.post("/tickets", ticket(company, fields))).status,
                status,
            );
        }
        assert.equal((await say(owner, "")).error.details[0].field, "text");
    });

    it("go with their owner's account, but keep a deleted agent's answers", async () => {
        const { owner, agent, path, say } = await opened();
        await say(agent, "Try again");
        await agent.delete("/me");
        const answer = (await owner.read(path)).messages[1];
        assert.deepEqual([answer.authorId, answer.authorRole], [null, "agent"]);
        await owner.delete("/me");
        assert.equal((await (await server.addAgent()).get(path)).status, 404);
    });
});
