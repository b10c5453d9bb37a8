// Makes the release bundle of each phone with Metro and compiles it with Hermes. It needs
// no SDK, and catches imports and syntax that only the browser accepts.
import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, statSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

const require = createRequire(import.meta.url);
const ROOT = path.resolve(import.meta.dirname, "..");
const OUTPUT = path.join(ROOT, "dist", "phones");
const COMPILERS = {
    linux: "linux64-bin/hermesc",
    darwin: "osx-bin/hermesc",
    win32: "win64-bin/hermesc.exe",
};

const inPackage = (name, ...parts) =>
    path.join(path.dirname(require.resolve(`${name}/package.json`)), ...parts);

const serverUrl = process.env.SERVER_URL ?? "https://portal.example.com";

const run = (command, ...args) =>
    execFileSync(command, args, {
        cwd: ROOT,
        env: { ...process.env, SERVER_URL: serverUrl },
        stdio: ["ignore", "ignore", "inherit"],
    });

mkdirSync(OUTPUT, { recursive: true });
for (const platform of ["android", "ios"]) {
    const bundle = path.join(OUTPUT, `${platform}.bundle`);
    const bytecode = path.join(OUTPUT, `${platform}.hbc`);
    run(
        process.execPath,
        inPackage("react-native", "cli.js"),
        "bundle",
        `--platform=${platform}`,
        "--dev=false",
        "--minify=false",
        "--entry-file=index.js",
        `--bundle-output=${bundle}`,
        `--assets-dest=${path.join(OUTPUT, platform)}`,
    );
    if (!readFileSync(bundle, "utf8").includes(new URL(serverUrl).host)) {
        throw new Error(
            `The ${platform} bundle lacks the address ${serverUrl}.`,
        );
    }
    const compiler = inPackage(
        "hermes-compiler",
        "hermesc",
        COMPILERS[process.platform],
    );
    run(compiler, "-O", "-w", "-emit-binary", `-out=${bytecode}`, bundle);
    const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
    console.log(`${platform}: ${megabytes} MB of Hermes bytecode`);
}
