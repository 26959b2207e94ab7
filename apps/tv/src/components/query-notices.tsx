import { useCurrentTime } from "@reelhand/state/clock";
import { isAnyLoading, listFailures, type QueryStatus } from "@reelhand/state/query/status";
import { getServiceName, useSettings } from "@reelhand/state/settings/store";
import { describeServiceError } from "@reelhand/ui/describe-error";
import { joinFacts } from "@reelhand/ui/format-number";
import { formatLastUpdated } from "@reelhand/ui/format-time";
import { CORNER_RADIUS } from "@reelhand/ui/tokens";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "../primitives/text";
import { COLORS, scaleSize } from "../theme";

/** `emptyText` is set while the page has no content. It shows once every query has answered. */
export const QueryNotices = ({
	statuses,
	emptyText,
}: {
	statuses: QueryStatus[];
	emptyText?: string | false;
}): ReactElement => {
	const { t } = useTranslation();
	const settings = useSettings();
	const now = useCurrentTime();
	const failures = listFailures(statuses);
	const settledText = statuses.length === 0 ? t("tv.needsService") : emptyText;
	return (
		<>
			{failures.map(({ serviceId, error, updatedAt }) => (
				<Text key={serviceId} role="status" color="warning" style={styles.notice}>
					{joinFacts(
						describeServiceError(error, getServiceName(settings, serviceId)),
						updatedAt && formatLastUpdated(updatedAt, now),
					)}
				</Text>
			))}
			{Boolean(emptyText) &&
				failures.length === 0 &&
				(isAnyLoading(statuses) ? (
					[0, 1, 2, 3].map((key) => <View key={key} style={styles.skeleton} />)
				) : (
					<Text variant="title" color="neutral" style={styles.notice}>
						{settledText}
					</Text>
				))}
		</>
	);
};

const styles = StyleSheet.create({
	notice: { paddingVertical: scaleSize(8) },
	skeleton: {
		height: scaleSize(56),
		marginBottom: scaleSize(4),
		borderRadius: scaleSize(CORNER_RADIUS),
		backgroundColor: COLORS.surface,
	},
});
