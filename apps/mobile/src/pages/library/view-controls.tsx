import {
	changeSortKey,
	LIBRARY_SORT_KEYS,
	LIBRARY_STATUS_FILTERS,
	type LibraryView,
} from "@reelhand/models/library-view";
import type { TitleKind } from "@reelhand/models/title";
import { useManagers } from "@reelhand/state/settings/store";
import { AscendingIcon, DescendingIcon } from "@reelhand/ui/icons";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PillRow } from "../../components/form/pill-row";
import { SelectPill } from "../../components/form/select";
import { ServiceFilter } from "../../components/form/service-filter";
import { createOptions } from "../../components/sheet/picker";

type Props = {
	kind: TitleKind;
	view: LibraryView;
	tagLabels: string[];
	onChange: (changes: Partial<LibraryView>) => void;
};

export const LibraryViewControls = ({ kind, view, tagLabels, onChange }: Props): ReactElement => {
	const { t } = useTranslation();
	const managers = useManagers(kind);

	return (
		<PillRow>
			<SelectPill
				label={t("common.sortBy")}
				icon={view.isDescending ? DescendingIcon : AscendingIcon}
				options={createOptions(LIBRARY_SORT_KEYS, (key) => t(`library.sort.${key}`))}
				selectedValue={view.sortKey}
				onSelect={(sortKey) => onChange(changeSortKey(view, sortKey))}
			/>
			<SelectPill
				label={t("common.filter")}
				options={createOptions(LIBRARY_STATUS_FILTERS, (status) => t(`library.status.${status}`))}
				selectedValue={view.status}
				onSelect={(status) => onChange({ status })}
			/>
			<ServiceFilter
				services={managers}
				selectedId={view.serviceId}
				onSelect={(serviceId) => onChange({ serviceId })}
			/>
			{(tagLabels.length > 0 || view.tagLabel !== null) && (
				<SelectPill
					label={t("library.tags")}
					options={createOptions([null, ...tagLabels], (label) => label ?? t("library.allTags"))}
					selectedValue={view.tagLabel}
					onSelect={(tagLabel) => onChange({ tagLabel })}
				/>
			)}
		</PillRow>
	);
};
