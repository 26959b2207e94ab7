import { compare, validate } from "compare-versions";

export const ENTITLEMENT_SOURCES = ["purchase", "legacy", "family", "none"] as const;
export type EntitlementSource = (typeof ENTITLEMENT_SOURCES)[number];

export type Entitlement = {
	unlocked: boolean;
	source: EntitlementSource;
	verifiedAt: number | null;
};

export type Receipt = {
	/** The app version of the account's first download. On iOS this is the build number. */
	originalVersion: string | null;
	unlockOwnership: "purchased" | "familyShared" | null;
};

// compare-versions also accepts wildcards such as "1.x", which no store issues.
export const readOriginalVersion = (receipt: Receipt): string | null => {
	const version = receipt.originalVersion?.trim() ?? "";
	return /^[\d.]+$/.test(version) && validate(version) ? version : null;
};

export const getEntitlementSource = (
	receipt: Receipt,
	firstFreeVersion: string,
): EntitlementSource => {
	if (receipt.unlockOwnership === "purchased") {
		return "purchase";
	}
	if (receipt.unlockOwnership === "familyShared") {
		return "family";
	}
	const version = readOriginalVersion(receipt);
	return version && compare(version, firstFreeVersion, "<") ? "legacy" : "none";
};
