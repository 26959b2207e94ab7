import type { DownloaderJob, DownloadState } from "@reelhand/models/downloader";
import type { HistoryEvent, HistoryEventType, HistoryPage } from "@reelhand/models/history";
import { SECOND_MS } from "@reelhand/models/units";
import type { ReadConnection } from "../http/connection";
import { HISTORY_PAGE_SIZE } from "../paging";
import {
	mapRows,
	readMapped,
	readNumber,
	readPositiveNumber,
	readRecord,
	readRedactedString,
	readString,
	type WireRecord,
} from "../wire";
import { fetchSabnzbdJson } from "./protocol";

const POST_PROCESSING_STATES: Record<string, DownloadState> = {
	Queued: "finishing",
	QuickCheck: "verifying",
	Verifying: "verifying",
	Repairing: "repairing",
	Extracting: "unpacking",
	Moving: "finishing",
	Running: "finishing",
};

const FINAL_EVENT_TYPES: Record<string, HistoryEventType> = {
	Completed: "completed",
	Failed: "failed",
};

const POST_PROCESSING_ROW_LIMITS = [10, 1000];

const mapPostProcessingJob = (row: WireRecord): DownloaderJob | null => {
	const id = readString(row.nzo_id);
	const reportedState = readMapped(row.status, POST_PROCESSING_STATES);
	if (!id || !reportedState) {
		return null;
	}
	return {
		id,
		reportedState,
		name: readRedactedString(row.name) ?? id,
		sizeBytes: readNumber(row.bytes) ?? 0,
		remainingBytes: 0,
		secondsLeft: null,
		priority: "normal",
		category: null,
	};
};

/** SABnzbd lists these jobs at the top of its history, so a short page usually holds them all. */
export const fetchPostProcessingJobs = async (
	connection: ReadConnection,
): Promise<DownloaderJob[]> => {
	let jobs: DownloaderJob[] = [];
	for (const limit of POST_PROCESSING_ROW_LIMITS) {
		const { history } = await fetchSabnzbdJson(connection, { mode: "history", start: 0, limit });
		jobs = mapRows(readRecord(history).slots, mapPostProcessingJob).items;
		if (jobs.length < limit) {
			break;
		}
	}
	return jobs;
};

const mapFinishedJob = (serviceId: string, row: WireRecord): HistoryEvent | null => {
	const id = readString(row.nzo_id);
	if (!id || readMapped(row.status, POST_PROCESSING_STATES)) {
		return null;
	}
	return {
		serviceId,
		id,
		type: readMapped(row.status, FINAL_EVENT_TYPES) ?? "other",
		occurredAt: (readNumber(row.completed) ?? 0) * SECOND_MS,
		name: readRedactedString(row.name) ?? id,
		title: null,
		episodes: [],
		quality: null,
		sizeBytes: readPositiveNumber(row.bytes),
		failureMessage: readRedactedString(row.fail_message),
		// 0 or 1 on SABnzbd 3, a boolean on SABnzbd 5.
		canRetry: row.retry === true || row.retry === 1,
	};
};

export const fetchDownloaderHistory = async (
	connection: ReadConnection,
	pageNumber: number,
): Promise<HistoryPage> => {
	const serviceId = connection.service.id;
	const { history } = await fetchSabnzbdJson(connection, {
		mode: "history",
		start: (pageNumber - 1) * HISTORY_PAGE_SIZE,
		limit: HISTORY_PAGE_SIZE,
	});
	const { slots, noofslots } = readRecord(history);
	return {
		serviceId,
		events: mapRows(slots, (row) => mapFinishedJob(serviceId, row)).items,
		hasNextPage: pageNumber * HISTORY_PAGE_SIZE < (readNumber(noofslots) ?? 0),
	};
};
