export type AesGcmParameters = { key: Uint8Array; nonce: Uint8Array; additionalData: Uint8Array };

/** The platform's random source and AES-256-GCM. A ciphertext ends with its 16-byte tag. */
export type Cipher = {
	getRandomBytes: (byteCount: number) => Uint8Array;
	encrypt: (plaintext: Uint8Array, parameters: AesGcmParameters) => Promise<Uint8Array>;
	/** Rejects if the tag does not verify. */
	decrypt: (ciphertext: Uint8Array, parameters: AesGcmParameters) => Promise<Uint8Array>;
};

/** Derives a 32-byte key with PBKDF2-HMAC-SHA256. It must be native: JavaScript takes about 13 s on a phone. */
export type Pbkdf2 = (
	password: Uint8Array,
	salt: Uint8Array,
	iterationCount: number,
) => Promise<Uint8Array>;
