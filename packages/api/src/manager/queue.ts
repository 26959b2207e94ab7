import { isDefined, type RowList } from "@reelhand/models/collections";
import type { DownloadState } from "@reelhand/models/downloader";
import type { ManagerQueueRow, QueueRemovalOptions } from "@reelhand/models/downloads";
import type { Service } from "@reelhand/models/service";
import { getTitleKind } from "@reelhand/models/title";
import { parseDurationSeconds } from "../duration";
import type { ReadConnection, WriteConnection } from "../http/connection";
import {
	mapRows,
	readArray,
	readEnum,
	readMapped,
	readNumber,
	readRecord,
	readRedactedString,
	readString,
	type WireRecord,
} from "../wire";
import { getManagerConfig } from "./config";
import { fetchAllManagerRows, sendManagerWrite } from "./requests";
import { mapTitleSummary, readEpisodeNumber, readQualityName } from "./title-mapping";

const STATES_BY_STATUS: Record<string, DownloadState> = {
	downloading: "downloading",
	queued: "queued",
	paused: "paused",
	completed: "importing",
	delay: "delayed",
	fallback: "delayed",
	failed: "failed",
	warning: "blocked",
	downloadClientUnavailable: "blocked",
};

const readDownloadState = (row: WireRecord): DownloadState => {
	if (readEnum(row.trackedDownloadState, ["failed", "failedPending"])) {
		return "failed";
	}
	const hasWarning = readEnum(row.trackedDownloadStatus, ["warning", "error"]) !== null;
	if (row.trackedDownloadState === "importBlocked" || (row.status === "completed" && hasWarning)) {
		return "blocked";
	}
	return readMapped(row.status, STATES_BY_STATUS) ?? "other";
};

const readStatusMessages = (row: WireRecord): string[] => {
	// An entry's title is a file name if it has messages, and is the message itself otherwise.
	const messages = readArray(row.statusMessages, readRecord).flatMap((entry) => {
		const entryMessages = readArray(entry.messages, readRedactedString);
		return entryMessages.length > 0 ? entryMessages : [readRedactedString(entry.title)];
	});
	return [...new Set([readRedactedString(row.errorMessage), ...messages].filter(isDefined))];
};

const mapQueueRow = (service: Service, row: WireRecord): ManagerQueueRow | null => {
	const id = readNumber(row.id);
	const title = mapTitleSummary(service, row[getTitleKind(service)]);
	const name = readRedactedString(row.title) ?? title?.name;
	if (id === null || !name) {
		return null;
	}
	return {
		serviceId: service.id,
		id,
		name,
		title,
		downloadId: readString(row.downloadId),
		episode: readEpisodeNumber(row.episode),
		quality: readQualityName(row),
		sizeBytes: readNumber(row.size) ?? 0,
		remainingBytes: readNumber(row.sizeleft) ?? 0,
		secondsLeft: parseDurationSeconds(row.timeleft),
		state: readDownloadState(row),
		messages: readStatusMessages(row),
	};
};

export const fetchManagerQueue = async (
	connection: ReadConnection,
): Promise<RowList<ManagerQueueRow>> => {
	const { titleIncludes, queueIncludes } = getManagerConfig(connection.service);
	// The default order is by time left, which moves rows between pages from one request to the next.
	const rows = await fetchAllManagerRows(connection, "queue", {
		...titleIncludes,
		...queueIncludes,
		sortKey: "added",
		sortDirection: "ascending",
	});
	return mapRows(rows, (row) => mapQueueRow(connection.service, row));
};

/** With `blocklist` set, the manager searches for a replacement and by default deletes the data. */
export const removeQueueRow = async (
	connection: WriteConnection,
	rowId: number,
	options: QueueRemovalOptions,
): Promise<void> => {
	// `removeFromClient` defaults to true and deletes the data, so it is always sent.
	const query = {
		removeFromClient: options.deleteData,
		blocklist: options.blocklist,
		skipRedownload: !options.blocklist,
	};
	await sendManagerWrite(connection, "DELETE", `queue/${rowId}`, { query });
};

export const startDelayedDownload = async (
	connection: WriteConnection,
	rowId: number,
): Promise<void> => {
	await sendManagerWrite(connection, "POST", `queue/grab/${rowId}`);
};
