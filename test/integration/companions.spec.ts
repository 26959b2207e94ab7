import { runBackgroundRefresh } from "@reelhand/companion/background-refresh";
import { buildSnapshot, refreshSnapshotSources } from "@reelhand/companion/build-snapshot";
import { handleWatchRequest } from "@reelhand/companion/watch/handler";
import {
	WATCH_PROTOCOL_VERSION,
	type WatchRequest,
	type WatchResponse,
} from "@reelhand/companion/watch/protocol";
import { HOUR_MS, MINUTE_MS } from "@reelhand/models/units";
import { createRuntime } from "@reelhand/state/create-runtime";
import type { Runtime } from "@reelhand/state/runtime";
import { getSettings } from "@reelhand/state/settings/store";
import { describe, expect, it, vi } from "vitest";
import { FAKE_SERVICE_NAMES } from "../../dev/logins";
import { createLocalPush } from "../../dev/ports/local-push";
import { listWrites } from "../support/requests";
import { createMemoryStore, createTestDevice, setUnlocked } from "../support/test-device";
import { startConnectedDevice } from "../support/test-servers";

const sendWatchRequest = async (
	runtime: Runtime,
	request: Partial<WatchRequest>,
): Promise<WatchResponse> =>
	JSON.parse(
		await handleWatchRequest(
			runtime,
			JSON.stringify({ version: WATCH_PROTOCOL_VERSION, ...request }),
		),
	);

describe("background refresh", () => {
	it("runs at most once in 30 minutes, across relaunches", async () => {
		const { ports } = await startConnectedDevice("sabnzbd");
		const startTime = Date.now();
		const publishedMinutes: number[] = [];
		for (const minute of [0, 1, 29, 30, 59, 61]) {
			await runBackgroundRefresh(
				createRuntime(ports),
				() => publishedMinutes.push(minute),
				startTime + minute * MINUTE_MS,
			);
		}
		expect(publishedMinutes).toEqual([0, 30, 61]);
	});

	it("publishes no secret and no address", async () => {
		const { runtime } = await startConnectedDevice(...FAKE_SERVICE_NAMES);
		const publishSnapshot = vi.fn();
		await runBackgroundRefresh(runtime, publishSnapshot, Date.now());
		const json = JSON.stringify(publishSnapshot.mock.calls);
		expect(json).toContain("Low Tide Motel");
		expect(json).not.toMatch(/dev\w+0000|127\.0\.0\.1/);
	});

	it("does not word an unreachable downloader as an empty queue", async () => {
		const { runtime, stack } = await startConnectedDevice("sabnzbd");
		stack.sabnzbd.faults.isDown = true;
		await refreshSnapshotSources(runtime, Date.now());
		expect(buildSnapshot(runtime, Date.now()).voice.answers[0]).toEqual({
			intent: "downloads",
			sentence: "I haven't been able to reach your servers.",
		});
	});
});

describe("local push", () => {
	it("raises a finished download, a failed download and a problem once each", async () => {
		const { ports, stack, cacheStore } = await startConnectedDevice("sabnzbd");
		const titles: string[] = [];
		const push = createLocalPush(createMemoryStore(), (alert) => titles.push(alert.title));
		await push.register();
		const refreshAfterHours = (hours: number) => {
			cacheStore.values.clear();
			return runBackgroundRefresh(
				createRuntime(ports),
				push.raiseNewAlerts,
				Date.now() + hours * HOUR_MS,
			);
		};
		const sabnzbd = stack.sabnzbd.state;
		await refreshAfterHours(0);
		sabnzbd.moveToHistory(sabnzbd.jobs[0], "Completed");
		sabnzbd.moveToHistory(sabnzbd.jobs[0], "Failed");
		sabnzbd.warnings.push({ text: "Disk full", loggedAt: Date.now() });
		await refreshAfterHours(1);
		await refreshAfterHours(2);
		expect(titles.sort()).toEqual([
			"Download failed",
			"Download finished",
			"SABnzbd has a warning",
		]);
	});
});

describe("the watch protocol", () => {
	it("does not add on the free tier", async () => {
		const { runtime, stack } = await startConnectedDevice("radarr");
		setUnlocked(runtime, false);
		const response = await sendWatchRequest(runtime, {
			type: "add",
			presetId: getSettings(runtime).presets[0].id,
			externalId: 603,
		});
		expect(response.message).toBe("Unlock Reelhand to make changes.");
		expect(listWrites(stack.radarr)).toEqual([]);
	});

	it("offers no preset for a title in the library", async () => {
		const { runtime } = await startConnectedDevice("radarr");
		const { matches } = await sendWatchRequest(runtime, { type: "search", term: "cafe zero" });
		expect(matches).toMatchObject([{ title: "Café Zéro", presets: [] }]);
	});

	it.each(['{"version":2,"type":"overview"}', '{"version":1,"type":"delete"}', "not json"])(
		"answers %s with a request to update",
		async (requestJson) => {
			expect(await handleWatchRequest(createTestDevice().runtime, requestJson)).toContain(
				"Update Reelhand",
			);
		},
	);
});
