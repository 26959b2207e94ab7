import { test } from "./fixtures";
import { expectText, openTab, pressButton } from "./helpers";

test("a screen that throws offers Retry and leaves the other tabs working", async ({ page }) => {
	await page.goto("/server");
	await expectText(page, "Needs attention");
	// React logs the error that this test provokes.
	page.removeAllListeners("console");
	const originalFormat = await page.evaluateHandle(() =>
		Object.getOwnPropertyDescriptor(Intl.DateTimeFormat.prototype, "format"),
	);
	await page.evaluate(() =>
		Object.defineProperty(Intl.DateTimeFormat.prototype, "format", { value: undefined }),
	);

	await openTab(page, "Calendar");
	await expectText(page, "This screen ran into a problem");
	await openTab(page, "Library");
	await expectText(page, "36 movies");

	await originalFormat.evaluate(
		(descriptor = {}) =>
			void Object.defineProperty(Intl.DateTimeFormat.prototype, "format", descriptor),
	);
	await openTab(page, "Calendar");
	await pressButton(page, "Retry");
	await expectText(page, "Glass Harbour");
});

test("a damaged copy of the settings is repaired and reported", async ({ page }) => {
	await page.goto("/settings");
	await expectText(page, "4 services");
	await page.evaluate(() => localStorage.setItem("settings\\settings", "damaged"));
	await page.reload();
	await expectText(page, "nothing was lost");
	await expectText(page, "4 services");
});
