import fc from "fast-check";
import { fileName } from "./fileName";

test.each([
    ["Al-Noor 2026-03-10", "Al-Noor 2026-03-10.csv"],
    ["<b>", "b.csv"],
    ["a\u202Egpj.exe", "a gpj.exe.csv"],
    [" .. ", "document.csv"],
])("%j becomes %j", (text, name) => {
    expect(fileName(text, "csv")).toBe(name);
});

test("any text gives one visible name that a file system can hold", () => {
    fc.assert(
        fc.property(fc.string({ unit: "binary", size: "large" }), text => {
            const name = fileName(text, "pdf");
            expect(name).toMatch(/^[^./\\][^/\\]*\.pdf$/);
            expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
            expect(decodeURI(encodeURI(name))).toBe(name);
        }),
        { seed: 1 },
    );
});
