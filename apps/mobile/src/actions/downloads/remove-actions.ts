import type { Download, QueueRemovalOptions } from "@reelhand/models/downloads";
import { createRemoveDownloadCommands } from "@reelhand/state/downloads/commands";
import type { Runtime } from "@reelhand/state/runtime";
import { t } from "@reelhand/translations";
import { getDownloadName } from "@reelhand/ui/describe-download";
import { BlockIcon, DeleteIcon } from "@reelhand/ui/icons";
import { openConfirmation } from "../../components/sheet/confirmation";
import type { IconAction } from "../action";
import { submitCommands } from "../commands";

const removeDownload = async (
	runtime: Runtime,
	download: Download,
	options: QueueRemovalOptions,
): Promise<void> => {
	for (const command of createRemoveDownloadCommands(download, options)) {
		if (!(await submitCommands(runtime, [command]))) {
			return;
		}
	}
};

export const createBlocklistAction = (
	runtime: Runtime,
	download: Download,
	serviceId: string,
): IconAction => ({
	label: t("downloads.blocklist"),
	icon: BlockIcon,
	writesTo: [serviceId],
	onPress: () =>
		openConfirmation({
			title: t("downloads.blocklistTitle"),
			message: t("downloads.blocklistMessage", { name: getDownloadName(download) }),
			confirmLabel: t("downloads.blocklistConfirm"),
			onConfirm: () => removeDownload(runtime, download, { deleteData: true, blocklist: true }),
		}),
});

const confirmDeletion = (runtime: Runtime, download: Download): void => {
	const name = getDownloadName(download);
	const title = t("downloads.deleteTitle");
	// A manager acknowledges a request to ignore a download of no known title, but keeps listing it.
	if (!download.title && !download.queuedJob) {
		openConfirmation({
			title,
			message: t("downloads.deleteUnknownMessage", { name }),
			confirmLabel: t("downloads.deleteWithData"),
			onConfirm: () => removeDownload(runtime, download, { deleteData: true, blocklist: false }),
		});
		return;
	}
	openConfirmation({
		title,
		message: t("downloads.deleteMessage", { name }),
		optionLabel: download.queuedJob ? t("downloads.deleteData") : t("downloads.deleteFromClient"),
		confirmLabel: t("common.delete"),
		onConfirm: (deleteData) => removeDownload(runtime, download, { deleteData, blocklist: false }),
	});
};

/** Returns null for a job that is being post-processed and that no manager tracks. */
export const createDeleteDownloadAction = (
	runtime: Runtime,
	download: Download,
): IconAction | null => {
	const owner = download.queuedJob ?? download.managerRow;
	return (
		owner && {
			label: t("common.delete"),
			icon: DeleteIcon,
			isDestructive: true,
			writesTo: [owner.serviceId],
			onPress: () => confirmDeletion(runtime, download),
		}
	);
};
