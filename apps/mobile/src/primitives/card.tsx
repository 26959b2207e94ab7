import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

export const Card = ({ children }: PropsWithChildren): ReactElement => (
	<View style={styles.card}>{children}</View>
);

const styles = StyleSheet.create((theme) => ({
	card: {
		gap: theme.getSpacing(1),
		padding: theme.getSpacing(2),
		borderRadius: theme.radius,
		backgroundColor: theme.colors.surface,
	},
}));
