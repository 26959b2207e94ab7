import {
	fetchMovieCharts,
	fetchRecommendations,
	type MovieCharts,
} from "@reelhand/api/manager/lookup";
import { isDefined } from "@reelhand/models/collections";
import type { LibraryIndex } from "@reelhand/models/library";
import { type RatedTitle, rankByScore, rankByVoteCount } from "@reelhand/models/ranking";
import type { Service } from "@reelhand/models/service";
import { STARTER_PICKS } from "@reelhand/models/starter-picks";
import type { Title, TitleKind, TitleSummary } from "@reelhand/models/title";
import { HOUR_MS } from "@reelhand/models/units";
import pLimit from "p-limit";
import { useMemo } from "react";
import { useLibraryIndex } from "../library/queries";
import type { ServiceQuery } from "../query/descriptor";
import { useServiceQueries, useServiceQuery } from "../query/hooks";
import { isAnyLoading, type QueryStatus } from "../query/status";
import { useLookupManager } from "../titles/details";
import { createTitleLookupQuery } from "../titles/queries";

const CHART_REFRESH_INTERVAL_MS = 6 * HOUR_MS;

type DiscoverRowId =
	| "popularMovies"
	| "trendingMovies"
	| "recommendedMovies"
	| "topRatedMovies"
	| "moviePicks"
	| "popularSeries"
	| "topRatedSeries"
	| "seriesPicks";

/** `titles` is undefined while the row is loading. */
export type DiscoverRow = { id: DiscoverRowId; titles: TitleSummary[] | undefined };

export type Discover = {
	rows: DiscoverRow[];
	indexes: Record<TitleKind, LibraryIndex>;
	statuses: QueryStatus[];
};

const createChartsQuery = (serviceId: string): ServiceQuery<MovieCharts> => ({
	serviceId,
	key: ["charts"],
	fetch: fetchMovieCharts,
	persistence: "permanent",
	minRefreshIntervalMs: CHART_REFRESH_INTERVAL_MS,
});

const createRecommendationsQuery = (serviceId: string): ServiceQuery<Title[]> => ({
	serviceId,
	key: ["recommendations"],
	fetch: fetchRecommendations,
	persistence: "permanent",
	minRefreshIntervalMs: CHART_REFRESH_INTERVAL_MS,
});

const listRatedTitles = (index: LibraryIndex, titles: Title[]): RatedTitle[] => [
	...Array.from(index.values(), (entry) => ({
		title: entry[0],
		rating: { value: entry[0].ratingValue, voteCount: entry[0].voteCount },
	})),
	...titles.flatMap((title) => (title.rating ? [{ title, rating: title.rating }] : [])),
];

// Lookups can be slow, and a dozen at once would take every connection to the host.
const enqueuePickLookup = pLimit(2);

const createPickQuery = (serviceId: string, externalId: number): ServiceQuery<Title | null> => {
	const query = createTitleLookupQuery(serviceId, externalId);
	return { ...query, fetch: (connection) => enqueuePickLookup(() => query.fetch(connection)) };
};

/** Returns the bundled picks, with artwork and ratings from `manager` as its lookups answer. */
const useStarterPicks = (kind: TitleKind, manager: Service | undefined): Title[] => {
	const picks = STARTER_PICKS[kind];
	const { data } = useServiceQueries(
		manager ? picks.map((pick) => createPickQuery(manager.id, pick.externalId)) : [],
	);
	return useMemo(() => picks.map((pick, index) => data[index] ?? pick), [picks, data]);
};

const createRow = (
	id: DiscoverRowId,
	titles: TitleSummary[] | undefined,
	statuses: QueryStatus[],
): DiscoverRow | null => {
	if (titles?.length) {
		return { id, titles };
	}
	return isAnyLoading(statuses) ? { id, titles: undefined } : null;
};

export const useDiscover = (): Discover => {
	const radarr = useLookupManager("movie");
	const { data: movieIndex, statuses: movieStatuses } = useLibraryIndex("movie");
	const { data: seriesIndex, statuses: seriesStatuses } = useLibraryIndex("series");
	const { data: charts, statuses: chartStatuses } = useServiceQuery(
		radarr ? createChartsQuery(radarr.id) : null,
	);
	const recommendations = useServiceQuery(radarr ? createRecommendationsQuery(radarr.id) : null);
	const needsMoviePicks = !charts?.popular.length && !isAnyLoading(chartStatuses);
	const moviePicks = useStarterPicks("movie", needsMoviePicks ? radarr : undefined);
	const seriesPicks = useStarterPicks("series", useLookupManager("series"));

	const topRatedMovies = useMemo(
		() =>
			rankByScore(
				listRatedTitles(movieIndex, charts ? [...charts.popular, ...charts.trending] : []),
			),
		[movieIndex, charts],
	);
	const topRatedSeries = useMemo(
		() => rankByScore(listRatedTitles(seriesIndex, seriesPicks)),
		[seriesIndex, seriesPicks],
	);
	const popularSeries = useMemo(
		() => rankByVoteCount(listRatedTitles(seriesIndex, [])),
		[seriesIndex],
	);
	const indexes = useMemo(
		() => ({ movie: movieIndex, series: seriesIndex }),
		[movieIndex, seriesIndex],
	);

	const rows = [
		needsMoviePicks
			? createRow("moviePicks", moviePicks, [])
			: createRow("popularMovies", charts?.popular, chartStatuses),
		createRow("popularSeries", popularSeries, seriesStatuses),
		createRow("topRatedMovies", topRatedMovies, [...chartStatuses, ...movieStatuses]),
		createRow("topRatedSeries", topRatedSeries, seriesStatuses),
		createRow("trendingMovies", charts?.trending, chartStatuses),
		createRow("recommendedMovies", recommendations.data, recommendations.statuses),
		createRow("seriesPicks", seriesPicks, []),
	];
	return {
		rows: rows.filter(isDefined),
		indexes,
		statuses: [...chartStatuses, ...recommendations.statuses, ...movieStatuses, ...seriesStatuses],
	};
};
