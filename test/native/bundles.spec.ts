import { describe, expect, it } from "vitest";
import { FAKE_API_KEYS } from "../../dev/logins";
import { readSourceFile } from "../support/source-files";

const readBundle = (app: string, platform: string) => {
	const { bundle } = JSON.parse(readSourceFile(`apps/${app}/dist/metadata.json`)).fileMetadata[
		platform
	];
	const sources: string[] = JSON.parse(readSourceFile(`apps/${app}/dist/${bundle}.map`)).sources;
	return { code: readSourceFile(`apps/${app}/dist/${bundle}`), sources };
};

describe.each(
	["mobile", "tv"].flatMap((app) => ["ios", "android"].map((platform) => [app, platform])),
)("the production %s bundle for %s", (app, platform) => {
	it("holds the device's ports and no file of dev/ or test/", () => {
		const { sources } = readBundle(app, platform);
		expect(sources).toContain("/packages/device/src/secret-store.ts");
		expect(sources.filter((path) => /^\/(dev|test)\//.test(path))).toEqual([]);
	});

	it("holds no test login", () => {
		const { code } = readBundle(app, platform);
		expect(code.includes("Authentication failed")).toBe(true);
		expect(Object.values(FAKE_API_KEYS).filter((apiKey) => code.includes(apiKey))).toEqual([]);
	});
});

describe("the widget code", () => {
	it.each(["ios", "android"])("for %s is bundled for that platform alone", (platform) => {
		expect(
			readBundle("mobile", platform).sources.filter((path) => /^\/apps.*-widget\.tsx$/.test(path)),
		).toEqual([`/apps/mobile/native/${platform}-widget.tsx`]);
	});

	it("for iOS is serialized without React Compiler hooks, which its runtime lacks", () => {
		const layout = /UpcomingWidget = (["`]function.*?["`]);\n/s.exec(
			readBundle("mobile", "ios").code,
		)?.[1];
		expect(layout).toContain("widgetURL");
		expect(layout).not.toMatch(/\$\[\d+\]/);
	});
});
