import { type BrowserContext, expect, type Locator, type Page } from "@playwright/test";

type Scope = Page | Locator;

export const getButton = (scope: Scope, name: string | RegExp) =>
	scope.getByRole("button", { name, exact: true });

export const pressButton = (scope: Scope, name: string | RegExp) => getButton(scope, name).click();

export const openTab = (page: Page, name: string) =>
	page.getByRole("tab", { name, exact: true }).click();

/** Screens beneath the current one stay mounted, so text must be matched among visible elements. */
export const getText = (scope: Scope, text: string | RegExp) =>
	scope.getByText(text).filter({ visible: true }).first();

export const expectText = (scope: Scope, text: string | RegExp) =>
	expect(getText(scope, text)).toBeVisible();

export const getSheet = (page: Page) => page.getByRole("dialog");

export const getGroup = (scope: Scope, name: string) =>
	scope.getByRole("group", { name, exact: true });

export const getLink = (scope: Scope, name: string | RegExp) =>
	scope.getByRole("link", { name }).first();

export const getField = (scope: Scope, label: string) =>
	scope.getByLabel(label, { exact: true }).filter({ visible: true });

export const fillFields = async (scope: Scope, valuesByLabel: Record<string, string>) => {
	for (const [label, value] of Object.entries(valuesByLabel)) {
		await getField(scope, label).fill(value);
	}
};

/** Opens the picker whose button starts with `label`, and selects the option that starts with `option`. */
export const selectOption = async (page: Page, label: string, option: string) => {
	await pressButton(page, new RegExp(`^${label}`));
	await page
		.getByRole("radio", { name: new RegExp(`^${option}`) })
		.first()
		.click();
};

export const longPress = (locator: Locator) => locator.click({ delay: 800 });

export const scrollUntilVisible = (page: Page, locator: Locator) =>
	expect(async () => {
		await page.mouse.move(195, 500);
		await page.mouse.wheel(0, 1_000_000);
		await expect(locator).toBeInViewport({ timeout: 500 });
	}).toPass({ intervals: [50], timeout: 20_000 });

export const chooseFile = async (
	page: Page,
	buttonName: string,
	name: string,
	content: string | Uint8Array,
) => {
	const [fileChooser] = await Promise.all([
		page.waitForEvent("filechooser"),
		pressButton(page, buttonName),
	]);
	await fileChooser.setFiles({
		name,
		mimeType: "application/octet-stream",
		buffer: Buffer.from(content),
	});
};

/** Makes later page loads report no network link, while the app itself can still load. */
export const cutNetworkLink = (context: BrowserContext) =>
	context.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false }));
