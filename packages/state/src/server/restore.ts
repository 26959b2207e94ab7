import type { ReadConnection } from "@reelhand/api/http/connection";
import { fetchManagerStartTime, restoreManagerBackup } from "@reelhand/api/manager/system";
import { waitForDelay } from "@reelhand/models/delay";
import { hasErrorKind, type ServiceError } from "@reelhand/models/service-error";
import { MINUTE_MS, SECOND_MS } from "@reelhand/models/units";
import { atom } from "jotai";
import { runCommand } from "../command";
import { invalidateQueries } from "../query/cache-access";
import type { Runtime } from "../runtime";

const RESTART_POLL_INTERVAL_MS = SECOND_MS;
const RESTART_TIMEOUT_MS = 2 * MINUTE_MS;

type RestoreOutcome = "reconnected" | "keyChanged" | "notRestarted";
export type RestoreState = RestoreOutcome | "restoring";

/** The last restore of each service, by id. A restore can outlast the screen that started it. */
export const restoreStatesAtom = atom<Record<string, RestoreState | undefined>>({});

const waitForRestart = async (
	connection: ReadConnection,
	previousStartTime: string,
): Promise<RestoreOutcome> => {
	const deadline = Date.now() + RESTART_TIMEOUT_MS;
	while (Date.now() < deadline) {
		await waitForDelay(RESTART_POLL_INTERVAL_MS);
		try {
			// The old process keeps answering for a moment after it accepts the restart.
			if ((await fetchManagerStartTime(connection)) !== previousStartTime) {
				return "reconnected";
			}
		} catch (error) {
			// A backup includes the configuration file, which holds the API key.
			if (hasErrorKind(error, "authentication")) {
				return "keyChanged";
			}
		}
	}
	return "notRestarted";
};

/** Restores a Radarr or Sonarr backup, restarts the manager and waits for it to answer again. */
export const restoreBackupAndReconnect = async (
	runtime: Runtime,
	serviceId: string,
	backupId: number,
): Promise<ServiceError | null> => {
	const setState = (state: RestoreState | undefined): void =>
		runtime.store.set(restoreStatesAtom, (states) => ({ ...states, [serviceId]: state }));
	setState("restoring");
	const error = await runCommand(runtime, {
		serviceId,
		send: async (connection) => {
			const startTime = await fetchManagerStartTime(connection);
			await restoreManagerBackup(connection, backupId);
			setState(await waitForRestart(connection, startTime));
		},
	});
	// The restored database may differ in everything that is cached.
	void invalidateQueries(runtime, serviceId);
	if (error) {
		setState(undefined);
	}
	return error;
};
