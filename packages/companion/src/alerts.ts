import { deduplicateBy, isDefined } from "@reelhand/models/collections";
import type { HistoryEvent } from "@reelhand/models/history";
import type { Problem } from "@reelhand/models/problems";
import { filterServices } from "@reelhand/models/service";
import { createHistoryQuery, DOWNLOAD_SERVICE_TYPES } from "@reelhand/state/downloads/queries";
import type { CompositeQuery } from "@reelhand/state/query/descriptor";
import { createProblemsQuery } from "@reelhand/state/server/problems";
import { t } from "@reelhand/translations";
import { getDownloadName } from "@reelhand/ui/describe-download";
import { describeProblem } from "@reelhand/ui/describe-server";
import type { SentenceContext } from "./intents/status-sentences";
import type { Alert } from "./snapshot";

const MAX_DOWNLOAD_ALERT_COUNT = 20;

const createDownloadAlert = (event: HistoryEvent): Alert | null => {
	const hasFailed = event.type === "failed";
	if (!hasFailed && event.type !== "completed" && event.type !== "imported") {
		return null;
	}
	return {
		// The downloader, the manager and each episode of a pack report a release under one name.
		id: `${hasFailed ? "failed" : "finished"}:${event.name}`,
		kind: "download",
		title: hasFailed ? t("companion.alert.failed") : t("companion.alert.finished"),
		body: event.title?.name ?? event.name,
		path: "/downloads?view=history",
	};
};

const createProblemAlerts = (problem: Problem): Alert[] => {
	if (problem.type === "blockedDownloads") {
		return problem.downloads.slice(0, MAX_DOWNLOAD_ALERT_COUNT).map((download) => ({
			id: `blocked:${download.key}`,
			kind: "problem",
			title: t("companion.alert.blocked"),
			body: getDownloadName(download),
			path: "/downloads?view=queue",
		}));
	}
	const { title, detail } = describeProblem(problem);
	return [{ id: problem.key, kind: "problem", title, body: detail, path: "/server?view=overview" }];
};

export const createAlertsQuery = ({
	services,
	healthList,
}: SentenceContext): CompositeQuery<Alert[]> => {
	const historyQuery = createHistoryQuery(filterServices(services, DOWNLOAD_SERVICE_TYPES), 1);
	const problemsQuery = createProblemsQuery(services, healthList);
	return {
		queries: [...historyQuery.queries, ...problemsQuery.queries],
		select: (read) => [
			...deduplicateBy(
				historyQuery.select(read).events.map(createDownloadAlert).filter(isDefined),
				(alert) => alert.id,
			).slice(0, MAX_DOWNLOAD_ALERT_COUNT),
			...problemsQuery.select(read).flatMap(createProblemAlerts),
		],
	};
};
