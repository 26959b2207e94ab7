import { fetchLibrary } from "@reelhand/api/manager/library";
import { fetchManagerOptions, fetchTags } from "@reelhand/api/manager/options";
import type { ManagerOptions } from "@reelhand/models/add-options";
import { isDefined, type RowList } from "@reelhand/models/collections";
import { type LibraryIndex, type LibraryItem, mergeLibraries } from "@reelhand/models/library";
import type { ServiceTag } from "@reelhand/models/library-view";
import { filterServices, type Service } from "@reelhand/models/service";
import { getManagerType, type TitleKind, type TitleRef } from "@reelhand/models/title";
import { MINUTE_MS } from "@reelhand/models/units";
import { dequal } from "dequal";
import { useMemo } from "react";
import { type CompositeQuery, combineQueries, type ServiceQuery } from "../query/descriptor";
import { type QueryResult, useCompositeQuery } from "../query/hooks";
import { createQueryUpdate, type QueryUpdate } from "../query/updates";
import { useSettings } from "../settings/store";
import { deserializeLibrary, serializeLibrary } from "./serialization";

export const createLibraryQuery = (
	serviceId: string,
	kind: TitleKind,
): ServiceQuery<RowList<LibraryItem>> => ({
	serviceId,
	key: ["library"],
	fetch: fetchLibrary,
	persistence: "permanent",
	minRefreshIntervalMs: 15 * MINUTE_MS,
	gcTimeMs: Number.POSITIVE_INFINITY,
	serialize: serializeLibrary,
	deserialize: (value) => deserializeLibrary(value, serviceId, kind),
});

export const createLibraryQueries = (
	services: Service[],
	kind: TitleKind,
): ServiceQuery<RowList<LibraryItem>>[] =>
	filterServices(services, [getManagerType(kind)]).map((service) =>
		createLibraryQuery(service.id, kind),
	);

export const createLibraryIndexQuery = (
	services: Service[],
	kind: TitleKind,
): CompositeQuery<LibraryIndex> =>
	combineQueries(createLibraryQueries(services, kind), mergeLibraries);

export const useLibraryIndex = (kind: TitleKind): QueryResult<LibraryIndex> => {
	const { services } = useSettings();
	return useCompositeQuery(
		useMemo(() => createLibraryIndexQuery(services, kind), [services, kind]),
	);
};

/** Replaces, adds or (for an `item` of null) removes one title, without downloading the library. */
export const createLibraryItemUpdate = (
	serviceId: string,
	title: TitleRef,
	item: LibraryItem | null,
): QueryUpdate =>
	createQueryUpdate(createLibraryQuery(serviceId, title.kind), (library) => {
		const current = library.items.find((other) => other.externalId === title.externalId) ?? null;
		if (dequal(current, item)) {
			return library;
		}
		const items = current
			? library.items.map((other) => (other === current ? item : other))
			: [...library.items, item];
		return { ...library, items: items.filter(isDefined) };
	});

export const createOptionsQuery = (serviceId: string): ServiceQuery<ManagerOptions> => ({
	serviceId,
	key: ["options"],
	fetch: fetchManagerOptions,
	persistence: "permanent",
	minRefreshIntervalMs: 15 * MINUTE_MS,
});

export const createTagsQuery = (serviceId: string): ServiceQuery<ServiceTag[]> => ({
	serviceId,
	key: ["tags"],
	fetch: fetchTags,
	persistence: "permanent",
	minRefreshIntervalMs: 15 * MINUTE_MS,
});
