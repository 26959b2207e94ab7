import { getTitlePath, type TitleSummary } from "@reelhand/models/title";
import { joinFacts } from "@reelhand/ui/format-number";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Focusable } from "../primitives/focusable";
import { Text } from "../primitives/text";
import { COLORS, scaleSize, TILE_WIDTH } from "../theme";
import { Poster } from "./poster";

const FOCUS_RING_WIDTH = scaleSize(3);
const FOCUS_RING_GAP = scaleSize(2);

export const TitleTile = ({
	title,
	detail,
}: {
	title: TitleSummary;
	detail?: string | false;
}): ReactElement => (
	<Focusable onPress={() => router.push(getTitlePath(title))} style={styles.tile}>
		{(isFocused) => (
			<>
				<View style={[styles.ring, isFocused && styles.focusedRing]}>
					<Poster title={title} width={TILE_WIDTH - 2 * (FOCUS_RING_WIDTH + FOCUS_RING_GAP)} />
				</View>
				<View style={styles.caption}>
					<Text variant="smallLabel" numberOfLines={1}>
						{title.name}
					</Text>
					<Text variant="micro" color="neutral" numberOfLines={1}>
						{joinFacts(title.year, detail)}
					</Text>
				</View>
			</>
		)}
	</Focusable>
);

const styles = StyleSheet.create({
	tile: { width: TILE_WIDTH, paddingBottom: scaleSize(10) },
	ring: {
		padding: FOCUS_RING_GAP,
		borderWidth: FOCUS_RING_WIDTH,
		borderRadius: scaleSize(11),
		borderColor: "transparent",
	},
	focusedRing: { borderColor: COLORS.text },
	caption: { paddingHorizontal: FOCUS_RING_WIDTH + FOCUS_RING_GAP },
});
