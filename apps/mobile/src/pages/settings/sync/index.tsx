import { useRuntime } from "@reelhand/state/runtime-context";
import { useStoredValue } from "@reelhand/state/storage/stored-value";
import { leaveSyncGroup, storedSyncState } from "@reelhand/state/sync/membership";
import { KeyIcon } from "@reelhand/ui/icons";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionRow } from "../../../components/action-row";
import { SwitchRow } from "../../../components/form/switch-row";
import { Screen } from "../../../components/screen";
import { ScrollBody } from "../../../components/screen/scroll-body";
import { openConfirmation } from "../../../components/sheet/confirmation";
import { openSheet } from "../../../components/sheet/store";
import { Text } from "../../../primitives/text";
import { SyncGroupDetails } from "./group-details";
import { CreateGroupForm, JoinGroupForm } from "./setup-forms";

export const SyncPage = (): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { enabled } = useStoredValue(storedSyncState);
	const joinLabel = t("sync.joinWithCode");
	const openCreateSheet = (): void =>
		openSheet({ title: t("sync.title") }, (close) => <CreateGroupForm close={close} />);
	const confirmLeaving = (): void =>
		openConfirmation({
			title: t("sync.leaveTitle"),
			message: t("sync.leaveMessage"),
			confirmLabel: t("sync.turnOff"),
			onConfirm: () => leaveSyncGroup(runtime),
		});
	return (
		<Screen title={t("sync.title")}>
			<ScrollBody>
				<Text color="neutral">{t("sync.intro")}</Text>
				<View>
					<SwitchRow
						label={t("sync.title")}
						value={enabled}
						onChange={enabled ? confirmLeaving : openCreateSheet}
					/>
					{!enabled && (
						<ActionRow
							label={joinLabel}
							icon={KeyIcon}
							subtitle={t("sync.joinWithCodeHint")}
							hasChevron
							onPress={() =>
								openSheet({ title: joinLabel }, (close) => <JoinGroupForm close={close} />)
							}
						/>
					)}
				</View>
				{enabled && <SyncGroupDetails />}
			</ScrollBody>
		</Screen>
	);
};
