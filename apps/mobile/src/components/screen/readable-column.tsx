import { type PropsWithChildren, type ReactElement, use } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { READABLE_WIDTH, SCREEN_PADDING } from "../../theme/layout";
import { ScreenInsetsContext } from "./insets";

/** Centres scrolling content at a readable width, clear of the frosted bars. */
export const ReadableColumn = ({ children }: PropsWithChildren): ReactElement => {
	const { top, bottom } = use(ScreenInsetsContext);
	return <View style={styles.column(top, bottom)}>{children}</View>;
};

const styles = StyleSheet.create((theme) => ({
	column: (topInset: number, bottomInset: number) => ({
		alignSelf: "center",
		width: "100%",
		maxWidth: READABLE_WIDTH,
		gap: theme.getSpacing(2),
		paddingHorizontal: SCREEN_PADDING,
		paddingTop: topInset + SCREEN_PADDING,
		paddingBottom: bottomInset + 2 * SCREEN_PADDING,
	}),
}));
