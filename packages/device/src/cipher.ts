import { concatenateBytes } from "@reelhand/api/http/bytes";
import type { Cipher } from "@reelhand/vault/cipher";
import {
	AESEncryptionKey,
	AESSealedData,
	aesDecryptAsync,
	aesEncryptAsync,
	getRandomValues,
} from "expo-crypto";

export const deviceCipher: Cipher = {
	getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
	encrypt: async (plaintext, { key, nonce, additionalData }) => {
		const encrypted = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
			nonce: { bytes: nonce },
			additionalData,
		});
		// The combined form is the nonce, the ciphertext and the tag.
		return (await encrypted.combined()).slice(nonce.length);
	},
	decrypt: async (ciphertext, { key, nonce, additionalData }) =>
		aesDecryptAsync(
			AESSealedData.fromCombined(concatenateBytes([nonce, ciphertext])),
			await AESEncryptionKey.import(key),
			{ additionalData },
		),
};
