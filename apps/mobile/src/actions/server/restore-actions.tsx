import type { ManagerBackup } from "@reelhand/models/manager-system";
import type { Service } from "@reelhand/models/service";
import type { Runtime } from "@reelhand/state/runtime";
import { t } from "@reelhand/translations";
import { formatDate } from "@reelhand/ui/format-time";
import { BackupIcon, DownloadIcon, KeyIcon, ServerIcon } from "@reelhand/ui/icons";
import { Button } from "../../components/button";
import { FeatureLine } from "../../components/feature-line";
import { openConfirmation } from "../../components/sheet/confirmation";
import { openSheet } from "../../components/sheet/store";
import { VStack } from "../../primitives/stack";
import type { Action, IconAction } from "../action";
import { createServicePageAction } from "../navigation";

type DoubleConfirmation = {
	title: string;
	firstMessage: string;
	secondMessage: string;
	confirmLabel: string;
	onConfirm: () => unknown;
};

const confirmTwice = ({
	title,
	firstMessage,
	secondMessage,
	confirmLabel,
	onConfirm,
}: DoubleConfirmation): void =>
	openConfirmation({
		title,
		message: firstMessage,
		confirmLabel: t("common.continue"),
		isDestructive: false,
		onConfirm: () =>
			openConfirmation({
				title: t("server.restore.secondTitle"),
				message: secondMessage,
				confirmLabel,
				onConfirm,
			}),
	});

const FLASH_RESTORE_STEPS = [
	{ name: "download", icon: DownloadIcon },
	{ name: "write", icon: BackupIcon },
	{ name: "boot", icon: ServerIcon },
	{ name: "licence", icon: KeyIcon },
] as const;

const openFlashRestoreGuide = (runtime: Runtime, service: Service): void =>
	openSheet({ title: t("server.flash.guideTitle"), subtitle: service.name }, () => (
		<VStack gap={2}>
			{FLASH_RESTORE_STEPS.map(({ name, icon }) => (
				<FeatureLine
					key={name}
					icon={icon}
					title={t(`server.flash.stepTitle.${name}`)}
					text={t(`server.flash.stepText.${name}`)}
				/>
			))}
			<Button {...createServicePageAction(runtime, t("server.flash.openServer"), service)} />
		</VStack>
	));

export const createFlashRestoreAction = (runtime: Runtime, service: Service): IconAction => ({
	label: t("server.flash.restore"),
	icon: BackupIcon,
	// The guide is locked like a restore, but it must open while the server is down.
	writesTo: [],
	onPress: () =>
		confirmTwice({
			title: t("server.flash.restore"),
			firstMessage: t("server.flash.firstMessage"),
			secondMessage: t("server.flash.secondMessage"),
			confirmLabel: t("server.flash.showSteps"),
			onConfirm: () => openFlashRestoreGuide(runtime, service),
		}),
});

export const createManagerRestoreAction = (
	service: Service,
	backup: ManagerBackup,
	onConfirm: () => unknown,
): Action => ({
	label: t("server.restore.label"),
	writesTo: [service.id],
	onPress: () =>
		confirmTwice({
			title: t("server.restore.title", { name: service.name, date: formatDate(backup.createdAt) }),
			firstMessage: t("server.restore.firstMessage"),
			secondMessage: t("server.restore.secondMessage"),
			confirmLabel: t("server.restore.confirm"),
			onConfirm,
		}),
});
