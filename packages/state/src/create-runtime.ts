import { QueryClient } from "@tanstack/react-query";
import { createStore } from "jotai";
import type { KeyValueStore, StatePorts } from "./ports";
import { isForegroundAtom, isOnlineAtom, type Runtime } from "./runtime";
import { resetServiceAddresses } from "./services/clients";
import { refetchFailedQueries } from "./services/health";
import { PersistentCache } from "./storage/persistent-cache";

/** Makes a write to a full `store` clear the cache and try again, so settings outrank cached lists. */
const addSpaceReclaiming = (store: KeyValueStore, cache: PersistentCache): KeyValueStore => ({
	...store,
	write: (key, value) => {
		try {
			store.write(key, value);
		} catch {
			cache.removeByPrefix("");
			store.write(key, value);
		}
	},
});

export const createRuntime = (ports: StatePorts): Runtime => {
	const cache = new PersistentCache(ports.cacheStore);
	const runtime: Runtime = {
		ports: {
			...ports,
			settingsStore: addSpaceReclaiming(ports.settingsStore, cache),
			secretStore: addSpaceReclaiming(ports.secretStore, cache),
		},
		store: createStore(),
		// The query hooks decide when to fetch, from the network, foreground and screen state.
		queryClient: new QueryClient({
			defaultOptions: { queries: { retry: false, networkMode: "always" } },
		}),
		cache,
	};
	ports.observeNetwork((isOnline) => {
		// The device may have joined another network, where the same address is another host.
		resetServiceAddresses(runtime);
		const hasReconnected = isOnline && !runtime.store.get(isOnlineAtom);
		runtime.store.set(isOnlineAtom, isOnline);
		if (hasReconnected) {
			refetchFailedQueries(runtime, []);
		}
	});
	ports.observeForeground((isForeground) => {
		// A suspended app receives no network events.
		resetServiceAddresses(runtime);
		runtime.store.set(isForegroundAtom, isForeground);
	});
	return runtime;
};
