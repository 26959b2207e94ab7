import { type Discover, useDiscover } from "@reelhand/state/discover/rows";
import { type ReactElement, use, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SearchField } from "../../components/form/search-field";
import { FailureBanners } from "../../components/query-failures";
import { Screen } from "../../components/screen";
import { ScreenInsetsContext } from "../../components/screen/insets";
import { useRefreshControl } from "../../components/screen/use-refresh-control";
import { VirtualList } from "../../primitives/virtual-list";
import { SCREEN_PADDING } from "../../theme/layout";
import { SearchResultsView } from "./search-results";
import { TitleCarousel } from "./title-carousel";

const DiscoverRows = ({ rows, indexes, statuses }: Discover): ReactElement => {
	const insets = use(ScreenInsetsContext);
	return (
		<VirtualList
			data={rows}
			keyExtractor={(row) => row.id}
			// A view recycled for another row would keep its scroll position.
			getItemType={(row) => row.id}
			renderItem={({ item }) => <TitleCarousel {...item} indexes={indexes} />}
			refreshControl={useRefreshControl(statuses)}
			keyboardDismissMode="on-drag"
			contentContainerStyle={{ paddingBottom: insets.bottom + SCREEN_PADDING }}
			ListHeaderComponent={
				<View style={styles.header(insets.top)}>
					<FailureBanners statuses={statuses} />
				</View>
			}
		/>
	);
};

export const DiscoverPage = (): ReactElement => {
	const { t } = useTranslation();
	const discover = useDiscover();
	const [searchText, setSearchText] = useState("");
	const term = useDeferredValue(searchText.trim());
	return (
		<Screen
			isTab
			title={t("common.tab.discover")}
			artwork={discover.rows[0]?.titles?.[0]}
			toolbar={
				<SearchField label={t("discover.search")} value={searchText} onChange={setSearchText} />
			}
		>
			{term ? (
				<SearchResultsView term={term} indexes={discover.indexes} />
			) : (
				<DiscoverRows {...discover} />
			)}
		</Screen>
	);
};

const styles = StyleSheet.create((theme) => ({
	header: (topInset: number) => ({
		gap: theme.getSpacing(1),
		paddingTop: topInset + theme.getSpacing(1),
		paddingHorizontal: SCREEN_PADDING,
	}),
}));
