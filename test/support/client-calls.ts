import type { WriteConnection } from "@reelhand/api/http/connection";
import { fetchCalendarMonth } from "@reelhand/api/manager/calendar";
import {
	fetchEpisodes,
	setEpisodeMonitored,
	setSeasonMonitored,
} from "@reelhand/api/manager/episodes";
import { fetchManagerHistory, fetchTitleHistory } from "@reelhand/api/manager/history";
import {
	addTitle,
	deleteMediaFile,
	deleteTitles,
	editTitles,
	fetchLibrary,
	fetchTitleCopy,
} from "@reelhand/api/manager/library";
import { fetchMovieCharts, fetchRecommendations, lookUpTitles } from "@reelhand/api/manager/lookup";
import { fetchImportCandidates, importCandidates } from "@reelhand/api/manager/manual-import";
import { fetchManagerOptions, fetchTags } from "@reelhand/api/manager/options";
import { fetchManagerQueue, removeQueueRow } from "@reelhand/api/manager/queue";
import { fetchReleases, grabRelease, startTitleSearches } from "@reelhand/api/manager/releases";
import {
	fetchHealthChecks,
	fetchManagerBackups,
	fetchManagerVersion,
	restoreManagerBackup,
	startManagerBackup,
} from "@reelhand/api/manager/system";
import { fetchWanted, startWantedSearch } from "@reelhand/api/manager/wanted";
import { fetchDownloaderHistory } from "@reelhand/api/sabnzbd/history";
import { sendDownloaderOperation } from "@reelhand/api/sabnzbd/operations";
import {
	fetchCategories,
	fetchDownloaderQueue,
	fetchSabnzbdVersion,
	fetchWarnings,
} from "@reelhand/api/sabnzbd/queue";
import {
	fetchContainerExtras,
	fetchContainerLogs,
	fetchContainers,
	sendContainerOperation,
} from "@reelhand/api/unraid/containers";
import {
	fetchArrayFaults,
	fetchBootDevice,
	fetchShares,
	fetchUnraidArray,
} from "@reelhand/api/unraid/storage";
import {
	fetchUnraidInfo,
	fetchUnraidMetrics,
	fetchUnraidNotifications,
} from "@reelhand/api/unraid/system";
import { fetchVms, sendVmOperation } from "@reelhand/api/unraid/vms";
import type { AddOptions } from "@reelhand/models/add-options";
import { getLocalDay, getMonthOfDay } from "@reelhand/models/dates";
import { DEFAULT_PREFERENCES } from "@reelhand/models/settings";
import type { FakeServiceName } from "../../dev/logins";
import type { FakeManager } from "../../dev/servers/manager/state";
import type { FakeStack } from "../../dev/servers/stack";

type ClientCall = {
	name: string;
	serviceName: FakeServiceName;
	run: (connection: WriteConnection, stack: FakeStack) => Promise<unknown>;
};

const createCalls = (serviceName: FakeServiceName, calls: Record<string, ClientCall["run"]>) =>
	Object.entries(calls).map(([name, run]): ClientCall => ({ name, serviceName, run }));

export const createAddOptions = (manager: FakeManager): AddOptions => ({
	...DEFAULT_PREFERENCES.addDefaults,
	qualityProfileId: 4,
	rootFolderPath: manager.rootFolderPaths[0],
});

const createManagerCalls = (name: "radarr" | "sonarr") =>
	createCalls(name, {
		fetchManagerVersion,
		fetchHealthChecks,
		fetchManagerBackups,
		fetchManagerOptions,
		fetchTags,
		fetchLibrary,
		fetchManagerQueue,
		startManagerBackup,
		lookUpTitles: (connection) => lookUpTitles(connection, "the"),
		fetchTitleCopy: (connection, stack) =>
			fetchTitleCopy(connection, stack[name].state.catalog[1].externalId),
		fetchCalendarMonth: (connection) =>
			fetchCalendarMonth(connection, getMonthOfDay(getLocalDay(Date.now()))),
		fetchMissing: (connection) => fetchWanted(connection, "missing"),
		fetchCutoffUnmet: (connection) => fetchWanted(connection, "cutoff"),
		fetchManagerHistory: (connection) => fetchManagerHistory(connection, 1),
		fetchTitleHistory: (connection) => fetchTitleHistory(connection, 2),
		addTitle: (connection, stack) =>
			addTitle(connection, stack[name].state.catalog[0], createAddOptions(stack[name].state)),
		editTitles: (connection, stack) =>
			editTitles(connection, [1, 2], {
				monitored: false,
				qualityProfileId: 1,
				addedTagIds: [1],
				removedTagIds: [2],
				rootFolderPath: stack[name].state.rootFolderPaths[1],
				moveFiles: true,
			}),
		deleteTitles: (connection) => deleteTitles(connection, [1], false),
		startTitleSearches: (connection) => startTitleSearches(connection, [1]),
		startWantedSearch: (connection) => startWantedSearch(connection, "missing"),
		removeQueueRow: (connection, stack) =>
			removeQueueRow(connection, stack[name].state.downloads[0].rowIds[0], {
				deleteData: false,
				blocklist: true,
			}),
		restoreManagerBackup: (connection, stack) =>
			restoreManagerBackup(connection, stack[name].state.backups[0].id),
		importCandidates: async (connection, stack) => {
			const { downloadId } = stack[name].state.downloads[0];
			return importCandidates(
				connection,
				downloadId,
				await fetchImportCandidates(connection, downloadId),
			);
		},
		grabRelease: async (connection) => {
			const [release] = await fetchReleases(
				connection,
				name === "radarr"
					? { type: "title", remoteId: 1 }
					: { type: "season", remoteId: 1, seasonNumber: 1 },
			);
			return release && grabRelease(connection, release);
		},
	});

/** One valid call of each client function, against a new fake stack. */
export const CLIENT_CALLS = [
	...createManagerCalls("radarr"),
	...createCalls("radarr", { fetchMovieCharts, fetchRecommendations }),
	...createManagerCalls("sonarr"),
	...createCalls("sonarr", {
		fetchEpisodes: (connection) => fetchEpisodes(connection, 1, 1),
		setEpisodeMonitored: (connection) => setEpisodeMonitored(connection, 1, false),
		setSeasonMonitored: (connection) => setSeasonMonitored(connection, 1, 1, false),
		deleteMediaFile: (connection, stack) =>
			deleteMediaFile(connection, stack.sonarr.state.listEpisodes()[0].episode.file?.id ?? 0),
	}),
	...createCalls("sabnzbd", {
		fetchSabnzbdVersion,
		fetchDownloaderQueue,
		fetchCategories,
		fetchWarnings,
		fetchDownloaderHistory: (connection) => fetchDownloaderHistory(connection, 1),
		sendDownloaderOperation: (connection) =>
			sendDownloaderOperation(connection, { type: "pauseAll" }),
	}),
	...createCalls("unraid", {
		fetchUnraidInfo,
		fetchUnraidMetrics,
		fetchUnraidArray,
		fetchArrayFaults,
		fetchShares,
		fetchBootDevice,
		fetchUnraidNotifications,
		fetchContainers,
		fetchContainerExtras,
		fetchVms,
		fetchContainerLogs: (connection, stack) =>
			fetchContainerLogs(connection, stack.unraid.state.containers[4].id),
		sendContainerOperation: (connection, stack) =>
			sendContainerOperation(connection, stack.unraid.state.containers[4].id, "restart"),
		sendVmOperation: (connection, stack) =>
			sendVmOperation(connection, stack.unraid.state.vms[0].id, "start"),
	}),
];
