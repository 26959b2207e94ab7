import { isDefined } from "./collections";
import type { Service, ServiceType } from "./service";

export const TITLE_KINDS = ["movie", "series"] as const;
export type TitleKind = (typeof TITLE_KINDS)[number];

export const getManagerType = (kind: TitleKind): ServiceType =>
	kind === "movie" ? "movies" : "series";

export const getTitleKind = (manager: Pick<Service, "type">): TitleKind =>
	manager.type === "movies" ? "movie" : "series";

export const listManagedKinds = (services: Service[]): TitleKind[] =>
	TITLE_KINDS.filter((kind) => services.some((service) => service.type === getManagerType(kind)));

/** Identifies a title across servers. `externalId` is a movie's tmdbId or a series' tvdbId. */
export type TitleRef = { kind: TitleKind; externalId: number };

/** Identifies one server's copy of a title. `remoteId` is unique only within that server. */
export type CopyRef = { serviceId: string; remoteId: number };

/** What a tile or row needs to draw a title. */
export type TitleSummary = TitleRef & {
	name: string;
	year: number | null;
	/** Public image address. Absent where `serviceId` and `remoteId` locate the poster. */
	posterUrl?: string;
} & Partial<CopyRef>;

export type Rating = { value: number; voteCount: number };

export const RELEASE_TYPES = ["inCinemas", "digitalRelease", "physicalRelease"] as const;
export type ReleaseType = (typeof RELEASE_TYPES)[number];

/** `day` is a calendar date (`yyyy-MM-dd`) and is never shifted between time zones. */
export type ReleaseDate = { type: ReleaseType; day: string };

export const TITLE_STATUSES = [
	"tba",
	"announced",
	"inCinemas",
	"released",
	"continuing",
	"ended",
	"upcoming",
] as const;

export type Title = TitleSummary & {
	overview: string;
	genres: string[];
	rating: Rating | null;
	runtimeMinutes: number | null;
	seasonCount: number | null;
	certification: string | null;
	/** A movie's studio or a series' network. */
	studio: string | null;
	status: (typeof TITLE_STATUSES)[number] | null;
	youTubeTrailerId: string | null;
	releaseDates: ReleaseDate[];
};

export const isFullTitle = (title: TitleSummary): title is Title => "overview" in title;

export const getTitleKey = (title: TitleRef): string => `${title.kind}:${title.externalId}`;

export type TitlePath = `/${TitleKind}/${number}`;

export const getTitlePath = (title: TitleRef): TitlePath => `/${title.kind}/${title.externalId}`;

/** Parses the id segment of a title link. Returns null unless it is a positive integer. */
export const parseExternalId = (text: string | undefined): number | null =>
	text && /^[1-9]\d{0,9}$/.test(text) ? Number(text) : null;

/** Returns the trailer's address, or a video search where the manager knows no trailer. */
export const getTrailerUrl = (title: Title): string => {
	if (title.youTubeTrailerId) {
		return `https://www.youtube.com/watch?${new URLSearchParams({ v: title.youTubeTrailerId })}`;
	}
	const searchQuery = [title.name, title.year, "trailer"].filter(isDefined).join(" ");
	return `https://www.youtube.com/results?${new URLSearchParams({ search_query: searchQuery })}`;
};
