import type { TitleSummary } from "@reelhand/models/title";
import { joinFacts } from "@reelhand/ui/format-number";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SelectionMark } from "../primitives/selection-mark";
import { SkeletonText } from "../primitives/skeleton";
import { Touchable } from "../primitives/touchable";
import { TILE_PADDING } from "../theme/layout";
import { Poster, PosterBadge } from "./poster";

type Props = {
	/** Undefined draws a skeleton. */
	title: TitleSummary | undefined;
	/** Follows the year. */
	detail?: string;
	badge?: string;
	/** Defined while the list is in selection mode. */
	isSelected?: boolean;
	onPress?: () => void;
	onLongPress?: () => void;
};

export const TitleTile = ({
	title,
	detail,
	badge,
	isSelected,
	onPress,
	onLongPress,
}: Props): ReactElement => {
	const subtitle = title && joinFacts(title.year, detail);
	const content = (
		<>
			<View style={styles.artwork}>
				<Poster title={title} />
				{badge !== undefined && <PosterBadge label={badge} />}
				{isSelected !== undefined && (
					<View style={styles.selection}>
						<SelectionMark isSelected={isSelected} />
					</View>
				)}
			</View>
			<SkeletonText variant="smallLabel" numberOfLines={1} skeletonWidth="80%">
				{title?.name}
			</SkeletonText>
			<SkeletonText variant="caption" color="neutral" numberOfLines={1} skeletonWidth="40%">
				{subtitle}
			</SkeletonText>
		</>
	);
	if (!title) {
		return <View style={styles.tile}>{content}</View>;
	}
	return (
		<Touchable
			role={isSelected === undefined ? "link" : "checkbox"}
			aria-checked={isSelected}
			aria-label={joinFacts(title.name, subtitle, badge)}
			onPress={onPress}
			onLongPress={onLongPress}
			style={styles.tile}
		>
			{content}
		</Touchable>
	);
};

const styles = StyleSheet.create((theme) => ({
	tile: { paddingHorizontal: TILE_PADDING, paddingBottom: theme.getSpacing(1.5) },
	artwork: { marginBottom: theme.getSpacing(0.75) },

	selection: { position: "absolute", right: 6, bottom: 6 },
}));
