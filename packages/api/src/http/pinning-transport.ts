import { yieldToEventLoop } from "@reelhand/models/delay";
import { ServiceError } from "@reelhand/models/service-error";
import { KIBIBYTE } from "@reelhand/models/units";
import {
	type CertificateInfo,
	fetchTransport,
	type Transport,
	type TransportRequest,
	type TransportResponse,
} from "./transport";

export type PinnedRequest = Pick<TransportRequest, "url" | "method" | "headers"> & {
	id: number;
	fingerprint: string;
	maxResponseBytes: number;
};

export type PinnedResult =
	| { status: number; headers: Record<string, string> }
	| { failure: "certificateChanged" | "responseTooLarge" };

/** An HTTPS client that trusts one given certificate per request. It is native code on a device. */
export type PinnedHttpClient = {
	inspectCertificate: (origin: string) => Promise<CertificateInfo>;
	/** Checks the fingerprint during the TLS handshake, before any part of the request is sent. */
	sendRequest: (request: PinnedRequest, body: Uint8Array | null) => Promise<PinnedResult>;
	/** Returns the response body of a completed request and releases it. */
	takeResponseBody: (requestId: number) => Promise<Uint8Array>;
	cancelRequest: (requestId: number) => Promise<void>;
};

const CHUNK_BYTE_COUNT = 512 * KIBIBYTE;

let lastRequestId = 0;

/** Decoding a whole library in one task would freeze the screen. */
const streamInChunks = (bytes: Uint8Array): ReadableStream<Uint8Array> => {
	let offset = 0;
	return new ReadableStream({
		pull: async (controller) => {
			if (offset > 0) {
				await yieldToEventLoop();
			}
			controller.enqueue(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
			offset += CHUNK_BYTE_COUNT;
			if (offset >= bytes.length) {
				controller.close();
			}
		},
	});
};

const sendPinnedRequest = async (
	client: PinnedHttpClient,
	request: PinnedRequest,
	body: TransportRequest["body"],
	signal: AbortSignal,
): Promise<TransportResponse> => {
	if (signal.aborted) {
		throw new ServiceError("cancelled");
	}
	signal.addEventListener("abort", () => void client.cancelRequest(request.id));
	const result = await client.sendRequest(
		request,
		typeof body === "string" ? new TextEncoder().encode(body) : (body ?? null),
	);
	if ("failure" in result) {
		throw new ServiceError(result.failure);
	}
	return {
		status: result.status,
		headers: new Headers(result.headers),
		body: streamInChunks(await client.takeResponseBody(request.id)),
	};
};

/** Sends pinned requests through `client`, and all others through `fetch` with the system's own checks. */
export const createPinningTransport = (client: PinnedHttpClient): Transport => ({
	inspectCertificate: (origin) => client.inspectCertificate(origin),
	send: (request, signal, maxResponseBytes) => {
		const { url, method, headers, body, pinnedFingerprint: fingerprint } = request;
		return fingerprint
			? sendPinnedRequest(
					client,
					{ id: ++lastRequestId, url, method, headers, fingerprint, maxResponseBytes },
					body,
					signal,
				)
			: fetchTransport.send(request, signal, maxResponseBytes);
	},
});
