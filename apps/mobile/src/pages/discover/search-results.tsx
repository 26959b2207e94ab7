import { MANAGER_TYPES } from "@reelhand/models/service";
import { TITLE_KINDS, type TitleSummary } from "@reelhand/models/title";
import type { Discover } from "@reelhand/state/discover/rows";
import { type SearchResults, useTitleSearch } from "@reelhand/state/discover/search";
import { listFailures } from "@reelhand/state/query/status";
import { useServices } from "@reelhand/state/settings/store";
import { SearchIcon } from "@reelhand/ui/icons";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { createAddServiceAction } from "../../actions/navigation";
import { MessageView } from "../../components/message-view";
import { Spinner } from "../../primitives/spinner";
import { CarouselBody } from "./carousel-body";
import { TitleCarousel } from "./title-carousel";

/** Library matches beyond this come after the lookup's, so a large library cannot bury new titles. */
const LEADING_LIBRARY_MATCH_COUNT = 3;

const orderMatches = ({ libraryMatches, lookupMatches }: SearchResults): TitleSummary[] => [
	...libraryMatches.slice(0, LEADING_LIBRARY_MATCH_COUNT),
	...lookupMatches,
	...libraryMatches.slice(LEADING_LIBRARY_MATCH_COUNT),
];

export const SearchResultsView = ({
	term,
	indexes,
}: {
	term: string;
	indexes: Discover["indexes"];
}): ReactElement => {
	const { t } = useTranslation();
	const hasManagers = useServices(MANAGER_TYPES).length > 0;
	const results = {
		movie: useTitleSearch("movie", indexes.movie, term),
		series: useTitleSearch("series", indexes.series, term),
	};
	const statuses = [...results.movie.statuses, ...results.series.statuses];
	const sections = TITLE_KINDS.map((kind) => ({
		kind,
		titles: orderMatches(results[kind]),
		isSearching: results[kind].isSearching,
	})).filter(({ titles, isSearching }) => titles.length > 0 || isSearching);
	return (
		<CarouselBody statuses={statuses}>
			{sections.map(({ kind, titles, isSearching }) => (
				<TitleCarousel
					key={kind}
					title={t(`values.kind.${kind}`)}
					control={isSearching && <Spinner />}
					titles={titles.length > 0 ? titles : undefined}
					indexes={indexes}
					resetKey={term}
				/>
			))}
			{sections.length === 0 && listFailures(statuses).length === 0 && (
				<MessageView
					icon={SearchIcon}
					title={t("discover.noResults")}
					text={hasManagers ? t("discover.noResultsText") : t("discover.needsManager")}
					action={hasManagers ? undefined : createAddServiceAction()}
				/>
			)}
		</CarouselBody>
	);
};
