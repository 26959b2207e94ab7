import { MINUTE_MS } from "@reelhand/models/units";
import type { Runtime } from "@reelhand/state/runtime";
import { getSettings } from "@reelhand/state/settings/store";
import { createTypeGuard } from "@reelhand/state/storage/mirrored-value";
import {
	defineStoredValue,
	readStoredValue,
	writeStoredValue,
} from "@reelhand/state/storage/stored-value";
import * as yup from "yup";
import { buildSnapshot, refreshSnapshotSources } from "./build-snapshot";
import type { CompanionPorts } from "./ports";

export const BACKGROUND_REFRESH_INTERVAL_MS = 30 * MINUTE_MS;

const storedRefreshTime = defineStoredValue(
	"background-refreshed-at",
	createTypeGuard(yup.number().required()),
	0,
);

/** Refreshes the snapshot's sources and publishes it, at most once in 30 minutes however often it is called. */
export const runBackgroundRefresh = async (
	runtime: Runtime,
	publishSnapshot: CompanionPorts["publishSnapshot"],
	now: number,
): Promise<void> => {
	// The absolute difference keeps refreshes going after the clock is set back.
	const isDue =
		Math.abs(now - readStoredValue(runtime, storedRefreshTime)) >= BACKGROUND_REFRESH_INTERVAL_MS;
	if (!isDue || getSettings(runtime).services.length === 0) {
		return;
	}
	writeStoredValue(runtime, storedRefreshTime, now);
	await refreshSnapshotSources(runtime, now);
	publishSnapshot(buildSnapshot(runtime, now));
};
