import { type IconComponent, LockIcon } from "@reelhand/ui/icons";
import { MIN_TOUCH_SIZE, type Palette } from "@reelhand/ui/tokens";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Action } from "../actions/action";
import { useAction } from "../hooks/use-action";
import { Icon } from "../primitives/icon";
import { Spinner } from "../primitives/spinner";
import { Text } from "../primitives/text";
import { Touchable } from "../primitives/touchable";

type Props = Action & {
	variant?: "primary" | "secondary";
	size?: "regular" | "small";
	trailingIcon?: IconComponent;
	accessibilityLabel?: string;
	/** Shares the remaining width of the parent row. */
	isFlexible?: boolean;
};

export const Button = ({
	variant = "primary",
	size = "regular",
	trailingIcon,
	accessibilityLabel,
	isFlexible = false,
	...action
}: Props): ReactElement => {
	const { onPress, isDisabled, isLocked, isBusy } = useAction(action);
	const tone = action.isDestructive ? "danger" : "text";
	const color = variant === "primary" ? "background" : tone;
	const icon = isLocked ? LockIcon : action.icon;
	const iconSize = size === "small" ? 16 : 20;
	return (
		<Touchable
			aria-label={accessibilityLabel ?? action.label}
			aria-busy={isBusy}
			disabled={isDisabled}
			onPress={onPress}
			style={[styles.target, isFlexible && styles.flexible]}
		>
			<View style={styles.body(variant === "primary" ? tone : "surface", size === "small")}>
				{isBusy ? (
					<Spinner color={color} />
				) : (
					icon && <Icon icon={icon} size={iconSize} color={color} />
				)}
				<Text
					variant={size === "small" ? "smallLabel" : "label"}
					color={color}
					numberOfLines={1}
					style={styles.label}
				>
					{action.label}
				</Text>
				{trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
			</View>
		</Touchable>
	);
};

const styles = StyleSheet.create((theme) => ({
	target: { minHeight: MIN_TOUCH_SIZE, maxWidth: "100%", justifyContent: "center" },
	body: (fill: keyof Palette, isSmall: boolean) => ({
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: theme.getSpacing(0.75),
		minHeight: isSmall ? 34 : 48,
		minWidth: MIN_TOUCH_SIZE,
		paddingHorizontal: theme.getSpacing(isSmall ? 1.5 : 2),
		borderRadius: theme.radius,
		backgroundColor: theme.colors[fill],
	}),
	flexible: { flexGrow: 1 },
	label: { flexShrink: 1 },
}));
