import { fetchEpisodes } from "@reelhand/api/manager/episodes";
import { fetchTitleHistory } from "@reelhand/api/manager/history";
import { fetchTitleCopy } from "@reelhand/api/manager/library";
import { lookUpTitleById } from "@reelhand/api/manager/lookup";
import { fetchReleases } from "@reelhand/api/manager/releases";
import type { RowList } from "@reelhand/models/collections";
import type { HistoryEvent } from "@reelhand/models/history";
import type { Episode, TitleCopy } from "@reelhand/models/library";
import type { Release, SearchScope } from "@reelhand/models/release";
import type { CopyRef, Title, TitleRef } from "@reelhand/models/title";
import { DAY_MS, SECOND_MS } from "@reelhand/models/units";
import { createLibraryItemUpdate } from "../library/queries";
import type { ServiceQuery } from "../query/descriptor";

export const createCopyQuery = (
	serviceId: string,
	title: TitleRef,
): ServiceQuery<TitleCopy | null> => ({
	serviceId,
	key: ["copy", title.externalId],
	fetch: (connection) => fetchTitleCopy(connection, title.externalId),
	persistence: "evictable",
	// Sonarr computes the statistics of its whole library for this request.
	minRefreshIntervalMs: 30 * SECOND_MS,
	onFetched: (runtime, copy) =>
		createLibraryItemUpdate(serviceId, title, copy?.item ?? null)(runtime).commit(),
});

export const createTitleLookupQuery = (
	serviceId: string,
	externalId: number,
): ServiceQuery<Title | null> => ({
	serviceId,
	key: ["title", externalId],
	fetch: (connection) => lookUpTitleById(connection, externalId),
	persistence: "evictable",
	minRefreshIntervalMs: DAY_MS,
});

export const createTitleHistoryQuery = ({
	serviceId,
	remoteId,
}: CopyRef): ServiceQuery<HistoryEvent[]> => ({
	serviceId,
	key: ["titleHistory", remoteId],
	fetch: (connection) => fetchTitleHistory(connection, remoteId),
	persistence: "evictable",
	minRefreshIntervalMs: 30 * SECOND_MS,
});

export const createEpisodesQuery = (
	{ serviceId, remoteId }: CopyRef,
	seasonNumber: number,
): ServiceQuery<RowList<Episode>> => ({
	serviceId,
	key: ["episodes", remoteId, seasonNumber],
	fetch: (connection) => fetchEpisodes(connection, remoteId, seasonNumber),
	persistence: "evictable",
	minRefreshIntervalMs: 30 * SECOND_MS,
});

/** Never persisted or polled: a release's guid can hold an indexer key, and each search uses indexer quota. */
export const createReleasesQuery = (
	serviceId: string,
	scope: SearchScope,
): ServiceQuery<Release[]> => ({
	serviceId,
	key: ["releases", ...Object.values(scope)],
	fetch: (connection) => fetchReleases(connection, scope),
	persistence: "none",
	minRefreshIntervalMs: Number.POSITIVE_INFINITY,
	gcTimeMs: 0,
});
