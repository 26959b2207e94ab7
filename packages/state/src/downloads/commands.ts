import { importCandidates } from "@reelhand/api/manager/manual-import";
import { removeQueueRow, startDelayedDownload } from "@reelhand/api/manager/queue";
import { startWantedSearch } from "@reelhand/api/manager/wanted";
import { sendDownloaderOperation } from "@reelhand/api/sabnzbd/operations";
import type { DownloaderOperation } from "@reelhand/models/downloader";
import { applyDownloaderOperation } from "@reelhand/models/downloader-updates";
import type {
	Download,
	ImportCandidate,
	ManagerQueueRow,
	QueueRemovalOptions,
} from "@reelhand/models/downloads";
import type { WantedList } from "@reelhand/models/wanted";
import type { Command } from "../command";
import { createQueryUpdate, type QueryUpdate } from "../query/updates";
import { createDownloaderQueueQuery, createManagerQueueQuery } from "./queries";

const createDownloaderUpdate = (serviceId: string, operation: DownloaderOperation): QueryUpdate =>
	createQueryUpdate(createDownloaderQueueQuery(serviceId), (queue) =>
		applyDownloaderOperation(queue, operation),
	);

export const createDownloaderCommand = (
	serviceId: string,
	operation: DownloaderOperation,
): Command => ({
	serviceId,
	send: (connection) => sendDownloaderOperation(connection, operation),
	optimisticUpdates: [createDownloaderUpdate(serviceId, operation)],
	invalidatedQueries: ["queue", "history", "warnings"],
});

/** Returns commands to run in order. The downloader's is first, so a failure cannot leave an untracked job. */
export const createRemoveDownloadCommands = (
	{ managerRow, queuedJob }: Download,
	options: QueueRemovalOptions,
): Command[] => {
	const jobCommands = queuedJob
		? [
				createDownloaderCommand(queuedJob.serviceId, {
					type: "deleteJob",
					jobId: queuedJob.id,
					deleteData: options.deleteData,
				}),
			]
		: [];
	if (!managerRow) {
		return jobCommands;
	}
	const isRemoved = (row: ManagerQueueRow): boolean =>
		row.id === managerRow.id ||
		(row.downloadId !== null && row.downloadId === managerRow.downloadId);
	const rowUpdate = createQueryUpdate(createManagerQueueQuery(managerRow.serviceId), (queue) => ({
		...queue,
		items: queue.items.filter((row) => !isRemoved(row)),
	}));
	const rowCommand: Command = {
		serviceId: managerRow.serviceId,
		send: (connection) => removeQueueRow(connection, managerRow.id, options),
		optimisticUpdates: [rowUpdate],
		invalidatedQueries: ["queue", "history"],
	};
	// With `deleteData`, the manager deletes the downloader's job itself.
	return options.deleteData
		? [
				{
					...rowCommand,
					optimisticUpdates: [
						rowUpdate,
						...jobCommands.flatMap((command) => command.optimisticUpdates ?? []),
					],
				},
			]
		: [...jobCommands, rowCommand];
};

export const createStartDelayedCommand = (serviceId: string, rowId: number): Command => ({
	serviceId,
	send: (connection) => startDelayedDownload(connection, rowId),
	invalidatedQueries: ["queue"],
});

export const createImportCommand = (
	serviceId: string,
	downloadId: string,
	candidates: ImportCandidate[],
): Command => ({
	serviceId,
	send: (connection) => importCandidates(connection, downloadId, candidates),
	invalidatedQueries: ["queue", "history"],
});

export const createWantedSearchCommand = (serviceId: string, list: WantedList): Command => ({
	serviceId,
	send: (connection) => startWantedSearch(connection, list),
});
