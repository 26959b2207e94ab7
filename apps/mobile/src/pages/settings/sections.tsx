import { APPEARANCES, REFRESH_INTERVALS_SECONDS } from "@reelhand/models/settings";
import { restorePurchase, storedEntitlement } from "@reelhand/state/entitlement";
import { useRuntime } from "@reelhand/state/runtime-context";
import { setPreference } from "@reelhand/state/settings/preferences";
import { useSettings } from "@reelhand/state/settings/store";
import { useStoredValue } from "@reelhand/state/storage/stored-value";
import { storedSyncState } from "@reelhand/state/sync/membership";
import { formatDuration } from "@reelhand/ui/format-time";
import {
	AppearanceIcon,
	DefaultsIcon,
	ExportIcon,
	InfoIcon,
	LockIcon,
	PresetIcon,
	RefreshIcon,
	ReleaseIcon,
	ServerIcon,
	SyncIcon,
	UnlockIcon,
} from "@reelhand/ui/icons";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { showError, showSuccess } from "../../actions/feedback";
import { openPaywall } from "../../actions/navigation";
import { BUILD_CONFIG } from "../../build-config";
import { ActionRow } from "../../components/action-row";
import { SelectRow } from "../../components/form/select";
import { Section } from "../../components/section";
import { createOptions } from "../../components/sheet/picker";
import { openBackupExport } from "./backup-export";
import { ImportBackupRow } from "./backup-import";

export const ConnectionsSection = (): ReactElement => {
	const { t } = useTranslation();
	const { services, presets } = useSettings();
	return (
		<Section title={t("settings.connections")}>
			<ActionRow
				label={t("services.title")}
				icon={ServerIcon}
				subtitle={t("settings.serviceCount", { count: services.length })}
				hasChevron
				onPress={() => router.push("/services")}
			/>
			<ActionRow
				label={t("settings.presets")}
				icon={PresetIcon}
				subtitle={t("settings.presetCount", { count: presets.length })}
				hasChevron
				onPress={() => router.push("/settings/presets")}
			/>
			<ActionRow
				label={t("settings.addDefaults")}
				icon={DefaultsIcon}
				hasChevron
				onPress={() => router.push("/settings/add-defaults")}
			/>
		</Section>
	);
};

export const DisplaySection = (): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { appearance, refreshIntervalSeconds } = useSettings().preferences;
	return (
		<Section title={t("settings.display")}>
			<SelectRow
				label={t("settings.appearanceLabel")}
				icon={AppearanceIcon}
				options={createOptions(APPEARANCES, (value) => t(`settings.appearance.${value}`))}
				selectedValue={appearance}
				onSelect={(value) => setPreference(runtime, "appearance", value)}
			/>
			<SelectRow
				label={t("settings.refreshInterval")}
				icon={RefreshIcon}
				options={createOptions<number>(REFRESH_INTERVALS_SECONDS, formatDuration)}
				selectedValue={refreshIntervalSeconds}
				onSelect={(value) => setPreference(runtime, "refreshIntervalSeconds", value)}
			/>
		</Section>
	);
};

export const DataSection = (): ReactElement => {
	const { t } = useTranslation();
	const { enabled, error } = useStoredValue(storedSyncState);
	const syncSummary = enabled ? t("sync.on") : t("sync.off");
	return (
		<Section title={t("settings.data")}>
			<ActionRow
				label={t("sync.title")}
				icon={SyncIcon}
				subtitle={error ? t("sync.failed") : syncSummary}
				hasChevron
				onPress={() => router.push("/settings/sync")}
			/>
			<ActionRow
				label={t("backup.export")}
				icon={ExportIcon}
				subtitle={t("backup.exportHint")}
				onPress={openBackupExport}
			/>
			<ImportBackupRow />
		</Section>
	);
};

export const AppSection = (): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { unlocked, source } = useStoredValue(storedEntitlement);
	const restoreAndReport = async (): Promise<void> => {
		const outcome = await restorePurchase(runtime, BUILD_CONFIG.firstFreeVersion);
		const showMessage = outcome === "unlocked" ? showSuccess : showError;
		showMessage(t(`unlock.outcome.${outcome}`));
	};
	return (
		<Section title={t("common.appName")}>
			<ActionRow
				label={unlocked ? t("unlock.unlocked") : t("unlock.title")}
				icon={unlocked ? UnlockIcon : LockIcon}
				subtitle={t(`unlock.source.${source}`)}
				hasChevron
				onPress={openPaywall}
			/>
			<ActionRow
				label={t("unlock.restorePurchase")}
				icon={ReleaseIcon}
				onPress={restoreAndReport}
			/>
			<ActionRow
				label={t("details.about")}
				icon={InfoIcon}
				subtitle={t("settings.version", { version: BUILD_CONFIG.version })}
				hasChevron
				onPress={() => router.push("/settings/about")}
			/>
		</Section>
	);
};
