import { getTitleKey } from "@reelhand/models/title";
import type { Discover, DiscoverRow } from "@reelhand/state/discover/rows";
import { ForwardIcon } from "@reelhand/ui/icons";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "../../components/button";
import { SectionHeading } from "../../components/section";
import { TitleTile } from "../../components/title-tile";
import { VirtualList } from "../../primitives/virtual-list";
import { getGridColumnCount, SCREEN_PADDING, TILE_PADDING } from "../../theme/layout";
import { DiscoverTile } from "./discover-tile";

const SKELETON_TILE_COUNT = 9;

export const TitleCarousel = ({
	id,
	titles,
	indexes,
}: DiscoverRow & Pick<Discover, "indexes">): ReactElement => {
	const { t } = useTranslation();
	const seeAllButton = (
		<Button
			label={t("discover.seeAll")}
			size="small"
			trailingIcon={ForwardIcon}
			onPress={() => router.push(`/browse/${id}`)}
		/>
	);
	const { width } = useWindowDimensions();
	// Part of the next tile stays visible to show that the row scrolls.
	const tileWidth = Math.round((width - SCREEN_PADDING) / (getGridColumnCount(width) + 0.25));
	return (
		<View role="group" aria-label={t(`discover.row.${id}`)}>
			<View style={styles.heading}>
				<SectionHeading
					title={t(`discover.row.${id}`)}
					caption={t(`discover.caption.${id}`)}
					control={seeAllButton}
				/>
			</View>
			{titles ? (
				<VirtualList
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
	heading: {
		paddingHorizontal: SCREEN_PADDING,
		paddingTop: theme.getSpacing(1.5),
		paddingBottom: theme.getSpacing(1),
	},
	skeleton: {
		flexDirection: "row",
		overflow: "hidden",
		paddingLeft: SCREEN_PADDING - TILE_PADDING,
	},
	cell: (width: number) => ({ width }),
}));
