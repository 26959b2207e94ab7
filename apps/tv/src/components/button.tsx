import type { IconComponent } from "@reelhand/ui/icons";
import { CORNER_RADIUS } from "@reelhand/ui/tokens";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Focusable } from "../primitives/focusable";
import { InvertedContext, Text } from "../primitives/text";
import { COLORS, scaleSize } from "../theme";

type Props = {
	label: string;
	icon?: IconComponent;
	isTransparent?: boolean;
	hasPreferredFocus?: boolean;
	onPress: () => void;
};

export const Button = ({
	label,
	icon: Glyph,
	isTransparent = false,
	hasPreferredFocus,
	onPress,
}: Props): ReactElement => (
	<Focusable onPress={onPress} hasTVPreferredFocus={hasPreferredFocus}>
		{(isFocused) => (
			<View style={[styles.body, !isTransparent && styles.filled, isFocused && styles.focused]}>
				{Glyph && (
					<Glyph
						size={scaleSize(20)}
						color={isFocused ? COLORS.background : COLORS.text}
						variant={isTransparent ? "Linear" : "Bold"}
					/>
				)}
				<InvertedContext value={isFocused}>
					<Text variant="label">{label}</Text>
				</InvertedContext>
			</View>
		)}
	</Focusable>
);

const styles = StyleSheet.create({
	body: {
		flexDirection: "row",
		alignItems: "center",
		gap: scaleSize(10),
		height: scaleSize(38),
		paddingHorizontal: scaleSize(14),
		borderRadius: scaleSize(CORNER_RADIUS),
	},
	filled: { backgroundColor: COLORS.surface },
	focused: { backgroundColor: COLORS.text },
});
