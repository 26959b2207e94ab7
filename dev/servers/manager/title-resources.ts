import { sumBy } from "@reelhand/models/collections";
import { normalizeSearchText } from "@reelhand/models/search-text";
import type { ReleaseType } from "@reelhand/models/title";
import { DAY_MS } from "@reelhand/models/units";
import { type CatalogTitle, getUtcMidnight } from "../catalog/catalog";
import { formatInstant } from "../clock-format";
import { createFakeRelease } from "./downloads";
import { type FakeManager, isEpisodeMissing, isMovieAvailable } from "./state";
import type { FakeEpisode, FakeFile, FakeTitle } from "./types";

const CINEMA_LEAD_DAYS = 45;
const PHYSICAL_LAG_DAYS = 52;
const UNSET_DATE = "0001-01-01T00:00:00Z";
const TRANSLATED_TITLE_LOCALES = ["de", "es", "fr", "it", "ja", "ko", "nl", "pl", "pt", "sv"];

export const ENGLISH_LANGUAGE = { id: 1, name: "English" };

export const createQualityResource = (name: string): object => ({
	quality: { id: 3, name, resolution: Number.parseInt(name.split("-")[1] ?? "0", 10) },
	revision: { version: 1, real: 0, isRepack: false },
});

export const getMovieReleaseTimes = ({
	releasedAt,
}: CatalogTitle): Record<ReleaseType, number> => ({
	inCinemas: releasedAt - CINEMA_LEAD_DAYS * DAY_MS,
	digitalRelease: releasedAt,
	physicalRelease: releasedAt + PHYSICAL_LAG_DAYS * DAY_MS,
});

const getTitleDirectory = (title: FakeTitle): string =>
	`${title.rootFolderPath}/${title.catalog.name} (${title.catalog.year})`;

export const isBelowCutoff = (file: FakeFile | null): boolean =>
	file?.quality.endsWith("720p") === true;

const createFileResource = (title: FakeTitle, file: FakeFile): object => {
	const sceneName = createFakeRelease(title, [], file.quality).name;
	return {
		id: file.id,
		relativePath: `${sceneName}.mkv`,
		path: `${getTitleDirectory(title)}/${sceneName}.mkv`,
		size: file.sizeBytes,
		dateAdded: formatInstant(title.addedAt),
		sceneName,
		releaseGroup: "LANTERN",
		languages: [ENGLISH_LANGUAGE],
		quality: createQualityResource(file.quality),
		qualityCutoffNotMet: isBelowCutoff(file),
		mediaInfo: {
			audioBitrate: 640_000,
			audioChannels: 5.1,
			audioCodec: "EAC3",
			audioLanguages: "eng",
			audioStreamCount: 1,
			videoBitDepth: 10,
			videoCodec: "h265",
			videoFps: 23.976,
			resolution: "1920x1080",
			scanType: "Progressive",
			subtitles: "eng/fre/ger/spa",
		},
	};
};

const createCommonFields = (
	manager: FakeManager,
	catalog: CatalogTitle,
	title: FakeTitle | undefined,
): object => {
	const getRemoteUrl = (coverType: string): string =>
		`${manager.imageHostUrl}/${coverType}/${catalog.kind}/${catalog.externalId}.jpg`;
	return {
		id: title?.id,
		title: catalog.name,
		sortTitle: normalizeSearchText(catalog.name).replace(/^the /, ""),
		cleanTitle: normalizeSearchText(catalog.name).replaceAll(" ", ""),
		originalLanguage: ENGLISH_LANGUAGE,
		year: catalog.year,
		overview: catalog.overview,
		genres: catalog.genres,
		runtime: catalog.runtimeMinutes,
		images: ["poster", "fanart"].map((coverType) => ({
			coverType,
			url: title
				? `/MediaCover/${title.id}/${coverType}.jpg?lastWrite=${title.addedAt}`
				: `/MediaCoverProxy/${catalog.externalId}/${coverType}.jpg`,
			remoteUrl: getRemoteUrl(coverType),
		})),
		remotePoster: title ? undefined : getRemoteUrl("poster"),
		monitored: title?.monitored ?? false,
		qualityProfileId: title?.qualityProfileId ?? 0,
		path: title && getTitleDirectory(title),
		rootFolderPath: title && `${title.rootFolderPath}/`,
		tags: title?.tags ?? [],
		added: title ? formatInstant(title.addedAt) : UNSET_DATE,
	};
};

const getMovieStatus = (catalog: CatalogTitle): string => {
	const { inCinemas, digitalRelease } = getMovieReleaseTimes(catalog);
	if (digitalRelease <= Date.now()) {
		return "released";
	}
	return inCinemas <= Date.now() ? "inCinemas" : "announced";
};

