import { Platform } from "react-native";
import * as library from "react-native-permissions";
import { openSettings, requirePermission } from "./permissions";

test("each permission is asked for under this platform's name", async () => {
    await requirePermission("camera");
    await requirePermission("microphone");
    expect(library.request.mock.calls.slice(-2).flat()).toEqual(
        Platform.OS === "ios"
            ? ["ios.permission.CAMERA", "ios.permission.MICROPHONE"]
            : ["android.permission.CAMERA", "android.permission.RECORD_AUDIO"],
    );
});

test.each([
    ["denied", { code: "permission_denied", permission: "camera" }],
    ["blocked", { code: "permission_denied", permission: "camera" }],
    ["unavailable", { code: "unavailable" }],
])("the answer %s is a failure", async (answer, error) => {
    library.request.mockResolvedValueOnce(answer);
    await expect(requirePermission("camera")).rejects.toMatchObject(error);
});

test("Open Settings goes to the app's own page", async () => {
    await openSettings();
    expect(library.openSettings).toHaveBeenCalledWith("application");
});
