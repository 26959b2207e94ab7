import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

type Props = PropsWithChildren<{
	/** In grid units. */
	gap?: number;
	/** Takes the remaining space of the parent row. */
	isFlexible?: boolean;
}>;

export const VStack = ({ gap = 1, isFlexible = false, children }: Props): ReactElement => (
	<View style={styles.vertical(gap, isFlexible)}>{children}</View>
);

export const HStack = ({ gap = 1, isFlexible = false, children }: Props): ReactElement => (
	<View style={styles.horizontal(gap, isFlexible)}>{children}</View>
);

/** A row that wraps onto more lines. */
export const WrapStack = ({ children }: PropsWithChildren): ReactElement => (
	<View style={styles.wrapping}>{children}</View>
);

const styles = StyleSheet.create((theme) => ({
	vertical: (gap: number, isFlexible: boolean) => ({
		gap: theme.getSpacing(gap),
		flex: isFlexible ? 1 : undefined,
	}),
	horizontal: (gap: number, isFlexible: boolean) => ({
		flexDirection: "row",
		alignItems: "center",
		gap: theme.getSpacing(gap),
		flex: isFlexible ? 1 : undefined,
	}),
	wrapping: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: theme.getSpacing(1),
	},
}));
