import { randomUUID } from "node:crypto";
import { groupBy } from "@reelhand/models/collections";
import { MEBIBYTE } from "@reelhand/models/units";
import type { FakeJob } from "../sabnzbd/state";
import { type FakeManager, isEpisodeMissing, isMovieAvailable } from "./state";
import type { FakeDownload, FakeEpisode, FakeRelease, FakeTitle } from "./types";

const MOVIE_SIZE_BYTES = 1400 * MEBIBYTE;
const EPISODE_SIZE_BYTES = 350 * MEBIBYTE;

const padNumber = (number: number): string => String(number).padStart(2, "0");

export const createFakeRelease = (
	title: FakeTitle,
	episodes: FakeEpisode[] = [],
	quality = "WEBDL-1080p",
	sizeFactor = 1,
): FakeRelease => {
	const [episode] = episodes;
	const episodeSuffix =
		episode && episodes.length === 1 ? `E${padNumber(episode.episodeNumber)}` : "";
	const marker = episode
		? `S${padNumber(episode.seasonNumber)}${episodeSuffix}`
		: title.catalog.year;
	const [source, resolution] = quality.split("-");
	return {
		title,
		episodes,
		quality,
		name: `${title.catalog.name.replace(/[':]/g, "").replaceAll(" ", ".")}.${marker}.${resolution}.${source}-LANTERN`,
		sizeBytes: Math.round(
			(episode ? EPISODE_SIZE_BYTES * episodes.length : MOVIE_SIZE_BYTES) * sizeFactor,
		),
	};
};

/** Returns one element per queue row or history event of `release`. A movie has one, without an episode. */
export const listReleaseParts = (release: FakeRelease): (FakeEpisode | undefined)[] =>
	release.episodes.length > 0 ? release.episodes : [undefined];

export const recordHistory = (
	manager: FakeManager,
	eventType: string,
	release: FakeRelease,
	occurredAt = Date.now(),
): void => {
	for (const episode of listReleaseParts(release)) {
		manager.history.push({
			id: manager.generateRecordId(),
			eventType,
			occurredAt,
			release,
			episode,
		});
	}
};

/** Tracks `release`, and sends it to SABnzbd unless it has a `fixedStatus`. */
export const startFakeDownload = (
	manager: FakeManager,
	release: FakeRelease,
	{ job, fixedStatus }: { job?: Partial<FakeJob> } & Pick<FakeDownload, "fixedStatus"> = {},
): void => {
	const category = manager.kind === "movie" ? "movies" : "tv";
	const downloadId = fixedStatus
		? randomUUID().replaceAll("-", "").toUpperCase()
		: manager.downloader.addJob({
				name: release.name,
				category,
				sizeBytes: release.sizeBytes,
				...job,
			}).id;
	manager.downloads.push({
		...release,
		downloadId,
		fixedStatus,
		addedAt: Date.now(),
		rowIds: listReleaseParts(release).map(() => manager.generateRecordId()),
	});
	recordHistory(manager, "grabbed", release);
};

/** Grabs an available movie without a file, or one release per season of the missing `episodes`. */
export const runAutomaticSearch = (
	manager: FakeManager,
	title: FakeTitle,
	episodes = title.episodes,
): void => {
	const activeDownloads = manager.downloads.filter((download) => download.title === title);
	if (manager.kind === "movie") {
		if (!title.file && isMovieAvailable(title) && activeDownloads.length === 0) {
			startFakeDownload(manager, createFakeRelease(title));
		}
		return;
	}
	const missingEpisodes = episodes.filter(
		(episode) =>
			isEpisodeMissing(episode) &&
			!activeDownloads.some((download) => download.episodes.includes(episode)),
	);
	for (const seasonEpisodes of groupBy(
		missingEpisodes,
		(episode) => episode.seasonNumber,
	).values()) {
		startFakeDownload(manager, createFakeRelease(title, seasonEpisodes));
	}
};

export const attachFiles = (manager: FakeManager, release: FakeRelease): void => {
	const parts = listReleaseParts(release);
	for (const episode of parts) {
		(episode ?? release.title).file = {
			id: manager.generateRecordId(),
			quality: release.quality,
			sizeBytes: Math.round(release.sizeBytes / parts.length),
		};
	}
	manager.revision++;
};

export const stopTrackingDownload = (manager: FakeManager, downloadId: string): void => {
	manager.downloads = manager.downloads.filter((download) => download.downloadId !== downloadId);
};

export const importFakeDownload = (manager: FakeManager, download: FakeDownload): void => {
	attachFiles(manager, download);
	recordHistory(manager, "downloadFolderImported", download);
	stopTrackingDownload(manager, download.downloadId);
};

export const importCompletedDownloads = (manager: FakeManager): void => {
	const completedIds = new Set(
		manager.downloader.history
			.filter((entry) => entry.status === "Completed")
			.map((entry) => entry.id),
	);
	for (const download of manager.downloads.filter(({ downloadId }) =>
		completedIds.has(downloadId),
	)) {
		importFakeDownload(manager, download);
	}
};
