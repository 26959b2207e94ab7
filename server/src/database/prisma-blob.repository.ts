import { Logger, type OnModuleDestroy, ServiceUnavailableException } from "@nestjs/common";
import { PrismaPg } from "@prisma/adapter-pg";
import type { BlobRepository, StoredBlob } from "../blob/blob.repository";
import { Prisma, PrismaClient } from "../generated/client";

const DATABASE_TIMEOUT_MS = 5000;

const logger = new Logger("Database");

/** Logs only the error code, because Prisma's messages can quote query arguments. */
const throwUnavailable = (error: unknown): never => {
	logger.error(
		`Query failed: ${error instanceof Prisma.PrismaClientKnownRequestError ? error.code : "connection error"}`,
	);
	throw new ServiceUnavailableException("The database is unavailable.");
};

export class PrismaBlobRepository implements BlobRepository, OnModuleDestroy {
	private readonly prisma: PrismaClient;

	constructor(databaseUrl: string) {
		const adapter = new PrismaPg({
			connectionString: databaseUrl,
			connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
			query_timeout: DATABASE_TIMEOUT_MS,
		});
		this.prisma = new PrismaClient({ adapter });
	}

	find(groupId: string): Promise<StoredBlob | null> {
		return this.prisma.syncBlob.findUnique({ where: { groupId } }).catch(throwUnavailable);
	}

	async insert(blob: StoredBlob): Promise<boolean> {
		const { count } = await this.prisma.syncBlob
			.createMany({ data: blob, skipDuplicates: true })
			.catch(throwUnavailable);
		return count === 1;
	}

	async replace(
		{ groupId, tokenHash, etag, content }: StoredBlob,
		expectedEtag: string,
	): Promise<boolean> {
		const { count } = await this.prisma.syncBlob
			.updateMany({ where: { groupId, tokenHash, etag: expectedEtag }, data: { etag, content } })
			.catch(throwUnavailable);
		return count === 1;
	}

	async remove(groupId: string, tokenHash: string): Promise<boolean> {
		const { count } = await this.prisma.syncBlob
			.deleteMany({ where: { groupId, tokenHash } })
			.catch(throwUnavailable);
		return count === 1;
	}

	async checkConnection(): Promise<void> {
		// Reading the table also fails if the migrations have not been applied.
		await this.find("");
	}

	onModuleDestroy(): Promise<void> {
		return this.prisma.$disconnect();
	}
}
