import { sumBy } from "@reelhand/models/collections";
import { DAY_MS, GIBIBYTE, HOUR_MS, MINUTE_MS } from "@reelhand/models/units";
import { hasUnraidFeature } from "@reelhand/models/unraid";
import { getLoopbackUrl } from "../../logins";
import { getUtcMidnight } from "../catalog/catalog";
import { requireItem } from "../random";
import type { FakeContainer, FakeUnraid } from "./state";

type IdArguments = { id: string };

const BOOTED_AT = Date.now() - 23 * DAY_MS - 5 * HOUR_MS;
const STATUS_TEXTS = {
	RUNNING: "Up 3 days",
	PAUSED: "Up 3 days (Paused)",
	EXITED: "Exited (0) 2 minutes ago",
};
const SHARE_FRACTIONS = { appdata: 0.004, backups: 0.05, downloads: 0.02, media: 0.9 };
const LOG_MESSAGES = [
	"[Info] Starting scheduled task",
	"[Info] Scan finished with no changes",
	"[Debug] Health check passed",
	"[Warn] Request took longer than expected",
];

const createContainerResource = (state: FakeUnraid, container: FakeContainer): object => ({
	...container,
	names: [`/${container.name}`],
	state:
		container.state === "PAUSED" && !hasUnraidFeature(state.apiVersion, "containerExtras")
			? "EXITED"
			: container.state,
	status: STATUS_TEXTS[container.state],
	ports: container.state === "EXITED" ? [] : [{ publicPort: container.port }],
	webUiUrl: getLoopbackUrl(container.port),
	isUpdateAvailable: container.hasUpdate,
});

const requireDocker = (state: FakeUnraid): FakeContainer[] => {
	if (!state.isDockerEnabled) {
		throw new Error("Docker socket unavailable.");
	}
	return state.containers;
};

export const createQueryResolvers = (state: FakeUnraid): object => {
	const usedKilobytes = sumBy(state.disks, (disk) => Number(disk.fsUsed));
	const totalKilobytes = sumBy(state.disks, (disk) => Number(disk.fsSize));
	return {
		info: {
			os: { hostname: "Tower", uptime: new Date(BOOTED_AT).toISOString() },
			versions: {
				core: {
					unraid: hasUnraidFeature(state.apiVersion, "containerExtras") ? "7.3.2" : "7.2.0",
					api: `${state.apiVersion}+d13a1f61`,
				},
			},
		},
		metrics: {
			cpu: { percentTotal: 24 + 14 * Math.sin(Date.now() / 7000) },
			memory: { total: 64 * GIBIBYTE, percentTotal: 41 + 2 * Math.sin(Date.now() / 20_000) },
		},
		array: {
			state: state.arrayState,
			capacity: { kilobytes: { total: String(totalKilobytes), used: String(usedKilobytes) } },
			parityCheckStatus: {
				status: "COMPLETED",
				progress: 0,
				date: new Date(getUtcMidnight(-6)).toISOString(),
			},
			parities: state.parities,
			disks: state.disks,
			caches: state.caches,
			boot: { name: "flash", fsSize: 31_000_000, fsUsed: 1_900_000 },
		},
		vars: {
			mdNumMissing: state.missingDiskCount,
			mdNumDisabled: state.disabledDiskCount,
			sbSyncErrs: state.parityErrorCount,
		},
		shares: Object.entries(SHARE_FRACTIONS).map(([name, fraction]) => ({
			name,
			used: Math.round(usedKilobytes * fraction),
			free: totalKilobytes - usedKilobytes,
		})),
		flash: { vendor: "Samsung", product: "Flash Drive FIT" },
		notifications: {
			list: ({ filter }: { filter: { importance?: string; limit: number } }) =>
				state.notifications
					.filter(({ importance }) => !filter.importance || importance === filter.importance)
					.slice(0, filter.limit),
		},
		docker: {
			containers: () =>
				requireDocker(state).map((container) => createContainerResource(state, container)),
			logs: () => ({
				lines: Array.from({ length: 60 }, (_, index) => ({
					timestamp: new Date(BOOTED_AT + index * 7 * MINUTE_MS).toISOString(),
					message: LOG_MESSAGES[index % LOG_MESSAGES.length],
				})),
			}),
		},
		vms: {
			domains: () => {
				if (!state.areVmsEnabled) {
					throw new Error("Failed to retrieve VM domains: VMs are not available");
				}
				return state.vms;
			},
		},
	};
};

export const createMutationResolvers = (state: FakeUnraid): object => {
	const createContainerTransition =
		(targetState: FakeContainer["state"]) =>
		({ id }: IdArguments): object => {
			const container = requireItem(requireDocker(state).find((candidate) => candidate.id === id));
			container.state = targetState;
			state.onContainerChange?.(container);
			return createContainerResource(state, container);
		};
	const createVmTransition =
		(targetState: string) =>
		({ id }: IdArguments): boolean => {
			const vm = requireItem(state.vms.find((candidate) => candidate.id === id));
			if (vm.state === targetState || (vm.state === "SHUTOFF" && targetState === "PAUSED")) {
				throw new Error(
					`Failed to set VM state: Invalid state transition from ${vm.state} to ${targetState}`,
				);
			}
			vm.state = targetState;
			return true;
		};
	return {
		docker: {
			start: createContainerTransition("RUNNING"),
			stop: createContainerTransition("EXITED"),
			restart: createContainerTransition("RUNNING"),
			unpause: createContainerTransition("RUNNING"),
		},
		vm: {
			start: createVmTransition("RUNNING"),
			stop: createVmTransition("SHUTOFF"),
			pause: createVmTransition("PAUSED"),
			resume: createVmTransition("RUNNING"),
		},
		archiveNotification: ({ id }: IdArguments) => {
			const notification = requireItem(
				state.notifications.find((candidate) => candidate.id === id),
			);
			state.notifications = state.notifications.filter((other) => other !== notification);
			return notification;
		},
	};
};
