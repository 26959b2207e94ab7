import { createHash } from "node:crypto";

export type Random = {
	/** Returns an integer from `min` to `max` inclusive. */
	getInteger: (min: number, max: number) => number;
	pickItem: <Item>(items: readonly Item[]) => Item;
};

/** A seeded Park-Miller generator, so that the same seed always gives the same data. */
export const createRandom = (seed: number): Random => {
	const modulus = 2_147_483_647;
	let state =
		(createHash("sha256").update(String(seed)).digest().readUInt32BE() % (modulus - 1)) + 1;
	const getInteger = (min: number, max: number): number => {
		state = (state * 48_271) % modulus;
		return min + Math.floor((state / modulus) * (max - min + 1));
	};
	return { getInteger, pickItem: (items) => requireItem(items[getInteger(0, items.length - 1)]) };
};

export const requireItem = <Item>(item: Item | undefined): Item => {
	if (item === undefined) {
		throw new RangeError("Expected an item, but the lookup returned undefined");
	}
	return item;
};
