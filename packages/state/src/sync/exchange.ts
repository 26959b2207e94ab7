import {
	downloadSyncBlob,
	type SyncBlob,
	type SyncGroup,
	uploadSyncBlob,
} from "@reelhand/api/sync";
import { adoptServiceIds } from "@reelhand/models/service-identity";
import type { PortableSettings } from "@reelhand/models/settings";
import { mergeRecords } from "@reelhand/models/settings-merge";
import { SyncError } from "@reelhand/models/sync-error";
import type { Cipher } from "@reelhand/vault/cipher";
import { decryptSettings, encryptSettings, parseEnvelope } from "@reelhand/vault/envelope";
import { deriveSyncKeys, type SyncMembership } from "@reelhand/vault/sync-code";
import { VaultError } from "@reelhand/vault/vault-error";
import { dequal } from "dequal";
import type { Runtime } from "../runtime";
import { commitSettings, readPortableSettings } from "../settings/commit";

const MAX_ATTEMPT_COUNT = 5;

export const getSyncGroup = ({ serverUrl, code }: SyncMembership): SyncGroup => {
	const { groupId, accessToken } = deriveSyncKeys(code);
	return { serverUrl, groupId, accessToken };
};

const decryptBlob = async (
	cipher: Cipher,
	key: Uint8Array,
	blob: SyncBlob,
): Promise<PortableSettings> => {
	try {
		return await decryptSettings(cipher, key, parseEnvelope(blob.text));
	} catch (error) {
		throw new SyncError(
			error instanceof VaultError && error.kind === "newerVersion"
				? "newerVersion"
				: "cannotDecrypt",
		);
	}
};

/** Only `create` uploads where the group has no blob. Only `join` matches services by their address. */
type ExchangeMode = "create" | "join" | "update";

const mergeAndUpload = async (
	runtime: Runtime,
	membership: SyncMembership,
	mode: ExchangeMode,
): Promise<void> => {
	const { transport, cipher } = runtime.ports;
	const group = getSyncGroup(membership);
	const { encryptionKey } = deriveSyncKeys(membership.code);
	const blob = await downloadSyncBlob(transport, group);
	if (!blob && mode !== "create") {
		throw new SyncError("groupNotFound");
	}
	const remote = blob && (await decryptBlob(cipher, encryptionKey, blob));
	const local = readPortableSettings(runtime);
	if (remote && !dequal(remote, local)) {
		const { records } = mode === "join" ? adoptServiceIds(local, remote) : local;
		commitSettings(runtime, {
			records: mergeRecords(records, remote.records),
			secrets: remote.secrets,
		});
	}
	const merged = readPortableSettings(runtime);
	if (!dequal(merged, remote)) {
		await uploadSyncBlob(
			transport,
			group,
			await encryptSettings(cipher, encryptionKey, merged),
			blob?.etag,
		);
	}
};

/** Merges the group's blob into the local settings and uploads the result, repeating after a conflict. */
export const exchangeSettings = async (
	runtime: Runtime,
	membership: SyncMembership,
	mode: ExchangeMode,
): Promise<void> => {
	for (let attempt = 1; ; attempt++) {
		try {
			return await mergeAndUpload(runtime, membership, mode);
		} catch (error) {
			const isConflict = error instanceof SyncError && error.kind === "conflict";
			if (!isConflict || attempt === MAX_ATTEMPT_COUNT) {
				throw error;
			}
		}
	}
};
