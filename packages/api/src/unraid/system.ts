import { convertToServiceError, ServiceError } from "@reelhand/models/service-error";
import {
	hasUnraidFeature,
	UNRAID_FEATURE_VERSIONS,
	type UnraidInfo,
	type UnraidMetrics,
	type UnraidNotification,
} from "@reelhand/models/unraid";
import type { ReadConnection, WriteConnection } from "../http/connection";
import {
	mapRows,
	readNumber,
	readPositiveNumber,
	readRecord,
	readString,
	readTimestamp,
	requireRecord,
	requireValue,
	type WireRecord,
} from "../wire";
import { runUnraidMutation, runUnraidQuery } from "./protocol";

const mapInfo = (data: WireRecord): UnraidInfo => {
	const { os, versions } = readRecord(data.info);
	const { unraid, api } = readRecord(readRecord(versions).core);
	return {
		hostname: readString(readRecord(os).hostname),
		// Despite its name, `uptime` is the boot time.
		bootedAt: readTimestamp(readRecord(os).uptime),
		osVersion: readString(unraid),
		apiVersion: requireValue(readString(api)),
	};
};

export const fetchUnraidInfo = async (connection: ReadConnection): Promise<UnraidInfo> => {
	const versionError = new ServiceError(
		"unsupportedVersion",
		`Unraid 7.2 (API ${UNRAID_FEATURE_VERSIONS.minimum})`,
	);
	const info = await runUnraidQuery(
		connection,
		{ document: "info", resource: "INFO" },
		mapInfo,
	).catch((error: unknown) => {
		// An API before 4.15 has no `versions.core` field.
		throw convertToServiceError(error).detail.startsWith("Cannot query field")
			? versionError
			: error;
	});
	if (!hasUnraidFeature(info.apiVersion, "minimum")) {
		throw versionError;
	}
	return info;
};

export const fetchUnraidVersion = async (connection: ReadConnection): Promise<string> => {
	const info = await fetchUnraidInfo(connection);
	return info.osVersion ?? info.apiVersion;
};

export const fetchUnraidMetrics = (connection: ReadConnection): Promise<UnraidMetrics> =>
	runUnraidQuery(connection, { document: "metrics", resource: "INFO" }, (data) => {
		const { cpu, memory } = requireRecord(data.metrics);
		return {
			cpuPercent: readNumber(readRecord(cpu).percentTotal),
			memoryPercent: readNumber(readRecord(memory).percentTotal),
			memoryBytes: readPositiveNumber(readRecord(memory).total),
		};
	});

const mapNotification = (row: WireRecord): UnraidNotification | null => {
	const id = readString(row.id);
	const subject = readString(row.subject) ?? readString(row.title);
	if (!id || !subject) {
		return null;
	}
	return {
		id,
		subject,
		description: readString(row.description) ?? "",
		isAlert: row.importance === "ALERT",
	};
};

/** Returns the unread warnings and alerts. */
export const fetchUnraidNotifications = (
	connection: ReadConnection,
): Promise<UnraidNotification[]> =>
	runUnraidQuery(connection, { document: "notifications", resource: "NOTIFICATIONS" }, (data) => {
		const { alerts, warnings } = readRecord(data.notifications);
		return [alerts, warnings].flatMap((rows) => mapRows(rows, mapNotification).items);
	});

export const archiveUnraidNotification = (connection: WriteConnection, id: string): Promise<void> =>
	runUnraidMutation(connection, { document: "archiveNotification", resource: "NOTIFICATIONS", id });
