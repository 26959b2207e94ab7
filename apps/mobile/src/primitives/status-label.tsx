import type { StatusDescription } from "@reelhand/ui/statuses";
import type { StatusTone } from "@reelhand/ui/tokens";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { HStack } from "./stack";
import { Text } from "./text";

export const StatusLabel = ({ label, tone }: StatusDescription): ReactElement => (
	<HStack gap={0.75}>
		<View style={styles.dot(tone)} />
		<Text variant="smallLabel" color={tone}>
			{label}
		</Text>
	</HStack>
);

const styles = StyleSheet.create((theme) => ({
	dot: (tone: StatusTone) => ({
		width: 6,
		height: 6,
		borderRadius: 3,
		backgroundColor: theme.colors[tone],
	}),
}));
