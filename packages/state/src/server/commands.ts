import { startManagerBackup } from "@reelhand/api/manager/system";
import { sendContainerOperation } from "@reelhand/api/unraid/containers";
import { archiveUnraidNotification } from "@reelhand/api/unraid/system";
import { sendVmOperation } from "@reelhand/api/unraid/vms";
import type { ContainerOperation, VmOperation } from "@reelhand/models/unraid";
import type { Command } from "../command";
import { createQueryUpdate } from "../query/updates";
import { createNotificationsQuery } from "./queries";

export const createContainerCommand = (
	serviceId: string,
	containerId: string,
	operation: ContainerOperation,
): Command => ({
	serviceId,
	send: (connection) => sendContainerOperation(connection, containerId, operation),
	invalidatedQueries: ["containers", "containerExtras"],
	pendingKey: containerId,
});

export const createVmCommand = (
	serviceId: string,
	vmId: string,
	operation: VmOperation,
): Command => ({
	serviceId,
	send: (connection) => sendVmOperation(connection, vmId, operation),
	invalidatedQueries: ["vms"],
	pendingKey: vmId,
});

export const createArchiveNotificationCommand = (
	serviceId: string,
	notificationId: string,
): Command => ({
	serviceId,
	send: (connection) => archiveUnraidNotification(connection, notificationId),
	optimisticUpdates: [
		createQueryUpdate(createNotificationsQuery(serviceId), (notifications) =>
			notifications.filter(({ id }) => id !== notificationId),
		),
	],
});

export const createBackupCommand = (serviceId: string): Command => ({
	serviceId,
	send: startManagerBackup,
	invalidatedQueries: ["backups"],
});
