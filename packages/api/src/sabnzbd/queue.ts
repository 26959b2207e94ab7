import { deduplicateBy } from "@reelhand/models/collections";
import {
	type DownloaderJob,
	type DownloaderQueue,
	type DownloaderWarning,
	type DownloadState,
	JOB_PRIORITIES,
} from "@reelhand/models/downloader";
import { GIBIBYTE, KIBIBYTE, MEBIBYTE, SECOND_MS } from "@reelhand/models/units";
import { parseDurationSeconds } from "../duration";
import type { ReadConnection } from "../http/connection";
import { fetchAllRows, type ListPage, PAGE_SIZE } from "../paging";
import {
	mapRows,
	readArray,
	readEnum,
	readMapped,
	readNumber,
	readPositiveNumber,
	readRecord,
	readRedactedString,
	readString,
	requireArray,
	requireValue,
	type WireRecord,
} from "../wire";
import { fetchPostProcessingJobs } from "./history";
import { fetchSabnzbdJson } from "./protocol";

const JOB_STATES: Record<string, DownloadState> = {
	Downloading: "downloading",
	// Additional repair blocks are downloaded like any other job.
	Fetching: "downloading",
	Queued: "queued",
	Paused: "paused",
	Grabbing: "fetching",
	Propagating: "delayed",
	Checking: "verifying",
};

const readCategory = (value: unknown): string | null =>
	value === "*" || value === "None" ? null : readString(value);

const readScaledNumber = (value: unknown, unit: number): number =>
	Math.round((readNumber(value) ?? 0) * unit);

const mapJob = (row: WireRecord): DownloaderJob | null => {
	const id = readString(row.nzo_id);
	if (!id) {
		return null;
	}
	return {
		id,
		name: readRedactedString(row.filename) ?? id,
		sizeBytes: readScaledNumber(row.mb, MEBIBYTE),
		remainingBytes: readScaledNumber(row.mbleft, MEBIBYTE),
		secondsLeft: parseDurationSeconds(row.timeleft),
		reportedState: readMapped(row.status, JOB_STATES) ?? "other",
		priority: readEnum(readString(row.priority)?.toLowerCase(), JOB_PRIORITIES) ?? "normal",
		category: readCategory(row.cat),
	};
};

/** Uses `mode=queue`, because `mode=version` succeeds with a wrong key. */
export const fetchSabnzbdVersion = async (connection: ReadConnection): Promise<string> => {
	const { queue } = await fetchSabnzbdJson(connection, { mode: "queue", limit: 1 });
	return requireValue(readString(readRecord(queue).version));
};

export const fetchDownloaderQueue = async (
	connection: ReadConnection,
): Promise<DownloaderQueue> => {
	// Every page repeats the queue's totals, so the most recent page supplies them.
	let summary: WireRecord = {};
	const fetchPage = async (pageNumber: number): Promise<ListPage> => {
		const { queue } = await fetchSabnzbdJson(connection, {
			mode: "queue",
			start: (pageNumber - 1) * PAGE_SIZE,
			limit: PAGE_SIZE,
		});
		summary = readRecord(queue);
		// `noofslots_total` is not the total: it omits paused jobs.
		return {
			pageNumber,
			totalCount: requireValue(readNumber(summary.noofslots)),
			rows: requireArray(summary.slots),
		};
	};
	const [rows, postProcessingJobs] = await Promise.all([
		fetchAllRows({ fetchPage, idField: "nzo_id" }),
		fetchPostProcessingJobs(connection),
	]);
	const [pauseMinutes = 0, pauseSeconds = 0] = (readString(summary.pause_int) ?? "")
		.split(":")
		.map(Number);
	return {
		...mapRows(rows, mapJob),
		serviceId: connection.service.id,
		postProcessingJobs,
		isPaused: summary.paused === true,
		pauseSecondsLeft: readPositiveNumber(pauseMinutes * 60 + pauseSeconds),
		bytesPerSecond: readScaledNumber(summary.kbpersec, KIBIBYTE),
		limitBytesPerSecond: readPositiveNumber(summary.speedlimit_abs),
		secondsLeft: parseDurationSeconds(summary.timeleft),
		freeBytes:
			readNumber(summary.diskspace1) === null
				? null
				: readScaledNumber(summary.diskspace1, GIBIBYTE),
		warningCount: readNumber(summary.have_warnings) ?? 0,
	};
};

/** Returns the named categories, without the default one. */
export const fetchCategories = async (connection: ReadConnection): Promise<string[]> => {
	const { categories } = await fetchSabnzbdJson(connection, { mode: "get_cats" });
	return readArray(requireArray(categories), readCategory);
};

/** Returns each distinct warning once, newest first. */
export const fetchWarnings = async (connection: ReadConnection): Promise<DownloaderWarning[]> => {
	const body = await fetchSabnzbdJson(connection, { mode: "warnings" });
	const warnings = mapRows(body.warnings, (row) => {
		const text = readRedactedString(row.text)
			?.replace(/<br ?\/?>/g, " ")
			.trim();
		return text ? { text, loggedAt: readScaledNumber(row.time, SECOND_MS) } : null;
	});
	return deduplicateBy(warnings.items.reverse(), (warning) => warning.text);
};
