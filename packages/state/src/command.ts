import type { WriteConnection } from "@reelhand/api/http/connection";
import { convertToServiceError, ServiceError } from "@reelhand/models/service-error";
import { atom } from "jotai";
import { storedEntitlement } from "./entitlement";
import { invalidateQueries } from "./query/cache-access";
import type { QueryUpdate } from "./query/updates";
import { isOnlineAtom, type Runtime } from "./runtime";
import { useRuntimeAtom } from "./runtime-context";
import { getServiceClient } from "./services/clients";
import { findServiceHealth, recordServiceError, storedHealth } from "./services/health";
import { readStoredValue, useStoredValue } from "./storage/stored-value";

/** Describes one change to one server. */
export type Command<Result = unknown> = {
	serviceId: string;
	send: (connection: WriteConnection) => Promise<Result>;
	/** Shown before `send` runs and rolled back if it fails. */
	optimisticUpdates?: QueryUpdate[];
	getResultUpdates?(result: Result): QueryUpdate[];
	onFailed?: (runtime: Runtime, error: ServiceError) => void;
	/** Names of the service's queries to refetch after `send`. */
	invalidatedQueries?: string[];
	/** Listed in `pendingKeysAtom` until `send` and the refetches have finished. */
	pendingKey?: string;
};

type WriteAccess = "allowed" | "locked" | "offline";

const pendingKeysAtom = atom<string[]>([]);

const sendCommand = async <Result>(
	runtime: Runtime,
	command: Command<Result>,
): Promise<ServiceError | null> => {
	const pendingUpdates = (command.optimisticUpdates ?? []).map((update) => update(runtime));
	try {
		const result = await command.send(
			getServiceClient(runtime, command.serviceId).createWriteConnection(),
		);
		const resultUpdates = (command.getResultUpdates?.(result) ?? []).map((update) =>
			update(runtime),
		);
		for (const update of [...pendingUpdates, ...resultUpdates]) {
			update.commit();
		}
		return null;
	} catch (cause) {
		for (const update of pendingUpdates) {
			update.rollBack();
		}
		const error = convertToServiceError(cause);
		recordServiceError(runtime, command.serviceId, error);
		command.onFailed?.(runtime, error);
		return error;
	}
};

/**
 * The only way to change a server, from any surface: it checks the unlock, then the network,
 * then sends once. Resolves to null on success and to the error otherwise.
 */
export const runCommand = async <Result>(
	runtime: Runtime,
	command: Command<Result>,
): Promise<ServiceError | null> => {
	if (!readStoredValue(runtime, storedEntitlement).unlocked) {
		return new ServiceError("locked");
	}
	if (!runtime.store.get(isOnlineAtom)) {
		return new ServiceError("noNetwork");
	}
	const { serviceId, pendingKey, invalidatedQueries = [] } = command;
	if (pendingKey) {
		runtime.store.set(pendingKeysAtom, (keys) => [...keys, pendingKey]);
	}
	const error = await sendCommand(runtime, command);
	// A failed write may still have reached the server, so the refetch runs in both cases.
	const refetches = Promise.all(
		invalidatedQueries.map((name) => invalidateQueries(runtime, serviceId, name)),
	);
	if (pendingKey) {
		await refetches;
		runtime.store.set(pendingKeysAtom, (keys) => keys.filter((key) => key !== pendingKey));
	}
	return error;
};

export const useIsCommandPending = (pendingKey: string): boolean =>
	useRuntimeAtom(pendingKeysAtom).includes(pendingKey);

/** Predicts whether a command for any of `serviceIds` can be sent, so that controls can show it. */
export const useWriteAccess = (serviceIds: string[] | undefined): WriteAccess => {
	const { unlocked } = useStoredValue(storedEntitlement);
	const isOnline = useRuntimeAtom(isOnlineAtom);
	const healthList = useStoredValue(storedHealth);
	if (!serviceIds) {
		return "allowed";
	}
	const areAllOffline = serviceIds.every(
		(id) => findServiceHealth(healthList, id).status === "offline",
	);
	if (serviceIds.length > 0 && (!isOnline || areAllOffline)) {
		return "offline";
	}
	return unlocked ? "allowed" : "locked";
};
