import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { text } from "node:stream/consumers";
import { describe, expect, it } from "vitest";
import { DATABASE_URL } from "../../test/support/environment";
import {
	createBlobClient,
	spawnSyncServer,
	startSyncProcess,
} from "../../test/support/sync-server";
import { closeAfterTest } from "../../test/support/test-servers";

/** A TCP relay in front of PostgreSQL whose connections can be cut. */
const startDatabaseRelay = async () => {
	const url = new URL(DATABASE_URL);
	const target = { host: url.hostname, port: Number(url.port || 5432) };
	const sockets: Socket[] = [];
	let isConnected = true;
	const relay = createServer((socket) => {
		if (!isConnected) {
			return socket.destroy();
		}
		const upstream = connect(target);
		sockets.push(socket, upstream);
		socket
			.on("error", () => upstream.destroy())
			.pipe(upstream)
			.on("error", () => socket.destroy())
			.pipe(socket);
	});
	await once(relay.listen(0, "127.0.0.1"), "listening");
	url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
	const setConnected = (value: boolean) => {
		isConnected = value;
		for (const socket of sockets.splice(0)) {
			socket.destroy();
		}
	};
	return { url: url.href, setConnected, close: () => relay.close() };
};

describe("the server process", () => {
	it("exits with one line without DATABASE_URL", async () => {
		const child = spawnSyncServer({ DATABASE_URL: "" });
		const [errorOutput, [exitCode]] = await Promise.all([text(child.stderr), once(child, "exit")]);
		expect(errorOutput).toMatch(/^DATABASE_URL is not set\..*\n$/);
		expect(exitCode).toBe(1);
	});
});

describe.runIf(DATABASE_URL)("server processes on PostgreSQL", () => {
	it.each(["create", "replace"])("let exactly one of 50 racing writes %s a blob", async (mode) => {
		const servers = await Promise.all([
			closeAfterTest(startSyncProcess()),
			closeAfterTest(startSyncProcess()),
		]);
		const firstClient = createBlobClient(servers[0].url);
		const clients = [
			firstClient,
			createBlobClient(servers[1].url, firstClient.groupId, firstClient.token),
		];
		const etag =
			mode === "replace" ? (await firstClient.putBlob("initial")).headers.get("etag") : null;

		const statuses = await Promise.all(
			Array.from(
				{ length: 50 },
				async (_, index) => (await clients[index % 2].putBlob(`write ${index}`, etag)).status,
			),
		);

		expect([...statuses].sort()).toEqual([204, ...Array(49).fill(412)]);
		expect(await (await firstClient.getBlob()).text()).toBe(`write ${statuses.indexOf(204)}`);
	});

	it("keep an acknowledged write after being killed", async () => {
		const server = await startSyncProcess();
		const client = createBlobClient(server.url);
		await client.putBlob("durable");
		await server.close();
		const restarted = await closeAfterTest(startSyncProcess());
		expect(
			await (await createBlobClient(restarted.url, client.groupId, client.token).getBlob()).text(),
		).toBe("durable");
	});

	it("answer 503 without the database and then recover", async () => {
		const relay = await closeAfterTest(startDatabaseRelay());
		const server = await closeAfterTest(startSyncProcess(relay.url));
		const client = createBlobClient(server.url);
		const getStatuses = async () => [
			(await client.getBlob()).status,
			(await fetch(`${server.url}/health`)).status,
		];
		await client.putBlob("first");
		relay.setConnected(false);
		expect(await getStatuses()).toEqual([503, 503]);
		relay.setConnected(true);
		expect(await getStatuses()).toEqual([200, 200]);
	});
});
