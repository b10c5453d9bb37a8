import path from "node:path";
import react from "@vitejs/plugin-react";
import { defineConfig, transformWithOxc } from "vite";
import { trimmedFonts } from "./fonts.js";
import { installable } from "./installable.js";
import { precompressedScripts } from "./precompressed.js";

const fromRoot = name => path.resolve(import.meta.dirname, "..", name);

/** React Native libraries ship JSX in .js files. */
const jsxInLibraries = {
    name: "jsx-in-libraries",
    enforce: "pre",
    transform: {
        filter: {
            id: /node_modules\/(@?react-native(?!-web)|@shopify\/flash-list).*\.js$/,
        },
        handler: (code, id) => transformWithOxc(code, id, { lang: "jsx" }),
    },
};

export default defineConfig(({ mode }) => ({
    root: fromRoot("web"),
    publicDir: fromRoot("assets/icons"),
    plugins: [
        jsxInLibraries,
        react(),
        trimmedFonts({
            sourceFolder: fromRoot("src"),
            fontFolder: fromRoot("assets/fonts"),
        }),
        installable(),
        precompressedScripts(),
    ],
    define: { __DEV__: mode !== "production", global: "globalThis" },
    resolve: {
        alias: [{ find: /^react-native$/, replacement: "react-native-web" }],
        extensions: [".web.jsx", ".web.js", ".jsx", ".js", ".mjs", ".json"],
    },
    build: {
        outDir: fromRoot(process.env.WEB_DIR || "dist/web"),
        // Only our own folder is emptied: another may hold anything.
        emptyOutDir: !process.env.WEB_DIR,
        chunkSizeWarningLimit: 1600,
    },
}));
