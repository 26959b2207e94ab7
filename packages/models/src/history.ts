import { deduplicateBy, groupBy } from "./collections";
import type { EpisodeNumber } from "./library";
import type { TitleSummary } from "./title";

export type HistoryEventType =
	"grabbed" | "imported" | "completed" | "failed" | "deleted" | "renamed" | "ignored" | "other";

export type HistoryEvent = {
	serviceId: string;
	id: string;
	type: HistoryEventType;
	occurredAt: number;
	name: string;
	title: TitleSummary | null;
	episode: EpisodeNumber | null;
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
		events,
		hasNextPage: unfinishedPages.length > 0,
		loadedPageCount: Math.max(0, ...pageGroups.map((group) => group.length)),
	};
};
