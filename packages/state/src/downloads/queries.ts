import { fetchManagerHistory } from "@reelhand/api/manager/history";
import { fetchImportCandidates } from "@reelhand/api/manager/manual-import";
import { fetchManagerQueue } from "@reelhand/api/manager/queue";
import { fetchWanted } from "@reelhand/api/manager/wanted";
import { fetchDownloaderHistory } from "@reelhand/api/sabnzbd/history";
import { fetchCategories, fetchDownloaderQueue, fetchWarnings } from "@reelhand/api/sabnzbd/queue";
import {
	concatenateRowLists,
	deduplicateBy,
	type RowList,
	sumBy,
} from "@reelhand/models/collections";
import type { DownloaderQueue, DownloaderWarning } from "@reelhand/models/downloader";
import {
	type Download,
	type ImportCandidate,
	joinDownloads,
	type ManagerQueueRow,
} from "@reelhand/models/downloads";
import { type HistoryPage, type MergedHistory, mergeHistoryPages } from "@reelhand/models/history";
import {
	filterServices,
	MANAGER_TYPES,
	type Service,
	type ServiceType,
} from "@reelhand/models/service";
import { MINUTE_MS, SECOND_MS } from "@reelhand/models/units";
import type { WantedItem, WantedList } from "@reelhand/models/wanted";
import { reloadQuery } from "../query/cache-access";
import {
	type CompositeQuery,
	combineQueries,
	getCacheKey,
	readLoadedData,
	type ServiceQuery,
} from "../query/descriptor";
import type { Runtime } from "../runtime";
import { createCopyQuery } from "../titles/queries";

export const DOWNLOAD_SERVICE_TYPES: readonly ServiceType[] = ["downloader", ...MANAGER_TYPES];

export const createDownloaderQueueQuery = (serviceId: string): ServiceQuery<DownloaderQueue> => ({
	serviceId,
	key: ["queue"],
	fetch: fetchDownloaderQueue,
	persistence: "permanent",
});

const MAX_RELOADED_TITLE_COUNT = 3;

/** A title that has left the queue has probably gained a file, which the saved library does not know yet. */
const reloadFinishedTitles = (
	runtime: Runtime,
	queue: RowList<ManagerQueueRow>,
	previousQueue: RowList<ManagerQueueRow> | undefined,
): void => {
	const rowIds = new Set(queue.items.map((row) => row.id));
	const copyQueries = (previousQueue?.items ?? []).flatMap(({ id, serviceId, title }) =>
		title && !rowIds.has(id) ? [createCopyQuery(serviceId, title)] : [],
	);
	for (const query of deduplicateBy(copyQueries, getCacheKey).slice(0, MAX_RELOADED_TITLE_COUNT)) {
		void reloadQuery(runtime, query);
	}
};

export const createManagerQueueQuery = (
	serviceId: string,
): ServiceQuery<RowList<ManagerQueueRow>> => ({
	serviceId,
	key: ["queue"],
	fetch: fetchManagerQueue,
	onFetched: reloadFinishedTitles,
	persistence: "permanent",
});

export type DownloadList = RowList<Download> & { downloaderQueues: DownloaderQueue[] };

export const createDownloadsQuery = (services: Service[]): CompositeQuery<DownloadList> => {
	const downloaderQueries = filterServices(services, ["downloader"]).map(({ id }) =>
		createDownloaderQueueQuery(id),
	);
	const managerQueries = filterServices(services, MANAGER_TYPES).map(({ id }) =>
		createManagerQueueQuery(id),
	);
	return {
		queries: [...downloaderQueries, ...managerQueries],
		select: (read) => {
			const downloaderQueues = readLoadedData(read, downloaderQueries);
			const managerQueues = readLoadedData(read, managerQueries);
			return {
				downloaderQueues,
				items: joinDownloads(downloaderQueues, managerQueues),
				skippedCount: sumBy([...downloaderQueues, ...managerQueues], (queue) => queue.skippedCount),
			};
		},
	};
};

export const createCategoriesQuery = (serviceId: string): ServiceQuery<string[]> => ({
	serviceId,
	key: ["categories"],
	fetch: fetchCategories,
	persistence: "permanent",
	minRefreshIntervalMs: 15 * MINUTE_MS,
});

export const createWarningsQuery = (serviceId: string): ServiceQuery<DownloaderWarning[]> => ({
	serviceId,
	key: ["warnings"],
	fetch: fetchWarnings,
	persistence: "permanent",
	minRefreshIntervalMs: 30 * SECOND_MS,
});

export const createImportCandidatesQuery = (
	serviceId: string,
	downloadId: string,
): ServiceQuery<ImportCandidate[]> => ({
	serviceId,
	key: ["importCandidates", downloadId],
	fetch: (connection) => fetchImportCandidates(connection, downloadId),
	persistence: "none",
	minRefreshIntervalMs: Number.POSITIVE_INFINITY,
	gcTimeMs: 0,
});

const createHistoryPageQuery = (
	service: Service,
	pageNumber: number,
): ServiceQuery<HistoryPage> => ({
	serviceId: service.id,
	key: ["history", pageNumber],
	fetch: (connection) =>
		(service.type === "downloader" ? fetchDownloaderHistory : fetchManagerHistory)(
			connection,
			pageNumber,
		),
	persistence: pageNumber === 1 ? "permanent" : "evictable",
	minRefreshIntervalMs: 30 * SECOND_MS,
});

/** Loads the first `pageCount` pages of each service's history. */
export const createHistoryQuery = (
	services: Service[],
	pageCount: number,
): CompositeQuery<MergedHistory> =>
	combineQueries(
		services.flatMap((service) =>
			Array.from({ length: pageCount }, (_, index) => createHistoryPageQuery(service, index + 1)),
		),
		mergeHistoryPages,
	);

export const createWantedQuery = (
	services: Service[],
	list: WantedList,
): CompositeQuery<RowList<WantedItem>> =>
	combineQueries(
		filterServices(services, MANAGER_TYPES).map(
			({ id }): ServiceQuery<RowList<WantedItem>> => ({
				serviceId: id,
				key: ["wanted", list],
				fetch: (connection) => fetchWanted(connection, list),
				persistence: "permanent",
				minRefreshIntervalMs: 5 * MINUTE_MS,
			}),
		),
		concatenateRowLists,
	);
