import { deduplicateBy } from "@reelhand/models/collections";
import type { Release, SearchScope } from "@reelhand/models/release";
import type { RequestParameters } from "../http/api-request";
import type { ReadConnection, WriteConnection } from "../http/connection";
import {
	mapRows,
	readArray,
	readNumber,
	readPositiveNumber,
	readString,
	readTimestamp,
	type WireRecord,
} from "../wire";
import { getManagerConfig } from "./config";
import { fetchManagerJson, queueManagerCommand, sendManagerWrite } from "./requests";
import { readQualityName } from "./title-mapping";

export const startTitleSearches = async (
	connection: WriteConnection,
	remoteIds: number[],
): Promise<void> => {
	for (const command of getManagerConfig(connection.service).createSearchCommands(remoteIds)) {
		await queueManagerCommand(connection, command);
	}
};

export const startSearch = (connection: WriteConnection, scope: SearchScope): Promise<void> => {
	switch (scope.type) {
		case "title":
			return startTitleSearches(connection, [scope.remoteId]);
		case "season":
			return queueManagerCommand(connection, {
				name: "SeasonSearch",
				seriesId: scope.remoteId,
				seasonNumber: scope.seasonNumber,
			});
		case "episode":
			return queueManagerCommand(connection, {
				name: "EpisodeSearch",
				episodeIds: [scope.episodeId],
			});
	}
};

const getReleaseParameters = (scope: SearchScope): RequestParameters => {
	switch (scope.type) {
		case "title":
			return { movieId: scope.remoteId };
		case "season":
			return { seriesId: scope.remoteId, seasonNumber: scope.seasonNumber };
		case "episode":
			return { episodeId: scope.episodeId };
	}
};

const mapRelease = (row: WireRecord): Release | null => {
	const guid = readString(row.guid);
	const indexerId = readPositiveNumber(row.indexerId);
	const name = readString(row.title);
	if (!guid || !indexerId || !name) {
		return null;
	}
	return {
		guid,
		indexerId,
		name,
		indexer: readString(row.indexer),
		quality: readQualityName(row),
		sizeBytes: readNumber(row.size) ?? 0,
		publishedAt: readTimestamp(row.publishDate),
		score: readNumber(row.customFormatScore) ?? 0,
		seederCount: readNumber(row.seeders),
		rejections: readArray(row.rejections, readString),
	};
};

/** A `title` scope is valid for movies only: Sonarr searches by season or episode. */
export const fetchReleases = async (
	connection: ReadConnection,
	scope: SearchScope,
): Promise<Release[]> => {
	const rows = await fetchManagerJson(
		connection,
		"release",
		getReleaseParameters(scope),
		"releaseSearch",
	);
	return deduplicateBy(mapRows(rows, mapRelease).items, (release) => release.guid);
};

export const grabRelease = async (
	connection: WriteConnection,
	{ guid, indexerId }: Release,
): Promise<void> => {
	await sendManagerWrite(connection, "POST", "release", { json: { guid, indexerId } });
};
