import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { it } from "node:test";
import { DAY } from "../../core/days.js";
import { MAX_PHOTO_BYTES } from "../../core/media.js";
import { onEachEngine } from "../testing/engines.js";
import { PNG, wav } from "../testing/media.js";
import { ticket } from "../testing/records.js";

const upload = async (who, bytes, id = randomUUID()) =>
    (
        await who.put(`/attachments/${id}`, bytes, {
            "content-type": "image/jpeg",
        })
    ).body;
const fetchStatus = async (who, { id }) =>
    (await who.get(`/attachments/${id}`)).status;
const open = ({ owner, company }, files) =>
    owner.post(
        "/tickets",
        ticket(company, { attachmentIds: files.map(it => it.id) }),
    );

onEachEngine("attachments", server => {
    it("are known by their content, and served as downloads to the owner and agents", async () => {
        const trade = await server.trading({});
        const { owner, company } = trade;
        const agent = await server.addAgent();
        const [clip, photo] = [
            await upload(owner, wav(120)),
            await upload(owner, PNG),
        ];
        assert.deepEqual(
            [clip.kind, clip.durationSec, photo.type],
            ["audio", 120, "image/png"],
        );
        assert.equal(await fetchStatus(agent, photo), 404);

        const { body } = await open(trade, [clip, photo]);
        assert.deepEqual(body.messages[0].attachments, [clip, photo]);
        assert.deepEqual(await upload(owner, PNG, photo.id), photo);
        const served = await agent.get(`/attachments/${photo.id}`);
        assert.deepEqual(served.body, PNG);
        assert.equal(served.headers.get("content-disposition"), "attachment");
        assert.match(served.headers.get("content-security-policy"), /sandbox/);
        assert.equal(
            await fetchStatus(await server.owner(company), photo),
            404,
        );

        await owner.delete("/me");
        assert.equal(await fetchStatus(agent, photo), 404);
    });

    it("include the phones' clips, whatever brand their container has", async () => {
        const user = await server.signIn();
        const clip = readFileSync(
            new URL(
                "../../native/testing/media/phone-clip.m4a",
                import.meta.url,
            ),
        );
        // Android writes "isom", which passes for video, and iOS writes "M4A ".
        for (const brand of ["isom", "mp42", "M4A "]) {
            clip.write(brand, 8);
            const { kind, type, durationSec } = await upload(user, clip);
            assert.deepEqual(
                [kind, type, durationSec],
                ["audio", "audio/mp4", 2],
            );
        }
    });

    it("are refused with the cause", async () => {
        const user = await server.signIn();
        const vast = Buffer.from(PNG).fill(0x7f, 16, 24);
        const cases = [
            ["clip_too_long", wav(121)],
            ["too_large", Buffer.concat([PNG], MAX_PHOTO_BYTES + 1)],
            ["too_large", vast],
            ["unsupported_attachment", Buffer.from("<svg onload='alert(1)'/>")],
            ["unsupported_attachment", wav(1).subarray(0, 20)],
            ["unsupported_attachment", Buffer.alloc(0)],
        ];
        for (const [code, bytes] of cases) {
            assert.equal((await upload(user, bytes)).error.code, code);
        }
    });

    it("are limited to five photos and three clips of the writer's own", async () => {
        const trade = await server.trading({});
        const several = (count, bytes) =>
            Promise.all(
                Array.from({ length: count }, () => upload(trade.owner, bytes)),
            );
        const [photos, clips] = [
            await several(6, PNG),
            await several(4, wav(1)),
        ];
        const foreign = await upload(await server.signIn(), PNG);
        for (const files of [photos, clips, [foreign]]) {
            assert.equal((await open(trade, files)).status, 422);
        }
        assert.equal(
            (await upload(trade.owner, PNG, foreign.id)).error.code,
            "id_taken",
        );
        assert.deepEqual((await trade.owner.read("/tickets")).items, []);
        assert.equal(
            (await open(trade, [...photos.slice(1), ...clips.slice(1)])).status,
            200,
        );
    });

    it("are cleared after a day unless a message claims them", async () => {
        const trade = await server.trading({});
        const { owner } = trade;
        const [claimed, stray] = [
            await upload(owner, PNG),
            await upload(owner, PNG),
        ];
        await open(trade, [claimed]);
        server.clock.advance(DAY + 1);
        const recent = await upload(owner, PNG);
        await server.runChores();
        const statuses = [claimed, stray, recent].map(file =>
            fetchStatus(owner, file),
        );
        assert.deepEqual(await Promise.all(statuses), [200, 404, 200]);
    });
});
