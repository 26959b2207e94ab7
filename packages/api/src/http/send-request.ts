import { isDefined } from "@reelhand/models/collections";
import { ServiceError } from "@reelhand/models/service-error";
import { MEBIBYTE, MINUTE_MS, SECOND_MS } from "@reelhand/models/units";
import { concatenateBytes } from "./bytes";
import type { Transport, TransportRequest, TransportResponse } from "./transport";

const TIMEOUTS_MS = {
	status: 10 * SECOND_MS,
	lookup: 45 * SECOND_MS,
	write: 45 * SECOND_MS,
	library: 3 * MINUTE_MS,
	releaseSearch: 3 * MINUTE_MS,
};
export type TimeoutKind = keyof typeof TIMEOUTS_MS;

// A library of 50,000 movies is about 250 MB. No other response comes near 32 MB.
const MAX_LIBRARY_BYTES = 400 * MEBIBYTE;
const MAX_RESPONSE_BYTES = 32 * MEBIBYTE;

export type RequestOptions = { timeoutKind: TimeoutKind; signal?: AbortSignal; isBinary?: boolean };

/** Holds the body in `bytes` if the request set `isBinary`, and in `text` otherwise. */
export type HttpResponse = Omit<TransportResponse, "body"> & {
	text: string;
	bytes: Uint8Array<ArrayBuffer>;
};

const getMaxResponseBytes = ({ timeoutKind }: RequestOptions): number =>
	timeoutKind === "library" ? MAX_LIBRARY_BYTES : MAX_RESPONSE_BYTES;

const readBody = async (
	response: TransportResponse,
	options: RequestOptions,
): Promise<Pick<HttpResponse, "text" | "bytes">> => {
	const maxByteCount = getMaxResponseBytes(options);
	if (Number(response.headers.get("content-length")) > maxByteCount) {
		throw new ServiceError("responseTooLarge");
	}
	const reader = response.body?.getReader();
	const decoder = new TextDecoder();
	const chunks: Uint8Array[] = [];
	let text = "";
	let byteCount = 0;
	for (let result = await reader?.read(); result && !result.done; result = await reader?.read()) {
		byteCount += result.value.length;
		if (byteCount > maxByteCount) {
			throw new ServiceError("responseTooLarge");
		}
		if (options.isBinary) {
			chunks.push(result.value);
		} else {
			text += decoder.decode(result.value, { stream: true });
		}
	}
	return { text, bytes: concatenateBytes(chunks) };
};

// On iOS, a read from a body whose connection has already failed never settles by itself.
const rejectOnAbort = (signal: AbortSignal): Promise<never> =>
	new Promise((_, reject) => signal.addEventListener("abort", reject, { once: true }));

/** Sends `request` once, within the timeout and size limit of its kind. Rejects with a `ServiceError`. */
export const sendHttpRequest = async (
	transport: Transport,
	request: TransportRequest,
	options: RequestOptions,
): Promise<HttpResponse> => {
	const controller = new AbortController();
	const signal = AbortSignal.any([controller.signal, options.signal].filter(isDefined));
	const timer = setTimeout(() => controller.abort(), TIMEOUTS_MS[options.timeoutKind]);
	let response: TransportResponse | undefined;
	try {
		response = await transport.send(request, signal, getMaxResponseBytes(options));
		return {
			status: response.status,
			headers: response.headers,
			...(await Promise.race([readBody(response, options), rejectOnAbort(signal)])),
		};
	} catch (error) {
		if (error instanceof ServiceError) {
			throw error;
		}
		if (options.signal?.aborted) {
			throw new ServiceError("cancelled");
		}
		if (controller.signal.aborted) {
			throw new ServiceError(options.timeoutKind === "status" ? "timeout" : "longTimeout");
		}
		// The platform's error is dropped because its message can quote header values.
		throw new ServiceError(response ? "interrupted" : "unreachable");
	} finally {
		clearTimeout(timer);
		// Releases the abort listeners, and closes the socket if the body is only partly read.
		controller.abort();
	}
};
