import { expect, type Page } from "@playwright/test";
import { TV_VIEWPORT } from "../support/chromium";
import { isWriteRequest, listAllRequests } from "../support/requests";
import { startStaticSite } from "../support/static-site";
import { test } from "./fixtures";
import { expectText } from "./helpers";
import { turnOnSync } from "./settings-helpers";

/** Presses `key` until the focused control's text matches `text`. */
const moveFocus = async (tv: Page, key: string, text: RegExp) => {
	await expect(async () => {
		await tv.keyboard.press(key);
		await expect(tv.locator(":focus")).toHaveText(text, { timeout: 50 });
	}).toPass({ intervals: [20], timeout: 10_000 });
};

const openRailItem = async (tv: Page, label: string) => {
	await moveFocus(tv, "ArrowLeft", /^(Discover|Library|Calendar|Downloads|Server|Settings)$/);
	await moveFocus(tv, "ArrowUp", /^Discover$/);
	await moveFocus(tv, "ArrowDown", new RegExp(`^${label}$`));
	await tv.keyboard.press("Enter");
};

test("the TV joins a phone's group and reaches every screen by keyboard alone", async ({
	page,
	browser,
	stack,
	syncServer,
}) => {
	const code = await turnOnSync(page, syncServer.url);
	const site = await startStaticSite("dev/tv/dist");
	const tv = await browser.newPage({ viewport: TV_VIEWPORT });
	await tv.goto(site.url);

	await test.step("join", async () => {
		await expectText(tv, "Reelhand on your TV");
		for (const text of [code, syncServer.url]) {
			await tv.keyboard.press("ArrowDown");
			await tv.keyboard.press("ControlOrMeta+A");
			await tv.keyboard.insertText(text);
		}
		await moveFocus(tv, "ArrowDown", /^Join$/);
		await tv.keyboard.press("Enter");
		await expectText(tv, "The Salt Meridian");
	});

	await test.step("Library, Details and Back", async () => {
		await openRailItem(tv, "Library");
		await expectText(tv, "36 movies");
		await moveFocus(tv, "ArrowRight", /Afterglow/);
		await tv.keyboard.press("Enter");
		await expectText(tv, "Two eclipse chasers");
		await tv.keyboard.press("Escape");
		await expectText(tv, "36 movies");
	});

	for (const [label, expectedText] of Object.entries({
		Calendar: "Glass Harbour",
		Downloads: "Low Tide Motel",
		Server: "disk3 is nearly full",
		Settings: "Last synced",
	})) {
		await test.step(label, async () => {
			await openRailItem(tv, label);
			await expectText(tv, expectedText);
		});
	}

	expect(listAllRequests(stack).filter(isWriteRequest)).toEqual([]);
	await tv.close();
	await site.close();
});
