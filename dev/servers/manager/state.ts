import type { TitleKind } from "@reelhand/models/title";
import { DAY_MS, HOUR_MS } from "@reelhand/models/units";
import type { CatalogTitle } from "../catalog/catalog";
import { requireItem } from "../random";
import type { FakeSabnzbd } from "../sabnzbd/state";
import type {
	FakeBackup,
	FakeDownload,
	FakeEpisode,
	FakeHistoryEvent,
	FakeRelease,
	FakeTitle,
	FakeTitleSettings,
	ManagerFaults,
} from "./types";

const EPISODE_NAMES = [
	"Arrivals",
	"The Long Way Round",
	"Loose Ends",
	"High Water",
	"Old Debts",
	"The Visitor",
	"False Dawn",
	"What Remains",
	"Crossing",
	"Inventory",
	"The Quiet Part",
];
const EPISODE_AIR_HOUR_UTC = 20;
const DAYS_BETWEEN_SEASONS = 364;
/** A series of one season this short is released all at once. */
const MAX_BATCH_EPISODE_COUNT = 6;

export const FAKE_QUALITY_PROFILES = [
	{ id: 1, name: "Any" },
	{ id: 3, name: "HD-720p" },
	{ id: 4, name: "HD-1080p" },
	{ id: 5, name: "Ultra-HD" },
];

export const FAKE_TAGS = [
	{ id: 1, label: "family" },
	{ id: 2, label: "favourites" },
	{ id: 3, label: "requests" },
];

/** The state of one fake Radarr or Sonarr. */
export class FakeManager {
	readonly titles = new Map<number, FakeTitle>();
	readonly rootFolderPaths: string[];
	readonly history: FakeHistoryEvent[] = [];
	readonly backups: FakeBackup[] = [];
	/** The results of interactive searches, by guid. */
	readonly searchResults = new Map<string, FakeRelease>();
	readonly faults: ManagerFaults = {
		failsProfiles: false,
		dropsLaterQueuePages: false,
		answersDuplicateWith409: false,
		lacksDiscoverLists: false,
	};
	downloads: FakeDownload[] = [];
	healthChecks: { source: string; type: string; message: string; wikiUrl: string }[] = [];
	startedAt = Date.now() - 3 * DAY_MS;
	/** Increments on every change. */
	revision = 0;
	#lastTitleId = 0;
	#lastRecordId = 0;

	constructor(
		readonly kind: TitleKind,
		readonly catalog: CatalogTitle[],
		readonly downloader: FakeSabnzbd,
		readonly imageHostUrl: string,
		public apiKey: string,
	) {
		this.rootFolderPaths =
			kind === "movie" ? ["/data/movies", "/data/family-movies"] : ["/data/tv", "/data/anime"];
	}

	generateRecordId(): number {
		return ++this.#lastRecordId;
	}

	findTitle(externalId: number): FakeTitle | undefined {
		return [...this.titles.values()].find((title) => title.catalog.externalId === externalId);
	}

	findTitleByName(name: string): FakeTitle | undefined {
		return [...this.titles.values()].find((title) => title.catalog.name === name);
	}

	listEpisodes(): { title: FakeTitle; episode: FakeEpisode }[] {
		return [...this.titles.values()].flatMap((title) =>
			title.episodes.map((episode) => ({ title, episode })),
		);
	}

	/** Applies the real servers' defaults for the settings that `settings` omits. */
	addTitle(catalog: CatalogTitle, settings: Partial<FakeTitleSettings>): FakeTitle {
		const title: FakeTitle = {
			id: ++this.#lastTitleId,
			catalog,
			monitored: settings.monitored ?? this.kind === "movie",
			qualityProfileId: settings.qualityProfileId ?? 4,
			rootFolderPath: settings.rootFolderPath ?? requireItem(this.rootFolderPaths[0]),
			minimumAvailability: settings.minimumAvailability ?? "released",
			seriesType: settings.seriesType ?? "standard",
			seasonFolder: settings.seasonFolder ?? false,
			tags: settings.tags ?? [],
			addedAt: Date.now(),
			file: null,
			episodes: this.#createEpisodes(catalog),
			unmonitoredSeasons: new Set(),
		};
		this.titles.set(title.id, title);
		this.revision++;
		return title;
	}

	removeTitle(id: number): void {
		this.titles.delete(id);
		this.downloads = this.downloads.filter((download) => download.title.id !== id);
		this.revision++;
	}

	#createEpisodes({ seasonEpisodeCounts, releasedAt, externalId }: CatalogTitle): FakeEpisode[] {
		return seasonEpisodeCounts.flatMap((episodeCount, seasonIndex) => {
			const premiere =
				releasedAt +
				EPISODE_AIR_HOUR_UTC * HOUR_MS -
				(seasonEpisodeCounts.length - 1 - seasonIndex) * DAYS_BETWEEN_SEASONS * DAY_MS;
			const isBatch = seasonEpisodeCounts.length === 1 && episodeCount <= MAX_BATCH_EPISODE_COUNT;
			const intervalDays = episodeCount > 52 ? 1 : 7;
			return Array.from({ length: episodeCount }, (_, index) => ({
				id: this.generateRecordId(),
				seasonNumber: seasonIndex + 1,
				episodeNumber: index + 1,
				name: requireItem(EPISODE_NAMES[(externalId + seasonIndex + index) % EPISODE_NAMES.length]),
				airsAt: premiere + (isBatch ? 0 : index * intervalDays * DAY_MS),
				monitored: true,
				file: null,
			}));
		});
	}
}

/** Returns a getter that runs `computeValue` again only after the manager's state has changed. */
export const memoizeByRevision = <Value>(
	manager: FakeManager,
	computeValue: () => Value,
): (() => Value) => {
	let cached: { revision: number; value: Value } | undefined;
	return () => {
		if (cached?.revision !== manager.revision) {
			cached = { revision: manager.revision, value: computeValue() };
		}
		return cached.value;
	};
};

export const isMovieAvailable = (title: FakeTitle): boolean =>
	title.minimumAvailability === "announced" || title.catalog.releasedAt <= Date.now();

export const isEpisodeMissing = (episode: FakeEpisode): boolean =>
	episode.monitored && !episode.file && episode.airsAt <= Date.now();
