import { Hono, type MiddlewareHandler } from "hono";
import { cors } from "hono/cors";
import { type FakeApp, type FakeEnv, startFakeServer } from "../../dev/servers/fake-server";

/** Serves `app` behind a proxy that lets `guard` refuse each request. */
export const startProxy = (app: FakeApp, guard: MiddlewareHandler) =>
	startFakeServer(
		new Hono<FakeEnv>()
			.use(cors({ exposeHeaders: ["WWW-Authenticate"] }))
			.use(guard)
			.route("/", app),
	);

export const PROXY_HEADERS = [
	{ name: "CF-Access-Client-Id", value: "marked-client-id" },
	{ name: "CF-Access-Client-Secret", value: "marked-client-secret" },
];

export const requireProxyHeaders: MiddlewareHandler = async (context, next) =>
	PROXY_HEADERS.every(({ name, value }) => context.req.header(name) === value)
		? next()
		: context.html("<html>Forbidden</html>", 403);
