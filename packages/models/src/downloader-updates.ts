import type { DownloaderJob, DownloaderOperation, DownloaderQueue } from "./downloader";

/** Returns the queue as it will be after `operation`. Applying an operation twice changes nothing more. */
export const applyDownloaderOperation = (
	queue: DownloaderQueue,
	operation: DownloaderOperation,
): DownloaderQueue => {
	const isTarget = (job: DownloaderJob): boolean =>
		"jobId" in operation && job.id === operation.jobId;
	const otherJobs = queue.items.filter((job) => !isTarget(job));
	const updateTarget = (changes: Partial<DownloaderJob>): DownloaderQueue => ({
		...queue,
		items: queue.items.map((job) => (isTarget(job) ? { ...job, ...changes } : job)),
	});
	switch (operation.type) {
		case "pauseAll":
			return { ...queue, isPaused: true, pauseSecondsLeft: null };
		case "pauseTimed":
			return { ...queue, isPaused: true, pauseSecondsLeft: operation.minutes * 60 };
		case "resumeAll":
			return { ...queue, isPaused: false, pauseSecondsLeft: null };
		case "limitSpeed":
			return { ...queue, limitBytesPerSecond: operation.bytesPerSecond };
		case "clearWarnings":
			return { ...queue, warningCount: 0 };
		case "pauseJob":
			return updateTarget({ reportedState: "paused" });
		case "resumeJob":
			return updateTarget({ reportedState: "queued" });
		case "setPriority":
			return updateTarget({ priority: operation.priority });
		case "setCategory":
			return updateTarget({ category: operation.category });
		case "moveJobToTop":
			return { ...queue, items: [...queue.items.filter(isTarget), ...otherJobs] };
		case "deleteJob":
			return { ...queue, items: otherJobs };
		// These create a job whose id only the server knows.
		case "retryJob":
		case "addUrl":
		case "addFile":
			return queue;
	}
};
