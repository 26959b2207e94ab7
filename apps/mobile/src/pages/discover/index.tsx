import { type Discover, useDiscover } from "@reelhand/state/discover/rows";
import { ForwardIcon } from "@reelhand/ui/icons";
import { router } from "expo-router";
import { type ReactElement, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/button";
import { SearchField } from "../../components/form/search-field";
import { Screen } from "../../components/screen";
import { CarouselBody } from "./carousel-body";
import { SearchResultsView } from "./search-results";
import { TitleCarousel } from "./title-carousel";

const DiscoverRows = ({ rows, indexes, statuses }: Discover): ReactElement => {
	const { t } = useTranslation();
	return (
		<CarouselBody statuses={statuses}>
			{rows.map(({ id, titles }) => (
				<TitleCarousel
					key={id}
					title={t(`discover.row.${id}`)}
					caption={t(`discover.caption.${id}`)}
					control={
						<Button
							label={t("discover.seeAll")}
							size="small"
							trailingIcon={ForwardIcon}
							onPress={() => router.push(`/browse/${id}`)}
						/>
					}
					titles={titles}
					indexes={indexes}
				/>
			))}
		</CarouselBody>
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
