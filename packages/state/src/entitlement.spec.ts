import { describe, expect, it } from "vitest";
import { createFakeBilling, selectStoreAccount } from "../../../dev/ports/billing";
import {
	createMemoryStore,
	createTestDevice,
	setUnlocked,
} from "../../../test/support/test-device";
import {
	purchaseUnlock,
	restorePurchase,
	storedEntitlement,
	verifyEntitlement,
} from "./entitlement";
import { readStoredValue } from "./storage/stored-value";

const createDeviceWithAccount = (accountName: string, hasReceipt: boolean) => {
	const store = createMemoryStore();
	selectStoreAccount(store, accountName, hasReceipt);
	return createTestDevice({ billing: createFakeBilling(store) });
};

describe("the entitlement", () => {
	it.each([
		["free", "unlocked"],
		["cancelling", "cancelled"],
		["pending", "pending"],
		["failing", "failed"],
	])("after a purchase by a %s account is %s", async (accountName, expectedOutcome) => {
		const { runtime } = createDeviceWithAccount(accountName, false);
		setUnlocked(runtime, false);
		expect(await purchaseUnlock(runtime, "2.0.0")).toBe(expectedOutcome);
		expect(readStoredValue(runtime, storedEntitlement).unlocked).toBe(
			expectedOutcome === "unlocked",
		);
	});

	it.each([
		["purchased", "purchase"],
		["family", "family"],
		["legacy", "legacy"],
		["free", "none"],
	])("after a restore by a %s account has the source %s", async (accountName, expectedSource) => {
		const { runtime } = createDeviceWithAccount(accountName, false);
		await restorePurchase(runtime, "2.0.0");
		expect(readStoredValue(runtime, storedEntitlement).source).toBe(expectedSource);
	});

	it.each([
		["the store fails", "failing"],
		["the device has no receipt", "free"],
	])("stays unlocked if %s", async (_, accountName) => {
		const { runtime } = createDeviceWithAccount(accountName, false);
		await verifyEntitlement(runtime, "2.0.0");
		expect(readStoredValue(runtime, storedEntitlement).unlocked).toBe(true);
	});

	it("cannot be bought without billing", async () => {
		expect(await purchaseUnlock(createTestDevice().runtime, "2.0.0")).toBe("unavailable");
	});
});
