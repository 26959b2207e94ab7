import type { Pbkdf2 } from "@reelhand/vault/cipher";

export const deriveWebPbkdf2Key: Pbkdf2 = async (password, salt, iterations) => {
	const baseKey = await crypto.subtle.importKey("raw", new Uint8Array(password), "PBKDF2", false, [
		"deriveBits",
	]);
	return new Uint8Array(
		await crypto.subtle.deriveBits(
			{ name: "PBKDF2", hash: "SHA-256", salt: new Uint8Array(salt), iterations },
			baseKey,
			256,
		),
	);
};
