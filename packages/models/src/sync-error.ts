export const SYNC_ERROR_KINDS = [
	"unreachable",
	"refused",
	"conflict",
	"groupNotFound",
	"cannotDecrypt",
	"newerVersion",
	"storage",
] as const;
export type SyncErrorKind = (typeof SYNC_ERROR_KINDS)[number];

export class SyncError extends Error {
	readonly kind: SyncErrorKind;

	constructor(kind: SyncErrorKind) {
		super(`Sync failed: ${kind}`);
		this.name = "SyncError";
		this.kind = kind;
	}
}
