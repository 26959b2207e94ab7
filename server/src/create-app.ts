import { BLOB_CONTENT_TYPE } from "./blob/blob.controller";
import { BlobModule } from "./blob/blob.module";
import { BlobRepository } from "./blob/blob.repository";
import type { HttpConfig } from "./config";
import { HealthModule } from "./health/health.module";
import "reflect-metadata";
import { Module } from "@nestjs/common";
import { NestFactory } from "@nestjs/core";
import type { NestExpressApplication } from "@nestjs/platform-express";
import { DocumentBuilder, SwaggerModule } from "@nestjs/swagger";
import { rateLimit } from "express-rate-limit";
import helmet from "helmet";

const MAX_BLOB_BYTES = 1_000_000;

@Module({ imports: [BlobModule, HealthModule] })
class AppModule {}

export const createSyncApp = async (
	repository: BlobRepository,
	config: HttpConfig,
): Promise<NestExpressApplication> => {
	const app = await NestFactory.create<NestExpressApplication>(
		{
			module: AppModule,
			global: true,
			providers: [{ provide: BlobRepository, useValue: repository }],
			exports: [BlobRepository],
		},
		{ bodyParser: false, forceCloseConnections: true, logger: ["error", "warn"] },
	);
	app.set("trust proxy", config.trustedProxyCount);
	app.use(helmet());
	// Requests carry a bearer token and no cookies, so any origin is safe.
	app.enableCors({ exposedHeaders: ["ETag"] });
	// `validate` is off because its diagnostics print client addresses.
	app.use("/v1", rateLimit({ windowMs: 60_000, limit: config.requestsPerMinute, validate: false }));
	app.useBodyParser("raw", { type: BLOB_CONTENT_TYPE, limit: MAX_BLOB_BYTES, inflate: false });

	const description = new DocumentBuilder()
		.setTitle("Reelhand sync API")
		.setVersion("1")
		.addBearerAuth()
		.build();
	SwaggerModule.setup("openapi", app, () => SwaggerModule.createDocument(app, description), {
		ui: false,
		raw: ["json"],
		jsonDocumentUrl: "openapi.json",
	});
	return app;
};
