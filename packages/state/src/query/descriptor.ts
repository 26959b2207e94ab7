import type { ReadConnection } from "@reelhand/api/http/connection";
import { isDefined } from "@reelhand/models/collections";
import type { ServiceError } from "@reelhand/models/service-error";
import type { Runtime } from "../runtime";

/** Describes one read from one service. */
export type ServiceQuery<Data> = {
	serviceId: string;
	/** The query's name, followed by its arguments. */
	key: [name: string, ...args: (string | number)[]];
	fetch: (connection: ReadConnection) => Promise<Data>;
	/** Whether the data is saved between launches. Only the newest `evictable` entries are kept. */
	persistence: "permanent" | "evictable" | "none";
	/** Data younger than this is not fetched again. The default is the user's refresh interval. */
	minRefreshIntervalMs?: number;
	/** How long data stays in memory after its last observer unmounts. */
	gcTimeMs?: number;
	serialize?(data: Data): unknown;
	deserialize?(value: unknown): Data;
	onFetched?(runtime: Runtime, data: Data, previousData: Data | undefined): void;
	onFailed?(runtime: Runtime, error: ServiceError): void;
};

/** Returns a query's current data, or undefined if it has none. */
export type QueryReader = <Data>(query: ServiceQuery<Data>) => Data | undefined;

/** A value derived from several queries, each of which loads and fails independently. */
export type CompositeQuery<Result> = {
	queries: ServiceQuery<unknown>[];
	select: (read: QueryReader) => Result;
};

export const readLoadedData = <Data>(
	read: QueryReader,
	queries: ServiceQuery<Data>[],
): NonNullable<Data>[] => queries.map((query) => read(query)).filter(isDefined);

/** Creates a composite over queries of one type. `combine` receives the data that has loaded. */
export const combineQueries = <Data, Result>(
	queries: ServiceQuery<Data>[],
	combine: (datasets: NonNullable<Data>[]) => Result,
): CompositeQuery<Result> => ({
	queries,
	select: (read) => combine(readLoadedData(read, queries)),
});

export const mapCompositeQuery = <Input, Result>(
	composite: CompositeQuery<Input>,
	mapResult: (input: Input) => Result,
): CompositeQuery<Result> => ({
	queries: composite.queries,
	select: (read) => mapResult(composite.select(read)),
});

export const getQueryKey = (query: ServiceQuery<unknown>): (string | number)[] => [
	query.serviceId,
	...query.key,
];

export const getCacheKey = (query: ServiceQuery<unknown>): string => getQueryKey(query).join("/");
