import { createHash } from "node:crypto";
import {
	BadRequestException,
	createParamDecorator,
	type ExecutionContext,
	UnauthorizedException,
} from "@nestjs/common";
import type { Request } from "express";

export const GROUP_ID_PATTERN = /^[0-9a-f]{32}$/;
const AUTHORIZATION_PATTERN = /^Bearer ([0-9a-f]{64})$/;

export type GroupCredentials = { groupId: string; tokenHash: string };

/** Validates the group id and bearer token. The token has 256 random bits, so a fast hash suffices. */
export const Credentials = createParamDecorator(
	(_data: unknown, context: ExecutionContext): GroupCredentials => {
		const request = context.switchToHttp().getRequest<Request<{ groupId: string }>>();
		const { groupId } = request.params;
		if (!GROUP_ID_PATTERN.test(groupId)) {
			throw new BadRequestException("groupId must be 32 lower-case hexadecimal characters.");
		}
		const token = AUTHORIZATION_PATTERN.exec(request.headers.authorization ?? "")?.[1];
		if (!token) {
			throw new UnauthorizedException(
				"Authorization must be a bearer token of 64 lower-case hexadecimal characters.",
			);
		}
		return { groupId, tokenHash: createHash("sha256").update(token).digest("hex") };
	},
);
