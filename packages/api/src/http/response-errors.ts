import { getOrigin } from "@reelhand/models/base-url";
import { ServiceError } from "@reelhand/models/service-error";
import type { ServiceProtocol } from "./protocol";
import type { HttpResponse, TimeoutKind } from "./send-request";

// The codes above 520 are Cloudflare's.
const GATEWAY_TIMEOUT_STATUSES = [504, 524];
const GATEWAY_STATUSES = [502, 503, 521, 522, 523, 530, ...GATEWAY_TIMEOUT_STATUSES];

/** A proxy can give up on a slow call while the service is healthy, so only a status call proves it unreachable. */
const createGatewayError = (status: number, timeoutKind: TimeoutKind): ServiceError => {
	if (timeoutKind === "status") {
		return new ServiceError("unreachable");
	}
	return new ServiceError(
		GATEWAY_TIMEOUT_STATUSES.includes(status) ? "longTimeout" : "interrupted",
	);
};

const isRedirect = ({ status }: HttpResponse): boolean =>
	status === 0 || (status >= 300 && status < 400);

export const getRedirectTarget = (response: HttpResponse, baseUrl: string): URL | undefined => {
	const location = response.headers.get("location");
	return location && URL.canParse(location, baseUrl) ? new URL(location, baseUrl) : undefined;
};

const createRedirectError = (response: HttpResponse, baseUrl: string): ServiceError => {
	const origin = getRedirectTarget(response, baseUrl)?.origin;
	// A same-origin redirect leads to a sign-in page.
	return origin === getOrigin(baseUrl)
		? new ServiceError("htmlResponse")
		: new ServiceError("redirect", origin);
};

const findGenericError = (
	{ status, text }: HttpResponse,
	timeoutKind: TimeoutKind,
): ServiceError | undefined => {
	if (status === 401) {
		return new ServiceError("authentication");
	}
	if (status === 403) {
		return new ServiceError("proxyDenied");
	}
	if (GATEWAY_STATUSES.includes(status)) {
		return createGatewayError(status, timeoutKind);
	}
	if (status >= 500) {
		return new ServiceError("serverError", `HTTP ${status}`);
	}
	if (/^\s*</.test(text.slice(0, 100))) {
		return new ServiceError("htmlResponse");
	}
	if (status === 404) {
		return new ServiceError("notFound");
	}
	return status >= 400 ? new ServiceError("rejected", `HTTP ${status}`) : undefined;
};

/** Returns the failure that `response` represents, or undefined for a success. */
export const findResponseError = (
	response: HttpResponse,
	baseUrl: string,
	protocol: ServiceProtocol,
	timeoutKind: TimeoutKind = "status",
): ServiceError | undefined => {
	if (isRedirect(response)) {
		return createRedirectError(response, baseUrl);
	}
	if (
		response.status === 401 &&
		/\bbasic\b/i.test(response.headers.get("www-authenticate") ?? "")
	) {
		return new ServiceError("basicAuthRequired");
	}
	return protocol.findError(response) ?? findGenericError(response, timeoutKind);
};
