import type { EpisodeNumber } from "@reelhand/models/library";
import type { CatalogTitle } from "../catalog/catalog";

export type FakeFile = { id: number; quality: string; sizeBytes: number };

export type FakeEpisode = EpisodeNumber & {
	id: number;
	name: string;
	airsAt: number;
	monitored: boolean;
	file: FakeFile | null;
};

/** The settings that a client can send when it adds or edits a title. */
export type FakeTitleSettings = {
	monitored: boolean;
	qualityProfileId: number;
	rootFolderPath: string;
	minimumAvailability: string;
	seriesType: string;
	seasonFolder: boolean;
	tags: number[];
};

export type FakeTitle = FakeTitleSettings & {
	id: number;
	catalog: CatalogTitle;
	addedAt: number;
	/** A movie's file. A series keeps its files on `episodes`. */
	file: FakeFile | null;
	episodes: FakeEpisode[];
	unmonitoredSeasons: Set<number>;
};

export type FakeRelease = {
	name: string;
	quality: string;
	sizeBytes: number;
	title: FakeTitle;
	episodes: FakeEpisode[];
};

export type FakeDownload = FakeRelease & {
	downloadId: string;
	/** One queue row id per episode, or one for a movie. */
	rowIds: number[];
	addedAt: number;
	/** Set for a download that SABnzbd is not working on, such as a torrent. */
	fixedStatus?: {
		status: string;
		protocol: "usenet" | "torrent";
		remainingBytes: number;
		rejection?: string;
	};
};

export type FakeHistoryEvent = {
	id: number;
	eventType: string;
	occurredAt: number;
	release: FakeRelease;
	episode: FakeEpisode | undefined;
};

export type FakeBackup = {
	id: number;
	type: "manual" | "scheduled";
	createdAt: number;
	apiKey: string;
};

export type ManagerFaults = {
	failsProfiles: boolean;
	/** Drops the connection on every queue page after the first. */
	dropsLaterQueuePages: boolean;
	/** Real servers answer a duplicate add with 400, and with 409 only if two adds race. */
	answersDuplicateWith409: boolean;
	/** Behaves as Radarr before 5.3.4, which has no popular or trending lists. */
	lacksDiscoverLists: boolean;
};
