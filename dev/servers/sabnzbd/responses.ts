import { calculatePercent, KIBIBYTE, MEBIBYTE, SECOND_MS } from "@reelhand/models/units";
import { formatClockDuration } from "../clock-format";
import { type FakeJob, type FakeSabnzbd, FORCE_PRIORITY } from "./state";

export const FAKE_SABNZBD_VERSION = "3.7.1";

const PRIORITY_NAMES: Record<number, string> = { 2: "Force", 1: "High", 0: "Normal", [-1]: "Low" };
const DEFAULT_HISTORY_LIMIT = 10;

const formatMebibytes = (bytes: number): string => (bytes / MEBIBYTE).toFixed(2);

const formatTimeLeft = (remainingBytes: number, bytesPerSecond: number): string =>
	formatClockDuration(
		bytesPerSecond > 0 ? Math.round(remainingBytes / bytesPerSecond) : 0,
		":",
	).replace(/^0(?=\d)/, "");

const getSlotStatus = (state: FakeSabnzbd, job: FakeJob): string => {
	if (job.isPaused) {
		return "Paused";
	}
	return state.isPaused && job.priority !== FORCE_PRIORITY ? "Queued" : "Downloading";
};

const formatPauseInterval = (resumeAt: number | null): string => {
	const seconds = Math.floor(((resumeAt ?? 0) - Date.now()) / SECOND_MS);
	return seconds > 0 ? `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}` : "0";
};

export const createQueueResponse = (state: FakeSabnzbd, start: number, limit: number): object => {
	let cumulativeBytes = 0;
	const slots = state.jobs.map((job, index) => {
		cumulativeBytes += job.isPaused ? 0 : job.remainingBytes;
		return {
			index,
			nzo_id: job.id,
			filename: job.name,
			cat: job.category,
			priority: PRIORITY_NAMES[job.priority],
			password: "",
			mb: formatMebibytes(job.sizeBytes),
			mbleft: formatMebibytes(job.remainingBytes),
			percentage: String(
				Math.floor(calculatePercent(job.sizeBytes - job.remainingBytes, job.sizeBytes)),
			),
			status: getSlotStatus(state, job),
			timeleft: formatTimeLeft(job.isPaused ? 0 : cumulativeBytes, state.bytesPerSecond),
		};
	});
	const activity = state.bytesPerSecond > 0 ? "Downloading" : "Idle";
	return {
		queue: {
			version: FAKE_SABNZBD_VERSION,
			paused: state.isPaused,
			paused_all: false,
			pause_int: formatPauseInterval(state.resumeAt),
			status: state.isPaused ? "Paused" : activity,
			diskspace1: "812.40",
			diskspace2: "812.40",
			speedlimit_abs: String(state.limitBytesPerSecond),
			have_warnings: String(state.warnings.length),
			kbpersec: (state.bytesPerSecond / KIBIBYTE).toFixed(2),
			mbleft: formatMebibytes(cumulativeBytes),
			timeleft: formatTimeLeft(cumulativeBytes, state.bytesPerSecond),
			noofslots: slots.length,
			noofslots_total: state.jobs.filter((job) => !job.isPaused).length,
			start,
			limit,
			slots: slots.slice(start, limit > 0 ? start + limit : undefined),
		},
	};
};

export const createHistoryResponse = (
	state: FakeSabnzbd,
	start: number,
	limit: number,
): object => ({
	history: {
		version: FAKE_SABNZBD_VERSION,
		noofslots: state.history.length,
		slots: state.history.slice(start, start + (limit || DEFAULT_HISTORY_LIMIT)).map((entry) => ({
			nzo_id: entry.id,
			name: entry.name,
			category: entry.category,
			status: entry.status,
			bytes: entry.status === "Failed" ? 0 : entry.sizeBytes,
			completed: Math.floor(entry.updatedAt / SECOND_MS),
			fail_message:
				entry.status === "Failed"
					? "Aborted, cannot be completed - https://sabnzbd.org/not-complete"
					: "",
			retry: Number(entry.status === "Failed"),
		})),
	},
});
