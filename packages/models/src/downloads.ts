import { deduplicateBy, groupBy, isDefined, type NonEmptyArray, type RowList } from "./collections";
import {
	type DownloaderJob,
	type DownloaderQueue,
	type DownloadState,
	resolveJobStates,
} from "./downloader";
import { compareEpisodeNumbers, type EpisodeNumber } from "./library";
import type { CopyRef, TitleSummary } from "./title";
import { calculatePercent } from "./units";

/** One row of a manager's queue. A season pack has one row per episode. */
export type ManagerQueueRow = {
	serviceId: string;
	id: number;
	/** The download client's id for the job; absent while a release is delayed. */
	downloadId: string | null;
	name: string;
	title: TitleSummary | null;
	episode: EpisodeNumber | null;
	quality: string | null;
	sizeBytes: number;
	remainingBytes: number;
	secondsLeft: number | null;
	state: DownloadState;
	messages: string[];
};

/** One download, as its downloader and its managers together report it. */
export type Download = Pick<
	ManagerQueueRow,
	| "name"
	| "title"
	| "quality"
	| "sizeBytes"
	| "remainingBytes"
	| "secondsLeft"
	| "state"
	| "messages"
> & {
	key: string;
	episodes: EpisodeNumber[];
	bytesPerSecond: number | null;
	/** Every service that reports this download. */
	serviceIds: string[];
	/** Set while the job is in a downloader's queue and can be controlled there. */
	queuedJob:
		| (Pick<DownloaderJob, "id" | "priority" | "category" | "reportedState"> & {
				serviceId: string;
		  })
		| null;
	/** One of the manager's rows. Removing it removes a whole season pack. */
	managerRow: Pick<ManagerQueueRow, "serviceId" | "id" | "downloadId"> | null;
};

export const isDownloadBlocked = ({ state }: { state: DownloadState }): boolean =>
	state === "blocked" || state === "failed";

export const getDownloadPercent = (download: Download): number =>
	calculatePercent(download.sizeBytes - download.remainingBytes, download.sizeBytes);

const combineManagerRows = (key: string, rows: NonEmptyArray<ManagerQueueRow>): Download => {
	// Managers that share a download category list each other's jobs as unknown titles.
	const { serviceId } = rows.find((row) => row.title) ?? rows[0];
	const ownerRows = rows.filter((row) => row.serviceId === serviceId);
	const row = ownerRows.find(isDownloadBlocked) ?? ownerRows[0] ?? rows[0];
	return {
		key,
		name: row.name,
		title: row.title,
		quality: row.quality,
		// Each row of a season pack carries the size of the whole pack.
		sizeBytes: row.sizeBytes,
		remainingBytes: row.remainingBytes,
		secondsLeft: row.secondsLeft,
		state: row.state,
		messages: [...new Set(ownerRows.flatMap(({ messages }) => messages))],
		episodes: ownerRows
			.map(({ episode }) => episode)
			.filter(isDefined)
			.sort(compareEpisodeNumbers),
		bytesPerSecond: null,
		serviceIds: [...new Set(rows.map((other) => other.serviceId))],
		queuedJob: null,
		managerRow: { serviceId, id: row.id, downloadId: row.downloadId },
	};
};

const joinJob = (
	queue: DownloaderQueue,
	job: DownloaderJob,
	state: DownloadState,
	tracked: Download | undefined,
): Download => ({
	key: job.id,
	name: job.name,
	title: tracked?.title ?? null,
	quality: tracked?.quality ?? null,
	sizeBytes: job.sizeBytes,
	remainingBytes: job.remainingBytes,
	secondsLeft: state === "paused" ? null : job.secondsLeft,
	state: tracked && isDownloadBlocked(tracked) ? tracked.state : state,
	messages: tracked?.messages ?? [],
	episodes: tracked?.episodes ?? [],
	bytesPerSecond: state === "downloading" ? queue.bytesPerSecond : null,
	serviceIds: [queue.serviceId, ...(tracked?.serviceIds ?? [])],
	queuedJob: null,
	managerRow: tracked?.managerRow ?? null,
});

/** Lists each download once: blocked ones first, then the downloaders' order, then the rest. */
export const joinDownloads = (
	queues: DownloaderQueue[],
	managerQueues: RowList<ManagerQueueRow>[],
): Download[] => {
	const rowGroups = groupBy(
		managerQueues.flatMap((queue) => queue.items),
		(row) => row.downloadId ?? `${row.serviceId}:${row.id}`,
	);
	const trackedDownloads = new Map(
		Array.from(rowGroups, ([key, rows]) => [key, combineManagerRows(key, rows)]),
	);
	const jobDownloads = queues.flatMap((queue) => [
		...queue.postProcessingJobs.map((job) =>
			joinJob(queue, job, job.reportedState, trackedDownloads.get(job.id)),
		),
		...resolveJobStates(queue).map(({ job, state }) => ({
			...joinJob(queue, job, state, trackedDownloads.get(job.id)),
			queuedJob: {
				serviceId: queue.serviceId,
				id: job.id,
				priority: job.priority,
				category: job.category,
				reportedState: job.reportedState,
			},
		})),
	]);
	const downloads = deduplicateBy(
		[...jobDownloads, ...trackedDownloads.values()],
		(download) => download.key,
	);
	return [
		...downloads.filter(isDownloadBlocked),
		...downloads.filter((download) => !isDownloadBlocked(download)),
	];
};

export type QueueRemovalOptions = { deleteData: boolean; blocklist: boolean };

/** A file of a finished download, with the manager's guess at what it is. */
export type ImportCandidate = {
	path: string;
	name: string;
	sizeBytes: number;
	quality: string | null;
	title: (TitleSummary & CopyRef) | null;
	episodes: (EpisodeNumber & { id: number })[];
	rejections: string[];
	/** Opaque values that the import command must send back unchanged. */
	importFields: Record<string, unknown>;
};

export const isCandidateMatched = ({ title, episodes }: ImportCandidate): boolean =>
	title !== null && (title.kind === "movie" || episodes.length > 0);

/** Picks the largest matched file for each movie or episode, which leaves out samples and extras. */
export const selectDefaultCandidates = (candidates: ImportCandidate[]): ImportCandidate[] =>
	deduplicateBy(
		candidates
			.filter(isCandidateMatched)
			.sort((first, second) => second.sizeBytes - first.sizeBytes),
		({ title, episodes }) => [title?.remoteId, ...episodes.map(({ id }) => id)].join(),
	);
