import { describe, expect, it } from "vitest";
import { rankByScore } from "./ranking";
import { STARTER_PICKS } from "./starter-picks";

describe("rankByScore", () => {
	it("ranks a widely voted title above a higher score with few votes", () => {
		const [first, second] = STARTER_PICKS.movie;
		expect(
			rankByScore([
				{ title: first, rating: { value: 9.8, voteCount: 12 } },
				{ title: second, rating: { value: 8.4, voteCount: 90_000 } },
			]),
		).toEqual([second, first]);
	});
});
