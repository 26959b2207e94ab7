import { defineConfig } from "vitest/config";

export default defineConfig({
	test: {
		testTimeout: 30_000,
		hookTimeout: 120_000,
		expect: { poll: { timeout: 20_000, interval: 100 }, requireAssertions: true },
		projects: [
			{
				extends: true,
				test: {
					name: "unit",
					include: ["{packages,server,test/contract,test/integration}/**/*.spec.ts"],
					globalSetup: "test/support/global-setup.ts",
				},
			},
			{ extends: true, test: { name: "native", include: ["test/native/*.spec.ts"] } },
		],
	},
});
