import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../primitives/text";
import { scaleSize } from "../theme";

export const Heading = ({ title, caption }: { title: string; caption?: string }): ReactElement => (
	<View style={styles.heading}>
		<Text role="heading" variant="heading">
			{title}
		</Text>
		<Text variant="caption" color="neutral">
			{caption}
		</Text>
	</View>
);

const styles = StyleSheet.create({
	heading: {
		flexDirection: "row",
		alignItems: "baseline",
		gap: scaleSize(12),
		paddingTop: scaleSize(10),
		paddingBottom: scaleSize(8),
	},
});
