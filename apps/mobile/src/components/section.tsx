import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { HStack, VStack } from "../primitives/stack";
import { Caption, Text } from "../primitives/text";

type HeaderProps = { title: string; caption?: string; control?: ReactNode };

export const SectionHeading = ({ title, caption, control }: HeaderProps): ReactElement => (
	<HStack>
		<VStack gap={0} isFlexible>
			<Text role="heading" variant="heading">
				{title}
			</Text>
			{Boolean(caption) && <Caption>{caption}</Caption>}
		</VStack>
		{control}
	</HStack>
);

export const Section = ({ children, ...header }: PropsWithChildren<HeaderProps>): ReactElement => (
	<View role="group" aria-label={header.title} style={styles.section}>
		<SectionHeading {...header} />
		<View>{children}</View>
	</View>
);

const styles = StyleSheet.create((theme) => ({
	section: { gap: theme.getSpacing(1), paddingTop: theme.getSpacing(1) },
}));
