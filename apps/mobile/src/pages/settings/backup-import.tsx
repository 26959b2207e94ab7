import { yupResolver } from "@hookform/resolvers/yup";
import { getServiceUrls } from "@reelhand/models/service";
import type { PortableSettings } from "@reelhand/models/settings";
import { getRecordKey } from "@reelhand/models/settings-merge";
import { useRuntime } from "@reelhand/state/runtime-context";
import { checkService } from "@reelhand/state/services/status";
import { importSettings, previewImport } from "@reelhand/state/settings/import";
import { t } from "@reelhand/translations";
import { joinFacts } from "@reelhand/ui/format-number";
import { DownloadIcon } from "@reelhand/ui/icons";
import { type Backup, decryptBackup, importFormSchema, parseBackup } from "@reelhand/vault/backup";
import { MAX_ENVELOPE_BYTES } from "@reelhand/vault/envelope";
import { VaultError } from "@reelhand/vault/vault-error";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { showError, showSuccess } from "../../actions/feedback";
import { ActionRow } from "../../components/action-row";
import { Banner } from "../../components/banner";
import { Button } from "../../components/button";
import { TextField } from "../../components/form/text-field";
import { Row } from "../../components/row";
import { openSheet } from "../../components/sheet/store";
import { type FileAccess, useAppPorts } from "../../ports";
import { VStack } from "../../primitives/stack";
import { Caption, Text } from "../../primitives/text";

/** Rethrows anything other than a `VaultError`. */
const describeVaultError = (error: unknown): string => {
	if (!(error instanceof VaultError)) {
		throw error;
	}
	return t(`backup.error.${error.kind}`);
};

const ImportReview = ({
	settings,
	close,
}: {
	settings: PortableSettings;
	close: () => void;
}): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const [changes] = useState(() => previewImport(runtime, settings));
	const preferenceCount = changes.filter(
		({ record }) => record.kind === "preference" || record.kind === "defaultPreset",
	).length;
	const importAndTest = (): void => {
		for (const service of importSettings(runtime, settings)) {
			void checkService(runtime, service.id);
		}
		close();
		showSuccess(t("backup.imported"));
		router.push("/services");
	};
	return (
		<VStack gap={2}>
			<Text color="neutral">
				{changes.length > 0 ? t("backup.reviewIntro") : t("backup.noChanges")}
			</Text>
			<View>
				{changes.map(
					({ record, isNew }) =>
						(record.kind === "service" || record.kind === "preset") && (
							<Row
								key={getRecordKey(record)}
								title={record.value?.name}
								subtitle={
									record.kind === "service" && record.value
										? joinFacts(...getServiceUrls(record.value))
										: t("add.preset")
								}
								trailing={<Caption>{isNew ? t("backup.added") : t("backup.replaced")}</Caption>}
							/>
						),
				)}
				{preferenceCount > 0 && (
					<Row
						title={t("backup.preferenceCount", { count: preferenceCount })}
						trailing={<Caption>{t("backup.replaced")}</Caption>}
					/>
				)}
			</View>
			<Button label={t("backup.importAction")} onPress={importAndTest} />
		</VStack>
	);
};

const ImportForm = ({ backup, close }: { backup: Backup; close: () => void }): ReactElement => {
	const { t } = useTranslation();
	const ports = useAppPorts();
	const { control, handleSubmit } = useForm({
		defaultValues: { passphrase: "" },
		resolver: yupResolver(importFormSchema),
	});
	const [settings, setSettings] = useState<PortableSettings>();
	const [errorMessage, setErrorMessage] = useState<string>();
	if (settings) {
		return <ImportReview settings={settings} close={close} />;
	}
	const decryptFile = handleSubmit(({ passphrase }) =>
		decryptBackup(ports, backup, passphrase).then(setSettings, (error) =>
			setErrorMessage(describeVaultError(error)),
		),
	);
	return (
		<VStack gap={2}>
			<TextField control={control} name="passphrase" label={t("backup.passphrase")} isSecret />
			{errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
			<Button label={t("common.continue")} onPress={decryptFile} />
		</VStack>
	);
};

const pickBackup = async (files: FileAccess): Promise<void> => {
	const file = await files.pickFile();
	if (!file) {
		return;
	}
	try {
		if (file.sizeBytes > MAX_ENVELOPE_BYTES) {
			throw new VaultError("tooLarge");
		}
		const backup = parseBackup(new TextDecoder().decode(await file.readBytes()));
		openSheet({ title: t("backup.import"), subtitle: file.name }, (close) => (
			<ImportForm backup={backup} close={close} />
		));
	} catch (error) {
		showError(describeVaultError(error));
	}
};

export const ImportBackupRow = (): ReactElement => {
	const { t } = useTranslation();
	const { files } = useAppPorts();
	return (
		<ActionRow label={t("backup.import")} icon={DownloadIcon} onPress={() => pickBackup(files)} />
	);
};
