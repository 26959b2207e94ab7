import { toggleItem } from "@reelhand/models/collections";
import { applyEditToCopy, type TitleCopy, type TitleEdit } from "@reelhand/models/library";
import { createEditCommands } from "@reelhand/state/library/commands";
import { createTagsQuery } from "@reelhand/state/library/queries";
import { useServiceQuery } from "@reelhand/state/query/hooks";
import { useRuntime } from "@reelhand/state/runtime-context";
import { t } from "@reelhand/translations";
import { EditIcon } from "@reelhand/ui/icons";
import { dequal } from "dequal";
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
	// Holds only the fields that the user has touched, so the others are never sent.
	const [edit, setEdit] = useState<TitleEdit>({});
	const edited = applyEditToCopy(copy, edit);
	const changeFields = (changes: TitleEdit): void => setEdit({ ...edit, ...changes });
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
								value={edited.item.qualityProfileId}
								onChange={(qualityProfileId) => changeFields({ qualityProfileId })}
							/>
							<RootFolderRow
								available={available}
								value={edited.rootFolderPath}
								onChange={(rootFolderPath) =>
									changeFields({ rootFolderPath, moveFiles: edit.moveFiles ?? true })
								}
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
						value={edited.minimumAvailability}
						onChange={(minimumAvailability) => changeFields({ minimumAvailability })}
					/>
				) : (
					<SeriesTypeRow
						value={edited.seriesType}
						onChange={(seriesType) => changeFields({ seriesType })}
					/>
				)}
			</View>
			<TagPicker
				serviceId={serviceId}
				tagIds={edited.item.tagIds}
				onChange={(tagIds) => changeFields({ tagIds })}
			/>
			<Button
				label={t("common.save")}
				writesTo={[serviceId]}
				isDisabled={dequal(edited, copy)}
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
