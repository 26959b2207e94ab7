import { KIBIBYTE } from "@reelhand/models/units";
import type {
	ArrayFaults,
	BootDevice,
	Disk,
	ParityCheck,
	Share,
	StorageUsage,
	UnraidArray,
} from "@reelhand/models/unraid";
import type { ReadConnection } from "../http/connection";
import {
	mapRows,
	readArray,
	readMapped,
	readNumber,
	readPositiveNumber,
	readRecord,
	readString,
	readTimestamp,
	requireArray,
	requireRecord,
	requireValue,
	type WireRecord,
} from "../wire";
import { runUnraidQuery } from "./protocol";

// Unraid reports file system and share sizes in decimal kilobytes, but device sizes in KiB.
const KILOBYTE = 1000;

const ARRAY_STATES: Record<string, UnraidArray["state"]> = {
	STARTED: "started",
	STOPPED: "stopped",
};

const DISK_HEALTH: Record<string, Disk["health"]> = {
	DISK_OK: "ok",
	DISK_NEW: "new",
	DISK_NP_MISSING: "missing",
	DISK_NP_DSBL: "missing",
	DISK_INVALID: "faulty",
	DISK_WRONG: "faulty",
	DISK_DSBL: "faulty",
	DISK_DSBL_NEW: "faulty",
};

const PARITY_STATUSES: Record<string, ParityCheck["status"]> = {
	NEVER_RUN: "neverRun",
	RUNNING: "running",
	PAUSED: "paused",
	COMPLETED: "completed",
	CANCELLED: "cancelled",
	FAILED: "failed",
};

const readUsage = (usedKilobytes: unknown, sizeKilobytes: unknown): StorageUsage | null => {
	const used = readNumber(usedKilobytes);
	const size = readPositiveNumber(sizeKilobytes);
	return used === null || size === null
		? null
		: { usedBytes: used * KILOBYTE, sizeBytes: size * KILOBYTE };
};

const readDisks = (rows: unknown, role: Disk["role"]): Disk[] =>
	readArray(rows, (value): Disk | null => {
		const row = readRecord(value);
		const name = readString(row.name);
		const sizeKibibytes = readPositiveNumber(row.size);
		// DISK_NP is a slot that was never assigned a device.
		if (!name || row.status === "DISK_NP") {
			return null;
		}
		return {
			name,
			role,
			health: readMapped(row.status, DISK_HEALTH) ?? "unknown",
			sizeBytes: sizeKibibytes && sizeKibibytes * KIBIBYTE,
			usage: readUsage(row.fsUsed, row.fsSize),
			temperatureCelsius: readPositiveNumber(row.temp),
			errorCount: readNumber(row.numErrors) ?? 0,
		};
	});

const readParityCheck = (row: WireRecord): ParityCheck | null => {
	const status = readMapped(row.status, PARITY_STATUSES);
	return (
		status && {
			status,
			progressPercent: readNumber(row.progress) ?? 0,
			checkedAt: readTimestamp(row.date),
		}
	);
};

export const fetchUnraidArray = (connection: ReadConnection): Promise<UnraidArray> =>
	runUnraidQuery(connection, { document: "array", resource: "ARRAY" }, (data) => {
		const array = readRecord(data.array);
		const { used, total } = readRecord(readRecord(array.capacity).kilobytes);
		return {
			state: readMapped(requireValue(readString(array.state)), ARRAY_STATES) ?? "fault",
			usage: readUsage(used, total),
			parityCheck: readParityCheck(readRecord(array.parityCheckStatus)),
			disks: [
				...readDisks(array.parities, "parity"),
				...readDisks(requireArray(array.disks), "data"),
				...readDisks(array.caches, "pool"),
			],
		};
	});

export const fetchArrayFaults = (connection: ReadConnection): Promise<ArrayFaults> =>
	runUnraidQuery(connection, { document: "arrayFaults", resource: "VARS" }, (data) => {
		const { mdNumMissing, mdNumDisabled, sbSyncErrs } = requireRecord(data.vars);
		return {
			missingCount: readNumber(mdNumMissing) ?? 0,
			disabledCount: readNumber(mdNumDisabled) ?? 0,
			parityErrorCount: readNumber(sbSyncErrs) ?? 0,
		};
	});

const mapShare = (row: WireRecord): Share | null => {
	const name = readString(row.name);
	// A share's own `size` is often 0.
	return name
		? {
				name,
				usage: readUsage(row.used, (readNumber(row.used) ?? 0) + (readNumber(row.free) ?? 0)),
			}
		: null;
};

export const fetchShares = (connection: ReadConnection): Promise<Share[]> =>
	runUnraidQuery(
		connection,
		{ document: "shares", resource: "SHARE" },
		(data) => mapRows(data.shares, mapShare).items,
	);

export const fetchBootDevice = (connection: ReadConnection): Promise<BootDevice> =>
	runUnraidQuery(connection, { document: "bootDevice", resource: "FLASH" }, (data) => {
		const { vendor, product } = readRecord(data.flash);
		const boot = readRecord(readRecord(data.array).boot);
		return {
			name: readArray([vendor, product], readString).join(" ") || readString(boot.name),
			usage: readUsage(boot.fsUsed, boot.fsSize),
		};
	});
