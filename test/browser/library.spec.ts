import { expect, type Page } from "@playwright/test";
import { holdRequests, listWriteBodies } from "../support/requests";
import { test } from "./fixtures";
import { expectText, getButton, getLink, openTab, pressButton, selectOption } from "./helpers";

test.use({ connectedServices: { names: ["radarr", "radarr4k", "sonarr"] } });

test.describe("the Library tab", () => {
	test.beforeEach(async ({ page }) => {
		await page.goto("/library");
		await expectText(page, "36 movies");
	});

	const selectTwoMovies = async (page: Page) => {
		await pressButton(page, "Select");
		await page.getByRole("checkbox", { name: "The Amber Room Job" }).click();
		await page.getByRole("searchbox").fill("ivory");
		await page.getByRole("checkbox", { name: "Ash and Ivory" }).click();
		await pressButton(page, "Actions");
	};

	test("shows a movie on two servers as one tile", async ({ page }) => {
		await page.getByRole("searchbox").fill("SIGNAL, fires");
		await expect(page.getByRole("link")).toHaveText([/Signal Fires.*2 copies/]);
	});

	test("remembers the kind, layout, sort and filter after a relaunch", async ({ page }) => {
		await openTab(page, "Series");
		await pressButton(page, "Show as list");
		await selectOption(page, "Sort by", "Size");
		await selectOption(page, "Filter", "Downloaded");
		await page.reload();
		await expect(page.getByRole("link").first()).toHaveText(/Skyward Pirates.*TB.*Downloaded/);
		await expect(getButton(page, "Filter: Downloaded")).toBeVisible();
	});

	test("filters by server", async ({ page, stack }) => {
		await selectOption(page, "Server:", "Radarr 4K");
		await expect(page.getByRole("link")).toHaveCount(stack.radarr4k.state.titles.size);
	});

	test("filters by tag across servers", async ({ page, stack }) => {
		const titles = [...stack.radarr.state.titles.values(), ...stack.radarr4k.state.titles.values()];
		await selectOption(page, "Tags", "family");
		await expect(page.getByRole("link")).toHaveCount(
			new Set(titles.filter(({ tags }) => tags.includes(1)).map(({ catalog }) => catalog)).size,
		);
	});

	test("shows the saved library after a relaunch while no request is answered", async ({
		page,
		stack,
	}) => {
		holdRequests(stack.radarr, () => true);
		await page.goto("/");
		await expect(getLink(page, "Afterglow")).toBeVisible();
	});

	test("unmonitors a selection", async ({ page, stack }) => {
		await selectTwoMovies(page);
		await pressButton(page, "Unmonitor");
		await expect
			.poll(() =>
				["The Amber Room Job", "Ash and Ivory"].map(
					(name) => stack.radarr.state.findTitleByName(name)?.monitored,
				),
			)
			.toEqual([false, false]);
	});

	test("changes the profile of a selection", async ({ page, stack }) => {
		await selectTwoMovies(page);
		await pressButton(page, "Change profile");
		await selectOption(page, "Quality profile", "Any");
		await pressButton(page, "Save");
		await expect
			.poll(() => listWriteBodies(stack.radarr))
			.toEqual([{ movieIds: [17, 21], qualityProfileId: 1 }]);
	});

	test("searches for a selection", async ({ page, stack }) => {
		await selectTwoMovies(page);
		await pressButton(page, "Search now");
		await expect
			.poll(() => listWriteBodies(stack.radarr))
			.toEqual([{ name: "MoviesSearch", movieIds: [17, 21] }]);
	});

	test("deletes a selection after confirming its count, and keeps the files", async ({
		page,
		stack,
	}) => {
		await selectTwoMovies(page);
		await pressButton(page, "Delete");
		await pressButton(page.getByRole("dialog", { name: "Delete 2 movies?" }), "Delete");
		await pressButton(page, "Clear search");
		await expectText(page, "34 movies");
		await expect
			.poll(() => listWriteBodies(stack.radarr))
			.toEqual([{ movieIds: [17, 21], deleteFiles: false }]);
	});
});

test("a failed load does not look like an empty library", async ({ page, stack }) => {
	stack.radarr.faults.isDown = true;
	stack.radarr4k.faults.isDown = true;
	await page.goto("/library");
	await expectText(page, "Couldn't load this");
	await expect(getButton(page, "Retry")).toBeVisible();
});
