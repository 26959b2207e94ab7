import type { DownloaderWarning } from "./downloader";
import { type Download, isDownloadBlocked } from "./downloads";
import type { HealthCheck } from "./manager-system";
import { normalizeSearchText } from "./search-text";
import { getServiceUrls, PRODUCT_NAMES, type Service, type ServiceStatus } from "./service";
import {
	type ArrayFaults,
	type Container,
	countUnlistedDisks,
	type Disk,
	isDiskHot,
	isNearlyFull,
	type UnraidArray,
	type UnraidNotification,
} from "./unraid";

type UnraidReport = {
	service: Service;
	array?: UnraidArray;
	faults?: ArrayFaults;
	containers?: Container[];
	notifications?: UnraidNotification[];
};

type ProblemSources = {
	services: { service: Service; status: ServiceStatus }[];
	servers: UnraidReport[];
	healthChecks: { service: Service; checks: HealthCheck[] }[];
	warnings: { service: Service; warnings: DownloaderWarning[] }[];
	downloads: Download[];
};

type ProblemDetails =
	| {
			type: "serviceOffline" | "serviceAuthError" | "arrayNotStarted" | "parityFailed";
			service: Service;
	  }
	| { type: "serviceContainerStopped"; service: Service; server: Service; container: Container }
	| {
			type: "diskFaulty" | "diskMissing" | "diskErrors" | "diskHot" | "diskNearlyFull";
			service: Service;
			disk: Disk;
	  }
	| { type: "unlistedDisksMissing" | "parityErrors"; service: Service; count: number }
	| { type: "containerStopped"; service: Service; container: Container }
	| { type: "notification"; service: Service; notification: UnraidNotification }
	| { type: "healthCheck"; service: Service; check: HealthCheck }
	| { type: "downloaderWarnings"; service: Service; warnings: DownloaderWarning[] }
	| { type: "blockedDownloads"; downloads: Download[] };

/** One line of "Needs attention". `key` is stable for as long as the problem lasts. */
export type Problem = ProblemDetails & { key: string; isCritical: boolean };

/**
 * Finds the container that runs `service`. It needs the service's name, or to be the only one of that
 * product on the service's host that is not known to publish another port.
 */
const findServiceContainer = (
	service: Service,
	servers: UnraidReport[],
): { server: Service; container: Container } | undefined => {
	const product = PRODUCT_NAMES[service.type].toLowerCase();
	const candidates = servers
		.flatMap((report) =>
			(report.containers ?? []).map((container) => ({ server: report.service, container })),
		)
		.filter(({ container }) => container.image.toLowerCase().includes(product));
	const getCompactName = (name: string): string => normalizeSearchText(name).replaceAll(" ", "");
	const { hostname, port } = new URL(service.baseUrl);
	const nameMatch = candidates.find(
		({ container }) => getCompactName(container.name) === getCompactName(service.name),
	);
	const portMatches = candidates
		.filter(({ server }) =>
			getServiceUrls(server).some((url) => new URL(url).hostname === hostname),
		)
		.filter(
			({ container }) =>
				container.publicPorts.length === 0 || container.publicPorts.includes(Number(port)),
		);
	return nameMatch ?? (portMatches.length === 1 ? portMatches[0] : undefined);
};

const findServiceProblems = ({ services, servers }: ProblemSources): Problem[] =>
	services.flatMap(({ service, status }): Problem[] => {
		const common = { key: `${service.id}:${status}`, isCritical: true, service };
		if (status === "authError") {
			return [{ ...common, type: "serviceAuthError" }];
		}
		if (status !== "offline") {
			return [];
		}
		const match = service.type === "server" ? undefined : findServiceContainer(service, servers);
		return match?.container.state === "exited"
			? [{ ...common, ...match, type: "serviceContainerStopped" }]
			: [{ ...common, type: "serviceOffline" }];
	});

