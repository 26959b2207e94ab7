import {
	ENTITLEMENT_SOURCES,
	type Entitlement,
	getEntitlementSource,
	readOriginalVersion,
} from "@reelhand/models/entitlement";
import * as yup from "yup";
import type { Billing } from "./ports";
import type { Runtime } from "./runtime";
import { createTypeGuard } from "./storage/mirrored-value";
import { defineStoredValue, readStoredValue, writeStoredValue } from "./storage/stored-value";

const entitlementSchema: yup.ObjectSchema<Entitlement> = yup.object({
	unlocked: yup.boolean().required(),
	source: yup.string().oneOf(ENTITLEMENT_SOURCES).required(),
	verifiedAt: yup.number().nullable().defined(),
});

export const storedEntitlement = defineStoredValue(
	"entitlement",
	createTypeGuard<Entitlement>(entitlementSchema),
	{ unlocked: false, source: "none", verifiedAt: null },
);

export type BillingOutcome =
	"unlocked" | "cancelled" | "pending" | "failed" | "nothingToRestore" | "unavailable";

/** A missing or unreadable receipt changes nothing, so it never locks an unlocked user. */
const applyReceipt = async (
	runtime: Runtime,
	billing: Billing,
	firstFreeVersion: string,
): Promise<boolean> => {
	const receipt = await billing.getReceipt();
	if (receipt) {
		const source = getEntitlementSource(receipt, firstFreeVersion);
		if (source !== "none" || readOriginalVersion(receipt)) {
			writeStoredValue(runtime, storedEntitlement, {
				unlocked: source !== "none",
				source,
				verifiedAt: Date.now(),
			});
		}
	}
	return readStoredValue(runtime, storedEntitlement).unlocked;
};

const runBillingOperation = async (
	runtime: Runtime,
	operation: (billing: Billing) => Promise<BillingOutcome>,
): Promise<BillingOutcome> => {
	const { billing } = runtime.ports;
	try {
		return billing ? await operation(billing) : "unavailable";
	} catch {
		return "failed";
	}
};

/** Checks the entitlement against the receipt that is already on the device. */
export const verifyEntitlement = (
	runtime: Runtime,
	firstFreeVersion: string,
): Promise<BillingOutcome> =>
	runBillingOperation(runtime, async (billing) =>
		(await applyReceipt(runtime, billing, firstFreeVersion)) ? "unlocked" : "nothingToRestore",
	);

export const restorePurchase = (
	runtime: Runtime,
	firstFreeVersion: string,
): Promise<BillingOutcome> =>
	runBillingOperation(runtime, async (billing) => {
		await billing.restore();
		return verifyEntitlement(runtime, firstFreeVersion);
	});

export const purchaseUnlock = (
	runtime: Runtime,
	firstFreeVersion: string,
): Promise<BillingOutcome> =>
	runBillingOperation(runtime, async (billing) => {
		const result = await billing.purchase();
		if (result !== "purchased") {
			return result;
		}
		return (await applyReceipt(runtime, billing, firstFreeVersion)) ? "unlocked" : "pending";
	});
