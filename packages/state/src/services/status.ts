import { fetchServiceVersion } from "@reelhand/api/service-client";
import { getStatusForError } from "@reelhand/models/service-error";
import { SECOND_MS } from "@reelhand/models/units";
import { reloadQuery } from "../query/cache-access";
import type { ServiceQuery } from "../query/descriptor";
import { useServiceQueries } from "../query/hooks";
import type { Runtime } from "../runtime";
import { useStoredValue } from "../storage/stored-value";
import { recordServiceStatus, storedHealth } from "./health";

export const createStatusQuery = (serviceId: string): ServiceQuery<string> => ({
	serviceId,
	key: ["status"],
	fetch: fetchServiceVersion,
	persistence: "none",
	minRefreshIntervalMs: 30 * SECOND_MS,
	onFetched: (runtime, version) => recordServiceStatus(runtime, serviceId, "online", version),
	onFailed: (runtime, error) => recordServiceStatus(runtime, serviceId, getStatusForError(error)),
});

/** Checks a stored service now. The outcome goes to `storedHealth`. */
export const checkService = (runtime: Runtime, serviceId: string): Promise<void> =>
	reloadQuery(runtime, createStatusQuery(serviceId));

/** Keeps checking offline services, with backoff, so that they recover whichever screen is open. */
export const useOfflineServiceRecovery = (): void => {
	const offlineServices = useStoredValue(storedHealth).filter(
		(health) => health.status === "offline",
	);
	useServiceQueries(
		offlineServices.map(({ serviceId }) => ({
			...createStatusQuery(serviceId),
			minRefreshIntervalMs: 0,
		})),
	);
};
