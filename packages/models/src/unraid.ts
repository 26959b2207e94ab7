import { compare, validate } from "compare-versions";
import { createSearchMatcher, normalizeSearchText } from "./search-text";
import { calculatePercent } from "./units";

/** The first Unraid API version that offers each feature. */
export const UNRAID_FEATURE_VERSIONS = {
	minimum: "4.25.3",
	/** Logs, unpause, the web interface address and the update flag. */
	containerExtras: "4.30.0",
	containerRestart: "4.36.0",
} as const;

export const hasUnraidFeature = (
	apiVersion: string | undefined,
	feature: keyof typeof UNRAID_FEATURE_VERSIONS,
): boolean =>
	apiVersion !== undefined &&
	validate(apiVersion) &&
	compare(apiVersion, UNRAID_FEATURE_VERSIONS[feature], ">=");

export type UnraidInfo = {
	hostname: string | null;
	bootedAt: number | null;
	osVersion: string | null;
	apiVersion: string;
};

export type UnraidMetrics = {
	cpuPercent: number | null;
	memoryPercent: number | null;
	memoryBytes: number | null;
};

export type StorageUsage = { usedBytes: number; sizeBytes: number };

export const getUsagePercent = (usage: StorageUsage): number =>
	calculatePercent(usage.usedBytes, usage.sizeBytes);

export type Disk = {
	name: string;
	role: "parity" | "data" | "pool";
	health: "ok" | "missing" | "faulty" | "new" | "unknown";
	sizeBytes: number | null;
	/** Null for a device without a file system, such as parity. */
	usage: StorageUsage | null;
	/** Null while the disk is spun down. */
	temperatureCelsius: number | null;
	errorCount: number;
};

// Pools are usually solid-state drives, which run hotter than spinning disks.
const HOT_CELSIUS: Record<Disk["role"], number> = { parity: 45, data: 45, pool: 60 };
const NEARLY_FULL_PERCENT = 90;

export const isDiskHot = (disk: Disk): boolean =>
	(disk.temperatureCelsius ?? 0) >= HOT_CELSIUS[disk.role];

export const isNearlyFull = (usage: StorageUsage | null): boolean =>
	usage !== null && getUsagePercent(usage) >= NEARLY_FULL_PERCENT;

export type ParityCheck = {
	status: "neverRun" | "running" | "paused" | "completed" | "cancelled" | "failed";
	progressPercent: number;
	checkedAt: number | null;
};

export type UnraidArray = {
	state: "started" | "stopped" | "fault";
	usage: StorageUsage | null;
	parityCheck: ParityCheck | null;
	disks: Disk[];
};

export type ArrayFaults = {
	missingCount: number;
	/** Includes the parity slots that have no disk assigned. */
	disabledCount: number;
	parityErrorCount: number;
};

const PARITY_SLOT_COUNT = 2;

/** Unraid omits a slot without a device from its disk lists, so only the counters reveal such a disk. */
export const countUnlistedDisks = ({ disks }: UnraidArray, faults: ArrayFaults): number => {
	const emptyParitySlotCount =
		PARITY_SLOT_COUNT - disks.filter((disk) => disk.role === "parity").length;
	const listedFaultCount = disks.filter(
		(disk) => disk.health === "missing" || disk.health === "faulty",
	).length;
	return (
		Math.max(faults.missingCount, faults.disabledCount - emptyParitySlotCount) - listedFaultCount
	);
};

export type Share = { name: string; usage: StorageUsage | null };

export type Container = {
	id: string;
	name: string;
	image: string;
	state: "running" | "paused" | "exited";
	statusText: string;
	autoStart: boolean;
	/** Host ports that the container publishes. Docker reports none while it is stopped. */
	publicPorts: number[];
};

export type ContainerExtras = { id: string; webUrl: string | null; hasUpdate: boolean };

export type ContainerOperation = "start" | "stop" | "restart" | "unpause";

export const CONTAINER_OPERATIONS: Record<Container["state"], ContainerOperation[]> = {
	running: ["restart", "stop"],
	paused: ["unpause", "stop"],
	exited: ["start"],
};

export const CONTAINER_FILTERS = ["all", "running", "stopped", "updates"] as const;
export type ContainerFilter = (typeof CONTAINER_FILTERS)[number];

export type ContainerDetails = Container & Partial<ContainerExtras>;

const CONTAINER_PREDICATES: Record<ContainerFilter, (container: ContainerDetails) => boolean> = {
	all: () => true,
	running: (container) => container.state === "running",
	stopped: (container) => container.state !== "running",
	updates: (container) => container.hasUpdate === true,
};

export const filterContainers = (
	containers: ContainerDetails[],
	filter: ContainerFilter,
	query: string,
): ContainerDetails[] => {
	const matchesQuery = createSearchMatcher(query);
	return containers
		.filter(CONTAINER_PREDICATES[filter])
		.filter((container) =>
			matchesQuery(normalizeSearchText(`${container.name} ${container.image}`)),
		);
};

export type LogLine = { index: number; loggedAt: number | null; message: string };

export type VirtualMachine = {
	id: string;
	name: string;
	state: "running" | "paused" | "stopped" | "stopping" | "suspended" | "crashed" | "unknown";
};

export type VmOperation = "start" | "stop" | "pause" | "resume";

export const VM_OPERATIONS: Record<VirtualMachine["state"], VmOperation[]> = {
	running: ["pause", "stop"],
	paused: ["resume", "stop"],
	stopped: ["start"],
	// Unraid acknowledges start and stop for a suspended VM without performing them.
	suspended: [],
	stopping: [],
	crashed: ["stop"],
	unknown: [],
};

export type UnraidNotification = {
	id: string;
	subject: string;
	description: string;
	isAlert: boolean;
};

export type BootDevice = { name: string | null; usage: StorageUsage | null };
