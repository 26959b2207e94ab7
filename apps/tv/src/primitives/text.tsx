import { FONT_FAMILY, type StatusTone, type TextVariant, TYPOGRAPHY } from "@reelhand/ui/tokens";
import { createContext, type ReactElement, use } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { COLORS, scaleSize } from "../theme";

/** True inside a control that is filled with the text colour because it has focus. */
export const InvertedContext = createContext(false);

type Props = TextProps & { variant?: TextVariant; color?: StatusTone | "text" };

export const Text = ({
	variant = "body",
	color = "text",
	style,
	...props
}: Props): ReactElement => {
	const { fontSize, lineHeight, fontWeight } = TYPOGRAPHY[variant];
	const textStyle = {
		fontFamily: FONT_FAMILY,
		fontSize: scaleSize(fontSize),
		lineHeight: scaleSize(lineHeight),
		fontWeight,
		color: use(InvertedContext) ? COLORS.background : COLORS[color],
	};
	return <NativeText {...props} style={[textStyle, style]} />;
};
