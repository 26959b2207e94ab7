import { setEpisodeMonitored, setSeasonMonitored } from "@reelhand/api/manager/episodes";
import { deleteMediaFile } from "@reelhand/api/manager/library";
import { grabRelease, startSearch } from "@reelhand/api/manager/releases";
import type { Episode, LibraryItem, MediaFile } from "@reelhand/models/library";
import type { Release, SearchScope } from "@reelhand/models/release";
import type { CopyRef } from "@reelhand/models/title";
import type { Command } from "../command";
import type { Patch } from "../query/tracker";
import { createQueryUpdate, type QueryUpdate } from "../query/updates";
import { createCopyQuery, createEpisodesQuery } from "./queries";

const createEpisodesUpdate = (
	copy: CopyRef,
	seasonNumber: number,
	patch: Patch<Episode>,
): QueryUpdate =>
	createQueryUpdate(createEpisodesQuery(copy, seasonNumber), (episodes) => ({
		...episodes,
		items: episodes.items.map(patch),
	}));

export const createSeasonMonitorCommand = (
	item: LibraryItem,
	seasonNumber: number,
	monitored: boolean,
): Command => ({
	serviceId: item.serviceId,
	send: (connection) => setSeasonMonitored(connection, item.remoteId, seasonNumber, monitored),
	optimisticUpdates: [
		createQueryUpdate(
			createCopyQuery(item.serviceId, item),
			(copy) =>
				copy && {
					...copy,
					seasons: copy.seasons.map((season) =>
						season.seasonNumber === seasonNumber ? { ...season, monitored } : season,
					),
				},
		),
		createEpisodesUpdate(item, seasonNumber, (episode) => ({ ...episode, monitored })),
	],
	invalidatedQueries: ["copy", "wanted", "calendar"],
});

export const createEpisodeMonitorCommand = (
	copy: CopyRef,
	{ id, seasonNumber }: Episode,
	monitored: boolean,
): Command => ({
	serviceId: copy.serviceId,
	send: (connection) => setEpisodeMonitored(connection, id, monitored),
	optimisticUpdates: [
		createEpisodesUpdate(copy, seasonNumber, (episode) =>
			episode.id === id ? { ...episode, monitored } : episode,
		),
	],
	invalidatedQueries: ["copy", "wanted", "calendar"],
});

export const createDeleteFileCommand = (serviceId: string, file: MediaFile): Command => ({
	serviceId,
	send: (connection) => deleteMediaFile(connection, file.id),
	invalidatedQueries: ["copy", "episodes", "titleHistory", "wanted", "calendar"],
});

export const createSearchCommand = (serviceId: string, scope: SearchScope): Command => ({
	serviceId,
	send: (connection) => startSearch(connection, scope),
});

export const createGrabCommand = (serviceId: string, release: Release): Command => ({
	serviceId,
	send: (connection) => grabRelease(connection, release),
	invalidatedQueries: ["queue", "titleHistory"],
});
