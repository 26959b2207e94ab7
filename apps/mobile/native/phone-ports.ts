import { createDevicePorts } from "@reelhand/device/ports";
import type { AppPorts } from "../src/ports";
import { scheduleBackgroundTask } from "./background-task";
import { deviceFiles } from "./files";
import { offerShortcuts } from "./launcher-shortcuts";
import { derivePbkdf2Key } from "./pbkdf2";

/** The ports that iOS and Android share. No billing and no push are handed in. */
export const createPhonePorts = (): Omit<AppPorts, "publishSnapshot"> => ({
	...createDevicePorts(),
	pbkdf2: derivePbkdf2Key,
	files: deviceFiles,
	scheduleBackgroundTask,
	offerShortcuts,
});
