import type { RowList } from "@reelhand/models/collections";
import { compareEpisodeNumbers, type Episode } from "@reelhand/models/library";
import pLimit from "p-limit";
import type { ReadConnection, WriteConnection } from "../http/connection";
import {
	mapRows,
	readPositiveNumber,
	readRecord,
	readTimestamp,
	requireArray,
	type WireRecord,
} from "../wire";
import { fetchManagerJson, sendManagerWrite } from "./requests";
import { readMediaFile, readNamedEpisode } from "./title-mapping";

const mapEpisode = (row: WireRecord): Episode | null => {
	const id = readPositiveNumber(row.id);
	const episode = readNamedEpisode(row);
	if (!id || !episode) {
		return null;
	}
	return {
		...episode,
		id,
		airsAt: readTimestamp(row.airDateUtc),
		monitored: row.monitored === true,
		file: readMediaFile(row.episodeFile ?? { id: row.episodeFileId }),
	};
};

export const fetchEpisodes = async (
	connection: ReadConnection,
	seriesId: number,
	seasonNumber: number,
): Promise<RowList<Episode>> => {
	const rows = await fetchManagerJson(
		connection,
		"episode",
		{ seriesId, seasonNumber, includeEpisodeFile: true },
		"lookup",
	);
	const episodes = mapRows(rows, mapEpisode);
	episodes.items.sort(compareEpisodeNumbers);
	return episodes;
};

export const setEpisodeMonitored = async (
	connection: WriteConnection,
	episodeId: number,
	monitored: boolean,
): Promise<void> => {
	await sendManagerWrite(connection, "PUT", "episode/monitor", {
		json: { episodeIds: [episodeId], monitored },
	});
};

// Concurrent read-modify-write cycles would overwrite each other's season.
const runExclusively = pLimit(1);

/** `PUT series` replaces the record, so the current record is sent back with only this flag changed. */
export const setSeasonMonitored = (
	connection: WriteConnection,
	seriesId: number,
	seasonNumber: number,
	monitored: boolean,
): Promise<void> =>
	runExclusively(async () => {
		const route = `series/${seriesId}`;
		const series = readRecord(await fetchManagerJson(connection, route));
		const seasons = requireArray(series.seasons)
			.map(readRecord)
			.map((season) => (season.seasonNumber === seasonNumber ? { ...season, monitored } : season));
		await sendManagerWrite(connection, "PUT", route, { json: { ...series, seasons } });
	});
