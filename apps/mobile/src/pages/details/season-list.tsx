import type { TitleCopy } from "@reelhand/models/library";
import { calculatePercent } from "@reelhand/models/units";
import { describeEpisodeProgress, formatSeasonName } from "@reelhand/ui/describe-title";
import { formatFileSize, joinFacts } from "@reelhand/ui/format-number";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chevron, Row } from "../../components/row";
import { Section } from "../../components/section";
import { ProgressBar } from "../../primitives/progress-bar";

export const SeasonList = ({
	copy: { item, seasons },
	caption,
}: {
	copy: TitleCopy;
	caption?: string;
}): ReactElement => {
	const { t } = useTranslation();
	const openSeason = (seasonNumber: number): void =>
		router.push({
			pathname: "/series/[tvdbId]/[seasonNumber]",
			params: { tvdbId: item.externalId, seasonNumber, serviceId: item.serviceId },
		});
	return (
		<Section title={t("details.seasons")} caption={caption}>
			{[...seasons]
				.sort((first, second) => second.seasonNumber - first.seasonNumber)
				.map((season) => (
					<Row
						key={season.seasonNumber}
						role="link"
						title={formatSeasonName(season.seasonNumber)}
						subtitle={joinFacts(
							describeEpisodeProgress(season),
							season.sizeBytes > 0 && formatFileSize(season.sizeBytes),
							!season.monitored && t("values.fileStatus.unmonitored"),
						)}
						trailing={<Chevron />}
						onPress={() => openSeason(season.seasonNumber)}
					>
						<ProgressBar
							percent={calculatePercent(season.fileCount, season.expectedFileCount)}
							label={t("values.fileStatus.downloaded")}
						/>
					</Row>
				))}
		</Section>
	);
};
