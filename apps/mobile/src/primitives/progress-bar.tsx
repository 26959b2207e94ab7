import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ColorName } from "./text";

type Props = { percent: number; label: string; color?: ColorName };

export const ProgressBar = ({ percent, label, color = "text" }: Props): ReactElement => (
	<View
		role="progressbar"
		aria-label={label}
		aria-valuemin={0}
		aria-valuemax={100}
		aria-valuenow={Math.round(percent)}
		style={styles.track}
	>
		<View style={styles.fill(Math.round(percent), color)} />
	</View>
);

const styles = StyleSheet.create((theme) => ({
	track: {
		height: 4,
		marginVertical: 3,
		borderRadius: 2,
		overflow: "hidden",
		backgroundColor: theme.colors.divider,
	},
	fill: (percent: number, color: ColorName) => ({
		width: `${percent}%`,
		height: "100%",
		backgroundColor: theme.colors[color],
	}),
}));
