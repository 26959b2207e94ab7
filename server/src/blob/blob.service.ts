import { randomUUID } from "node:crypto";
import {
	ForbiddenException,
	Inject,
	Injectable,
	NotFoundException,
	PreconditionFailedException,
} from "@nestjs/common";
import type { GroupCredentials } from "./blob.credentials";
import { BlobRepository, type StoredBlob } from "./blob.repository";

@Injectable()
export class BlobService {
	constructor(@Inject(BlobRepository) private readonly repository: BlobRepository) {}

	async getBlob(credentials: GroupCredentials): Promise<StoredBlob> {
		const blob = await this.findAuthorizedBlob(credentials);
		if (!blob) {
			throw new NotFoundException("The group has no blob.");
		}
		return blob;
	}

	/** Creates the blob if `expectedEtag` is undefined, and replaces it otherwise. Returns the new ETag. */
	async putBlob(
		credentials: GroupCredentials,
		content: StoredBlob["content"],
		expectedEtag: string | undefined,
	): Promise<string> {
		// Unlike a counter, a random ETag cannot repeat after a group is deleted and created again.
		const blob = { ...credentials, content, etag: `"${randomUUID()}"` };
		const isStored = await (expectedEtag === undefined
			? this.repository.insert(blob)
			: this.repository.replace(blob, expectedEtag));
		if (isStored) {
			return blob.etag;
		}
		await this.findAuthorizedBlob(credentials);
		throw new PreconditionFailedException("The blob has changed. Fetch it, merge and retry.");
	}

	async deleteBlob(credentials: GroupCredentials): Promise<void> {
		if (!(await this.repository.remove(credentials.groupId, credentials.tokenHash))) {
			await this.findAuthorizedBlob(credentials);
		}
	}

	/** Throws if the group has a blob that belongs to another token. */
	private async findAuthorizedBlob({
		groupId,
		tokenHash,
	}: GroupCredentials): Promise<StoredBlob | null> {
		const blob = await this.repository.find(groupId);
		if (blob && blob.tokenHash !== tokenHash) {
			throw new ForbiddenException("The token does not belong to this group.");
		}
		return blob;
	}
}
