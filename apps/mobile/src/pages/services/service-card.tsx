import type { Service, ServiceType } from "@reelhand/models/service";
import { useCurrentTime } from "@reelhand/state/clock";
import { findServiceHealth, storedHealth } from "@reelhand/state/services/health";
import { useStoredValue } from "@reelhand/state/storage/stored-value";
import { joinFacts } from "@reelhand/ui/format-number";
import { formatMoment } from "@reelhand/ui/format-time";
import {
	DownloadIcon,
	type IconComponent,
	MovieIcon,
	ReorderIcon,
	SeriesIcon,
	ServerIcon,
} from "@reelhand/ui/icons";
import { describeServiceStatus } from "@reelhand/ui/statuses";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";
import { StyleSheet } from "react-native-unistyles";
import { openServiceEditor } from "../../actions/navigation";
import { Icon } from "../../primitives/icon";
import { VStack, WrapStack } from "../../primitives/stack";
import { StatusLabel } from "../../primitives/status-label";
import { Caption, Text } from "../../primitives/text";
import { Touchable } from "../../primitives/touchable";

const SERVICE_ICONS: Record<ServiceType, IconComponent> = {
	movies: MovieIcon,
	series: SeriesIcon,
	downloader: DownloadIcon,
	server: ServerIcon,
};

/** `onMove` lets assistive technology reorder without dragging. */
export const ServiceCard = ({
	service,
	onMove,
}: {
	service: Service;
	onMove: (offset: number) => void;
}): ReactElement => {
	const { t } = useTranslation();
	const now = useCurrentTime();
	const startDrag = useReorderableDrag();
	const { status, version, lastCheckedAt } = findServiceHealth(
		useStoredValue(storedHealth),
		service.id,
	);
	return (
		<View style={styles.card}>
			<Touchable onPress={() => openServiceEditor(service.id)} style={styles.content}>
				<Icon icon={SERVICE_ICONS[service.type]} size={28} />
				<VStack gap={0.25} isFlexible>
					<Text variant="label" numberOfLines={1}>
						{service.name}
					</Text>
					<Caption numberOfLines={1}>
						{joinFacts(t(`values.serviceType.${service.type}`), version)}
					</Caption>
					<WrapStack>
						<StatusLabel {...describeServiceStatus(status)} />
						{lastCheckedAt !== null && (
							<Caption>
								{t("services.lastChecked", { time: formatMoment(lastCheckedAt, now) })}
							</Caption>
						)}
					</WrapStack>
				</VStack>
			</Touchable>
			<Touchable
				aria-label={t("services.reorder", { name: service.name })}
				accessibilityActions={[
					{ name: "moveUp", label: t("services.moveUp") },
					{ name: "moveDown", label: t("services.moveDown") },
				]}
				onAccessibilityAction={({ nativeEvent }) =>
					onMove(nativeEvent.actionName === "moveUp" ? -1 : 1)
				}
				onPressIn={startDrag}
				style={styles.handle}
			>
				<Icon icon={ReorderIcon} color="neutral" />
			</Touchable>
		</View>
	);
};

const styles = StyleSheet.create((theme) => ({
	card: {
		flexDirection: "row",
		marginBottom: theme.getSpacing(1),
		borderRadius: theme.radius,
		backgroundColor: theme.colors.surface,
	},
	content: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.getSpacing(2),
		paddingLeft: theme.getSpacing(2),
		paddingVertical: theme.getSpacing(1.5),
	},
	handle: { justifyContent: "center", paddingHorizontal: theme.getSpacing(2) },
}));
