import type { VirtualMachine, VmOperation } from "@reelhand/models/unraid";
import type { ReadConnection, WriteConnection } from "../http/connection";
import { mapRows, readMapped, readRecord, readString, type WireRecord } from "../wire";
import { runUnraidMutation, runUnraidQuery } from "./protocol";

const VM_STATES: Record<string, VirtualMachine["state"]> = {
	RUNNING: "running",
	IDLE: "suspended",
	PMSUSPENDED: "suspended",
	PAUSED: "paused",
	SHUTDOWN: "stopping",
	SHUTOFF: "stopped",
	CRASHED: "crashed",
};

const mapVm = (row: WireRecord): VirtualMachine | null => {
	const id = readString(row.id);
	return id
		? { id, name: readString(row.name) ?? id, state: readMapped(row.state, VM_STATES) ?? "unknown" }
		: null;
};

export const fetchVms = (connection: ReadConnection): Promise<VirtualMachine[]> =>
	runUnraidQuery(
		connection,
		{ document: "vms", resource: "VMS" },
		(data) => mapRows(readRecord(data.vms).domains, mapVm).items,
	);

export const sendVmOperation = (
	connection: WriteConnection,
	id: string,
	operation: VmOperation,
): Promise<void> =>
	runUnraidMutation(connection, { document: `${operation}Vm`, resource: "VMS", id });
