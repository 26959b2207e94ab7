import { deduplicateBy, groupBy } from "./collections";
import type { EpisodeNumber } from "./library";
import { compareEpisodeNumbers } from "./library";
import type { TitleSummary } from "./title";
import { MINUTE_MS } from "./units";

export type HistoryEventType =
	"grabbed" | "imported" | "completed" | "failed" | "deleted" | "renamed" | "ignored" | "other";

export type HistoryEvent = {
	serviceId: string;
	id: string;
	type: HistoryEventType;
	occurredAt: number;
	name: string;
	title: TitleSummary | null;
	episodes: EpisodeNumber[];
	quality: string | null;
	sizeBytes: number | null;
	failureMessage: string | null;
	canRetry: boolean;
};

export type HistoryPage = { serviceId: string; events: HistoryEvent[]; hasNextPage: boolean };

export type MergedHistory = {
	events: HistoryEvent[];
	hasNextPage: boolean;
	loadedPageCount: number;
};

export const getHistoryEventKey = (event: HistoryEvent): string => `${event.serviceId}:${event.id}`;

/** Sonarr records a season pack's grab once per episode, each time with the size of the whole pack. */
export const foldPackEvents = (events: HistoryEvent[]): HistoryEvent[] => {
	const getGroupKey = (event: HistoryEvent): string =>
		event.type === "grabbed"
			? `${event.serviceId}:${event.name}:${Math.floor(event.occurredAt / MINUTE_MS)}`
			: getHistoryEventKey(event);
	return Array.from(groupBy(events, getGroupKey).values(), (group) => ({
		...group[0],
		episodes: group.flatMap((event) => event.episodes).sort(compareEpisodeNumbers),
	}));
};

/**
 * Merges `pages`, which are in page order per service, newest event first. The result stops at the
 * last loaded event of any service that has more pages, so loading more only ever appends.
 */
export const mergeHistoryPages = (pages: HistoryPage[]): MergedHistory => {
	const pageGroups = [...groupBy(pages, (page) => page.serviceId).values()];
	const unfinishedPages = pageGroups
		.map((group) => group.at(-1))
		.filter((page) => page?.hasNextPage);
	const cutoffTime = Math.max(
		0,
		...unfinishedPages.map((page) => page?.events.at(-1)?.occurredAt ?? 0),
	);
	const events = deduplicateBy(
		pages.flatMap((page) => page.events),
		getHistoryEventKey,
	)
		.filter((event) => event.occurredAt >= cutoffTime)
		.sort((first, second) => second.occurredAt - first.occurredAt);
	return {
		events: foldPackEvents(events),
		hasNextPage: unfinishedPages.length > 0,
		loadedPageCount: Math.max(0, ...pageGroups.map((group) => group.length)),
	};
};
