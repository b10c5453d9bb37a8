import { Linking } from "react-native";
import { dial } from "./call";

const openURL = jest.spyOn(Linking, "openURL");

beforeEach(() => openURL.mockReset().mockResolvedValue(true));

test.each([
    ["+964 (770) 123-4567", "tel:+9647701234567"],
    ["(+964) 770 1234567", "tel:+9647701234567"],
    ["(91) 555 94 44", "tel:915559444"],
    ["40.32.2555", "tel:40322555"],
    ["٠٧٧٠\u200F ١٢٣ ٤٥٦٧", "tel:07701234567"],
    ["+49 (0)69 555 0100", "tel:+49695550100"],
    ["Tel: 555 0100 ext. 12", "tel:5550100"],
    ["0770 1234567 / 0780 7654321", "tel:07701234567"],
])("%s dials %s", async (phone, address) => {
    await dial(phone);
    expect(openURL).toHaveBeenCalledWith(address);
});

test("text with no number opens nothing", async () => {
    await expect(dial("none")).rejects.toMatchObject({ code: "unreadable" });
    expect(openURL).not.toHaveBeenCalled();
});

test("a device with no dialler says so", async () => {
    openURL.mockRejectedValue(new Error("Unable to open URL"));
    await expect(dial("555 0100")).rejects.toMatchObject({
        code: "unavailable",
    });
});
