import { yupResolver } from "@hookform/resolvers/yup";
import {
	type AddOptions,
	type AddPreset,
	areOptionsAvailable,
	createInitialOptions,
} from "@reelhand/models/add-options";
import { nameField } from "@reelhand/models/form-fields";
import type { Service } from "@reelhand/models/service";
import { getTitleKind } from "@reelhand/models/title";
import { useRuntime } from "@reelhand/state/runtime-context";
import { deletePreset, savePreset } from "@reelhand/state/settings/presets";
import { useSettings } from "@reelhand/state/settings/store";
import { t } from "@reelhand/translations";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import * as yup from "yup";
import { Button } from "../../components/button";
import { SwitchRow } from "../../components/form/switch-row";
import { TextField } from "../../components/form/text-field";
import { AddOptionFields } from "../../components/options/add-option-fields";
import { useEditorOptions } from "../../components/options/use-editor-options";
import { openConfirmation } from "../../components/sheet/confirmation";
import { openSheet } from "../../components/sheet/store";
import { HStack, VStack } from "../../primitives/stack";

type Props = {
	service: Service;
	preset?: AddPreset;
	initialOptions?: AddOptions;
	onSaved?: (preset: AddPreset) => void;
};

const presetFormSchema = yup.object({ name: nameField });

const PresetForm = ({
	service,
	preset,
	initialOptions,
	onSaved,
	close,
}: Props & { close: () => void }): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { defaultPresets, preferences } = useSettings();
	const { control, handleSubmit } = useForm({
		defaultValues: { name: preset?.name ?? "" },
		resolver: yupResolver(presetFormSchema),
	});
	const {
		data: [available],
		statuses: [status],
	} = useEditorOptions([service.id]);
	const knownOptions = initialOptions ?? preset?.options;
	const [changes, setChanges] = useState<Partial<AddOptions>>(knownOptions ?? {});
	// A new preset starts as the default if the server has none.
	const [isDefault, setIsDefault] = useState(defaultPresets[service.id]?.id === preset?.id);
	const options = { ...createInitialOptions(preferences.addDefaults, available), ...changes };

	const submitPreset = handleSubmit(({ name }) => {
		const savedPreset = savePreset(
			runtime,
			{ id: preset?.id, name, serviceId: service.id, options },
			isDefault,
		);
		onSaved?.(savedPreset);
		close();
	});
	const confirmDeletion = ({ id, name }: AddPreset): void =>
		openConfirmation({
			title: t("common.deleteTitle", { name }),
			message: t("add.deletePresetMessage"),
			confirmLabel: t("common.delete"),
			onConfirm: () => {
				deletePreset(runtime, id);
				close();
			},
		});

	return (
		<VStack gap={2}>
			<TextField
				control={control}
				name="name"
				label={t("common.name")}
				autoCapitalize="sentences"
			/>
			<View>
				<AddOptionFields
					kind={getTitleKind(service)}
					options={options}
					available={available}
					status={status}
					onChange={(newChanges) => setChanges({ ...changes, ...newChanges })}
				/>
				<SwitchRow
					label={t("add.defaultPreset")}
					subtitle={t("add.defaultPresetHint")}
					value={isDefault}
					onChange={setIsDefault}
				/>
			</View>
			<HStack>
				{preset && (
					<Button
						label={t("common.delete")}
						variant="secondary"
						isDestructive
						onPress={() => confirmDeletion(preset)}
					/>
				)}
				<Button
					isFlexible
					label={t("common.save")}
					isDisabled={available ? !areOptionsAvailable(options, available) : !knownOptions}
					onPress={submitPreset}
				/>
			</HStack>
		</VStack>
	);
};

export const openPresetEditor = (props: Props): void =>
	openSheet(
		{
			title: props.preset ? t("add.editPreset") : t("add.newPreset"),
			subtitle: props.service.name,
		},
		(close) => <PresetForm {...props} close={close} />,
	);
