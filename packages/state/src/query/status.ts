import { groupBy, isDefined } from "@reelhand/models/collections";
import { convertToServiceError, type ServiceError } from "@reelhand/models/service-error";

export type QueryStatus = {
	serviceId: string;
	/** When the data was fetched, or null if there is none. */
	updatedAt: number | null;
	error: ServiceError | null;
	refresh: () => Promise<unknown>;
};

export const isAnyLoading = (statuses: QueryStatus[]): boolean =>
	statuses.some((status) => status.updatedAt === null && !status.error);

/** Returns the failed queries that have no earlier data to show. */
export const listUnavailable = (statuses: QueryStatus[]): QueryStatus[] =>
	statuses.filter((status) => status.updatedAt === null && status.error);

export const getOldestUpdateTime = (statuses: Pick<QueryStatus, "updatedAt">[]): number | null => {
	const times = statuses.map((status) => status.updatedAt).filter(isDefined);
	return times.length > 0 ? Math.min(...times) : null;
};

export const refreshAll = async (statuses: QueryStatus[]): Promise<void> => {
	await Promise.all(statuses.map((status) => status.refresh()));
};

export type QueryFailure = {
	serviceId: string;
	error: ServiceError;
	updatedAt: number | null;
	retry: () => Promise<void>;
};

/** Returns one failure for each failing service, or a single one if the device is offline. */
export const listFailures = (statuses: QueryStatus[]): QueryFailure[] => {
	const groups = groupBy(
		statuses.filter((status) => status.error),
		(status) => (status.error?.kind === "noNetwork" ? null : status.serviceId),
	);
	return Array.from(groups.values(), (group) => ({
		serviceId: group[0].serviceId,
		error: convertToServiceError(group[0].error),
		updatedAt: getOldestUpdateTime(group),
		retry: () => refreshAll(group),
	}));
};
