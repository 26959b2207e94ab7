import { addTitle, deleteTitles, editTitles } from "@reelhand/api/manager/library";
import { startTitleSearches } from "@reelhand/api/manager/releases";
import type { AddOptions } from "@reelhand/models/add-options";
import { groupBy, isDefined, type NonEmptyArray } from "@reelhand/models/collections";
import {
	applyEditToCopy,
	applyEditToItem,
	type LibraryItem,
	type TitleCopy,
	type TitleEdit,
} from "@reelhand/models/library";
import type { TitleSummary } from "@reelhand/models/title";
import type { Command } from "../command";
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

/** Patches the batch's library items. Only Details, which edits one title, needs the full copy patched too. */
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
	return items.length > 1
		? [libraryUpdate]
		: [libraryUpdate, createQueryUpdate(createCopyQuery(serviceId, items[0]), patchCopy)];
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
