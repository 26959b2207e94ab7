import { expect, type Page } from "@playwright/test";
import { listWrites } from "../support/requests";
import { test } from "./fixtures";
import { cutNetworkLink, expectText, getButton, getLink, pressButton } from "./helpers";

const STATUS_SENTENCES = {
	downloads: "You have 5 downloads, and 1 is stuck.",
	upcoming: "Next up is Glass Harbour on",
	library: "Your library has 36 movies and 17 series.",
	server: "2 things need attention",
};

const ADD_INTENTS = [
	{ name: "add-movie", serviceName: "radarr", newTitle: "The Matrix", ownedTitle: "Café Zéro" },
	{ name: "add-show", serviceName: "sonarr", newTitle: "Fleabag", ownedTitle: "Halcyon Station" },
] as const;

for (const [name, sentence] of Object.entries(STATUS_SENTENCES)) {
	test(`the ${name} intent answers a free user, also offline`, async ({ page, context }) => {
		await page.goto(`/intent/${name}?account=free`);
		await expectText(page, sentence);
		await cutNetworkLink(context);
		await page.reload();
		await expectText(page, "Last updated");
		await expectText(page, sentence);
	});
}

for (const { name, serviceName, newTitle, ownedTitle } of ADD_INTENTS) {
	test.describe(`the ${name} intent`, () => {
		const openIntent = (page: Page, title: string) =>
			page.goto(`/intent/${name}?title=${encodeURIComponent(title)}`);

		test("adds with the default preset only after the user confirms", async ({ page, stack }) => {
			await openIntent(page, newTitle.toLowerCase());
			await expectText(page, `Add ${newTitle} (`);
			expect(listWrites(stack[serviceName])).toEqual([]);
			await pressButton(page, "Add");
			await expectText(page, `Added ${newTitle} to`);
			expect(stack[serviceName].state.findTitleByName(newTitle)?.qualityProfileId).toBe(4);
		});

		test("opens the paywall for a free user", async ({ page, stack }) => {
			await page.goto("/settings?account=free");
			await openIntent(page, newTitle);
			await pressButton(page, "Add");
			await expect(getButton(page, "Buy once")).toBeVisible();
			expect(listWrites(stack[serviceName])).toEqual([]);
		});

		test("says that the phone is offline", async ({ page, context }) => {
			await cutNetworkLink(context);
			await openIntent(page, newTitle);
			await expectText(page, "You're offline.");
		});

		for (const [title, expectedSentence] of [
			["<b>zzz & 100%</b>", "I couldn't find “<b>zzz & 100%</b>”."],
			["the", "Which of these 5 did you mean?"],
			[ownedTitle, "is already in your library."],
		]) {
			test(`answers "${expectedSentence}"`, async ({ page }) => {
				await openIntent(page, title);
				await expectText(page, expectedSentence);
			});
		}
	});
}

const openCompanionPage = async (phone: Page) => {
	await phone.goto("/settings");
	await expectText(phone, "Presets");
	const companionPage = await phone.context().newPage();
	await companionPage.goto("/companions.html");
	await expectText(companionPage, "36 movies");
	return companionPage;
};

test("the watch finds and adds a title with the phone's preset", async ({ page, stack }) => {
	const watch = await openCompanionPage(page);
	await pressButton(watch, "Find & Add");
	await watch.getByRole("textbox").fill("Arrival");
	await watch.keyboard.press("Enter");
	await pressButton(watch, /^Arrival/);
	await pressButton(watch, /^Everyday HD/);
	await expectText(watch, "Added Arrival to Radarr.");
	expect(stack.radarr.state.findTitleByName("Arrival")?.qualityProfileId).toBe(4);
});

test("the watch shows its last answers with their age while the phone is away", async ({
	page,
}) => {
	const watch = await openCompanionPage(page);
	await page.close();
	await watch.reload();
	await expectText(watch, /Your phone is out of reach\. .* ago/);
	await expectText(watch, "36 movies");
});

test("a background refresh fills the widget, whose lines open Details", async ({ page }) => {
	const companionPage = await openCompanionPage(page);
	await pressButton(companionPage, /^Run the background refresh/);
	await expect(companionPage.getByRole("link")).toHaveCount(5);
	await getLink(companionPage, "Glass Harbour").click();
	await expectText(companionPage, "A customs officer");
});

test("a notification from the background refresh opens its screen", async ({ page, stack }) => {
	stack.unraid.state.disks[2].fsUsed = 0;
	await pressButton(await openCompanionPage(page), /^Run the background refresh/);
	await pressButton(page, /^A download is stuck/);
	await expect(getButton(page, /^Velvet Static.*Stuck/)).toBeVisible();
});
