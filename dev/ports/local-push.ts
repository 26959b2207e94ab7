import type { Push, PushMessage } from "@reelhand/companion/ports";
import type { Alert, Snapshot } from "@reelhand/companion/snapshot";
import { parseJson } from "@reelhand/models/json";
import type { KeyValueStore } from "@reelhand/state/ports";

const SEEN_ALERTS_KEY = "seen-alerts";

type LocalPush = Push & { raiseNewAlerts: (snapshot: Snapshot) => void };

/** Raises each of a snapshot's alerts once. Downloads in the first snapshot are old and are skipped. */
export const createLocalPush = (
	store: KeyValueStore,
	showNotification: (alert: Alert, onTap: () => void) => void,
): LocalPush => {
	const listeners = new Set<(message: PushMessage) => void>();
	let isRegistered = false;
	const emitMessage = (alert: Alert, wasTapped: boolean): void => {
		for (const listener of listeners) {
			listener({ ...alert, wasTapped });
		}
	};
	return {
		register: async () => {
			isRegistered = true;
		},
		onMessage: (listener) => {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
		raiseNewAlerts: ({ alerts }) => {
			if (!isRegistered) {
				return;
			}
			const seenIds = parseJson(store.read(SEEN_ALERTS_KEY) ?? "");
			store.write(SEEN_ALERTS_KEY, JSON.stringify(alerts.map(({ id }) => id)));
			const newAlerts = alerts.filter(({ id, kind }) =>
				Array.isArray(seenIds) ? !seenIds.includes(id) : kind === "problem",
			);
			for (const alert of newAlerts) {
				emitMessage(alert, false);
				showNotification(alert, () => emitMessage(alert, true));
			}
		},
	};
};
