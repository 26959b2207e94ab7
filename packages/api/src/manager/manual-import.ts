import type { ImportCandidate } from "@reelhand/models/downloads";
import type { Service } from "@reelhand/models/service";
import { getTitleKind } from "@reelhand/models/title";
import type { ReadConnection, WriteConnection } from "../http/connection";
import {
	mapRows,
	readArray,
	readNumber,
	readPositiveNumber,
	readRecord,
	readString,
	type WireRecord,
} from "../wire";
import { getManagerConfig } from "./config";
import { fetchManagerJson, queueManagerCommand } from "./requests";
import { mapLibraryItem, readEpisodeNumber, readQualityName } from "./title-mapping";

const readCandidateEpisode = (value: unknown): ImportCandidate["episodes"][number] | null => {
	const id = readPositiveNumber(readRecord(value).id);
	const number = readEpisodeNumber(value);
	return id && number ? { ...number, id } : null;
};

const mapImportCandidate = (service: Service, row: WireRecord): ImportCandidate | null => {
	const path = readString(row.path);
	if (!path) {
		return null;
	}
	const { quality, languages, releaseGroup, indexerFlags, releaseType, folderName } = row;
	return {
		path,
		name: readString(row.relativePath) ?? path,
		sizeBytes: readNumber(row.size) ?? 0,
		quality: readQualityName(row),
		title: mapLibraryItem(service, readRecord(row[getTitleKind(service)])),
		episodes: readArray(row.episodes, readCandidateEpisode),
		rejections: readArray(row.rejections, (rejection) => readString(readRecord(rejection).reason)),
		importFields: { quality, languages, releaseGroup, indexerFlags, releaseType, folderName },
	};
};

export const fetchImportCandidates = async (
	connection: ReadConnection,
	downloadId: string,
): Promise<ImportCandidate[]> => {
	const rows = await fetchManagerJson(connection, "manualimport", { downloadId }, "lookup");
	return mapRows(rows, (row) => mapImportCandidate(connection.service, row)).items;
};

export const importCandidates = (
	connection: WriteConnection,
	downloadId: string,
	candidates: ImportCandidate[],
): Promise<void> => {
	const { kind, idField } = getManagerConfig(connection.service);
	const files = candidates.map((candidate) => ({
		...candidate.importFields,
		path: candidate.path,
		downloadId,
		[idField]: candidate.title?.remoteId,
		...(kind === "series" && { episodeIds: candidate.episodes.map((episode) => episode.id) }),
	}));
	return queueManagerCommand(connection, { name: "ManualImport", importMode: "auto", files });
};
