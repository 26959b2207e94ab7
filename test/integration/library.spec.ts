import { setSeasonMonitored } from "@reelhand/api/manager/episodes";
import type { AddOptions } from "@reelhand/models/add-options";
import { runCommand } from "@reelhand/state/command";
import { createRuntime } from "@reelhand/state/create-runtime";
import { createSearchQuery } from "@reelhand/state/discover/search";
import { createManagerQueueQuery } from "@reelhand/state/downloads/queries";
import {
	createAddCommand,
	createDeleteCommands,
	createEditCommands,
} from "@reelhand/state/library/commands";
import { createLibraryQuery } from "@reelhand/state/library/queries";
import { fetchServiceQuery, getQueryState } from "@reelhand/state/query/cache-access";
import { findServiceHealth, storedHealth } from "@reelhand/state/services/health";
import { readStoredValue } from "@reelhand/state/storage/stored-value";
import { createCopyQuery, createReleasesQuery } from "@reelhand/state/titles/queries";
import { describe, expect, it } from "vitest";
import { dropConnection } from "../../dev/servers/fake-server";
import { importFakeDownload } from "../../dev/servers/manager/downloads";
import { createLibraryResource } from "../../dev/servers/manager/title-resources";
import { requireItem } from "../../dev/servers/random";
import type { FakeStack } from "../../dev/servers/stack";
import { createAddOptions } from "../support/client-calls";
import {
	carriesApiKey,
	holdRequests,
	isLibraryRequest,
	isWriteRequest,
	listWrites,
	overrideResponse,
} from "../support/requests";
import { connectTo, refetchQuery, setUnlocked } from "../support/test-device";
import { startConnectedDevice, startTestStack } from "../support/test-servers";

const startWithLibrary = async () => {
	const device = await startConnectedDevice("radarr", "radarr4k");
	const query = createLibraryQuery(device.services.radarr.id, "movie");
	const { items } = await fetchServiceQuery(device.runtime, query);
	const getItems = (runtime = device.runtime) => getQueryState(runtime, query).data?.items ?? [];
	const getStatus = () =>
		findServiceHealth(readStoredValue(device.runtime, storedHealth), query.serviceId).status;
	return { ...device, radarr: device.stack.radarr, query, items, getItems, getStatus };
};

