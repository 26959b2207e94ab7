import type { EnumerableStore } from "@reelhand/state/ports";
import { createMMKV } from "react-native-mmkv";

export const createMmkvStore = (id: string): EnumerableStore => {
	const mmkv = createMMKV({ id });
	return {
		read: (key) => mmkv.getString(key),
		write: (key, value) => mmkv.set(key, value),
		remove: (key) => mmkv.remove(key),
		listKeys: () => mmkv.getAllKeys(),
	};
};
