import { type TextVariant, TYPOGRAPHY } from "@reelhand/ui/tokens";
import type { ComponentProps, ReactElement } from "react";
import type { DimensionValue } from "react-native";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "./text";

type Props = ComponentProps<typeof Text> & { skeletonWidth?: DimensionValue };

/** Draws its text, or a bar of the same height while `children` is undefined. */
export const SkeletonText = ({ skeletonWidth = "60%", ...props }: Props): ReactElement =>
	props.children === undefined ? (
		<View style={styles.bar(props.variant ?? "body", skeletonWidth, props.isCentered ?? false)} />
	) : (
		<Text {...props} />
	);

const styles = StyleSheet.create((theme) => ({
	bar: (variant: TextVariant, width: DimensionValue, isCentered: boolean) => ({
		width,
		height: TYPOGRAPHY[variant].lineHeight - 6,
		marginVertical: 3,
		alignSelf: isCentered ? "center" : "flex-start",
		borderRadius: theme.radius / 2,
		backgroundColor: theme.colors.surface,
	}),
}));