const createMovieFields = (catalog: CatalogTitle, title: FakeTitle | undefined): object => ({
	tmdbId: catalog.externalId,
	originalTitle: catalog.name,
	studio: catalog.studio,
	certification: "PG-13",
	status: getMovieStatus(catalog),
	...Object.fromEntries(
		Object.entries(getMovieReleaseTimes(catalog)).map(([type, time]) => [
			type,
			formatInstant(time),
		]),
	),
	youTubeTrailerId: `demo${catalog.externalId}`,
	ratings: Object.fromEntries(
		["imdb", "tmdb", "trakt"].map((source) => [
			source,
			{ votes: catalog.voteCount, value: catalog.rating, type: "user" },
		]),
	),
	minimumAvailability: title?.minimumAvailability ?? "tba",
	isAvailable: title ? isMovieAvailable(title) : true,
	movieFileId: title?.file?.id ?? 0,
});

const createEpisodeStatistics = (episodes: FakeEpisode[]): object => ({
	episodeFileCount: episodes.filter((episode) => episode.file).length,
	episodeCount: episodes.filter((episode) => episode.file || isEpisodeMissing(episode)).length,
	totalEpisodeCount: episodes.length,
	sizeOnDisk: sumBy(episodes, (episode) => episode.file?.sizeBytes ?? 0),
});

const listSeasons = (
	catalog: CatalogTitle,
	title: FakeTitle | undefined,
): { seasonNumber: number; monitored: boolean }[] =>
	catalog.seasonEpisodeCounts.map((_, index) => ({
		seasonNumber: index + 1,
		monitored: !title?.unmonitoredSeasons.has(index + 1),
	}));

const createSeriesFields = (catalog: CatalogTitle, title: FakeTitle | undefined): object => ({
	tvdbId: catalog.externalId,
	network: catalog.studio,
	certification: "TV-14",
	status: catalog.releasedAt < getUtcMidnight(-365) ? "ended" : "continuing",
	ratings: { votes: catalog.voteCount, value: catalog.rating },
	seriesType: title?.seriesType ?? "standard",
	seasonFolder: title?.seasonFolder ?? false,
	seasons: listSeasons(catalog, title),
});

/** The form in lookups and nested in other records, which lacks file details and statistics. */
export const createTitleResource = (
	manager: FakeManager,
	catalog: CatalogTitle,
	title?: FakeTitle,
): Record<string, unknown> => ({
	...createCommonFields(manager, catalog, title),
	...(manager.kind === "movie"
		? createMovieFields(catalog, title)
		: createSeriesFields(catalog, title)),
});

export const createLibraryResource = (manager: FakeManager, title: FakeTitle): object => {
	const resource = createTitleResource(manager, title.catalog, title);
	if (manager.kind === "series") {
		const seasons = listSeasons(title.catalog, title).map((season) => ({
			...season,
			statistics: createEpisodeStatistics(
				title.episodes.filter((episode) => episode.seasonNumber === season.seasonNumber),
			),
		}));
		return {
			...resource,
			seasons,
			statistics: { seasonCount: seasons.length, ...createEpisodeStatistics(title.episodes) },
		};
	}
	const sizeOnDisk = title.file?.sizeBytes ?? 0;
	return {
		...resource,
		// Brings a record to about 5 KB, the size that real servers send.
		alternateTitles: TRANSLATED_TITLE_LOCALES.map((locale, index) => ({
			sourceType: "tmdb",
			movieMetadataId: title.id,
			title: `${title.catalog.name} (${locale})`,
			id: title.id * 100 + index,
		})),
		hasFile: title.file !== null,
		sizeOnDisk,
		movieFile: title.file ? createFileResource(title, title.file) : undefined,
		statistics: { movieFileCount: Number(title.file !== null), sizeOnDisk },
	};
};

export const createEpisodeResource = (
	title: FakeTitle,
	episode: FakeEpisode,
	includeFile = false,
): object => ({
	id: episode.id,
	seriesId: title.id,
	seasonNumber: episode.seasonNumber,
	episodeNumber: episode.episodeNumber,
	title: episode.name,
	airDate: formatInstant(episode.airsAt).slice(0, 10),
	airDateUtc: formatInstant(episode.airsAt),
	monitored: episode.monitored,
	hasFile: episode.file !== null,
	episodeFileId: episode.file?.id ?? 0,
	episodeFile: includeFile && episode.file ? createFileResource(title, episode.file) : undefined,
});
