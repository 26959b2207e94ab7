import {
	Body,
	Controller,
	Delete,
	Get,
	Headers,
	HttpCode,
	HttpException,
	HttpStatus,
	Inject,
	Put,
	Res,
	StreamableFile,
	UnsupportedMediaTypeException,
} from "@nestjs/common";
import {
	ApiBearerAuth,
	ApiBody,
	ApiConsumes,
	ApiHeader,
	ApiParam,
	ApiProduces,
	ApiResponse,
} from "@nestjs/swagger";
import type { Response } from "express";
import { Credentials, GROUP_ID_PATTERN, type GroupCredentials } from "./blob.credentials";
import { BlobService } from "./blob.service";

export const BLOB_CONTENT_TYPE = "application/octet-stream";

const BINARY_SCHEMA = { type: "string", format: "binary" };

@Controller("v1/groups/:groupId/blob")
@ApiBearerAuth()
@ApiParam({ name: "groupId", schema: { type: "string", pattern: GROUP_ID_PATTERN.source } })
@ApiResponse({ status: 400, description: "The group id is malformed." })
@ApiResponse({ status: 401, description: "The token is missing or malformed." })
@ApiResponse({ status: 403, description: "The token belongs to another group." })
@ApiResponse({ status: 429, description: "The client exceeded the rate limit." })
@ApiResponse({ status: 503, description: "The database is unavailable." })
export class BlobController {
	constructor(@Inject(BlobService) private readonly blobService: BlobService) {}

	@Get()
	@ApiProduces(BLOB_CONTENT_TYPE)
	@ApiResponse({
		status: 200,
		description: "The blob, with its ETag header.",
		schema: BINARY_SCHEMA,
	})
	@ApiResponse({ status: 404, description: "The group has no blob." })
	async getBlob(
		@Credentials() credentials: GroupCredentials,
		@Res({ passthrough: true }) response: Response,
	): Promise<StreamableFile> {
		const blob = await this.blobService.getBlob(credentials);
		response.set({ ETag: blob.etag, "Cache-Control": "no-store" });
		return new StreamableFile(blob.content, { type: BLOB_CONTENT_TYPE });
	}

	@Put()
	@HttpCode(HttpStatus.NO_CONTENT)
	@ApiConsumes(BLOB_CONTENT_TYPE)
	@ApiBody({ schema: BINARY_SCHEMA })
	@ApiHeader({ name: "if-match", required: false, description: "The ETag of the blob to replace." })
	@ApiHeader({ name: "if-none-match", required: false, description: "`*` to create the blob." })
	@ApiResponse({ status: 204, description: "Stored. The ETag header identifies the new blob." })
	@ApiResponse({ status: 412, description: "The precondition does not hold." })
	@ApiResponse({ status: 413, description: "The body exceeds 1 MB." })
	@ApiResponse({ status: 415, description: "The body is empty or has another content type." })
	@ApiResponse({ status: 428, description: "Neither precondition header is present." })
	async putBlob(
		@Credentials() credentials: GroupCredentials,
		@Headers("if-match") expectedEtag: string | undefined,
		@Headers("if-none-match") ifNoneMatch: string | undefined,
		@Body() body: unknown,
		@Res({ passthrough: true }) response: Response,
	): Promise<void> {
		if (expectedEtag === undefined && ifNoneMatch !== "*") {
			throw new HttpException(
				"Send If-Match with an ETag, or If-None-Match: *.",
				HttpStatus.PRECONDITION_REQUIRED,
			);
		}
		if (!Buffer.isBuffer(body) || body.length === 0) {
			throw new UnsupportedMediaTypeException(`The body must be non-empty ${BLOB_CONTENT_TYPE}.`);
		}
		response.set(
			"ETag",
			await this.blobService.putBlob(credentials, new Uint8Array(body), expectedEtag),
		);
	}

	@Delete()
	@HttpCode(HttpStatus.NO_CONTENT)
	@ApiResponse({ status: 204, description: "The group no longer has a blob." })
	deleteBlob(@Credentials() credentials: GroupCredentials): Promise<void> {
		return this.blobService.deleteBlob(credentials);
	}
}
