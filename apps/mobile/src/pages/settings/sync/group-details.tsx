import { useCurrentTime } from "@reelhand/state/clock";
import { useRuntime } from "@reelhand/state/runtime-context";
import { useStoredValue } from "@reelhand/state/storage/stored-value";
import {
	getSyncErrorKind,
	leaveSyncGroup,
	readSyncMembership,
	storedSyncState,
	synchronizeSettings,
} from "@reelhand/state/sync/membership";
import { formatMoment } from "@reelhand/ui/format-time";
import { CopyIcon, DeleteIcon, MonitoredIcon, UnmonitoredIcon } from "@reelhand/ui/icons";
import { formatSyncCode } from "@reelhand/vault/sync-code";
import { setStringAsync } from "expo-clipboard";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { showError, showSuccess } from "../../../actions/feedback";
import { ActionRow } from "../../../components/action-row";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { Row } from "../../../components/row";
import { openConfirmation } from "../../../components/sheet/confirmation";
import { Card } from "../../../primitives/card";
import { WrapStack } from "../../../primitives/stack";
import { Caption, Text } from "../../../primitives/text";

const SyncCodeCard = ({ code }: { code: string }): ReactElement => {
	const { t } = useTranslation();
	const [isRevealed, setIsRevealed] = useState(false);
	const copyCode = async (): Promise<void> => {
		await setStringAsync(formatSyncCode(code));
		showSuccess(t("sync.copied"));
	};
	return (
		<Card>
			<Caption>{t("sync.code")}</Caption>
			<Text variant="title" selectable={isRevealed}>
				{formatSyncCode(isRevealed ? code : "•".repeat(code.length))}
			</Text>
			<Caption>{t("sync.codeHint")}</Caption>
			<WrapStack>
				<Button
					label={isRevealed ? t("common.hide") : t("common.show")}
					icon={isRevealed ? UnmonitoredIcon : MonitoredIcon}
					size="small"
					onPress={() => setIsRevealed(!isRevealed)}
				/>
				<Button
					label={t("sync.copy")}
					icon={CopyIcon}
					size="small"
					variant="secondary"
					onPress={copyCode}
				/>
			</WrapStack>
		</Card>
	);
};

export const SyncGroupDetails = (): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const now = useCurrentTime();
	const { error, lastSyncedAt } = useStoredValue(storedSyncState);
	const [membership] = useState(() => readSyncMembership(runtime));
	const lastSynced = lastSyncedAt
		? t("sync.lastSynced", { time: formatMoment(lastSyncedAt, now) })
		: t("sync.neverSynced");
	const recreateGroup = error === "groupNotFound";
	const syncAction = {
		label: recreateGroup ? t("sync.uploadAgain") : t("sync.syncNow"),
		onPress: () => synchronizeSettings(runtime, { recreateGroup }),
	};
	const confirmDeletion = (): void =>
		openConfirmation({
			title: t("sync.deleteTitle"),
			message: t("sync.deleteMessage"),
			confirmLabel: t("common.delete"),
			onConfirm: () =>
				leaveSyncGroup(runtime, { deleteBlob: true }).catch((cause) =>
					showError(t(`sync.error.${getSyncErrorKind(cause)}`)),
				),
		});
	return (
		<>
			{error ? (
				<Banner
					tone="warning"
					message={t("sync.failed")}
					detail={`${t(`sync.error.${error}`)}\n${lastSynced}`}
					action={syncAction}
				/>
			) : (
				<Banner
					tone={lastSyncedAt ? "success" : "neutral"}
					message={lastSynced}
					action={syncAction}
				/>
			)}
			{membership && <SyncCodeCard code={membership.code} />}
			<View>
				{membership && <Row title={t("sync.server")} subtitle={membership.serverUrl} />}
				<ActionRow
					label={t("sync.leaveAndDelete")}
					icon={DeleteIcon}
					isDestructive
					onPress={confirmDeletion}
				/>
			</View>
		</>
	);
};
