import {
	findRootFolder,
	type ManagerOptions,
	MINIMUM_AVAILABILITIES,
	type MinimumAvailability,
	MONITOR_OPTIONS,
	type MonitorOption,
	SERIES_TYPES,
	type SeriesType,
} from "@reelhand/models/add-options";
import { formatFileSize } from "@reelhand/ui/format-number";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SelectRow } from "../form/select";
import { createOptions } from "../sheet/picker";

type RowProps<Value> = { value: Value | undefined; onChange: (value: Value) => void };

type ServerRowProps<Value> = RowProps<Value> & { available: ManagerOptions };

export const QualityProfileRow = ({
	available,
	value,
	onChange,
	placeholder,
}: ServerRowProps<number> & { placeholder?: string }): ReactElement => {
	const { t } = useTranslation();
	const options = available.qualityProfiles.map(({ id, name }) => ({ value: id, label: name }));
	return (
		<SelectRow
			label={t("add.qualityProfile")}
			options={options}
			selectedValue={value}
			onSelect={onChange}
			placeholder={placeholder}
		/>
	);
};

export const RootFolderRow = ({
	available,
	value = "",
	onChange,
}: ServerRowProps<string>): ReactElement => {
	const { t } = useTranslation();
	const options = available.rootFolders.map(({ path, freeBytes }) => ({
		value: path,
		label: path,
		detail:
			freeBytes === null ? undefined : t("values.freeSpace", { size: formatFileSize(freeBytes) }),
	}));
	return (
		<SelectRow
			label={t("add.rootFolder")}
			options={options}
			selectedValue={findRootFolder(available.rootFolders, value)?.path}
			onSelect={onChange}
		/>
	);
};

export const AvailabilityRow = ({
	value,
	onChange,
}: RowProps<MinimumAvailability>): ReactElement => {
	const { t } = useTranslation();
	return (
		<SelectRow
			label={t("add.minimumAvailability")}
			options={createOptions(MINIMUM_AVAILABILITIES, (option) =>
				t(`values.availability.${option}`),
			)}
			selectedValue={value}
			onSelect={onChange}
		/>
	);
};

export const SeriesTypeRow = ({ value, onChange }: RowProps<SeriesType>): ReactElement => {
	const { t } = useTranslation();
	return (
		<SelectRow
			label={t("add.seriesType")}
			options={createOptions(SERIES_TYPES, (option) => t(`values.seriesType.${option}`))}
			selectedValue={value}
			onSelect={onChange}
		/>
	);
};

export const MonitorOptionRow = ({ value, onChange }: RowProps<MonitorOption>): ReactElement => {
	const { t } = useTranslation();
	return (
		<SelectRow
			label={t("add.monitorOption")}
			options={createOptions(MONITOR_OPTIONS, (option) => t(`values.monitorOption.${option}`))}
			selectedValue={value}
			onSelect={onChange}
		/>
	);
};
