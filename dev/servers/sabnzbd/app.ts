import { sumBy } from "@reelhand/models/collections";
import { KIBIBYTE, MEBIBYTE, MINUTE_MS, SECOND_MS } from "@reelhand/models/units";
import { Hono } from "hono";
import type { FakeApp, FakeContext, FakeEnv } from "../fake-server";
import { createHistoryResponse, createQueueResponse, FAKE_SABNZBD_VERSION } from "./responses";
import type { FakeSabnzbd } from "./state";

type ApiCall = {
	fields: Record<string, string | undefined>;
	file: { name: string; text: string } | undefined;
};

type ModeHandler = (state: FakeSabnzbd, call: ApiCall) => object;

const SUCCESS = { status: true };
const NO_JOBS = { status: false, nzo_ids: [] };
const URL_JOB_SIZE_BYTES = 700 * MEBIBYTE;

const createJobResponse = (id: string | undefined): object => ({ status: true, nzo_ids: [id] });

// The real server confirms pause and resume even for an unknown id.
const setJobPaused = (state: FakeSabnzbd, id: string | undefined, isPaused: boolean): object => {
	Object.assign(state.findJob(id) ?? {}, { isPaused });
	return createJobResponse(id);
};

/** Keyed by `mode`, or by `mode/name` where `name` selects an action. */
const MODE_HANDLERS: Record<string, ModeHandler> = {
	queue: (state, { fields }) =>
		createQueueResponse(state, Number(fields.start ?? 0), Number(fields.limit ?? 0)),
	history: (state, { fields }) =>
		createHistoryResponse(state, Number(fields.start ?? 0), Number(fields.limit ?? 0)),
	get_cats: () => ({ categories: ["*", "movies", "tv"] }),
	warnings: (state) => ({
		warnings: state.warnings.map(({ text, loggedAt }) => ({
			type: "WARNING",
			text,
			time: Math.floor(loggedAt / SECOND_MS),
		})),
	}),
	"warnings/clear": (state) => {
		state.warnings = [];
		return SUCCESS;
	},
	pause: (state) => {
		state.setPaused(true);
		return SUCCESS;
	},
	resume: (state) => {
		state.setPaused(false);
		return SUCCESS;
	},
	"config/set_pause": (state, { fields }) => {
		state.setPaused(true, Date.now() + Number(fields.value) * MINUTE_MS);
		return SUCCESS;
	},
	"config/speedlimit": (state, { fields: { value = "0" } }) => {
		state.limitBytesPerSecond = Number.parseFloat(value) * (value.endsWith("K") ? KIBIBYTE : 1);
		return SUCCESS;
	},
	"queue/pause": (state, { fields }) => setJobPaused(state, fields.value, true),
	"queue/resume": (state, { fields }) => setJobPaused(state, fields.value, false),
	"queue/delete": (state, { fields }) => {
		const job = state.findJob(fields.value);
		if (!job) {
			return NO_JOBS;
		}
		state.removeJob(job.id);
		return createJobResponse(job.id);
	},
	"queue/priority": (state, { fields }) => {
		const job = state.findJob(fields.value);
		if (!job) {
			return { position: -1 };
		}
		job.priority = Number(fields.value2);
		return { position: state.insertByPriority(job) };
	},
	switch: (state, { fields }) => {
		const job = state.findJob(fields.value);
		const position = Number(fields.value2);
		const displacedJob = state.jobs[position];
		if (!job || !displacedJob || job === displacedJob) {
			return { result: { position: -1, priority: 0 } };
		}
		job.priority = displacedJob.priority;
		state.removeJob(job.id);
		state.jobs.splice(position, 0, job);
		return { result: { position, priority: job.priority } };
	},
	change_cat: (state, { fields }) => {
		const job = state.findJob(fields.value);
		Object.assign(job ?? {}, { category: fields.value2 });
		return { status: job !== undefined };
	},
	retry: (state, { fields }) => {
		const entry = state.history.find(
			({ id, status }) => id === fields.value && status === "Failed",
		);
		if (!entry) {
			return { status: false, error: "item does not exist" };
		}
		state.history = state.history.filter((other) => other !== entry);
		return {
			status: true,
			nzo_id: state.addJob({
				name: entry.name,
				category: entry.category,
				sizeBytes: entry.sizeBytes,
			}).id,
		};
	},
	addurl: (state, { fields: { name = "", cat = "*" } }) => {
		const fileName = decodeURIComponent(new URL(name).pathname.split("/").at(-1) ?? "");
		return createJobResponse(
			state.addJob({
				name: fileName.replace(/\.nzb$/, ""),
				category: cat,
				sizeBytes: URL_JOB_SIZE_BYTES,
			}).id,
		);
	},
	addfile: (state, { fields: { cat = "*" }, file }) => {
		const sizeBytes = sumBy(
			[...(file?.text.matchAll(/<segment[^>]* bytes="(\d+)"/g) ?? [])],
			(match) => Number(match[1]),
		);
		return file && sizeBytes > 0
			? createJobResponse(
					state.addJob({
						name: file.name.replace(/\.nzb$/, ""),
						hasMissingArticles: file.text.includes(".missing<"),
						category: cat,
						sizeBytes,
					}).id,
				)
			: NO_JOBS;
	},
};

const parseApiCall = async (context: FakeContext): Promise<ApiCall> => {
	const call: ApiCall = { fields: context.req.query(), file: undefined };
	for (const [name, value] of Object.entries(await context.req.parseBody())) {
		if (typeof value === "string") {
			call.fields[name] = value;
		} else {
			call.file = { name: value.name, text: await value.text() };
		}
	}
	return call;
};

export const createSabnzbdApp = (state: FakeSabnzbd): FakeApp =>
	new Hono<FakeEnv>()
		// A preflight carries no key and is refused, as on the real server.
		.on(["GET", "POST", "OPTIONS"], ["/api", "/sabnzbd/api"], async (context) => {
			context.header("Access-Control-Allow-Origin", "*");
			const call = await parseApiCall(context);
			const { mode = "", name, apikey } = call.fields;
			if (mode === "version") {
				return context.json({ version: FAKE_SABNZBD_VERSION });
			}
			if (apikey !== state.apiKey) {
				state.warnings.push({
					text: apikey ? "API key incorrect" : "API key missing",
					loggedAt: Date.now(),
				});
				return context.html(apikey ? "API Key Incorrect" : "API Key Required", 403);
			}
			const handleCall = MODE_HANDLERS[`${mode}/${name}`] ?? MODE_HANDLERS[mode];
			return context.json(handleCall?.(state, call) ?? { status: false, error: "not implemented" });
		})
		.all("*", (context) => context.html("<html><body>404 Not Found</body></html>", 404));
