import { readdirSync } from "node:fs";
import { join } from "node:path";
import type { ReadConnection } from "@reelhand/api/http/connection";
import { fetchCalendarMonth } from "@reelhand/api/manager/calendar";
import { fetchEpisodes } from "@reelhand/api/manager/episodes";
import { fetchManagerHistory, fetchTitleHistory } from "@reelhand/api/manager/history";
import { fetchLibrary, fetchTitleCopy } from "@reelhand/api/manager/library";
import { fetchMovieCharts, lookUpTitles } from "@reelhand/api/manager/lookup";
import { fetchImportCandidates } from "@reelhand/api/manager/manual-import";
import { fetchManagerOptions, fetchTags } from "@reelhand/api/manager/options";
import { fetchManagerQueue } from "@reelhand/api/manager/queue";
import { fetchReleases } from "@reelhand/api/manager/releases";
import { fetchHealthChecks, fetchManagerVersion } from "@reelhand/api/manager/system";
import { fetchDownloaderHistory } from "@reelhand/api/sabnzbd/history";
import { sendDownloaderOperation } from "@reelhand/api/sabnzbd/operations";
import { fetchDownloaderQueue, fetchWarnings } from "@reelhand/api/sabnzbd/queue";
import { deduplicateBy } from "@reelhand/models/collections";
import { resolveJobStates } from "@reelhand/models/downloader";
import { isDownloadBlocked, joinDownloads } from "@reelhand/models/downloads";
import { describe, expect, it } from "vitest";
import type { FakeServiceName } from "../../dev/logins";
import { REPLIES_DIRECTORY, readRecording } from "../support/environment";
import { carriesApiKey, overrideResponse } from "../support/requests";
import { connectTo } from "../support/test-device";
import { startTestStack } from "../support/test-servers";

const readJsonRecording = (name: string) => JSON.parse(readRecording(`${name}.json`));

/** Returns a connection whose authenticated requests all receive `body`. */
const connectWithResponse = async (serviceName: FakeServiceName, body: unknown) => {
	const server = (await startTestStack())[serviceName];
	overrideResponse(server, carriesApiKey, body);
	return connectTo(serviceName, server.url);
};

type ListReader = (connection: ReadConnection) => Promise<unknown[]>;

const LIST_READERS: [fileNames: string[], readList: ListReader][] = [
	[["radarr/movie", "sonarr/series"], async (connection) => (await fetchLibrary(connection)).items],
	[
		["radarr/movie-lookup", "sonarr/series-lookup"],
		(connection) => lookUpTitles(connection, "term"),
	],
	[
		["radarr/queue", "sonarr/queue"],
		async (connection) => (await fetchManagerQueue(connection)).items,
	],
	[
		["radarr/history", "sonarr/history", "sonarr/history-episode"],
		async (connection) => (await fetchManagerHistory(connection, 1)).events,
	],
	[["radarr/history-movie"], (connection) => fetchTitleHistory(connection, 1)],
	[
		["radarr/release", "sonarr/release"],
		(connection) => fetchReleases(connection, { type: "title", remoteId: 1 }),
	],
	[["radarr/manualimport"], (connection) => fetchImportCandidates(connection, "id")],
	[
		["radarr/qualityprofile"],
		async (connection) => (await fetchManagerOptions(connection)).qualityProfiles,
	],
	[
		["radarr/rootfolder"],
		async (connection) => (await fetchManagerOptions(connection)).rootFolders,
	],
	[["radarr/tag"], fetchTags],
	[["radarr/health"], fetchHealthChecks],
	[["sonarr/episode"], async (connection) => (await fetchEpisodes(connection, 1, 1)).items],
	[
		["sonarr/calendar"],
		async (connection) => (await fetchCalendarMonth(connection, "2024-05")).items,
	],
];

describe.runIf(REPLIES_DIRECTORY)("recorded Radarr and Sonarr replies", () => {
	it.each(
		LIST_READERS.flatMap(([fileNames, readList]) =>
			fileNames.map((fileName) => ({ fileName, readList })),
		),
	)("reads every row of $fileName", async ({ fileName, readList }) => {
		const body = readJsonRecording(fileName);
		const connection = await connectWithResponse(
			fileName.startsWith("radarr") ? "radarr" : "sonarr",
			body,
		);
		// One recorded queue repeats a row.
		const rows = deduplicateBy<{ id?: number }, unknown>(
			body.records ?? body,
			(row) => row.id ?? row,
		);
		expect(await readList(connection)).toHaveLength(rows.length);
	});

	it.each([
		["radarr", "5.2.6"],
		["sonarr", "3.0.6"],
	] as const)("reads the version of %s", async (product, expectedVersion) => {
		expect(
			await fetchManagerVersion(
				await connectWithResponse(product, readJsonRecording(`${product}/system-status`)),
			),
		).toContain(expectedVersion);
	});

	it("maps a movie's file, rating and dates", async () => {
		const connection = await connectWithResponse("radarr", readJsonRecording("radarr/movie"));
		expect(await fetchTitleCopy(connection, 346_698)).toMatchObject({
			item: { name: "Barbie", year: 2023, fileCount: 1, ratingValue: 6.9 },
			file: { quality: "WEBDL-2160p", sizeBytes: 21_304_687_315 },
			title: {
				runtimeMinutes: 114,
				releaseDates: [{ day: "2023-07-19" }, { day: "2023-09-12" }, { day: "2023-10-17" }],
			},
		});
	});

	it("maps a series' episode counts and seasons", async () => {
		const connection = await connectWithResponse("sonarr", readJsonRecording("sonarr/series"));
		expect(await fetchTitleCopy(connection, 351_291)).toMatchObject({
			item: { fileCount: 25, expectedFileCount: 25 },
			title: { seasonCount: 3, studio: "Sky Max" },
		});
	});

	it("skips no movie of the calendar", async () => {
		const body = readJsonRecording("radarr/calendar");
		const { items } = await fetchCalendarMonth(
			await connectWithResponse("radarr", body),
			"2024-05",
		);
		expect(new Set(items.map((entry) => entry.title.externalId)).size).toBe(body.length);
	});

	it("finds no charts in the import list of an old Radarr", async () => {
		expect(
			await fetchMovieCharts(
				await connectWithResponse("radarr", readJsonRecording("radarr/importlist-movie")),
			),
		).toEqual({ popular: [], trending: [] });
	});

	it("gives a reason for every blocked download", async () => {
		const queue = await fetchManagerQueue(
			await connectWithResponse("sonarr", readJsonRecording("sonarr/queue")),
		);
		const messageCounts = joinDownloads([], [queue])
			.filter(isDownloadBlocked)
			.map((download) => download.messages.length);
		expect(messageCounts.length).toBeGreaterThan(0);
		expect(messageCounts).not.toContain(0);
	});
});

