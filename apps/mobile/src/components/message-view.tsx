import type { IconComponent } from "@reelhand/ui/icons";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Action } from "../actions/action";
import { Icon } from "../primitives/icon";
import { Spinner } from "../primitives/spinner";
import { Text } from "../primitives/text";
import { Button } from "./button";

export type Message = {
	icon: IconComponent;
	title: string;
	text?: string;
	action?: Action;
	isBusy?: boolean;
};

/** Stands in the place of content that is empty, failed or not set up. */
export const MessageView = ({
	icon,
	title,
	text,
	action,
	isBusy = false,
}: Message): ReactElement => (
	<View style={styles.root}>
		<View style={styles.badge}>{isBusy ? <Spinner /> : <Icon icon={icon} size={32} />}</View>
		<Text variant="title" isCentered>
			{title}
		</Text>
		{Boolean(text) && (
			<Text color="neutral" isCentered>
				{text}
			</Text>
		)}
		{action && (
			<View style={styles.action}>
				<Button {...action} />
			</View>
		)}
	</View>
);

const styles = StyleSheet.create((theme) => ({
	root: {
		alignSelf: "center",
		alignItems: "center",
		maxWidth: 360,
		gap: theme.getSpacing(1),
		paddingHorizontal: theme.getSpacing(2),
		paddingVertical: theme.getSpacing(6),
	},
	badge: {
		padding: theme.getSpacing(2.5),
		marginBottom: theme.getSpacing(1),
		borderRadius: 40,
		backgroundColor: theme.colors.surface,
	},
	action: { paddingTop: theme.getSpacing(1) },
}));
