import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** A pressable that dims while it is pressed or disabled. */
export const Touchable = ({ style, disabled, ...props }: Props): ReactElement => (
	<Pressable
		role="button"
		disabled={disabled}
		{...props}
		style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
	/>
);

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
