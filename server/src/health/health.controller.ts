import { Controller, Get, Inject } from "@nestjs/common";
import { ApiResponse } from "@nestjs/swagger";
import { BlobRepository } from "../blob/blob.repository";

@Controller("health")
export class HealthController {
	constructor(@Inject(BlobRepository) private readonly repository: BlobRepository) {}

	@Get()
	@ApiResponse({ status: 200, description: "The server can read its database." })
	@ApiResponse({ status: 503, description: "The database is unavailable." })
	async getHealth(): Promise<{ status: "ok" }> {
		await this.repository.checkConnection();
		return { status: "ok" };
	}
}
