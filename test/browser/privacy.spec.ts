import { expect } from "@playwright/test";
import { getOrigin } from "@reelhand/models/base-url";
import { FAKE_API_KEYS, FAKE_INDEXER_KEY } from "../../dev/logins";
import { carriesApiKey } from "../support/requests";
import { test } from "./fixtures";
import { SCREENS, visitScreen } from "./screens";

test("a walk through the app puts no secret in a URL, the console or MMKV, and contacts only the user's servers", async ({
	page,
	stack,
	previewUrl,
}) => {
	test.slow();
	const urls: string[] = [];
	const consoleMessages: string[] = [];
	page.on("request", (request) => urls.push(request.url()));
	page.on("framenavigated", (frame) => urls.push(frame.url()));
	page.on("console", (message) => consoleMessages.push(message.text()));

	for (const screen of Object.values(SCREENS)) {
		await visitScreen(page, screen);
	}

	const storedEntries = await page.evaluate(() =>
		Object.entries(localStorage).filter(([key]) => !key.startsWith("secure-store:")),
	);
	const observedText = JSON.stringify([urls, consoleMessages, storedEntries]);
	expect(
		[...Object.values(FAKE_API_KEYS), FAKE_INDEXER_KEY].filter((secret) =>
			observedText.includes(secret),
		),
	).toEqual([]);
	const expectedOrigins = [
		previewUrl,
		...[stack.radarr, stack.sonarr, stack.sabnzbd, stack.unraid, stack.images].map(
			({ url }) => url,
		),
	];
	expect(new Set(urls.filter((url) => url.startsWith("http")).map(getOrigin))).toEqual(
		new Set(expectedOrigins),
	);
	expect(stack.images.requests.filter(carriesApiKey)).toEqual([]);
});
