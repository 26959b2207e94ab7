import { SuccessIcon } from "@reelhand/ui/icons";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "./icon";

export const SelectionMark = ({ isSelected }: { isSelected: boolean }): ReactElement => (
	<View style={styles.circle}>{isSelected && <Icon icon={SuccessIcon} size={28} isFilled />}</View>
);

const styles = StyleSheet.create((theme) => ({
	circle: {
		width: 24,
		height: 24,
		alignItems: "center",
		justifyContent: "center",
		borderWidth: 1.5,
		borderRadius: 12,
		borderColor: theme.colors.neutral,
		backgroundColor: theme.colors.background,
	},
}));
