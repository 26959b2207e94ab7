import type { Transport } from "@reelhand/api/http/transport";
import type { Receipt } from "@reelhand/models/entitlement";
import type { Cipher } from "@reelhand/vault/cipher";

export type KeyValueStore = {
	read: (key: string) => string | undefined;
	/** Throws if the store is full. */
	write: (key: string, value: string) => void;
	remove: (key: string) => void;
};

export type EnumerableStore = KeyValueStore & { listKeys: () => string[] };

/** Stores downloaded posters and returns URIs that an image view can load without credentials. */
export type PosterStore = {
	find: (serviceId: string, name: string) => Promise<string | undefined>;
	save: (serviceId: string, name: string, bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
	removeAll: (serviceId: string) => void;
};

/** Calls `listener` with the current value and again on every change, for the life of the app. */
export type FlagObserver = (listener: (value: boolean) => void) => void;

/** The app store's billing. Each method rejects if the store fails. */
export type Billing = {
	purchase: () => Promise<"purchased" | "cancelled" | "pending">;
	restore: () => Promise<void>;
	/** Resolves to null if the device holds no receipt. */
	getReceipt: () => Promise<Receipt | null>;
};

export type StatePorts = {
	transport: Transport;
	cipher: Cipher;
	/** Returns a random UUID. */
	generateId: () => string;
	settingsStore: KeyValueStore;
	secretStore: KeyValueStore;
	cacheStore: EnumerableStore;
	posterStore: PosterStore;
	/** Reports whether there is a network link. A link without internet access counts. */
	observeNetwork: FlagObserver;
	observeForeground: FlagObserver;
	billing?: Billing;
};
