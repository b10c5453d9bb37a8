import * as files from "./files";
import * as fs from "./testing/memoryFs";

jest.mock("@dr.pogodin/react-native-fs", () => require("./testing/memoryFs"));

const DRAFT = {
    kind: "audio",
    type: "audio/mp4",
    uri: "file:///app/Caches/user-files/drafts/a.m4a",
    durationSec: 30,
};
const ATTACHMENT = {
    id: "a1",
    type: "audio/mpeg",
    url: "https://portal.example/v1/attachments/a1",
    token: "secret",
};

const serve = outcome =>
    fs.downloadFile.mockImplementation(({ toFile }) => ({
        jobId: 1,
        promise: fs.writeFile(toFile, "bytes", "utf8").then(outcome),
    }));

const putDraft = () =>
    fs.disk.set(new URL(DRAFT.uri).pathname, Buffer.from([0, 255, 7, 9]));

beforeEach(() => {
    jest.clearAllMocks();
    fs.eraseDisk();
    serve(() => ({ statusCode: 200 }));
});

describe("the outbox's files", () => {
    beforeEach(putDraft);

    test("outlive their draft, outside the cache and outside backups", async () => {
        const file = await files.keepFile("u1", DRAFT);
        await files.discardDraft(DRAFT);

        expect(file).toEqual({
            id: expect.any(String),
            kind: "audio",
            type: "audio/mp4",
            durationSec: 30,
        });
        expect(await files.fileUri("u1", file)).toBe(
            `file:///app/My%20Documents/outbox/u1/${file.id}.m4a`,
        );
        expect([...new Uint8Array(await files.uploadBody("u1", file))]).toEqual(
            [0, 255, 7, 9],
        );
        expect(fs.mkdir).toHaveBeenCalledWith(expect.any(String), {
            NSURLIsExcludedFromBackupKey: true,
        });
    });

    test("are missing for another user and after removal", async () => {
        const gone = { code: "file_missing" };
        const file = await files.keepFile("u1", DRAFT);
        await expect(files.uploadBody("u2", file)).rejects.toMatchObject(gone);

        await files.removeFile("u1", file);
        await files.removeFile("u1", file);
        await expect(files.fileUri("u1", file)).rejects.toMatchObject(gone);
    });

    test("cannot be made from a draft that the system has cleared", async () => {
        fs.eraseDisk();
        await expect(files.keepFile("u1", DRAFT)).rejects.toMatchObject({
            code: "file_missing",
        });
    });

    test("leave the draft in place when the disk is full", async () => {
        fs.copyFile.mockRejectedValueOnce(new Error("ENOSPC"));
        await expect(files.keepFile("u1", DRAFT)).rejects.toThrow("ENOSPC");
        expect(fs.disk.size).toBe(1);
    });
});

describe("a download", () => {
    test("carries the token, and happens once for each user", async () => {
        const download = user => files.downloadFile(user, ATTACHMENT);
        const uris = await Promise.all([download("u1"), download("u1")]);
        uris.push(await download("u1"));

        expect([...new Set(uris)]).toEqual([
            "file:///app/Caches/user-files/downloads/u1/a1.mp3",
        ]);
        expect(fs.downloadFile).toHaveBeenCalledTimes(1);
        expect(fs.downloadFile.mock.calls[0][0]).toMatchObject({
            fromUrl: ATTACHMENT.url,
            headers: { Authorization: "Bearer secret" },
        });
        expect(await download("u2")).toContain("/u2/");
    });

    test.each([
        [401, () => ({ statusCode: 401 })],
        [null, () => Promise.reject(new Error("timeout"))],
    ])("that fails with status %s leaves no file", async (status, outcome) => {
        serve(outcome);
        await expect(
            files.downloadFile("u1", ATTACHMENT),
        ).rejects.toMatchObject({ code: "download_failed", status });
        expect(fs.disk.size).toBe(0);
    });

    test("that ends after sign-out leaves no file", async () => {
        serve(() => files.wipeFiles("u1").then(() => ({ statusCode: 200 })));
        await expect(files.downloadFile("u1", ATTACHMENT)).rejects.toThrow();
        expect(fs.disk.size).toBe(0);
    });
});

test("a wipe removes drafts, kept files and downloads, and can be repeated", async () => {
    putDraft();
    await files.keepFile("u1", DRAFT);
    await files.downloadFile("u2", ATTACHMENT);
    expect(fs.disk.size).toBe(3);

    await files.wipeFiles("u1");
    await files.wipeFiles("u1");
    expect(fs.disk.size).toBe(0);
});

test("a wipe leaves another user's unsent files", async () => {
    putDraft();
    const file = await files.keepFile("u10", DRAFT);
    await files.wipeFiles("u1");
    expect((await files.uploadBody("u10", file)).byteLength).toBe(4);
});
