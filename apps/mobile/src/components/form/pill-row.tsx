import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SCREEN_PADDING } from "../../theme/layout";

/** One line of pills that scrolls sideways, out to the edges of the screen. */
export const PillRow = ({ children }: PropsWithChildren): ReactElement => (
	<ScrollView
		horizontal
		showsHorizontalScrollIndicator={false}
		keyboardShouldPersistTaps="handled"
		style={styles.scroller}
	>
		<View style={styles.pills}>{children}</View>
	</ScrollView>
);

const styles = StyleSheet.create((theme) => ({
	scroller: { marginHorizontal: -SCREEN_PADDING },
	pills: { flexDirection: "row", gap: theme.getSpacing(1), paddingHorizontal: SCREEN_PADDING },
}));
