import type { TitleSummary } from "@reelhand/models/title";
import { BackIcon, SettingsIcon } from "@reelhand/ui/icons";
import { BlurTargetView } from "expo-blur";
import { router } from "expo-router";
import { type PropsWithChildren, type ReactElement, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import type { IconAction } from "../../actions/action";
import { navigateBack } from "../../actions/navigation";
import { FrostedBackground } from "../../primitives/frosted";
import { Text } from "../../primitives/text";
import {
	FILL_STYLE,
	HEADER_HEIGHT,
	READABLE_WIDTH,
	SCREEN_PADDING,
	TAB_BAR_HEIGHT,
	TOOLBAR_HEIGHT,
} from "../../theme/layout";
import { IconButton } from "../icon-button";
import { ArtworkBackdrop } from "./artwork-backdrop";
import { ScreenInsetsContext } from "./insets";

type Props = PropsWithChildren<{
	title: string;
	/** A tab has a Settings button instead of a Back button, and the tab bar beneath it. */
	isTab?: boolean;
	actions?: IconAction[];
	/** Pinned under the title. */
	toolbar?: ReactNode;
	/** The title whose artwork tints the page. */
	artwork?: TitleSummary | null;
}>;

export const Screen = ({
	title,
	isTab = false,
	actions = [],
	toolbar,
	artwork,
	children,
}: Props): ReactElement => {
	const { t } = useTranslation();
	const safeArea = useSafeAreaInsets();
	const blurTarget = useRef<View>(null);
	const insets = {
		top: safeArea.top + HEADER_HEIGHT + (toolbar ? TOOLBAR_HEIGHT : 0),
		bottom: safeArea.bottom + (isTab ? TAB_BAR_HEIGHT : 0),
	};
	return (
		<View style={styles.root}>
			<View style={styles.header}>
				<FrostedBackground blurTarget={blurTarget} />
				<View style={styles.titleBar}>
					{!isTab && <IconButton label={t("common.back")} icon={BackIcon} onPress={navigateBack} />}
					<Text
						role={title ? "heading" : undefined}
						variant={isTab ? "heading" : "title"}
						numberOfLines={1}
						maxFontSizeMultiplier={1.3}
						style={styles.title(isTab)}
					>
						{title}
					</Text>
					{actions.map((action) => (
						<IconButton key={action.label} {...action} />
					))}
					{isTab && (
						<IconButton
							label={t("settings.title")}
							icon={SettingsIcon}
							onPress={() => router.push("/settings")}
						/>
					)}
				</View>
				{Boolean(toolbar) && <View style={styles.toolbar}>{toolbar}</View>}
			</View>
			<BlurTargetView ref={blurTarget} style={FILL_STYLE}>
				{artwork && <ArtworkBackdrop title={artwork} />}
				<ScreenInsetsContext value={insets}>{children}</ScreenInsetsContext>
			</BlurTargetView>
		</View>
	);
};

const styles = StyleSheet.create((theme, { insets }) => ({
	root: {
		flex: 1,
		paddingLeft: insets.left,
		paddingRight: insets.right,
		backgroundColor: theme.colors.background,
	},
	header: {
		position: "absolute",
		zIndex: 1,
		top: 0,
		left: 0,
		right: 0,
		overflow: "hidden",
		paddingTop: insets.top,
		paddingLeft: insets.left,
		paddingRight: insets.right,
		borderBottomLeftRadius: theme.radius,
		borderBottomRightRadius: theme.radius,
	},
	titleBar: {
		flexDirection: "row",
		alignItems: "center",
		height: HEADER_HEIGHT,
		paddingHorizontal: theme.getSpacing(0.5),
	},
	title: (isTab: boolean) => ({ flex: 1, paddingLeft: isTab ? theme.getSpacing(1.5) : 0 }),
	toolbar: {
		alignSelf: "center",
		width: "100%",
		maxWidth: READABLE_WIDTH,
		height: TOOLBAR_HEIGHT,
		paddingHorizontal: SCREEN_PADDING,
	},
}));
