import type { ManagerOptions, QualityProfile, RootFolder, Tag } from "@reelhand/models/add-options";
import type { ServiceTag } from "@reelhand/models/library-view";
import type { ReadConnection } from "../http/connection";
import { mapRows, readNumber, readPositiveNumber, readString, type WireRecord } from "../wire";
import { fetchManagerJson } from "./requests";

const mapQualityProfile = (row: WireRecord): QualityProfile | null => {
	const id = readPositiveNumber(row.id);
	return id ? { id, name: readString(row.name) ?? String(id) } : null;
};

const mapRootFolder = (row: WireRecord): RootFolder | null => {
	const path = readString(row.path);
	return path ? { path, freeBytes: readNumber(row.freeSpace) } : null;
};

const mapTag = (row: WireRecord): Tag | null => {
	const id = readPositiveNumber(row.id);
	const label = readString(row.label);
	return id && label ? { id, label } : null;
};

export const fetchManagerOptions = async (connection: ReadConnection): Promise<ManagerOptions> => {
	const [profileRows, rootFolderRows] = await Promise.all([
		fetchManagerJson(connection, "qualityprofile"),
		// The manager spends up to 5 s per root folder on a slow disk.
		fetchManagerJson(connection, "rootfolder", undefined, "lookup"),
	]);
	return {
		qualityProfiles: mapRows(profileRows, mapQualityProfile).items,
		rootFolders: mapRows(rootFolderRows, mapRootFolder).items,
	};
};

export const fetchTags = async (connection: ReadConnection): Promise<ServiceTag[]> =>
	mapRows(await fetchManagerJson(connection, "tag"), mapTag).items.map((tag) => ({
		...tag,
		serviceId: connection.service.id,
	}));
