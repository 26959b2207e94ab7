import { DAY_MS, GIBIBYTE, HOUR_MS, MINUTE_MS } from "@reelhand/models/units";
import { type CatalogTitle, getUtcMidnight } from "./catalog/catalog";
import {
	attachFiles,
	createFakeRelease,
	recordHistory,
	startFakeDownload,
} from "./manager/downloads";
import { selectSeasonEpisodes } from "./manager/episode-routes";
import { FAKE_TAGS, type FakeManager } from "./manager/state";
import type { FakeRelease } from "./manager/types";
import { createRandom, requireItem } from "./random";
import type { FakeSabnzbd } from "./sabnzbd/state";

const FILE_QUALITIES = [
	"Bluray-1080p",
	"Bluray-1080p",
	"WEBDL-1080p",
	"WEBDL-1080p",
	"WEBDL-1080p",
	"HDTV-720p",
];
const MAX_SEEDED_HISTORY_COUNT = 140;

/** Adds `catalogTitles` to the library. Most released titles get files, and the first ones a history. */
export const seedLibrary = (
	manager: FakeManager,
	catalogTitles: CatalogTitle[],
	{ isUltraHd = false } = {},
): void => {
	for (const [index, catalog] of catalogTitles.entries()) {
		const random = createRandom(catalog.externalId + 2);
		const title = manager.addTitle(catalog, {
			monitored: index % 13 !== 12,
			seasonFolder: true,
			qualityProfileId: isUltraHd ? 5 : 4,
			tags: index % 4 === 3 ? [random.pickItem(FAKE_TAGS).id] : [],
		});
		title.addedAt = Date.now() - random.getInteger(2, 900) * DAY_MS;
		if (catalog.releasedAt >= getUtcMidnight(0) || index % 9 === 8) {
			continue;
		}
		const airedEpisodes = title.episodes.filter((episode) => episode.airsAt < getUtcMidnight(-3));
		const quality = isUltraHd ? "Remux-2160p" : random.pickItem(FILE_QUALITIES);
		const sizeFactor = (random.getInteger(20, 90) / 10) * (isUltraHd ? 6 : 1);
		attachFiles(manager, createFakeRelease(title, airedEpisodes, quality, sizeFactor));
		if (manager.history.length < MAX_SEEDED_HISTORY_COUNT) {
			const release = createFakeRelease(title, airedEpisodes.slice(-1), quality, sizeFactor);
			const importedAt = Date.now() - random.getInteger(60, 10_000) * MINUTE_MS;
			recordHistory(manager, "grabbed", release, importedAt - 20 * MINUTE_MS);
			recordHistory(manager, "downloadFolderImported", release, importedAt);
		}
	}
	for (const ageDays of [16, 9, 2]) {
		manager.backups.push({
			id: manager.generateRecordId(),
			type: "scheduled",
			createdAt: getUtcMidnight(-ageDays) + 3 * HOUR_MS,
			apiKey: manager.apiKey,
		});
	}
};

/** Removes the files of a movie, or of one season, and returns a release that would replace them. */
const createMissingRelease = (
	manager: FakeManager,
	name: string,
	quality: string,
	sizeFactor: number,
	seasonNumber?: number,
): FakeRelease => {
	const title = requireItem(manager.findTitleByName(name));
	const episodes = selectSeasonEpisodes(title, seasonNumber);
	for (const owner of [title, ...episodes]) {
		owner.file = null;
	}
	return createFakeRelease(title, episodes, quality, sizeFactor);
};

/** Seeds one download of each kind. The jobs have low priority, so a newly added title downloads first. */
export const seedDownloads = (
	radarr: FakeManager,
	sonarr: FakeManager,
	downloader: FakeSabnzbd,
): void => {
	const movie = createMissingRelease(radarr, "Low Tide Motel", "Remux-1080p", 24);
	startFakeDownload(radarr, movie, {
		job: { priority: -1, remainingBytes: Math.round(movie.sizeBytes * 0.62) },
	});
	startFakeDownload(
		sonarr,
		createMissingRelease(sonarr, "Blackwater Parish", "Bluray-1080p", 14, 3),
		{ job: { priority: -1 } },
	);
	downloader.addJob({
		name: "Debian.13.DVD.Set",
		category: "*",
		sizeBytes: 19 * GIBIBYTE,
		priority: -1,
	});

	const torrent = createMissingRelease(radarr, "Northbound", "Bluray-1080p", 6);
	startFakeDownload(radarr, torrent, {
		fixedStatus: {
			status: "downloading",
			protocol: "torrent",
			remainingBytes: Math.round(torrent.sizeBytes * 0.27),
		},
	});
	startFakeDownload(radarr, createMissingRelease(radarr, "Velvet Static", "WEBDL-1080p", 3), {
		fixedStatus: {
			status: "completed",
			protocol: "usenet",
			remainingBytes: 0,
			rejection: "Unable to determine if file is a sample",
		},
	});

	downloader.moveToHistory(
		downloader.addJob({
			name: "Kestrel.1080p.Bluray-LANTERN",
			category: "movies",
			sizeBytes: 9 * GIBIBYTE,
		}),
		"Completed",
		Date.now() - 5 * HOUR_MS,
	);
	downloader.moveToHistory(
		downloader.addJob({
			name: "Afterglow.1080p.WEBDL-MOTH",
			category: "movies",
			sizeBytes: 4 * GIBIBYTE,
		}),
		"Failed",
		Date.now() - 40 * MINUTE_MS,
	);
};

/** Replaces the manager's queue with `rowCount` queued torrents. */
export const seedLongQueue = (manager: FakeManager, rowCount: number): void => {
	const titles = [...manager.titles.values()];
	manager.downloads = [];
	for (let index = 0; index < rowCount; index++) {
		const title = requireItem(titles[index % titles.length]);
		const release = createFakeRelease(title, title.episodes.slice(0, 1));
		startFakeDownload(manager, release, {
			fixedStatus: { status: "queued", protocol: "torrent", remainingBytes: release.sizeBytes },
		});
	}
};
