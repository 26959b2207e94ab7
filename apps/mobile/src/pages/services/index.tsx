import type { Service } from "@reelhand/models/service";
import { useServiceQueries } from "@reelhand/state/query/hooks";
import { isOnlineAtom } from "@reelhand/state/runtime";
import { useRuntime, useRuntimeAtom } from "@reelhand/state/runtime-context";
import { createStatusQuery } from "@reelhand/state/services/status";
import { setPreference } from "@reelhand/state/settings/preferences";
import { useServices } from "@reelhand/state/settings/store";
import { ServerIcon } from "@reelhand/ui/icons";
import { type ReactElement, use } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import ReorderableList, { reorderItems } from "react-native-reorderable-list";
import { StyleSheet } from "react-native-unistyles";
import { runHandler } from "../../actions/feedback";
import { createAddServiceAction } from "../../actions/navigation";
import { AddServicePrompt } from "../../components/add-service-prompt";
import { FailureBanners } from "../../components/query-failures";
import { Screen } from "../../components/screen";
import { ScreenInsetsContext } from "../../components/screen/insets";
import { FILL_STYLE, READABLE_WIDTH, SCREEN_PADDING } from "../../theme/layout";
import { ServiceCard } from "./service-card";

const ServiceList = ({ services }: { services: Service[] }): ReactElement => {
	const runtime = useRuntime();
	const insets = use(ScreenInsetsContext);
	const isOnline = useRuntimeAtom(isOnlineAtom);
	const { statuses } = useServiceQueries(services.map(({ id }) => createStatusQuery(id)));
	const moveService = (fromIndex: number, toIndex: number): void => {
		if (toIndex >= 0 && toIndex < services.length) {
			void runHandler(() =>
				setPreference(
					runtime,
					"serviceOrder",
					reorderItems(services, fromIndex, toIndex).map(({ id }) => id),
				),
			);
		}
	};
	return (
		<GestureHandlerRootView style={FILL_STYLE}>
			<View style={styles.column(insets.top)}>
				{!isOnline && <FailureBanners statuses={statuses} />}
				<ReorderableList
					data={services}
					keyExtractor={(service) => service.id}
					renderItem={({ item, index }) => (
						<ServiceCard service={item} onMove={(offset) => moveService(index, index + offset)} />
					)}
					onReorder={({ from, to }) => moveService(from, to)}
					contentContainerStyle={{ paddingBottom: insets.bottom + SCREEN_PADDING }}
				/>
			</View>
		</GestureHandlerRootView>
	);
};

export const ServicesPage = (): ReactElement => {
	const { t } = useTranslation();
	const services = useServices();
	return (
		<Screen
			title={t("services.title")}
			actions={services.length > 0 ? [createAddServiceAction()] : []}
		>
			{services.length > 0 ? (
				<ServiceList services={services} />
			) : (
				<AddServicePrompt icon={ServerIcon} text={t("services.emptyText")} />
			)}
		</Screen>
	);
};

const styles = StyleSheet.create((theme) => ({
	column: (topInset: number) => ({
		flex: 1,
		alignSelf: "center",
		width: "100%",
		maxWidth: READABLE_WIDTH,
		gap: theme.getSpacing(1),
		paddingTop: topInset + SCREEN_PADDING,
		paddingHorizontal: SCREEN_PADDING,
	}),
}));
