import type { Title, TitleSummary } from "@reelhand/models/title";
import { describeTitleFacts } from "@reelhand/ui/describe-title";
import { joinFacts } from "@reelhand/ui/format-number";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Poster, PosterBadge } from "../../components/poster";
import { SkeletonText } from "../../primitives/skeleton";
import { VStack } from "../../primitives/stack";

type Props = {
	summary: TitleSummary | undefined;
	title: Title | undefined;
	isInLibrary: boolean;
	isLoading: boolean;
};

export const TitleHeader = ({ summary, title, isInLibrary, isLoading }: Props): ReactElement => {
	const { t } = useTranslation();
	const fallbackText = isLoading ? undefined : "";
	return (
		<VStack gap={0.5}>
			<View style={styles.poster}>
				<Poster title={summary} />
				{isInLibrary && <PosterBadge label={t("discover.inLibrary")} />}
			</View>
			<SkeletonText role="heading" variant="display" isCentered>
				{summary?.name}
			</SkeletonText>
			<SkeletonText color="neutral" isCentered skeletonWidth="50%">
				{title ? describeTitleFacts(title) : (summary?.year ?? fallbackText)}
			</SkeletonText>
			<SkeletonText variant="caption" color="neutral" isCentered skeletonWidth="35%">
				{title ? joinFacts(...title.genres) : fallbackText}
			</SkeletonText>
		</VStack>
	);
};

const styles = StyleSheet.create((theme) => ({
	poster: {
		alignSelf: "center",
		width: 184,
		marginBottom: theme.getSpacing(1.5),
		borderRadius: theme.radius,
		boxShadow: "0 8px 28px rgba(0, 0, 0, 0.3)",
	},
}));
