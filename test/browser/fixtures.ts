import { test as baseTest, expect } from "@playwright/test";
import type { FakeServiceName } from "../../dev/logins";
import { type FakeStack, type FakeStackOptions, startFakeStack } from "../../dev/servers/stack";
import { getServiceUrlsByName, seedBrowser } from "../support/seed-browser";
import { startStaticSite } from "../support/static-site";
import { startSyncProcess } from "../support/sync-server";

type TestFixtures = {
	/** The fake servers that the app starts out connected to. */
	connectedServices: { names: readonly FakeServiceName[] };
	hasPresets: boolean;
	storeAccount: string;
	stackOptions: FakeStackOptions;
	stack: FakeStack;
	/** On PostgreSQL if DATABASE_URL is set. */
	syncServer: Awaited<ReturnType<typeof startSyncProcess>>;
};

// Chromium itself logs every failed request, and many tests fail requests on purpose.
const NETWORK_MESSAGE_PATTERN = /Failed to load resource|blocked by CORS policy/;

export const test = baseTest.extend<TestFixtures, { previewUrl: string }>({
	connectedServices: [{ names: ["radarr", "sonarr", "sabnzbd", "unraid"] }, { option: true }],
	hasPresets: [true, { option: true }],
	storeAccount: ["purchased", { option: true }],
	stackOptions: [{}, { option: true }],
	previewUrl: [
		// biome-ignore lint/correctness/noEmptyPattern: Playwright reads dependencies from this pattern
		async ({}, provide) => {
			const site = await startStaticSite("dev/dist");
			await provide(site.url);
			await site.close();
		},
		{ scope: "worker" },
	],
	baseURL: ({ previewUrl }, provide) => provide(previewUrl),
	stack: async ({ stackOptions }, provide) => {
		const stack = await startFakeStack(stackOptions);
		await provide(stack);
		await stack.close();
	},
	// biome-ignore lint/correctness/noEmptyPattern: Playwright reads dependencies from this pattern
	syncServer: async ({}, provide) => {
		const server = await startSyncProcess();
		await provide(server);
		await server.close();
	},
	// Every test also checks that the console stays clean.
	page: async ({ page, context, stack, connectedServices, hasPresets, storeAccount }, provide) => {
		const consoleProblems: string[] = [];
		page.on("pageerror", (error) => consoleProblems.push(error.message));
		page.on("console", (message) => {
			if (
				["error", "warning"].includes(message.type()) &&
				!NETWORK_MESSAGE_PATTERN.test(message.text())
			) {
				consoleProblems.push(message.text());
			}
		});
		await seedBrowser(context, {
			serviceUrls: getServiceUrlsByName(stack, connectedServices.names),
			hasPresets,
			storeAccount,
		});
		await provide(page);
		expect(consoleProblems).toEqual([]);
	},
});
