import { isAnyLoading, listUnavailable, type QueryStatus } from "@reelhand/state/query/status";
import { type ReactElement, type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useScrollReset } from "../../hooks/use-scroll-reset";
import { Caption } from "../../primitives/text";
import { VirtualList } from "../../primitives/virtual-list";
import {
	getGridColumnCount,
	READABLE_WIDTH,
	SCREEN_PADDING,
	TILE_PADDING,
} from "../../theme/layout";
import { type Message, MessageView } from "../message-view";
import { Poster } from "../poster";
import { FailureBanners, FailureView } from "../query-failures";
import { Row } from "../row";
import { TitleTile } from "../title-tile";
import { ScreenInsetsContext } from "./insets";
import { useRefreshControl } from "./use-refresh-control";

const SKELETON_ROW_COUNT = 6;

type Props<Item> = {
	items: Item[];
	statuses: QueryStatus[];
	isLoading?: boolean;
	getKey: (item: Item) => string;
	/** Items of one type share recycled views. */
	getType?: (item: Item) => string;
	renderItem: (item: Item) => ReactElement | null;
	/** Lays the items out as poster tiles instead of rows. */
	isGrid?: boolean;
	header?: ReactNode;
	footer?: ReactNode;
	emptyMessage: Message;
	/** Replaces the skeleton. */
	loadingView?: ReactElement;
	skippedCount?: number;
	onEndReached?: () => void;
	/** A new value scrolls the list back to its top. */
	resetKey?: string;
};

const ListSkeleton = ({ columnCount }: { columnCount: number }): ReactElement => (
	<View style={styles.skeleton}>
		{[...Array(SKELETON_ROW_COUNT * columnCount).keys()].map((key) => (
			<View key={key} style={styles.skeletonCell(columnCount)}>
				{columnCount > 1 ? (
					<TitleTile title={undefined} />
				) : (
					<Row title={undefined} leading={<Poster title={undefined} isThumbnail />} />
				)}
			</View>
		))}
	</View>
);

/** A virtualized list with its loading, empty, failed and offline states. */
export const ListBody = <Item,>({
	items,
	statuses,
	getKey,
	getType,
	renderItem,
	isGrid = false,
	header,
	footer,
	emptyMessage,
	loadingView,
	skippedCount = 0,
	onEndReached,
	resetKey,
	isLoading = isAnyLoading(statuses),
}: Props<Item>): ReactElement => {
	const listRef = useScrollReset<Item>(resetKey);
	const { t } = useTranslation();
	const insets = use(ScreenInsetsContext);
	const { width } = useWindowDimensions();
	const refreshControl = useRefreshControl(statuses);
	const columnCount = isGrid ? getGridColumnCount(width) : 1;

	// An empty list is called empty only if every source has answered.
	const hasFailed = items.length === 0 && !isLoading && listUnavailable(statuses).length > 0;
	const settledView = hasFailed ? (
		<FailureView statuses={statuses} />
	) : (
		<MessageView {...emptyMessage} />
	);
	return (
		<VirtualList
			key={columnCount}
			ref={listRef}
			data={items}
			numColumns={columnCount}
			keyExtractor={getKey}
			getItemType={getType}
			renderItem={({ item }) => renderItem(item)}
			onEndReached={onEndReached}
			refreshControl={refreshControl}
			keyboardDismissMode="on-drag"
			tabIndex={0}
			contentContainerStyle={{
				paddingHorizontal: isGrid
					? SCREEN_PADDING - TILE_PADDING
					: SCREEN_PADDING + Math.max(0, (width - READABLE_WIDTH) / 2),
			}}
			ListHeaderComponent={
				<View style={styles.header(insets.top, isGrid)}>
					{!hasFailed && <FailureBanners statuses={statuses} />}
					{header}
				</View>
			}
			ListEmptyComponent={
				isLoading ? (loadingView ?? <ListSkeleton columnCount={columnCount} />) : settledView
			}
			ListFooterComponent={
				<View style={styles.footer(insets.bottom)}>
					{skippedCount > 0 && (
						<Caption isCentered>{t("common.skipped", { count: skippedCount })}</Caption>
					)}
					{footer}
				</View>
			}
		/>
	);
};

const styles = StyleSheet.create((theme) => ({
	header: (topInset: number, isGrid: boolean) => ({
		gap: theme.getSpacing(1),
		paddingTop: topInset + theme.getSpacing(1.5),
		paddingBottom: theme.getSpacing(1),
		paddingHorizontal: isGrid ? TILE_PADDING : 0,
	}),
	footer: (bottomInset: number) => ({
		paddingTop: theme.getSpacing(2),
		paddingBottom: bottomInset + SCREEN_PADDING,
	}),
	skeleton: { flexDirection: "row", flexWrap: "wrap" },
	skeletonCell: (columnCount: number) => ({ width: `${Math.floor(1000 / columnCount) / 10}%` }),
}));
