import { getEntryStatus, type LibraryEntry } from "@reelhand/models/library";
import { getEntrySizeBytes } from "@reelhand/models/library-view";
import { useRuntime } from "@reelhand/state/runtime-context";
import { formatFileSize, formatRating, joinFacts } from "@reelhand/ui/format-number";
import { describeFileStatus } from "@reelhand/ui/statuses";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { openTitle } from "../../actions/navigation";
import { openTitleMenu } from "../../actions/title-menu";
import { Poster } from "../../components/poster";
import { Row } from "../../components/row";
import { TitleTile } from "../../components/title-tile";
import { SelectionMark } from "../../primitives/selection-mark";
import { StatusLabel } from "../../primitives/status-label";

type Props = {
	entry: LibraryEntry;
	/** Defined in selection mode, where a press toggles the entry instead of opening it. */
	isSelected: boolean | undefined;
	onToggle: (externalId: number) => void;
};

const useEntryHandlers = ({
	entry,
	isSelected,
	onToggle,
}: Props): { onPress: () => void; onLongPress?: () => void } => {
	const runtime = useRuntime();
	return isSelected === undefined
		? {
				onPress: () => openTitle(entry[0]),
				onLongPress: () => openTitleMenu(runtime, entry[0], entry),
			}
		: { onPress: () => onToggle(entry[0].externalId) };
};

export const EntryTile = (props: Props): ReactElement => {
	const { t } = useTranslation();
	const { entry, isSelected } = props;
	const status = getEntryStatus(entry);
	return (
		<TitleTile
			{...useEntryHandlers(props)}
			title={entry[0]}
			detail={entry.length > 1 ? t("library.copyCount", { count: entry.length }) : undefined}
			badge={status === "downloaded" ? undefined : describeFileStatus(status).label}
			isSelected={isSelected}
		/>
	);
};

export const EntryRow = (props: Props): ReactElement => {
	const { entry, isSelected } = props;
	const [item] = entry;
	const sizeBytes = getEntrySizeBytes(entry);
	return (
		<Row
			{...useEntryHandlers(props)}
			role={isSelected === undefined ? "link" : "checkbox"}
			isChecked={isSelected}
			title={item.name}
			maxTitleLines={1}
			subtitle={joinFacts(
				item.year,
				item.ratingValue > 0 && formatRating(item.ratingValue),
				sizeBytes > 0 && formatFileSize(sizeBytes),
			)}
			leading={<Poster title={item} isThumbnail />}
			trailing={isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
		>
			<StatusLabel {...describeFileStatus(getEntryStatus(entry))} />
		</Row>
	);
};
