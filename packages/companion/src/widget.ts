import { addDaysToDay, getLocalDay, parseLocalDay } from "@reelhand/models/dates";
import { DAY_MS } from "@reelhand/models/units";
import { t } from "@reelhand/translations";
import { formatRelativeDay, formatShortDay } from "@reelhand/ui/format-time";
import type { Snapshot } from "./snapshot";

const WIDGET_LINE_COUNT = 5;
const STALE_AFTER_MS = DAY_MS;
const TIMELINE_DAY_COUNT = 14;

export type WidgetContent = {
	heading: string;
	url: string;
	lines: { id: string; title: string; detail: string; dayLabel: string; url: string }[];
	/** Empty unless there are no lines. */
	emptyText: string;
	/** Empty unless the data is stale. */
	staleText: string;
};

const createAppUrl = (path: string): string => `reelhand:/${path}`;

export const createWidgetContent = (
	{ releases, updatedAt }: Snapshot["upcoming"],
	now: number,
): WidgetContent => {
	const today = getLocalDay(now);
	const lines = releases
		.filter((release) => release.day >= today)
		.slice(0, WIDGET_LINE_COUNT)
		.map(({ id, title, detail, day, path }) => ({
			id,
			title,
			detail,
			dayLabel: formatRelativeDay(day, today, formatShortDay),
			url: createAppUrl(path),
		}));
	const isStale = updatedAt !== null && now - updatedAt >= STALE_AFTER_MS;
	const emptyText =
		updatedAt === null || isStale ? t("companion.widget.notLoaded") : t("companion.upcoming.none");
	return {
		heading: t("companion.intent.upcoming"),
		url: createAppUrl("/calendar"),
		lines,
		emptyText: lines.length === 0 ? emptyText : "",
		staleText: isStale
			? t("values.lastUpdated", { time: formatShortDay(getLocalDay(updatedAt)) })
			: "",
	};
};

/** Returns the content now and at each later time at which it changes without new data. */
export const createWidgetTimeline = (
	upcoming: Snapshot["upcoming"],
	now: number,
): { time: number; content: WidgetContent }[] => {
	const midnights = Array.from({ length: TIMELINE_DAY_COUNT }, (_, index) =>
		parseLocalDay(addDaysToDay(getLocalDay(now), index + 1)).getTime(),
	);
	const laterTimes = [...midnights, (upcoming.updatedAt ?? 0) + STALE_AFTER_MS]
		.filter((time) => time > now)
		.sort((first, second) => first - second);
	return [now, ...laterTimes].map((time) => ({
		time,
		content: createWidgetContent(upcoming, time),
	}));
};
