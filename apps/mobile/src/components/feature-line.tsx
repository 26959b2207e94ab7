import type { IconComponent } from "@reelhand/ui/icons";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "../primitives/icon";
import { HStack, VStack } from "../primitives/stack";
import { Caption, Text } from "../primitives/text";

export const FeatureLine = ({
	icon,
	title,
	text,
}: {
	icon: IconComponent;
	title: string;
	text: string;
}): ReactElement => (
	<HStack gap={2}>
		<View style={styles.badge}>
			<Icon icon={icon} />
		</View>
		<VStack gap={0.25} isFlexible>
			<Text variant="label">{title}</Text>
			<Caption>{text}</Caption>
		</VStack>
	</HStack>
);

const styles = StyleSheet.create((theme) => ({
	badge: {
		padding: theme.getSpacing(1.5),
		borderRadius: theme.radius,
		backgroundColor: theme.colors.surface,
	},
}));
