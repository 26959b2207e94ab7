import type { CalendarEvent } from "@reelhand/models/calendar";
import type { EpisodeNumber, LibraryItem, Season, TitleCopy } from "@reelhand/models/library";
import type { Title, TitleSummary } from "@reelhand/models/title";
import { t } from "@reelhand/translations";
import { formatFileSize, formatRating, joinFacts } from "./format-number";
import { formatDuration, formatTime } from "./format-time";

const padNumber = (number: number): string => String(number).padStart(2, "0");

export const formatEpisodeNumber = ({ seasonNumber, episodeNumber }: EpisodeNumber): string =>
	`S${padNumber(seasonNumber)}E${padNumber(episodeNumber)}`;

export const formatSeasonName = (seasonNumber: number): string =>
	seasonNumber === 0 ? t("values.specials") : t("values.season", { seasonNumber });

/** Formats sorted `episodes` as "S01E01", as "S01E01–E08" if they are consecutive, or else as a count. */
export const formatEpisodeRange = (episodes: EpisodeNumber[]): string | null => {
	const first = episodes[0];
	const last = episodes.at(-1);
	if (!first || !last) {
		return null;
	}
	if (episodes.length === 1) {
		return formatEpisodeNumber(first);
	}
	const isConsecutive =
		first.seasonNumber === last.seasonNumber &&
		last.episodeNumber - first.episodeNumber === episodes.length - 1;
	return isConsecutive
		? `${formatEpisodeNumber(first)}–E${padNumber(last.episodeNumber)}`
		: t("values.episodeCount", { count: episodes.length });
};

export const formatTitleWithYear = ({ name, year }: Pick<TitleSummary, "name" | "year">): string =>
	year ? t("values.titleWithYear", { name, year }) : name;

export const describeTitleFacts = (title: Title): string =>
	joinFacts(
		title.year,
		title.seasonCount
			? t("values.seasonCount", { count: title.seasonCount })
			: title.runtimeMinutes && formatDuration(title.runtimeMinutes * 60),
		title.certification,
		title.rating && formatRating(title.rating.value),
	);

export const describeEpisodeProgress = ({
	fileCount,
	expectedFileCount,
}: Pick<Season, "fileCount" | "expectedFileCount">): string =>
	t("values.episodeProgress", { fileCount, count: expectedFileCount });

export const describeCopyFiles = (item: LibraryItem, copy: TitleCopy | undefined): string =>
	joinFacts(
		item.kind === "series" ? describeEpisodeProgress(item) : copy?.file?.quality,
		item.sizeBytes > 0 && formatFileSize(item.sizeBytes),
	);

/** Returns the release type of a movie, or the episode numbers of a series. */
export const describeEventRelease = (event: CalendarEvent): string =>
	event.releaseType
		? t(`values.releaseType.${event.releaseType}`)
		: (formatEpisodeRange(event.episodes) ?? "");

export const describeCalendarEvent = (event: CalendarEvent): string =>
	joinFacts(
		describeEventRelease(event),
		event.episodes.length > 1
			? t("values.episodeCount", { count: event.episodes.length })
			: event.episodes[0]?.name,
		event.airsAt !== null && formatTime(event.airsAt),
	);
