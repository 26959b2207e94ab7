import {
	createPinningTransport,
	type PinnedHttpClient,
} from "@reelhand/api/http/pinning-transport";
import type { StatePorts } from "@reelhand/state/ports";
import { requireNativeModule } from "expo";
import { createPortablePorts } from "./portable-ports";
import { devicePosterStore } from "./poster-store";
import { deviceSecretStore } from "./secret-store";

/** The ports that the phone and the TV share. */
export const createDevicePorts = (): StatePorts => ({
	transport: createPinningTransport(requireNativeModule<PinnedHttpClient>("PinnedHttp")),
	...createPortablePorts(),
	secretStore: deviceSecretStore,
	posterStore: devicePosterStore,
});
