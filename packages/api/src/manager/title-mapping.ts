import { MINIMUM_AVAILABILITIES, SERIES_TYPES } from "@reelhand/models/add-options";
import type {
	EpisodeNumber,
	LibraryItem,
	MediaFile,
	Season,
	TitleCopy,
} from "@reelhand/models/library";
import { normalizeSearchText } from "@reelhand/models/search-text";
import type { Service } from "@reelhand/models/service";
import {
	type Rating,
	RELEASE_TYPES,
	type ReleaseDate,
	TITLE_STATUSES,
	type Title,
	type TitleSummary,
} from "@reelhand/models/title";
import {
	readArray,
	readEnum,
	readNumber,
	readPositiveNumber,
	readRecord,
	readString,
	readTimestamp,
	type WireRecord,
} from "../wire";
import { getManagerConfig } from "./config";

const readPosterUrl = (row: WireRecord): string | undefined => {
	const poster = readArray(row.images, readRecord).find((image) => image.coverType === "poster");
	const url = readString(poster?.remoteUrl ?? row.remotePoster);
	if (!url || !/^https?:\/\//.test(url)) {
		return undefined;
	}
	// Both image hosts serve a thumbnail at a predictable address.
	return url.startsWith("https://artworks.thetvdb.com/")
		? url.replace(/\.jpg$/, "_t.jpg")
		: url.replace("/t/p/original/", "/t/p/w342/");
};

const readRating = (row: WireRecord): Rating | null => {
	const ratings = readRecord(row.ratings);
	// Radarr nests one rating per source. Sonarr's single rating is `ratings` itself.
	for (const source of [ratings.imdb, ratings.tmdb, ratings]) {
		const { value, votes } = readRecord(source);
		const ratingValue = readPositiveNumber(value);
		if (ratingValue) {
			return { value: Math.round(ratingValue * 10) / 10, voteCount: readNumber(votes) ?? 0 };
		}
	}
	return null;
};

export const readQualityName = (row: WireRecord): string | null =>
	readString(readRecord(readRecord(row.quality).quality).name);

export const readReleaseDates = (row: WireRecord): ReleaseDate[] =>
	RELEASE_TYPES.flatMap((type) => {
		const day = /^\d{4}-\d{2}-\d{2}/.exec(readString(row[type]) ?? "")?.[0];
		return day && readTimestamp(day) !== null ? [{ type, day }] : [];
	});

// Nested movies and lookups omit `hasFile`; older servers omit `movieFileId`.
export const hasMovieFile = (row: WireRecord): boolean =>
	row.hasFile === true || readPositiveNumber(row.movieFileId) !== null;

export const readMediaFile = (value: unknown): MediaFile | null => {
	const file = readRecord(value);
	const id = readPositiveNumber(file.id);
	return id ? { id, quality: readQualityName(file), sizeBytes: readNumber(file.size) ?? 0 } : null;
};

export const readEpisodeNumber = (value: unknown): EpisodeNumber | null => {
	const seasonNumber = readNumber(readRecord(value).seasonNumber);
	const episodeNumber = readNumber(readRecord(value).episodeNumber);
	return seasonNumber === null || episodeNumber === null ? null : { seasonNumber, episodeNumber };
};

export const readNamedEpisode = (row: WireRecord): (EpisodeNumber & { name: string }) | null => {
	const number = readEpisodeNumber(row);
	return number && { ...number, name: readString(row.title) ?? "" };
};

export const mapTitleSummary = (service: Service, value: unknown): TitleSummary | null => {
	const row = readRecord(value);
	const { kind, externalIdField } = getManagerConfig(service);
	const externalId = readPositiveNumber(row[externalIdField]);
	const name = readString(row.title);
	if (!externalId || !name) {
		return null;
	}
	const year = readPositiveNumber(row.year);
	const remoteId = readPositiveNumber(row.id);
	return remoteId
		? { kind, externalId, name, year, serviceId: service.id, remoteId }
		: { kind, externalId, name, year, posterUrl: readPosterUrl(row) };
};

const readSeason = (value: unknown): Season | null => {
	const row = readRecord(value);
	const statistics = readRecord(row.statistics);
	const seasonNumber = readNumber(row.seasonNumber);
	if (seasonNumber === null) {
		return null;
	}
	return {
		seasonNumber,
		monitored: row.monitored === true,
		fileCount: readNumber(statistics.episodeFileCount) ?? 0,
		expectedFileCount: readNumber(statistics.episodeCount) ?? 0,
		sizeBytes: readNumber(statistics.sizeOnDisk) ?? 0,
	};
};

export const mapTitle = (service: Service, row: WireRecord): Title | null => {
	const summary = mapTitleSummary(service, row);
	if (!summary) {
		return null;
	}
	return {
		...summary,
		posterUrl: readPosterUrl(row),
		overview: readString(row.overview) ?? "",
		genres: readArray(row.genres, readString),
		rating: readRating(row),
		runtimeMinutes: readPositiveNumber(row.runtime),
		seasonCount:
			readArray(row.seasons, readSeason).filter((season) => season.seasonNumber > 0).length || null,
		certification: readString(row.certification),
		studio: readString(row.studio ?? row.network),
		status: readEnum(row.status, TITLE_STATUSES),
		youTubeTrailerId: readString(row.youTubeTrailerId),
		releaseDates: readReleaseDates(row),
	};
};

export const mapLibraryItem = (service: Service, row: WireRecord): LibraryItem | null => {
	const summary = mapTitleSummary(service, row);
	if (!summary?.remoteId) {
		return null;
	}
	const statistics = readRecord(row.statistics);
	const rating = readRating(row);
	const isMovie = summary.kind === "movie";
	return {
		kind: summary.kind,
		serviceId: service.id,
		remoteId: summary.remoteId,
		externalId: summary.externalId,
		name: summary.name,
		searchText: normalizeSearchText(summary.name),
		year: summary.year,
		monitored: row.monitored === true,
		qualityProfileId: readNumber(row.qualityProfileId) ?? 0,
		tagIds: readArray(row.tags, readNumber),
		addedAt: readTimestamp(row.added) ?? 0,
		sizeBytes: readNumber(statistics.sizeOnDisk ?? row.sizeOnDisk) ?? 0,
		ratingValue: rating?.value ?? 0,
		voteCount: rating?.voteCount ?? 0,
		fileCount: isMovie ? Number(hasMovieFile(row)) : (readNumber(statistics.episodeFileCount) ?? 0),
		expectedFileCount: isMovie
			? Number(row.isAvailable !== false)
			: (readNumber(statistics.episodeCount) ?? 0),
	};
};

export const mapTitleCopy = (service: Service, row: WireRecord): TitleCopy | null => {
	const item = mapLibraryItem(service, row);
	const title = mapTitle(service, row);
	if (!item || !title) {
		return null;
	}
	return {
		item,
		title,
		rootFolderPath: readString(row.rootFolderPath) ?? "",
		// Radarr treats "tba" as "announced".
		minimumAvailability: readEnum(row.minimumAvailability, MINIMUM_AVAILABILITIES) ?? "announced",
		seriesType: readEnum(row.seriesType, SERIES_TYPES) ?? "standard",
		file: readMediaFile(row.movieFile),
		seasons: readArray(row.seasons, readSeason),
	};
};
