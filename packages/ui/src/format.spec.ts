import { GIBIBYTE, MEBIBYTE } from "@reelhand/models/units";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { formatEpisodeRange } from "./describe-title";
import { formatDiskSize, formatFileSize } from "./format-number";
import { formatDuration, formatLongDay } from "./format-time";

describe("formatting", () => {
	it.each([
		[45, "45 s"],
		[720, "12 min"],
		[3600, "1 h"],
		[93_784, "26 h 3 min"],
		[90_633, "25 h 10 min"],
		[277_200, "3 d 5 h"],
	])("words %i seconds as %s", (seconds, expectedText) => {
		expect(formatDuration(seconds)).toBe(expectedText);
	});

	it.each([
		[0, "0 B"],
		[700 * MEBIBYTE, "700 MB"],
		[3 * GIBIBYTE, "3 GB"],
	])("words a file of %i bytes as %s", (bytes, expectedText) => {
		expect(formatFileSize(bytes)).toBe(expectedText);
	});

	it("keeps a calendar day when the device changes time zone", () => {
		onTestFinished(() => void vi.unstubAllEnvs());
		vi.stubEnv("TZ", "America/Los_Angeles");
		const expectedText = formatLongDay("2024-11-12");
		vi.stubEnv("TZ", "America/New_York");
		expect(formatLongDay("2024-11-12")).toBe(expectedText);
	});

	it("words a disk in decimal units", () => {
		expect(formatDiskSize(18e12)).toBe("18 TB");
	});

	it.each([
		[[4], "S02E04"],
		[[1, 2, 3], "S02E01–E03"],
		[[1, 3], "2 episodes"],
	])("words episodes %j as %s", (episodeNumbers, expectedText) => {
		expect(
			formatEpisodeRange(
				episodeNumbers.map((episodeNumber) => ({ seasonNumber: 2, episodeNumber })),
			),
		).toBe(expectedText);
	});
});
