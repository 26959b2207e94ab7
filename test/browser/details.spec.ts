import { expect } from "@playwright/test";
import type { RecordedRequest } from "../../dev/servers/fake-server";
import type { FakeStack } from "../../dev/servers/stack";
import {
	holdRequests,
	isWriteRequest,
	listWriteBodies,
	overrideResponse,
} from "../support/requests";
import { test } from "./fixtures";
import {
	expectText,
	getButton,
	getGroup,
	getLink,
	getSheet,
	pressButton,
	scrollUntilVisible,
	selectOption,
} from "./helpers";

test.use({ connectedServices: { names: ["radarr", "radarr4k", "sonarr"] } });

test.describe("a movie on two servers", () => {
	test.beforeEach(({ page }) => page.goto("/movie/9000005"));

	test("shows each copy's file, the release dates and the history", async ({ page }) => {
		await expectText(getGroup(page, "Radarr"), "WEBDL-1080p");
		await expectText(getGroup(page, "Radarr 4K"), "Remux-2160p");
		await expectText(getGroup(page, "About"), "Digital release");
		await expectText(getGroup(page, "History"), "Imported");
	});

	test("unmonitors only the chosen copy", async ({ page, stack }) => {
		await getGroup(page, "Radarr 4K").getByRole("switch").click();
		await expect
			.poll(() =>
				[stack.radarr, stack.radarr4k].map(({ state }) => state.findTitle(9_000_005)?.monitored),
			)
			.toEqual([true, false]);
	});

	test("rolls back and explains a refused change", async ({ page, stack }) => {
		overrideResponse(stack.radarr, isWriteRequest, { message: "database is locked" }, 500);
		await getGroup(page, "Radarr").getByRole("switch").click();
		await expectText(page, "database is locked");
		await expect(getGroup(page, "Radarr").getByRole("switch")).toBeChecked();
	});

	test("sends only the fields that the user edited", async ({ page, stack }) => {
		await pressButton(getGroup(page, "Radarr 4K"), "Edit");
		await selectOption(page, "Root folder", "/data/family-movies");
		await page.getByRole("switch", { name: "Move files" }).click();
		await page.getByRole("checkbox", { name: "requests" }).click();
		await pressButton(page, "Save");
		await expect
			.poll(() => listWriteBodies(stack.radarr4k))
			.toEqual([
				{
					movieIds: [1],
					rootFolderPath: "/data/family-movies",
					moveFiles: false,
					tags: [3],
					applyTags: "add",
				},
			]);
	});

	test("deletes the files only if the user asks", async ({ page, stack }) => {
		await pressButton(getGroup(page, "Radarr 4K"), "Delete");
		await expect(page.getByRole("switch", { name: "Also delete files" })).not.toBeChecked();
		await page.getByRole("switch", { name: "Also delete files" }).click();
		await pressButton(getSheet(page), "Delete");
		await expect
			.poll(() => listWriteBodies(stack.radarr4k))
			.toEqual([{ movieIds: [1], deleteFiles: true }]);
		await expect(getButton(page, "Add to another server")).toBeVisible();
	});

	test("grabs a release that the user sorted and filtered for", async ({ page, stack }) => {
		await pressButton(getGroup(page, "Radarr"), "Choose release");
		await expectText(page, "Rejected: Remux-2160p is not wanted in profile");
		await selectOption(page, "Filter", "Approved only");
		await selectOption(page, "Sort by", "Newest");
		await expect(getButton(page, /^Grab/)).toHaveCount(3);
		await pressButton(page, /^Grab.*WEBRip/);
		await expect.poll(() => stack.sabnzbd.state.jobs[0].name).toMatch(/^Signal\.Fires.*WEBRip/);
	});

	test("cancels a slow release search", async ({ page, stack }) => {
		const isSearch = ({ url }: RecordedRequest) => url.pathname.endsWith("/release");
		holdRequests(stack.radarr, isSearch);
		await pressButton(getGroup(page, "Radarr"), "Choose release");
		await expect.poll(() => stack.radarr.requests.some(isSearch)).toBe(true);
		const [abortedRequest] = await Promise.all([
			page.waitForEvent("requestfailed", (request) => request.url().includes("/release")),
			pressButton(page, "Cancel"),
		]);
		expect(abortedRequest.failure()?.errorText).toBe("net::ERR_ABORTED");
	});
});

test.describe("a season", () => {
	const getFirstEpisode = (stack: FakeStack) => stack.sonarr.state.listEpisodes()[0].episode;

	test.beforeEach(async ({ page }) => {
		await page.goto("/series/9001001");
		await getLink(page, /Season 1.*10 of 10 episodes/).click();
	});

	test("is unmonitored together with its episodes", async ({ page, stack }) => {
		await page.getByRole("switch", { name: "Monitor season" }).click();
		await expect(getButton(page, "Monitor S01E02")).toBeVisible();
		await expect
			.poll(() => stack.sonarr.state.titles.get(1)?.unmonitoredSeasons)
			.toEqual(new Set([1]));
	});

	test("is searched as a whole", async ({ page, stack }) => {
		await pressButton(page, "Search now");
		await expect
			.poll(() => listWriteBodies(stack.sonarr))
			.toEqual([{ name: "SeasonSearch", seriesId: 1, seasonNumber: 1 }]);
	});

	test("has one episode unmonitored", async ({ page, stack }) => {
		await pressButton(page, "Unmonitor S01E01");
		await expect.poll(() => getFirstEpisode(stack).monitored).toBe(false);
	});

	test("has one episode searched", async ({ page, stack }) => {
		await pressButton(page, /^S01E01/);
		await pressButton(getSheet(page), "Search now");
		await expect
			.poll(() => listWriteBodies(stack.sonarr))
			.toEqual([{ name: "EpisodeSearch", episodeIds: [getFirstEpisode(stack).id] }]);
	});

	test("has one file deleted after a confirmation", async ({ page, stack }) => {
		await pressButton(page, /^S01E01/);
		await pressButton(page, "Delete file only");
		await pressButton(page, "Delete");
		await expect(getButton(page, /^S01E01/)).toHaveText(/Missing/);
		expect(getFirstEpisode(stack).file).toBeNull();
	});
});

test("a season of 1,200 episodes scrolls to its end with only a screenful mounted", async ({
	page,
}) => {
	await page.goto("/series/9001023");
	await getLink(page, "Season 1").click();
	await scrollUntilVisible(page, getButton(page, /^S01E1200/));
	expect(await getButton(page, /^S01E/).count()).toBeLessThan(60);
});
