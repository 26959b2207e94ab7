import { defineConfig } from "vitest/config";

export default defineConfig({
	test: {
		include: ["{packages,server,dev,test}/**/*.spec.ts"],
		exclude: ["**/node_modules/**", "test/browser/**"],
		globalSetup: "test/support/global-setup.ts",
		testTimeout: 30_000,
		hookTimeout: 60_000,
		expect: { poll: { timeout: 20_000, interval: 100 }, requireAssertions: true },
	},
});
