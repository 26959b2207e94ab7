import { expect } from "@playwright/test";
import { deriveSyncKeys, syncCodeField } from "@reelhand/vault/sync-code";
import pg from "pg";
import { FAKE_API_KEYS } from "../../dev/logins";
import { DATABASE_URL } from "../support/environment";
import { test } from "./fixtures";
import { expectText, fillFields, getButton, pressButton } from "./helpers";
import { turnOnSync } from "./settings-helpers";

test.use({ connectedServices: { names: ["radarr"] } });

test("two browsers exchange edits through the sync server", async ({
	page,
	browser,
	syncServer,
}) => {
	const code = await turnOnSync(page, syncServer.url);
	const otherPage = await browser.newPage();
	await otherPage.goto("/settings/sync?fresh");
	await pressButton(otherPage, /^Join with a sync code/);
	await fillFields(otherPage, {
		"Sync code": code.toLowerCase().replaceAll("-", " "),
		"Sync server": syncServer.url,
	});
	await pressButton(otherPage, "Join");
	await expectText(otherPage, "Last synced");

	await otherPage.goto("/services");
	await pressButton(otherPage, /^Radarr.*Online/);
	await fillFields(otherPage, { Name: "Films" });
	await Promise.all([
		otherPage.waitForResponse((response) => response.request().method() === "PUT"),
		pressButton(otherPage, "Save"),
	]);

	await page.goto("/services");
	await expect(getButton(page, /^Films.*Online/)).toBeVisible();
	await otherPage.close();
});

test("the database row holds no key, name, address or token", async ({
	page,
	stack,
	syncServer,
}) => {
	test.skip(!DATABASE_URL, "DATABASE_URL is not set");
	const { groupId, accessToken } = deriveSyncKeys(
		syncCodeField.validateSync(await turnOnSync(page, syncServer.url)),
	);
	const pool = new pg.Pool({ connectionString: DATABASE_URL });
	const { rows } = await pool.query(
		"SELECT *, convert_from(content, 'UTF8') AS content FROM sync_blobs WHERE group_id = $1",
		[groupId],
	);
	await pool.end();
	expect(rows).toHaveLength(1);
	for (const text of [
		FAKE_API_KEYS.radarr,
		"Radarr",
		new URL(stack.radarr.url).hostname,
		accessToken,
	]) {
		expect(JSON.stringify(rows)).not.toContain(text);
	}
});

test("an unreachable server shows Sync failed with the last synced time", async ({
	page,
	syncServer,
}) => {
	await turnOnSync(page, syncServer.url);
	await syncServer.close();
	await page.reload();
	await expect(page.getByRole("status")).toHaveText(/Sync failed.*Last synced \d\d:\d\d/s);
});
