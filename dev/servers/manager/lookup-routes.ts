import { createSearchMatcher, normalizeSearchText } from "@reelhand/models/search-text";
import { RELEASE_TYPES } from "@reelhand/models/title";
import { Hono } from "hono";
import type { CatalogTitle } from "../catalog/catalog";
import { MOVIE_ROWS } from "../catalog/movies";
import type { FakeApp, FakeContext, FakeEnv } from "../fake-server";
import { isFlagSet } from "./http";
import type { FakeManager } from "./state";
import { createTitleResource } from "./title-resources";

const MAX_RESULT_COUNT = 20;

// The fields of a lookup result that Radarr's import list resource also has. It never has an `id`.
const LIST_MOVIE_FIELDS = [
	"title",
	"sortTitle",
	"year",
	"overview",
	"genres",
	"runtime",
	"remotePoster",
	"tmdbId",
	"studio",
	"certification",
	"status",
	"ratings",
	"youTubeTrailerId",
	...RELEASE_TYPES,
];

const findCatalogTitles = (manager: FakeManager, term: string): CatalogTitle[] => {
	const externalId = /^t[mv]db:(\d+)$/.exec(term)?.[1];
	const matchesTerm = createSearchMatcher(term);
	return manager.catalog
		.filter((title) =>
			externalId
				? title.externalId === Number(externalId)
				: matchesTerm(normalizeSearchText(title.name)),
		)
		.slice(0, MAX_RESULT_COUNT);
};

const listDiscoverMovies = (manager: FakeManager, context: FakeContext): object[] =>
	manager.catalog.slice(0, MOVIE_ROWS.length).flatMap((catalog, index) => {
		const hasLists = !manager.faults.lacksDiscoverLists;
		const isExisting = manager.findTitle(catalog.externalId) !== undefined;
		const flags = {
			isPopular: hasLists && isFlagSet(context, "includePopular") && index < 20,
			isTrending: hasLists && isFlagSet(context, "includeTrending") && index >= 15 && index < 35,
			isRecommendation: isFlagSet(context, "includeRecommendations") && index >= 30 && !isExisting,
		};
		const resource = createTitleResource(manager, catalog);
		const fields = Object.fromEntries(LIST_MOVIE_FIELDS.map((field) => [field, resource[field]]));
		return Object.values(flags).includes(true)
			? [{ ...fields, ...flags, isExisting, isExcluded: false, lists: [] }]
			: [];
	});

export const createLookupRoutes = (manager: FakeManager): FakeApp => {
	const app = new Hono<FakeEnv>().get(`/${manager.kind}/lookup`, (context) => {
		const term = context.req.query("term")?.trim();
		if (!term) {
			return context.json(
				{ message: "Search for '' failed. Invalid response received from the metadata service." },
				503,
			);
		}
		return context.json(
			findCatalogTitles(manager, term).map((catalog) =>
				createTitleResource(manager, catalog, manager.findTitle(catalog.externalId)),
			),
		);
	});
	return manager.kind === "movie"
		? app.get("/importlist/movie", (context) => context.json(listDiscoverMovies(manager, context)))
		: app;
};
