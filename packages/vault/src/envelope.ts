import { parseJson } from "@reelhand/models/json";
import type { PortableSettings } from "@reelhand/models/settings";
import { isPortableSettings, matchesSchema } from "@reelhand/models/settings-schema";
import { base64 } from "@scure/base";
import * as yup from "yup";
import type { Cipher } from "./cipher";
import { VaultError } from "./vault-error";

const FORMAT_NAME = "reelhand-settings";
const FORMAT_VERSION = 1;
const NONCE_BYTE_COUNT = 12;
export const MAX_ENVELOPE_BYTES = 5_000_000;

const headerSchema = yup.object({
	format: yup.string().oneOf([FORMAT_NAME]).required(),
	version: yup.number().integer().min(1).required(),
});

const envelopeSchema = headerSchema.shape({
	/** Present in a backup and absent in a sync blob. */
	pbkdf2: yup
		.object({ iterations: yup.number().required(), salt: yup.string().required() })
		.optional(),
	nonce: yup.string().required(),
	ciphertext: yup.string().required(),
});

export type Envelope = yup.InferType<typeof envelopeSchema>;

const getAdditionalData = (version: number): Uint8Array =>
	new TextEncoder().encode(`${FORMAT_NAME}:${version}`);

/** Encrypts `settings` and returns the envelope as JSON. */
export const encryptSettings = async (
	cipher: Cipher,
	key: Uint8Array,
	settings: PortableSettings,
	pbkdf2?: Envelope["pbkdf2"],
): Promise<string> => {
	const nonce = cipher.getRandomBytes(NONCE_BYTE_COUNT);
	const plaintext = new TextEncoder().encode(JSON.stringify(settings));
	const ciphertext = await cipher.encrypt(plaintext, {
		key,
		nonce,
		additionalData: getAdditionalData(FORMAT_VERSION),
	});
	const envelope: Envelope = {
		format: FORMAT_NAME,
		version: FORMAT_VERSION,
		pbkdf2,
		nonce: base64.encode(nonce),
		ciphertext: base64.encode(ciphertext),
	};
	return JSON.stringify(envelope, null, "\t");
};

export const parseEnvelope = (text: string): Envelope => {
	if (text.length > MAX_ENVELOPE_BYTES) {
		throw new VaultError("tooLarge");
	}
	// `trim` also removes a byte-order mark.
	const value = parseJson(text.trim());
	if (!matchesSchema(headerSchema, value)) {
		throw new VaultError("unknownFormat");
	}
	if (value.version > FORMAT_VERSION) {
		throw new VaultError("newerVersion");
	}
	if (!matchesSchema(envelopeSchema, value)) {
		throw new VaultError("cannotDecrypt");
	}
	return value;
};

export const decodeEnvelopeBytes = (text: string): Uint8Array => {
	try {
		return base64.decode(text);
	} catch {
		throw new VaultError("cannotDecrypt");
	}
};

export const decryptSettings = async (
	cipher: Cipher,
	key: Uint8Array,
	envelope: Envelope,
): Promise<PortableSettings> => {
	const parameters = {
		key,
		nonce: decodeEnvelopeBytes(envelope.nonce),
		additionalData: getAdditionalData(envelope.version),
	};
	const plaintext = await cipher
		.decrypt(decodeEnvelopeBytes(envelope.ciphertext), parameters)
		.catch(() => {
			throw new VaultError("cannotDecrypt");
		});
	const settings = parseJson(new TextDecoder().decode(plaintext));
	if (!isPortableSettings(settings)) {
		throw new VaultError("unknownFormat");
	}
	return settings;
};
