import type { Alert, Snapshot } from "./snapshot";

export type PushMessage = Pick<Alert, "title" | "body" | "path"> & {
	/** True if the user tapped the notification, false if it has just arrived. */
	wasTapped: boolean;
};

export type Push = {
	register: () => Promise<void>;
	/** Returns a function that removes `listener`. */
	onMessage: (listener: (message: PushMessage) => void) => () => void;
};

/** Passes each JSON request from the watch to `handleRequest` and sends back its result. */
export type WatchLink = (handleRequest: (requestJson: string) => Promise<string>) => void;

export type CompanionPorts = {
	publishSnapshot: (snapshot: Snapshot) => void;
	/** Asks the system to call `runTask` periodically, also while the app is closed. */
	scheduleBackgroundTask: (runTask: () => Promise<void>, minIntervalMs: number) => void;

	listenToWatch?: WatchLink;
};
