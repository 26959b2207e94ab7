import { convertToServiceError, ServiceError } from "@reelhand/models/service-error";
import { MINUTE_MS, SECOND_MS } from "@reelhand/models/units";
import type { QueryFunctionContext, QueryKey } from "@tanstack/react-query";
import { isOnlineAtom, memoizePerRuntime, type Runtime } from "../runtime";
import { getServiceClient } from "../services/clients";
import { recordServiceError, recordServiceStatus } from "../services/health";
import { getCacheKey, getQueryKey, type ServiceQuery } from "./descriptor";
import { QueryTracker } from "./tracker";

/** Screens that open within this time of each other share one request. */
const MIN_STALE_TIME_MS = SECOND_MS;
const DEFAULT_GC_TIME_MS = 5 * MINUTE_MS;

type QueryOptions<Data> = {
	queryKey: QueryKey;
	queryFn: (context: QueryFunctionContext) => Promise<Data>;
	initialData: () => Data | undefined;
	initialDataUpdatedAt: () => number | undefined;
	staleTime: number;
	gcTime: number;
	meta: { isManual: boolean };
};

const getTrackers = memoizePerRuntime((runtime) => {
	const trackers = new Map<string, unknown>();
	runtime.queryClient.getQueryCache().subscribe((event) => {
		if (event.type === "removed") {
			trackers.delete(event.query.queryKey.join("/"));
		}
	});
	return trackers;
});

export const getQueryTracker = <Data>(
	runtime: Runtime,
	query: ServiceQuery<Data>,
): QueryTracker<Data> => {
	const trackers = getTrackers(runtime);
	const cacheKey = getCacheKey(query);
	if (!trackers.has(cacheKey)) {
		trackers.set(cacheKey, new QueryTracker<Data>());
	}
	// A cache key identifies one query, and therefore one data type.
	return trackers.get(cacheKey) as QueryTracker<Data>;
};

export const persistQueryData = <Data>(
	runtime: Runtime,
	query: ServiceQuery<Data>,
	data: Data,
	fetchedAt: number,
): void => {
	if (query.persistence === "none") {
		return;
	}
	if (query.persistence === "evictable") {
		runtime.cache.markEvictable(getCacheKey(query));
	}
	runtime.cache.write(getCacheKey(query), {
		value: query.serialize ? query.serialize(data) : data,
		fetchedAt,
	});
};

const executeQuery = async <Data>(
	runtime: Runtime,
	query: ServiceQuery<Data>,
	signal: AbortSignal,
): Promise<Data> => {
	const tracker = getQueryTracker(runtime, query);
	try {
		const connection = getServiceClient(runtime, query.serviceId).createReadConnection(signal);
		const data = await tracker.trackFetch(() => query.fetch(connection));
		if (signal.aborted) {
			throw new ServiceError("cancelled");
		}
		const previousData = tracker.confirmedData;
		tracker.confirmedData = data;
		tracker.lastError = null;
		tracker.consecutiveFailureCount = 0;
		persistQueryData(runtime, query, data, Date.now());
		recordServiceStatus(runtime, query.serviceId, "online");
		query.onFetched?.(runtime, data, previousData);
		return tracker.applyPendingPatches(data);
	} catch (cause) {
		const error = convertToServiceError(cause);
		if (error.kind !== "cancelled" && !signal.aborted && runtime.store.get(isOnlineAtom)) {
			tracker.lastError = error;
			tracker.consecutiveFailureCount++;
			recordServiceError(runtime, query.serviceId, error);
			query.onFailed?.(runtime, error);
		}
		throw error;
	}
};

/** Converts a descriptor to TanStack Query options whose initial data is the persisted copy. */
export const createQueryOptions = <Data>(
	runtime: Runtime,
	query: ServiceQuery<Data>,
): QueryOptions<Data> => {
	let persistedAt: number | undefined;
	return {
		queryKey: getQueryKey(query),
		queryFn: ({ signal }) => executeQuery(runtime, query, signal),
		initialData: () => {
			const entry =
				query.persistence === "none" ? undefined : runtime.cache.read(getCacheKey(query));
			if (!entry) {
				return undefined;
			}
			// The cache returns only intact entries that this cache version wrote for this key.
			const data = query.deserialize ? query.deserialize(entry.value) : (entry.value as Data);
			getQueryTracker(runtime, query).confirmedData = data;
			persistedAt = entry.fetchedAt;
			return data;
		},
		initialDataUpdatedAt: () => persistedAt,
		staleTime: query.minRefreshIntervalMs ?? MIN_STALE_TIME_MS,
		gcTime: query.gcTimeMs ?? DEFAULT_GC_TIME_MS,
		meta: { isManual: query.minRefreshIntervalMs === Number.POSITIVE_INFINITY },
	};
};
