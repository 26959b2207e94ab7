import { type ReactElement, type ReactNode, useState } from "react";
import { Pressable, type PressableProps } from "react-native";

type Props = Omit<PressableProps, "children"> & { children: (isFocused: boolean) => ReactNode };

/** A stop for the remote. The platform moves focus and scrolls the focused view into sight. */
export const Focusable = ({ children, ...props }: Props): ReactElement => {
	const [isFocused, setIsFocused] = useState(false);
	return (
		<Pressable
			role="button"
			{...props}
			onFocus={() => setIsFocused(true)}
			onBlur={() => setIsFocused(false)}
		>
			{children(isFocused)}
		</Pressable>
	);
};
