import type { ServiceError } from "@reelhand/models/service-error";

/** An idempotent change to a query's data. */
export type Patch<Data> = (data: Data) => Data;

const applyPatches = <Data>(data: Data, patches: Iterable<Patch<Data>>): Data =>
	[...patches].reduce((result, patch) => patch(result), data);

/**
 * Keeps a query's server-confirmed data apart from its optimistic patches. That lets one write
 * roll back without undoing another, and stops a slow fetch from undoing a write that overtook it.
 */
export class QueryTracker<Data> {
	confirmedData: Data | undefined;
	lastError: ServiceError | null = null;
	consecutiveFailureCount = 0;
	readonly #pendingPatches = new Set<Patch<Data>>();
	/** For each fetch in flight, the patches committed since it started. */
	readonly #fetchLogs = new Set<Patch<Data>[]>();

	applyPendingPatches(data: Data): Data {
		return applyPatches(data, this.#pendingPatches);
	}

	/** Runs `fetchData` and reapplies the patches that were committed meanwhile. */
	async trackFetch(fetchData: () => Promise<Data>): Promise<Data> {
		const committedPatches: Patch<Data>[] = [];
		this.#fetchLogs.add(committedPatches);
		try {
			return applyPatches<Data>(await fetchData(), committedPatches);
		} finally {
			this.#fetchLogs.delete(committedPatches);
		}
	}

	beginPatch(patch: Patch<Data>): void {
		this.#pendingPatches.add(patch);
	}

	rollBackPatch(patch: Patch<Data>): void {
		this.#pendingPatches.delete(patch);
	}

	commitPatch(patch: Patch<Data>): void {
		this.#pendingPatches.delete(patch);
		if (this.confirmedData !== undefined) {
			this.confirmedData = patch(this.confirmedData);
		}
		for (const committedPatches of this.#fetchLogs) {
			committedPatches.push(patch);
		}
	}
}
