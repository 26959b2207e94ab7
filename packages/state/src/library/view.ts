import { sumBy } from "@reelhand/models/collections";
import type { LibraryEntry } from "@reelhand/models/library";
import {
	applyLibraryView,
	DEFAULT_LIBRARY_VIEW,
	type LibraryView,
	libraryViewSchema,
} from "@reelhand/models/library-view";
import { listManagedKinds, TITLE_KINDS, type TitleKind } from "@reelhand/models/title";
import { useMemo } from "react";
import * as yup from "yup";
import { combineQueries } from "../query/descriptor";
import { useCompositeQuery } from "../query/hooks";
import type { QueryStatus } from "../query/status";
import { useManagers, useServices } from "../settings/store";
import { createTypeGuard } from "../storage/mirrored-value";
import { defineStoredValue, type StoredValue, useStoredValue } from "../storage/stored-value";
import { createLibraryQueries, createTagsQuery } from "./queries";

export const storedLibraryKind = defineStoredValue(
	"library-kind",
	createTypeGuard(yup.string().oneOf(TITLE_KINDS).required()),
	"movie",
);

export const storedLibraryViews: Record<TitleKind, StoredValue<LibraryView>> = {
	movie: defineStoredValue(
		"library-view.movie",
		createTypeGuard(libraryViewSchema),
		DEFAULT_LIBRARY_VIEW,
	),
	series: defineStoredValue(
		"library-view.series",
		createTypeGuard(libraryViewSchema),
		DEFAULT_LIBRARY_VIEW,
	),
};

/** Returns the kinds that have a manager, and the one to show. */
export const useLibraryKind = (): { kind: TitleKind | undefined; kinds: TitleKind[] } => {
	const kinds = listManagedKinds(useServices());
	const storedKind = useStoredValue(storedLibraryKind);
	return { kinds, kind: kinds.includes(storedKind) ? storedKind : kinds[0] };
};

type LibraryListing = {
	view: LibraryView;
	entries: LibraryEntry[];
	tagLabels: string[];
	skippedCount: number;
	statuses: QueryStatus[];
};

/** Returns the library of `kind` over all servers, filtered and sorted as the user last chose. */
export const useLibraryListing = (kind: TitleKind): LibraryListing => {
	const managers = useManagers(kind);
	const storedView = useStoredValue(storedLibraryViews[kind]);
	// The stored server filter can outlive its service.
	const view = useMemo(
		() =>
			managers.some(({ id }) => id === storedView.serviceId)
				? storedView
				: { ...storedView, serviceId: null },
		[managers, storedView],
	);
	const { data: tags } = useCompositeQuery(
		useMemo(
			() =>
				combineQueries(
					managers.map(({ id }) => createTagsQuery(id)),
					(lists) => lists.flat(),
				),
			[managers],
		),
	);
	const { data, statuses } = useCompositeQuery(
		useMemo(
			() =>
				combineQueries(createLibraryQueries(managers, kind), (libraries) => ({
					entries: applyLibraryView(libraries, view, tags),
					skippedCount: sumBy(libraries, (library) => library.skippedCount),
				})),
			[managers, kind, view, tags],
		),
	);
	return { ...data, view, statuses, tagLabels: [...new Set(tags.map((tag) => tag.label))].sort() };
};
