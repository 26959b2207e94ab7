import { describe, expect, it } from "vitest";
import { createSearchMatcher, normalizeSearchText } from "./search-text";

const matchesTitle = (query: string, title: string) =>
	createSearchMatcher(query)(normalizeSearchText(title));

describe("search", () => {
	it.each([
		["law and order", "Law & Order"],
		["spider-man", "Spider Man"],
		["AMELIE", "Amélie"],
		["spiderman", "Spider-Man"],
		["spider man", "Spider-Man"],
		["wall-e", "WALL·E"],
		["oceans eleven", "Ocean’s Eleven"],
		["skarvoy", "Skarvøy"],
		["図書館", "雨の図書館"],
		["БРАТ", "Брат 2"],
		["road max", "Mad Max: Fury Road"],
		["(500)", "(500) Days of Summer"],
	])("finds %j in %j", (query, title) => {
		expect(matchesTitle(query, title)).toBe(true);
	});

	it.each([
		["mad men", "Mad Max"],
		["s.w.a.t.", "Star Wars"],
		["9-1-1", "1917"],
		["?", "Alien"],
	])("does not find %j in %j", (query, title) => {
		expect(matchesTitle(query, title)).toBe(false);
	});
});
