import { expect, type Page } from "@playwright/test";
import { sendDownloaderOperation } from "@reelhand/api/sabnzbd/operations";
import { fetchDownloaderQueue } from "@reelhand/api/sabnzbd/queue";
import { DAY_MS, MEBIBYTE } from "@reelhand/models/units";
import { seedLongQueue } from "../../dev/servers/demo-data";
import {
	createFakeRelease,
	recordHistory,
	startFakeDownload,
} from "../../dev/servers/manager/downloads";
import { requireItem } from "../../dev/servers/random";
import { SABNZBD_URL } from "../support/environment";
import { listWriteBodies, listWrites } from "../support/requests";
import { resetSabnzbd } from "../support/sabnzbd";
import { seedBrowser } from "../support/seed-browser";
import { connectTo } from "../support/test-device";
import { createNzb } from "../support/usenet";
import { test } from "./fixtures";
import {
	chooseFile,
	expectText,
	fillFields,
	getButton,
	getSheet,
	getText,
	pressButton,
	scrollUntilVisible,
	selectOption,
} from "./helpers";

const expectPauseAndResume = async (
	page: Page,
	jobName: string,
	isServerPaused: () => boolean | Promise<boolean>,
) => {
	const row = getButton(page, new RegExp(`^${jobName}`));
	await page.goto("/downloads");
	await expect(row).toHaveText(/Downloading.*[KM]B\/s.*left/);
	await pressButton(page, "Pause all");
	await expect(row).toHaveText(/Paused/);
	await expect.poll(isServerPaused).toBe(true);
	await pressButton(page, "Resume all");
	await expect(row).toHaveText(/Downloading/);
	await expect.poll(isServerPaused).toBe(false);
};

test("acceptance 8: Pause all shows Paused, and Resume shows Downloading", ({ page, stack }) =>
	expectPauseAndResume(page, "Low Tide Motel", () => stack.sabnzbd.state.isPaused));

test("acceptance 8: pause and resume on a real SABnzbd, with bytes flowing", async ({
	page,
	context,
}) => {
	test.skip(!SABNZBD_URL, "SABNZBD_URL is not set");
	const connection = connectTo("sabnzbd", SABNZBD_URL);
	await resetSabnzbd(connection);
	await sendDownloaderOperation(connection, {
		type: "addFile",
		file: createNzb("Real job"),
		category: null,
	});
	await sendDownloaderOperation(connection, { type: "resumeAll" });
	await seedBrowser(context, {
		serviceUrls: { sabnzbd: SABNZBD_URL },
		hasPresets: false,
		storeAccount: "purchased",
	});

	await expectPauseAndResume(
		page,
		"Real job",
		async () => (await fetchDownloaderQueue(connection)).isPaused,
	);

	const getPercent = async () =>
		Number(await page.getByRole("progressbar").getAttribute("aria-valuenow"));
	await expect.poll(getPercent).toBeGreaterThan(await getPercent());
	await resetSabnzbd(connection);
});

test.describe("with only Radarr", () => {
	test.use({ connectedServices: { names: ["radarr"] } });

	test("acceptance 6: all 250 items are listed, and stay with a banner when a load is cut", async ({
		page,
		stack,
	}) => {
		seedLongQueue(stack.radarr.state, 250);
		stack.radarr.state.downloads[249].quality = "Last-480p";
		await page.goto("/downloads");
		await expectText(page, "250 downloads");
		stack.radarr.state.faults.dropsLaterQueuePages = true;
		stack.radarr.state.downloads.splice(0, 10);
		await expectText(page, "Partial load failed");
		await expectText(page, "250 downloads");
		await scrollUntilVisible(page, getText(page, "Last-480p"));
	});

	test("History loads more on scroll", async ({ page, stack }) => {
		recordHistory(
			stack.radarr.state,
			"downloadIgnored",
			stack.radarr.state.downloads[0],
			Date.now() - 30 * DAY_MS,
		);
		await page.goto("/downloads?view=history");
		await scrollUntilVisible(page, getText(page, "Ignored"));
		expect(stack.radarr.requests.some(({ url }) => url.searchParams.get("page") === "2")).toBe(
			true,
		);
	});
});

