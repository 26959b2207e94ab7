import { fetchHealthChecks, fetchManagerBackups } from "@reelhand/api/manager/system";
import {
	fetchContainerExtras,
	fetchContainerLogs,
	fetchContainers,
} from "@reelhand/api/unraid/containers";
import {
	fetchArrayFaults,
	fetchBootDevice,
	fetchShares,
	fetchUnraidArray,
} from "@reelhand/api/unraid/storage";
import {
	fetchUnraidInfo,
	fetchUnraidMetrics,
	fetchUnraidNotifications,
} from "@reelhand/api/unraid/system";
import { fetchVms } from "@reelhand/api/unraid/vms";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@reelhand/models/units";
import { type ContainerDetails, hasUnraidFeature, type LogLine } from "@reelhand/models/unraid";
import { useMemo } from "react";
import type { ServiceQuery } from "../query/descriptor";
import { type QueryResult, useServiceQuery } from "../query/hooks";

/** Returns a factory for a persisted query whose only argument is the service id. */
const defineServerQuery =
	<Data>(name: string, fetchData: ServiceQuery<Data>["fetch"], minRefreshIntervalMs?: number) =>
	(serviceId: string): ServiceQuery<Data> => ({
		serviceId,
		key: [name],
		fetch: fetchData,
		persistence: "permanent",
		minRefreshIntervalMs,
	});

export const createUnraidInfoQuery = defineServerQuery("info", fetchUnraidInfo, 5 * MINUTE_MS);
export const createMetricsQuery = defineServerQuery("metrics", fetchUnraidMetrics);
export const createArrayQuery = defineServerQuery("array", fetchUnraidArray, 15 * SECOND_MS);
export const createArrayFaultsQuery = defineServerQuery("arrayFaults", fetchArrayFaults, MINUTE_MS);
export const createSharesQuery = defineServerQuery("shares", fetchShares, 5 * MINUTE_MS);
export const createBootDeviceQuery = defineServerQuery("bootDevice", fetchBootDevice, HOUR_MS);
export const createNotificationsQuery = defineServerQuery(
	"notifications",
	fetchUnraidNotifications,
	30 * SECOND_MS,
);
export const createContainersQuery = defineServerQuery("containers", fetchContainers);
const createContainerExtrasQuery = defineServerQuery(
	"containerExtras",
	fetchContainerExtras,
	5 * MINUTE_MS,
);
export const createVmsQuery = defineServerQuery("vms", fetchVms);
export const createHealthChecksQuery = defineServerQuery(
	"healthChecks",
	fetchHealthChecks,
	30 * SECOND_MS,
);
export const createBackupsQuery = defineServerQuery("backups", fetchManagerBackups);

/** Never persisted, because containers log their own secrets. */
export const createContainerLogsQuery = (
	serviceId: string,
	containerId: string,
): ServiceQuery<LogLine[]> => ({
	serviceId,
	key: ["containerLogs", containerId],
	fetch: (connection) => fetchContainerLogs(connection, containerId),
	persistence: "none",
});

type ContainerList = QueryResult<ContainerDetails[] | undefined> & { hasExtras: boolean };

/** Returns the containers, with the extra fields if the server's API has them and supplies them. */
export const useContainers = (serviceId: string): ContainerList => {
	const { data: info } = useServiceQuery(createUnraidInfoQuery(serviceId));
	const hasExtras = hasUnraidFeature(info?.apiVersion, "containerExtras");
	const { data: containers, statuses } = useServiceQuery(createContainersQuery(serviceId));
	const { data: extras } = useServiceQuery(
		hasExtras ? createContainerExtrasQuery(serviceId) : null,
	);
	const data = useMemo(() => {
		const extrasById = new Map(extras?.map((entry) => [entry.id, entry]));
		return containers?.map((container) => ({ ...container, ...extrasById.get(container.id) }));
	}, [containers, extras]);
	return { data, statuses, hasExtras };
};
