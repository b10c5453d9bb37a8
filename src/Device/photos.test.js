import { readFileSync } from "node:fs";
import { imageSize } from "image-size";
import { Image } from "react-native-compressor";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { request } from "react-native-permissions";
import { MAX_PHOTO_BYTES } from "../../core/media";
import { wipeFiles } from "./files";
import { pickPhotos } from "./photos";
import { disk, eraseDisk } from "./testing/memoryFs";

jest.mock("@dr.pogodin/react-native-fs", () => require("./testing/memoryFs"));
jest.mock("react-native-compressor", () => ({
    Image: { compress: jest.fn() },
}));
jest.mock("react-native-image-picker", () => ({
    launchCamera: jest.fn(),
    launchImageLibrary: jest.fn(),
}));

const TAGGED = readFileSync("native/testing/media/sideways-with-gps.jpg");
const LIBRARY = { source: "library", limit: 5 };
const CAMERA = { source: "camera", limit: 5 };

const picked = (...sizes) => ({
    assets: sizes.map((fileSize, n) => {
        disk.set(`/app/tmp/${n}.jpg`, TAGGED);
        return { uri: `file:///app/tmp/${n}.jpg`, fileSize };
    }),
});

beforeEach(() => {
    jest.clearAllMocks();
    eraseDisk();
    // With the original's tags, as on iOS, and in lines, as on Android.
    Image.compress.mockResolvedValue(
        TAGGED.toString("base64").replace(/.{76}/g, "$&\n"),
    );
});

test("a photo is bounded to 1600 px and loses its tags, not its picture", async () => {
    launchImageLibrary.mockResolvedValue(picked(MAX_PHOTO_BYTES));
    const { photos, refused } = await pickPhotos(LIBRARY);
    const bytes = disk.get(new URL(photos[0].uri).pathname);

    expect(refused).toEqual([]);
    expect(photos).toMatchObject([{ kind: "image", type: "image/jpeg" }]);
    expect(Image.compress.mock.lastCall[1]).toMatchObject({
        compressionMethod: "auto",
        maxWidth: 1600,
        maxHeight: 1600,
        returnableOutputType: "base64",
    });
    expect(TAGGED.includes("Exif")).toBe(true);
    expect(bytes.includes("Exif")).toBe(false);
    expect(imageSize(bytes)).toEqual({
        type: "jpg",
        width: 2000,
        height: 1500,
    });
    expect(bytes.subarray(2).equals(TAGGED.subarray(2 - bytes.length))).toBe(
        true,
    );
    expect(request).not.toHaveBeenCalled();
});

test("each photo left out has its reason, and no copy outlives sign-out", async () => {
    launchImageLibrary.mockResolvedValue(
        picked(MAX_PHOTO_BYTES + 1, 1, 1, 1, 1, 1),
    );
    Image.compress
        .mockRejectedValueOnce(new Error("decode failed"))
        .mockResolvedValueOnce("")
        .mockResolvedValueOnce(TAGGED.subarray(0, 60).toString("base64"));
    const { photos, refused } = await pickPhotos({ ...LIBRARY, limit: 1 });

    expect(photos).toHaveLength(1);
    expect(refused).toEqual([
        "too_large",
        "unreadable",
        "unreadable",
        "unreadable",
        "too_many",
    ]);
    await wipeFiles("u1");
    expect(disk.size).toBe(0);
});

test("cancelling picks nothing", async () => {
    launchCamera.mockResolvedValue({ didCancel: true });
    expect(await pickPhotos(CAMERA)).toEqual({ photos: [], refused: [] });
});

test("a denied camera is not opened", async () => {
    request.mockResolvedValueOnce("blocked");
    await expect(pickPhotos(CAMERA)).rejects.toMatchObject({
        code: "permission_denied",
        permission: "camera",
    });
    expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
    [
        "permission",
        LIBRARY,
        { code: "permission_denied", permission: "photos" },
    ],
    ["camera_unavailable", CAMERA, { code: "unavailable" }],
    ["others", LIBRARY, { code: "unreadable" }],
])("the picker's %s is explained", async (errorCode, options, error) => {
    launchCamera.mockResolvedValue({ errorCode });
    launchImageLibrary.mockResolvedValue({ errorCode });
    await expect(pickPhotos(options)).rejects.toMatchObject(error);
});
