import type { Title, TitleKind } from "./title";

type StarterPick = [
	externalId: number,
	name: string,
	year: number,
	genres: string[],
	overview: string,
];

const MOVIE_PICKS: StarterPick[] = [
	[
		603,
		"The Matrix",
		1999,
		["Action", "Science Fiction"],
		"A programmer learns that daily life is a simulation and joins the people trying to switch it off.",
	],
	[
		129,
		"Spirited Away",
		2001,
		["Animation", "Fantasy"],
		"A ten-year-old takes a job in a bathhouse for spirits to win back her parents.",
	],
	[
		496243,
		"Parasite",
		2019,
		["Thriller", "Drama"],
		"A struggling family talks its way, one job at a time, into a wealthy household.",
	],
	[
		27205,
		"Inception",
		2010,
		["Action", "Science Fiction"],
		"Thieves who work inside dreams are hired to leave an idea behind instead of taking one.",
	],
	[
		238,
		"The Godfather",
		1972,
		["Crime", "Drama"],
		"The son who wanted no part in the family business ends up running it.",
	],
	[
		76341,
		"Mad Max: Fury Road",
		2015,
		["Action", "Adventure"],
		"A drifter and a defecting driver race a warlord's convoy across the desert.",
	],
	[
		194,
		"Amélie",
		2001,
		["Comedy", "Romance"],
		"A shy Paris waitress secretly mends her neighbours' lives and neglects her own.",
	],
	[
		329865,
		"Arrival",
		2016,
		["Science Fiction", "Drama"],
		"A linguist must learn why visitors have landed before the world's armies guess.",
	],
	[
		120467,
		"The Grand Budapest Hotel",
		2014,
		["Comedy", "Drama"],
		"A concierge and his lobby boy are caught up in a dispute over an inherited painting.",
	],
	[
		348,
		"Alien",
		1979,
		["Horror", "Science Fiction"],
		"A freighter's crew answers a signal and brings something back on board.",
	],
	[
		244786,
		"Whiplash",
		2014,
		["Drama", "Music"],
		"A young drummer meets a teacher who believes that cruelty makes greatness.",
	],
	[
		862,
		"Toy Story",
		1995,
		["Animation", "Family"],
		"A cowboy doll loses his place as the favourite to a space ranger who thinks he is real.",
	],
];

const SERIES_PICKS: StarterPick[] = [
	[
		81189,
		"Breaking Bad",
		2008,
		["Crime", "Drama"],
		"A chemistry teacher with cancer starts cooking drugs and finds that he likes the power.",
	],
	[
		371980,
		"Severance",
		2022,
		["Drama", "Mystery"],
		"Office workers whose memories stop at the lift begin to ask what their job is for.",
	],
	[
		360893,
		"Chernobyl",
		2019,
		["Drama", "History"],
		"The 1986 reactor explosion, the clean-up and the lies told about both.",
	],
	[
		79126,
		"The Wire",
		2002,
		["Crime", "Drama"],
		"One wiretap case widens into a portrait of Baltimore and its institutions.",
	],
	[
		314614,
		"Fleabag",
		2016,
		["Comedy", "Drama"],
		"A London café owner jokes her way around a grief that she will not name.",
	],
	[
		74852,
		"Avatar: The Last Airbender",
		2005,
		["Animation", "Adventure"],
		"A boy wakes after a century in the ice with four elements to master and a war to end.",
	],
	[
		338186,
		"Succession",
		2018,
		["Drama"],
		"Four heirs compete for a media empire that their father has no wish to hand over.",
	],
	[
		280619,
		"The Expanse",
		2015,
		["Science Fiction", "Drama"],
		"A missing woman and a destroyed ice hauler push Earth, Mars and the Belt towards war.",
	],
	[
		75299,
		"The Sopranos",
		1999,
		["Crime", "Drama"],
		"A New Jersey mob boss takes his panic attacks to a psychiatrist.",
	],
];

const createTitle = (
	kind: TitleKind,
	[externalId, name, year, genres, overview]: StarterPick,
): Title => ({
	kind,
	externalId,
	name,
	year,
	genres,
	overview,
	rating: null,
	runtimeMinutes: null,
	seasonCount: null,
	certification: null,
	studio: null,
	status: null,
	youTubeTrailerId: null,
	releaseDates: [],
});

/** Bundled titles for Discover where no manager supplies a list. They carry no rating or artwork. */
export const STARTER_PICKS: Record<TitleKind, Title[]> = {
	movie: MOVIE_PICKS.map((pick) => createTitle("movie", pick)),
	series: SERIES_PICKS.map((pick) => createTitle("series", pick)),
};
