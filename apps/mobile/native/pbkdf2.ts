import type { Pbkdf2 } from "@reelhand/vault/cipher";
import { pbkdf2 } from "react-native-quick-crypto";

const KEY_BYTE_COUNT = 32;

export const derivePbkdf2Key: Pbkdf2 = (password, salt, iterationCount) =>
	new Promise((resolve, reject) => {
		pbkdf2(password, salt, iterationCount, KEY_BYTE_COUNT, "sha256", (error, key) =>
			key ? resolve(new Uint8Array(key)) : reject(error),
		);
	});
