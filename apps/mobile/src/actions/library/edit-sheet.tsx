import { toggleItem } from "@reelhand/models/collections";
import type { TitleCopy } from "@reelhand/models/library";
import {
	createTitleEdit,
	createTitleFormValues,
	type TitleFormValues,
} from "@reelhand/models/title-form";
import { createEditCommands } from "@reelhand/state/library/commands";
import { createTagsQuery } from "@reelhand/state/library/queries";
import { useServiceQuery } from "@reelhand/state/query/hooks";
import { useRuntime } from "@reelhand/state/runtime-context";
import { t } from "@reelhand/translations";
import { EditIcon } from "@reelhand/ui/icons";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/button";
import { SwitchRow } from "../../components/form/switch-row";
import {
	AvailabilityRow,
	QualityProfileRow,
	RootFolderRow,
	SeriesTypeRow,
} from "../../components/options/option-rows";
import { ServerOptions } from "../../components/options/server-options";
import { useEditorOptions } from "../../components/options/use-editor-options";
import { CheckboxRow } from "../../components/row";
import { createTitleHeader, openSheet } from "../../components/sheet/store";
import { VStack } from "../../primitives/stack";
import { Caption } from "../../primitives/text";
import type { IconAction } from "../action";
import { submitCommands } from "../commands";

const TagPicker = ({
	serviceId,
	tagIds,
	onChange,
}: {
	serviceId: string;
	tagIds: number[];
	onChange: (tagIds: number[]) => void;
}): ReactNode => {
	const { t } = useTranslation();
	const { data: tags = [] } = useServiceQuery(createTagsQuery(serviceId));
	return (
		tags.length > 0 && (
			<View>
				<Caption>{t("library.tags")}</Caption>
				{tags.map(({ id, label }) => (
					<CheckboxRow
						key={id}
						isChecked={tagIds.includes(id)}
						title={label}
						onPress={() => onChange(toggleItem(tagIds, id))}
					/>
				))}
			</View>
		)
	);
};

const EditForm = ({ copy, close }: { copy: TitleCopy; close: () => void }): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { serviceId, kind } = copy.item;
	const { data, statuses } = useEditorOptions([serviceId]);
	const [values, setValues] = useState(createTitleFormValues(copy));
	const edit = createTitleEdit(createTitleFormValues(copy), values);
	const changeFields = (changes: Partial<TitleFormValues>): void =>
		setValues({ ...values, ...changes });
	const saveEdit = async (): Promise<void> => {
		if (await submitCommands(runtime, createEditCommands([copy.item], edit), t("common.saved"))) {
			close();
		}
	};
	return (
		<VStack gap={2}>
			<View>
				<ServerOptions available={data[0]} status={statuses[0]}>
					{(available) => (
						<>
							<QualityProfileRow
								available={available}
								value={values.qualityProfileId}
								onChange={(qualityProfileId) => changeFields({ qualityProfileId })}
							/>
							<RootFolderRow
								available={available}
								value={values.rootFolderPath}
								onChange={(rootFolderPath) => changeFields({ rootFolderPath })}
							/>
						</>
					)}
				</ServerOptions>
				{edit.moveFiles !== undefined && (
					<SwitchRow
						label={t("details.moveFiles")}
						value={edit.moveFiles}
						onChange={(moveFiles) => changeFields({ moveFiles })}
					/>
				)}
				{kind === "movie" ? (
					<AvailabilityRow
						value={values.minimumAvailability}
						onChange={(minimumAvailability) => changeFields({ minimumAvailability })}
					/>
				) : (
					<SeriesTypeRow
						value={values.seriesType}
						onChange={(seriesType) => changeFields({ seriesType })}
					/>
				)}
			</View>
			<TagPicker
				serviceId={serviceId}
				tagIds={values.tagIds}
				onChange={(tagIds) => changeFields({ tagIds })}
			/>
			<Button
				label={t("common.save")}
				writesTo={[serviceId]}
				isDisabled={Object.keys(edit).length === 0}
				onPress={saveEdit}
			/>
		</VStack>
	);
};

/** The action is disabled until `copy` has loaded. */
export const createEditAction = (serviceId: string, copy: TitleCopy | undefined): IconAction => ({
	label: t("details.edit"),
	icon: EditIcon,
	writesTo: [serviceId],
	isDisabled: !copy,
	onPress: () =>
		copy &&
		openSheet(createTitleHeader(copy.item), (close) => <EditForm copy={copy} close={close} />),
});