describe.runIf(REPLIES_DIRECTORY)("recorded SABnzbd replies", () => {
	const connectToRecordings = async (selectRecording: (form: URLSearchParams) => string) => {
		const { sabnzbd } = await startTestStack();
		sabnzbd.faults.intercept = (request) => {
			const { status, body } = readJsonRecording(
				`sabnzbd/${carriesApiKey(request) ? selectRecording(new URLSearchParams(request.body)) : "version-no-key"}`,
			);
			return typeof body === "string"
				? new Response(body, { status })
				: Response.json(body, { status });
		};
		return connectTo("sabnzbd", sabnzbd.url);
	};
	const readQueue = async (getName: (form: URLSearchParams) => string) =>
		fetchDownloaderQueue(
			await connectToRecordings((form) =>
				form.get("mode") === "history" ? "history" : getName(form),
			),
		);

	it("reads every slot of each single-page queue", async () => {
		const names = readdirSync(join(REPLIES_DIRECTORY, "sabnzbd"))
			.filter((name) => /^queue-(?!250)/.test(name))
			.map((name) => name.replace(".json", ""));
		for (const name of names) {
			expect((await readQueue(() => name)).items, name).toHaveLength(
				readJsonRecording(`sabnzbd/${name}`).body.queue.noofslots,
			);
		}
	});

	it("reads all three pages of a queue of 250", async () => {
		expect(
			(await readQueue((form) => `queue-250-page${Number(form.get("start")) / 100 + 1}`)).items,
		).toHaveLength(250);
	});

	it.each([
		["queue-running", ["downloading", "queued", "queued"]],
		["queue-paused", ["paused", "paused", "paused"]],
		["queue-paused-with-forced", ["downloading", "paused", "paused"]],
		["queue-just-resumed", ["downloading", "paused", "queued"]],
	])("derives the job states of %s", async (name, expectedStates) => {
		expect(resolveJobStates(await readQueue(() => name)).map(({ state }) => state)).toEqual(
			expectedStates,
		);
	});

	it("drops the URL from the name of a job that is being fetched", async () => {
		expect((await readQueue(() => "queue-grabbing")).items.at(-1)).toMatchObject({
			reportedState: "fetching",
			name: "Trying to fetch NZB from 127.0.0.1",
		});
	});

	it.each([
		["history", 12],
		["history-empty", 0],
		["history-failed-only", 1],
	])("reads %s", async (name, expectedCount) => {
		expect(
			(await fetchDownloaderHistory(await connectToRecordings(() => name), 1)).events,
		).toHaveLength(expectedCount);
	});

	it("reads warnings as plain text", async () => {
		const warnings = await fetchWarnings(await connectToRecordings(() => "warnings"));
		expect(warnings.at(-1)?.text).toMatch(/^Your UNRAR version.*higher\.$/);
	});

	it.each([
		"pause",
		"resume",
		"pause-timed",
		"speedlimit-absolute",
		"item-pause",
		"item-resume",
		"item-delete",
		"priority-force",
		"move",
		"change-cat",
		"retry",
		"addurl",
		"addfile",
	])("takes %s as a success", async (name) => {
		await expect(
			sendDownloaderOperation(await connectToRecordings(() => name), { type: "pauseAll" }),
		).resolves.toBeUndefined();
	});

	it.each([
		["wrong-key", "authentication"],
		["missing-key", "authentication"],
		["nzb-key-on-queue", "authentication"],
		["host-refused", "hostnameRejected"],
		["access-denied", "externalAccessDenied"],
		["wrong-url-base", "htmlResponse"],
		["item-delete-unknown", "notFound"],
		["priority-unknown", "notFound"],
		["retry-unknown", "rejected"],
	])("takes %s as %s", async (name, kind) => {
		await expect(
			sendDownloaderOperation(await connectToRecordings(() => name), { type: "pauseAll" }),
		).rejects.toMatchObject({ kind });
	});
});
