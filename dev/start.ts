import { execFileSync, spawn } from "node:child_process";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { DEV_PORTS, getLoopbackUrl } from "./logins";
import { createControlApp } from "./servers/control-page";
import { startFakeServer } from "./servers/fake-server";
import { startFakeStack } from "./servers/stack";
import { startDevSyncServer } from "./servers/sync";

const MAX_LIBRARY_SIZE = 50_000;

const { values: options } = parseArgs({
	options: {
		tv: { type: "boolean" },
		movies: { type: "string" },
		series: { type: "string" },
		containers: { type: "string" },
	},
});

const parseCount = (name: "movies" | "series" | "containers"): number | undefined => {
	const text = options[name];
	if (text !== undefined && (!/^\d+$/.test(text) || Number(text) > MAX_LIBRARY_SIZE)) {
		console.error(`--${name} must be an integer from 0 to ${MAX_LIBRARY_SIZE}, but is "${text}".`);
		process.exit(1);
	}
	return text === undefined ? undefined : Number(text);
};

const startServers = async (): Promise<void> => {
	const databaseUrl = process.env.DATABASE_URL;
	if (databaseUrl) {
		execFileSync("npm", ["run", "migrate", "--workspace", "server"], { stdio: "inherit" });
	}
	const stack = await startFakeStack({
		ports: DEV_PORTS,
		movieCount: parseCount("movies"),
		seriesCount: parseCount("series"),
		containerCount: parseCount("containers"),
	});
	await startDevSyncServer({ port: DEV_PORTS.sync, databaseUrl });
	await startFakeServer(
		createControlApp(stack, `http://localhost:${DEV_PORTS.phone}`),
		DEV_PORTS.control,
	);
};

// `npm run dev` and `npm run dev:tv` share one set of servers, started by whichever runs first.
const controlUrl = getLoopbackUrl(DEV_PORTS.control);
await fetch(controlUrl).catch(startServers);

const port = options.tv ? DEV_PORTS.tv : DEV_PORTS.phone;
console.log(`\n${options.tv ? "Reelhand TV " : "Reelhand    "}      http://localhost:${port}`);
if (!options.tv) {
	console.log(`Watch and widget  http://localhost:${port}/companions.html`);
}
console.log(`Dev controls      ${controlUrl}\n`);

const expoCliPath = fileURLToPath(import.meta.resolve("expo/bin/cli"));
spawn(process.execPath, [expoCliPath, "start", "--localhost", "--port", String(port)], {
	cwd: new URL(options.tv ? "tv" : ".", import.meta.url),
	env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
	stdio: "inherit",
}).on("exit", (exitCode) => process.exit(exitCode));
