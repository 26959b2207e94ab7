import type { IconComponent } from "@reelhand/ui/icons";
import { FONT_FAMILY, MIN_TOUCH_SIZE } from "@reelhand/ui/tokens";
import {
	type ComponentType,
	createContext,
	type ReactElement,
	type ReactNode,
	use,
	useState,
} from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { Icon } from "./icon";

type NativeInputProps = TextInputProps & { ref?: (input: unknown) => void };

/** The text input for this part of the tree. A sheet supplies one that moves it above the keyboard. */
export const InputComponentContext = createContext<ComponentType<NativeInputProps>>(TextInput);

export type InputProps = NativeInputProps & {
	label: string;
	hasError?: boolean;
	icon?: IconComponent;
	trailing?: ReactNode;
};

export const Input = ({
	label,
	hasError = false,
	icon,
	trailing,
	...props
}: InputProps): ReactElement => {
	const InputComponent = use(InputComponentContext);
	const { theme } = useUnistyles();
	const [isFocused, setIsFocused] = useState(false);
	const focusColor = isFocused ? theme.colors.text : "transparent";
	return (
		<View style={styles.frame(hasError ? theme.colors.danger : focusColor)}>
			{icon && <Icon icon={icon} size={18} color="neutral" />}
			<InputComponent
				aria-label={label}
				autoCapitalize="none"
				autoCorrect={false}
				placeholderTextColor={theme.colors.neutral}
				{...props}
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}
				style={{ ...INPUT_STYLE, color: theme.colors.text }}
			/>
			{trailing}
		</View>
	);
};

// A plain style, since the sheet's input is a third-party view. The frame draws the focus ring.
const INPUT_STYLE = {
	flex: 1,
	minWidth: 0,
	minHeight: MIN_TOUCH_SIZE,
	fontFamily: FONT_FAMILY,
	fontSize: 16,
	outlineWidth: 0,
	outlineStyle: "solid",
} as const;

const styles = StyleSheet.create((theme) => ({
	frame: (borderColor: string) => ({
		flexDirection: "row",
		alignItems: "center",
		gap: theme.getSpacing(1),
		paddingLeft: theme.getSpacing(1.5),
		borderWidth: 1,
		borderColor,
		borderRadius: theme.radius,
		backgroundColor: theme.colors.surface,
	}),
}));
