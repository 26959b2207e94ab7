import { isWebUrl } from "@reelhand/models/base-url";
import type { HealthCheck, ManagerBackup } from "@reelhand/models/manager-system";
import { PRODUCT_NAMES } from "@reelhand/models/service";
import { ServiceError } from "@reelhand/models/service-error";
import type { ReadConnection, WriteConnection } from "../http/connection";
import {
	mapRows,
	readNumber,
	readPositiveNumber,
	readRecord,
	readRedactedString,
	readString,
	readTimestamp,
	requireValue,
} from "../wire";
import { fetchManagerJson, queueManagerCommand, sendManagerWrite } from "./requests";

export const fetchManagerVersion = async (connection: ReadConnection): Promise<string> => {
	const status = readRecord(await fetchManagerJson(connection, "system/status"));
	const appName = readString(status.appName);
	if (appName && appName !== PRODUCT_NAMES[connection.service.type]) {
		throw new ServiceError("wrongProduct", appName);
	}
	// Servers from before 2022 send no `appName`, but every version sends `startTime`.
	requireValue(appName ?? readString(status.startTime));
	return requireValue(readString(status.version));
};

export const fetchManagerStartTime = async (connection: ReadConnection): Promise<string> =>
	requireValue(
		readString(readRecord(await fetchManagerJson(connection, "system/status")).startTime),
	);

export const fetchHealthChecks = async (connection: ReadConnection): Promise<HealthCheck[]> =>
	mapRows(await fetchManagerJson(connection, "health"), (row) => {
		const message = readRedactedString(row.message);
		const wikiUrl = readString(row.wikiUrl) ?? "";
		if (!message || row.type === "ok" || row.type === "notice") {
			return null;
		}
		return { message, isError: row.type === "error", wikiUrl: isWebUrl(wikiUrl) ? wikiUrl : null };
	}).items;

export const fetchManagerBackups = async (connection: ReadConnection): Promise<ManagerBackup[]> =>
	mapRows(await fetchManagerJson(connection, "system/backup"), (row) => {
		const id = readNumber(row.id);
		const createdAt = readTimestamp(row.time);
		if (id === null || createdAt === null) {
			return null;
		}
		return {
			id,
			createdAt,
			name: readString(row.name) ?? "",
			isManual: row.type === "manual",
			sizeBytes: readPositiveNumber(row.size),
		};
	}).items.sort((first, second) => second.createdAt - first.createdAt);

export const startManagerBackup = (connection: WriteConnection): Promise<void> =>
	queueManagerCommand(connection, { name: "Backup" });

/** Restores the backup and requests the restart that applies it. */
export const restoreManagerBackup = async (
	connection: WriteConnection,
	backupId: number,
): Promise<void> => {
	await sendManagerWrite(connection, "POST", `system/backup/restore/${backupId}`);
	await sendManagerWrite(connection, "POST", "system/restart");
};
