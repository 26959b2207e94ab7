import { isCredentialError, ServiceError } from "@reelhand/models/service-error";
import { MINUTE_MS, SECOND_MS } from "@reelhand/models/units";
import { useQueries } from "@tanstack/react-query";
import { use, useMemo, useState } from "react";
import { isForegroundAtom, isOnlineAtom, type Runtime } from "../runtime";
import { ScreenVisibilityContext, useRuntime, useRuntimeAtom } from "../runtime-context";
import { findServiceHealth, storedHealth } from "../services/health";
import { useSettings } from "../settings/store";
import { useStoredValue } from "../storage/stored-value";
import { type CompositeQuery, getCacheKey, type ServiceQuery } from "./descriptor";
import { createQueryOptions, getQueryTracker } from "./options";
import type { QueryStatus } from "./status";

const MAX_BACKOFF_MS = MINUTE_MS;

const NO_NETWORK_ERROR = new ServiceError("noNetwork");
const UNREACHABLE_ERROR = new ServiceError("unreachable");

export type QueryResult<Data> = { data: Data; statuses: QueryStatus[] };

export const getPollIntervalMs = (
	runtime: Runtime,
	query: ServiceQuery<unknown>,
	refreshIntervalMs: number,
): number | false => {
	const { lastError, consecutiveFailureCount } = getQueryTracker(runtime, query);
	const intervalMs = Math.max(refreshIntervalMs, query.minRefreshIntervalMs ?? 0);
	// SABnzbd logs a warning for each refused key, and a proxy may ban the device.
	if (intervalMs === Number.POSITIVE_INFINITY || isCredentialError(lastError)) {
		return false;
	}
	return lastError
		? Math.min(
				refreshIntervalMs * 2 ** (consecutiveFailureCount - 1),
				Math.max(MAX_BACKOFF_MS, intervalMs),
			)
		: intervalMs;
};

/** Returns the same array for as long as the elements of `items` are identical. */
const useStableArray = <Item>(items: Item[]): Item[] => {
	const [stableItems, setStableItems] = useState(items);
	if (
		items.length === stableItems.length &&
		items.every((item, index) => item === stableItems[index])
	) {
		return stableItems;
	}
	setStableItems(items);
	return items;
};

/** Returns persisted data at once and keeps it fresh while the screen is visible and the device online. */
export const useServiceQueries = <Data>(
	queries: ServiceQuery<Data>[],
): QueryResult<(Data | undefined)[]> => {
	const runtime = useRuntime();
	const isOnline = useRuntimeAtom(isOnlineAtom);
	const isForeground = useRuntimeAtom(isForegroundAtom);
	const isVisible = use(ScreenVisibilityContext);
	const healthList = useStoredValue(storedHealth);
	const refreshIntervalMs = useSettings().preferences.refreshIntervalSeconds * SECOND_MS;
	const results = useQueries(
		{
			queries: queries.map((query) => ({
				...createQueryOptions(runtime, query),
				enabled: isOnline && isForeground && isVisible,
				refetchInterval: () => getPollIntervalMs(runtime, query, refreshIntervalMs),
			})),
		},
		runtime.queryClient,
	);

	const getError = (query: ServiceQuery<Data>, failureCount: number): ServiceError | null => {
		if (!isOnline) {
			return NO_NETWORK_ERROR;
		}
		// TanStack Query clears its own error during a retry, which would flash the loading state.
		const lastError = failureCount > 0 ? getQueryTracker(runtime, query).lastError : null;
		return (
			lastError ??
			(findServiceHealth(healthList, query.serviceId).status === "offline"
				? UNREACHABLE_ERROR
				: null)
		);
	};

	return {
		data: useStableArray(results.map((result) => result.data as Data | undefined)),
		statuses: queries.map((query, index) => ({
			serviceId: query.serviceId,
			updatedAt: results[index]?.dataUpdatedAt || null,
			error: getError(query, results[index]?.errorUpdateCount ?? 0),
			refresh: async () => isOnline && results[index]?.refetch({ cancelRefetch: false }),
		})),
	};
};

/** A `query` of null loads nothing. */
export const useServiceQuery = <Data>(
	query: ServiceQuery<Data> | null,
): QueryResult<Data | undefined> => {
	const { data, statuses } = useServiceQueries(query ? [query] : []);
	return { data: data[0], statuses };
};

/** `composite.select` runs again only if `composite` or the data of one of its queries changes. */
export const useCompositeQuery = <Result>(
	composite: CompositeQuery<Result>,
): QueryResult<Result> => {
	const { data: datasets, statuses } = useServiceQueries(composite.queries);
	const data = useMemo(() => {
		const dataByKey = new Map(
			composite.queries.map((query, index) => [getCacheKey(query), datasets[index]]),
		);
		return composite.select(
			<Data>(query: ServiceQuery<Data>) => dataByKey.get(getCacheKey(query)) as Data | undefined,
		);
	}, [composite, datasets]);
	return { data, statuses };
};