test.describe("the queue", () => {
	test.beforeEach(async ({ page }) => {
		await page.goto("/downloads");
		await expectText(page, "5 downloads");
	});

	test("filters to one server's downloads", async ({ page }) => {
		await selectOption(page, "Server:", "Sonarr");
		await expect(getButton(page, /Queued|Downloading|Stuck/)).toHaveText([
			/^Blackwater Parish · S03E01–E06/,
		]);
	});

	test("links a download to its Details", async ({ page }) => {
		await pressButton(page, /^Low Tide Motel/);
		await pressButton(page, "Details");
		await expect(page).toHaveURL("/movie/9000002");
	});

	test("deletes a job after a confirmation and keeps its data", async ({ page, stack }) => {
		await pressButton(page, /^Debian/);
		await pressButton(page, "Delete");
		await pressButton(page.getByRole("dialog", { name: "Delete 1 download?" }), "Delete");
		await expect.poll(() => stack.sabnzbd.state.jobs).toHaveLength(2);
		expect(listWrites(stack.sabnzbd)[0].body).toContain("del_files=0");
	});

	test("sets a job's priority and category", async ({ page, stack }) => {
		await pressButton(page, /^Debian/);
		await selectOption(page, "Priority", "High");
		await pressButton(page, /^Debian/);
		await selectOption(page, "Category", "tv");
		await expect
			.poll(() => stack.sabnzbd.state.jobs[0])
			.toMatchObject({ name: "Debian.13.DVD.Set", priority: 1, category: "tv" });
	});

	test("pauses for a chosen time", async ({ page }) => {
		await pressButton(page, "More for SABnzbd");
		await selectOption(page, "Pause for", "30 min");
		await expectText(page, "Resumes in 29 min");
	});

	test("limits the speed", async ({ page, stack }) => {
		await pressButton(page, "More for SABnzbd");
		await selectOption(page, "Speed limit", "5 MB");
		await expect.poll(() => stack.sabnzbd.state.limitBytesPerSecond).toBe(5 * MEBIBYTE);
	});

	test("adds an NZB by address", async ({ page }) => {
		await pressButton(page, "More for SABnzbd");
		await pressButton(page, "Add an NZB");
		await fillFields(page, { "NZB address": " https://indexer.invalid/Linked.nzb?apikey=abc " });
		await pressButton(page, "Add from address");
		await expect(getButton(page, /^Linked/)).toBeVisible();
	});

	test("adds an NZB file", async ({ page }) => {
		await pressButton(page, "More for SABnzbd");
		await pressButton(page, "Add an NZB");
		await chooseFile(page, "Choose an NZB file", "Picked.nzb", createNzb("Picked").bytes);
		await expect(getButton(page, /^Picked/)).toBeVisible();
	});

	test("imports a stuck download with a corrected match", async ({ page, stack }) => {
		await pressButton(page, /^Velvet Static.*Stuck.*may be only a sample/);
		await pressButton(page, "Import by hand");
		await pressButton(page, "Change match");
		await page.getByRole("searchbox").fill("ironwood");
		await pressButton(page, /^Ironwood/);
		await pressButton(page, "Import 1 file");
		await expectText(page, "4 downloads");
		expect(stack.radarr.state.findTitleByName("Ironwood")?.file).toMatchObject({
			quality: "WEBDL-1080p",
		});
	});

	test("blocklists a stuck download and gets another release", async ({ page }) => {
		await pressButton(page, /^Velvet Static/);
		await pressButton(page, "Blocklist and search again");
		await pressButton(
			page.getByRole("dialog", { name: "Blocklist this release?" }),
			"Delete data and blocklist",
		);
		await expect(getButton(page, /^Velvet Static/)).toHaveText(/Downloading/);
	});
});

test("a stuck episode is imported as the episode that the user picks", async ({ page, stack }) => {
	const series = requireItem(stack.sonarr.state.titles.get(1));
	startFakeDownload(stack.sonarr.state, createFakeRelease(series, [series.episodes[0]]), {
		fixedStatus: {
			status: "completed",
			protocol: "usenet",
			remainingBytes: 0,
			rejection: "Unexpected episode",
		},
	});
	await page.goto("/downloads");
	await pressButton(page, /^Halcyon Station/);
	await pressButton(page, "Import by hand");
	await pressButton(page, "Change match");
	await pressButton(page, /^Halcyon Station \(/);
	await page.getByRole("checkbox", { name: "S03E05" }).click();
	await pressButton(page, "Use the selected episodes");
	await pressButton(page, "Import 1 file");
	await expect.poll(() => series.episodes[24].file).not.toBeNull();
});

test("a failed job is retried from History", async ({ page, stack }) => {
	await page.goto("/downloads?view=history");
	await selectOption(page, "Server:", "SABnzbd");
	await pressButton(page, "Retry download");
	await expect.poll(() => stack.sabnzbd.state.jobs[0].name).toContain("Afterglow");
});

test("Wanted searches for everything below its cutoff after a confirmation", async ({
	page,
	stack,
}) => {
	await page.goto("/downloads?view=wanted");
	await selectOption(page, "Filter", "Cutoff unmet");
	await selectOption(page, "Server:", "Radarr");
	await pressButton(page, "Search all");
	await pressButton(getSheet(page), "Search all");
	await expect
		.poll(() => listWriteBodies(stack.radarr))
		.toEqual([{ name: "CutoffUnmetMoviesSearch" }]);
});
