import { expect, type Page } from "@playwright/test";
import { isWriteRequest, listAllRequests, listWrites } from "../support/requests";
import { test } from "./fixtures";
import { expectText, getButton, getLink, longPress, pressButton, selectOption } from "./helpers";

test.use({ storeAccount: "free" });

test("acceptance 4: Add opens the paywall for a free user, and no request is sent", async ({
	page,
	stack,
}) => {
	await page.goto("/movie/9000000");
	await pressButton(page, "Add");
	await expect(getButton(page, "Buy once")).toBeVisible();
	expect(listWrites(stack.radarr)).toEqual([]);
});

type LockedSurface = {
	path: string;
	openSurface?: (page: Page) => Promise<unknown>;
	controls: string[];
};

const openSeason = (page: Page) => getLink(page, "Season 1").click();

const LOCKED_SURFACES: Record<string, LockedSurface> = {
	Details: {
		path: "/movie/9000005",
		controls: ["Monitor", "Search now", "Choose release", "Edit", "Delete file only", "Delete"],
	},
	"a Discover tile": {
		path: "/discover",
		openSurface: (page) => longPress(getLink(page, "The Salt Meridian")),
		controls: ["Add to Radarr with Everyday HD", "Add"],
	},
	"a library tile": {
		path: "/library",
		openSurface: (page) => longPress(getLink(page, "Afterglow")),
		controls: ["Unmonitor", "Change profile", "Search now", "Delete"],
	},
	"the downloader": { path: "/downloads", controls: ["Pause all", "Pause"] },
	"the downloader's menu": {
		path: "/downloads",
		openSurface: (page) => pressButton(page, "More for SABnzbd"),
		controls: ["Pause for…", "Speed limit", "Add an NZB"],
	},
	"a job": {
		path: "/downloads",
		openSurface: (page) => pressButton(page, /^Debian/),
		controls: ["Pause", "Move to top", "Priority", "Category", "Delete"],
	},
	"a stuck download": {
		path: "/downloads",
		openSurface: (page) => pressButton(page, /^Velvet/),
		controls: ["Import by hand", "Blocklist and search again"],
	},
	History: {
		path: "/downloads?view=history",
		openSurface: (page) => selectOption(page, "Server:", "SABnzbd"),
		controls: ["Retry download"],
	},
	Wanted: { path: "/downloads?view=wanted", controls: ["Search all", "Search now"] },
	"a container": {
		path: "/server?view=containers",
		openSurface: (page) => pressButton(page, /^bazarr/),
		controls: ["Restart", "Stop"],
	},
	"a VM": {
		path: "/server?view=vms",
		openSurface: (page) => pressButton(page, /^Debian/),
		controls: ["Pause", "Stop"],
	},
	Backups: {
		path: "/server?view=backups",
		controls: ["Restore flash backup A step-by-step guide", "Back up now", "Restore"],
	},
};

const expectPaywall = async (page: Page, controlName: string) => {
	await getButton(page, controlName)
		.or(page.getByRole("switch", { name: controlName }))
		.first()
		.click();
	await expect(getButton(page, "Buy once")).toBeVisible();
	await pressButton(page, "Back");
};

for (const [name, { path, openSurface, controls }] of Object.entries(LOCKED_SURFACES)) {
	test(`every command of ${name} opens the paywall and sends no write`, async ({ page, stack }) => {
		await page.goto(path);
		for (const controlName of controls) {
			await openSurface?.(page);
			await expectPaywall(page, controlName);
		}
		expect(listAllRequests(stack).filter(isWriteRequest)).toEqual([]);
	});
}

test("every command of a season opens the paywall and sends no write", async ({ page, stack }) => {
	await page.goto("/series/9001001");
	await openSeason(page);
	for (const controlName of [
		"Monitor season",
		"Search now",
		"Choose release",
		"Unmonitor S01E01",
	]) {
		await expectPaywall(page, controlName);
	}
	expect(listWrites(stack.sonarr)).toEqual([]);
});

test("acceptance 12: Restore purchase on a legacy install unlocks with the legacy source", async ({
	page,
}) => {
	await page.goto("/settings?account=legacy");
	await expect(getButton(page, /^Unlock Reelhand/)).toBeVisible();
	await pressButton(page, "Restore purchase");
	await expect(getButton(page, /^Unlocked Legacy access/)).toBeVisible();
});

for (const [account, expectedMessage] of [
	["cancelling", "was cancelled"],
	["pending", "waiting for approval"],
	["failing", "couldn't complete that"],
]) {
	test(`a purchase by a ${account} account says so`, async ({ page }) => {
		await page.goto(`/paywall?account=${account}`);
		await pressButton(page, "Buy once");
		await expectText(page, expectedMessage);
	});
}
