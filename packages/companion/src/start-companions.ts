import { SECOND_MS } from "@reelhand/models/units";
import { isForegroundAtom, type Runtime } from "@reelhand/state/runtime";
import { getSettingsAtom } from "@reelhand/state/settings/store";
import { BACKGROUND_REFRESH_INTERVAL_MS, runBackgroundRefresh } from "./background-refresh";
import { buildSnapshot } from "./build-snapshot";
import type { CompanionPorts } from "./ports";
import { handleWatchRequest } from "./watch/handler";

/** Collects the changes of several polls into one snapshot, and keeps the work away from launch. */
const PUBLISH_DELAY_MS = 10 * SECOND_MS;

/** Connects the widgets, voice and the watch to `runtime`. None of them needs an open screen. */
export const startCompanions = (runtime: Runtime, ports: CompanionPorts): void => {
	ports.scheduleBackgroundTask(
		() => runBackgroundRefresh(runtime, ports.publishSnapshot, Date.now()),
		BACKGROUND_REFRESH_INTERVAL_MS,
	);
	ports.listenToWatch?.((requestJson) => handleWatchRequest(runtime, requestJson));

	let publishTimer: ReturnType<typeof setTimeout> | undefined;
	const publishChanges = (): void => {
		clearTimeout(publishTimer);
		publishTimer = undefined;
		ports.publishSnapshot(buildSnapshot(runtime, Date.now()));
	};
	const schedulePublication = (): void => {
		publishTimer ??= setTimeout(publishChanges, PUBLISH_DELAY_MS);
	};
	// A widget needs a first snapshot even before a service is added.
	schedulePublication();
	runtime.queryClient.getQueryCache().subscribe((event) => {
		if (event.type === "updated" && event.action.type === "success") {
			schedulePublication();
		}
	});
	runtime.store.sub(getSettingsAtom(runtime), schedulePublication);
	runtime.store.sub(isForegroundAtom, () => {
		if (publishTimer !== undefined) {
			publishChanges();
		}
	});
};
