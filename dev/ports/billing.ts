import type { Receipt } from "@reelhand/models/entitlement";
import type { Billing, KeyValueStore } from "@reelhand/state/ports";

type StoreAccount = {
	label: string;
	receipt: Receipt;
	purchaseResult?: "cancelled" | "pending";
	isStoreDown?: boolean;
};

const FREE_RECEIPT: Receipt = { originalVersion: "2.0.0", unlockOwnership: null };

export const STORE_ACCOUNTS: Record<string, StoreAccount> = {
	free: { label: "Free; a purchase succeeds", receipt: FREE_RECEIPT },
	purchased: {
		label: "Has bought the unlock",
		receipt: { ...FREE_RECEIPT, unlockOwnership: "purchased" },
	},
	family: {
		label: "Shared by family",
		receipt: { ...FREE_RECEIPT, unlockOwnership: "familyShared" },
	},
	legacy: {
		label: "Had the app before it was free",
		receipt: { ...FREE_RECEIPT, originalVersion: "1.10" },
	},
	cancelling: {
		label: "A purchase is cancelled",
		receipt: FREE_RECEIPT,
		purchaseResult: "cancelled",
	},
	pending: {
		label: "A purchase awaits approval",
		receipt: FREE_RECEIPT,
		purchaseResult: "pending",
	},
	failing: { label: "The store fails", receipt: FREE_RECEIPT, isStoreDown: true },
};

const ACCOUNT_KEY = "store-account";
const HAS_RECEIPT_KEY = "has-receipt";

/** A device holds no receipt until a purchase or a restore, unless `hasReceipt` is set. */
export const selectStoreAccount = (
	store: KeyValueStore,
	accountName: string,
	hasReceipt: boolean,
): void => {
	store.write(ACCOUNT_KEY, accountName);
	store.write(HAS_RECEIPT_KEY, String(hasReceipt));
};

export const createFakeBilling = (store: KeyValueStore): Billing => {
	const getAccount = (): StoreAccount => {
		const account = STORE_ACCOUNTS[store.read(ACCOUNT_KEY) ?? "free"];
		if (!account || account.isStoreDown) {
			throw new Error("The app store is unavailable");
		}
		return account;
	};
	return {
		purchase: async () => {
			const { purchaseResult } = getAccount();
			if (!purchaseResult) {
				selectStoreAccount(store, "purchased", true);
			}
			return purchaseResult ?? "purchased";
		},
		restore: async () => {
			getAccount();
			store.write(HAS_RECEIPT_KEY, "true");
		},
		getReceipt: async () => {
			const { receipt } = getAccount();
			return store.read(HAS_RECEIPT_KEY) === "true" ? receipt : null;
		},
	};
};
