export type NonEmptyArray<Item> = [Item, ...Item[]];

/** A decoded server list. `skippedCount` is the number of rows that lacked a required field. */
export type RowList<Item> = { items: Item[]; skippedCount: number };

export const groupBy = <Item, Key>(
	items: Iterable<Item>,
	getKey: (item: Item) => Key,
): Map<Key, NonEmptyArray<Item>> => {
	const groups = new Map<Key, NonEmptyArray<Item>>();
	for (const item of items) {
		const key = getKey(item);
		const group = groups.get(key);
		if (group) {
			group.push(item);
		} else {
			groups.set(key, [item]);
		}
	}
	return groups;
};

/** Keeps the first item for each key, in input order. */
export const deduplicateBy = <Item, Key>(
	items: Iterable<Item>,
	getKey: (item: Item) => Key,
): Item[] => Array.from(groupBy(items, getKey).values(), (group) => group[0]);

export const sumBy = <Item>(items: readonly Item[], getValue: (item: Item) => number): number =>
	items.reduce((sum, item) => sum + getValue(item), 0);

/** Returns `items` without `item` if it is present, and with it appended otherwise. */
export const toggleItem = <Item>(items: readonly Item[], item: Item): Item[] =>
	items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

export const isDefined = <Value>(value: Value): value is NonNullable<Value> =>
	value !== null && value !== undefined;

/** Compares by code unit. `localeCompare` is a native call per comparison on Hermes, too slow for long lists. */
export const compareStrings = (first: string, second: string): number => {
	if (first === second) {
		return 0;
	}
	return first < second ? -1 : 1;
};

export const concatenateRowLists = <Item>(lists: RowList<Item>[]): RowList<Item> => ({
	items: lists.flatMap((list) => list.items),
	skippedCount: sumBy(lists, (list) => list.skippedCount),
});
