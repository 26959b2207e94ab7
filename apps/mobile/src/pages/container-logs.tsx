import { useCurrentTime } from "@reelhand/state/clock";
import { useServiceQuery } from "@reelhand/state/query/hooks";
import { createContainerLogsQuery } from "@reelhand/state/server/queries";
import { useService } from "@reelhand/state/settings/store";
import { joinFacts } from "@reelhand/ui/format-number";
import { formatMoment } from "@reelhand/ui/format-time";
import { FileIcon } from "@reelhand/ui/icons";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SkeletonRows } from "../components/row";
import { Screen } from "../components/screen";
import { ListBody } from "../components/screen/list-body";
import { Caption, Text } from "../primitives/text";

export const ContainerLogsPage = (): ReactElement => {
	const { t } = useTranslation();
	const now = useCurrentTime();
	const { serviceId, containerId, name } = useLocalSearchParams<{
		serviceId?: string;
		containerId?: string;
		name?: string;
	}>();
	const service = useService(serviceId);
	const { data: lines = [], statuses } = useServiceQuery(
		service && containerId ? createContainerLogsQuery(service.id, containerId) : null,
	);
	return (
		<Screen title={joinFacts(name, t("server.logs"))}>
			<ListBody
				items={lines}
				statuses={statuses}
				getKey={(line) => String(line.index)}
				renderItem={({ loggedAt, message }) => (
					<View style={styles.line}>
						{loggedAt !== null && (
							<Text variant="micro" color="neutral">
								{formatMoment(loggedAt, now)}
							</Text>
						)}
						<Text variant="caption" selectable style={styles.message}>
							{message}
						</Text>
					</View>
				)}
				header={<Caption>{t("server.logsOrder")}</Caption>}
				loadingView={<SkeletonRows count={10} />}
				emptyMessage={{ icon: FileIcon, title: t("server.noLogs") }}
			/>
		</Screen>
	);
};

const styles = StyleSheet.create((theme) => ({
	line: { paddingVertical: theme.getSpacing(0.75) },
	message: { fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }) },
}));
