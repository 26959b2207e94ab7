import { randomUUID } from "node:crypto";
import type { WriteConnection } from "@reelhand/api/http/connection";
import { fetchDownloaderHistory } from "@reelhand/api/sabnzbd/history";
import { sendDownloaderOperation } from "@reelhand/api/sabnzbd/operations";
import {
	fetchCategories,
	fetchDownloaderQueue,
	fetchSabnzbdVersion,
	fetchWarnings,
} from "@reelhand/api/sabnzbd/queue";
import { type DownloaderOperation, resolveJobStates } from "@reelhand/models/downloader";
import { MEBIBYTE } from "@reelhand/models/units";
import { beforeEach, describe, expect, it } from "vitest";
import { SABNZBD_URL } from "../support/environment";
import { resetSabnzbd } from "../support/sabnzbd";
import { connectTo } from "../support/test-device";
import { startStubServer, startTestStack } from "../support/test-servers";
import { createNzb } from "../support/usenet";

const TARGETS = [
	{ name: "fake", isAvailable: true, getUrl: async () => (await startTestStack()).sabnzbd.url },
	{ name: "real", isAvailable: SABNZBD_URL !== "", getUrl: async () => SABNZBD_URL },
];

for (const target of TARGETS) {
	describe.runIf(target.isAvailable)(`${target.name} SABnzbd`, () => {
		let url: string;
		let connection: WriteConnection;

		const sendOperation = (operation: DownloaderOperation) =>
			sendDownloaderOperation(connection, operation);
		const getQueue = () => fetchDownloaderQueue(connection);
		const getJobNames = async () => (await getQueue()).items.map((job) => job.name);
		const getJobStates = async () => resolveJobStates(await getQueue()).map(({ state }) => state);
		const findHistoryEvent = async (name: string) =>
			(await fetchDownloaderHistory(connection, 1)).events.find((event) => event.name === name);
		const addJob = async (name: string, options?: Parameters<typeof createNzb>[1]) => {
			await sendOperation({ type: "addFile", file: createNzb(name, options), category: null });
			return (await getQueue()).items.find((job) => job.name === name)?.id ?? "";
		};

		beforeEach(async () => {
			url = await target.getUrl();
			connection = connectTo("sabnzbd", url);
			await resetSabnzbd(connection);
		});

		it("reports its version", async () => {
			expect(await fetchSabnzbdVersion(connection)).toMatch(/^\d+\.\d+\.\d+/);
		});

		it("refuses a wrong API key", async () => {
			await expect(
				fetchSabnzbdVersion(connectTo("sabnzbd", url, { secrets: { apiKey: "wrong" } })),
			).rejects.toMatchObject({ kind: "authentication" });
		});

		it("answers a wrong URL base with a web page", async () => {
			await expect(fetchSabnzbdVersion(connectTo("sabnzbd", `${url}/wrong`))).rejects.toMatchObject(
				{ kind: "htmlResponse" },
			);
		});

		it("adds an NZB file with a category and a non-ASCII name", async () => {
			await sendOperation({ type: "addFile", file: createNzb("Amélie"), category: "movies" });
			expect((await getQueue()).items).toMatchObject([
				{ name: "Amélie", category: "movies", sizeBytes: 400 * MEBIBYTE },
			]);
		});

		it("refuses a file that is not an NZB", async () => {
			const file = { name: "notes.nzb", bytes: new TextEncoder().encode("plain text") };
			await expect(sendOperation({ type: "addFile", file, category: null })).rejects.toMatchObject({
				kind: "invalidNzb",
			});
		});

		it("adds an NZB by URL", async () => {
			const indexer = await startStubServer(
				() => new Response(Buffer.from(createNzb("Linked").bytes)),
			);
			await sendOperation({ type: "addUrl", url: `${indexer.url}/Linked.nzb`, category: "tv" });
			await expect.poll(getJobNames).toEqual(["Linked"]);
		});

		it("downloads only the first job", async () => {
			await addJob("First");
			await addJob("Second");
			await sendOperation({ type: "resumeAll" });
			await expect
				.poll(async () => (await getQueue()).items[0].remainingBytes)
				.toBeLessThan(400 * MEBIBYTE);
			expect(await getJobStates()).toEqual(["downloading", "queued"]);
		});

		it("shows every job as paused while the queue is paused", async () => {
			await addJob("First");
			await sendOperation({ type: "resumeAll" });
			await sendOperation({ type: "pauseAll" });
			expect(await getJobStates()).toEqual(["paused"]);
		});

		it("pauses and resumes one job", async () => {
			const jobId = await addJob("First");
			await addJob("Second");
			await sendOperation({ type: "resumeAll" });
			await sendOperation({ type: "pauseJob", jobId });
			expect(await getJobStates()).toEqual(["paused", "downloading"]);
			await sendOperation({ type: "resumeJob", jobId });
			expect(await getJobStates()).toEqual(["downloading", "queued"]);
		});

		it("pauses for a given time", async () => {
			await sendOperation({ type: "pauseTimed", minutes: 90 });
			expect((await getQueue()).pauseSecondsLeft).toBeCloseTo(90 * 60, -2);
		});

		it.each([MEBIBYTE, null])("sets the speed limit to %s", async (bytesPerSecond) => {
			await sendOperation({ type: "limitSpeed", bytesPerSecond });
			expect((await getQueue()).limitBytesPerSecond).toBe(bytesPerSecond);
		});

		it("runs a forced job first, also during a pause", async () => {
			await addJob("Normal");
			await sendOperation({
				type: "setPriority",
				jobId: await addJob("Forced"),
				priority: "force",
			});
			expect(await getJobNames()).toEqual(["Forced", "Normal"]);
			expect(await getJobStates()).toEqual(["downloading", "paused"]);
		});

		it("moves a job to the top", async () => {
			await addJob("First");
			await sendOperation({ type: "moveJobToTop", jobId: await addJob("Second") });
			expect(await getJobNames()).toEqual(["Second", "First"]);
		});

		it("lists its categories", async () => {
			expect(await fetchCategories(connection)).toEqual(["movies", "tv"]);
		});

		it.each(["tv", null])("sets a job's category to %s", async (category) => {
			await sendOperation({ type: "setCategory", jobId: await addJob("First"), category });
			expect((await getQueue()).items[0].category).toBe(category);
		});

		it("deletes one job", async () => {
			await addJob("Kept");
			await sendOperation({ type: "deleteJob", jobId: await addJob("Deleted"), deleteData: false });
			expect(await getJobNames()).toEqual(["Kept"]);
		});

		it.each<DownloaderOperation>([
			{ type: "deleteJob", jobId: "unknown", deleteData: false },
			{ type: "setPriority", jobId: "unknown", priority: "high" },
		])("reports $type for an unknown job", async (operation) => {
			await expect(sendOperation(operation)).rejects.toMatchObject({ kind: "notFound" });
		});

		it("lists a queue of more than one page, including paused jobs", async () => {
			await sendOperation({ type: "pauseJob", jobId: await addJob("Paused") });
			for (let index = 0; index < 104; index++) {
				await sendOperation({
					type: "addFile",
					file: createNzb(`Job${index}`, { mebibytes: 1 }),
					category: null,
				});
			}
			expect(await getJobNames()).toHaveLength(105);
		});

		it("moves a finished job to its history", async () => {
			const name = randomUUID();
			await addJob(name, { mebibytes: 1 });
			await sendOperation({ type: "resumeAll" });
			await expect
				.poll(() => findHistoryEvent(name))
				.toMatchObject({ type: "completed", canRetry: false });
		});

		it("retries a failed job", async () => {
			const name = randomUUID();
			const jobId = await addJob(name, { mebibytes: 1, isAvailable: false });
			await sendOperation({ type: "resumeAll" });
			await expect
				.poll(() => findHistoryEvent(name))
				.toMatchObject({ type: "failed", canRetry: true });
			await sendOperation({ type: "pauseAll" });
			await sendOperation({ type: "retryJob", jobId });
			expect(await getJobNames()).toEqual([name]);
		});

		it("reports free disk space", async () => {
			expect((await getQueue()).freeBytes).toBeGreaterThan(0);
		});

		it("logs a refused key as a warning until warnings are cleared", async () => {
			await fetchSabnzbdVersion(connectTo("sabnzbd", url, { secrets: { apiKey: "wrong" } })).catch(
				() => {},
			);
			expect((await fetchWarnings(connection))[0].text).toMatch(/^API key incorrect/);
			await sendOperation({ type: "clearWarnings" });
			expect(await fetchWarnings(connection)).toEqual([]);
		});
	});
}
