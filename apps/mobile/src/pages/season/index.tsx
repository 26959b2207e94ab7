import type { LibraryItem, Season } from "@reelhand/models/library";
import type { SearchScope } from "@reelhand/models/release";
import { parseExternalId } from "@reelhand/models/title";
import { useServiceQuery } from "@reelhand/state/query/hooks";
import { useRuntime } from "@reelhand/state/runtime-context";
import { useService } from "@reelhand/state/settings/store";
import { createSeasonMonitorCommand } from "@reelhand/state/titles/commands";
import { createCopyQuery, createEpisodesQuery } from "@reelhand/state/titles/queries";
import { describeEpisodeProgress, formatSeasonName } from "@reelhand/ui/describe-title";
import { joinFacts } from "@reelhand/ui/format-number";
import { SeriesIcon } from "@reelhand/ui/icons";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { submitCommands } from "../../actions/commands";
import { createChooseReleaseAction, createSearchAction } from "../../actions/library/media-actions";
import { Button } from "../../components/button";
import { SwitchRow } from "../../components/form/switch-row";
import { SkeletonRows } from "../../components/row";
import { Screen } from "../../components/screen";
import { ListBody } from "../../components/screen/list-body";
import { Card } from "../../primitives/card";
import { VStack, WrapStack } from "../../primitives/stack";
import { Caption, Text } from "../../primitives/text";
import { EpisodeRow } from "./episode-row";

const SeasonControls = ({ item, season }: { item: LibraryItem; season: Season }): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { serviceId, remoteId } = item;
	const { seasonNumber } = season;
	const scope: SearchScope = { type: "season", remoteId, seasonNumber };
	return (
		<Card>
			<VStack gap={0.25}>
				<Text variant="title">{item.name}</Text>
				<Caption>{describeEpisodeProgress(season)}</Caption>
			</VStack>
			<SwitchRow
				label={t("details.monitorSeason")}
				writesTo={[serviceId]}
				value={season.monitored}
				onChange={(monitored) =>
					submitCommands(runtime, [createSeasonMonitorCommand(item, seasonNumber, monitored)])
				}
			/>
			<WrapStack>
				<Button size="small" {...createSearchAction(runtime, serviceId, scope)} />
				<Button
					size="small"
					variant="secondary"
					{...createChooseReleaseAction(
						serviceId,
						scope,
						joinFacts(item.name, formatSeasonName(seasonNumber)),
					)}
				/>
			</WrapStack>
		</Card>
	);
};

export const SeasonPage = (): ReactElement => {
	const { t } = useTranslation();
	const params = useLocalSearchParams<{
		tvdbId: string;
		seasonNumber: string;
		serviceId: string;
	}>();
	const service = useService(params.serviceId);
	const externalId = parseExternalId(params.tvdbId);
	const copy = useServiceQuery(
		service?.type === "series" && externalId
			? createCopyQuery(service.id, { kind: "series", externalId })
			: null,
	);
	const item = copy.data?.item;
	const season = copy.data?.seasons.find(
		({ seasonNumber }) => String(seasonNumber) === params.seasonNumber,
	);
	const episodes = useServiceQuery(
		item && season ? createEpisodesQuery(item, season.seasonNumber) : null,
	);
	return (
		<Screen title={season ? formatSeasonName(season.seasonNumber) : ""} artwork={item}>
			<ListBody
				items={episodes.data?.items ?? []}
				statuses={[...copy.statuses, ...episodes.statuses]}
				skippedCount={episodes.data?.skippedCount}
				getKey={(episode) => String(episode.id)}
				renderItem={(episode) => (item ? <EpisodeRow item={item} episode={episode} /> : null)}
				header={item && season && <SeasonControls item={item} season={season} />}
				loadingView={<SkeletonRows count={8} />}
				emptyMessage={{ icon: SeriesIcon, title: t("details.noEpisodes") }}
			/>
		</Screen>
	);
};
