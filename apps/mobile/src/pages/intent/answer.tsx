import { VoiceIcon } from "@reelhand/ui/icons";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAnnouncement } from "../../hooks/use-announcement";
import { Icon } from "../../primitives/icon";
import { SkeletonText } from "../../primitives/skeleton";

/** A `sentence` of undefined draws a skeleton. */
export const IntentAnswer = ({ sentence }: { sentence: string | undefined }): ReactElement => {
	useAnnouncement(sentence);
	return (
		<View role="status" aria-live="polite" style={styles.answer}>
			<Icon icon={VoiceIcon} size={28} color="neutral" />
			<SkeletonText variant="heading" skeletonWidth="85%">
				{sentence}
			</SkeletonText>
		</View>
	);
};

const styles = StyleSheet.create((theme) => ({
	answer: { gap: theme.getSpacing(1.5), paddingVertical: theme.getSpacing(2) },
}));
