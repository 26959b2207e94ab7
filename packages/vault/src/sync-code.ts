import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { baseUrlField, type FieldError } from "@reelhand/models/form-fields";
import { base32crockford, hex } from "@scure/base";
import * as yup from "yup";
import type { Cipher } from "./cipher";

const SECRET_BYTE_COUNT = 16;
const CHECKSUM_BYTE_COUNT = 4;
const CODE_LENGTH = 32;

type SyncKeys = { groupId: string; accessToken: string; encryptionKey: Uint8Array };

const encodeSecret = (secret: Uint8Array): string =>
	base32crockford.encode(
		Uint8Array.of(...secret, ...sha256(secret).subarray(0, CHECKSUM_BYTE_COUNT)),
	);

const decodeSecret = (code: string): Uint8Array =>
	base32crockford.decode(code).subarray(0, SECRET_BYTE_COUNT);

/** Removes spaces and dashes, and maps the letters that Crockford's alphabet reads as digits. */
const normalizeCode = (input: string): string =>
	input
		.replace(/[\s\u2010-\u2015-]/g, "")
		.toUpperCase()
		.replaceAll("O", "0")
		.replace(/[IL]/g, "1");

const findCodeError = (code: string): FieldError | undefined => {
	if (code.length !== CODE_LENGTH) {
		return "syncCodeLength";
	}
	return /^[0-9A-TV-Z]+$/.test(code) && encodeSecret(decodeSecret(code)) === code
		? undefined
		: "syncCodeChecksum";
};

export const generateSyncCode = (cipher: Cipher): string =>
	encodeSecret(cipher.getRandomBytes(SECRET_BYTE_COUNT));

/** Formats a code in groups of four characters. */
export const formatSyncCode = (code: string): string => code.replace(/(.{4})(?!$)/g, "$1-");

/** Validates a typed code and casts it to its canonical form. */
export const syncCodeField = yup
	.string()
	.defined()
	.transform(normalizeCode)
	.test("syncCode", (code, context) => {
		const error = findCodeError(code ?? "");
		return !error || context.createError({ message: error });
	});

export const syncMembershipSchema = yup.object({ serverUrl: baseUrlField, code: syncCodeField });

export type SyncMembership = yup.InferType<typeof syncMembershipSchema>;

/** Each value has its own HKDF label, so the id and token that the server sees reveal nothing of the key. */
export const deriveSyncKeys = (code: string): SyncKeys => {
	const deriveBytes = (label: string, byteCount: number): Uint8Array =>
		hkdf(
			sha256,
			decodeSecret(code),
			undefined,
			new TextEncoder().encode(`reelhand-sync:1:${label}`),
			byteCount,
		);
	return {
		groupId: hex.encode(deriveBytes("group-id", 16)),
		accessToken: hex.encode(deriveBytes("access-token", 32)),
		encryptionKey: deriveBytes("encryption-key", 32),
	};
};
