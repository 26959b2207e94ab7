import type { ManagerBackup } from "@reelhand/models/manager-system";
import { filterServices, MANAGER_TYPES, type Service } from "@reelhand/models/service";
import { useCurrentTime } from "@reelhand/state/clock";
import { useServiceQueries, useServiceQuery } from "@reelhand/state/query/hooks";
import { getOldestUpdateTime, isAnyLoading } from "@reelhand/state/query/status";
import { useRuntime, useRuntimeAtom } from "@reelhand/state/runtime-context";
import { createBackupCommand } from "@reelhand/state/server/commands";
import { createBackupsQuery, createBootDeviceQuery } from "@reelhand/state/server/queries";
import {
	type RestoreState,
	restoreBackupAndReconnect,
	restoreStatesAtom,
} from "@reelhand/state/server/restore";
import { useServices } from "@reelhand/state/settings/store";
import { describeServiceError } from "@reelhand/ui/describe-error";
import { describeUsage } from "@reelhand/ui/describe-server";
import { formatFileSize, joinFacts } from "@reelhand/ui/format-number";
import { formatMoment } from "@reelhand/ui/format-time";
import { AddIcon } from "@reelhand/ui/icons";
import type { StatusTone } from "@reelhand/ui/tokens";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { createCommandAction } from "../../actions/commands";
import { showError } from "../../actions/feedback";
import {
	createFlashRestoreAction,
	createManagerRestoreAction,
} from "../../actions/server/restore-actions";
import { ActionRow } from "../../components/action-row";
import { Banner } from "../../components/banner";
import { Button } from "../../components/button";
import { FailureBanners } from "../../components/query-failures";
import { Row, SkeletonRows } from "../../components/row";
import { ScrollBody } from "../../components/screen/scroll-body";
import { Section } from "../../components/section";
import { Caption } from "../../primitives/text";

const RESTORE_TONES: Record<RestoreState, StatusTone> = {
	restoring: "neutral",
	reconnected: "success",
	keyChanged: "warning",
	notRestarted: "warning",
};

const ManagerBackups = ({ service }: { service: Service }): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const now = useCurrentTime();
	const { data: backups = [], statuses } = useServiceQuery(createBackupsQuery(service.id));
	const restoreState = useRuntimeAtom(restoreStatesAtom)[service.id];
	const isRestoring = restoreState === "restoring";

	const restoreBackup = async (backup: ManagerBackup): Promise<void> => {
		const error = await restoreBackupAndReconnect(runtime, service.id, backup.id);
		if (error) {
			showError(describeServiceError(error, service.name));
		}
	};
	const backupAction = createCommandAction(
		runtime,
		{ label: t("server.backUpNow"), icon: AddIcon, successMessage: t("server.backupStarted") },
		[createBackupCommand(service.id)],
	);

	return (
		<Section
			title={service.name}
			control={<Button size="small" {...backupAction} isDisabled={isRestoring} />}
		>
			{restoreState && (
				<Banner
					tone={RESTORE_TONES[restoreState]}
					message={t(`server.restore.state.${restoreState}`, { name: service.name })}
				/>
			)}

			{isAnyLoading(statuses) && <SkeletonRows count={3} />}
			{backups.map((backup) => (
				<Row
					key={backup.id}
					title={formatMoment(backup.createdAt, now)}
					subtitle={joinFacts(
						backup.isManual ? t("server.manualBackup") : t("server.automaticBackup"),
						backup.sizeBytes && formatFileSize(backup.sizeBytes),
					)}
					trailing={
						<Button
							size="small"
							variant="secondary"
							{...createManagerRestoreAction(service, backup, () => restoreBackup(backup))}
							isDisabled={isRestoring}
						/>
					}
				/>
			))}
			{backups.length === 0 && getOldestUpdateTime(statuses) !== null && (
				<Caption>{t("server.noBackups")}</Caption>
			)}
		</Section>
	);
};

const FlashBackup = ({ service }: { service: Service }): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { data: device, statuses } = useServiceQuery(createBootDeviceQuery(service.id));
	return (
		<Section title={service.name}>
			{isAnyLoading(statuses) && <SkeletonRows count={1} />}
			{device && (
				<Row
					title={t("server.flash.bootDevice")}
					subtitle={joinFacts(device.name, device.usage && describeUsage(device.usage))}
				/>
			)}
			<ActionRow
				{...createFlashRestoreAction(runtime, service)}
				subtitle={t("server.flash.restoreHint")}
				hasChevron
			/>
		</Section>
	);
};

export const BackupsView = (): ReactElement => {
	const services = useServices();
	const servers = filterServices(services, ["server"]);
	const managers = filterServices(services, MANAGER_TYPES);
	const { statuses } = useServiceQueries<unknown>([
		...servers.map(({ id }) => createBootDeviceQuery(id)),
		...managers.map(({ id }) => createBackupsQuery(id)),
	]);
	return (
		<ScrollBody statuses={statuses}>
			<FailureBanners statuses={statuses} />
			{servers.map((service) => (
				<FlashBackup key={service.id} service={service} />
			))}
			{managers.map((service) => (
				<ManagerBackups key={service.id} service={service} />
			))}
		</ScrollBody>
	);
};
