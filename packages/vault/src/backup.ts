import { MAX_FIELD_LENGTH } from "@reelhand/models/form-fields";
import type { PortableSettings } from "@reelhand/models/settings";
import { base64 } from "@scure/base";
import * as yup from "yup";
import type { Cipher, Pbkdf2 } from "./cipher";
import {
	decodeEnvelopeBytes,
	decryptSettings,
	type Envelope,
	encryptSettings,
	parseEnvelope,
} from "./envelope";
import { VaultError } from "./vault-error";

const ITERATION_COUNT = 200_000;
const MAX_ITERATION_COUNT = 2_000_000;
const SALT_BYTE_COUNT = 16;
const MIN_PASSPHRASE_LENGTH = 8;

export type BackupCrypto = { cipher: Cipher; pbkdf2: Pbkdf2 };

export type Backup = Envelope & { pbkdf2: NonNullable<Envelope["pbkdf2"]> };

// Keyboards differ in whether they compose accents and in the width of Latin characters.
const normalizePassphrase = (passphrase: string): string => passphrase.normalize("NFKC");

const encodePassphrase = (passphrase: string): Uint8Array =>
	new TextEncoder().encode(normalizePassphrase(passphrase));

const passphraseField = yup
	.string()
	.required("passphraseRequired")
	.max(MAX_FIELD_LENGTH, "tooLong");

export const importFormSchema = yup.object({ passphrase: passphraseField });

export const exportFormSchema = yup.object({
	passphrase: passphraseField.min(MIN_PASSPHRASE_LENGTH, "passphraseTooShort"),
	confirmation: yup
		.string()
		.defined()
		.test(
			"matches",
			"passphraseMismatch",
			(text, context) =>
				normalizePassphrase(text) === normalizePassphrase(context.parent.passphrase),
		),
});

export const encryptBackup = async (
	{ cipher, pbkdf2 }: BackupCrypto,
	settings: PortableSettings,
	passphrase: string,
): Promise<string> => {
	const salt = cipher.getRandomBytes(SALT_BYTE_COUNT);
	const key = await pbkdf2(encodePassphrase(passphrase), salt, ITERATION_COUNT);
	return encryptSettings(cipher, key, settings, {
		iterations: ITERATION_COUNT,
		salt: base64.encode(salt),
	});
};

/** Runs every check that needs no passphrase. Throws a `VaultError`. */
export const parseBackup = (text: string): Backup => {
	const { pbkdf2, ...envelope } = parseEnvelope(text);
	if (!pbkdf2) {
		throw new VaultError("unknownFormat");
	}
	const { iterations } = pbkdf2;
	if (
		!Number.isInteger(iterations) ||
		iterations < ITERATION_COUNT ||
		iterations > MAX_ITERATION_COUNT
	) {
		throw new VaultError("iterationCount");
	}
	return { ...envelope, pbkdf2 };
};

export const decryptBackup = async (
	{ cipher, pbkdf2 }: BackupCrypto,
	backup: Backup,
	passphrase: string,
): Promise<PortableSettings> => {
	const key = await pbkdf2(
		encodePassphrase(passphrase),
		decodeEnvelopeBytes(backup.pbkdf2.salt),
		backup.pbkdf2.iterations,
	);
	return decryptSettings(cipher, key, backup);
};
