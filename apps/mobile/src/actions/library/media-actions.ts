import type { MediaFile } from "@reelhand/models/library";
import type { SearchScope } from "@reelhand/models/release";
import type { Runtime } from "@reelhand/state/runtime";
import { createDeleteFileCommand, createSearchCommand } from "@reelhand/state/titles/commands";
import { t } from "@reelhand/translations";
import { formatFileSize } from "@reelhand/ui/format-number";
import { FileIcon, ReleaseIcon, SearchIcon } from "@reelhand/ui/icons";
import { router } from "expo-router";
import { openConfirmation } from "../../components/sheet/confirmation";
import type { IconAction } from "../action";
import { createCommandAction, submitCommands } from "../commands";

export const createSearchAction = (
	runtime: Runtime,
	serviceId: string,
	scope: SearchScope,
): IconAction =>
	createCommandAction(
		runtime,
		{ label: t("library.searchNow"), icon: SearchIcon, successMessage: t("library.searchStarted") },
		[createSearchCommand(serviceId, scope)],
	);

export const createChooseReleaseAction = (
	serviceId: string,
	scope: SearchScope,
	name: string,
): IconAction => ({
	label: t("details.chooseRelease"),
	icon: ReleaseIcon,
	writesTo: [serviceId],
	onPress: () => router.push({ pathname: "/releases", params: { ...scope, serviceId, name } }),
});

export const createDeleteFileAction = (
	runtime: Runtime,
	serviceId: string,
	file: MediaFile,
	name: string,
): IconAction => ({
	label: t("details.deleteFile"),
	icon: FileIcon,
	isDestructive: true,
	writesTo: [serviceId],
	onPress: () =>
		openConfirmation({
			title: t("details.deleteFileTitle"),
			message: t("details.deleteFileMessage", { name, size: formatFileSize(file.sizeBytes) }),
			confirmLabel: t("common.delete"),
			onConfirm: () =>
				submitCommands(
					runtime,
					[createDeleteFileCommand(serviceId, file)],
					t("values.historyEvent.deleted"),
				),
		}),
});
