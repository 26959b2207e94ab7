import { type NonEmptyArray, sumBy } from "@reelhand/models/collections";
import type { LibraryItem } from "@reelhand/models/library";
import type { Command } from "@reelhand/state/command";
import {
	createDeleteCommands,
	createEditCommands,
	createTitleSearchCommands,
} from "@reelhand/state/library/commands";
import type { Runtime } from "@reelhand/state/runtime";
import { getServiceName, getSettings } from "@reelhand/state/settings/store";
import { t } from "@reelhand/translations";
import { formatFileSize } from "@reelhand/ui/format-number";
import {
	DeleteIcon,
	MonitoredIcon,
	QualityIcon,
	SearchIcon,
	UnmonitoredIcon,
} from "@reelhand/ui/icons";
import { openConfirmation } from "../../components/sheet/confirmation";
import { openSheet } from "../../components/sheet/store";
import type { IconAction } from "../action";
import { submitCommands } from "../commands";
import { ProfileForm } from "./profile-sheet";

type LibraryActions = Record<
	"monitor" | "unmonitor" | "changeProfile" | "search" | "delete",
	IconAction
>;

/** Creates the actions for copies of one or many titles. `onStarted` runs once an action is under way. */
export const createLibraryActions = (
	runtime: Runtime,
	items: NonEmptyArray<LibraryItem>,
	onStarted?: () => void,
): LibraryActions => {
	const writesTo = [...new Set(items.map((item) => item.serviceId))];
	const titleCount = new Set(items.map((item) => item.externalId)).size;
	const countedTitles = t(`values.titleCount.${items[0].kind}`, { count: titleCount });
	const subject = titleCount === 1 ? items[0].name : countedTitles;

	const startCommands = (commands: Command[], successMessage?: string): Promise<boolean> => {
		onStarted?.();
		return submitCommands(runtime, commands, successMessage);
	};
	const openProfileSheet = (): void =>
		openSheet({ title: t("library.changeProfile"), subtitle: subject }, (close) => (
			<ProfileForm
				items={items}
				onSubmit={(commands) => {
					close();
					return startCommands(commands, t("common.saved"));
				}}
			/>
		));
	const confirmDeletion = (): void =>
		openConfirmation({
			title: t("common.deleteTitle", { name: subject }),
			message: t("library.deleteMessage", {
				titles: countedTitles,
				services: writesTo.map((id) => getServiceName(getSettings(runtime), id)).join(", "),
			}),
			optionLabel: t("library.deleteFiles", {
				size: formatFileSize(sumBy(items, (item) => item.sizeBytes)),
			}),
			confirmLabel: t("common.delete"),
			onConfirm: (deleteFiles) =>
				startCommands(
					createDeleteCommands(items, deleteFiles),
					t("library.deleted", { name: subject }),
				),
		});

	return {
		monitor: {
			label: t("library.monitor"),
			icon: MonitoredIcon,
			writesTo,
			onPress: () => startCommands(createEditCommands(items, { monitored: true })),
		},
		unmonitor: {
			label: t("library.unmonitor"),
			icon: UnmonitoredIcon,
			writesTo,
			onPress: () => startCommands(createEditCommands(items, { monitored: false })),
		},
		changeProfile: {
			label: t("library.changeProfile"),
			icon: QualityIcon,
			writesTo,
			onPress: openProfileSheet,
		},
		search: {
			label: t("library.searchNow"),
			icon: SearchIcon,
			writesTo,
			onPress: () => startCommands(createTitleSearchCommands(items), t("library.searchStarted")),
		},
		delete: {
			label: t("common.delete"),
			icon: DeleteIcon,
			isDestructive: true,
			writesTo,
			onPress: confirmDeletion,
		},
	};
};
