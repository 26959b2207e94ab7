import { getDownloadPercent } from "@reelhand/models/downloads";
import { createDownloadsQuery } from "@reelhand/state/downloads/queries";
import { readCompositeQuery } from "@reelhand/state/query/cache-access";
import type { Runtime } from "@reelhand/state/runtime";
import { findServiceHealth } from "@reelhand/state/services/health";
import { t } from "@reelhand/translations";
import { getDownloadName } from "@reelhand/ui/describe-download";
import { formatPercent, joinFacts } from "@reelhand/ui/format-number";
import { formatShortDay } from "@reelhand/ui/format-time";
import { describeDownloadState, describeServiceStatus } from "@reelhand/ui/statuses";
import type { StatusIntent } from "../intents/names";
import { createLibraryCountsQuery, type SentenceContext } from "../intents/status-sentences";
import type { UpcomingRelease, VoiceAnswer } from "../snapshot";
import type { WatchLine, WatchOverview, WatchSection } from "./protocol";

const MAX_LINE_COUNT = 8;

const createSection = (
	id: string,
	title: string,
	lines: WatchLine[],
	emptyText: string,
): WatchSection => ({
	id,
	title,
	lines: lines.length > 0 ? lines : [{ id: "empty", title: emptyText, detail: "" }],
});

/** A section without lines shows the matching voice answer, which says why it is empty. */
export const createWatchOverview = (
	runtime: Runtime,
	{ services, healthList }: SentenceContext,
	releases: UpcomingRelease[],
	answers: VoiceAnswer[],
): WatchOverview => {
	const findAnswer = (intent: StatusIntent): VoiceAnswer | undefined =>
		answers.find((answer) => answer.intent === intent);
	const createAnswerSection = (intent: StatusIntent, lines: WatchLine[]): WatchSection =>
		createSection(
			intent,
			t(`companion.intent.${intent}`),
			lines.slice(0, MAX_LINE_COUNT),
			findAnswer(intent)?.sentence ?? "",
		);

	const countLines = readCompositeQuery(runtime, createLibraryCountsQuery(services)).map(
		(count) => ({ id: count, title: count, detail: "" }),
	);
	const releaseLines = releases.map(({ id, title, detail, day }) => ({
		id,
		title,
		detail: joinFacts(formatShortDay(day), detail),
	}));
	const downloadLines = readCompositeQuery(runtime, createDownloadsQuery(services))
		.items.slice(0, MAX_LINE_COUNT)
		.map((download) => ({
			id: download.key,
			title: getDownloadName(download),
			detail: joinFacts(
				describeDownloadState(download.state).label,
				formatPercent(getDownloadPercent(download)),
			),
		}));
	const serviceLines = services.map(({ id, name }) => ({
		id,
		title: name,
		detail: describeServiceStatus(findServiceHealth(healthList, id).status).label,
	}));

	return {
		sections: [
			createAnswerSection("library", countLines),
			createAnswerSection("upcoming", releaseLines),
			createAnswerSection("downloads", downloadLines),
			createSection("services", t("services.title"), serviceLines, t("companion.noService")),
		],
		// Downloads are the part that goes out of date soonest.
		updatedAt: findAnswer("downloads")?.updatedAt ?? findAnswer("server")?.updatedAt,
		searchLabel: t("companion.watch.search"),
		phoneAwayLabel: t("companion.watch.phoneAway"),
	};
};
