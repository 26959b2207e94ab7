import {
	SERVICE_STATUSES,
	type Service,
	type ServiceHealth,
	type ServiceStatus,
} from "@reelhand/models/service";
import {
	getStatusForError,
	isConnectionError,
	isCredentialError,
	type ServiceError,
} from "@reelhand/models/service-error";
import { MINUTE_MS } from "@reelhand/models/units";
import * as yup from "yup";
import type { Runtime } from "../runtime";
import { createTypeGuard } from "../storage/mirrored-value";
import { defineStoredValue, readStoredValue, writeStoredValue } from "../storage/stored-value";

const healthSchema: yup.ObjectSchema<ServiceHealth> = yup.object({
	serviceId: yup.string().required(),
	status: yup.string().oneOf(SERVICE_STATUSES).required(),
	version: yup.string().nullable().defined(),
	lastCheckedAt: yup.number().nullable().defined(),
});

export const storedHealth = defineStoredValue(
	"service-health",
	createTypeGuard<ServiceHealth[]>(yup.array(healthSchema).required()),
	[],
);

export const findServiceHealth = (healthList: ServiceHealth[], serviceId: string): ServiceHealth =>
	healthList.find((health) => health.serviceId === serviceId) ?? {
		serviceId,
		status: "unknown",
		version: null,
		lastCheckedAt: null,
	};

const listOtherHealth = (runtime: Runtime, serviceId: string): ServiceHealth[] =>
	readStoredValue(runtime, storedHealth).filter((health) => health.serviceId !== serviceId);

export const removeServiceHealth = (runtime: Runtime, serviceId: string): void =>
	writeStoredValue(runtime, storedHealth, listOtherHealth(runtime, serviceId));

/** Retries the visible failed queries under `keyPrefix` now, without waiting for their backoff. */
export const refetchFailedQueries = (runtime: Runtime, keyPrefix: string[]): void => {
	void runtime.queryClient.refetchQueries({
		queryKey: keyPrefix,
		type: "active",
		fetchStatus: "idle",
		predicate: (query) => query.state.status === "error" && !query.meta?.isManual,
	});
};

export const recordServiceStatus = (
	runtime: Runtime,
	serviceId: string,
	status: ServiceStatus,
	newVersion?: string,
): void => {
	const previous = findServiceHealth(readStoredValue(runtime, storedHealth), serviceId);
	const version = newVersion ?? previous.version;
	// Every poll reports here. An unchanged status is stored once a minute, the precision shown.
	const isCurrent =
		previous.status === status &&
		previous.version === version &&
		Date.now() - (previous.lastCheckedAt ?? 0) < MINUTE_MS;
	if (isCurrent) {
		return;
	}
	writeStoredValue(runtime, storedHealth, [
		...listOtherHealth(runtime, serviceId),
		{ serviceId, status, version, lastCheckedAt: Date.now() },
	]);
	if (status === "online" && previous.status !== "online") {
		refetchFailedQueries(runtime, [serviceId]);
	}
};

/** Records `error` only if it says something about the service as a whole. */
export const recordServiceError = (
	runtime: Runtime,
	serviceId: string,
	error: ServiceError,
): void => {
	if (isCredentialError(error) || isConnectionError(error)) {
		recordServiceStatus(runtime, serviceId, getStatusForError(error));
	}
};

/** Returns the first of `services` that is not known to be failing, or else the first. */
export const selectHealthyService = (
	services: Service[],
	healthList: ServiceHealth[],
): Service | undefined =>
	services.find(({ id }) =>
		["online", "unknown"].includes(findServiceHealth(healthList, id).status),
	) ?? services[0];
