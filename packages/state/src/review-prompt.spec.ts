import { DAY_MS } from "@reelhand/models/units";
import { describe, expect, it } from "vitest";
import { createTestDevice } from "../../../test/support/test-device";
import { recordSuccessfulAdd } from "./review-prompt";

describe("recordSuccessfulAdd", () => {
	it("asks after ten adds, and not again for 180 days", () => {
		const { runtime } = createTestDevice();
		const startTime = Date.now();
		const promptDays = [...Array(365).keys()].filter((day) =>
			recordSuccessfulAdd(runtime, startTime + day * DAY_MS),
		);
		expect(promptDays).toEqual([9, 189]);
	});
});
