import type { DownloaderQueue } from "@reelhand/models/downloader";
import { type Download, getDownloadPercent } from "@reelhand/models/downloads";
import { t } from "@reelhand/translations";
import { formatEpisodeRange } from "./describe-title";
import { formatFileSize, formatPercent, formatSpeed, joinFacts } from "./format-number";
import { formatDuration } from "./format-time";

export const getDownloadName = (download: Download): string =>
	download.title
		? joinFacts(download.title.name, formatEpisodeRange(download.episodes))
		: download.name;

export const describeDownloadContent = (download: Download): string =>
	joinFacts(download.sizeBytes > 0 && formatFileSize(download.sizeBytes), download.quality);

const formatTimeLeft = (seconds: number): string =>
	t("values.timeLeft", { duration: formatDuration(seconds) });

export const describeDownloadProgress = (download: Download): string =>
	joinFacts(
		formatPercent(getDownloadPercent(download)),
		download.bytesPerSecond && formatSpeed(download.bytesPerSecond),
		download.secondsLeft && formatTimeLeft(download.secondsLeft),
	);

/** Returns the downloader's speed, or the reason that it has none. */
export const describeQueueActivity = (queue: DownloaderQueue): string => {
	if (queue.isPaused) {
		return t("values.downloadState.paused");
	}
	return queue.items.length > 0 ? formatSpeed(queue.bytesPerSecond) : t("downloads.idle");
};

export const describeQueueFacts = (queue: DownloaderQueue): string =>
	joinFacts(
		queue.pauseSecondsLeft &&
			t("downloads.resumesIn", { duration: formatDuration(queue.pauseSecondsLeft) }),
		!queue.isPaused && queue.secondsLeft && formatTimeLeft(queue.secondsLeft),
		queue.limitBytesPerSecond &&
			t("downloads.limitedTo", { speed: formatSpeed(queue.limitBytesPerSecond) }),
		queue.freeBytes !== null && t("values.freeSpace", { size: formatFileSize(queue.freeBytes) }),
	);

const COMMON_REASONS = [
	[/^Sample$|is a sample$/i, "sample"],
	[/^Not an? .*upgrade/i, "notAnUpgrade"],
	[/^No files found are eligible/i, "noFiles"],
	[
		/Unable to parse|Unknown (movie|series)|title mismatch|matched to (movie|series) by ID/i,
		"unmatched",
	],
	[/stalled/i, "stalled"],
] as const;

const simplifyReason = (message: string): string => {
	const reason = COMMON_REASONS.find(([pattern]) => pattern.test(message));
	return reason ? t(`downloads.reason.${reason[1]}`) : message;
};

/** Puts the managers' common reasons in plain words, and passes the others on. */
export const describeBlockReason = (download: Download): string =>
	[...new Set(download.messages.map(simplifyReason))].join("\n") || t("downloads.noReason");
