import { expect } from "@playwright/test";
import type { RecordedRequest } from "../../dev/servers/fake-server";
import { overrideResponse } from "../support/requests";
import { test } from "./fixtures";
import { getLink, pressButton } from "./helpers";

const isCalendarRequest = ({ url }: RecordedRequest) => url.pathname.endsWith("/calendar");

test("the radar merges movies and episodes, and a tap opens Details", async ({ page }) => {
	await page.goto("/calendar");
	await expect(getLink(page, "Glass Harbour")).toHaveText(/Digital release.*Missing/);
	await getLink(page, /Halcyon Station.*S03E04/).click();
	await expect(page).toHaveURL("/series/9001001");
});

test.describe("at UTC-8", () => {
	test.use({ timezoneId: "America/Los_Angeles" });

	test("a movie keeps its release day in the month grid", async ({ page, stack }) => {
		await page.clock.setFixedTime("2024-10-20T12:00:00Z");
		overrideResponse(stack.radarr, isCalendarRequest, [
			{ id: 1, tmdbId: 1, title: "Dated", digitalRelease: "2024-11-12T00:00:00Z" },
		]);
		await page.goto("/calendar?view=month");
		await pressButton(page, "Next month");
		await pressButton(page, "Tuesday 12 November · 1 release");
		await expect(getLink(page, "Dated")).toBeVisible();
	});
});

test.describe("at UTC+2", () => {
	test.use({ timezoneId: "Africa/Johannesburg" });

	test("a batch that airs on Sunday elsewhere is one line on Monday at 02:00", async ({
		page,
		stack,
	}) => {
		await page.clock.setFixedTime("2024-11-08T12:00:00Z");
		const episode = {
			seasonNumber: 1,
			airDate: "2024-11-10",
			airDateUtc: "2024-11-11T00:00:00Z",
			series: { id: 1, tvdbId: 1, title: "Dated" },
		};
		overrideResponse(
			stack.sonarr,
			isCalendarRequest,
			[1, 2, 3].map((episodeNumber) => ({ ...episode, episodeNumber })),
		);
		await page.goto("/calendar");
		await expect(page.getByRole("heading", { name: "Monday 11 November" })).toBeVisible();
		await expect(page.getByRole("link")).toHaveText([/S01E01–E03 · 3 episodes · 02:00/]);
	});
});
