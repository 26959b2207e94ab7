import { createUpcomingQuery } from "@reelhand/companion/upcoming";
import type { Service } from "@reelhand/models/service";
import { TITLE_KINDS } from "@reelhand/models/title";
import { createDownloadsQuery } from "@reelhand/state/downloads/queries";
import { createLibraryQueries } from "@reelhand/state/library/queries";
import { storedLibraryKind } from "@reelhand/state/library/view";
import { refreshQueries } from "@reelhand/state/query/cache-access";
import type { ServiceQuery } from "@reelhand/state/query/descriptor";
import type { Runtime } from "@reelhand/state/runtime";
import { createProblemsQuery } from "@reelhand/state/server/problems";
import { findServiceHealth, storedHealth } from "@reelhand/state/services/health";
import { getSettings } from "@reelhand/state/settings/store";
import { readStoredValue } from "@reelhand/state/storage/stored-value";
import type { TabName } from "@reelhand/ui/tabs";

const listTabQueries = (
	runtime: Runtime,
	tabName: TabName,
	services: Service[],
): ServiceQuery<unknown>[] => {
	switch (tabName) {
		case "discover":
			return TITLE_KINDS.flatMap((kind) => createLibraryQueries(services, kind));
		case "library":
			return createLibraryQueries(services, readStoredValue(runtime, storedLibraryKind));
		case "calendar":
			return createUpcomingQuery(services, Date.now()).queries;
		case "downloads":
			return createDownloadsQuery(services).queries;
		case "server":
			return createProblemsQuery(services, []).queries;
	}
};

/** Starts a tab's stale requests when a finger lands on it, so that they overlap with its first render. */
export const prefetchTab = (runtime: Runtime, tabName: TabName): void => {
	const healthList = readStoredValue(runtime, storedHealth);
	const services = getSettings(runtime).services.filter(
		({ id }) => findServiceHealth(healthList, id).status !== "authError",
	);
	void refreshQueries(runtime, listTabQueries(runtime, tabName, services));
};
