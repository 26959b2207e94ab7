import type { KeyValueStore } from "@reelhand/state/ports";
import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItem, setItem } from "expo-secure-store";

// Background refresh and the watch read secrets while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const deviceSecretStore: KeyValueStore = {
	read: (key) => getItem(key, OPTIONS) ?? undefined,
	write: (key, value) => setItem(key, value, OPTIONS),
	remove: (key) => void deleteItemAsync(key, OPTIONS),
};
