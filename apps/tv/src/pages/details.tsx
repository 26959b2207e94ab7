import { parseLocalDay } from "@reelhand/models/dates";
import { getFileStatus } from "@reelhand/models/library";
import { parseExternalId, TITLE_KINDS, type TitleRef } from "@reelhand/models/title";
import { calculatePercent } from "@reelhand/models/units";
import { getServiceName, useSettings } from "@reelhand/state/settings/store";
import { useTitleDetails } from "@reelhand/state/titles/details";
import {
	describeCopyFiles,
	describeEpisodeProgress,
	describeTitleFacts,
	formatSeasonName,
} from "@reelhand/ui/describe-title";
import { joinFacts } from "@reelhand/ui/format-number";
import { formatDate } from "@reelhand/ui/format-time";
import { BackIcon } from "@reelhand/ui/icons";
import { describeFileStatus } from "@reelhand/ui/statuses";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "../components/button";
import { Backdrop, Poster } from "../components/poster";
import { QueryNotices } from "../components/query-notices";
import { Row } from "../components/row";
import { Text } from "../primitives/text";
import { OVERSCAN_MARGIN, scaleSize } from "../theme";

const TitleDetailsView = (ref: TitleRef): ReactElement => {
	const { t } = useTranslation();
	const settings = useSettings();
	const { title, holdings, statuses } = useTitleDetails(ref);
	const summary = holdings[0]?.item ?? title;
	return (
		<View style={styles.root}>
			<Backdrop title={summary} />
			{summary && <Poster title={summary} width={scaleSize(260)} />}
			<ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
				<Text role="heading" variant="display">
					{summary?.name}
				</Text>
				<QueryNotices statuses={statuses} emptyText={!title && t("discover.noResults")} />
				{title && (
					<>
						<Text color="neutral">{joinFacts(describeTitleFacts(title), ...title.genres)}</Text>
						<Text numberOfLines={6}>{title.overview}</Text>
						<Text variant="caption" color="neutral">
							{joinFacts(
								title.studio,
								...title.releaseDates.map(
									({ type, day }) =>
										`${t(`values.releaseType.${type}`)} ${formatDate(parseLocalDay(day))}`,
								),
							)}
						</Text>
					</>
				)}
				<View>
					{holdings.map(({ item, copy }) => (
						<Row
							key={item.serviceId}
							name={getServiceName(settings, item.serviceId)}
							detail={describeCopyFiles(item, copy)}
							status={describeFileStatus(getFileStatus(item))}
						/>
					))}
					{holdings[0]?.copy?.seasons.map((season) => (
						<Row
							key={season.seasonNumber}
							name={formatSeasonName(season.seasonNumber)}
							detail={describeEpisodeProgress(season)}
							percent={calculatePercent(season.fileCount, season.expectedFileCount)}
						/>
					))}
					{title && holdings.length === 0 && (
						<Row name={t("tv.notInLibrary")} detail={t("tv.addOnPhone")} />
					)}
				</View>
				<Button
					label={t("common.back")}
					icon={BackIcon}
					isTransparent
					onPress={() => (router.canGoBack() ? router.back() : router.replace("/"))}
				/>
			</ScrollView>
		</View>
	);
};

export const DetailsPage = (): ReactElement => {
	const params = useLocalSearchParams<{ kind: string; externalId: string }>();
	const kind = TITLE_KINDS.find((candidate) => candidate === params.kind);
	const externalId = parseExternalId(params.externalId);
	return kind && externalId ? (
		<TitleDetailsView kind={kind} externalId={externalId} />
	) : (
		<Redirect href="/" />
	);
};

const styles = StyleSheet.create({
	root: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: scaleSize(40),
		paddingHorizontal: OVERSCAN_MARGIN * 1.5,
	},
	scroller: { height: "100%" },
	content: { gap: scaleSize(12), paddingVertical: scaleSize(72) },
});
