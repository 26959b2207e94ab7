import { atom, type PrimitiveAtom } from "jotai";
import { memoizePerRuntime, type Runtime } from "../runtime";
import { useRuntime, useRuntimeAtom } from "../runtime-context";
import {
	readMirroredValue,
	type StorageProblem,
	type TypeGuard,
	writeMirroredValue,
} from "./mirrored-value";

type StoredState<Value> = { value: Value; problem: StorageProblem | null };

/** A durable value that is not secret, exposed as an atom. */
export type StoredValue<Value> = {
	key: string;
	getAtom: (runtime: Runtime) => PrimitiveAtom<StoredState<Value>>;
};

export const defineStoredValue = <Value>(
	key: string,
	isValid: TypeGuard<Value>,
	defaultValue: NoInfer<Value>,
): StoredValue<Value> => ({
	key,
	getAtom: memoizePerRuntime((runtime) => {
		const { value, problem } = readMirroredValue(runtime.ports.settingsStore, key, isValid);
		return atom<StoredState<Value>>({ value: value ?? defaultValue, problem });
	}),
});

export const readStoredValue = <Value>(runtime: Runtime, stored: StoredValue<Value>): Value =>
	runtime.store.get(stored.getAtom(runtime)).value;

/** Throws, and changes nothing, if `value` cannot be stored. */
export const writeStoredValue = <Value>(
	runtime: Runtime,
	stored: StoredValue<Value>,
	value: Value,
): void => {
	const valueAtom = stored.getAtom(runtime);
	const { problem } = runtime.store.get(valueAtom);
	if (problem === "newerVersion") {
		throw new Error(`Stored value "${stored.key}" has a newer format version and is read-only`);
	}
	writeMirroredValue(runtime.ports.settingsStore, stored.key, value);
	runtime.store.set(valueAtom, { value, problem });
};

export const useStoredValue = <Value>(stored: StoredValue<Value>): Value =>
	useRuntimeAtom(stored.getAtom(useRuntime())).value;
