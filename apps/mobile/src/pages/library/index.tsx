import { toggleItem } from "@reelhand/models/collections";
import { type LibraryView, searchEntries } from "@reelhand/models/library-view";
import { getTitleKey, type TitleKind } from "@reelhand/models/title";
import {
	storedLibraryKind,
	storedLibraryViews,
	useLibraryKind,
	useLibraryListing,
} from "@reelhand/state/library/view";
import { getOldestUpdateTime } from "@reelhand/state/query/status";
import { useRuntime } from "@reelhand/state/runtime-context";
import { writeStoredValue } from "@reelhand/state/storage/stored-value";
import {
	CloseIcon,
	GridIcon,
	LibraryIcon,
	ListIcon,
	SearchIcon,
	SelectIcon,
} from "@reelhand/ui/icons";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { IconAction } from "../../actions/action";
import { runHandler } from "../../actions/feedback";
import { AddServicePrompt } from "../../components/add-service-prompt";
import { SearchField } from "../../components/form/search-field";
import { Screen } from "../../components/screen";
import { ListBody } from "../../components/screen/list-body";
import { SegmentedControl } from "../../primitives/segmented-control";
import { SkeletonText } from "../../primitives/skeleton";
import { VStack } from "../../primitives/stack";
import { EntryRow, EntryTile } from "./entry-views";
import { SelectionToolbar } from "./selection-toolbar";
import { LibraryViewControls } from "./view-controls";

const LibraryBrowser = ({ kind, kinds }: { kind: TitleKind; kinds: TitleKind[] }): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { view, entries: allEntries, tagLabels, skippedCount, statuses } = useLibraryListing(kind);
	const [searchText, setSearchText] = useState("");
	const entries = searchEntries(allEntries, searchText);
	/** Null outside selection mode. */
	const [selectedIds, setSelectedIds] = useState<Set<number> | null>(null);

	const updateView = (changes: Partial<LibraryView>): void =>
		writeStoredValue(runtime, storedLibraryViews[kind], { ...view, ...changes });
	const toggleEntry = (externalId: number): void =>
		setSelectedIds((ids) => new Set(toggleItem([...(ids ?? [])], externalId)));
	const finishSelection = (): void => setSelectedIds(null);
	const clearFilters = (): void => {
		setSearchText("");
		updateView({ status: "all", serviceId: null, tagLabel: null });
	};

	const isGrid = view.layout === "grid";
	const EntryView = isGrid ? EntryTile : EntryRow;
	const isFiltered =
		searchText !== "" || view.status !== "all" || view.serviceId !== null || view.tagLabel !== null;
	const browseActions: IconAction[] = [
		{ label: t("library.select"), icon: SelectIcon, onPress: () => setSelectedIds(new Set()) },
		isGrid
			? {
					label: t("library.showList"),
					icon: ListIcon,
					onPress: () => updateView({ layout: "list" }),
				}
			: {
					label: t("library.showGrid"),
					icon: GridIcon,
					onPress: () => updateView({ layout: "grid" }),
				},
	];
	const toolbar = selectedIds ? (
		<SelectionToolbar
			selectedEntries={allEntries.filter((entry) => selectedIds.has(entry[0].externalId))}
			onSelectAll={() => setSelectedIds(new Set(entries.map((entry) => entry[0].externalId)))}
			onFinish={finishSelection}
		/>
	) : (
		kinds.length > 1 && (
			<SegmentedControl
				values={kinds}
				selectedValue={kind}
				getLabel={(value) => t(`values.kind.${value}`)}
				onSelect={(value) =>
					void runHandler(() => writeStoredValue(runtime, storedLibraryKind, value))
				}
			/>
		)
	);

	return (
		<Screen
			isTab
			title={t("common.tab.library")}
			artwork={allEntries[0]?.[0]}
			toolbar={toolbar}
			actions={
				selectedIds
					? [{ label: t("library.endSelection"), icon: CloseIcon, onPress: finishSelection }]
					: browseActions
			}
		>
			<ListBody
				isGrid={isGrid}
				items={entries}
				statuses={statuses}
				skippedCount={skippedCount}
				getKey={(entry) => getTitleKey(entry[0])}
				renderItem={(entry) => (
					<EntryView
						entry={entry}
						isSelected={selectedIds?.has(entry[0].externalId)}
						onToggle={toggleEntry}
					/>
				)}
				header={
					<VStack gap={0.5}>
						<SearchField label={t("library.search")} value={searchText} onChange={setSearchText} />
						<LibraryViewControls
							kind={kind}
							view={view}
							tagLabels={tagLabels}
							onChange={updateView}
						/>
						<SkeletonText variant="caption" color="neutral" skeletonWidth={80}>
							{getOldestUpdateTime(statuses) === null
								? undefined
								: t(`values.titleCount.${kind}`, { count: entries.length })}
						</SkeletonText>
					</VStack>
				}
				emptyMessage={
					isFiltered
						? {
								icon: SearchIcon,
								title: t("library.noMatches"),
								action: { label: t("common.clearFilters"), onPress: clearFilters },
							}
						: {
								icon: LibraryIcon,
								title: t("library.empty"),
								action: {
									label: t("library.findTitles"),
									onPress: () => router.navigate("/discover"),
								},
							}
				}
			/>
		</Screen>
	);
};

export const LibraryPage = (): ReactElement => {
	const { t } = useTranslation();
	const { kind, kinds } = useLibraryKind();
	return kind ? (
		<LibraryBrowser key={kind} kind={kind} kinds={kinds} />
	) : (
		<Screen isTab title={t("common.tab.library")}>
			<AddServicePrompt icon={LibraryIcon} text={t("library.needsManager")} />
		</Screen>
	);
};
