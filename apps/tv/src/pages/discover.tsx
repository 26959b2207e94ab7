import { getTitleKey } from "@reelhand/models/title";
import { useDiscover } from "@reelhand/state/discover/rows";
import { CORNER_RADIUS } from "@reelhand/ui/tokens";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, ScrollView, StyleSheet, View } from "react-native";
import { Heading } from "../components/heading";
import { QueryNotices } from "../components/query-notices";
import { TitleTile } from "../components/title-tile";
import { COLORS, SCROLL_CONTENT_STYLE, scaleSize } from "../theme";

export const DiscoverPage = (): ReactElement => {
	const { t } = useTranslation();
	const { rows, indexes, statuses } = useDiscover();
	return (
		<ScrollView contentContainerStyle={SCROLL_CONTENT_STYLE}>
			<QueryNotices statuses={statuses} />
			{rows.map(({ id, titles }) => (
				<View key={id}>
					<Heading title={t(`discover.row.${id}`)} caption={t(`discover.caption.${id}`)} />
					<FlatList
						horizontal
						data={titles}
						keyExtractor={getTitleKey}
						initialNumToRender={7}
						windowSize={3}
						showsHorizontalScrollIndicator={false}
						renderItem={({ item }) => (
							<TitleTile
								title={item}
								detail={indexes[item.kind].has(item.externalId) && t("discover.inLibrary")}
							/>
						)}
						style={[styles.row, !titles && styles.skeleton]}
					/>
				</View>
			))}
		</ScrollView>
	);
};

const styles = StyleSheet.create({
	row: { height: scaleSize(214) },
	skeleton: { borderRadius: scaleSize(CORNER_RADIUS), backgroundColor: COLORS.surface },
});
