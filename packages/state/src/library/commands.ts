import { addTitle, deleteTitles, editTitles } from "@reelhand/api/manager/library";
import { fetchManagerOptions } from "@reelhand/api/manager/options";
import { startTitleSearches } from "@reelhand/api/manager/releases";
import type { AddOptions } from "@reelhand/models/add-options";
import { type AddPreset, areOptionsAvailable } from "@reelhand/models/add-options";
import { groupBy, isDefined, type NonEmptyArray } from "@reelhand/models/collections";
import {
	applyEditToCopy,
	applyEditToItem,
	type LibraryItem,
	type TitleCopy,
	type TitleEdit,
} from "@reelhand/models/library";
import { ServiceError } from "@reelhand/models/service-error";
import type { TitleSummary } from "@reelhand/models/title";
import type { Command } from "../command";
import { reloadQuery } from "../query/cache-access";
import type { Patch } from "../query/tracker";
import { createQueryUpdate, type QueryUpdate } from "../query/updates";
import { createCopyQuery } from "../titles/queries";
import { createLibraryItemUpdate, createLibraryQuery } from "./queries";

export const createAddCommand = (
	serviceId: string,
	title: TitleSummary,
	options: AddOptions,
): Command<TitleCopy> => ({
	serviceId,
	send: (connection) => addTitle(connection, title, options),
	getResultUpdates: (copy) => [
		createLibraryItemUpdate(serviceId, title, copy.item),
		createQueryUpdate(createCopyQuery(serviceId, title), () => copy),
	],
	invalidatedQueries: ["copy", "queue", "wanted", "calendar"],
	onFailed: (runtime, error) => {
		// The title was added elsewhere, so the saved library does not have it yet.
		if (error.kind === "duplicate") {
			void reloadQuery(runtime, createCopyQuery(serviceId, title));
		}
	},
});

/** Checks the preset first, because some server versions accept a root folder that has been removed. */
export const createPresetAddCommand = (
	title: TitleSummary,
	{ serviceId, options }: AddPreset,
): Command<TitleCopy> => ({
	...createAddCommand(serviceId, title, options),
	send: async (connection) => {
		if (!areOptionsAvailable(options, await fetchManagerOptions(connection))) {
			throw new ServiceError("staleOptions");
		}
		return addTitle(connection, title, options);
	},
});

type ItemBatch = { serviceId: string; remoteIds: number[]; items: NonEmptyArray<LibraryItem> };

const groupByService = (items: LibraryItem[]): ItemBatch[] =>
	Array.from(
		groupBy(items, (item) => item.serviceId),
		([serviceId, group]) => ({
			serviceId,
			remoteIds: group.map((item) => item.remoteId),
			items: group,
		}),
	);

const createBatchUpdates = (
	{ serviceId, remoteIds, items }: ItemBatch,
	patchItem: (item: LibraryItem) => LibraryItem | null,
	patchCopy: Patch<TitleCopy | null>,
): QueryUpdate[] => {
	const batchIds = new Set(remoteIds);
	const libraryUpdate = createQueryUpdate(
		createLibraryQuery(serviceId, items[0].kind),
		(library) => ({
			...library,
			items: library.items
				.map((item) => (batchIds.has(item.remoteId) ? patchItem(item) : item))
				.filter(isDefined),
		}),
	);
	return [
		libraryUpdate,
		...items.map((item) => createQueryUpdate(createCopyQuery(serviceId, item), patchCopy)),
	];
};

export const createEditCommands = (items: LibraryItem[], edit: TitleEdit): Command[] =>
	groupByService(items).map((batch) => ({
		serviceId: batch.serviceId,
		send: (connection) => editTitles(connection, batch.remoteIds, edit),
		optimisticUpdates: createBatchUpdates(
			batch,
			(item) => applyEditToItem(item, edit),
			(copy) => copy && applyEditToCopy(copy, edit),
		),
		invalidatedQueries: ["copy", "wanted", "calendar"],
	}));

export const createDeleteCommands = (items: LibraryItem[], deleteFiles: boolean): Command[] =>
	groupByService(items).map((batch) => ({
		serviceId: batch.serviceId,
		send: (connection) => deleteTitles(connection, batch.remoteIds, deleteFiles),
		optimisticUpdates: createBatchUpdates(
			batch,
			() => null,
			() => null,
		),
		invalidatedQueries: ["copy", "wanted", "calendar", "search"],
	}));

export const createTitleSearchCommands = (items: LibraryItem[]): Command[] =>
	groupByService(items).map(({ serviceId, remoteIds }) => ({
		serviceId,
		send: (connection) => startTitleSearches(connection, remoteIds),
	}));
