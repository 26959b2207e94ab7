import {
	CriticalIcon,
	type IconComponent,
	NotificationIcon,
	SuccessIcon,
} from "@reelhand/ui/icons";
import { getSpacing } from "@reelhand/ui/tokens";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "../primitives/icon";
import { VStack } from "../primitives/stack";
import { Caption, Text } from "../primitives/text";
import { Touchable } from "../primitives/touchable";
import { SCREEN_PADDING, TAB_BAR_HEIGHT } from "../theme/layout";

const ToastCard = ({
	text1,
	text2,
	isVisible,
	onPress,
	hide,
	icon,
}: ToastConfigParams<unknown> & { icon: IconComponent }): ReactNode =>
	isVisible && (
		<View role="alert" style={styles.root}>
			<Touchable
				onPress={() => {
					hide();
					onPress();
				}}
				style={styles.card}
			>
				<Icon icon={icon} color="background" isFilled />
				<VStack gap={0} isFlexible>
					<Text variant="label" color="background">
						{text1}
					</Text>
					{Boolean(text2) && <Caption color="background">{text2}</Caption>}
				</VStack>
			</Touchable>
		</View>
	);

const TOAST_CONFIG: ToastConfig = {
	success: (params) => <ToastCard {...params} icon={SuccessIcon} />,
	error: (params) => <ToastCard {...params} icon={CriticalIcon} />,
	info: (params) => <ToastCard {...params} icon={NotificationIcon} />,
};

export const ToastHost = (): ReactElement => {
	const { bottom } = useSafeAreaInsets();
	return (
		<Toast
			config={TOAST_CONFIG}
			position="bottom"
			bottomOffset={bottom + TAB_BAR_HEIGHT + getSpacing(1)}
		/>
	);
};

const styles = StyleSheet.create((theme) => ({
	root: { width: "100%", maxWidth: 480, paddingHorizontal: SCREEN_PADDING },
	card: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.getSpacing(1.5),
		padding: theme.getSpacing(1.5),
		borderRadius: theme.radius,
		backgroundColor: theme.colors.text,
	},
}));
