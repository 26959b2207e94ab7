import { JOB_PRIORITIES } from "@reelhand/models/downloader";
import { type Download, isDownloadBlocked } from "@reelhand/models/downloads";
import {
	createDownloaderCommand,
	createStartDelayedCommand,
} from "@reelhand/state/downloads/commands";
import { createCategoriesQuery } from "@reelhand/state/downloads/queries";
import { getQueryState } from "@reelhand/state/query/cache-access";
import type { Runtime } from "@reelhand/state/runtime";
import { t } from "@reelhand/translations";
import { describeBlockReason, getDownloadName } from "@reelhand/ui/describe-download";
import {
	AscendingIcon,
	CategoryIcon,
	DownloadIcon,
	PauseIcon,
	PlayIcon,
	PriorityIcon,
} from "@reelhand/ui/icons";
import { router } from "expo-router";
import { Banner } from "../../components/banner";
import { openMenu } from "../../components/sheet/menu";
import { createOptions } from "../../components/sheet/picker";
import type { IconAction } from "../action";
import { createCommandAction } from "../commands";
import { createDetailsAction } from "../navigation";
import { createCategoryOptions, createOperationPickerAction } from "./operation-picker";
import { createBlocklistAction, createDeleteDownloadAction } from "./remove-actions";

export const createJobPauseAction = (
	runtime: Runtime,
	job: NonNullable<Download["queuedJob"]>,
): IconAction =>
	job.reportedState === "paused"
		? createCommandAction(runtime, { label: t("downloads.resume"), icon: PlayIcon }, [
				createDownloaderCommand(job.serviceId, { type: "resumeJob", jobId: job.id }),
			])
		: createCommandAction(runtime, { label: t("downloads.pause"), icon: PauseIcon }, [
				createDownloaderCommand(job.serviceId, { type: "pauseJob", jobId: job.id }),
			]);

const createJobActions = (
	runtime: Runtime,
	job: NonNullable<Download["queuedJob"]>,
): IconAction[] => {
	const { serviceId, id: jobId } = job;
	return [
		createJobPauseAction(runtime, job),
		createCommandAction(runtime, { label: t("downloads.moveToTop"), icon: AscendingIcon }, [
			createDownloaderCommand(serviceId, { type: "moveJobToTop", jobId }),
		]),
		createOperationPickerAction(runtime, serviceId, {
			label: t("downloads.priorityLabel"),
			icon: PriorityIcon,
			options: createOptions(JOB_PRIORITIES, (priority) => t(`downloads.priority.${priority}`)),
			selectedValue: job.priority,
			createOperation: (priority) => ({ type: "setPriority", jobId, priority }),
		}),
		createOperationPickerAction(runtime, serviceId, {
			label: t("downloads.category"),
			icon: CategoryIcon,
			options: createCategoryOptions(getQueryState(runtime, createCategoriesQuery(serviceId)).data),
			selectedValue: job.category,
			createOperation: (category) => ({ type: "setCategory", jobId, category }),
		}),
	];
};

const createManagerActions = (runtime: Runtime, download: Download): IconAction[] => {
	if (!download.managerRow) {
		return [];
	}
	const { serviceId, id, downloadId } = download.managerRow;
	if (download.state === "delayed" && !download.queuedJob) {
		return [
			createCommandAction(runtime, { label: t("downloads.startNow"), icon: PlayIcon }, [
				createStartDelayedCommand(serviceId, id),
			]),
		];
	}
	const importAction: IconAction = {
		label: t("downloads.importByHand"),
		icon: DownloadIcon,
		writesTo: [serviceId],
		onPress: () => router.push({ pathname: "/import", params: { serviceId, downloadId } }),
	};
	const canImport =
		download.state === "blocked" && download.remainingBytes === 0 && downloadId !== null;
	return [
		...(canImport ? [importAction] : []),
		...(download.title ? [createBlocklistAction(runtime, download, serviceId)] : []),
	];
};

export const openDownloadMenu = (runtime: Runtime, download: Download): void =>
	openMenu(
		{
			title: getDownloadName(download),
			subtitle: download.title ? download.name : undefined,
			artwork: download.title,
		},
		[
			...(download.queuedJob ? createJobActions(runtime, download.queuedJob) : []),
			...createManagerActions(runtime, download),
			download.title && createDetailsAction(download.title),
			createDeleteDownloadAction(runtime, download),
		],
		isDownloadBlocked(download) && (
			<Banner
				tone="danger"
				message={download.messages.join("\n") || describeBlockReason(download)}
			/>
		),
	);
