import { ConfigError, readServerConfig, type ServerConfig } from "./config";
import { createSyncApp } from "./create-app";
import { PrismaBlobRepository } from "./database/prisma-blob.repository";

const startServer = async (config: ServerConfig): Promise<void> => {
	const app = await createSyncApp(new PrismaBlobRepository(config.databaseUrl), config);
	app.enableShutdownHooks();
	await app.listen(config.port, config.host);
	console.log(`Reelhand sync server listening on ${await app.getUrl()}`);
};

try {
	await startServer(readServerConfig(process.env));
} catch (error) {
	if (!(error instanceof ConfigError)) {
		throw error;
	}
	console.error(error.message);
	process.exitCode = 1;
}
