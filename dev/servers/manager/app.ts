import { Hono } from "hono";
import { cors } from "hono/cors";
import type { FakeApp, FakeEnv } from "../fake-server";
import { createActivityRoutes } from "./activity-routes";
import { createCommandRoutes } from "./command-routes";
import { createEpisodeRoutes } from "./episode-routes";
import { createLibraryRoutes } from "./library-routes";
import { createLookupRoutes } from "./lookup-routes";
import { createQueueRoutes } from "./queue-routes";
import { createReleaseRoutes } from "./release-routes";
import type { FakeManager } from "./state";
import { createSystemRoutes } from "./system-routes";

export const createManagerApp = (manager: FakeManager): FakeApp => {
	const api = new Hono<FakeEnv>().use(cors()).use(async (context, next) => {
		const apiKey =
			context.req.query("apikey") ??
			context.req.header("X-Api-Key") ??
			context.req.header("Authorization")?.replace("Bearer ", "");
		if (apiKey !== manager.apiKey) {
			return context.body(null, 401);
		}
		await next();
		if (context.req.method !== "GET") {
			manager.revision++;
		}
	});
	const routeFactories = [
		createSystemRoutes,
		createLookupRoutes,
		createLibraryRoutes,
		createQueueRoutes,
		createActivityRoutes,
		createCommandRoutes,
		createReleaseRoutes,
	];
	for (const createRoutes of manager.kind === "series"
		? [...routeFactories, createEpisodeRoutes]
		: routeFactories) {
		api.route("/", createRoutes(manager));
	}
	api.all("*", (context) => context.body(null, 404));
	// Any other path lands on the web interface.
	return new Hono<FakeEnv>()
		.route("/api/v3", api)
		.get("*", (context) =>
			context.html("<!doctype html><html><body><div id='root'></div></body></html>"),
		);
};
