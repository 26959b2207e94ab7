import { useRuntime } from "@reelhand/state/runtime-context";
import { writeStoredValue } from "@reelhand/state/storage/stored-value";
import { TAB_ICONS, TAB_NAMES, type TabName } from "@reelhand/ui/tabs";
import { BlurTargetView } from "expo-blur";
import type { TabsDescriptor, TabsSlotRenderOptions } from "expo-router/ui";
import { TabList, TabSlot, Tabs, TabTrigger, type TabTriggerSlotProps } from "expo-router/ui";
import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Screen as NativeScreen } from "react-native-screens";
import { StyleSheet } from "react-native-unistyles";
import { runHandler } from "../actions/feedback";
import { FrostedBackground } from "../primitives/frosted";
import { Icon } from "../primitives/icon";
import { Text } from "../primitives/text";
import { Touchable } from "../primitives/touchable";
import { FILL_STYLE, READABLE_WIDTH, TAB_BAR_HEIGHT } from "../theme/layout";
import { storedLastTab } from "./last-tab";
import { prefetchTab } from "./prefetch-tab";

const TabBarButton = ({
	tabName,
	isFocused = false,
	onPress,
}: TabTriggerSlotProps & { tabName: TabName }): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const color = isFocused ? "text" : "neutral";
	useEffect(() => {
		if (isFocused) {
			void runHandler(() => writeStoredValue(runtime, storedLastTab, tabName));
		}
	}, [runtime, isFocused, tabName]);
	return (
		<Touchable
			role="tab"
			aria-selected={isFocused}
			onPressIn={() => prefetchTab(runtime, tabName)}
			onPress={onPress}
			style={styles.button}
		>
			<Icon icon={TAB_ICONS[tabName]} size={24} color={color} isFilled={isFocused} />
			<Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
				{t(`common.tab.${tabName}`)}
			</Text>
		</Touchable>
	);
};

/** Unlike the default renderer, this keeps a hidden tab's layout, so its lists keep their measurements. */
const renderTabScreen = (
	descriptor: TabsDescriptor,
	{ isFocused, loaded }: TabsSlotRenderOptions,
): ReactElement | null =>
	loaded || isFocused ? (
		<NativeScreen
			enabled
			activityState={isFocused ? 2 : 0}
			style={{ position: "absolute", inset: 0 }}
		>
			{descriptor.render()}
		</NativeScreen>
	) : null;

export const TabsLayout = (): ReactElement => {
	const blurTarget = useRef<View>(null);
	return (
		<Tabs>
			<BlurTargetView ref={blurTarget} style={FILL_STYLE}>
				<TabSlot renderFn={renderTabScreen} />
			</BlurTargetView>
			<View style={styles.bar}>
				<FrostedBackground blurTarget={blurTarget} />
				<View role="tablist" style={styles.buttons}>
					{TAB_NAMES.map((name) => (
						<TabTrigger key={name} name={name} asChild>
							<TabBarButton tabName={name} />
						</TabTrigger>
					))}
				</View>
			</View>
			{/* The router reads the tabs' routes from this list. */}
			<TabList style={{ display: "none" }}>
				{TAB_NAMES.map((name) => (
					<TabTrigger key={name} name={name} href={`/${name}`} />
				))}
			</TabList>
		</Tabs>
	);
};

const styles = StyleSheet.create((theme, { insets }) => ({
	bar: {
		position: "absolute",
		left: 0,
		right: 0,
		bottom: 0,
		paddingBottom: insets.bottom,
		overflow: "hidden",
		borderTopLeftRadius: theme.radius,
		borderTopRightRadius: theme.radius,
	},
	buttons: { flexDirection: "row", alignSelf: "center", width: "100%", maxWidth: READABLE_WIDTH },
	button: {
		flex: 1,
		height: TAB_BAR_HEIGHT,
		alignItems: "center",
		justifyContent: "center",
		gap: 3,
	},
}));
