import { readFileSync } from "node:fs";
import { resolveSettings } from "@reelhand/models/settings";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { FAKE_API_KEYS } from "../../../dev/logins";
import { PROPERTY_TEST_OPTIONS } from "../../../test/support/environment";
import { nodeBackupCrypto } from "../../../test/support/node-crypto";
import { decryptBackup, parseBackup } from "./backup";
import { VaultError } from "./vault-error";

const PASSPHRASE = "crème brûlée";
const SAMPLE = readFileSync(
	new URL("../../../test/fixtures/backup-v1.json", import.meta.url),
	"utf8",
);

const openBackup = async (text: string, passphrase = PASSPHRASE) =>
	decryptBackup(nodeBackupCrypto, parseBackup(text), passphrase);

const changeSample = (changes: object) => JSON.stringify({ ...JSON.parse(SAMPLE), ...changes });

describe("a backup", () => {
	it("opens in format version 1", async () => {
		const { records, secrets } = await openBackup(SAMPLE);
		expect(resolveSettings(records)).toMatchObject({
			services: [{ name: "Radarr", baseUrl: "http://tower.invalid:7878" }],
			presets: [{ name: "Everyday HD" }],
			preferences: { appearance: "dark" },
		});
		expect(Object.values(secrets)).toMatchObject([{ apiKey: FAKE_API_KEYS.radarr }]);
	});

	it.each([
		["a byte-order mark", `\ufeff${SAMPLE}`],
		["CRLF line ends", SAMPLE.replaceAll("\n", "\r\n")],
		["other indentation", JSON.stringify(JSON.parse(SAMPLE), null, 8)],
	])("opens with %s", async (_, text) => {
		expect(await openBackup(text)).toEqual(await openBackup(SAMPLE));
	});

	it("opens with the decomposed form of its passphrase", async () => {
		expect(await openBackup(SAMPLE, PASSPHRASE.normalize("NFD"))).toEqual(await openBackup(SAMPLE));
	});

	it("does not open with a wrong passphrase", async () => {
		await expect(openBackup(SAMPLE, "creme brulee")).rejects.toMatchObject({
			kind: "cannotDecrypt",
		});
	});

	it.each([
		[
			"an altered ciphertext",
			changeSample({ ciphertext: `AAAA${JSON.parse(SAMPLE).ciphertext.slice(4)}` }),
			"cannotDecrypt",
		],
		["an invalid nonce", changeSample({ nonce: "!" }), "cannotDecrypt"],
		["another kind of file", '{"name":"package"}', "unknownFormat"],
		["a newer version", changeSample({ version: 2 }), "newerVersion"],
		["more than 5 MB", SAMPLE.padEnd(5_000_001), "tooLarge"],
		[
			"an absurd round count",
			changeSample({ pbkdf2: { iterations: 1e12, salt: "AAAA" } }),
			"iterationCount",
		],
	])("is refused with %s", async (_, text, kind) => {
		await expect(openBackup(text)).rejects.toMatchObject({ kind });
	});

	it("is parsed or refused with a typed error, whatever a field holds", () => {
		fc.assert(
			fc.property(
				fc.constantFrom("format", "version", "pbkdf2", "nonce", "ciphertext"),
				fc.jsonValue(),
				(field, value) => {
					try {
						expect(parseBackup(changeSample({ [field]: value })).pbkdf2.iterations).toBe(200_000);
					} catch (error) {
						expect(error).toBeInstanceOf(VaultError);
					}
				},
			),
			PROPERTY_TEST_OPTIONS,
		);
	});
});
