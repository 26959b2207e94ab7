import type { DownloaderOperation, JobPriority } from "@reelhand/models/downloader";
import { hasErrorKind, ServiceError } from "@reelhand/models/service-error";
import { KIBIBYTE } from "@reelhand/models/units";
import type { RequestParameters } from "../http/api-request";
import type { WriteConnection } from "../http/connection";
import { sendSabnzbdWrite } from "./protocol";

const PRIORITY_VALUES: Record<JobPriority, number> = { force: 2, high: 1, normal: 0, low: -1 };
const DEFAULT_CATEGORY = "*";

const getOperationParameters = (operation: DownloaderOperation): RequestParameters => {
	switch (operation.type) {
		case "pauseAll":
			return { mode: "pause" };
		case "resumeAll":
			return { mode: "resume" };
		case "clearWarnings":
			return { mode: "warnings", name: "clear" };
		case "pauseTimed":
			return { mode: "config", name: "set_pause", value: operation.minutes };
		case "limitSpeed":
			// A value of 1 to 100 without a unit would be read as a percentage. Zero removes the limit.
			return {
				mode: "config",
				name: "speedlimit",
				value: `${Math.round((operation.bytesPerSecond ?? 0) / KIBIBYTE)}K`,
			};
		case "pauseJob":
			return { mode: "queue", name: "pause", value: operation.jobId };
		case "resumeJob":
			return { mode: "queue", name: "resume", value: operation.jobId };
		case "deleteJob":
			return {
				mode: "queue",
				name: "delete",
				value: operation.jobId,
				del_files: Number(operation.deleteData),
			};
		case "setPriority":
			return {
				mode: "queue",
				name: "priority",
				value: operation.jobId,
				value2: PRIORITY_VALUES[operation.priority],
			};
		case "moveJobToTop":
			return { mode: "switch", value: operation.jobId, value2: 0 };
		case "setCategory":
			return {
				mode: "change_cat",
				value: operation.jobId,
				value2: operation.category ?? DEFAULT_CATEGORY,
			};
		case "retryJob":
			return { mode: "retry", value: operation.jobId };
		case "addUrl":
			return { mode: "addurl", name: operation.url, cat: operation.category ?? DEFAULT_CATEGORY };
		case "addFile":
			return { mode: "addfile", cat: operation.category ?? DEFAULT_CATEGORY };
	}
};

export const sendDownloaderOperation = async (
	connection: WriteConnection,
	operation: DownloaderOperation,
): Promise<void> => {
	const file =
		operation.type === "addFile"
			? { fieldName: "name", fileName: operation.file.name, bytes: operation.file.bytes }
			: undefined;
	try {
		const body = await sendSabnzbdWrite(connection, getOperationParameters(operation), file);
		// Setting the priority of an unknown job is reported only through its position.
		if (body.position === -1) {
			throw new ServiceError("notFound");
		}
	} catch (error) {
		throw file && hasErrorKind(error, "notFound") ? new ServiceError("invalidNzb") : error;
	}
};
