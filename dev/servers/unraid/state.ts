import { KIBIBYTE } from "@reelhand/models/units";
import { FAKE_API_KEYS } from "../../logins";

const SERVER_ID = "5f1c0a7e";
const TERABYTE_IN_KILOBYTES = 1e9;

export type FakeDisk = {
	name: string;
	status: string;
	size: number | string;
	fsSize: number | string | null;
	fsUsed: number | null;
	temp: number | null;
	numErrors: number;
};

export type FakeContainer = {
	id: string;
	name: string;
	image: string;
	state: "RUNNING" | "PAUSED" | "EXITED";
	autoStart: boolean;
	port: number;
	hasUpdate: boolean;
};

export type FakeUnraid = {
	apiKey: string;
	apiVersion: string;
	/** A key with the VIEWER role. */
	isKeyReadOnly: boolean;
	isDockerEnabled: boolean;
	areVmsEnabled: boolean;
	arrayState: string;
	missingDiskCount: number;
	disabledDiskCount: number;
	parityErrorCount: number;
	parities: FakeDisk[];
	disks: FakeDisk[];
	caches: FakeDisk[];
	containers: FakeContainer[];
	vms: { id: string; name: string; state: string }[];
	notifications: {
		id: string;
		title: string;
		subject: string;
		description: string;
		importance: string;
	}[];
	onContainerChange?: (container: FakeContainer) => void;
};

const CONTAINER_NAMES = [
	"radarr",
	"radarr-4k",
	"sonarr",
	"sabnzbd",
	"jellyfin",
	"prowlarr",
	"bazarr",
	"home-assistant",
	"nextcloud",
	"paperless",
	"syncthing",
	"handbrake",
];
const INITIAL_CONTAINER_STATES: Record<string, FakeContainer["state"]> = {
	handbrake: "EXITED",
	syncthing: "PAUSED",
};

const createDisk = (
	name: string,
	terabytes: number,
	usedFraction: number | null,
	temp: number | null,
): FakeDisk => ({
	name,
	temp,
	status: "DISK_OK",
	numErrors: 0,
	size: Math.round((terabytes * TERABYTE_IN_KILOBYTES * 1000) / KIBIBYTE),
	fsSize: usedFraction === null ? null : terabytes * TERABYTE_IN_KILOBYTES,
	fsUsed:
		usedFraction === null ? null : Math.round(terabytes * TERABYTE_IN_KILOBYTES * usedFraction),
});

const createContainer = (index: number): FakeContainer => {
	const name = CONTAINER_NAMES[index] ?? `worker-${index}`;
	return {
		id: `${SERVER_ID}:container${index}`,
		name,
		image: `lscr.io/linuxserver/${name.replace(/-(4k|\d+)$/, "")}:latest`,
		state: INITIAL_CONTAINER_STATES[name] ?? "RUNNING",
		autoStart: name !== "handbrake",
		port: 8100 + index,
		hasUpdate: index % 5 === 4,
	};
};

export const createFakeUnraid = (containerCount = CONTAINER_NAMES.length): FakeUnraid => ({
	apiKey: FAKE_API_KEYS.unraid,
	apiVersion: "4.37.2",
	isKeyReadOnly: false,
	isDockerEnabled: true,
	areVmsEnabled: true,
	arrayState: "STARTED",
	missingDiskCount: 0,
	// The unused second parity slot.
	disabledDiskCount: 1,
	parityErrorCount: 0,
	parities: [createDisk("parity", 18, null, 36)],
	disks: [
		createDisk("disk1", 18, 0.82, 38),
		createDisk("disk2", 18, 0.64, 37),
		createDisk("disk3", 12, 0.93, null),
		createDisk("disk4", 12, 0.31, null),
	],
	caches: [createDisk("cache", 2, 0.44, 41)],
	containers: Array.from({ length: containerCount }, (_, index) => createContainer(index)),
	vms: [
		{ id: `${SERVER_ID}:vm1`, name: "Windows 11", state: "SHUTOFF" },
		{ id: `${SERVER_ID}:vm2`, name: "Debian build box", state: "RUNNING" },
	],
	notifications: [
		{
			id: `${SERVER_ID}:notice1`,
			title: "Unraid Parity check",
			subject: "Parity check finished (0 errors)",
			description: "Duration: 1 day, 2 hours",
			importance: "INFO",
		},
	],
});
