import { expect } from "@playwright/test";
import { DAY_MS, GIBIBYTE } from "@reelhand/models/units";
import { test } from "./fixtures";
import { cutNetworkLink, expectText, getButton, getLink, openTab } from "./helpers";

test("acceptance 11: in airplane mode the Calendar shows saved entries with a timestamp and disables actions", async ({
	page,
	context,
}) => {
	await page.goto("/calendar");
	await expect(getButton(page, "Search now").first()).toBeEnabled();
	await openTab(page, "Discover");
	await context.setOffline(true);
	await openTab(page, "Calendar");
	await expect(page.getByRole("status")).toHaveText(/You're offline\.Last updated \d\d:\d\d/);
	await expect(getLink(page, "Glass Harbour")).toBeVisible();
	await expect(getButton(page, "Search now").first()).toBeDisabled();
});

const SAVED_SCREENS = {
	"/discover": "Paper Satellites",
	"/library": "36 movies",
	"/calendar": "Paper Satellites",
	"/downloads": "Debian.13",
	"/downloads?view=history": "Grabbed",
	"/downloads?view=wanted": "Northbound",
	"/server": "41.2 TB of 60 TB",
	"/server?view=containers": "jellyfin",
	"/movie/9000005": "Lighthouse keepers",
};

for (const [path, expectedText] of Object.entries(SAVED_SCREENS)) {
	test(`${path} shows saved data with its date after an offline relaunch the next day`, async ({
		page,
		context,
	}) => {
		await page.goto(path);
		await expectText(page, expectedText);
		await cutNetworkLink(context);
		await page.clock.setFixedTime(Date.now() + DAY_MS);
		await page.reload();
		await expectText(page, /Last updated \d+ \w+ \d{4}, \d\d:\d\d/);
		await expectText(page, expectedText);
	});
}

test("a screen recovers by itself when the network returns", async ({ page, context, stack }) => {
	await page.goto("/downloads");
	await expectText(page, "5 downloads");
	await context.setOffline(true);
	await expect(getButton(page, "Pause all")).toBeDisabled();
	stack.sabnzbd.state.addJob({ name: "New job", category: "*", sizeBytes: 90 * GIBIBYTE });
	await context.setOffline(false);
	await expectText(page, "6 downloads");
	await expect(getButton(page, "Pause all")).toBeEnabled();
});

test("one server that is down marks only its own part, until it is back", async ({
	page,
	stack,
}) => {
	stack.sonarr.faults.isDown = true;
	await page.goto("/downloads");
	await expect(page.getByRole("status")).toHaveText([/Can't reach Sonarr/]);
	await expect(getButton(page, "Pause all")).toBeEnabled();
	stack.sonarr.faults.isDown = false;
	await expect(page.getByRole("status")).toHaveCount(0, { timeout: 30_000 });
});

test("a hidden tab sends no requests", async ({ page, stack }) => {
	await page.clock.install();
	await page.goto("/downloads");
	await expectText(page, "5 downloads");
	await openTab(page, "Calendar");
	await expectText(page, "Glass Harbour");
	stack.sabnzbd.requests.length = 0;
	stack.radarr.requests.length = 0;
	await page.clock.fastForward("06:00");
	// The visible tab's own poll shows that the timers have fired.
	await expect
		.poll(() => stack.radarr.requests.some(({ url }) => url.pathname.endsWith("/calendar")))
		.toBe(true);
	expect(stack.sabnzbd.requests).toEqual([]);
});
