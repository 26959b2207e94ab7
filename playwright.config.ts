import { defineConfig } from "@playwright/test";
import { getLaunchOptions, PHONE_VIEWPORT } from "./test/support/chromium";

export default defineConfig({
	testDir: "test/browser",
	fullyParallel: true,
	workers: "100%",
	forbidOnly: true,
	timeout: 60_000,
	expect: { timeout: 12_000 },
	reporter: "list",
	use: {
		launchOptions: getLaunchOptions(),
		viewport: PHONE_VIEWPORT,
		locale: "en-GB",
		timezoneId: "UTC",
		actionTimeout: 15_000,
		screenshot: "only-on-failure",
	},
});
