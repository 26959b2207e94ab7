import { compareStrings, groupBy, type NonEmptyArray } from "./collections";
import { addDaysToDay, getLocalDay, getMonthOfDay } from "./dates";
import {
	compareEpisodeNumbers,
	type EpisodeNumber,
	type FileStatus,
	getFileStatus,
} from "./library";
import type { SearchScope } from "./release";
import { getTitleKey, type ReleaseDate, type ReleaseType, type TitleSummary } from "./title";

const RADAR_DAY_COUNT = 14;
/** The longest range that never spans more than two months. */
const UPCOMING_DAY_COUNT = 28;

/** A release as one server reports it. An episode stores an instant, so it follows the device's time zone. */
export type CalendarEntry = { title: TitleSummary; hasFile: boolean } & (
	| { kind: "movie"; release: ReleaseDate }
	| { kind: "series"; airsAt: number; episode: EpisodeNumber & { name: string } }
);

/** One movie release, or the episodes of one series on one day, over all servers. */
export type CalendarEvent = {
	key: string;
	day: string;
	title: TitleSummary;
	releaseType: ReleaseType | null;
	airsAt: number | null;
	episodes: (EpisodeNumber & { name: string })[];
	status: FileStatus;
};

/** An inclusive range of calendar dates. */
export type DayRange = { firstDay: string; lastDay: string };

export const getUpcomingRange = (today: string): DayRange => ({
	firstDay: today,
	lastDay: addDaysToDay(today, UPCOMING_DAY_COUNT - 1),
});

/** Groups the events of the next 14 days by day. */
export const groupRadarEvents = (
	upcomingEvents: CalendarEvent[],
	today: string,
): Map<string, CalendarEvent[]> => {
	const endDay = addDaysToDay(today, RADAR_DAY_COUNT);
	return groupBy(
		upcomingEvents.filter((event) => event.day < endDay),
		(event) => event.day,
	);
};

// Days compare as strings, so day 31 is a valid upper bound for every month.
export const getMonthRange = (month: string): DayRange => ({
	firstDay: `${month}-01`,
	lastDay: `${month}-31`,
});

/** Lists the months of a range that spans at most two. */
export const listRangeMonths = (range: DayRange): string[] => [
	...new Set([range.firstDay, range.lastDay].map(getMonthOfDay)),
];

const getEntryDay = (entry: CalendarEntry): string =>
	entry.kind === "movie" ? entry.release.day : getLocalDay(entry.airsAt);

const getEventKey = (entry: CalendarEntry): string =>
	`${getEntryDay(entry)}:${getTitleKey(entry.title)}:${entry.kind === "movie" ? entry.release.type : "episodes"}`;

const createEvent = (
	key: string,
	entries: NonEmptyArray<CalendarEntry>,
	now: number,
): CalendarEvent => {
	const [first] = entries;
	const event = { key, day: getEntryDay(first), title: first.title };
	if (first.kind === "movie") {
		// No file is expected from a cinema release.
		const isDue = first.release.type !== "inCinemas" && event.day <= getLocalDay(now);
		const hasFile = entries.some((entry) => entry.hasFile);
		const status = getFileStatus({
			fileCount: Number(hasFile),
			expectedFileCount: Number(isDue),
			monitored: true,
		});
		return { ...event, releaseType: first.release.type, airsAt: null, episodes: [], status };
	}
	const episodeEntries = entries.filter((entry) => entry.kind === "series");
	const copiesByEpisode = [
		...groupBy(
			episodeEntries,
			({ episode }) => `${episode.seasonNumber}:${episode.episodeNumber}`,
		).values(),
	];
	return {
		...event,
		releaseType: null,
		airsAt: Math.min(...episodeEntries.map((entry) => entry.airsAt)),
		episodes: copiesByEpisode.map((copies) => copies[0].episode).sort(compareEpisodeNumbers),
		status: getFileStatus({
			fileCount: copiesByEpisode.filter((copies) => copies.some((copy) => copy.hasFile)).length,
			expectedFileCount: copiesByEpisode.filter((copies) => copies[0].airsAt <= now).length,
			monitored: true,
		}),
	};
};

/** Merges every server's `entries` within `range` into events in chronological order. */
export const createCalendarEvents = (
	entries: CalendarEntry[],
	range: DayRange,
	now: number,
): CalendarEvent[] =>
	Array.from(groupBy(entries, getEventKey), ([key, group]) => createEvent(key, group, now))
		.filter((event) => event.day >= range.firstDay && event.day <= range.lastDay)
		.sort(
			(first, second) =>
				compareStrings(first.day, second.day) ||
				(first.airsAt ?? 0) - (second.airsAt ?? 0) ||
				compareStrings(first.title.name, second.title.name),
		);

/** Returns the search that would find the missing files of `event`, or null if none is missing. */
export const getEventSearchScope = ({
	status,
	title: { remoteId },
	episodes: [episode],
}: CalendarEvent): SearchScope | null => {
	if (status !== "missing" || !remoteId) {
		return null;
	}
	return episode
		? { type: "season", remoteId, seasonNumber: episode.seasonNumber }
		: { type: "title", remoteId };
};
