import type { QueryClient } from "@tanstack/react-query";
import { atom, type createStore } from "jotai";
import type { StatePorts } from "./ports";
import type { PersistentCache } from "./storage/persistent-cache";

/** The app's state. It lives outside React, so background tasks and the watch use it without a screen. */
export type Runtime = {
	ports: StatePorts;
	store: ReturnType<typeof createStore>;
	queryClient: QueryClient;
	cache: PersistentCache;
};

export const isOnlineAtom = atom(true);
export const isForegroundAtom = atom(true);

/** Returns a getter that calls `createValue` once for each runtime. */
export const memoizePerRuntime = <Value>(
	createValue: (runtime: Runtime) => Value,
): ((runtime: Runtime) => Value) => {
	const values = new WeakMap<Runtime, Value>();
	return (runtime) => {
		const value = values.get(runtime) ?? createValue(runtime);
		values.set(runtime, value);
		return value;
	};
};
