import * as yup from "yup";
import type { Tag } from "./add-options";
import { compareStrings, type RowList, sumBy } from "./collections";
import { getFileStatus, type LibraryEntry, type LibraryItem, mergeLibraries } from "./library";
import { createSearchMatcher } from "./search-text";

export const LIBRARY_SORT_KEYS = ["title", "added", "year", "size", "rating"] as const;
type LibrarySortKey = (typeof LIBRARY_SORT_KEYS)[number];

export const LIBRARY_STATUS_FILTERS = [
	"all",
	"missing",
	"downloaded",
	"monitored",
	"unmonitored",
] as const;
type StatusFilter = (typeof LIBRARY_STATUS_FILTERS)[number];

export const libraryViewSchema = yup.object({
	layout: yup
		.string()
		.oneOf(["grid", "list"] as const)
		.required(),
	sortKey: yup.string().oneOf(LIBRARY_SORT_KEYS).required(),
	isDescending: yup.boolean().required(),
	status: yup.string().oneOf(LIBRARY_STATUS_FILTERS).required(),
	serviceId: yup.string().nullable().defined(),
	/** A label rather than an id, because tag ids differ between servers. */
	tagLabel: yup.string().nullable().defined(),
});

export type LibraryView = yup.InferType<typeof libraryViewSchema>;

export const DEFAULT_LIBRARY_VIEW: LibraryView = {
	layout: "grid",
	sortKey: "title",
	isDescending: false,
	status: "all",
	serviceId: null,
	tagLabel: null,
};

/** Choosing the current sort key again reverses the order. */
export const changeSortKey = (view: LibraryView, sortKey: LibrarySortKey): LibraryView => ({
	...view,
	sortKey,
	isDescending: sortKey === view.sortKey ? !view.isDescending : sortKey !== "title",
});

export type ServiceTag = Tag & { serviceId: string };

const STATUS_PREDICATES: Record<StatusFilter, (item: LibraryItem) => boolean> = {
	all: () => true,
	missing: (item) => getFileStatus(item) === "missing",
	downloaded: (item) => getFileStatus(item) === "downloaded",
	monitored: (item) => item.monitored,
	unmonitored: (item) => !item.monitored,
};

export const getEntrySizeBytes = (entry: LibraryEntry): number =>
	sumBy(entry, (item) => item.sizeBytes);

const SORT_VALUE_GETTERS: Record<LibrarySortKey, (entry: LibraryEntry) => number> = {
	title: () => 0,
	added: (entry) => Math.max(...entry.map((item) => item.addedAt)),
	year: (entry) => entry[0].year ?? 0,
	size: getEntrySizeBytes,
	rating: (entry) => entry[0].ratingValue,
};

const sortEntries = (entries: LibraryEntry[], view: LibraryView): LibraryEntry[] => {
	const direction = view.isDescending ? -1 : 1;
	const titleDirection = view.sortKey === "title" ? direction : 1;
	const getSortValue = SORT_VALUE_GETTERS[view.sortKey];
	return entries
		.map((entry) => ({
			entry,
			value: getSortValue(entry),
			title: entry[0].searchText.replace(/^(?:the|an?) /, ""),
		}))
		.sort(
			(first, second) =>
				direction * (first.value - second.value) ||
				titleDirection * compareStrings(first.title, second.title),
		)
		.map(({ entry }) => entry);
};

/**
 * Filters and sorts a library. Each returned entry holds only the copies that match `view`,
 * so a bulk action on a filtered list never touches a copy that the filter hides.
 */
export const applyLibraryView = (
	libraries: RowList<LibraryItem>[],
	view: LibraryView,
	tags: ServiceTag[],
): LibraryEntry[] => {
	const selectedTags = tags.filter((tag) => tag.label === view.tagLabel);
	const matchesStatus = STATUS_PREDICATES[view.status];
	const matchesView = (item: LibraryItem): boolean =>
		matchesStatus(item) &&
		(view.serviceId === null || item.serviceId === view.serviceId) &&
		(view.tagLabel === null ||
			selectedTags.some((tag) => tag.serviceId === item.serviceId && item.tagIds.includes(tag.id)));
	const index = mergeLibraries(
		libraries.map((library) => ({ ...library, items: library.items.filter(matchesView) })),
	);
	return sortEntries([...index.values()], view);
};

export const searchEntries = (entries: LibraryEntry[], query: string): LibraryEntry[] => {
	if (query.trim() === "") {
		return entries;
	}
	const matchesQuery = createSearchMatcher(query);
	return entries.filter((entry) => entry.some((item) => matchesQuery(item.searchText)));
};
