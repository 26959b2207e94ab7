import { getTrailerUrl, isFullTitle, parseExternalId, type TitleRef } from "@reelhand/models/title";
import { isAnyLoading, listFailures } from "@reelhand/state/query/status";
import { useTitleDetails } from "@reelhand/state/titles/details";
import { PlayIcon } from "@reelhand/ui/icons";
import { useLocalSearchParams } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactElement, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { createAddAction } from "../../actions/add/add-sheet";
import { createWebPageAction, openedTitleAtom } from "../../actions/navigation";
import { Button } from "../../components/button";
import { FailureBanners, FailureView } from "../../components/query-failures";
import { Screen } from "../../components/screen";
import { ScrollBody } from "../../components/screen/scroll-body";
import { SkeletonText } from "../../primitives/skeleton";
import { Text } from "../../primitives/text";
import { NotFoundPage } from "../not-found";
import { AboutSection, TitleHistorySection } from "./fact-sections";
import { Holdings } from "./holdings";
import { TitleHeader } from "./title-header";

/** The scroll offset at which the large title has passed under the header. */
const TITLE_SCROLL_OFFSET = 340;

const TitleDetailsPage = ({ kind, externalId }: TitleRef): ReactElement => {
	const { t } = useTranslation();
	const {
		title: loadedTitle,
		holdings,
		otherManagers,
		statuses,
	} = useTitleDetails({ kind, externalId });
	const openedTitle = useAtomValue(openedTitleAtom);
	const preview =
		openedTitle?.kind === kind && openedTitle.externalId === externalId ? openedTitle : undefined;
	const title = loadedTitle ?? (preview && isFullTitle(preview) ? preview : undefined);
	// The tile's own title comes first, because its poster has already loaded.
	const summary = preview ?? title ?? holdings[0]?.item;
	const [isTitleHidden, setIsTitleHidden] = useState(false);
	// The last sections start below the fold, so the first frame does not wait for them.
	const isFirstRender = useDeferredValue(false, true);
	const isLoading = isAnyLoading(statuses);
	const isInLibrary = holdings.length > 0;

	if (!summary && !isLoading) {
		return listFailures(statuses).length > 0 ? (
			<Screen title="">
				<ScrollBody>
					<FailureView statuses={statuses} />
				</ScrollBody>
			</Screen>
		) : (
			<NotFoundPage />
		);
	}

	const trailerLabel = (title ? title.youTubeTrailerId : kind === "movie")
		? t("details.trailer")
		: t("details.searchTrailer");
	return (
		<Screen title={isTitleHidden ? (summary?.name ?? "") : ""} artwork={summary}>
			<ScrollBody
				statuses={statuses}
				onScroll={(offset) => setIsTitleHidden(offset > TITLE_SCROLL_OFFSET)}
			>
				<FailureBanners statuses={statuses} />
				<TitleHeader
					summary={summary}
					title={title}
					isInLibrary={isInLibrary}
					isLoading={isLoading}
				/>
				<View style={styles.buttons}>
					{summary && !isInLibrary && (
						<Button {...createAddAction(summary, otherManagers)} isFlexible />
					)}
					<Button
						{...createWebPageAction(trailerLabel, title ? getTrailerUrl(title) : "")}
						icon={PlayIcon}
						variant="secondary"
						isDisabled={!title}
						isFlexible
					/>
				</View>
				{title ? (
					<Text>{title.overview}</Text>
				) : (
					isLoading && (
						<View>
							<SkeletonText skeletonWidth="100%" />
							<SkeletonText skeletonWidth="100%" />
							<SkeletonText />
						</View>
					)
				)}
				{isInLibrary && <Holdings holdings={holdings} />}
				{summary && isInLibrary && otherManagers.length > 0 && (
					<Button
						{...createAddAction(summary, otherManagers)}
						label={t("details.addToAnother")}
						variant="secondary"
					/>
				)}
				{!isFirstRender && title && <AboutSection title={title} />}
				{!isFirstRender && <TitleHistorySection items={holdings.map(({ item }) => item)} />}
			</ScrollBody>
		</Screen>
	);
};

export const DetailsPage = (): ReactElement => {
	const { tmdbId, tvdbId } = useLocalSearchParams<{ tmdbId?: string; tvdbId?: string }>();
	const externalId = parseExternalId(tmdbId ?? tvdbId);
	return externalId ? (
		<TitleDetailsPage kind={tmdbId ? "movie" : "series"} externalId={externalId} />
	) : (
		<NotFoundPage />
	);
};

const styles = StyleSheet.create((theme) => ({
	buttons: {
		flexDirection: "row",
		flexWrap: "wrap",

		gap: theme.getSpacing(1),
	},
}));
