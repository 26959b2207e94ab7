import { ServiceError } from "@reelhand/models/service-error";
import type { QueryState } from "@tanstack/react-query";
import { isOnlineAtom, type Runtime } from "../runtime";
import type { CompositeQuery, ServiceQuery } from "./descriptor";
import { createQueryOptions } from "./options";
import { getOldestUpdateTime } from "./status";

/** Returns the query's state, loading its persisted copy if it is not in memory. */
export const getQueryState = <Data>(
	runtime: Runtime,
	query: ServiceQuery<Data>,
): QueryState<Data> => {
	const { queryClient } = runtime;
	return queryClient.getQueryCache().build<Data>(queryClient, createQueryOptions(runtime, query))
		.state;
};

export const fetchServiceQuery = <Data>(
	runtime: Runtime,
	query: ServiceQuery<Data>,
): Promise<Data> =>
	runtime.store.get(isOnlineAtom)
		? runtime.queryClient.fetchQuery(createQueryOptions(runtime, query))
		: Promise.reject(new ServiceError("noNetwork"));

/** Fetches `query` however fresh it is. A failure goes to the query's own status. */
export const reloadQuery = <Data>(runtime: Runtime, query: ServiceQuery<Data>): Promise<void> =>
	runtime.queryClient.prefetchQuery({ ...createQueryOptions(runtime, query), staleTime: 0 });

/** Evaluates `composite` on the data at hand, without a request. */
export const readCompositeQuery = <Result>(
	runtime: Runtime,
	composite: CompositeQuery<Result>,
): Result => composite.select((query) => getQueryState(runtime, query).data);

/** Returns when the oldest data of `queries` was fetched, or null if none has data. */
export const getOldestFetchTime = (
	runtime: Runtime,
	queries: ServiceQuery<unknown>[],
): number | null =>
	getOldestUpdateTime(
		queries.map((query) => ({ updatedAt: getQueryState(runtime, query).dataUpdatedAt || null })),
	);

/** Fetches those of `queries` that are stale. A query that fails keeps its earlier data. */
export const refreshQueries = async (
	runtime: Runtime,
	queries: ServiceQuery<unknown>[],
): Promise<void> => {
	await Promise.allSettled(queries.map((query) => fetchServiceQuery(runtime, query)));
};

/** Marks the service's queries called `name`, or all of them, stale and refetches the visible ones. */
export const invalidateQueries = (
	runtime: Runtime,
	serviceId: string,
	name?: string,
): Promise<void> =>
	runtime.queryClient.invalidateQueries({ queryKey: name ? [serviceId, name] : [serviceId] });

export const removeServiceQueries = (runtime: Runtime, serviceId: string): void => {
	runtime.cache.removeByPrefix(`${serviceId}/`);
	runtime.queryClient.removeQueries({ queryKey: [serviceId] });
};
