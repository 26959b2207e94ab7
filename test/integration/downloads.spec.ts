import { getDownloadPercent } from "@reelhand/models/downloads";
import { MINUTE_MS } from "@reelhand/models/units";
import { runCommand } from "@reelhand/state/command";
import { createRemoveDownloadCommands } from "@reelhand/state/downloads/commands";
import {
	createDownloaderQueueQuery,
	createDownloadsQuery,
	createHistoryQuery,
} from "@reelhand/state/downloads/queries";
import { readCompositeQuery, refreshQueries } from "@reelhand/state/query/cache-access";
import { getPollIntervalMs } from "@reelhand/state/query/hooks";
import { describe, expect, it } from "vitest";
import { createFakeRelease, startFakeDownload } from "../../dev/servers/manager/downloads";
import { requireItem } from "../../dev/servers/random";
import type { FakeStack } from "../../dev/servers/stack";
import { listWrites } from "../support/requests";
import { refetchQuery } from "../support/test-device";
import { startConnectedDevice } from "../support/test-servers";

const startWithDownloads = async () => {
	const device = await startConnectedDevice("radarr", "sonarr", "sabnzbd");
	const query = createDownloadsQuery(Object.values(device.services));
	const loadDownloads = async () => {
		await Promise.allSettled(query.queries.map((part) => refetchQuery(device.runtime, part)));
		return readCompositeQuery(device.runtime, query).items;
	};
	const findDownload = async (name: string) =>
		(await loadDownloads()).find((download) => download.title?.name === name);
	return { ...device, loadDownloads, findDownload };
};

describe("the joined queue", () => {
	it("lists each download once, the blocked one first", async () => {
		const { loadDownloads } = await startWithDownloads();
		expect(
			(await loadDownloads()).map((download) => [
				download.title?.name ?? download.name,
				download.state,
			]),
		).toEqual([
			["Velvet Static", "blocked"],
			["Low Tide Motel", "downloading"],
			["Blackwater Parish", "queued"],
			["Debian.13.DVD.Set", "queued"],
			["Northbound", "downloading"],
		]);
	});

	it("counts the size of a 20-episode pack once", async () => {
		const { stack, loadDownloads } = await startWithDownloads();
		const series = requireItem(stack.sonarr.state.findTitleByName("Skyward Pirates"));
		const release = createFakeRelease(series, series.episodes.slice(0, 20));
		startFakeDownload(stack.sonarr.state, release, {
			fixedStatus: { status: "queued", protocol: "torrent", remainingBytes: 1 },
		});
		const packs = (await loadDownloads()).filter((download) => download.name === release.name);
		expect(packs.map(({ sizeBytes, episodes }) => [sizeBytes, episodes.length])).toEqual([
			[release.sizeBytes, 20],
		]);
	});

	it.each([
		["Repairing", "repairing"],
		["Extracting", "unpacking"],
	])("shows SABnzbd's %s stage", async (status, expectedState) => {
		const { stack, findDownload } = await startWithDownloads();
		stack.sabnzbd.state.moveToHistory(stack.sabnzbd.state.jobs[0], status, Date.now() + MINUTE_MS);
		expect((await findDownload("Low Tide Motel"))?.state).toBe(expectedState);
	});

	it("gives a download of size 0 a progress of 0", async () => {
		const { stack, loadDownloads } = await startWithDownloads();
		const job = stack.sabnzbd.state.addJob({
			name: "Empty",
			category: "*",
			sizeBytes: 0,
			isPaused: true,
		});
		expect(
			(await loadDownloads()).filter(({ key }) => key === job.id).map(getDownloadPercent),
		).toEqual([0]);
	});

	it("keeps the other servers' downloads while one is down", async () => {
		const { stack, loadDownloads } = await startWithDownloads();
		stack.radarr.faults.isDown = true;
		expect(await loadDownloads()).toHaveLength(3);
	});

	it.each([false, true])(
		"removes a download from both servers with deleteData %s",
		async (deleteData) => {
			const { runtime, stack, findDownload, loadDownloads } = await startWithDownloads();
			const download = requireItem(await findDownload("Low Tide Motel"));
			await Promise.all(
				createRemoveDownloadCommands(download, { deleteData, blocklist: false }).map((command) =>
					runCommand(runtime, command),
				),
			);
			expect(listWrites(stack.radarr)[0].url.searchParams.get("removeFromClient")).toBe(
				String(deleteData),
			);
			expect((await loadDownloads()).map(({ key }) => key)).not.toContain(download.key);
		},
	);
});

describe("history", () => {
	it("only appends when more pages load", async () => {
		const { runtime, services } = await startWithDownloads();
		const loadEvents = async (pageCount: number) => {
			const query = createHistoryQuery(Object.values(services), pageCount);
			await refreshQueries(runtime, query.queries);
			return readCompositeQuery(runtime, query).events;
		};
		const firstEvents = await loadEvents(1);
		const allEvents = await loadEvents(2);
		expect(allEvents.length).toBeGreaterThan(firstEvents.length);
		expect(allEvents.slice(0, firstEvents.length)).toEqual(firstEvents);
	});
});

describe("polling", () => {
	const measureIntervals = async (breakServer: (stack: FakeStack) => void) => {
		const { runtime, stack, services } = await startWithDownloads();
		const query = createDownloaderQueueQuery(services.sabnzbd.id);
		breakServer(stack);
		const intervals = [];
		for (let attempt = 0; attempt < 6; attempt++) {
			await refetchQuery(runtime, query).catch(() => {});
			intervals.push(getPollIntervalMs(runtime, query, 5000));
		}
		return intervals;
	};

	it("backs off up to a minute while a server is down", async () => {
		expect(
			await measureIntervals((stack) => {
				stack.sabnzbd.faults.isDown = true;
			}),
		).toEqual([5000, 10_000, 20_000, 40_000, 60_000, 60_000]);
	});

	it("stops after a refused key", async () => {
		expect(
			(
				await measureIntervals((stack) => {
					stack.sabnzbd.state.apiKey = "changed";
				})
			)[0],
		).toBe(false);
	});
});
