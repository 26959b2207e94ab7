import type { StatePorts } from "@reelhand/state/ports";
import uuid from "react-native-uuid";
import { deviceCipher } from "./cipher";
import { createMmkvStore } from "./mmkv-store";
import { observeForeground, observeNetwork } from "./observers";

/** The device ports that also work in a browser. */
export const createPortablePorts = (): Omit<
	StatePorts,
	"transport" | "secretStore" | "posterStore"
> => ({
	cipher: deviceCipher,
	// Random bytes are passed in because the library's own source is `Math.random`.
	generateId: () => uuid.v4({ random: [...deviceCipher.getRandomBytes(16)] }),
	settingsStore: createMmkvStore("settings"),
	cacheStore: createMmkvStore("cache"),
	observeNetwork,
	observeForeground,
});
