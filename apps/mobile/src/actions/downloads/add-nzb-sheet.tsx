import { yupResolver } from "@hookform/resolvers/yup";
import { type DownloaderOperation, MAX_NZB_BYTES } from "@reelhand/models/downloader";
import { webUrlField } from "@reelhand/models/form-fields";
import { createDownloaderCommand } from "@reelhand/state/downloads/commands";
import { createCategoriesQuery } from "@reelhand/state/downloads/queries";
import { useServiceQuery } from "@reelhand/state/query/hooks";
import { useRuntime } from "@reelhand/state/runtime-context";
import { formatFileSize } from "@reelhand/ui/format-number";
import { FileIcon, LinkIcon } from "@reelhand/ui/icons";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as yup from "yup";
import { Button } from "../../components/button";
import { SelectRow } from "../../components/form/select";
import { TextField } from "../../components/form/text-field";
import { useAppPorts } from "../../ports";
import { VStack } from "../../primitives/stack";
import { submitCommands } from "../commands";
import { showError } from "../feedback";
import { createCategoryOptions } from "./operation-picker";

const urlFormSchema = yup.object({ url: webUrlField });

export const AddNzbForm = ({
	serviceId,
	close,
}: {
	serviceId: string;
	close: () => void;
}): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { files } = useAppPorts();
	const { data: categories } = useServiceQuery(createCategoriesQuery(serviceId));
	const { control, handleSubmit } = useForm({
		defaultValues: { url: "" },
		resolver: yupResolver(urlFormSchema),
	});
	const [category, setCategory] = useState<string | null>(null);

	const submitOperation = async (operation: DownloaderOperation): Promise<void> => {
		if (
			await submitCommands(
				runtime,
				[createDownloaderCommand(serviceId, operation)],
				t("downloads.nzbAdded"),
			)
		) {
			close();
		}
	};
	const addPickedFile = async (): Promise<void> => {
		const file = await files.pickFile();
		if (!file) {
			return;
		}
		if (file.sizeBytes > MAX_NZB_BYTES) {
			return showError(t("downloads.nzbTooLarge", { size: formatFileSize(MAX_NZB_BYTES) }));
		}
		await submitOperation({
			type: "addFile",
			category,
			file: { name: file.name, bytes: await file.readBytes() },
		});
	};

	return (
		<VStack gap={2}>
			<SelectRow
				label={t("downloads.category")}
				options={createCategoryOptions(categories)}
				selectedValue={category}
				onSelect={setCategory}
			/>
			<TextField control={control} name="url" label={t("downloads.nzbUrl")} inputMode="url" />
			<VStack>
				<Button
					label={t("downloads.addUrl")}
					icon={LinkIcon}
					writesTo={[serviceId]}
					onPress={handleSubmit(({ url }) => submitOperation({ type: "addUrl", url, category }))}
				/>
				<Button
					label={t("downloads.addFile")}
					icon={FileIcon}
					variant="secondary"
					writesTo={[serviceId]}
					onPress={addPickedFile}
				/>
			</VStack>
		</VStack>
	);
};
