import { isWebUrl } from "@reelhand/models/base-url";
import { compareStrings } from "@reelhand/models/collections";
import {
	type Container,
	type ContainerExtras,
	type ContainerOperation,
	hasUnraidFeature,
	type LogLine,
} from "@reelhand/models/unraid";
import type { ReadConnection, WriteConnection } from "../http/connection";
import {
	mapRows,
	readArray,
	readMapped,
	readNumber,
	readRecord,
	readString,
	readTimestamp,
	requireArray,
	type WireRecord,
} from "../wire";
import { runUnraidMutation, runUnraidQuery } from "./protocol";
import { fetchUnraidInfo } from "./system";

const CONTAINER_STATES: Record<string, Container["state"]> = {
	RUNNING: "running",
	PAUSED: "paused",
};

const mapContainer = (row: WireRecord): Container | null => {
	const id = readString(row.id);
	const [name] = readArray(row.names, readString);
	if (!id || !name) {
		return null;
	}
	const statusText = readString(row.status) ?? "";
	// An API before 4.30 reports a paused container as EXITED; only Docker's status text differs.
	const fallbackState = statusText.endsWith("(Paused)") ? "paused" : "exited";
	return {
		id,
		name: name.replace(/^\//, ""),
		image: readString(row.image) ?? "",
		state: readMapped(row.state, CONTAINER_STATES) ?? fallbackState,
		statusText,
		autoStart: row.autoStart === true,
		publicPorts: readArray(row.ports, (port) => readNumber(readRecord(port).publicPort)),
	};
};

const mapContainerExtras = (row: WireRecord): ContainerExtras | null => {
	const id = readString(row.id);
	const webUrl = readString(row.webUiUrl) ?? "";
	return id
		? { id, webUrl: isWebUrl(webUrl) ? webUrl : null, hasUpdate: row.isUpdateAvailable === true }
		: null;
};

export const fetchContainers = (connection: ReadConnection): Promise<Container[]> =>
	runUnraidQuery(connection, { document: "containers", resource: "DOCKER" }, (data) =>
		mapRows(readRecord(data.docker).containers, mapContainer).items.sort((first, second) =>
			compareStrings(first.name.toLowerCase(), second.name.toLowerCase()),
		),
	);

export const fetchContainerExtras = (connection: ReadConnection): Promise<ContainerExtras[]> =>
	runUnraidQuery(
		connection,
		{ document: "containerExtras", resource: "DOCKER" },
		(data) => mapRows(readRecord(data.docker).containers, mapContainerExtras).items,
	);

/** Returns the most recent log lines, newest first. */
export const fetchContainerLogs = (connection: ReadConnection, id: string): Promise<LogLine[]> =>
	runUnraidQuery(connection, { document: "containerLogs", resource: "DOCKER", id }, (data) =>
		requireArray(readRecord(readRecord(data.docker).logs).lines)
			.map(readRecord)
			.map((line, index) => ({
				index,
				loggedAt: readTimestamp(line.timestamp),
				message: readString(line.message) ?? "",
			}))
			.reverse(),
	);

export const sendContainerOperation = async (
	connection: WriteConnection,
	id: string,
	operation: ContainerOperation,
): Promise<void> => {
	const needsStopAndStart =
		operation === "restart" &&
		!hasUnraidFeature((await fetchUnraidInfo(connection)).apiVersion, "containerRestart");
	const steps: ContainerOperation[] = needsStopAndStart ? ["stop", "start"] : [operation];
	for (const step of steps) {
		await runUnraidMutation(connection, { document: `${step}Container`, resource: "DOCKER", id });
	}
};
