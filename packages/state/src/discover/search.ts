import { lookUpTitles } from "@reelhand/api/manager/lookup";
import type { LibraryIndex } from "@reelhand/models/library";
import { searchEntries } from "@reelhand/models/library-view";
import { createSearchMatcher, normalizeSearchText } from "@reelhand/models/search-text";
import { STARTER_PICKS } from "@reelhand/models/starter-picks";
import type { Title, TitleKind, TitleSummary } from "@reelhand/models/title";
import { useEffect, useMemo, useState } from "react";
import type { ServiceQuery } from "../query/descriptor";
import { useServiceQuery } from "../query/hooks";
import { isAnyLoading, type QueryStatus } from "../query/status";
import { useLookupManager } from "../titles/details";

const LOOKUP_DEBOUNCE_MS = 300;
export const MAX_SEARCH_LENGTH = 200;

export const createSearchQuery = (serviceId: string, term: string): ServiceQuery<Title[]> => ({
	serviceId,
	key: ["search", term],
	fetch: (connection) => lookUpTitles(connection, term),
	persistence: "none",
	minRefreshIntervalMs: Number.POSITIVE_INFINITY,
});

const useDebouncedValue = <Value>(value: Value, delayMs: number): Value | undefined => {
	const [debouncedValue, setDebouncedValue] = useState<Value>();
	useEffect(() => {
		const timer = setTimeout(() => setDebouncedValue(value), delayMs);
		return () => clearTimeout(timer);
	}, [value, delayMs]);
	return debouncedValue;
};

export type SearchResults = {
	libraryMatches: TitleSummary[];
	/** Lookup results other than `libraryMatches`. */
	lookupMatches: Title[];
	isSearching: boolean;
	statuses: QueryStatus[];
};

/** The lookup is keyed by its term, so a late response for an earlier term is never shown. */
export const useTitleSearch = (
	kind: TitleKind,
	index: LibraryIndex,
	term: string,
): SearchResults => {
	const manager = useLookupManager(kind);
	const isTyping = useDebouncedValue(term, LOOKUP_DEBOUNCE_MS) !== term;
	const { data: titles = [], statuses } = useServiceQuery(
		manager && !isTyping ? createSearchQuery(manager.id, term) : null,
	);
	// Among titles that all contain the term, the shortest is the closest match.
	const libraryMatches = useMemo(
		() =>
			searchEntries([...index.values()], term)
				.map((entry) => entry[0])
				.sort((first, second) => first.searchText.length - second.searchText.length),
		[index, term],
	);
	const matchesTerm = createSearchMatcher(term);
	const otherTitles = manager
		? titles
		: STARTER_PICKS[kind].filter((pick) => matchesTerm(normalizeSearchText(pick.name)));
	const matchedIds = new Set(libraryMatches.map((title) => title.externalId));
	return {
		libraryMatches,
		lookupMatches: otherTitles.filter((title) => !matchedIds.has(title.externalId)),
		isSearching: manager !== undefined && (isTyping || isAnyLoading(statuses)),
		statuses,
	};
};
