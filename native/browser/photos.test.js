/* global device, OffscreenCanvas, createImageBitmap */
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { fileTypeFromBuffer } from "file-type";
import { imageSize } from "image-size";
import { MAX_PHOTO_BYTES } from "../../core/media.js";
import { bytesOf, useDevicePage } from "../testing/devicePage.js";
import { inProject } from "../testing/project.js";

const open = useDevicePage();

// 2000 x 1500, red on the left, tagged to be turned a quarter clockwise.
const SIDEWAYS = readFileSync(
    inProject("native/testing/media/sideways-with-gps.jpg"),
);
const SMALL_WITH_CLEAR_CORNERS = readFileSync(
    inProject("assets/icons/icon-192.png"),
);

const pick = async (page, buffers, limit = 5) => {
    const [result, chooser] = await Promise.all([
        page.evaluateHandle(
            limit => ({
                done: device.pickPhotos({ source: "library", limit }),
            }),
            limit,
        ),
        page.waitForEvent("filechooser"),
    ]);
    await chooser.setFiles(
        buffers.map((buffer, n) => ({
            name: `${n}.jpg`,
            mimeType: "image/jpeg",
            buffer,
        })),
    );
    return result.evaluateHandle(({ done }) => done);
};

const pickOne = async (page, buffer) =>
    (await pick(page, [buffer])).evaluateHandle(({ photos }) => photos[0]);

const colourAt = (photo, point) =>
    photo.evaluate(async ({ blob }, [x, y]) => {
        const context = new OffscreenCanvas(1, 1).getContext("2d");
        context.drawImage(await createImageBitmap(blob), -x, -y);
        const [red, green, blue] = context.getImageData(0, 0, 1, 1).data;
        return [red, green, blue].map(value => Math.round(value / 255));
    }, point);

test("a large photo comes out at 1600 px, upright and without its tags", async t => {
    assert.ok(SIDEWAYS.includes("Exif") && SIDEWAYS.includes("SecretCamera"));
    const photo = await pickOne(await open(t), SIDEWAYS);
    const bytes = await bytesOf(photo);

    assert.equal((await fileTypeFromBuffer(bytes)).mime, "image/jpeg");
    const { width, height, orientation } = imageSize(bytes);
    assert.deepEqual([width, height, orientation], [1200, 1600, undefined]);
    assert.deepEqual(await colourAt(photo, [600, 100]), [1, 0, 0]);
    assert.deepEqual(await colourAt(photo, [600, 1500]), [0, 0, 1]);
    assert.ok(!bytes.includes("Exif") && !bytes.includes("SecretCamera"));
});

test("a small picture keeps its size, and what was clear is white", async t => {
    const photo = await pickOne(await open(t), SMALL_WITH_CLEAR_CORNERS);
    assert.equal(imageSize(await bytesOf(photo)).width, 192);
    assert.deepEqual(await colourAt(photo, [0, 0]), [1, 1, 1]);
});

test("each photo left out has its reason, and the rest are kept", async t => {
    const padded = size => Buffer.concat([SIDEWAYS], size);
    const result = await pick(
        await open(t),
        [
            padded(MAX_PHOTO_BYTES + 1),
            Buffer.from("not a picture"),
            padded(MAX_PHOTO_BYTES),
            SIDEWAYS,
            SIDEWAYS,
        ],
        2,
    );
    assert.deepEqual(
        await result.evaluate(({ photos, refused }) => [
            photos.length,
            refused,
        ]),
        [2, ["too_large", "unreadable", "too_many"]],
    );
});

test("closing the chooser picks nothing and leaves nothing in the page", async t => {
    const page = await open(t);
    page.on("filechooser", chooser =>
        chooser.element().dispatchEvent("cancel"),
    );
    const result = await page.evaluate(() =>
        device.pickPhotos({ source: "camera", limit: 1 }),
    );
    assert.deepEqual(result, { photos: [], refused: [] });
    assert.equal(await page.locator("input").count(), 0);
});
