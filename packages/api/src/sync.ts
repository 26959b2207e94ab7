import { SyncError } from "@reelhand/models/sync-error";
import { type HttpResponse, sendHttpRequest } from "./http/send-request";
import type { Transport, TransportRequest } from "./http/transport";

export type SyncGroup = { serverUrl: string; groupId: string; accessToken: string };

export type SyncBlob = { text: string; etag: string };

const sendBlobRequest = async (
	transport: Transport,
	group: SyncGroup,
	request: Omit<TransportRequest, "url">,
): Promise<HttpResponse> => {
	const url = `${group.serverUrl}/v1/groups/${group.groupId}/blob`;
	const headers = { ...request.headers, Authorization: `Bearer ${group.accessToken}` };
	try {
		return await sendHttpRequest(
			transport,
			{ ...request, url, headers },
			{ timeoutKind: "status" },
		);
	} catch {
		throw new SyncError("unreachable");
	}
};

const createStatusError = (status: number): SyncError => {
	if (status === 412) {
		return new SyncError("conflict");
	}
	return new SyncError(status >= 500 ? "unreachable" : "refused");
};

/** Resolves to null if the group has no blob. */
export const downloadSyncBlob = async (
	transport: Transport,
	group: SyncGroup,
): Promise<SyncBlob | null> => {
	const { status, text, headers } = await sendBlobRequest(transport, group, {
		method: "GET",
		headers: {},
	});
	if (status === 404) {
		return null;
	}
	// A compressing proxy marks the ETag as weak.
	const etag = headers.get("etag")?.replace(/^W\//, "");
	if (status !== 200 || !etag) {
		throw createStatusError(status);
	}
	return { text, etag };
};

/** Stores `text` if the blob still has `expectedEtag`, or is still absent where that is undefined. */
export const uploadSyncBlob = async (
	transport: Transport,
	group: SyncGroup,
	text: string,
	expectedEtag: string | undefined,
): Promise<void> => {
	const precondition: Record<string, string> = expectedEtag
		? { "If-Match": expectedEtag }
		: { "If-None-Match": "*" };
	const { status } = await sendBlobRequest(transport, group, {
		method: "PUT",
		headers: { ...precondition, "Content-Type": "application/octet-stream" },
		body: text,
	});
	if (status !== 204) {
		throw createStatusError(status);
	}
};

export const deleteSyncBlob = async (transport: Transport, group: SyncGroup): Promise<void> => {
	const { status } = await sendBlobRequest(transport, group, { method: "DELETE", headers: {} });
	if (status !== 204) {
		throw createStatusError(status);
	}
};
