import { STARTER_PICKS } from "@reelhand/models/starter-picks";
import type { TitleKind } from "@reelhand/models/title";
import { DAY_MS } from "@reelhand/models/units";
import { createRandom } from "../random";
import { type CatalogRow, MOVIE_ROWS } from "./movies";
import { SERIES_ROWS } from "./series";

export type CatalogTitle = {
	kind: TitleKind;
	externalId: number;
	name: string;
	year: number;
	genres: string[];
	overview: string;
	studio: string;
	rating: number;
	voteCount: number;
	runtimeMinutes: number;
	/** Midnight UTC of a movie's digital release, or of the premiere of a series' latest season. */
	releasedAt: number;
	seasonEpisodeCounts: number[];
};

// Invented titles use ids far above the real databases' ranges.
const FIRST_INVENTED_ID = 9_000_000;
const FIRST_GENERATED_ID = 9_100_000;

const STUDIOS = [
	"Lamplight Pictures",
	"North Pier",
	"Juniper Films",
	"Two Herons",
	"Meridian Works",
];
const ADJECTIVES =
	"Silent Crimson Distant Broken Golden Hidden Restless Frozen Electric Hollow Burning Gentle Savage Pale Endless Crooked Sunken Bright Wandering Final Élite Northern".split(
		" ",
	);
const NOUNS =
	"River Empire Garden Signal Harbour Witness Engine Orchard Frontier Mirror Voyage Kingdom Letter Summit Carnival Shadow Island Promise Compass Verdict Château Tide".split(
		" ",
	);
const SUFFIXES = [
	"",
	"",
	" of Avalon",
	" at Dawn",
	" in Winter",
	" Returns",
	" II",
	": Reckoning",
	" of the North",
	" Protocol",
];

export const getUtcMidnight = (offsetDays: number): number =>
	(Math.floor(Date.now() / DAY_MS) + offsetDays) * DAY_MS;

const createCatalogTitle = (
	kind: TitleKind,
	externalId: number,
	[name, genre, releaseOffsetDays, overview, seasonEpisodeCounts = []]: [...CatalogRow, number[]?],
): CatalogTitle => {
	const random = createRandom(externalId);
	const releasedAt = getUtcMidnight(releaseOffsetDays);
	return {
		kind,
		externalId,
		name,
		overview,
		releasedAt,
		seasonEpisodeCounts,
		year: new Date(releasedAt).getUTCFullYear() - Math.max(0, seasonEpisodeCounts.length - 1),
		genres: [...new Set([genre, random.pickItem(["Drama", "Adventure", "Mystery"])])],
		studio: random.pickItem(STUDIOS),
		rating: random.getInteger(58, 89) / 10,
		voteCount: random.getInteger(400, 240_000),
		runtimeMinutes: kind === "movie" ? random.getInteger(84, 152) : random.getInteger(24, 58),
	};
};

/** Returns the titles that lookups can find: the invented ones and the app's starter picks. */
export const createCatalog = (kind: TitleKind): CatalogTitle[] => [
	...(kind === "movie" ? MOVIE_ROWS : SERIES_ROWS).map((row, index) =>
		createCatalogTitle(kind, FIRST_INVENTED_ID + (kind === "movie" ? 0 : 1000) + index, row),
	),
	...STARTER_PICKS[kind].map(({ externalId, name, genres, year, overview }) => {
		const offsetDays = Math.round((Date.UTC(year ?? 2000, 6) - Date.now()) / DAY_MS);
		return {
			...createCatalogTitle(kind, externalId, [
				name,
				"",
				offsetDays,
				overview,
				kind === "series" ? [8] : [],
			]),
			genres,
		};
	}),
];

/** Two of every three invented titles start in the library. */
export const isInitiallyOwned = (title: CatalogTitle): boolean =>
	title.externalId >= FIRST_INVENTED_ID && (title.externalId % 1000) % 3 !== 0;

export const generateTitles = (kind: TitleKind, count: number, seed: number): CatalogTitle[] => {
	const random = createRandom(seed);
	return Array.from({ length: count }, (_, index) => {
		const name = `${random.pickItem(["The ", "", ""])}${random.pickItem(ADJECTIVES)} ${random.pickItem(NOUNS)}${random.pickItem(SUFFIXES)}`;
		const [, genre, , overview] = random.pickItem(MOVIE_ROWS);
		return createCatalogTitle(kind, FIRST_GENERATED_ID + index, [
			name,
			genre,
			-random.getInteger(120, 15_000),
			overview,
			kind === "series" ? [10, 10] : [],
		]);
	});
};