const DISK_RULES = [
	{ type: "diskFaulty", isCritical: true, matches: (disk: Disk) => disk.health === "faulty" },
	{ type: "diskMissing", isCritical: true, matches: (disk: Disk) => disk.health === "missing" },
	{
		type: "diskErrors",
		isCritical: true,
		matches: (disk: Disk) => disk.health === "ok" && disk.errorCount > 0,
	},
	{ type: "diskHot", isCritical: false, matches: isDiskHot },
	{ type: "diskNearlyFull", isCritical: false, matches: (disk: Disk) => isNearlyFull(disk.usage) },
] as const;

const findArrayProblems = ({ service, array, faults }: UnraidReport): Problem[] => {
	const disks = array?.disks ?? [];
	const problems: Problem[] = disks.flatMap((disk) =>
		DISK_RULES.filter((rule) => rule.matches(disk)).map(({ type, isCritical }) => ({
			type,
			isCritical,
			key: `${service.id}:${type}:${disk.name}`,
			service,
			disk,
		})),
	);
	if (array && array.state !== "started") {
		problems.push({
			type: "arrayNotStarted",
			isCritical: true,
			key: `${service.id}:array`,
			service,
		});
	}
	if (array?.parityCheck?.status === "failed") {
		problems.push({ type: "parityFailed", isCritical: true, key: `${service.id}:parity`, service });
	}
	if (faults?.parityErrorCount) {
		problems.push({
			type: "parityErrors",
			isCritical: true,
			key: `${service.id}:parityErrors`,
			service,
			count: faults.parityErrorCount,
		});
	}
	const count = array && faults ? countUnlistedDisks(array, faults) : 0;
	if (count > 0) {
		problems.push({
			type: "unlistedDisksMissing",
			isCritical: true,
			key: `${service.id}:missing`,
			service,
			count,
		});
	}
	return problems;
};

const findServerProblems = (report: UnraidReport, reportedContainers: Container[]): Problem[] => {
	const { service, containers = [], notifications = [] } = report;
	return [
		...findArrayProblems(report),
		...containers
			.filter(
				(container) =>
					container.autoStart &&
					container.state === "exited" &&
					!reportedContainers.includes(container),
			)
			.map(
				(container): Problem => ({
					type: "containerStopped",
					isCritical: false,
					key: `${service.id}:${container.id}`,
					service,
					container,
				}),
			),
		...notifications.map(
			(notification): Problem => ({
				type: "notification",
				isCritical: notification.isAlert,
				key: `${service.id}:${notification.id}`,
				service,
				notification,
			}),
		),
	];
};

/** Lists everything that needs the owner's attention, critical problems first. */
export const findProblems = (sources: ProblemSources): Problem[] => {
	const serviceProblems = findServiceProblems(sources);
	const reportedContainers = serviceProblems.flatMap((problem) =>
		problem.type === "serviceContainerStopped" ? [problem.container] : [],
	);
	const problems = [
		...serviceProblems,
		...sources.servers.flatMap((report) => findServerProblems(report, reportedContainers)),
		...sources.healthChecks.flatMap(({ service, checks }) =>
			checks.map(
				(check): Problem => ({
					type: "healthCheck",
					isCritical: check.isError,
					key: `${service.id}:${check.message}`,
					service,
					check,
				}),
			),
		),
		...sources.warnings
			.filter(({ warnings }) => warnings.length > 0)
			.map(
				({ service, warnings }): Problem => ({
					type: "downloaderWarnings",
					isCritical: false,
					key: `${service.id}:warnings`,
					service,
					warnings,
				}),
			),
	];
	const downloads = sources.downloads.filter(isDownloadBlocked);
	if (downloads.length > 0) {
		problems.push({
			type: "blockedDownloads",
			isCritical: false,
			key: "blockedDownloads",
			downloads,
		});
	}
	return problems.sort((first, second) => Number(second.isCritical) - Number(first.isCritical));
};
