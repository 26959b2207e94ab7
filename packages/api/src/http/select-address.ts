import { isHttpsUrl } from "@reelhand/models/base-url";
import { getServiceUrls } from "@reelhand/models/service";
import {
	convertToServiceError,
	hasErrorKind,
	isConnectionError,
	ServiceError,
} from "@reelhand/models/service-error";
import { addHeaders } from "./api-request";
import { createProxyHeaders, type Endpoint, sendToAddress } from "./endpoint";
import { findResponseError } from "./response-errors";

/** How long a working plain-HTTP address waits for the HTTPS address to answer. */
const HTTPS_GRACE_PERIOD_MS = 500;

/**
 * A proxy answers a probe without credentials itself. That is accepted only if the user configured
 * that kind of credential and the service has no HTTPS address to use instead.
 */
const isExpectedProxyChallenge = ({ service, secrets }: Endpoint, error: ServiceError): boolean => {
	if (getServiceUrls(service).some(isHttpsUrl)) {
		return false;
	}
	if (error.kind === "basicAuthRequired") {
		return secrets.basicUser !== "";
	}
	return secrets.headers.length > 0 && hasErrorKind(error, "proxyDenied", "authentication");
};

/** Resolves to `baseUrl` if it answers as the service. Over plain HTTP the probe carries no secret. */
const probeAddress = async (
	endpoint: Endpoint,
	baseUrl: string,
	signal: AbortSignal,
): Promise<string> => {
	const { protocol, secrets } = endpoint;
	const request = addHeaders(
		protocol.probeRequest,
		isHttpsUrl(baseUrl) ? createProxyHeaders(secrets) : {},
	);
	const response = await sendToAddress(endpoint, baseUrl, request, signal);
	if (protocol.isProbeResponse(response)) {
		return baseUrl;
	}
	const error = findResponseError(response, baseUrl, protocol);
	if (error && isExpectedProxyChallenge(endpoint, error)) {
		return baseUrl;
	}
	const explainsFailure =
		isConnectionError(error) ||
		hasErrorKind(error, "basicAuthRequired", "proxyDenied", "serverError");
	throw explainsFailure ? error : new ServiceError("unverifiedAddress");
};

/** Probes the service's addresses concurrently and returns a working one, preferring HTTPS. */
export const selectAddress = async (endpoint: Endpoint): Promise<string> => {
	const { baseUrl, alternateUrl } = endpoint.service;
	// TLS authenticates the server, so a sole HTTPS address needs no probe.
	if (isHttpsUrl(baseUrl) && !alternateUrl) {
		return baseUrl;
	}
	const controller = new AbortController();
	const urls = getServiceUrls(endpoint.service);
	const probes = urls.map((url) => probeAddress(endpoint, url, controller.signal));
	const httpsProbe = probes[urls.findIndex(isHttpsUrl)];
	try {
		const firstUrl = await Promise.any(probes);
		if (!httpsProbe || isHttpsUrl(firstUrl)) {
			return firstUrl;
		}
		const fallback = new Promise<string>((resolve) =>
			setTimeout(() => resolve(firstUrl), HTTPS_GRACE_PERIOD_MS),
		);
		return await Promise.race([httpsProbe.catch(() => firstUrl), fallback]);
	} catch {
		// An address that answered explains the failure better than one that did not.
		const errors = await Promise.all(probes.map((probe) => probe.catch(convertToServiceError)));
		throw errors.find((error) => !hasErrorKind(error, "unreachable", "timeout")) ?? errors[0];
	} finally {
		controller.abort();
	}
};
