import type { TitleSummary } from "@reelhand/models/title";
import { usePosterUri } from "@reelhand/state/posters";
import { BACKDROP_OPACITY, getPlaceholderColor, POSTER_ASPECT_RATIO } from "@reelhand/ui/tokens";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../primitives/text";
import { scaleSize } from "../theme";

export const Poster = ({ title, width }: { title: TitleSummary; width: number }): ReactElement => {
	const uri = usePosterUri(title);
	return (
		<View
			aria-hidden
			style={[styles.frame, { width, backgroundColor: getPlaceholderColor(title.externalId) }]}
		>
			{width > scaleSize(60) && (
				<Text variant="smallLabel" numberOfLines={4} style={styles.name}>
					{title.name}
				</Text>
			)}
			<Image source={uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
		</View>
	);
};

/** Tints the whole screen with a blurred copy of a title's poster. */
export const Backdrop = ({ title }: { title: TitleSummary | undefined }): ReactElement => (
	<Image
		source={usePosterUri(title)}
		blurRadius={120}
		accessibilityLabel=""
		style={[StyleSheet.absoluteFill, styles.backdrop]}
	/>
);

const styles = StyleSheet.create({
	frame: {
		aspectRatio: POSTER_ASPECT_RATIO,
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: scaleSize(6),
	},
	name: { padding: scaleSize(8), textAlign: "center" },
	backdrop: { opacity: BACKDROP_OPACITY },
});
