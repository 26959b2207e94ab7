import { expect, type Page } from "@playwright/test";
import {
	holdRequests,
	isLibraryRequest,
	isWriteRequest,
	listWriteBodies,
	overrideResponse,
} from "../support/requests";
import { test } from "./fixtures";
import {
	expectText,
	fillFields,
	getButton,
	getGroup,
	getLink,
	getSheet,
	longPress,
	pressButton,
	selectOption,
} from "./helpers";

const MOVIE_PATH = "/movie/9000000";

const openAddSheet = async (page: Page, path = MOVIE_PATH) => {
	await page.goto(path);
	await pressButton(page, "Add");
	await expect(getSheet(page)).toBeVisible();
};

test("acceptance 5: a movie added with the default preset gets its profile and folder, and the badge", async ({
	page,
	stack,
}) => {
	await page.goto("/discover");
	await getLink(page, "The Salt Meridian").click();
	await pressButton(page, "Add");
	await expectText(getSheet(page), "11.5 TB free");
	await pressButton(getSheet(page), "Add");
	await expectText(page, "In library");
	expect(stack.radarr.state.findTitleByName("The Salt Meridian")).toMatchObject({
		qualityProfileId: 4,
		rootFolderPath: "/data/movies",
	});
	await pressButton(page, "Back");
	await expect(getLink(page, "The Salt Meridian")).toHaveAccessibleName(/In library/);
});

test("acceptance 7: failing quality profiles show a message, and Retry lists them", async ({
	page,
	stack,
}) => {
	stack.radarr.state.faults.failsProfiles = true;
	await openAddSheet(page);
	await expectText(page, "Quality profiles unavailable — check the connection");
	await expect(getButton(getSheet(page), "Add")).toBeDisabled();
	await getButton(getSheet(page), "Retry").hover();
	stack.radarr.state.faults.failsProfiles = false;
	await pressButton(getSheet(page), "Retry");
	await pressButton(page, /^Quality profile/);
	await expect(page.getByRole("radio")).toHaveText(["Any", "HD-720p", "HD-1080p", "Ultra-HD"]);
});

test("a series is added with every chosen option", async ({ page, stack }) => {
	await openAddSheet(page, "/series/81189");
	await selectOption(page, "Quality profile", "Ultra-HD");
	await selectOption(page, "Root folder", "/data/anime");
	await selectOption(page, "Episodes to monitor", "First season");
	await selectOption(page, "Series type", "Anime");
	await page.getByRole("switch", { name: "Search on add" }).click();
	await pressButton(getSheet(page), "Add");
	await expectText(page, "Added to Sonarr");
	expect(listWriteBodies(stack.sonarr)).toEqual([
		{
			tvdbId: 81_189,
			title: "Breaking Bad",
			qualityProfileId: 5,
			rootFolderPath: "/data/anime",
			monitored: true,
			seriesType: "anime",
			seasonFolder: true,
			addOptions: { monitor: "firstSeason", searchForMissingEpisodes: false },
		},
	]);
});

test("a title that was added elsewhere meanwhile shows Already in library", async ({
	page,
	stack,
}) => {
	await openAddSheet(page);
	stack.radarr.state.addTitle(stack.radarr.state.catalog[0], {});
	await pressButton(getSheet(page), "Add");
	await expectText(page, "Already in library");
});

test("an added movie downloads and gains a file", async ({ page, stack }) => {
	await openAddSheet(page);
	await pressButton(getSheet(page), "Add");
	await expectText(getGroup(page, "Radarr"), "Downloading");
	stack.sabnzbd.state.moveToHistory(stack.sabnzbd.state.jobs[0], "Completed");
	await expectText(getGroup(page, "Radarr"), "WEBDL-1080p · 1.4 GB");
});

test("search and add work while the library is still loading", async ({ page, stack }) => {
	holdRequests(stack.radarr, isLibraryRequest);
	await page.goto("/discover");
	await page.getByRole("searchbox").fill("matrix");
	await longPress(getLink(page, "The Matrix"));
	await pressButton(page, "Add to Radarr with Everyday HD");
	await expectText(page, "Added to Radarr");
});

test.describe("with two Radarrs", () => {
	test.use({ connectedServices: { names: ["radarr", "radarr4k"] } });

	test("one Add sends a movie to both, each with its preset", async ({ page, stack }) => {
		await openAddSheet(page);
		await page.getByRole("checkbox", { name: "Radarr 4K" }).click();
		await pressButton(getSheet(page), "Add");
		await expectText(page, "Added to Radarr, Radarr 4K");
		expect(
			[stack.radarr, stack.radarr4k].map(
				({ state }) => state.findTitle(9_000_000)?.qualityProfileId,
			),
		).toEqual([4, 5]);
	});

	test("each server's result is reported", async ({ page, stack }) => {
		overrideResponse(stack.radarr4k, isWriteRequest, { message: "database is locked" }, 500);
		await openAddSheet(page);
		await page.getByRole("checkbox", { name: "Radarr 4K" }).click();
		await pressButton(getSheet(page), "Add");
		await expect(getSheet(page).getByRole("status")).toHaveText([
			/Added to Radarr/,
			/Radarr 4K reported an error: database is locked/,
		]);
	});
});

test.describe("presets", () => {
	test("Save as preset stores the sheet's options", async ({ page }) => {
		await openAddSheet(page);
		await selectOption(page, "Root folder", "/data/family-movies");
		await pressButton(page, "Save as preset");
		await fillFields(page, { Name: "Kids" });
		await pressButton(page, "Save");
		await expect(getButton(page, /^Preset/)).toHaveText(/Kids/);
		await page.goto("/settings/presets");
		await expect(getButton(page, /^Kids/)).toHaveText(/family-movies/);
	});

	test("a new default replaces the server's previous one", async ({ page }) => {
		await page.goto("/settings/presets");
		await pressButton(getGroup(page, "Radarr"), "New preset");
		await fillFields(page, { Name: "Anything" });
		await page.getByRole("switch", { name: "Default preset" }).click();
		await pressButton(page, "Save");
		await expect(getButton(getGroup(page, "Radarr"), /Default preset/)).toHaveText([/^Anything/]);
	});

	test("a preset can be renamed and deleted", async ({ page }) => {
		await page.goto("/settings/presets");
		await pressButton(page, /^Everyday HD/);
		await fillFields(page, { Name: "Renamed" });
		await pressButton(page, "Save");
		await pressButton(page, /^Renamed/);
		await pressButton(page, "Delete");
		await pressButton(page.getByRole("dialog", { name: "Delete Renamed?" }), "Delete");
		await expect(getGroup(page, "Radarr").getByRole("button")).toHaveText(["New preset"]);
	});

	test("a preset whose folder has gone says so and opens the editor", async ({ page, stack }) => {
		stack.radarr.state.rootFolderPaths.shift();
		await page.goto("/discover");
		await longPress(getLink(page, "The Salt Meridian"));
		await pressButton(page, "Add to Radarr with Everyday HD");
		await expectText(page.getByRole("dialog", { name: "Edit preset" }), "no longer exists");
		expect(stack.radarr.state.findTitle(9_000_000)).toBeUndefined();
	});
});

test.describe("without presets", () => {
	test.use({ hasPresets: false });

	test("the Add sheet starts with the add defaults", async ({ page }) => {
		await page.goto("/settings/add-defaults");
		await selectOption(page, "Minimum availability", "In cinemas");
		await openAddSheet(page);
		await expect(getButton(page, /^Minimum availability/)).toHaveText(/In cinemas/);
	});
});
