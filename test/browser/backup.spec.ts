import { createDecipheriv, pbkdf2Sync } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import { FAKE_API_KEYS } from "../../dev/logins";
import { test } from "./fixtures";
import { chooseFile, expectText, fillFields, getButton, getSheet, pressButton } from "./helpers";
import { BACKUP_PASSPHRASE, exportBackupText, turnOnSync } from "./settings-helpers";

test.use({ connectedServices: { names: ["radarr", "sabnzbd"] } });

const deleteAllServices = async (page: Page) => {
	await page.goto("/services");
	for (const name of [/^Radarr/, /^SABnzbd/]) {
		await pressButton(page, name);
		await pressButton(page, "Delete service");
		await pressButton(getSheet(page), "Delete");
	}
	await expectText(page, "Nothing connected yet");
};

for (const isSyncOn of [false, true]) {
	test(`acceptance 10: a backup restores deleted services only with its passphrase, with sync ${isSyncOn ? "on" : "off"}`, async ({
		page,
		syncServer,
	}) => {
		if (isSyncOn) {
			await turnOnSync(page, syncServer.url);
		}
		const backup = await exportBackupText(page);
		await deleteAllServices(page);

		await page.goto("/settings");
		await chooseFile(page, "Import backup", "backup.json", backup);
		await fillFields(page, { Passphrase: "wrong passphrase" });
		await pressButton(page, "Continue");
		await expectText(page, "Cannot decrypt");
		await expectText(page, "0 services");

		await fillFields(page, { Passphrase: BACKUP_PASSPHRASE });
		await pressButton(page, "Continue");
		await expect(getSheet(page).getByText("Will be added")).toHaveCount(3);
		await pressButton(page, "Import");
		await expect(getButton(page, /Online/)).toHaveText([/^Radarr/, /^SABnzbd/]);

		await page.reload({ waitUntil: "networkidle" });
		await expect(getButton(page, /Online/)).toHaveCount(2);
	});
}

test("Node's crypto decrypts an exported file from the documented format alone", async ({
	page,
}) => {
	const envelope = JSON.parse(await exportBackupText(page));
	const key = pbkdf2Sync(
		BACKUP_PASSPHRASE.normalize("NFKC"),
		Buffer.from(envelope.pbkdf2.salt, "base64"),
		200_000,
		32,
		"sha256",
	);
	const ciphertext = Buffer.from(envelope.ciphertext, "base64");
	const decipher = createDecipheriv("aes-256-gcm", key, Buffer.from(envelope.nonce, "base64"))
		.setAAD(Buffer.from("reelhand-settings:1"))
		.setAuthTag(ciphertext.subarray(-16));
	const plaintext = Buffer.concat([
		decipher.update(ciphertext.subarray(0, -16)),
		decipher.final(),
	]).toString();
	expect(Object.keys(JSON.parse(plaintext))).toEqual(["records", "secrets"]);
	expect(plaintext).toContain(FAKE_API_KEYS.radarr);
	expect(plaintext).not.toContain("unlocked");
});

test("export needs the same passphrase twice", async ({ page }) => {
	await page.goto("/settings");
	await pressButton(page, /^Export backup/);
	await fillFields(page, { Passphrase: BACKUP_PASSPHRASE, "Repeat passphrase": "another one" });
	await pressButton(page, "Export");
	await expectText(page, "The passphrases don't match.");
});

test("another kind of file is refused before a passphrase is asked for", async ({ page }) => {
	await page.goto("/settings");
	await chooseFile(page, "Import backup", "notes.txt", "Shopping list");
	await expectText(page, "This isn't a Reelhand backup");
});
