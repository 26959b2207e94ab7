import {
	createPinningTransport,
	type PinnedHttpClient,
} from "@reelhand/api/http/pinning-transport";
import type { StatePorts } from "@reelhand/state/ports";
import { requireNativeModule } from "expo";
import { deviceCipher } from "./cipher";
import { createMmkvStore } from "./mmkv-store";
import { observeForeground, observeNetwork } from "./observers";
import { devicePosterStore } from "./poster-store";
import { deviceSecretStore } from "./secret-store";

/** The ports that the phone and the TV share. */
export const createDevicePorts = (): StatePorts => ({
	transport: createPinningTransport(requireNativeModule<PinnedHttpClient>("PinnedHttp")),
	cipher: deviceCipher,
	settingsStore: createMmkvStore("settings"),
	cacheStore: createMmkvStore("cache"),
	secretStore: deviceSecretStore,
	posterStore: devicePosterStore,
	observeNetwork,
	observeForeground,
});
