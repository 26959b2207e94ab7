import { getTitleKey, type TitleSummary } from "@reelhand/models/title";
import type { Discover } from "@reelhand/state/discover/rows";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SectionHeading } from "../../components/section";
import { TitleTile } from "../../components/title-tile";
import { useScrollReset } from "../../hooks/use-scroll-reset";
import { VirtualList } from "../../primitives/virtual-list";
import { getGridColumnCount, SCREEN_PADDING, TILE_PADDING } from "../../theme/layout";
import { DiscoverTile } from "./discover-tile";

const SKELETON_TILE_COUNT = 9;

type Props = {
	title: string;
	caption?: string;
	control?: ReactNode;
	/** Undefined draws skeletons. */
	titles: TitleSummary[] | undefined;
	indexes: Discover["indexes"];
	/** A new value scrolls the row back to its start. */
	resetKey?: string;
};

export const TitleCarousel = ({ titles, indexes, resetKey, ...heading }: Props): ReactElement => {
	const listRef = useScrollReset<TitleSummary>(resetKey);
	const { width } = useWindowDimensions();
	// Part of the next tile stays visible to show that the row scrolls.
	const tileWidth = Math.round((width - SCREEN_PADDING) / (getGridColumnCount(width) + 0.25));
	return (
		<View role="group" aria-label={heading.title}>
			<View style={styles.heading}>
				<SectionHeading {...heading} />
			</View>
			{titles ? (
				<VirtualList
					ref={listRef}
					horizontal
					data={titles}
					keyExtractor={getTitleKey}
					renderItem={({ item }) => (
						<View style={styles.cell(tileWidth)}>
							<DiscoverTile title={item} indexes={indexes} />
						</View>
					)}
					showsHorizontalScrollIndicator={false}
					contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING - TILE_PADDING }}
				/>
			) : (
				<View style={styles.skeleton}>
					{[...Array(SKELETON_TILE_COUNT).keys()].map((key) => (
						<View key={key} style={styles.cell(tileWidth)}>
							<TitleTile title={undefined} />
						</View>
					))}
				</View>
			)}
		</View>
	);
};

const styles = StyleSheet.create((theme) => ({
	heading: { paddingHorizontal: SCREEN_PADDING, paddingBottom: theme.getSpacing(1) },
	skeleton: {
		flexDirection: "row",
		overflow: "hidden",
		paddingLeft: SCREEN_PADDING - TILE_PADDING,
	},
	cell: (width: number) => ({ width }),
}));
