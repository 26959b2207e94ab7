import type { CompanionPorts, Push } from "@reelhand/companion/ports";
import type { Alert } from "@reelhand/companion/snapshot";
import { createWidgetContent } from "@reelhand/companion/widget";
import type { KeyValueStore } from "@reelhand/state/ports";
import { createLocalPush } from "./local-push";

/** Messages from public/companions.html, which plays the watch, the widget and the system scheduler. */
type CompanionMessage =
	{ type: "watchRequest"; id: number; json: string } | { type: "backgroundRefresh" };

const showBrowserNotification = ({ title, body }: Alert, onTap: () => void): void => {
	if (Notification.permission === "granted") {
		new Notification(title, { body }).addEventListener("click", onTap);
	}
};

export const createBrowserCompanions = (
	devStore: KeyValueStore,
): CompanionPorts & { push: Push } => {
	const channel = new BroadcastChannel("reelhand-companions");
	const push = createLocalPush(devStore, showBrowserNotification);
	let isBackgroundTaskRunning = false;
	return {
		push,
		publishSnapshot: (snapshot) => {
			devStore.write("widget", JSON.stringify(createWidgetContent(snapshot.upcoming, Date.now())));
			if (isBackgroundTaskRunning) {
				push.raiseNewAlerts(snapshot);
			}
		},
		scheduleBackgroundTask: (runTask, minIntervalMs) => {
			const runBackgroundTask = async (): Promise<void> => {
				isBackgroundTaskRunning = true;
				await runTask();
				isBackgroundTaskRunning = false;
			};
			setInterval(runBackgroundTask, minIntervalMs);
			channel.addEventListener(
				"message",
				({ data }: MessageEvent<CompanionMessage>) =>
					data.type === "backgroundRefresh" && runBackgroundTask(),
			);
		},
		listenToWatch: (handleRequest) =>
			channel.addEventListener("message", async ({ data }: MessageEvent<CompanionMessage>) => {
				if (data.type === "watchRequest") {
					channel.postMessage({
						type: "watchResponse",
						id: data.id,
						json: await handleRequest(data.json),
					});
				}
			}),
	};
};
