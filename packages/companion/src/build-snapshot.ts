import { getTitlePath } from "@reelhand/models/title";
import { DAY_MS } from "@reelhand/models/units";
import {
	getOldestFetchTime,
	readCompositeQuery,
	refreshQueries,
} from "@reelhand/state/query/cache-access";
import type { Runtime } from "@reelhand/state/runtime";
import { storedHealth } from "@reelhand/state/services/health";
import { getSettings } from "@reelhand/state/settings/store";
import { readStoredValue } from "@reelhand/state/storage/stored-value";
import { t } from "@reelhand/translations";
import { describeEventRelease } from "@reelhand/ui/describe-title";
import { createAlertsQuery } from "./alerts";
import { STATUS_INTENTS } from "./intents/names";
import { createSentenceQuery, type SentenceContext } from "./intents/status-sentences";
import type { Snapshot } from "./snapshot";
import { createUpcomingQuery } from "./upcoming";
import { createWatchOverview } from "./watch/overview";

/** More than a widget shows, so that it can drop past days without a refresh. */
const MAX_RELEASE_COUNT = 20;

const createSentenceContext = (runtime: Runtime, now: number): SentenceContext => ({
	services: getSettings(runtime).services,
	healthList: readStoredValue(runtime, storedHealth),
	now,
});

export const refreshSnapshotSources = (runtime: Runtime, now: number): Promise<void> => {
	const context = createSentenceContext(runtime, now);
	const queries = [
		...STATUS_INTENTS.map((intent) => createSentenceQuery(intent, context)),
		createAlertsQuery(context),
	].flatMap((composite) => composite.queries);
	// A library is tens of megabytes and only its count is needed, so it is fetched once a day.
	return refreshQueries(
		runtime,
		queries.map((query) =>
			query.key[0] === "library" ? { ...query, minRefreshIntervalMs: DAY_MS } : query,
		),
	);
};

/** Builds a snapshot from the data at hand, without a request. */
export const buildSnapshot = (runtime: Runtime, now: number): Snapshot => {
	const context = createSentenceContext(runtime, now);
	const upcomingQuery = createUpcomingQuery(context.services, now);
	const releases = readCompositeQuery(runtime, upcomingQuery)
		.items.slice(0, MAX_RELEASE_COUNT)
		.map((event) => ({
			id: event.key,
			title: event.title.name,
			detail: describeEventRelease(event),
			day: event.day,
			path: getTitlePath(event.title),
		}));
	const answers = STATUS_INTENTS.map((intent) => {
		const query = createSentenceQuery(intent, context);
		return {
			intent,
			sentence: readCompositeQuery(runtime, query),
			updatedAt: getOldestFetchTime(runtime, query.queries) ?? undefined,
		};
	});
	return {
		upcoming: { releases, updatedAt: getOldestFetchTime(runtime, upcomingQuery.queries) },
		voice: { answers, ageTemplate: t("companion.ageTemplate") },
		watch: createWatchOverview(runtime, context, releases, answers),
		alerts: readCompositeQuery(runtime, createAlertsQuery(context)),
	};
};
