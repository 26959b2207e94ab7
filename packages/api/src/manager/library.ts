import type { AddOptions } from "@reelhand/models/add-options";
import type { RowList } from "@reelhand/models/collections";
import { concatenateRowLists } from "@reelhand/models/collections";
import { yieldToEventLoop } from "@reelhand/models/delay";
import type { LibraryItem, TitleCopy, TitleEdit } from "@reelhand/models/library";
import { hasErrorKind, ServiceError } from "@reelhand/models/service-error";
import { getTitleKind, type TitleSummary } from "@reelhand/models/title";
import type { ReadConnection, WriteConnection } from "../http/connection";
import { mapRows, readRecord, requireArray, requireValue } from "../wire";
import { getManagerConfig } from "./config";
import { fetchManagerJson, getManagerPath, sendManagerWrite } from "./requests";
import { mapLibraryItem, mapTitleCopy } from "./title-mapping";

const MAPPING_BATCH_SIZE = 2000;

export const fetchLibrary = async (connection: ReadConnection): Promise<RowList<LibraryItem>> => {
	const { service } = connection;
	const kind = getTitleKind(service);
	// Without this flag Radarr reads the metadata of every cover file from disk.
	const query = kind === "movie" ? { excludeLocalCovers: true } : undefined;
	const rows = requireArray(await fetchManagerJson(connection, kind, query, "library"));
	const batches: RowList<LibraryItem>[] = [];
	for (let offset = 0; offset < rows.length; offset += MAPPING_BATCH_SIZE) {
		await yieldToEventLoop();
		batches.push(
			mapRows(rows.slice(offset, offset + MAPPING_BATCH_SIZE), (row) =>
				mapLibraryItem(service, row),
			),
		);
	}
	return concatenateRowLists(batches);
};

/** Resolves to null if the title is not in this server's library. */
export const fetchTitleCopy = async (
	connection: ReadConnection,
	externalId: number,
): Promise<TitleCopy | null> => {
	const { kind, externalIdField } = getManagerConfig(connection.service);
	const rows = await fetchManagerJson(
		connection,
		kind,
		{ [externalIdField]: externalId },
		"lookup",
	);
	return (
		mapRows(rows, (row) => mapTitleCopy(connection.service, row)).items.find(
			(copy) => copy.item.externalId === externalId,
		) ?? null
	);
};

export const fetchPosterBytes = async (
	connection: ReadConnection,
	remoteId: number,
): Promise<Uint8Array<ArrayBuffer>> => {
	const response = await connection.read({
		path: getManagerPath(`mediacover/${remoteId}/poster-500.jpg`),
		isBinary: true,
		timeoutKind: "lookup",
	});
	if (!response.headers.get("content-type")?.startsWith("image/")) {
		throw new ServiceError("invalidResponse");
	}
	return response.bytes;
};

export const addTitle = async (
	connection: WriteConnection,
	title: TitleSummary,
	options: AddOptions,
): Promise<TitleCopy> => {
	const config = getManagerConfig(connection.service);
	const json = {
		[config.externalIdField]: title.externalId,
		title: title.name,
		qualityProfileId: options.qualityProfileId,
		rootFolderPath: options.rootFolderPath,
		monitored: options.monitored,
		...config.createAddFields(options),
	};
	try {
		const row = await sendManagerWrite(connection, "POST", config.kind, { json });
		return requireValue(mapTitleCopy(connection.service, readRecord(row)));
	} catch (error) {
		if (hasErrorKind(error, "conflict")) {
			throw new ServiceError("duplicate");
		}
		// The add may have succeeded although its response was lost. It is checked, never resent.
		const isOutcomeUnknown = hasErrorKind(
			error,
			"longTimeout",
			"interrupted",
			"unreachable",
			"invalidResponse",
		);
		const copy = isOutcomeUnknown ? await fetchTitleCopy(connection, title.externalId) : null;
		if (!copy) {
			throw error;
		}
		return copy;
	}
};

/** Uses the editor route, because `PUT` by id resets every field that the body omits. */
export const editTitles = async (
	connection: WriteConnection,
	remoteIds: number[],
	edit: TitleEdit,
): Promise<void> => {
	const { kind, idsField } = getManagerConfig(connection.service);
	const { addedTagIds, removedTagIds, ...fields } = edit;
	// One request can add tags or remove them, but not both.
	const bodies = [
		{ ...fields, ...(addedTagIds && { tags: addedTagIds, applyTags: "add" }) },
		{ ...(removedTagIds && { tags: removedTagIds, applyTags: "remove" }) },
	];
	for (const body of bodies.filter((changes) => Object.keys(changes).length > 0)) {
		await sendManagerWrite(connection, "PUT", `${kind}/editor`, {
			json: { [idsField]: remoteIds, ...body },
		});
	}
};

export const deleteTitles = async (
	connection: WriteConnection,
	remoteIds: number[],
	deleteFiles: boolean,
): Promise<void> => {
	const { kind, idsField } = getManagerConfig(connection.service);
	await sendManagerWrite(connection, "DELETE", `${kind}/editor`, {
		json: { [idsField]: remoteIds, deleteFiles },
	});
};

export const deleteMediaFile = async (
	connection: WriteConnection,
	fileId: number,
): Promise<void> => {
	const route = getTitleKind(connection.service) === "movie" ? "moviefile" : "episodefile";
	await sendManagerWrite(connection, "DELETE", `${route}/${fileId}`);
};
