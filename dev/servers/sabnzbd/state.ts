import { randomUUID } from "node:crypto";
import { MEBIBYTE, SECOND_MS } from "@reelhand/models/units";
import { FAKE_API_KEYS } from "../../logins";

const LINE_SPEED_BYTES_PER_SECOND = 48 * MEBIBYTE;
const POST_PROCESSING_STEP_MS = 2 * SECOND_MS;
const NEXT_HISTORY_STATUSES: Record<string, string> = {
	Verifying: "Extracting",
	Repairing: "Extracting",
	Extracting: "Completed",
};

export const FORCE_PRIORITY = 2;

export type FakeJob = {
	id: string;
	name: string;
	category: string;
	priority: number;
	sizeBytes: number;
	remainingBytes: number;
	isPaused: boolean;
	hasMissingArticles?: boolean;
};

type FakeHistoryEntry = FakeJob & { status: string; updatedAt: number };

export class FakeSabnzbd {
	apiKey: string = FAKE_API_KEYS.sabnzbd;
	jobs: FakeJob[] = [];
	/** Newest first. */
	history: FakeHistoryEntry[] = [];
	warnings: { text: string; loggedAt: number }[] = [];
	isPaused = false;
	resumeAt: number | null = null;
	limitBytesPerSecond = 0;
	bytesPerSecond = 0;

	addJob(fields: Pick<FakeJob, "name" | "category" | "sizeBytes"> & Partial<FakeJob>): FakeJob {
		const job = {
			priority: 0,
			remainingBytes: fields.sizeBytes,
			isPaused: false,
			...fields,
			id: `SABnzbd_nzo_${randomUUID().slice(0, 8)}`,
		};
		this.insertByPriority(job);
		return job;
	}

	findJob(id: string | undefined): FakeJob | undefined {
		return this.jobs.find((job) => job.id === id);
	}

	removeJob(id: string): void {
		this.jobs = this.jobs.filter((job) => job.id !== id);
	}

	/** Places `job` after the last job of the same or a higher priority, and returns its index. */
	insertByPriority(job: FakeJob): number {
		this.removeJob(job.id);
		const index = this.jobs.filter((other) => other.priority >= job.priority).length;
		this.jobs.splice(index, 0, job);
		return index;
	}

	setPaused(isPaused: boolean, resumeAt: number | null = null): void {
		this.isPaused = isPaused;
		this.resumeAt = resumeAt;
	}

	moveToHistory(job: FakeJob, status: string, updatedAt = Date.now()): void {
		this.removeJob(job.id);
		this.history.unshift({ ...job, remainingBytes: 0, status, updatedAt });
	}

	advanceTime(elapsedMs: number): void {
		if (this.resumeAt !== null && this.resumeAt <= Date.now()) {
			this.setPaused(false);
		}
		for (const entry of this.history) {
			const nextStatus = NEXT_HISTORY_STATUSES[entry.status];
			if (nextStatus && Date.now() - entry.updatedAt >= POST_PROCESSING_STEP_MS) {
				Object.assign(entry, { status: nextStatus, updatedAt: Date.now() });
			}
		}
		const activeJob = this.jobs.find(
			(job) => !job.isPaused && (!this.isPaused || job.priority === FORCE_PRIORITY),
		);
		const lineSpeed = LINE_SPEED_BYTES_PER_SECOND * (0.85 + 0.15 * Math.sin(Date.now() / 4000));
		this.bytesPerSecond = activeJob
			? Math.min(lineSpeed, this.limitBytesPerSecond || lineSpeed)
			: 0;
		if (activeJob) {
			activeJob.remainingBytes -= Math.round((this.bytesPerSecond * elapsedMs) / SECOND_MS);
			if (activeJob.remainingBytes <= 0) {
				this.moveToHistory(activeJob, activeJob.hasMissingArticles ? "Failed" : "Verifying");
			}
		}
	}
}
