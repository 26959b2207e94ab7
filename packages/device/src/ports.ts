import { fetchTransport } from "@reelhand/api/http/transport";
import type { StatePorts } from "@reelhand/state/ports";
import { deviceCipher } from "./cipher";
import { createMmkvStore } from "./mmkv-store";
import { observeForeground, observeNetwork } from "./observers";
import { devicePosterStore } from "./poster-store";
import { deviceSecretStore } from "./secret-store";

/** The ports that the phone and the TV share. */
export const createDevicePorts = (): StatePorts => ({
	transport: fetchTransport,
	cipher: deviceCipher,
	settingsStore: createMmkvStore("settings"),
	cacheStore: createMmkvStore("cache"),
	secretStore: deviceSecretStore,
	posterStore: devicePosterStore,
	observeNetwork,
	observeForeground,
});
