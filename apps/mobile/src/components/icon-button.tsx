import { LockIcon } from "@reelhand/ui/icons";
import { MIN_TOUCH_SIZE } from "@reelhand/ui/tokens";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { IconAction } from "../actions/action";
import { useAction } from "../hooks/use-action";
import { Icon } from "../primitives/icon";
import { Spinner } from "../primitives/spinner";
import { Touchable } from "../primitives/touchable";

export const IconButton = (action: IconAction): ReactElement => {
	const { onPress, isDisabled, isLocked, isBusy } = useAction(action);
	return (
		<Touchable
			aria-label={action.label}
			disabled={isDisabled}
			onPress={onPress}
			style={styles.target}
		>
			{isBusy ? (
				<Spinner />
			) : (
				<Icon icon={action.icon} color={action.isDestructive ? "danger" : "text"} />
			)}
			{isLocked && (
				<View style={styles.lock}>
					<Icon icon={LockIcon} size={12} color="neutral" isFilled />
				</View>
			)}
		</Touchable>
	);
};

const styles = StyleSheet.create({
	target: {
		width: MIN_TOUCH_SIZE,
		height: MIN_TOUCH_SIZE,
		alignItems: "center",
		justifyContent: "center",
	},
	lock: { position: "absolute", right: 1, bottom: 3 },
});
