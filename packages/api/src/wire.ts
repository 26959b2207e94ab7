import { isDefined, type RowList } from "@reelhand/models/collections";
import { ServiceError } from "@reelhand/models/service-error";

// Readers for untrusted JSON. Each returns null for a missing or mistyped value. They replace a
// schema library here because validating every row of a large library takes seconds without a JIT.

export type WireRecord = Record<string, unknown>;

/** The servers' largest number type has 64 bits. Anything larger would overflow when scaled. */
const MAX_WIRE_NUMBER = 2 ** 64;

const EMPTY_RECORD: WireRecord = Object.freeze({});

const isRecord = (value: unknown): value is WireRecord =>
	typeof value === "object" && value !== null && !Array.isArray(value);

export const readRecord = (value: unknown): WireRecord => (isRecord(value) ? value : EMPTY_RECORD);

export const readString = (value: unknown): string | null =>
	typeof value === "string" && value !== "" ? value : null;

/** Also accepts a numeric string, which SABnzbd and Unraid send. */
export const readNumber = (value: unknown): number | null => {
	const number = typeof value === "string" && value.trim() !== "" ? Number(value) : value;
	return typeof number === "number" && Math.abs(number) <= MAX_WIRE_NUMBER ? number : null;
};

/** Reads a number for which the servers use 0 to mean unknown, such as an id, a year or a runtime. */
export const readPositiveNumber = (value: unknown): number | null => {
	const number = readNumber(value);
	return number !== null && number > 0 ? number : null;
};

export const readTimestamp = (value: unknown): number | null =>
	readNumber(Date.parse(readString(value) ?? ""));

export const readEnum = <Value extends string>(
	value: unknown,
	allowed: readonly Value[],
): Value | null => allowed.find((option) => option === value) ?? null;

export const readMapped = <Value>(value: unknown, mapping: Record<string, Value>): Value | null =>
	typeof value === "string" && Object.hasOwn(mapping, value) ? (mapping[value] ?? null) : null;

/** Reads an optional array and drops the elements for which `readItem` returns null. */
export const readArray = <Item>(
	value: unknown,
	readItem: (item: unknown) => Item | null,
): Item[] => (Array.isArray(value) ? value.map((item) => readItem(item)).filter(isDefined) : []);

export const requireArray = (value: unknown): unknown[] => {
	if (!Array.isArray(value)) {
		throw new ServiceError("invalidResponse");
	}
	return value;
};

export const requireValue = <Value>(value: Value | null | undefined): Value => {
	if (!isDefined(value)) {
		throw new ServiceError("invalidResponse");
	}
	return value;
};

export const requireRecord = (value: unknown): WireRecord =>
	requireValue(isRecord(value) ? value : null);

/** Maps a required array and counts the rows for which `mapRow` returns null. */
export const mapRows = <Item>(
	rows: unknown,
	mapRow: (row: WireRecord) => Item | null,
): RowList<Item> => {
	const rowCount = requireArray(rows).length;
	const items = readArray(rows, (row) => mapRow(readRecord(row)));
	return { items, skippedCount: rowCount - items.length };
};

/** Reduces each URL in server text to its host name, because indexer URLs contain API keys. */
const redactUrls = (text: string): string =>
	text.replace(/https?:\/\/[^\s\]"'<>]+/gi, (url) =>
		URL.canParse(url) ? new URL(url).hostname : "",
	);

export const readRedactedString = (value: unknown): string | null =>
	readString(redactUrls(readString(value) ?? ""));
