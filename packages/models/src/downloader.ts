import type { RowList } from "./collections";
import { MEBIBYTE } from "./units";

export const JOB_PRIORITIES = ["force", "high", "normal", "low"] as const;
export type JobPriority = (typeof JOB_PRIORITIES)[number];

export type DownloadState =
	| "downloading"
	| "queued"
	| "paused"
	| "fetching"
	| "verifying"
	| "repairing"
	| "unpacking"
	| "finishing"
	| "importing"
	| "delayed"
	| "blocked"
	| "failed"
	| "other";

export type DownloaderJob = {
	id: string;
	name: string;
	sizeBytes: number;
	remainingBytes: number;
	secondsLeft: number | null;
	/** The job's own status. `resolveJobStates` combines it with the state of the queue. */
	reportedState: DownloadState;
	priority: JobPriority;
	/** Null for the default category. */
	category: string | null;
};

export type DownloaderQueue = RowList<DownloaderJob> & {
	serviceId: string;
	/** Jobs that have left the queue and are being verified, repaired or unpacked. */
	postProcessingJobs: DownloaderJob[];
	isPaused: boolean;
	pauseSecondsLeft: number | null;
	bytesPerSecond: number;
	limitBytesPerSecond: number | null;
	secondsLeft: number | null;
	freeBytes: number | null;
	warningCount: number;
};

export type DownloaderWarning = { text: string; loggedAt: number };

export type NzbFile = { name: string; bytes: Uint8Array };

export const MAX_NZB_BYTES = 50 * MEBIBYTE;

export type DownloaderOperation =
	| { type: "pauseAll" | "resumeAll" | "clearWarnings" }
	| { type: "pauseTimed"; minutes: number }
	| { type: "limitSpeed"; bytesPerSecond: number | null }
	| { type: "pauseJob" | "resumeJob" | "moveJobToTop" | "retryJob"; jobId: string }
	| { type: "deleteJob"; jobId: string; deleteData: boolean }
	| { type: "setPriority"; jobId: string; priority: JobPriority }
	| { type: "setCategory"; jobId: string; category: string | null }
	| { type: "addUrl"; url: string; category: string | null }
	| { type: "addFile"; file: NzbFile; category: string | null };

/**
 * SABnzbd reports every waiting job as downloading while the queue runs and as queued while it is
 * paused. Only the first runnable job receives data, and a forced job runs during a pause.
 */
export const resolveJobStates = (
	queue: DownloaderQueue,
): { job: DownloaderJob; state: DownloadState }[] => {
	const isWaiting = (job: DownloaderJob): boolean =>
		job.reportedState === "downloading" || job.reportedState === "queued";
	const isRunnable = (job: DownloaderJob): boolean => !queue.isPaused || job.priority === "force";
	const activeJob = queue.items.find((job) => isWaiting(job) && isRunnable(job));
	const getState = (job: DownloaderJob): DownloadState => {
		if (!isWaiting(job)) {
			return job.reportedState;
		}
		if (!isRunnable(job)) {
			return "paused";
		}
		return job === activeJob ? "downloading" : "queued";
	};
	return queue.items.map((job) => ({ job, state: getState(job) }));
};
