import type { MinimumAvailability, SeriesType } from "./add-options";
import { groupBy, type NonEmptyArray, type RowList } from "./collections";
import type { CopyRef, Title, TitleSummary } from "./title";

/** One server's copy of a title, trimmed to what lists need. */
export type LibraryItem = TitleSummary &
	CopyRef & {
		/** `name` after `normalizeSearchText`. */
		searchText: string;
		monitored: boolean;
		qualityProfileId: number;
		tagIds: number[];
		addedAt: number;
		sizeBytes: number;
		ratingValue: number;
		voteCount: number;
		fileCount: number;
		/** Files that could exist by now: 1 for an available movie, the aired episodes for a series. */
		expectedFileCount: number;
	};

/** Every server's copy of one title, in service order. */
export type LibraryEntry = NonEmptyArray<LibraryItem>;

export type MediaFile = { id: number; quality: string | null; sizeBytes: number };

export type Season = {
	seasonNumber: number;
	monitored: boolean;
	fileCount: number;
	expectedFileCount: number;
	sizeBytes: number;
};

export type EpisodeNumber = { seasonNumber: number; episodeNumber: number };

export type Episode = EpisodeNumber & {
	id: number;
	name: string;
	airsAt: number | null;
	monitored: boolean;
	file: MediaFile | null;
};

/** One server's copy of a title in full. */
export type TitleCopy = {
	item: LibraryItem;
	title: Title;
	rootFolderPath: string;
	minimumAvailability: MinimumAvailability;
	seriesType: SeriesType;
	file: MediaFile | null;
	seasons: Season[];
};

/** The fields to change. The server leaves absent fields as they are. */
export type TitleEdit = {
	monitored?: boolean;
	qualityProfileId?: number;
	rootFolderPath?: string;
	moveFiles?: boolean;
	minimumAvailability?: MinimumAvailability;
	seriesType?: SeriesType;
	addedTagIds?: number[];
	removedTagIds?: number[];
};

export type FileStatus = "downloaded" | "missing" | "unreleased" | "unmonitored";

export const getFileStatus = ({
	fileCount,
	expectedFileCount,
	monitored,
}: Pick<LibraryItem, "fileCount" | "expectedFileCount" | "monitored">): FileStatus => {
	if (fileCount > 0 && fileCount >= expectedFileCount) {
		return "downloaded";
	}
	if (!monitored) {
		return "unmonitored";
	}
	return expectedFileCount > 0 ? "missing" : "unreleased";
};

const STATUS_PRECEDENCE: FileStatus[] = ["missing", "downloaded", "unreleased"];

/** Summarizes several servers' copies. A missing copy is never hidden by a downloaded one. */
export const getEntryStatus = (entry: LibraryEntry): FileStatus =>
	STATUS_PRECEDENCE.find((status) => entry.some((item) => getFileStatus(item) === status)) ??
	"unmonitored";

export const getEpisodeFileStatus = (episode: Episode, now: number): FileStatus =>
	getFileStatus({
		fileCount: episode.file ? 1 : 0,
		expectedFileCount: episode.airsAt !== null && episode.airsAt <= now ? 1 : 0,
		monitored: episode.monitored,
	});

export const compareEpisodeNumbers = (first: EpisodeNumber, second: EpisodeNumber): number =>
	first.seasonNumber - second.seasonNumber || first.episodeNumber - second.episodeNumber;

export const applyEditToItem = (item: LibraryItem, edit: TitleEdit): LibraryItem => ({
	...item,
	monitored: edit.monitored ?? item.monitored,
	qualityProfileId: edit.qualityProfileId ?? item.qualityProfileId,
	tagIds: [...new Set([...item.tagIds, ...(edit.addedTagIds ?? [])])].filter(
		(id) => !edit.removedTagIds?.includes(id),
	),
});

export const applyEditToCopy = (copy: TitleCopy, edit: TitleEdit): TitleCopy => ({
	...copy,
	item: applyEditToItem(copy.item, edit),
	rootFolderPath: edit.rootFolderPath ?? copy.rootFolderPath,
	minimumAvailability: edit.minimumAvailability ?? copy.minimumAvailability,
	seriesType: edit.seriesType ?? copy.seriesType,
});

/** Library entries of one title kind, keyed by `externalId`. */
export type LibraryIndex = Map<number, LibraryEntry>;

export const mergeLibraries = (libraries: RowList<LibraryItem>[]): LibraryIndex =>
	groupBy(
		libraries.flatMap((library) => library.items),
		(item) => item.externalId,
	);
