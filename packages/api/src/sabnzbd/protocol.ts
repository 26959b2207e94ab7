import { parseJson } from "@reelhand/models/json";
import { ServiceError, type ServiceErrorKind } from "@reelhand/models/service-error";
import type { ApiRequest, RequestParameters } from "../http/api-request";
import type { ReadConnection, WriteConnection } from "../http/connection";
import type { ServiceProtocol } from "../http/protocol";
import type { HttpResponse } from "../http/send-request";
import {
	readRecord,
	readRedactedString,
	readString,
	requireRecord,
	type WireRecord,
} from "../wire";

// SABnzbd refuses with bare text: status 403 from 3.3.0, and status 200 before.
const REFUSALS: [pattern: RegExp, kind: ServiceErrorKind][] = [
	[/^Access denied - Hostname verification failed/, "hostnameRejected"],
	[/^(External internet access denied|Access denied)/, "externalAccessDenied"],
	[/^(error: )?API Key (Incorrect|Required)/, "authentication"],
];

const findSabnzbdError = ({ status, text }: HttpResponse): ServiceError | undefined => {
	const refusal = REFUSALS.find(([pattern]) => pattern.test(text));
	if (refusal) {
		return new ServiceError(refusal[1]);
	}
	// With the `api_warnings` option off, a refusal has no body.
	return status === 403 && text === "" ? new ServiceError("authentication") : undefined;
};

export const sabnzbdProtocol: ServiceProtocol = {
	// SABnzbd has no key header. A form field keeps the key out of URLs and access logs.
	addApiKey: (request, apiKey) => ({ ...request, form: { ...request.form, apikey: apiKey } }),
	probeRequest: { path: "/api", query: { mode: "version", output: "json" } },
	isProbeResponse: ({ status, text }) =>
		status === 200 && readString(readRecord(parseJson(text)).version) !== null,
	findError: findSabnzbdError,
};

const createRequest = (parameters: RequestParameters): ApiRequest => ({
	method: "POST",
	path: "/api",
	form: { ...parameters, output: "json" },
});

const parseResponse = (response: HttpResponse): WireRecord => {
	const body = requireRecord(parseJson(response.text));
	if (body.status !== false) {
		return body;
	}
	// A job that no longer exists gives `status: false` without a message.
	const message = readRedactedString(body.error);
	throw message ? new ServiceError("rejected", message) : new ServiceError("notFound");
};

export const fetchSabnzbdJson = async (
	connection: ReadConnection,
	parameters: RequestParameters,
): Promise<WireRecord> => parseResponse(await connection.read(createRequest(parameters)));

export const sendSabnzbdWrite = async (
	connection: WriteConnection,
	parameters: RequestParameters,
	file?: ApiRequest["file"],
): Promise<WireRecord> =>
	parseResponse(await connection.write({ ...createRequest(parameters), file }));
