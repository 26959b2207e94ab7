import { fetchContainers, sendContainerOperation } from "@reelhand/api/unraid/containers";
import { UNRAID_DOCUMENTS } from "@reelhand/api/unraid/documents";
import { fetchUnraidArray } from "@reelhand/api/unraid/storage";
import { fetchUnraidInfo } from "@reelhand/api/unraid/system";
import type { Problem } from "@reelhand/models/problems";
import { readCompositeQuery, refreshQueries } from "@reelhand/state/query/cache-access";
import { createProblemsQuery } from "@reelhand/state/server/problems";
import { storedHealth } from "@reelhand/state/services/health";
import { readStoredValue } from "@reelhand/state/storage/stored-value";
import { getOperationAST, parse } from "graphql";
import { describe, expect, it } from "vitest";
import type { FakeStack } from "../../dev/servers/stack";
import type { FakeUnraid } from "../../dev/servers/unraid/state";
import { listWriteBodies } from "../support/requests";
import { connectTo } from "../support/test-device";
import { startConnectedDevice, startTestStack } from "../support/test-servers";

const startUnraid = async (changes: Partial<FakeUnraid> = {}) => {
	const { unraid } = await startTestStack();
	Object.assign(unraid.state, changes);
	return {
		unraid,
		connection: connectTo("unraid", unraid.url),
		containerId: unraid.state.containers[4].id,
	};
};

describe("the Unraid client", () => {
	it.each([
		["4.25.3", ["StopContainer", "StartContainer"]],
		["4.37.2", ["RestartContainer"]],
	])("restarts a container on API %s", async (apiVersion, expectedOperations) => {
		const { unraid, connection, containerId } = await startUnraid({ apiVersion });
		await sendContainerOperation(connection, containerId, "restart");
		expect(listWriteBodies(unraid).map(({ query }) => /mutation (\w+)/.exec(query)?.[1])).toEqual(
			expectedOperations,
		);
	});

	it("recognizes a paused container on API 4.25.3", async () => {
		const { connection } = await startUnraid({ apiVersion: "4.25.3" });
		expect(
			(await fetchContainers(connection)).find(({ name }) => name === "syncthing")?.state,
		).toBe("paused");
	});

	it("tells an older server which version it needs", async () => {
		const { connection } = await startUnraid({ apiVersion: "4.21.0" });
		await expect(fetchUnraidInfo(connection)).rejects.toMatchObject({
			kind: "unsupportedVersion",
			detail: "Unraid 7.2 (API 4.25.3)",
		});
	});

	it("names the permission that a read-only key lacks", async () => {
		const { connection, containerId } = await startUnraid({ isKeyReadOnly: true });
		await expect(sendContainerOperation(connection, containerId, "stop")).rejects.toMatchObject({
			kind: "permissionDenied",
			detail: "DOCKER: UPDATE_ANY",
		});
	});

	it("reads null readings as absent and a numeric string as a number", async () => {
		const disk = {
			name: "disk1",
			status: "DISK_OK",
			size: "17578328012",
			fsSize: null,
			fsUsed: null,
			temp: null,
			numErrors: 0,
		};
		const { connection } = await startUnraid({ parities: [], disks: [disk] });
		expect((await fetchUnraidArray(connection)).disks[0]).toMatchObject({
			sizeBytes: 18_000_207_884_288,
			usage: null,
			temperatureCelsius: null,
		});
	});

	it("has no operation that wakes a disk", () => {
		const rootFields = Object.values(UNRAID_DOCUMENTS).flatMap((text) =>
			getOperationAST(parse(text))?.selectionSet.selections.map(
				(selection) => "name" in selection && selection.name.value,
			),
		);
		expect(rootFields).not.toContain("disks");
		expect(Object.values(UNRAID_DOCUMENTS).join()).not.toContain("temperature");
	});
});

describe("problems", () => {
	const listProblemTypes = async (changeStack: (stack: FakeStack) => void) => {
		const { runtime, stack, services } = await startConnectedDevice(
			"radarr",
			"radarr4k",
			"sabnzbd",
			"unraid",
		);
		stack.unraid.state.disks[2].fsUsed = 0;
		stack.radarr.state.downloads = [];
		changeStack(stack);
		await refreshQueries(runtime, createProblemsQuery(Object.values(services), []).queries);
		return readCompositeQuery(
			runtime,
			createProblemsQuery(Object.values(services), readStoredValue(runtime, storedHealth)),
		).map(({ type }) => type);
	};

	it("finds none on a healthy installation", async () => {
		expect(await listProblemTypes(() => {})).toEqual([]);
	});

	it.each<[Problem["type"], (stack: FakeStack) => unknown]>([
		["diskFaulty", ({ unraid }) => Object.assign(unraid.state.disks[0], { status: "DISK_DSBL" })],
		[
			"diskMissing",
			({ unraid }) => Object.assign(unraid.state.disks[0], { status: "DISK_NP_MISSING" }),
		],
		["diskHot", ({ unraid }) => Object.assign(unraid.state.disks[0], { temp: 52 })],
		["diskErrors", ({ unraid }) => Object.assign(unraid.state.disks[0], { numErrors: 3 })],
		["unlistedDisksMissing", ({ unraid }) => Object.assign(unraid.state, { missingDiskCount: 1 })],
		["unlistedDisksMissing", ({ unraid }) => Object.assign(unraid.state, { disabledDiskCount: 2 })],
		["parityErrors", ({ unraid }) => Object.assign(unraid.state, { parityErrorCount: 5 })],
		["arrayNotStarted", ({ unraid }) => Object.assign(unraid.state, { arrayState: "STOPPED" })],
		[
			"containerStopped",
			({ unraid }) => Object.assign(unraid.state.containers[4], { state: "EXITED" }),
		],
		[
			"notification",
			({ unraid }) => Object.assign(unraid.state.notifications[0], { importance: "ALERT" }),
		],
		[
			"healthCheck",
			({ radarr }) =>
				radarr.state.healthChecks.push({
					source: "IndexerCheck",
					type: "error",
					message: "No indexers",
					wikiUrl: "",
				}),
		],
		[
			"downloaderWarnings",
			({ sabnzbd }) => sabnzbd.state.warnings.push({ text: "Disk full", loggedAt: 0 }),
		],
		["serviceOffline", ({ radarr4k }) => Object.assign(radarr4k.faults, { isDown: true })],
		["serviceAuthError", ({ radarr4k }) => Object.assign(radarr4k.state, { apiKey: "changed" })],
	])("finds %s", async (expectedType, changeStack) => {
		expect(await listProblemTypes(changeStack)).toEqual([expectedType]);
	});

	it("reports an offline service and its stopped container as one problem", async () => {
		const types = await listProblemTypes(({ radarr4k, unraid }) => {
			radarr4k.faults.isDown = true;
			unraid.state.containers[1].state = "EXITED";
		});
		expect(types).toEqual(["serviceContainerStopped"]);
	});
});
