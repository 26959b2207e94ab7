import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes } from "node:crypto";
import type { BackupCrypto } from "@reelhand/vault/backup";
import type { Cipher } from "@reelhand/vault/cipher";

export const nodeCipher: Cipher = {
	getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
	encrypt: async (plaintext, { key, nonce, additionalData }) => {
		const cipher = createCipheriv("aes-256-gcm", key, nonce).setAAD(additionalData);
		return Buffer.concat([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
	},
	decrypt: async (ciphertext, { key, nonce, additionalData }) => {
		const decipher = createDecipheriv("aes-256-gcm", key, nonce)
			.setAAD(additionalData)
			.setAuthTag(ciphertext.subarray(-16));
		return Buffer.concat([decipher.update(ciphertext.subarray(0, -16)), decipher.final()]);
	},
};

export const nodeBackupCrypto: BackupCrypto = {
	cipher: nodeCipher,
	pbkdf2: async (password, salt, iterationCount) =>
		pbkdf2Sync(password, salt, iterationCount, 32, "sha256"),
};
