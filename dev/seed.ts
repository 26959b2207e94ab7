import type { AddOptions } from "@reelhand/models/add-options";
import type { Service } from "@reelhand/models/service";
import { DEFAULT_PREFERENCES } from "@reelhand/models/settings";
import { createRuntime } from "@reelhand/state/create-runtime";
import type { KeyValueStore, StatePorts } from "@reelhand/state/ports";
import type { Runtime } from "@reelhand/state/runtime";
import { savePreset } from "@reelhand/state/settings/presets";
import { saveService } from "@reelhand/state/settings/services";
import {
	createFakeServiceDraft,
	DEV_PORTS,
	FAKE_SERVICE_NAMES,
	type FakeServiceName,
	getLoopbackUrl,
} from "./logins";
import { selectStoreAccount } from "./ports/billing";

const SEEDED_KEY = "is-seeded";

export type DevSeed = {
	serviceUrls: Partial<Record<FakeServiceName, string>>;
	hasPresets: boolean;
	storeAccount: string;
};

declare global {
	/** Set by browser tests, whose fake servers listen on other ports. */
	var reelhandDevSeed: DevSeed | undefined;
}

const DEMO_SEED: DevSeed = {
	serviceUrls: Object.fromEntries(
		FAKE_SERVICE_NAMES.map((name) => [name, getLoopbackUrl(DEV_PORTS[name])]),
	),
	hasPresets: true,
	storeAccount: "free",
};

const DEMO_PRESETS: Partial<
	Record<
		FakeServiceName,
		{ name: string } & Pick<AddOptions, "qualityProfileId" | "rootFolderPath">
	>
> = {
	radarr: { name: "Everyday HD", qualityProfileId: 4, rootFolderPath: "/data/movies" },
	radarr4k: { name: "Cinema 4K", qualityProfileId: 5, rootFolderPath: "/data/movies" },
	sonarr: { name: "Weekly shows", qualityProfileId: 4, rootFolderPath: "/data/tv" },
};

export const connectFakeService = (
	runtime: Runtime,
	serviceName: FakeServiceName,
	url: string,
	hasPreset: boolean,
): Service => {
	const service = saveService(runtime, createFakeServiceDraft(serviceName, url));
	const preset = DEMO_PRESETS[serviceName];
	if (preset && hasPreset) {
		const { name, ...options } = preset;
		savePreset(
			runtime,
			{ name, serviceId: service.id, options: { ...DEFAULT_PREFERENCES.addDefaults, ...options } },
			true,
		);
	}
	return service;
};

/** Applies `?fresh`, `?demo` and `?account=`, and connects the fake servers on a first visit. */
export const prepareDevInstall = (ports: StatePorts, devStore: KeyValueStore): void => {
	const parameters = new URLSearchParams(location.search);
	if (parameters.has("fresh") || parameters.has("demo")) {
		localStorage.clear();
	}
	if (!parameters.has("fresh") && !devStore.read(SEEDED_KEY)) {
		const seed = globalThis.reelhandDevSeed ?? DEMO_SEED;
		const runtime = createRuntime(ports);
		for (const serviceName of FAKE_SERVICE_NAMES) {
			const url = seed.serviceUrls[serviceName];
			if (url) {
				connectFakeService(runtime, serviceName, url, seed.hasPresets);
			}
		}
		selectStoreAccount(devStore, seed.storeAccount, true);
	}
	devStore.write(SEEDED_KEY, "true");
	const account = parameters.get("account");
	if (account) {
		selectStoreAccount(devStore, account, false);
	}
	// A reload must not repeat the reset.
	if (["fresh", "demo", "account"].some((name) => parameters.has(name))) {
		history.replaceState(null, "", location.pathname);
	}
};
