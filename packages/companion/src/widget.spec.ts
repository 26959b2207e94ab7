import { addDaysToDay } from "@reelhand/models/dates";
import { DAY_MS } from "@reelhand/models/units";
import { describe, expect, it } from "vitest";
import type { UpcomingRelease } from "./snapshot";
import { createWidgetContent, createWidgetTimeline } from "./widget";

const NOW = new Date(2027, 0, 8, 12).getTime();

const releases = Array.from(
	{ length: 7 },
	(_, index): UpcomingRelease => ({
		id: String(index),
		title: `Movie ${index}`,
		detail: "In cinemas",
		day: addDaysToDay("2027-01-08", index),
		path: `/movie/${index + 1}`,
	}),
);

describe("widget content", () => {
	it("links the next five releases to their Details", () => {
		const { lines } = createWidgetContent({ releases, updatedAt: NOW }, NOW);
		expect(lines.map(({ url }) => url)).toEqual(
			[1, 2, 3, 4, 5].map((id) => `reelhand://movie/${id}`),
		);
	});

	it("tells an empty calendar from one that never loaded", () => {
		expect(createWidgetContent({ releases: [], updatedAt: NOW }, NOW).emptyText).toContain(
			"Nothing is due",
		);
		expect(createWidgetContent({ releases: [], updatedAt: null }, NOW).emptyText).toContain(
			"Open Reelhand",
		);
	});

	it("moves on to the next day at midnight", () => {
		const [, midnightEntry] = createWidgetTimeline({ releases, updatedAt: NOW }, NOW);
		expect(midnightEntry.content.lines[0]).toMatchObject({ title: "Movie 1", dayLabel: "Today" });
	});

	it("turns stale a day after the last update", () => {
		const timeline = createWidgetTimeline({ releases, updatedAt: NOW }, NOW);
		expect(timeline.find(({ content }) => content.staleText)?.time).toBe(NOW + DAY_MS);
	});
});
