import {
	type AddDefaults,
	type AddOptions,
	areOptionsAvailable,
	type ManagerOptions,
} from "@reelhand/models/add-options";
import type { TitleKind } from "@reelhand/models/title";
import type { QueryStatus } from "@reelhand/state/query/status";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "../banner";
import { SwitchRow } from "../form/switch-row";
import {
	AvailabilityRow,
	MonitorOptionRow,
	QualityProfileRow,
	RootFolderRow,
	SeriesTypeRow,
} from "./option-rows";
import { ServerOptions } from "./server-options";

type DefaultsProps = {
	kinds: readonly TitleKind[];
	values: AddDefaults;
	onChange: (changes: Partial<AddDefaults>) => void;
};

export const AddDefaultFields = ({ kinds, values, onChange }: DefaultsProps): ReactElement => {
	const { t } = useTranslation();
	return (
		<>
			{kinds.includes("movie") && (
				<AvailabilityRow
					value={values.minimumAvailability}
					onChange={(minimumAvailability) => onChange({ minimumAvailability })}
				/>
			)}
			{kinds.includes("series") && (
				<>
					<MonitorOptionRow
						value={values.monitorOption}
						onChange={(monitorOption) => onChange({ monitorOption })}
					/>
					<SeriesTypeRow
						value={values.seriesType}
						onChange={(seriesType) => onChange({ seriesType })}
					/>
				</>
			)}
			<SwitchRow
				label={t("add.monitored")}
				value={values.monitored}
				onChange={(monitored) => onChange({ monitored })}
			/>
			<SwitchRow
				label={t("add.searchOnAdd")}
				value={values.searchOnAdd}
				onChange={(searchOnAdd) => onChange({ searchOnAdd })}
			/>
		</>
	);
};

type Props = {
	kind: TitleKind;
	options: AddOptions;
	available: ManagerOptions | undefined;
	status: QueryStatus | undefined;
	onChange: (changes: Partial<AddOptions>) => void;
};

export const AddOptionFields = ({
	kind,
	options,
	available,
	status,
	onChange,
}: Props): ReactElement => {
	const { t } = useTranslation();
	return (
		<View>
			<ServerOptions available={available} status={status}>
				{(loaded) => (
					<>
						{!areOptionsAvailable(options, loaded) && (
							<Banner
								tone="warning"
								message={
									loaded.rootFolders.length === 0 ? t("add.noRootFolders") : t("add.stalePreset")
								}
							/>
						)}
						<QualityProfileRow
							available={loaded}
							value={options.qualityProfileId}
							onChange={(qualityProfileId) => onChange({ qualityProfileId })}
						/>
						<RootFolderRow
							available={loaded}
							value={options.rootFolderPath}
							onChange={(rootFolderPath) => onChange({ rootFolderPath })}
						/>
					</>
				)}
			</ServerOptions>
			<AddDefaultFields kinds={[kind]} values={options} onChange={onChange} />
		</View>
	);
};
