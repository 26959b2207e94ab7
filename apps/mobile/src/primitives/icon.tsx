import type { IconComponent } from "@reelhand/ui/icons";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useUnistyles } from "react-native-unistyles";
import type { ColorName } from "./text";

type Props = { icon: IconComponent; size?: number; color?: ColorName; isFilled?: boolean };

export const Icon = ({
	icon: Glyph,
	size = 22,
	color = "text",
	isFilled = false,
}: Props): ReactElement => {
	const { theme } = useUnistyles();
	return (
		<View aria-hidden>
			<Glyph size={size} color={theme.colors[color]} variant={isFilled ? "Bold" : "Linear"} />
		</View>
	);
};
