import { MANAGER_TYPES } from "@reelhand/models/service";
import {
	getTitleKey,
	TITLE_KINDS,
	type TitleKind,
	type TitleSummary,
} from "@reelhand/models/title";
import type { Discover } from "@reelhand/state/discover/rows";
import { type SearchResults, useTitleSearch } from "@reelhand/state/discover/search";
import { useServices } from "@reelhand/state/settings/store";
import { SearchIcon } from "@reelhand/ui/icons";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { createAddServiceAction } from "../../actions/navigation";
import { SelectPill } from "../../components/form/select";
import { ListBody } from "../../components/screen/list-body";
import { createOptions } from "../../components/sheet/picker";
import { Spinner } from "../../primitives/spinner";
import { HStack } from "../../primitives/stack";
import { DiscoverTile } from "./discover-tile";

/** Library matches beyond this come after the lookup's, so a large library cannot bury new titles. */
const LEADING_LIBRARY_MATCH_COUNT = 3;

const interleaveLists = <Item,>(lists: Item[][]): Item[] =>
	lists
		.flatMap((list) => list.map((item, rank) => ({ item, rank })))
		.sort((first, second) => first.rank - second.rank)
		.map(({ item }) => item);

const orderMatches = (results: SearchResults[]): TitleSummary[] => [
	...interleaveLists(
		results.map(({ libraryMatches }) => libraryMatches.slice(0, LEADING_LIBRARY_MATCH_COUNT)),
	),
	...interleaveLists(results.map(({ lookupMatches }) => lookupMatches)),
	...results.flatMap(({ libraryMatches }) => libraryMatches.slice(LEADING_LIBRARY_MATCH_COUNT)),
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
	const [selectedKind, setSelectedKind] = useState<TitleKind | null>(null);
	const resultsByKind = {
		movie: useTitleSearch("movie", indexes.movie, term),
		series: useTitleSearch("series", indexes.series, term),
	};
	const results = selectedKind ? [resultsByKind[selectedKind]] : Object.values(resultsByKind);
	const isSearching = results.some((result) => result.isSearching);
	return (
		<ListBody
			isGrid
			items={orderMatches(results)}
			statuses={results.flatMap((result) => result.statuses)}
			isLoading={isSearching}
			resetKey={term}
			getKey={getTitleKey}
			renderItem={(title) => (
				<DiscoverTile
					title={title}
					indexes={indexes}
					detail={t(`values.singleKind.${title.kind}`)}
				/>
			)}
			header={
				<HStack>
					<SelectPill
						label={t("common.filter")}
						options={createOptions([null, ...TITLE_KINDS], (kind) =>
							kind ? t(`values.kind.${kind}`) : t("discover.allKinds"),
						)}
						selectedValue={selectedKind}
						onSelect={setSelectedKind}
					/>
					{isSearching && <Spinner />}
				</HStack>
			}
			emptyMessage={{
				icon: SearchIcon,
				title: t("discover.noResults"),
				text: hasManagers ? t("discover.noResultsText") : t("discover.needsManager"),
				action: hasManagers ? undefined : createAddServiceAction(),
			}}
		/>
	);
};
