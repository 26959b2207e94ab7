import type { CompanionPorts } from "@reelhand/companion/ports";
import { MINUTE_MS } from "@reelhand/models/units";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "refresh-snapshot";

export const scheduleBackgroundTask: CompanionPorts["scheduleBackgroundTask"] = (
	runTask,
	minIntervalMs,
) => {
	defineTask(TASK_NAME, async () => {
		await runTask();
		return BackgroundTaskResult.Success;
	});
	void registerTaskAsync(TASK_NAME, { minimumInterval: minIntervalMs / MINUTE_MS });
};
