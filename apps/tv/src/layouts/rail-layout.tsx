import { SettingsIcon } from "@reelhand/ui/icons";
import { TAB_ICONS, TAB_NAMES } from "@reelhand/ui/tabs";
import { router, Slot, usePathname } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../components/button";
import { FocusRegion } from "../primitives/focus-region";
import { Text } from "../primitives/text";
import { OVERSCAN_MARGIN, scaleSize } from "../theme";
import { ScreenBoundary } from "./root-layout";

const RAIL_ITEMS = [
	...TAB_NAMES.map(
		(name) =>
			({
				path: name === "discover" ? "/" : `/${name}`,
				labelKey: `common.tab.${name}`,
				icon: TAB_ICONS[name],
			}) as const,
	),
	{ path: "/settings", labelKey: "settings.title", icon: SettingsIcon },
] as const;

export const RailLayout = (): ReactElement => {
	const { t } = useTranslation();
	const pathname = usePathname();
	return (
		<View style={styles.root}>
			<FocusRegion role="navigation" style={styles.rail}>
				<Text variant="heading" style={styles.appName}>
					{t("common.appName")}
				</Text>
				{RAIL_ITEMS.map(({ path, labelKey, icon }) => (
					<Button
						key={path}
						label={t(labelKey)}
						icon={icon}
						isTransparent={path !== pathname}
						onPress={() => router.replace(path)}
					/>
				))}
			</FocusRegion>
			<FocusRegion role="main" style={styles.content}>
				<ScreenBoundary>
					<Slot />
				</ScreenBoundary>
			</FocusRegion>
		</View>
	);
};

const styles = StyleSheet.create({
	root: {
		flex: 1,
		flexDirection: "row",
		gap: scaleSize(24),
		paddingHorizontal: OVERSCAN_MARGIN,
		paddingTop: scaleSize(20),
	},
	rail: { width: scaleSize(146), gap: scaleSize(4) },
	appName: { paddingLeft: scaleSize(14), paddingTop: scaleSize(10), paddingBottom: scaleSize(16) },
	content: { flex: 1 },
});
