import { deduplicateBy } from "@reelhand/models/collections";
import type { Service } from "@reelhand/models/service";
import { getTitleKind, type Title } from "@reelhand/models/title";
import type { ReadConnection } from "../http/connection";
import { mapRows } from "../wire";
import { getManagerConfig } from "./config";
import { fetchManagerJson } from "./requests";
import { mapTitle } from "./title-mapping";

export const lookUpTitles = async (connection: ReadConnection, term: string): Promise<Title[]> => {
	const { service } = connection;
	const rows = await fetchManagerJson(
		connection,
		`${getTitleKind(service)}/lookup`,
		{ term },
		"lookup",
	);
	return deduplicateBy(
		mapRows(rows, (row) => mapTitle(service, row)).items,
		(title) => title.externalId,
	);
};

/** Resolves to null if the metadata service does not know `externalId`. */
export const lookUpTitleById = async (
	connection: ReadConnection,
	externalId: number,
): Promise<Title | null> => {
	const titles = await lookUpTitles(
		connection,
		`${getManagerConfig(connection.service).lookupPrefix}:${externalId}`,
	);
	return titles.find((title) => title.externalId === externalId) ?? null;
};

// Radarr mixes the movies of the user's own import lists into every response.
const mapFlaggedMovies = (service: Service, rows: unknown, flag: string): Title[] =>
	mapRows(rows, (row) =>
		row[flag] === true && row.isExcluded !== true ? mapTitle(service, row) : null,
	).items;

export type MovieCharts = { popular: Title[]; trending: Title[] };

/** Both lists are empty on Radarr before 5.3.4, which ignores the flags. */
export const fetchMovieCharts = async (connection: ReadConnection): Promise<MovieCharts> => {
	const rows = await fetchManagerJson(
		connection,
		"importlist/movie",
		{ includePopular: true, includeTrending: true },
		"lookup",
	);
	return {
		popular: mapFlaggedMovies(connection.service, rows, "isPopular"),
		trending: mapFlaggedMovies(connection.service, rows, "isTrending"),
	};
};

/** A separate request, because including recommendations changes the order of the charts. */
export const fetchRecommendations = async (connection: ReadConnection): Promise<Title[]> => {
	const rows = await fetchManagerJson(
		connection,
		"importlist/movie",
		{ includeRecommendations: true },
		"lookup",
	);
	return mapFlaggedMovies(connection.service, rows, "isRecommendation");
};
