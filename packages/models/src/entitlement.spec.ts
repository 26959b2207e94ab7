import { describe, expect, it } from "vitest";
import { getEntitlementSource } from "./entitlement";

describe("getEntitlementSource", () => {
	it.each([
		["1.9", "1.10", "legacy"],
		["1.10", "1.9", "none"],
		["1.99.3", "2.0.0", "legacy"],
		["2", "2.0.0", "none"],
		["10.0", "2.0.0", "none"],
		[null, "2.0.0", "none"],
		["", "2.0.0", "none"],
		["1.x", "2.0.0", "none"],
		["unknown", "2.0.0", "none"],
	])(
		"gives version %j, with %s the first free one, the source %s",
		(originalVersion, firstFreeVersion, expectedSource) => {
			expect(
				getEntitlementSource({ originalVersion, unlockOwnership: null }, firstFreeVersion),
			).toBe(expectedSource);
		},
	);
});
