import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { basename } from "node:path";
import { test } from "node:test";
import plist from "@expo/plist";
import xcode from "xcode";
import { inProject, read } from "./testing/project.js";
import { readXml } from "./testing/xml.js";

const APP = "ios/SalesPortal";
const ICON_FONTS =
    "node_modules/@react-native-vector-icons/material-design-icons/fonts";

const readPlist = name => plist.default.parse(read(`${APP}/${name}`));
const app = JSON.parse(read("app.json"));
const info = readPlist("Info.plist");
const delegate = read(`${APP}/AppDelegate.swift`);
const { objects } = xcode
    .project(inProject(`${APP}.xcodeproj/project.pbxproj`))
    .parseSync().hash.project;

const first = section => Object.values(objects[section])[0];

/** The files that a build phase takes, as paths from ios/. */
const filesOf = phase =>
    first(phase)
        .files.map(({ value }) => objects.PBXBuildFile[value].fileRef)
        .flatMap(
            id => objects.PBXVariantGroup[id]?.children.map(c => c.value) ?? id,
        )
        .map(id => objects.PBXFileReference[id].path.replaceAll('"', ""));

const resources = filesOf("PBXResourcesBuildPhase");
const sources = filesOf("PBXSourcesBuildPhase");

const textsIn = language =>
    Object.fromEntries(
        [
            ...read(`${APP}/${language}.lproj/InfoPlist.strings`).matchAll(
                /^"(\w+)" = "(.+)";$/gm,
            ),
        ].map(match => match.slice(1)),
    );

test("the target's files exist, and every Swift file is compiled", () => {
    const missing = [...resources, ...sources].filter(
        path => !existsSync(inProject(`ios/${path}`)),
    );
    assert.deepEqual(missing, []);
    assert.deepEqual(
        sources.map(path => basename(path)).sort(),
        readdirSync(inProject(APP)).filter(name => name.endsWith(".swift")),
    );
});

test("every font is copied and declared, and the icon font too", () => {
    const fonts = readdirSync(inProject("assets/fonts"));
    assert.deepEqual(
        resources.filter(path => path.endsWith(".ttf")).sort(),
        fonts.map(name => `../assets/fonts/${name}`),
    );
    assert.deepEqual(
        info.UIAppFonts.toSorted(),
        [...fonts, ...readdirSync(inProject(ICON_FONTS))].sort(),
    );
});

test("the name and each permission have their text in English and Arabic", () => {
    const keys = [
        "CFBundleDisplayName",
        ...Object.keys(info).filter(key => key.endsWith("UsageDescription")),
    ];
    assert.deepEqual(keys.slice(1), [
        "NSCameraUsageDescription",
        "NSMicrophoneUsageDescription",
        "NSPhotoLibraryUsageDescription",
    ]);
    assert.equal(info.CFBundleDisplayName, app.displayName);
    for (const key of keys) {
        assert.equal(textsIn("en")[key], info[key]);
        assert.match(textsIn("ar")[key], /^\p{Script=Arabic}[^A-Za-z]+$/u);
    }
    assert.ok(resources.includes("SalesPortal/ar.lproj/InfoPlist.strings"));
    assert.deepEqual(info.CFBundleLocalizations, ["en", "ar"]);
});

test("the Podfile builds the permission handlers that the app uses", () => {
    const podfile = read("ios/Podfile");
    assert.match(podfile, /react-native-permissions\/scripts\/setup\.rb/);
    assert.match(podfile, /^setup_permissions\(\['Camera', 'Microphone'\]\)/m);
});

test("a release allows only HTTPS", () => {
    assert.deepEqual(
        { ...info.NSAppTransportSecurity },
        { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    );
    const phase = first("PBXNativeTarget").buildPhases.find(({ comment }) =>
        comment.includes("HTTPS"),
    );
    assert.match(
        objects.PBXShellScriptBuildPhase[phase.value].shellScript,
        /!= Debug.*NSAllowsLocalNetworking false/,
    );
});

test("the app is light, with a light status bar over its blue header", () => {
    assert.equal(info.UIUserInterfaceStyle, "Light");
    assert.equal(info.UIStatusBarStyle, "UIStatusBarStyleLightContent");
    assert.equal(info.UIViewControllerBasedStatusBarAppearance, false);
});

test("stored data is kept out of backups before the registered app starts", () => {
    assert.match(
        delegate,
        /excludeStoredDataFromBackups\(\).*startReactNative/s,
    );
    assert.ok(delegate.includes(`withModuleName: "${app.name}"`));
    assert.match(
        read(`${APP}/Backups.swift`),
        /isExcludedFromBackup = true.*applicationSupportDirectory, \.documentDirectory/s,
    );
});

test("Bugsnag starts first, only with app.json's key, and without breadcrumbs or messages", () => {
    assert.ok(resources.includes("../app.json"));
    assert.equal(typeof app.bugsnagApiKey, "string");
    assert.match(delegate, /-> Bool \{\s+startCrashReports\(\)/);
    const source = read(`${APP}/CrashReports.swift`);
    assert.match(
        source,
        /!settings\.bugsnagApiKey\.isEmpty\s+else \{ return \}/,
    );
    assert.match(source, /enabledBreadcrumbTypes = \[\]/);
    assert.match(source, /errorMessage = nil/);
});

test("the privacy manifest ships, and declares no tracking", () => {
    const privacy = readPlist("PrivacyInfo.xcprivacy");
    const collected = privacy.NSPrivacyCollectedDataTypes;
    assert.ok(resources.includes("SalesPortal/PrivacyInfo.xcprivacy"));
    assert.equal(privacy.NSPrivacyTracking, false);
    assert.ok(collected.length > 0);
    assert.ok(
        collected.every(type => !type.NSPrivacyCollectedDataTypeTracking),
    );
});

test("the icon is 1024 px with no alpha, and the launch screen has its picture", () => {
    const pictureOf = set => {
        const folder = `${APP}/Images.xcassets/${set}`;
        const [{ filename }] = JSON.parse(
            read(`${folder}/Contents.json`),
        ).images;
        return readFileSync(inProject(`${folder}/${filename}`));
    };
    const RGB = 2;
    const icon = pictureOf("AppIcon.appiconset");
    assert.deepEqual([icon.readUInt32BE(16), icon[25]], [1024, RGB]);

    const [view] = readXml(`${APP}/LaunchScreen.storyboard`)("imageView");
    assert.ok(pictureOf(`${view.getAttribute("image")}.imageset`).length > 0);
});
