import { listFailures, type QueryStatus } from "@reelhand/state/query/status";
import { type PropsWithChildren, type ReactElement, use } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { FailureBanners } from "../../components/query-failures";
import { ScreenInsetsContext } from "../../components/screen/insets";
import { useRefreshControl } from "../../components/screen/use-refresh-control";
import { SCREEN_PADDING } from "../../theme/layout";

/** A scrolling page of full-width carousels, under the banners of its failed queries. */
export const CarouselBody = ({
	statuses,
	children,
}: PropsWithChildren<{ statuses: QueryStatus[] }>): ReactElement => {
	const insets = use(ScreenInsetsContext);
	return (
		<ScrollView
			refreshControl={useRefreshControl(statuses)}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
		>
			<View style={styles.content(insets.top, insets.bottom)}>
				{listFailures(statuses).length > 0 && (
					<View style={styles.banners}>
						<FailureBanners statuses={statuses} />
					</View>
				)}
				{children}
			</View>
		</ScrollView>
	);
};

const styles = StyleSheet.create((theme) => ({
	content: (topInset: number, bottomInset: number) => ({
		gap: theme.getSpacing(1.5),
		paddingTop: topInset + SCREEN_PADDING,
		paddingBottom: bottomInset + SCREEN_PADDING,
	}),
	banners: { gap: theme.getSpacing(1), paddingHorizontal: SCREEN_PADDING },
}));
