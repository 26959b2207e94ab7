import { parseJson } from "@reelhand/models/json";
import type { EnumerableStore } from "../ports";

/** Increment when the shape of any cached model changes. Entries of another version are dropped. */
const CACHE_VERSION = 1;
const HEADER_PATTERN = /^(\d+) (\d+) (\d+)\n/;
const EVICTABLE_KEYS_KEY = "evictable-keys";
const MAX_EVICTABLE_COUNT = 1000;

type CacheEntry = { value: unknown; fetchedAt: number };

/** Server data saved between launches. An entry is a header line (version, fetch time, length) and JSON. */
export class PersistentCache {
	readonly #store: EnumerableStore;

	constructor(store: EnumerableStore) {
		this.#store = store;
	}

	/** Returns undefined for a missing entry, and removes a damaged one. */
	read(key: string): CacheEntry | undefined {
		const text = this.#store.read(key);
		if (text === undefined) {
			return undefined;
		}
		const [header = "", version, fetchedAt, length] = HEADER_PATTERN.exec(text) ?? [];
		const isIntact =
			Number(version) === CACHE_VERSION && Number(length) === text.length - header.length;
		const value = isIntact ? parseJson(text.slice(header.length)) : undefined;
		if (value === undefined) {
			this.#store.remove(key);
			return undefined;
		}
		return { value, fetchedAt: Number(fetchedAt) };
	}

	write(key: string, { value, fetchedAt }: CacheEntry): void {
		const json = JSON.stringify(value);
		try {
			this.#store.write(key, `${CACHE_VERSION} ${fetchedAt} ${json.length}\n${json}`);
		} catch {
			// The store is full. The previous entry is now outdated, so it must not be read again.
			this.#store.remove(key);
		}
	}

	/** Adds `key` to a first-in, first-out list whose overflow is removed. */
	markEvictable(key: string): void {
		const storedKeys = this.read(EVICTABLE_KEYS_KEY)?.value;
		const keys: string[] = Array.isArray(storedKeys) ? storedKeys : [];
		if (keys.includes(key)) {
			return;
		}
		keys.unshift(key);
		for (const evictedKey of keys.splice(MAX_EVICTABLE_COUNT)) {
			this.#store.remove(evictedKey);
		}
		this.write(EVICTABLE_KEYS_KEY, { value: keys, fetchedAt: 0 });
	}

	removeByPrefix(prefix: string): void {
		for (const key of this.#store.listKeys().filter((storedKey) => storedKey.startsWith(prefix))) {
			this.#store.remove(key);
		}
	}
}
