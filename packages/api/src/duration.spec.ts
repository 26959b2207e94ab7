import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { PROPERTY_TEST_OPTIONS } from "../../../test/support/environment";
import { parseDurationSeconds } from "./duration";

describe("parseDurationSeconds", () => {
	it.each([
		["1.02:03:04", 93_784],
		["1:01:10:33", 90_633],
		["0:04:49", 289],
		["00:25:53.1234567", 1553],
		["0:00:00", null],
		["unknown", null],
		[undefined, null],
	])("parses %j as %j", (text, expectedSeconds) => {
		expect(parseDurationSeconds(text)).toBe(expectedSeconds);
	});

	it("returns null or a positive integer for any input", () => {
		fc.assert(
			fc.property(
				fc.oneof(
					fc.jsonValue(),
					fc.stringMatching(/^[\d:.-]{0,16}$/),
					fc.stringMatching(/^\d+[.:]\d+:\d\d:\d\d$/),
				),
				(value) => {
					const seconds = parseDurationSeconds(value);
					expect(seconds === null || (Number.isSafeInteger(seconds) && seconds > 0)).toBe(true);
				},
			),
			PROPERTY_TEST_OPTIONS,
		);
	});
});
