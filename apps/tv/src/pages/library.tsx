import { getEntryStatus } from "@reelhand/models/library";
import { changeSortKey, LIBRARY_SORT_KEYS } from "@reelhand/models/library-view";
import { getTitleKey } from "@reelhand/models/title";
import {
	storedLibraryKind,
	storedLibraryViews,
	useLibraryKind,
	useLibraryListing,
} from "@reelhand/state/library/view";
import { useRuntime } from "@reelhand/state/runtime-context";
import { writeStoredValue } from "@reelhand/state/storage/stored-value";
import { AscendingIcon, DescendingIcon } from "@reelhand/ui/icons";
import { describeFileStatus } from "@reelhand/ui/statuses";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { Button } from "../components/button";
import { Heading } from "../components/heading";
import { QueryNotices } from "../components/query-notices";
import { TitleTile } from "../components/title-tile";
import { FocusRegion } from "../primitives/focus-region";
import { SCROLL_CONTENT_STYLE, scaleSize } from "../theme";

const COLUMN_COUNT = 6;

export const LibraryPage = (): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { kind = "movie", kinds } = useLibraryKind();
	const { entries, view, statuses } = useLibraryListing(kind);
	const selectNextSortKey = (): void => {
		const sortKey = LIBRARY_SORT_KEYS[LIBRARY_SORT_KEYS.indexOf(view.sortKey) + 1] ?? "title";
		writeStoredValue(runtime, storedLibraryViews[kind], changeSortKey(view, sortKey));
	};
	return (
		<>
			<FocusRegion style={styles.toolbar}>
				<View style={styles.heading}>
					<Heading
						title={t("common.tab.library")}
						caption={
							entries.length > 0
								? t(`values.titleCount.${kind}`, { count: entries.length })
								: undefined
						}
					/>
				</View>
				{kinds.map((value) => (
					<Button
						key={value}
						label={t(`values.kind.${value}`)}
						isTransparent={value !== kind}
						onPress={() => writeStoredValue(runtime, storedLibraryKind, value)}
					/>
				))}
				<Button
					label={t(`library.sort.${view.sortKey}`)}
					icon={view.isDescending ? DescendingIcon : AscendingIcon}
					isTransparent
					onPress={selectNextSortKey}
				/>
			</FocusRegion>
			<QueryNotices statuses={statuses} emptyText={entries.length === 0 && t("library.empty")} />
			<FlatList
				key={`${kind}:${view.sortKey}`}
				data={entries}
				numColumns={COLUMN_COUNT}
				initialNumToRender={3}
				windowSize={5}
				keyExtractor={(entry) => getTitleKey(entry[0])}
				renderItem={({ item: entry }) => (
					<TitleTile
						title={entry[0]}
						detail={
							getEntryStatus(entry) !== "downloaded" &&
							describeFileStatus(getEntryStatus(entry)).label
						}
					/>
				)}
				contentContainerStyle={SCROLL_CONTENT_STYLE}
			/>
		</>
	);
};

const styles = StyleSheet.create({
	toolbar: {
		flexDirection: "row",
		alignItems: "center",
		gap: scaleSize(6),
		paddingBottom: scaleSize(6),
	},
	heading: { flex: 1 },
});
