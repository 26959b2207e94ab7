import { join } from "node:path";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { type FakeEnv, startFakeServer } from "../../dev/servers/fake-server";
import { REPOSITORY_ROOT } from "./source-files";

/** Serves an exported single-page app from `directory`, relative to the repository. */
export const startStaticSite = (directory: string) => {
	const root = join(REPOSITORY_ROOT, directory);
	const app = new Hono<FakeEnv>()
		.use(async (context, next) => {
			// Bundles and assets have a content hash in their names.
			if (/^\/(_expo|assets)\//.test(context.req.path)) {
				context.header("Cache-Control", "max-age=31536000, immutable");
			}
			await next();
		})
		.use(serveStatic({ root }))
		.use(serveStatic({ root, path: "index.html" }));
	return startFakeServer(app);
};
