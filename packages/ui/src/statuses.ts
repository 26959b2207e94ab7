import type { DownloadState } from "@reelhand/models/downloader";
import type { HistoryEventType } from "@reelhand/models/history";
import type { FileStatus } from "@reelhand/models/library";
import type { ServiceStatus } from "@reelhand/models/service";
import {
	type Container,
	type Disk,
	isDiskHot,
	type UnraidArray,
	type VirtualMachine,
} from "@reelhand/models/unraid";
import { t } from "@reelhand/translations";
import { describeTemperature } from "./describe-server";
import { joinFacts } from "./format-number";
import type { StatusTone } from "./tokens";

/** A state as the user sees it. Its colour never appears without its word. */
export type StatusDescription = { label: string; tone: StatusTone };

const TONES: Record<string, StatusTone> = {
	online: "success",
	downloaded: "success",
	downloading: "success",
	imported: "success",
	completed: "success",
	running: "success",
	started: "success",
	missing: "warning",
	paused: "warning",
	suspended: "warning",
	delayed: "warning",
	offline: "danger",
	authError: "danger",
	blocked: "danger",
	failed: "danger",
	crashed: "danger",
	fault: "danger",
};

const createDescription = (state: string, label: string): StatusDescription => ({
	label,
	tone: TONES[state] ?? "neutral",
});

export const describeServiceStatus = (status: ServiceStatus): StatusDescription =>
	createDescription(status, t(`values.serviceStatus.${status}`));

export const describeFileStatus = (status: FileStatus): StatusDescription =>
	createDescription(status, t(`values.fileStatus.${status}`));

export const describeDownloadState = (state: DownloadState): StatusDescription =>
	createDescription(state, t(`values.downloadState.${state}`));

export const describeHistoryEventType = (type: HistoryEventType): StatusDescription =>
	createDescription(type, t(`values.historyEvent.${type}`));

export const describeRunState = (
	state: Container["state"] | VirtualMachine["state"],
): StatusDescription => createDescription(state, t(`values.runState.${state}`));

export const describeArrayState = (state: UnraidArray["state"]): StatusDescription =>
	createDescription(state, t(`values.arrayState.${state}`));

/** Returns a disk's fault if it has one, and otherwise its temperature. */
export const describeDiskStatus = (disk: Disk): StatusDescription =>
	disk.health === "faulty" || disk.health === "missing"
		? { label: t(`values.diskHealth.${disk.health}`), tone: "danger" }
		: {
				label: isDiskHot(disk)
					? joinFacts(t("server.hot"), describeTemperature(disk))
					: describeTemperature(disk),
				tone: isDiskHot(disk) ? "warning" : "neutral",
			};
