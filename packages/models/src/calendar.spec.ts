import { afterEach, describe, expect, it, vi } from "vitest";
import { type CalendarEntry, createCalendarEvents, groupRadarEvents } from "./calendar";
import { parseLocalDay } from "./dates";
import type { TitleSummary } from "./title";

const title: TitleSummary = { kind: "series", externalId: 1, name: "Show", year: 2024 };
const WHOLE_YEAR = { firstDay: "2024-01-01", lastDay: "2024-12-31" };

const createEpisodeEntry = (
	airTime: string,
	episodeNumber = 1,
	hasFile = false,
): CalendarEntry => ({
	kind: "series",
	title,
	hasFile,
	airsAt: Date.parse(airTime),
	episode: { seasonNumber: 1, episodeNumber, name: "" },
});

const listEvents = (entries: CalendarEntry[]) =>
	createCalendarEvents(entries, WHOLE_YEAR, Date.parse("2025-01-01T00:00:00Z"));

afterEach(() => vi.unstubAllEnvs());

describe("calendar events", () => {
	it.each(["America/Los_Angeles", "UTC", "Pacific/Kiritimati"])(
		"keep a movie's release day in %s",
		(timeZone) => {
			vi.stubEnv("TZ", timeZone);
			const [event] = listEvents([
				{
					kind: "movie",
					title,
					hasFile: false,
					release: { type: "digitalRelease", day: "2024-11-12" },
				},
			]);
			expect(parseLocalDay(event.day).getDate()).toBe(12);
		},
	);

	it.each([
		["Africa/Johannesburg", "2024-11-11T00:00:00Z", "2024-11-11"],
		["America/Los_Angeles", "2024-11-11T00:00:00Z", "2024-11-10"],
		["Europe/Berlin", "2024-10-26T22:30:00Z", "2024-10-27"],
		["Europe/Berlin", "2024-10-27T22:30:00Z", "2024-10-27"],
	])("put an episode in %s at %s on %s", (timeZone, airTime, expectedDay) => {
		vi.stubEnv("TZ", timeZone);
		expect(listEvents([createEpisodeEntry(airTime)])[0].day).toBe(expectedDay);
	});

	it("cover 14 days in the radar across a clock change", () => {
		vi.stubEnv("TZ", "Europe/Berlin");
		const events = listEvents([
			createEpisodeEntry("2024-11-02T22:30:00Z", 1),
			createEpisodeEntry("2024-11-02T23:30:00Z", 2),
		]);
		expect([...groupRadarEvents(events, "2024-10-20").keys()]).toEqual(["2024-11-02"]);
	});

	it("fold a same-day batch from two servers into one event", () => {
		const entries = [2, 1, 2, 1].map((episodeNumber) =>
			createEpisodeEntry("2024-05-01T12:00:00Z", episodeNumber),
		);
		expect(listEvents(entries)).toMatchObject([
			{ episodes: [{ episodeNumber: 1 }, { episodeNumber: 2 }] },
		]);
	});

	it("mark a batch missing if one episode has no file", () => {
		expect(
			listEvents([
				createEpisodeEntry("2024-05-01T12:00:00Z", 1, true),
				createEpisodeEntry("2024-05-01T12:00:00Z", 2),
			])[0].status,
		).toBe("missing");
	});
});
