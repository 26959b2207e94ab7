import type { AddOptions } from "@reelhand/models/add-options";
import type { Service } from "@reelhand/models/service";
import { getTitleKind, type TitleKind } from "@reelhand/models/title";
import type { WantedList } from "@reelhand/models/wanted";
import type { RequestParameters } from "../http/api-request";
import type { WireRecord } from "../wire";

/** The names and parameters in which the Radarr and Sonarr APIs differ. */
type ManagerConfig = {
	/** Both the route of the library and the field that nests a title in other records. */
	kind: TitleKind;
	idField: string;
	idsField: string;
	externalIdField: string;
	lookupPrefix: string;
	titleIncludes: RequestParameters;
	episodeIncludes: RequestParameters;
	queueIncludes: RequestParameters;
	wantedSort: RequestParameters;
	wantedSearchCommands: Record<WantedList, string>;
	createAddFields: (options: AddOptions) => WireRecord;
	createSearchCommands: (remoteIds: number[]) => WireRecord[];
};

const MANAGER_CONFIGS: Record<TitleKind, ManagerConfig> = {
	movie: {
		kind: "movie",
		idField: "movieId",
		idsField: "movieIds",
		externalIdField: "tmdbId",
		lookupPrefix: "tmdb",
		titleIncludes: { includeMovie: true },
		episodeIncludes: {},
		queueIncludes: { includeUnknownMovieItems: true },
		wantedSort: { sortKey: "movieMetadata.sortTitle", sortDirection: "ascending" },
		wantedSearchCommands: { missing: "MissingMoviesSearch", cutoff: "CutoffUnmetMoviesSearch" },
		createAddFields: (options) => ({
			minimumAvailability: options.minimumAvailability,
			addOptions: {
				monitor: options.monitored ? "movieOnly" : "none",
				searchForMovie: options.searchOnAdd,
			},
		}),
		createSearchCommands: (movieIds) => [{ name: "MoviesSearch", movieIds }],
	},
	series: {
		kind: "series",
		idField: "seriesId",
		idsField: "seriesIds",
		externalIdField: "tvdbId",
		lookupPrefix: "tvdb",
		titleIncludes: { includeSeries: true, includeEpisode: true },
		episodeIncludes: { includeSeries: true },
		queueIncludes: { includeUnknownSeriesItems: true },
		wantedSort: { sortKey: "episodes.airDateUtc", sortDirection: "descending" },
		wantedSearchCommands: { missing: "MissingEpisodeSearch", cutoff: "CutoffUnmetEpisodeSearch" },
		createAddFields: (options) => ({
			seriesType: options.seriesType,
			// The API defaults to false, unlike Sonarr's own Add form.
			seasonFolder: true,
			addOptions: { monitor: options.monitorOption, searchForMissingEpisodes: options.searchOnAdd },
		}),
		createSearchCommands: (seriesIds) =>
			seriesIds.map((seriesId) => ({ name: "SeriesSearch", seriesId })),
	},
};

export const getManagerConfig = (service: Service): ManagerConfig =>
	MANAGER_CONFIGS[getTitleKind(service)];
