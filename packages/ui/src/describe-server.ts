import type { Problem } from "@reelhand/models/problems";
import { PRODUCT_NAMES } from "@reelhand/models/service";
import { SECOND_MS } from "@reelhand/models/units";
import type { Disk, ParityCheck, StorageUsage, UnraidInfo } from "@reelhand/models/unraid";
import { t } from "@reelhand/translations";
import { getDownloadName } from "./describe-download";
import { formatDiskSize, formatPercent, joinFacts } from "./format-number";
import { formatDate, formatDuration } from "./format-time";

export const describeUsage = (usage: StorageUsage): string =>
	t("server.usage", {
		used: formatDiskSize(usage.usedBytes),
		size: formatDiskSize(usage.sizeBytes),
	});

export const describeUnraidInfo = ({ osVersion, bootedAt }: UnraidInfo, now: number): string =>
	joinFacts(
		osVersion && `${PRODUCT_NAMES.server} ${osVersion}`,
		bootedAt && t("server.uptime", { duration: formatDuration((now - bootedAt) / SECOND_MS) }),
	);

export const describeTemperature = (disk: Disk): string =>
	disk.temperatureCelsius === null
		? t("server.standby")
		: t("values.celsius", { value: disk.temperatureCelsius });

export const describeDiskCapacity = (disk: Disk): string =>
	disk.usage
		? describeUsage(disk.usage)
		: joinFacts(disk.sizeBytes && formatDiskSize(disk.sizeBytes));

export const describeParityCheck = ({ status, progressPercent, checkedAt }: ParityCheck): string =>
	joinFacts(
		t(`server.parity.${status}`),
		status === "running" || status === "paused"
			? formatPercent(progressPercent)
			: status !== "neverRun" && checkedAt && formatDate(checkedAt),
	);

export const describeProblem = (problem: Problem): { title: string; detail: string } => {
	if (problem.type === "blockedDownloads") {
		return {
			title: t("server.problem.blockedDownloads", { count: problem.downloads.length }),
			detail: problem.downloads.slice(0, 3).map(getDownloadName).join(", "),
		};
	}
	const { name } = problem.service;
	switch (problem.type) {
		case "serviceOffline":
		case "serviceAuthError":
		case "arrayNotStarted":
		case "parityFailed":
			return {
				title: t(`server.problem.${problem.type}`, { name }),
				detail: t(`server.problemHint.${problem.type}`),
			};
		case "serviceContainerStopped":
			return {
				title: t("server.problem.serviceOffline", { name }),
				detail: t("server.problemHint.serviceContainerStopped", {
					container: problem.container.name,
				}),
			};
		case "diskFaulty":
		case "diskMissing":
		case "diskErrors":
		case "diskNearlyFull":
			return {
				title: t(`server.problem.${problem.type}`, { name: problem.disk.name }),
				detail: joinFacts(name, describeDiskCapacity(problem.disk)),
			};
		case "diskHot":
			return {
				title: t("server.problem.diskHot", { name: problem.disk.name }),
				detail: joinFacts(name, describeTemperature(problem.disk)),
			};
		case "unlistedDisksMissing":
		case "parityErrors":
			return { title: t(`server.problem.${problem.type}`, { count: problem.count }), detail: name };
		case "containerStopped":
			return {
				title: t("server.problem.containerStopped", { name: problem.container.name }),
				detail: joinFacts(name, t("server.problemHint.containerStopped")),
			};
		case "notification":
			return {
				title: problem.notification.subject,
				detail: joinFacts(name, problem.notification.description),
			};
		case "healthCheck":
			return { title: problem.check.message, detail: name };
		case "downloaderWarnings":
			return {
				title: t("server.problem.downloaderWarnings", { name, count: problem.warnings.length }),
				detail: problem.warnings[0]?.text ?? "",
			};
	}
};
