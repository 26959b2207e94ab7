import { yupResolver } from "@hookform/resolvers/yup";
import { getLocalDay } from "@reelhand/models/dates";
import { useRuntime } from "@reelhand/state/runtime-context";
import { readPortableSettings } from "@reelhand/state/settings/commit";
import { readServiceSecrets } from "@reelhand/state/settings/secrets";
import { getSettings } from "@reelhand/state/settings/store";
import { t } from "@reelhand/translations";
import { ExportIcon } from "@reelhand/ui/icons";
import { encryptBackup, exportFormSchema } from "@reelhand/vault/backup";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { showError } from "../../actions/feedback";
import { Button } from "../../components/button";
import { TextField } from "../../components/form/text-field";
import { openSheet } from "../../components/sheet/store";
import { useAppPorts } from "../../ports";
import { VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";

const ExportForm = ({ close }: { close: () => void }): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const ports = useAppPorts();
	const { control, handleSubmit } = useForm({
		defaultValues: { passphrase: "", confirmation: "" },
		resolver: yupResolver(exportFormSchema),
	});
	const exportBackup = handleSubmit(async ({ passphrase }) => {
		const unreadableService = getSettings(runtime).services.find(
			(service) => !readServiceSecrets(runtime, service),
		);
		if (unreadableService) {
			return showError(t("backup.unreadableKey", { name: unreadableService.name }));
		}
		const text = await encryptBackup(ports, readPortableSettings(runtime), passphrase);
		await ports.files.exportFile(`reelhand-backup-${getLocalDay(Date.now())}.json`, text);
		close();
	});
	return (
		<VStack gap={2}>
			<Text color="neutral">{t("backup.exportIntro")}</Text>
			<TextField control={control} name="passphrase" label={t("backup.passphrase")} isSecret />
			<TextField control={control} name="confirmation" label={t("backup.confirmation")} isSecret />
			<Button label={t("backup.exportAction")} icon={ExportIcon} onPress={exportBackup} />
		</VStack>
	);
};

export const openBackupExport = (): void =>
	openSheet({ title: t("backup.export") }, (close) => <ExportForm close={close} />);
