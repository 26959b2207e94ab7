import {
	CriticalIcon,
	type IconComponent,
	InfoIcon,
	SuccessIcon,
	WarningIcon,
} from "@reelhand/ui/icons";
import type { StatusTone } from "@reelhand/ui/tokens";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Action } from "../actions/action";
import { Icon } from "../primitives/icon";
import { VStack } from "../primitives/stack";
import { Caption, Text } from "../primitives/text";
import { Button } from "./button";

const TONE_ICONS: Record<StatusTone, IconComponent> = {
	neutral: InfoIcon,
	success: SuccessIcon,
	warning: WarningIcon,
	danger: CriticalIcon,
};

type Props = {
	tone: StatusTone;
	message: string;
	detail?: string;
	icon?: IconComponent;
	action?: Action;
};

export const Banner = ({
	tone,
	message,
	detail,
	icon = TONE_ICONS[tone],
	action,
}: Props): ReactElement => (
	<View role="status" style={styles.banner}>
		<Icon icon={icon} color={tone} />
		<VStack gap={0.25} isFlexible>
			<Text variant="smallLabel">{message}</Text>
			{Boolean(detail) && <Caption>{detail}</Caption>}
		</VStack>
		{action && <Button size="small" {...action} />}
	</View>
);

const styles = StyleSheet.create((theme) => ({
	banner: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.getSpacing(1.5),
		minHeight: 52,
		paddingHorizontal: theme.getSpacing(1.5),
		paddingVertical: theme.getSpacing(1),
		borderRadius: theme.radius,
		backgroundColor: theme.colors.surface,
	},
}));
