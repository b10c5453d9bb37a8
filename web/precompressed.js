import { writeFileSync } from "node:fs";
import path from "node:path";
import { brotliCompressSync } from "node:zlib";

/** Brotli at its strongest is too slow to run for each request, so it runs here. */
export const precompressedScripts = () => ({
    name: "precompressed-scripts",
    writeBundle({ dir }, bundle) {
        for (const { fileName, code } of Object.values(bundle)) {
            if (code)
                writeFileSync(
                    path.join(dir, `${fileName}.br`),
                    brotliCompressSync(code),
                );
        }
    },
});
