import { generatePDF } from "react-native-html-to-pdf";
import Share from "react-native-share";
import { wipeFiles } from "./files";
import { shareCsv, sharePdf, shareText } from "./share";
import { disk, eraseDisk, moveFile } from "./testing/memoryFs";

jest.mock("@dr.pogodin/react-native-fs", () => require("./testing/memoryFs"));
jest.mock("react-native-html-to-pdf", () => ({ generatePDF: jest.fn() }));
jest.mock("react-native-share", () => ({ open: jest.fn() }));

const STATEMENT = { name: "كشف حساب", html: "<p>Owes</p>" };

const shared = () => {
    const { url, type } = Share.open.mock.lastCall[0];
    const path = decodeURIComponent(new URL(url).pathname);
    return { type, name: path.split("/").pop(), bytes: disk.get(path) };
};

beforeEach(() => {
    jest.clearAllMocks();
    eraseDisk();
    Share.open.mockResolvedValue({ success: true, message: "com.whatsapp" });
    generatePDF.mockImplementation(async ({ html }) => {
        disk.set("/app/tmp/PDF_1.pdf", Buffer.from(`%PDF ${html}`));
        return { filePath: "/app/tmp/PDF_1.pdf", numberOfPages: 1 };
    });
});

test("text goes to the share sheet", async () => {
    expect(await shareText("Please pay")).toBe("shared");
    expect(Share.open.mock.lastCall[0].message).toBe("Please pay");
});

test("closing the sheet is not an error", async () => {
    Share.open.mockImplementation(async ({ failOnCancel = true }) => {
        if (failOnCancel) throw new Error("User did not share");
        return { success: false, dismissedAction: true };
    });
    expect(await shareText("Please pay")).toBe("cancelled");
    expect(await sharePdf(STATEMENT)).toBe("cancelled");
});

test("a CSV file keeps its bytes, under a safe name", async () => {
    const text = "\uFEFFالاسم\r\n";
    await shareCsv({ name: "../50% #1?", text });
    expect(shared()).toEqual({
        type: "text/csv",
        name: "50 1.csv",
        bytes: Buffer.from(text),
    });
});

test("a PDF is A4 on white, and can be shared twice under one name", async () => {
    await sharePdf(STATEMENT);
    await sharePdf(STATEMENT);
    expect(generatePDF.mock.lastCall[0]).toMatchObject({
        width: 595,
        height: 842,
        bgColor: "#FFFFFF",
    });
    expect(shared()).toEqual({
        type: "application/pdf",
        name: "كشف حساب.pdf",
        bytes: Buffer.from("%PDF <p>Owes</p>"),
    });
});

test.each([
    ["made", generatePDF],
    ["moved", moveFile],
])("a PDF that cannot be %s fails and leaves no file", async (_, step) => {
    step.mockRejectedValueOnce(new Error("ENOSPC"));
    await expect(sharePdf(STATEMENT)).rejects.toThrow("ENOSPC");
    expect(Share.open).not.toHaveBeenCalled();
    expect(disk.size).toBe(0);
});

test("sign-out removes every shared file", async () => {
    await sharePdf(STATEMENT);
    await shareCsv({ name: "Stock", text: "a" });
    expect(disk.size).toBe(2);
    await wipeFiles("u1");
    expect(disk.size).toBe(0);
});
