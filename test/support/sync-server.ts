import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { join } from "node:path";
import { requireItem } from "../../dev/servers/random";
import { DATABASE_URL } from "./environment";
import { REPOSITORY_ROOT } from "./source-files";

/** A client for one new group, at the HTTP level. */
export const createBlobClient = (
	serverUrl: string,
	groupId = randomBytes(16).toString("hex"),
	token = randomBytes(32).toString("hex"),
) => {
	const sendRequest = (method: string, headers = {}, body?: string) =>
		fetch(`${serverUrl}/v1/groups/${groupId}/blob`, {
			method,
			body,
			headers: {
				Authorization: `Bearer ${token}`,
				"Content-Type": "application/octet-stream",
				...headers,
			},
		});
	return {
		groupId,
		token,
		sendRequest,
		getBlob: () => sendRequest("GET"),
		putBlob: (body: string, etag?: string | null) =>
			sendRequest("PUT", etag ? { "If-Match": etag } : { "If-None-Match": "*" }, body),
	};
};

export const spawnSyncServer = (environment: Record<string, string>, entryPath = "src/main.ts") =>
	spawn(process.execPath, ["--import", "tsx", entryPath], {
		cwd: join(REPOSITORY_ROOT, "server"),
		env: { ...process.env, PORT: "0", ...environment },
	});

/** Runs the server as a process of its own: the production entry point, or the in-memory one without a database. */
export const startSyncProcess = async (databaseUrl = DATABASE_URL) => {
	const child = spawnSyncServer(
		{ DATABASE_URL: databaseUrl, REQUESTS_PER_MINUTE: "10000000" },
		databaseUrl ? undefined : "../test/support/run-memory-sync-server.ts",
	);
	const [firstOutput] = await once(child.stdout, "data");
	const exited = once(child, "exit");
	return {
		url: requireItem(/http:\S+/.exec(String(firstOutput))?.[0]),
		close: async () => {
			child.kill("SIGKILL");
			await exited;
		},
	};
};
