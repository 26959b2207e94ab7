import { expect } from "@playwright/test";
import type { RecordedRequest } from "../../dev/servers/fake-server";
import { holdRequests } from "../support/requests";
import { test } from "./fixtures";
import { expectText, getButton, getGroup, getLink, pressButton } from "./helpers";

test("Discover shows every row and opens one in full", async ({ page }) => {
	await page.setViewportSize({ width: 390, height: 2200 });
	await page.goto("/discover");
	await expect(page.getByRole("heading")).toHaveText([
		"Discover",
		"Popular movies",
		"Popular series",
		"Top-rated movies",
		"Top-rated series",
		"Trending movies",
		"Recommended",
		"Series picks",
	]);
	await pressButton(getGroup(page, "Popular movies"), "See all");
	await expect(getLink(page, "Signal Fires")).toHaveAccessibleName(/In library/);
});

test("a Radarr too old for lists gets the starter picks", async ({ page, stack }) => {
	stack.radarr.state.faults.lacksDiscoverLists = true;
	await page.goto("/discover");
	await expect(getLink(getGroup(page, "Movie picks"), "The Matrix")).toBeVisible();
});

test("library matches appear before the lookup answers", async ({ page, stack }) => {
	holdRequests(stack.radarr, ({ url }) => url.pathname.endsWith("/lookup"));
	await page.goto("/discover");
	await page.getByRole("searchbox").fill("cafe zero");
	await expect(getLink(page, /Café Zéro.*Movie/)).toBeVisible();
});

test("a late answer does not replace a newer one", async ({ page, stack }) => {
	const isFirstSearch = ({ url }: RecordedRequest) => url.searchParams.get("term") === "alien";
	const releaseFirstSearch = holdRequests(stack.radarr, isFirstSearch);
	await page.goto("/discover");
	await page.getByRole("searchbox").fill("alien");
	await expect.poll(() => stack.radarr.requests.some(isFirstSearch)).toBe(true);
	await page.getByRole("searchbox").fill("matrix");
	await expect(getLink(page, "The Matrix")).toBeVisible();
	releaseFirstSearch();
	await page.waitForTimeout(500);
	await expect(page.getByRole("link")).toHaveText([/The Matrix/]);
});

test("Trailer opens the movie's video outside the app", async ({ page, context }) => {
	await context.route("https://www.youtube.com/**", (route) => route.fulfill({ body: "" }));
	await page.goto("/movie/9000000");
	const [popup] = await Promise.all([page.waitForEvent("popup"), pressButton(page, "Trailer")]);
	await expect(popup).toHaveURL("https://www.youtube.com/watch?v=demo9000000");
});

test("a link with a malformed id leads to the not-found page", async ({ page }) => {
	await page.goto("/movie/abc");
	await expectText(page, "There's nothing here");
});

test.describe("with no services", () => {
	test.use({ connectedServices: { names: [] } });

	test("a starter pick opens its Details", async ({ page }) => {
		await page.goto("/discover");
		await getLink(page, "Spirited Away").click();
		await expectText(page, "bathhouse for spirits");
		await expect(getButton(page, "Connect Radarr")).toBeVisible();
	});
});
