import { deleteSyncBlob } from "@reelhand/api/sync";
import { SYNC_ERROR_KINDS, SyncError, type SyncErrorKind } from "@reelhand/models/sync-error";
import {
	generateSyncCode,
	type SyncMembership,
	syncMembershipSchema,
} from "@reelhand/vault/sync-code";
import pLimit from "p-limit";
import * as yup from "yup";
import { isForegroundAtom, isOnlineAtom, memoizePerRuntime, type Runtime } from "../runtime";
import { localEditCountAtom } from "../settings/commit";
import { readSecret } from "../settings/secrets";
import {
	createTypeGuard,
	removeMirroredValue,
	writeMirroredValue,
} from "../storage/mirrored-value";
import { defineStoredValue, readStoredValue, writeStoredValue } from "../storage/stored-value";
import { exchangeSettings, getSyncGroup } from "./exchange";

const MEMBERSHIP_KEY = "sync-membership";

const syncStateSchema = yup.object({
	enabled: yup.boolean().required(),
	lastSyncedAt: yup.number().nullable().defined(),
	error: yup.string().oneOf(SYNC_ERROR_KINDS).nullable().defined(),
});

const DISABLED_STATE = { enabled: false, lastSyncedAt: null, error: null };

export const storedSyncState = defineStoredValue(
	"sync",
	createTypeGuard(syncStateSchema),
	DISABLED_STATE,
);

// Sync operations run one at a time, so that leaving cannot interleave with an upload.
const getOperationQueue = memoizePerRuntime(() => pLimit(1));

export const getSyncErrorKind = (error: unknown): SyncErrorKind =>
	error instanceof SyncError ? error.kind : "storage";

export const readSyncMembership = (runtime: Runtime): SyncMembership | undefined =>
	readSecret(runtime, MEMBERSHIP_KEY, createTypeGuard(syncMembershipSchema));

const requireSyncMembership = (runtime: Runtime): SyncMembership => {
	const membership = readSyncMembership(runtime);
	if (!membership) {
		throw new SyncError("storage");
	}
	return membership;
};

const storeMembership = (
	runtime: Runtime,
	membership: SyncMembership,
	lastSyncedAt: number | null,
): void => {
	writeMirroredValue(runtime.ports.secretStore, MEMBERSHIP_KEY, membership);
	writeStoredValue(runtime, storedSyncState, { enabled: true, lastSyncedAt, error: null });
};

/**
 * Syncs if sync is on and records the outcome in `storedSyncState`. A blob that another device
 * deleted is uploaded again only if `recreateGroup` is set.
 */
export const synchronizeSettings = (
	runtime: Runtime,
	{ recreateGroup = false } = {},
): Promise<void> =>
	getOperationQueue(runtime)(async () => {
		const state = readStoredValue(runtime, storedSyncState);
		if (!state.enabled) {
			return;
		}
		try {
			await exchangeSettings(
				runtime,
				requireSyncMembership(runtime),
				recreateGroup || state.lastSyncedAt === null ? "create" : "update",
			);
			writeStoredValue(runtime, storedSyncState, {
				enabled: true,
				lastSyncedAt: Date.now(),
				error: null,
			});
		} catch (error) {
			writeStoredValue(runtime, storedSyncState, { ...state, error: getSyncErrorKind(error) });
		}
	});

export const createSyncGroup = (runtime: Runtime, serverUrl: string): Promise<void> => {
	storeMembership(runtime, { serverUrl, code: generateSyncCode(runtime.ports.cipher) }, null);
	return synchronizeSettings(runtime);
};

/** Rejects with a `SyncError`, and leaves sync off, unless the first exchange succeeds. */
export const joinSyncGroup = (runtime: Runtime, membership: SyncMembership): Promise<void> =>
	getOperationQueue(runtime)(async () => {
		await exchangeSettings(runtime, membership, "join");
		storeMembership(runtime, membership, Date.now());
	});

/** Local settings stay. Rejects with a `SyncError`, and stays in the group, if the deletion fails. */
export const leaveSyncGroup = (runtime: Runtime, { deleteBlob = false } = {}): Promise<void> =>
	getOperationQueue(runtime)(async () => {
		if (deleteBlob) {
			await deleteSyncBlob(runtime.ports.transport, getSyncGroup(requireSyncMembership(runtime)));
		}
		writeStoredValue(runtime, storedSyncState, DISABLED_STATE);
		removeMirroredValue(runtime.ports.secretStore, MEMBERSHIP_KEY);
	});

/** Syncs now, after every local edit, and whenever the app returns to the foreground or the network. */
export const startAutomaticSync = (runtime: Runtime): void => {
	const { store } = runtime;
	const synchronizeIfInForeground = (): void => {
		if (store.get(isForegroundAtom)) {
			void synchronizeSettings(runtime);
		}
	};
	store.sub(localEditCountAtom, synchronizeIfInForeground);
	store.sub(isForegroundAtom, synchronizeIfInForeground);
	store.sub(isOnlineAtom, () => {
		if (store.get(isOnlineAtom)) {
			synchronizeIfInForeground();
		}
	});
	synchronizeIfInForeground();
};
