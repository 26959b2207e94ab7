import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { expectText, fillFields, getText, pressButton } from "./helpers";

export const BACKUP_PASSPHRASE = "correct horse battery";

export const exportBackupText = async (page: Page) => {
	await page.goto("/settings");
	await pressButton(page, /^Export backup/);
	await fillFields(page, { Passphrase: BACKUP_PASSPHRASE, "Repeat passphrase": BACKUP_PASSPHRASE });
	const [download] = await Promise.all([
		page.waitForEvent("download"),
		pressButton(page, "Export"),
	]);
	return readFileSync(await download.path(), "utf8");
};

export const readSyncCode = async (page: Page) => {
	await pressButton(page, "Show");
	return getText(page, /^(\w{4}-){7}\w{4}$/).innerText();
};

/** Turns sync on and returns the sync code. */
export const turnOnSync = async (page: Page, serverUrl: string) => {
	await page.goto("/settings/sync");
	await page.getByRole("switch").click();
	await fillFields(page, { "Sync server": serverUrl });
	await pressButton(page, "Turn on sync");
	await expectText(page, "Last synced");
	return readSyncCode(page);
};
