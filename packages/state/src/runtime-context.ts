import type { Atom } from "jotai";
import { useAtomValue } from "jotai";
import { createContext, use } from "react";
import type { Runtime } from "./runtime";

export const RuntimeContext = createContext<Runtime | null>(null);

/** False inside a screen that is mounted but not visible. Such a screen sends no requests. */
export const ScreenVisibilityContext = createContext(true);

export const useRuntime = (): Runtime => {
	const runtime = use(RuntimeContext);
	if (!runtime) {
		throw new Error("useRuntime must be called inside RuntimeContext");
	}
	return runtime;
};

export const useRuntimeAtom = <Value>(valueAtom: Atom<Value>): Awaited<Value> =>
	useAtomValue(valueAtom, { store: useRuntime().store });
