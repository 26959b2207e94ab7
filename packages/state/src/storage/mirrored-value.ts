import { parseJson } from "@reelhand/models/json";
import { matchesSchema } from "@reelhand/models/settings-schema";
import * as yup from "yup";
import type { KeyValueStore } from "../ports";

// Every durable value is stored twice, so that one damaged copy loses nothing.

const FORMAT_VERSION = 1;

export type StorageProblem = "repaired" | "unreadable" | "newerVersion";

export type TypeGuard<Value> = (value: unknown) => value is Value;

type ReadResult<Value> = { value: Value | undefined; problem: StorageProblem | null };

const wrapperSchema = yup.object({
	formatVersion: yup.number().required(),
	value: yup.mixed().nullable(),
});

const getCopyKeys = (key: string): string[] => [key, `${key}.mirror`];

export const createTypeGuard =
	<Value>(schema: yup.Schema<Value>): TypeGuard<Value> =>
	(value): value is Value =>
		matchesSchema(schema, value);

const parseCopy = <Value>(
	text: string | undefined,
	isValid: TypeGuard<Value>,
): ReadResult<Value> => {
	if (text === undefined) {
		return { value: undefined, problem: null };
	}
	const wrapper = parseJson(text);
	if (!matchesSchema(wrapperSchema, wrapper)) {
		return { value: undefined, problem: "unreadable" };
	}
	if (wrapper.formatVersion > FORMAT_VERSION) {
		return { value: undefined, problem: "newerVersion" };
	}
	return isValid(wrapper.value)
		? { value: wrapper.value, problem: null }
		: { value: undefined, problem: "unreadable" };
};

/** Copies damaged `text` to a key that no later write replaces. */
const quarantineCopy = (store: KeyValueStore, key: string, text: string): void => {
	let index = 0;
	while (![undefined, text].includes(store.read(`${key}.damaged.${index}`))) {
		index++;
	}
	store.write(`${key}.damaged.${index}`, text);
};

export const writeMirroredValue = (store: KeyValueStore, key: string, value: unknown): void => {
	const text = JSON.stringify({ formatVersion: FORMAT_VERSION, value });
	// The primary copy is written last, so a failure part-way leaves the previous value in force.
	for (const copyKey of getCopyKeys(key).reverse()) {
		store.write(copyKey, text);
	}
};

/** Reads the first valid copy. A damaged copy is quarantined and restored from the valid one. */
export const readMirroredValue = <Value>(
	store: KeyValueStore,
	key: string,
	isValid: TypeGuard<Value>,
): ReadResult<Value> => {
	const texts = [...new Set(getCopyKeys(key).map((copyKey) => store.read(copyKey)))];
	const copies = texts.map((text) => ({ text, ...parseCopy(text, isValid) }));
	const value = copies.find((copy) => copy.value !== undefined)?.value;
	const damagedCopies = copies.filter((copy) => copy.problem !== null);
	if (damagedCopies.length === 0) {
		return { value, problem: null };
	}
	if (value === undefined && damagedCopies.some((copy) => copy.problem === "newerVersion")) {
		return { value, problem: "newerVersion" };
	}
	for (const { text = "" } of damagedCopies) {
		quarantineCopy(store, key, text);
	}
	if (value === undefined) {
		return { value, problem: "unreadable" };
	}
	writeMirroredValue(store, key, value);
	return { value, problem: "repaired" };
};

export const removeMirroredValue = (store: KeyValueStore, key: string): void => {
	for (const copyKey of getCopyKeys(key)) {
		store.remove(copyKey);
	}
	for (let index = 0; store.read(`${key}.damaged.${index}`) !== undefined; index++) {
		store.remove(`${key}.damaged.${index}`);
	}
};
