import { beforeAll, beforeEach, describe, expect, it } from "vitest";
import { type DevSyncServer, startDevSyncServer } from "../../../dev/servers/sync";
import { DATABASE_URL } from "../../../test/support/environment";
import { createBlobClient } from "../../../test/support/sync-server";
import { closeAfterTest } from "../../../test/support/test-servers";

for (const { name, databaseUrl } of [
	{ name: "memory", databaseUrl: undefined },
	{ name: "PostgreSQL", databaseUrl: DATABASE_URL },
]) {
	describe.skipIf(databaseUrl === "")(`the blob API on ${name}`, () => {
		let server: DevSyncServer;
		let client: ReturnType<typeof createBlobClient>;
		beforeAll(async () => {
			server = await startDevSyncServer({ databaseUrl });
			return server.close;
		});
		beforeEach(() => {
			client = createBlobClient(server.url);
		});

		it("returns a stored blob with its ETag", async () => {
			const etag = (await client.putBlob("first")).headers.get("etag");
			const response = await client.getBlob();
			expect([await response.text(), response.headers.get("etag")]).toEqual(["first", etag]);
		});

		it("replaces a blob only once for one ETag", async () => {
			const etag = (await client.putBlob("first")).headers.get("etag");
			expect((await client.putBlob("second", etag)).status).toBe(204);
			expect((await client.putBlob("third", etag)).status).toBe(412);
		});

		it("does not create a blob twice", async () => {
			await client.putBlob("first");
			expect((await client.putBlob("second")).status).toBe(412);
		});

		it("refuses an unconditional write", async () => {
			expect((await client.sendRequest("PUT", {}, "first")).status).toBe(428);
		});

		it("deletes a blob", async () => {
			await client.putBlob("first");
			await client.sendRequest("DELETE");
			expect((await client.getBlob()).status).toBe(404);
		});

		it.each(["GET", "PUT", "DELETE"])("refuses %s with another token", async (method) => {
			const etag = (await client.putBlob("first")).headers.get("etag");
			const response = await createBlobClient(server.url, client.groupId).sendRequest(
				method,
				{ "If-Match": etag },
				method === "PUT" ? "second" : undefined,
			);
			expect([response.status, await (await client.getBlob()).text()]).toEqual([403, "first"]);
		});

		it("refuses a malformed token", async () => {
			expect((await createBlobClient(server.url, client.groupId, "short").getBlob()).status).toBe(
				401,
			);
		});

		it("refuses a malformed group id", async () => {
			expect((await createBlobClient(server.url, "not-an-id").getBlob()).status).toBe(400);
		});

		it.each([
			[0, 415],
			[1_000_000, 204],
			[1_000_001, 413],
		])("answers a body of %i bytes with %i", async (byteCount, expectedStatus) => {
			expect((await client.putBlob("x".repeat(byteCount))).status).toBe(expectedStatus);
		});
	});
}

describe("the sync app", () => {
	it("limits the request rate", async () => {
		const client = createBlobClient(
			(await closeAfterTest(startDevSyncServer({ requestsPerMinute: 2 }))).url,
		);
		const responses = [await client.getBlob(), await client.getBlob(), await client.getBlob()];
		expect(responses.map(({ status }) => status)).toEqual([404, 404, 429]);
	});

	it("describes its routes in OpenAPI", async () => {
		const server = await closeAfterTest(startDevSyncServer());
		const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
		expect(Object.keys(paths["/v1/groups/{groupId}/blob"])).toEqual(["get", "put", "delete"]);
	});
});
