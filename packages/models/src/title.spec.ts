import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { PROPERTY_TEST_OPTIONS } from "../../../test/support/environment";
import { STARTER_PICKS } from "./starter-picks";
import { getTrailerUrl, parseExternalId } from "./title";

describe("parseExternalId", () => {
	it("accepts only the canonical form of a positive integer, for any link", () => {
		fc.assert(
			fc.property(
				fc.oneof(fc.string(), fc.integer().map(String), fc.double().map(String)),
				(text) => {
					const id = parseExternalId(text);
					expect(id === null || (Number.isSafeInteger(id) && id > 0 && String(id) === text)).toBe(
						true,
					);
				},
			),
			PROPERTY_TEST_OPTIONS,
		);
	});
});

describe("getTrailerUrl", () => {
	it("keeps a title's punctuation inside the search query", () => {
		const url = new URL(getTrailerUrl({ ...STARTER_PICKS.series[0], name: "Law & Order #1?" }));
		expect([...url.searchParams]).toEqual([["search_query", "Law & Order #1? 2008 trailer"]]);
	});
});
