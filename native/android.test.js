import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { basename, dirname, join } from "node:path";
import { test } from "node:test";
import { inProject, read } from "./testing/project.js";
import { readXml } from "./testing/xml.js";

const MAIN = "android/app/src/main";
const app = JSON.parse(read("app.json"));
const gradle = read("android/app/build.gradle");
const manifest = readXml(`${MAIN}/AndroidManifest.xml`);
const [application] = manifest("application");
const [activity] = manifest("activity");

const kotlin = name => read(`${MAIN}/java/com/salesportal/app/${name}.kt`);
const attribute = (element, name) => element.getAttribute(`android:${name}`);

test("the app asks for the network, camera and microphone, and not for storage", () => {
    const asked = manifest("uses-permission").map(element => [
        attribute(element, "name").split(".").pop(),
        element.getAttribute("tools:node") !== "remove",
    ]);
    assert.deepEqual(Object.fromEntries(asked), {
        INTERNET: true,
        CAMERA: true,
        RECORD_AUDIO: true,
        WRITE_EXTERNAL_STORAGE: false,
        READ_EXTERNAL_STORAGE: false,
    });
    assert.deepEqual(
        manifest("uses-feature").map(f => attribute(f, "required")),
        ["false", "false", "false"],
    );
});

test("nothing is backed up or copied to a new phone", () => {
    assert.equal(attribute(application, "allowBackup"), "false");
    const name = attribute(application, "dataExtractionRules").slice(1);
    const rules = readXml(`${MAIN}/res/${name}.xml`);
    for (const way of ["cloud-backup", "device-transfer"]) {
        const excluded = [...rules(way)[0].getElementsByTagName("exclude")];
        assert.deepEqual(
            excluded.map(rule => rule.getAttribute("domain")),
            ["root", "file", "database", "sharedpref", "external"],
        );
    }
});

test("plain HTTP is left to React Native's plugin, which allows it only in debug", () => {
    assert.equal(
        attribute(application, "usesCleartextTraffic"),
        "${usesCleartextTraffic}",
    );
    assert.equal(attribute(application, "networkSecurityConfig"), null);
    assert.doesNotMatch(gradle, /usesCleartextTraffic/);
});

test("only the debug build is signed with the debug key", () => {
    const [debug, release] = gradle.split("buildTypes")[1].split("release {");
    assert.match(debug, /signingConfig signingConfigs\.debug/);
    assert.match(release, /signingConfig signingConfigs\.release/);
    assert.doesNotMatch(release, /signingConfigs\.debug/);
});

test("the window is light, edge to edge, mirrored for Arabic and resized for the keyboard", () => {
    const [theme] = readXml(`${MAIN}/res/values/styles.xml`)("style");
    assert.match(theme.getAttribute("parent"), /\.Light\./);
    assert.match(read("android/gradle.properties"), /^edgeToEdgeEnabled=true/m);
    assert.equal(attribute(application, "supportsRtl"), "true");
    assert.equal(attribute(activity, "windowSoftInputMode"), "adjustResize");
});

test("the activity starts the registered app, set up for react-native-screens", () => {
    const source = kotlin("MainActivity");
    assert.ok(source.includes(`String = "${app.name}"`));
    assert.match(source, /RNScreensFragmentFactory\(\)\s+super\.onCreate/);
});

test("the app is named in both languages", () => {
    const nameIn = folder =>
        readXml(`${MAIN}/res/${folder}/strings.xml`)("string")[0].textContent;
    assert.equal(nameIn("values"), app.displayName);
    assert.match(nameIn("values-ar"), /^[\p{Script=Arabic} ]+$/u);
});

test("the build copies the fonts into the app", () => {
    assert.match(gradle, /from rootProject\.file\("\.\.\/assets\/fonts"\)/);
    assert.match(gradle, /preBuild\.dependsOn\(copyAppFonts\)/);
});

test("every resource is well formed, and every one referred to exists", () => {
    const files = readdirSync(inProject(`${MAIN}/res`), { recursive: true })
        .filter(path => path.includes("."))
        .map(path => join(MAIN, "res", path));
    const documents = files.filter(path => path.endsWith(".xml"));
    const defined = [
        ...files.map(path => {
            const [type] = basename(dirname(path)).split("-");
            return `@${type}/${basename(path).split(".")[0]}`;
        }),
        ...documents
            .flatMap(path => readXml(path)("*"))
            .map(node => `@${node.tagName}/${node.getAttribute("name")}`),
    ];
    const missing = [...documents, `${MAIN}/AndroidManifest.xml`]
        .flatMap(path => read(path).match(/@\w+\/\w+/g) ?? [])
        // AppCompat brings its own.
        .filter(name => !defined.includes(name) && !name.includes("/abc_"));
    assert.deepEqual(missing, []);
});

test("Bugsnag starts first, only with app.json's key, and without breadcrumbs or messages", () => {
    assert.match(gradle, /parse\(appJson\)\.bugsnagApiKey/);
    assert.match(kotlin("MainApplication"), /onCreate\(\)\s+startCrashReports/);
    const source = kotlin("CrashReports");
    assert.match(source, /BUGSNAG_API_KEY\.isEmpty\(\)\) return/);
    assert.match(source, /enabledBreadcrumbTypes = emptySet\(\)/);
    assert.match(source, /errorMessage = null/);
});