describe("reading a library", () => {
	it("restores it after a relaunch without a request", async () => {
		const { ports, radarr, items, getItems } = await startWithLibrary();
		radarr.requests.length = 0;
		expect(getItems(createRuntime(ports))).toEqual(items);
		expect(radarr.requests).toEqual([]);
	});

	it("keeps rows with missing, null and unknown values, and counts unusable rows", async () => {
		const { runtime, radarr, query } = await startWithLibrary();
		overrideResponse(radarr, isLibraryRequest, [
			{ id: 1, tmdbId: 1, title: "Bare" },
			{
				id: 2,
				tmdbId: 2,
				title: "Odd",
				year: null,
				status: "rumoured",
				ratings: null,
				tags: "none",
			},
			{ id: 3 },
			null,
		]);
		expect(await refetchQuery(runtime, query)).toMatchObject({
			items: [{ name: "Bare" }, { name: "Odd" }],
			skippedCount: 2,
		});
	});

	it("drops a title that was removed on the server", async () => {
		const { runtime, radarr, query, items, getItems } = await startWithLibrary();
		radarr.state.removeTitle(items[0].remoteId);
		await refetchQuery(runtime, query);
		expect(getItems()).toEqual(items.slice(1));
	});

	it("drops a removed title when its Details refresh", async () => {
		const { runtime, radarr, items, getItems } = await startWithLibrary();
		radarr.state.removeTitle(items[0].remoteId);
		await refetchQuery(runtime, createCopyQuery(items[0].serviceId, items[0]));
		expect(getItems()).toEqual(items.slice(1));
	});

	it("keeps the saved library and stays online if the download is cut", async () => {
		const { runtime, ports, radarr, query, items, getItems, getStatus } = await startWithLibrary();
		radarr.faults.intercept = (request, context) =>
			isLibraryRequest(request) ? dropConnection(context) : undefined;
		await expect(refetchQuery(runtime, query)).rejects.toMatchObject({ kind: "interrupted" });
		expect(getItems(createRuntime(ports))).toEqual(items);
		expect(getStatus()).toBe("online");
	});

	it("stays online if a proxy gives up on a slow call", async () => {
		const { runtime, radarr, query, getStatus } = await startWithLibrary();
		radarr.faults.intercept = () => new Response("<html>Gateway Time-out</html>", { status: 504 });
		await expect(
			refetchQuery(runtime, createReleasesQuery(query.serviceId, { type: "title", remoteId: 1 })),
		).rejects.toMatchObject({ kind: "longTimeout" });
		expect(getStatus()).toBe("online");
	});

	it("shows a title's file once its download has left the queue", async () => {
		const { runtime, radarr, query, getItems } = await startWithLibrary();
		await refetchQuery(runtime, createManagerQueueQuery(query.serviceId));
		importFakeDownload(radarr.state, radarr.state.downloads[0]);
		await refetchQuery(runtime, createManagerQueueQuery(query.serviceId));
		await expect
			.poll(() => getItems().find(({ name }) => name === "Low Tide Motel")?.fileCount)
			.toBe(1);
	});

	it("stays online if only the metadata service fails", async () => {
		const { runtime, radarr, query, getStatus } = await startWithLibrary();
		overrideResponse(radarr, carriesApiKey, { message: "Search failed" }, 503);
		await expect(
			refetchQuery(runtime, createSearchQuery(query.serviceId, "salt")),
		).rejects.toMatchObject({ kind: "serverError" });
		expect(getStatus()).toBe("online");
	});
});

