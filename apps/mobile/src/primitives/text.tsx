import { FONT_FAMILY, type StatusTone, type TextVariant, TYPOGRAPHY } from "@reelhand/ui/tokens";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

export type ColorName = StatusTone | "text" | "background";

type Props = TextProps & { variant?: TextVariant; color?: ColorName; isCentered?: boolean };

export const Text = ({
	variant = "body",
	color = "text",
	isCentered = false,
	style,
	...props
}: Props): ReactElement => (
	<NativeText
		maxFontSizeMultiplier={1.6}
		{...props}
		style={[styles.text(variant, color, isCentered), style]}
	/>
);

/** Secondary text. */
export const Caption = (props: Props): ReactElement => (
	<Text variant="caption" color="neutral" {...props} />
);

const styles = StyleSheet.create((theme) => ({
	text: (variant: TextVariant, color: ColorName, isCentered: boolean) => ({
		...TYPOGRAPHY[variant],
		fontFamily: FONT_FAMILY,
		color: theme.colors[color],
		textAlign: isCentered ? "center" : "left",
	}),
}));
