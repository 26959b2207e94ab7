import { toggleItem } from "@reelhand/models/collections";
import type { ImportCandidate } from "@reelhand/models/downloads";
import type { LibraryItem } from "@reelhand/models/library";
import { searchEntries } from "@reelhand/models/library-view";
import type { Service } from "@reelhand/models/service";
import { getTitleKind } from "@reelhand/models/title";
import { createLibraryIndexQuery } from "@reelhand/state/library/queries";
import { useCompositeQuery, useServiceQuery } from "@reelhand/state/query/hooks";
import { isAnyLoading } from "@reelhand/state/query/status";
import { createCopyQuery, createEpisodesQuery } from "@reelhand/state/titles/queries";
import {
	formatEpisodeNumber,
	formatSeasonName,
	formatTitleWithYear,
} from "@reelhand/ui/describe-title";
import { joinFacts } from "@reelhand/ui/format-number";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/button";
import { SearchField } from "../../components/form/search-field";
import { SelectRow } from "../../components/form/select";
import { Poster } from "../../components/poster";
import { FailureBanners } from "../../components/query-failures";
import { CheckboxRow, Row, SkeletonRows } from "../../components/row";
import { createOptions } from "../../components/sheet/picker";
import { VStack } from "../../primitives/stack";

const MAX_MATCH_COUNT = 8;

export type CandidateMatch = Pick<ImportCandidate, "title" | "episodes">;

type Props = { service: Service; onMatch: (match: CandidateMatch) => void };

const EpisodeChooser = ({
	item,
	onMatch,
}: Pick<Props, "onMatch"> & { item: LibraryItem }): ReactElement => {
	const { t } = useTranslation();
	const copy = useServiceQuery(createCopyQuery(item.serviceId, item));
	const seasonNumbers = copy.data?.seasons.map((season) => season.seasonNumber) ?? [];
	const [chosenSeason, setChosenSeason] = useState<number>();
	const [episodeIds, setEpisodeIds] = useState<number[]>([]);
	const seasonNumber = chosenSeason ?? seasonNumbers.at(-1);
	const { data, statuses } = useServiceQuery(
		seasonNumber === undefined ? null : createEpisodesQuery(item, seasonNumber),
	);
	const selectedEpisodes = data?.items.filter(({ id }) => episodeIds.includes(id)) ?? [];
	return (
		<VStack>
			<FailureBanners statuses={[...copy.statuses, ...statuses]} />
			<SelectRow
				label={item.name}
				options={createOptions(seasonNumbers, formatSeasonName)}
				selectedValue={seasonNumber}
				onSelect={setChosenSeason}
			/>
			<Button
				label={t("downloads.import.useEpisodes")}
				isDisabled={selectedEpisodes.length === 0}
				onPress={() => onMatch({ title: item, episodes: selectedEpisodes })}
			/>
			<View>
				{data?.items.map((episode) => (
					<CheckboxRow
						key={episode.id}
						title={joinFacts(formatEpisodeNumber(episode), episode.name)}
						isChecked={episodeIds.includes(episode.id)}
						onPress={() => setEpisodeIds(toggleItem(episodeIds, episode.id))}
					/>
				)) ?? <SkeletonRows count={6} />}
			</View>
		</VStack>
	);
};

/** Lets the user pick the library title, and for a series the episodes, that a file belongs to. */
export const MatchForm = ({
	service,
	initialQuery,
	onMatch,
}: Props & { initialQuery: string }): ReactElement => {
	const { t } = useTranslation();
	const { data: index, statuses } = useCompositeQuery(
		createLibraryIndexQuery([service], getTitleKind(service)),
	);
	const [query, setQuery] = useState(initialQuery);
	const [series, setSeries] = useState<LibraryItem>();
	if (series) {
		return <EpisodeChooser item={series} onMatch={onMatch} />;
	}
	const matches = searchEntries([...index.values()], query).slice(0, MAX_MATCH_COUNT);
	return (
		<VStack>
			<SearchField label={t("library.search")} value={query} onChange={setQuery} />
			<FailureBanners statuses={statuses} />
			<View>
				{matches.map(([item]) => (
					<Row
						key={item.remoteId}
						title={formatTitleWithYear(item)}
						leading={<Poster title={item} isThumbnail />}
						onPress={() =>
							item.kind === "series" ? setSeries(item) : onMatch({ title: item, episodes: [] })
						}
					/>
				))}
				{matches.length === 0 && (
					<Row title={isAnyLoading(statuses) ? undefined : t("library.noMatches")} />
				)}
			</View>
		</VStack>
	);
};