describe("changing a library", () => {
	const createFirstAddCommand = (
		radarr: FakeStack["radarr"],
		serviceId: string,
		changes: Partial<AddOptions> = {},
	) =>
		createAddCommand(serviceId, radarr.state.catalog[0], {
			...createAddOptions(radarr.state),
			...changes,
		});

	it("sends nothing on the free tier", async () => {
		const { runtime, radarr, query } = await startWithLibrary();
		setUnlocked(runtime, false);
		expect(await runCommand(runtime, createFirstAddCommand(radarr, query.serviceId))).toMatchObject(
			{ kind: "locked" },
		);
		expect(listWrites(radarr)).toEqual([]);
	});

	it("sends nothing without a network link", async () => {
		const { runtime, radarr, query, setOnline } = await startWithLibrary();
		setOnline(false);
		expect(await runCommand(runtime, createFirstAddCommand(radarr, query.serviceId))).toMatchObject(
			{ kind: "noNetwork" },
		);
		expect(listWrites(radarr)).toEqual([]);
	});

	it("adds a title without downloading the library again", async () => {
		const { runtime, ports, radarr, query, getItems } = await startWithLibrary();
		await runCommand(runtime, createFirstAddCommand(radarr, query.serviceId));
		expect(getItems(createRuntime(ports)).at(-1)?.name).toBe("The Salt Meridian");
		expect(radarr.requests.filter(isLibraryRequest)).toHaveLength(1);
	});

	it.each([400, 409])("reports a duplicate add answered with %i", async (status) => {
		const { runtime, radarr, query } = await startWithLibrary();
		radarr.state.faults.answersDuplicateWith409 = status === 409;
		await runCommand(runtime, createFirstAddCommand(radarr, query.serviceId));
		expect(await runCommand(runtime, createFirstAddCommand(radarr, query.serviceId))).toMatchObject(
			{ kind: "duplicate" },
		);
	});

	it("reports a profile that no longer exists", async () => {
		const { runtime, radarr, query } = await startWithLibrary();
		expect(
			await runCommand(
				runtime,
				createFirstAddCommand(radarr, query.serviceId, { qualityProfileId: 99 }),
			),
		).toMatchObject({ kind: "staleOptions" });
	});

	it("confirms an add whose response was lost, without resending it", async () => {
		const { runtime, radarr, query } = await startWithLibrary();
		radarr.faults.intercept = (request, context) => {
			if (!isWriteRequest(request)) {
				return undefined;
			}
			radarr.state.addTitle(radarr.state.catalog[0], {});
			return dropConnection(context);
		};
		expect(await runCommand(runtime, createFirstAddCommand(radarr, query.serviceId))).toBeNull();
		expect(listWrites(radarr)).toHaveLength(1);
	});

	it("shows an edit before the server answers", async () => {
		const { runtime, radarr, items, getItems } = await startWithLibrary();
		holdRequests(radarr, isWriteRequest);
		void runCommand(runtime, createEditCommands([items[0]], { monitored: false })[0]);
		expect(getItems()[0].monitored).toBe(false);
	});

	it("rolls back a failed edit and keeps a concurrent one", async () => {
		const { runtime, radarr, items, getItems } = await startWithLibrary();
		overrideResponse(
			radarr,
			({ body }) => body.includes(`[${items[0].remoteId}]`),
			{ message: "database is locked" },
			500,
		);
		await Promise.all(
			[items[0], items[1]].map((item) =>
				runCommand(runtime, createEditCommands([item], { monitored: false })[0]),
			),
		);
		expect(
			getItems()
				.slice(0, 2)
				.map((item) => item.monitored),
		).toEqual([true, false]);
	});

	it("keeps a write that overtakes a refresh in flight", async () => {
		const { runtime, radarr, query, items, getItems } = await startWithLibrary();
		const outdatedLibrary = [...radarr.state.titles.values()].map((title) =>
			createLibraryResource(radarr.state, title),
		);
		radarr.faults.intercept = async (request) => {
			if (!isLibraryRequest(request)) {
				return undefined;
			}
			await runCommand(runtime, createDeleteCommands([items[0]], false)[0]);
			return Response.json(outdatedLibrary);
		};
		await refetchQuery(runtime, query);
		expect(getItems()).toEqual(items.slice(1));
	});

	it("removes the saved Details of every title in a bulk delete", async () => {
		const { runtime, ports, items } = await startWithLibrary();
		const copyQuery = createCopyQuery(items[1].serviceId, items[1]);
		await fetchServiceQuery(runtime, copyQuery);
		await runCommand(runtime, createDeleteCommands(items.slice(0, 3), false)[0]);
		expect(getQueryState(createRuntime(ports), copyQuery).data).toBeNull();
	});

	it("keeps two servers' movies with id 1 apart", async () => {
		const { runtime, stack, services, items, getItems } = await startWithLibrary();
		const [otherItem] = (
			await fetchServiceQuery(runtime, createLibraryQuery(services.radarr4k.id, "movie"))
		).items;
		expect([items[0].remoteId, otherItem.remoteId]).toEqual([1, 1]);
		await runCommand(runtime, createDeleteCommands([otherItem], false)[0]);
		expect(getItems()).toEqual(items);
		expect([stack.radarr.state.titles.has(1), stack.radarr4k.state.titles.has(1)]).toEqual([
			true,
			false,
		]);
	});

	it("keeps both of two concurrent season changes, and the series' other settings", async () => {
		const { sonarr } = await startTestStack();
		const series = requireItem(sonarr.state.titles.get(1));
		series.tags = [2];
		const connection = connectTo("sonarr", sonarr.url);
		await Promise.all(
			[1, 2].map((seasonNumber) => setSeasonMonitored(connection, 1, seasonNumber, false)),
		);
		expect(series).toMatchObject({
			unmonitoredSeasons: new Set([1, 2]),
			tags: [2],
			seasonFolder: true,
			monitored: true,
		});
	});
});
