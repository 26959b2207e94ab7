import { useCurrentTime } from "@reelhand/state/clock";
import { useServiceQueries } from "@reelhand/state/query/hooks";
import type { Runtime } from "@reelhand/state/runtime";
import { useRuntime } from "@reelhand/state/runtime-context";
import { findServiceHealth, storedHealth } from "@reelhand/state/services/health";
import { createStatusQuery } from "@reelhand/state/services/status";
import { commitSettings } from "@reelhand/state/settings/commit";
import { useServices } from "@reelhand/state/settings/store";
import { useStoredValue } from "@reelhand/state/storage/stored-value";
import {
	leaveSyncGroup,
	storedSyncState,
	synchronizeSettings,
} from "@reelhand/state/sync/membership";
import { joinFacts } from "@reelhand/ui/format-number";
import { formatMoment } from "@reelhand/ui/format-time";
import { DeleteIcon } from "@reelhand/ui/icons";
import { describeServiceStatus } from "@reelhand/ui/statuses";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "../components/button";
import { Heading } from "../components/heading";
import { Row } from "../components/row";
import { Text } from "../primitives/text";
import { SCROLL_CONTENT_STYLE, scaleSize } from "../theme";

/** The TV cannot edit services, so leaving also forgets them and their secrets. */
const leaveAndForgetSettings = async (runtime: Runtime): Promise<void> => {
	await leaveSyncGroup(runtime);
	commitSettings(runtime, { records: [], secrets: {} });
};

export const SettingsPage = (): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const now = useCurrentTime();
	const services = useServices();
	const healthList = useStoredValue(storedHealth);
	const { error, lastSyncedAt } = useStoredValue(storedSyncState);
	const [isConfirming, setIsConfirming] = useState(false);
	useServiceQueries(services.map(({ id }) => createStatusQuery(id)));
	return (
		<ScrollView contentContainerStyle={SCROLL_CONTENT_STYLE}>
			<Heading
				title={t("sync.title")}
				caption={
					lastSyncedAt ? t("sync.lastSynced", { time: formatMoment(lastSyncedAt, now) }) : undefined
				}
			/>
			{error && (
				<Text role="status" color="warning">
					{joinFacts(t("sync.failed"), t(`sync.error.${error}`))}
				</Text>
			)}
			<View style={styles.buttons}>
				<Button label={t("sync.syncNow")} onPress={() => synchronizeSettings(runtime)} />
				<Button
					label={isConfirming ? t("common.cancel") : t("tv.leave")}
					onPress={() => setIsConfirming(!isConfirming)}
				/>
				{isConfirming && (
					<Button
						label={t("tv.confirmLeave")}
						icon={DeleteIcon}
						onPress={() => leaveAndForgetSettings(runtime)}
					/>
				)}
			</View>
			<Heading title={t("services.title")} />
			{services.map(({ id, name, type }) => (
				<Row
					key={id}
					name={name}
					detail={t(`values.serviceType.${type}`)}
					status={describeServiceStatus(findServiceHealth(healthList, id).status)}
				/>
			))}
		</ScrollView>
	);
};

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", gap: scaleSize(8), paddingVertical: scaleSize(8) },
});
