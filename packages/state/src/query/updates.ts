import type { Runtime } from "../runtime";
import { getQueryState } from "./cache-access";
import { getCacheKey, getQueryKey, type ServiceQuery } from "./descriptor";
import { getQueryTracker, persistQueryData } from "./options";
import type { Patch } from "./tracker";

export type PendingUpdate = { commit: () => void; rollBack: () => void };

const NO_UPDATE: PendingUpdate = { commit: () => undefined, rollBack: () => undefined };

/** Shows a change at once. It is persisted only when committed. */
export type QueryUpdate = (runtime: Runtime) => PendingUpdate;

export const createQueryUpdate =
	<Data>(query: ServiceQuery<Data>, patch: Patch<Data>): QueryUpdate =>
	(runtime) => {
		// A bulk edit names thousands of queries that have never been loaded.
		if (
			!runtime.queryClient.getQueryState(getQueryKey(query)) &&
			!runtime.cache.read(getCacheKey(query))
		) {
			return NO_UPDATE;
		}
		// Loads the persisted copy, which sets the tracker's confirmed data.
		getQueryState(runtime, query);
		const tracker = getQueryTracker(runtime, query);

		const publishData = (previousData: Data | undefined): void => {
			const { confirmedData } = tracker;
			// The tracker is replaced if the service was deleted or readdressed during the write.
			if (confirmedData === undefined || getQueryTracker(runtime, query) !== tracker) {
				return;
			}
			// A local change does not make the rest of the data any fresher.
			const updatedAt = getQueryState(runtime, query).dataUpdatedAt;
			if (confirmedData !== previousData) {
				persistQueryData(runtime, query, confirmedData, updatedAt);
			}
			runtime.queryClient.setQueryData(
				getQueryKey(query),
				tracker.applyPendingPatches(confirmedData),
				{ updatedAt },
			);
		};

		tracker.beginPatch(patch);
		publishData(tracker.confirmedData);
		return {
			commit: () => {
				const previousData = tracker.confirmedData;
				tracker.commitPatch(patch);
				publishData(previousData);
			},
			rollBack: () => {
				tracker.rollBackPatch(patch);
				publishData(tracker.confirmedData);
			},
		};
	};
