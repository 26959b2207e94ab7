import type { AddOptions, AddPreset, ManagerOptions } from "@reelhand/models/add-options";
import type { Service } from "@reelhand/models/service";
import { getTitleKind } from "@reelhand/models/title";
import type { QueryStatus } from "@reelhand/state/query/status";
import { useSettings } from "@reelhand/state/settings/store";
import { PresetIcon } from "@reelhand/ui/icons";
import { dequal } from "dequal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionRow } from "../../components/action-row";
import { SelectRow } from "../../components/form/select";
import { AddOptionFields } from "../../components/options/add-option-fields";
import { openPresetEditor } from "./preset-editor";

/** The user's choices for one server in the Add sheet. */
export type TargetChoice = {
	isSelected: boolean;
	preset: AddPreset | undefined;
	changes: Partial<AddOptions>;
};

export type AddTarget = TargetChoice & {
	service: Service;
	options: AddOptions;
	available: ManagerOptions | undefined;
	status: QueryStatus | undefined;
};

type Props = { target: AddTarget; onChange: (choice: Partial<TargetChoice>) => void };

export const AddTargetFields = ({
	target: { service, preset, changes, options, available, status },
	onChange,
}: Props): ReactElement => {
	const { t } = useTranslation();
	const presets = useSettings().presets.filter((candidate) => candidate.serviceId === service.id);
	const selectPreset = (selected: AddPreset | undefined): void =>
		onChange({ preset: selected, changes: {} });
	return (
		<View role="group" aria-label={service.name}>
			{presets.length > 0 && (
				<SelectRow
					label={t("add.preset")}
					placeholder={t("add.customPreset")}
					options={presets.map(({ id, name }) => ({ value: id, label: name }))}
					selectedValue={dequal(preset?.options, options) ? preset?.id : undefined}
					onSelect={(id) => selectPreset(presets.find((candidate) => candidate.id === id))}
				/>
			)}
			<AddOptionFields
				kind={getTitleKind(service)}
				options={options}
				available={available}
				status={status}
				onChange={(newChanges) => onChange({ changes: { ...changes, ...newChanges } })}
			/>
			<ActionRow
				label={t("add.saveAsPreset")}
				icon={PresetIcon}
				isDisabled={!available}
				onPress={() =>
					openPresetEditor({ service, initialOptions: options, onSaved: selectPreset })
				}
			/>
		</View>
	);
};
