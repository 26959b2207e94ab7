export type StoredBlob = {
	groupId: string;
	tokenHash: string;
	etag: string;
	content: Uint8Array<ArrayBuffer>;
};

/** Each method is one atomic operation, so any number of server processes can share a store. */
export abstract class BlobRepository {
	abstract find(groupId: string): Promise<StoredBlob | null>;
	/** Resolves to false if the group already has a blob. */
	abstract insert(blob: StoredBlob): Promise<boolean>;
	/** Resolves to false unless the stored blob has `blob.tokenHash` and `expectedEtag`. */
	abstract replace(blob: StoredBlob, expectedEtag: string): Promise<boolean>;
	/** Resolves to false unless the stored blob has `tokenHash`. */
	abstract remove(groupId: string, tokenHash: string): Promise<boolean>;
	abstract checkConnection(): Promise<void>;
}
