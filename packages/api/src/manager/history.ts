import type { HistoryEvent, HistoryEventType, HistoryPage } from "@reelhand/models/history";
import { foldPackEvents } from "@reelhand/models/history";
import type { Service } from "@reelhand/models/service";
import { getTitleKind } from "@reelhand/models/title";
import type { ReadConnection } from "../http/connection";
import { HISTORY_PAGE_SIZE } from "../paging";
import {
	mapRows,
	readArray,
	readMapped,
	readNumber,
	readPositiveNumber,
	readRecord,
	readRedactedString,
	readTimestamp,
	type WireRecord,
} from "../wire";
import { getManagerConfig } from "./config";
import { fetchManagerJson, fetchManagerPage } from "./requests";
import { mapTitleSummary, readEpisodeNumber, readQualityName } from "./title-mapping";

const MAX_TITLE_EVENT_COUNT = 20;

const EVENT_TYPES: Record<string, HistoryEventType> = {
	grabbed: "grabbed",
	downloadFolderImported: "imported",
	movieFolderImported: "imported",
	seriesFolderImported: "imported",
	downloadFailed: "failed",
	movieFileDeleted: "deleted",
	episodeFileDeleted: "deleted",
	movieFileRenamed: "renamed",
	episodeFileRenamed: "renamed",
	downloadIgnored: "ignored",
};

const mapHistoryEvent = (service: Service, row: WireRecord): HistoryEvent | null => {
	const id = readNumber(row.id);
	const occurredAt = readTimestamp(row.date);
	if (id === null || occurredAt === null) {
		return null;
	}
	// The other fields of `data` hold indexer URLs with API keys.
	const { size, message } = readRecord(row.data);
	const type = readMapped(row.eventType, EVENT_TYPES) ?? "other";
	return {
		serviceId: service.id,
		id: String(id),
		type,
		occurredAt,
		name: readRedactedString(row.sourceTitle) ?? "",
		title: mapTitleSummary(service, row[getTitleKind(service)]),
		episodes: readArray([row.episode], readEpisodeNumber),
		quality: readQualityName(row),
		sizeBytes: readPositiveNumber(size),
		failureMessage: type === "failed" ? readRedactedString(message) : null,
		canRetry: false,
	};
};

export const fetchManagerHistory = async (
	connection: ReadConnection,
	pageNumber: number,
): Promise<HistoryPage> => {
	const { service } = connection;
	const query = {
		...getManagerConfig(service).titleIncludes,
		page: pageNumber,
		pageSize: HISTORY_PAGE_SIZE,
		sortKey: "date",
		sortDirection: "descending",
	};
	const page = await fetchManagerPage(connection, "history", query, "lookup");
	return {
		serviceId: service.id,
		events: mapRows(page.rows, (row) => mapHistoryEvent(service, row)).items,
		hasNextPage: pageNumber * HISTORY_PAGE_SIZE < page.totalCount,
	};
};

/** Returns the title's most recent events, newest first. */
export const fetchTitleHistory = async (
	connection: ReadConnection,
	remoteId: number,
): Promise<HistoryEvent[]> => {
	const { kind, idField } = getManagerConfig(connection.service);
	const rows = await fetchManagerJson(
		connection,
		`history/${kind}`,
		{ [idField]: remoteId },
		"lookup",
	);
	return foldPackEvents(mapRows(rows, (row) => mapHistoryEvent(connection.service, row)).items)
		.sort((first, second) => second.occurredAt - first.occurredAt)
		.slice(0, MAX_TITLE_EVENT_COUNT);
};
