import type { CalendarEvent } from "@reelhand/models/calendar";
import { getDownloadPercent, isDownloadBlocked } from "@reelhand/models/downloads";
import { mergeLibraries } from "@reelhand/models/library";
import type { Problem } from "@reelhand/models/problems";
import type { Service, ServiceHealth } from "@reelhand/models/service";
import { TITLE_KINDS } from "@reelhand/models/title";
import { createDownloadsQuery, type DownloadList } from "@reelhand/state/downloads/queries";
import { createLibraryQueries } from "@reelhand/state/library/queries";
import {
	type CompositeQuery,
	mapCompositeQuery,
	readLoadedData,
} from "@reelhand/state/query/descriptor";
import { createProblemsQuery } from "@reelhand/state/server/problems";
import { t } from "@reelhand/translations";
import { describeProblem } from "@reelhand/ui/describe-server";
import { formatLongDay } from "@reelhand/ui/format-time";
import { createUpcomingQuery } from "../upcoming";
import type { StatusIntent } from "./names";

export type SentenceContext = { services: Service[]; healthList: ServiceHealth[]; now: number };

const describeDownloads = ({ items, downloaderQueues }: DownloadList): string => {
	const count = items.length;
	const blockedCount = items.filter(isDownloadBlocked).length;
	const activeDownload = items.find((download) => download.state === "downloading");
	if (count === 0) {
		return t("companion.downloads.none");
	}
	const total = t("downloads.count", { count });
	if (blockedCount > 0) {
		return t("companion.downloads.blocked", { total, count: blockedCount });
	}
	if (downloaderQueues.some((queue) => queue.isPaused)) {
		return t("companion.downloads.paused", { total });
	}
	return activeDownload
		? t("companion.downloads.active", {
				total,
				name: activeDownload.title?.name ?? activeDownload.name,
				percent: Math.floor(getDownloadPercent(activeDownload)),
			})
		: t("companion.downloads.waiting", { total });
};

const describeNextRelease = (event: CalendarEvent | undefined): string =>
	// The date is absolute, because Siri may speak the sentence on a later day.
	event
		? t("companion.upcoming.next", { name: event.title.name, day: formatLongDay(event.day) })
		: t("companion.upcoming.none");

export const createLibraryCountsQuery = (services: Service[]): CompositeQuery<string[]> => ({
	queries: TITLE_KINDS.flatMap((kind) => createLibraryQueries(services, kind)),
	select: (read) =>
		TITLE_KINDS.flatMap((kind) => {
			const libraries = readLoadedData(read, createLibraryQueries(services, kind));
			return libraries.length > 0
				? [t(`values.titleCount.${kind}`, { count: mergeLibraries(libraries).size })]
				: [];
		}),
});

const describeLibrary = ([first, second]: string[]): string =>
	second
		? t("companion.library.both", { first, second })
		: t("companion.library.single", { first });

const describeProblems = (problems: Problem[]): string =>
	problems[0]
		? t("companion.server.problems", {
				count: problems.length,
				first: describeProblem(problems[0]).title,
			})
		: t("server.allWell");

const SENTENCE_QUERY_FACTORIES: Record<
	StatusIntent,
	(context: SentenceContext) => CompositeQuery<string>
> = {
	downloads: ({ services }) => mapCompositeQuery(createDownloadsQuery(services), describeDownloads),
	upcoming: ({ services, now }) =>
		mapCompositeQuery(createUpcomingQuery(services, now), ({ items }) =>
			describeNextRelease(items[0]),
		),
	library: ({ services }) => mapCompositeQuery(createLibraryCountsQuery(services), describeLibrary),
	server: ({ services, healthList }) =>
		mapCompositeQuery(createProblemsQuery(services, healthList), describeProblems),
};

/** Answers a status intent in one sentence. Missing data is never worded as an empty list. */
export const createSentenceQuery = (
	intent: StatusIntent,
	context: SentenceContext,
): CompositeQuery<string> => {
	const { queries, select } = SENTENCE_QUERY_FACTORIES[intent](context);
	return {
		queries,
		select: (read) => {
			if (queries.length === 0) {
				return t("companion.noService");
			}
			return readLoadedData(read, queries).length > 0 ? select(read) : t("companion.noData");
		},
	};
};
