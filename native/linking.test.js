// Runs the steps of a phone build that need no SDK, as Gradle and Xcode run them.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import { inProject, read } from "./testing/project.js";

const LIBRARIES = [
    "@bugsnag/react-native",
    "@dr.pogodin/react-native-fs",
    "@react-native-async-storage/async-storage",
    "@react-native-community/datetimepicker",
    "@react-native-community/netinfo",
    "@react-native-vector-icons/material-design-icons",
    "react-native-audio-api",
    "react-native-compressor",
    "react-native-gesture-handler",
    "react-native-get-random-values",
    "react-native-html-to-pdf",
    "react-native-image-picker",
    "react-native-keychain",
    "react-native-linear-gradient",
    "react-native-permissions",
    "react-native-restart",
    "react-native-safe-area-context",
    "react-native-screens",
    "react-native-share",
    "react-native-svg",
];

const reactNative = (script, ...args) =>
    promisify(execFile)(
        process.execPath,
        [inProject(`node_modules/react-native/${script}`), ...args],
        { cwd: inProject() },
    );

test("autolinking finds both projects, and each library for both", async () => {
    const { stdout } = await reactNative("cli.js", "config");
    const { project, dependencies } = JSON.parse(stdout);
    const linkedFor = platform =>
        Object.keys(dependencies)
            .filter(name => dependencies[name].platforms[platform])
            .sort();

    assert.equal(project.android.mainActivity, ".MainActivity");
    assert.match(project.ios.xcodeProject.name, /^SalesPortal\./);
    assert.deepEqual(linkedFor("android"), LIBRARIES);
    assert.deepEqual(linkedFor("ios"), LIBRARIES);
});

test("code generation reads every library's specification, for both platforms", async t => {
    const out = await mkdtemp(join(tmpdir(), "codegen-"));
    t.after(() => rm(out, { recursive: true }));
    await reactNative(
        "scripts/generate-codegen-artifacts.js",
        ...["--path", ".", "--targetPlatform", "all", "--outputPath", out],
    );
    const ios = await readdir(join(out, "build/generated/ios/ReactCodegen"));
    const android = await readdir(
        join(out, "android/app/build/generated/source/codegen/jni"),
    );

    const withoutCode = LIBRARIES.filter(library => {
        const { codegenConfig: config = {} } = JSON.parse(
            read(`node_modules/${library}/package.json`),
        );
        const { name } = config.libraries?.[0] ?? config;
        return !(ios.includes(name) && android.includes(`${name}.h`));
    });
    // The first is only a font. The second runs through the interop layer.
    assert.deepEqual(withoutCode, [
        "@react-native-vector-icons/material-design-icons",
        "react-native-linear-gradient",
    ]);
});
