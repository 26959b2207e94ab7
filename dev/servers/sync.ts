import type { BlobRepository, StoredBlob } from "../../server/src/blob/blob.repository";
import { createSyncApp } from "../../server/src/create-app";
import { PrismaBlobRepository } from "../../server/src/database/prisma-blob.repository";

class MemoryBlobRepository implements BlobRepository {
	readonly #blobs = new Map<string, StoredBlob>();

	async find(groupId: string): Promise<StoredBlob | null> {
		return this.#blobs.get(groupId) ?? null;
	}

	async insert(blob: StoredBlob): Promise<boolean> {
		const isNew = !this.#blobs.has(blob.groupId);
		if (isNew) {
			this.#blobs.set(blob.groupId, blob);
		}
		return isNew;
	}

	async replace(blob: StoredBlob, expectedEtag: string): Promise<boolean> {
		const current = this.#blobs.get(blob.groupId);
		const isMatch = current?.tokenHash === blob.tokenHash && current.etag === expectedEtag;
		if (isMatch) {
			this.#blobs.set(blob.groupId, blob);
		}
		return isMatch;
	}

	async remove(groupId: string, tokenHash: string): Promise<boolean> {
		return this.#blobs.get(groupId)?.tokenHash === tokenHash && this.#blobs.delete(groupId);
	}

	checkConnection(): Promise<void> {
		return Promise.resolve();
	}
}

export type DevSyncServer = { url: string; repository: BlobRepository; close: () => Promise<void> };

/** Runs the real sync app, on PostgreSQL if `databaseUrl` is given and in memory otherwise. */
export const startDevSyncServer = async ({
	port = 0,
	databaseUrl = "",
	requestsPerMinute = 10_000,
} = {}): Promise<DevSyncServer> => {
	const repository = databaseUrl
		? new PrismaBlobRepository(databaseUrl)
		: new MemoryBlobRepository();
	const app = await createSyncApp(repository, { requestsPerMinute, trustedProxyCount: 0 });
	await app.listen(port, "127.0.0.1");
	return { url: await app.getUrl(), repository, close: () => app.close() };
};
