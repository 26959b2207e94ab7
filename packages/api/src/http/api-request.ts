import { getOrigin } from "@reelhand/models/base-url";
import type { CertificatePin } from "@reelhand/models/service";
import { concatenateBytes } from "./bytes";
import type { TimeoutKind } from "./send-request";
import type { HttpMethod, TransportRequest } from "./transport";

export type RequestParameters = Record<string, string | number | boolean>;

/** A request relative to a service's base URL. */
export type ApiRequest = {
	method?: HttpMethod;
	path: string;
	query?: RequestParameters;
	headers?: Record<string, string>;
	json?: unknown;
	form?: RequestParameters;
	/** Turns `form` into a multipart body with this additional part. */
	file?: { fieldName: string; fileName: string; bytes: Uint8Array };
	timeoutKind?: TimeoutKind;
	isBinary?: boolean;
};

type EncodedBody = { contentType: string; body: TransportRequest["body"] };

const encodeParameters = (parameters: RequestParameters): string =>
	new URLSearchParams(
		Object.entries(parameters).map(([name, value]) => [name, String(value)]),
	).toString();

// FormData is not used because the pinned transport can send only bytes.
const encodeMultipart = (
	form: RequestParameters,
	file: NonNullable<ApiRequest["file"]>,
): EncodedBody => {
	const boundary = `reelhand-${Math.random().toString(36).slice(2)}`;
	const formatPartHeader = (name: string): string =>
		`--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
	const fields = Object.entries(form).map(
		([name, value]) => `${formatPartHeader(name)}\r\n\r\n${value}\r\n`,
	);
	const fileName = file.fileName.replace(/["\\;\r\n]/g, "_");
	const fileHeader = `${formatPartHeader(file.fieldName)}; filename="${fileName}"\r\nContent-Type: application/octet-stream\r\n\r\n`;
	const encoder = new TextEncoder();
	return {
		contentType: `multipart/form-data; boundary=${boundary}`,
		body: concatenateBytes([
			encoder.encode(fields.join("") + fileHeader),
			file.bytes,
			encoder.encode(`\r\n--${boundary}--\r\n`),
		]),
	};
};

const encodeBody = ({ json, form, file }: ApiRequest): EncodedBody | undefined => {
	if (form && file) {
		return encodeMultipart(form, file);
	}
	if (form) {
		return { contentType: "application/x-www-form-urlencoded", body: encodeParameters(form) };
	}
	return json === undefined
		? undefined
		: { contentType: "application/json", body: JSON.stringify(json) };
};

export const buildTransportRequest = (
	baseUrl: string,
	request: ApiRequest,
	pins: CertificatePin[],
): TransportRequest => {
	const encoded = encodeBody(request);
	return {
		url: baseUrl + request.path + (request.query ? `?${encodeParameters(request.query)}` : ""),
		method: request.method ?? "GET",
		headers: { ...request.headers, ...(encoded && { "Content-Type": encoded.contentType }) },
		body: encoded?.body,
		pinnedFingerprint: pins.find((pin) => pin.origin === getOrigin(baseUrl))?.fingerprint,
	};
};

export const addHeaders = (request: ApiRequest, headers: Record<string, string>): ApiRequest => ({
	...request,
	headers: { ...headers, ...request.headers },
});
