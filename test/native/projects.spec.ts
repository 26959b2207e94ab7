import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { getEntitlementSource } from "@reelhand/models/entitlement";
import { beforeAll, describe, expect, it } from "vitest";
import { listSourceFiles, REPOSITORY_ROOT } from "../support/source-files";

// The projects are generated in a copy, so a developer's own ios/ and android/ stay untouched.
const copyRoot = mkdtempSync(join(tmpdir(), "reelhand-prebuild-"));

const readGenerated = (path: string) => readFileSync(join(copyRoot, "apps", path), "utf8");

const runExpoTool = (app: string, ...args: string[]) =>
	execFileSync("npx", args, {
		cwd: join(copyRoot, "apps", app),
		encoding: "utf8",
		stdio: "pipe",
		env: { ...process.env, CI: "1", EXPO_OFFLINE: "1" },
	});

beforeAll(() => {
	for (const path of listSourceFiles("apps", "package.json")) {
		cpSync(join(REPOSITORY_ROOT, path), join(copyRoot, path));
	}
	symlinkSync(join(REPOSITORY_ROOT, "node_modules"), join(copyRoot, "node_modules"));
	for (const app of ["mobile", "tv"]) {
		runExpoTool(app, "expo", "prebuild", "--no-install");
	}
	return () => rmSync(copyRoot, { recursive: true });
});

describe.each(["mobile", "tv"])("the generated %s projects", (app) => {
	it("register the link scheme", () => {
		expect(readGenerated(`${app}/ios/Reelhand/Info.plist`)).toContain("<string>reelhand</string>");
		expect(readGenerated(`${app}/android/app/src/main/AndroidManifest.xml`)).toContain(
			'android:scheme="reelhand"',
		);
	});

	it("allow plain HTTP to any address", () => {
		// iOS ignores NSAllowsArbitraryLoads if NSAllowsLocalNetworking is also present.
		expect(readGenerated(`${app}/ios/Reelhand/Info.plist`)).toMatch(
			/<dict>\s*<key>NSAllowsArbitraryLoads<\/key>\s*<true\/>\s*<\/dict>/,
		);
		expect(readGenerated(`${app}/android/app/src/main/AndroidManifest.xml`)).toContain(
			'android:usesCleartextTraffic="true"',
		);
	});

	it.each(["apple", "android"])("link the certificate module on %s", (platform) => {
		expect(
			runExpoTool(app, "expo-modules-autolinking", "resolve", "--platform", platform, "--json"),
		).toContain("PinnedHttpModule");
	});
});

describe("the generated phone projects", () => {
	it.each(["ExpoWidgetsTarget.appex", "ReelhandWatch.app", "ReelhandShortcuts.swift in Sources"])(
		"include %s",
		(expectedEntry) => {
			expect(readGenerated("mobile/ios/Reelhand.xcodeproj/project.pbxproj")).toContain(
				expectedEntry,
			);
		},
	);

	it.each(["Reelhand", "ExpoWidgetsTarget"])("give %s the app group", (target) => {
		expect(readGenerated(`mobile/ios/${target}/${target}.entitlements`)).toContain(
			"group.app.reelhand",
		);
	});

	it("allow background processing on iOS", () => {
		expect(readGenerated("mobile/ios/Reelhand/Info.plist")).toContain(
			"<string>processing</string>",
		);
	});

	it("have a build number that the legacy rule does not unlock", () => {
		const originalVersion =
			/CFBundleVersion<\/key>\s*<string>(.+)</.exec(
				readGenerated("mobile/ios/Reelhand/Info.plist"),
			)?.[1] ?? "0";
		const { firstFreeVersion } = JSON.parse(
			runExpoTool("mobile", "expo", "config", "--json"),
		).extra;
		expect(getEntitlementSource({ originalVersion, unlockOwnership: null }, firstFreeVersion)).toBe(
			"none",
		);
	});

	it("declare the Android widget", () => {
		expect(readGenerated("mobile/android/app/src/main/AndroidManifest.xml")).toContain(
			".widget.UpcomingWidget",
		);
	});
});

describe("the generated TV projects", () => {
	it("target tvOS and Android TV", () => {
		expect(readGenerated("tv/ios/Reelhand.xcodeproj/project.pbxproj")).toContain(
			"SDKROOT = appletvos",
		);
		expect(readGenerated("tv/android/app/src/main/AndroidManifest.xml")).toContain(
			"LEANBACK_LAUNCHER",
		);
	});
});
