import type { TitleSummary } from "@reelhand/models/title";
import { usePosterUri } from "@reelhand/state/posters";
import { BACKDROP_OPACITY, getPlaceholderColor } from "@reelhand/ui/tokens";
import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { FILL_STYLE } from "../../theme/layout";

const BLUR_RADIUS = 48;

/** Tints the top of the page with a blurred copy of a title's poster. */
export const ArtworkBackdrop = ({ title }: { title: TitleSummary }): ReactElement => {
	const uri = usePosterUri(title);
	const { background } = useUnistyles().theme.colors;
	return (
		<View aria-hidden style={styles.root}>
			<View
				style={styles.artwork(uri === null ? getPlaceholderColor(title.externalId) : undefined)}
			>
				<Image
					source={uri}
					blurRadius={BLUR_RADIUS}
					accessibilityLabel=""
					transition={300}
					style={FILL_STYLE}
				/>
			</View>
			<LinearGradient
				colors={[`${background}00`, background]}
				locations={[0.35, 1]}
				style={FILL_STYLE}
			/>
		</View>
	);
};

const styles = StyleSheet.create({
	root: {
		position: "absolute",
		top: 0,
		left: 0,
		right: 0,
		height: "85%",
		overflow: "hidden",
		pointerEvents: "none",
	},
	artwork: (backgroundColor: string | undefined) => ({
		position: "absolute",
		inset: 0,
		backgroundColor,
		opacity: BACKDROP_OPACITY,
	}),
});
