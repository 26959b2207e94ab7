import { findProblems, type Problem } from "@reelhand/models/problems";
import {
	filterServices,
	MANAGER_TYPES,
	type Service,
	type ServiceHealth,
} from "@reelhand/models/service";
import { hasErrorKind, isConnectionError, isCredentialError } from "@reelhand/models/service-error";
import { useMemo } from "react";
import { createDownloadsQuery, createWarningsQuery } from "../downloads/queries";
import type { CompositeQuery } from "../query/descriptor";
import { type QueryResult, useCompositeQuery } from "../query/hooks";
import type { QueryStatus } from "../query/status";
import { listFailures, type QueryFailure } from "../query/status";
import { findServiceHealth, storedHealth } from "../services/health";
import { useSettings } from "../settings/store";
import { useStoredValue } from "../storage/stored-value";
import {
	createArrayFaultsQuery,
	createArrayQuery,
	createContainersQuery,
	createHealthChecksQuery,
	createNotificationsQuery,
} from "./queries";

export const createProblemsQuery = (
	services: Service[],
	healthList: ServiceHealth[],
): CompositeQuery<Problem[]> => {
	const servers = filterServices(services, ["server"]);
	const managers = filterServices(services, MANAGER_TYPES);
	const downloaders = filterServices(services, ["downloader"]);
	// Only managers report blocked downloads.
	const downloadsQuery = createDownloadsQuery(managers);
	return {
		queries: [
			...servers.flatMap(({ id }) => [
				createArrayQuery(id),
				createArrayFaultsQuery(id),
				createContainersQuery(id),
				createNotificationsQuery(id),
			]),
			...managers.map(({ id }) => createHealthChecksQuery(id)),
			...downloaders.map(({ id }) => createWarningsQuery(id)),
			...downloadsQuery.queries,
		],
		select: (read) =>
			findProblems({
				services: services.map((service) => ({
					service,
					status: findServiceHealth(healthList, service.id).status,
				})),
				servers: servers.map((service) => ({
					service,
					array: read(createArrayQuery(service.id)),
					faults: read(createArrayFaultsQuery(service.id)),
					containers: read(createContainersQuery(service.id)),
					notifications: read(createNotificationsQuery(service.id)),
				})),
				healthChecks: managers.map((service) => ({
					service,
					checks: read(createHealthChecksQuery(service.id)) ?? [],
				})),
				warnings: downloaders.map((service) => ({
					service,
					warnings: read(createWarningsQuery(service.id)) ?? [],
				})),
				downloads: downloadsQuery.select(read).items,
			}),
	};
};

export const useProblems = (): QueryResult<Problem[]> => {
	const { services } = useSettings();
	const healthList = useStoredValue(storedHealth);
	return useCompositeQuery(
		useMemo(() => createProblemsQuery(services, healthList), [services, healthList]),
	);
};

/**
 * Lists the checks that failed while their service is working. A failed service is a problem of its
 * own, and a feature that is switched off has nothing to check.
 */
export const listFailedChecks = (statuses: QueryStatus[]): QueryFailure[] =>
	listFailures(
		statuses.filter(
			({ error }) =>
				!isConnectionError(error) &&
				!isCredentialError(error) &&
				!hasErrorKind(error, "featureDisabled"),
		),
	);
