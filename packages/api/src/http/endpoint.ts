import { getOrigin } from "@reelhand/models/base-url";
import type { Service, ServiceSecrets } from "@reelhand/models/service";
import { base64 } from "@scure/base";
import { type ApiRequest, buildTransportRequest } from "./api-request";
import type { ServiceProtocol } from "./protocol";
import { getRedirectTarget } from "./response-errors";
import { type HttpResponse, type RequestOptions, sendHttpRequest } from "./send-request";
import type { Transport } from "./transport";

/** Everything needed to address one service. */
export type Endpoint = {
	transport: Transport;
	service: Service;
	secrets: ServiceSecrets;
	protocol: ServiceProtocol;
};

export const createProxyHeaders = ({
	basicUser,
	basicPassword,
	headers,
}: ServiceSecrets): Record<string, string> => {
	const proxyHeaders = Object.fromEntries(headers.map(({ name, value }) => [name, value]));
	if (basicUser || basicPassword) {
		proxyHeaders.Authorization = `Basic ${base64.encode(new TextEncoder().encode(`${basicUser}:${basicPassword}`))}`;
	}
	return proxyHeaders;
};

export const hasProxyCredentials = (secrets: ServiceSecrets): boolean =>
	Object.keys(createProxyHeaders(secrets)).length > 0;

/** Sends `request` to `baseUrl` with exactly the credentials that `request` already carries. */
export const sendToAddress = async (
	{ transport, service }: Endpoint,
	baseUrl: string,
	request: ApiRequest,
	signal?: AbortSignal,
): Promise<HttpResponse> => {
	const transportRequest = buildTransportRequest(baseUrl, request, service.certificatePins);
	const options: RequestOptions = {
		timeoutKind: request.timeoutKind ?? "status",
		isBinary: request.isBinary,
		signal,
	};
	const response = await sendHttpRequest(transport, transportRequest, options);
	// Radarr and Sonarr answer 307, without running the request, if the URL base is omitted.
	const target = response.status === 307 ? getRedirectTarget(response, baseUrl) : undefined;
	const isUrlBaseRedirect =
		target && target.origin === getOrigin(baseUrl) && target.pathname.endsWith(request.path);
	return isUrlBaseRedirect
		? sendHttpRequest(transport, { ...transportRequest, url: target.href }, options)
		: response;
};
