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

/** How long the first working address waits for a preferable one to answer. */
const GRACE_PERIOD_MS = 500;

/** `isConfirmed` is false if a proxy answered the probe in the service's place. */
type ProbeResult = { url: string; isConfirmed: boolean };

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

/** Rejects unless `url` answers as the service. Over plain HTTP the probe carries no secret. */
const probeAddress = async (
	endpoint: Endpoint,
	url: string,
	signal: AbortSignal,
): Promise<ProbeResult> => {
	const { protocol, secrets } = endpoint;
	const request = addHeaders(
		protocol.probeRequest,
		isHttpsUrl(url) ? createProxyHeaders(secrets) : {},
	);
	const response = await sendToAddress(endpoint, url, request, signal);
	if (protocol.isProbeResponse(response)) {
		return { url, isConfirmed: true };
	}
	const error = findResponseError(response, url, protocol);
	if (error && isExpectedProxyChallenge(endpoint, error)) {
		return { url, isConfirmed: false };
	}
	const explainsFailure =
		isConnectionError(error) ||
		hasErrorKind(error, "basicAuthRequired", "proxyDenied", "serverError");
	throw explainsFailure ? error : new ServiceError("unverifiedAddress");
};

/** Rejects with the error of an address that answered, which says more than one that did not. */
const waitForFirstSuccess = async (probes: Promise<ProbeResult>[]): Promise<ProbeResult> => {
	try {
		return await Promise.any(probes);
	} catch {
		const errors = await Promise.all(probes.map((probe) => probe.catch(convertToServiceError)));
		throw errors.find((error) => !hasErrorKind(error, "unreachable", "timeout")) ?? errors[0];
	}
};

/** Probes the service's addresses concurrently and returns a working one, preferring a confirmed HTTPS address. */
export const selectAddress = async (endpoint: Endpoint): Promise<string> => {
	const urls = getServiceUrls(endpoint.service);
	const hasHttpsUrl = urls.some(isHttpsUrl);
	// TLS authenticates the server, so a sole HTTPS address needs no probe.
	if (hasHttpsUrl && urls.length === 1) {
		return endpoint.service.baseUrl;
	}
	const isPreferred = ({ url, isConfirmed }: ProbeResult): boolean =>
		isConfirmed && isHttpsUrl(url) === hasHttpsUrl;
	const controller = new AbortController();
	const probes = urls.map((url) => probeAddress(endpoint, url, controller.signal));
	try {
		const first = await waitForFirstSuccess(probes);
		const otherProbe = probes.find((_, index) => urls[index] !== first.url);
		if (isPreferred(first) || !otherProbe) {
			return first.url;
		}
		const gracePeriod = new Promise<ProbeResult>((resolve) =>
			setTimeout(() => resolve(first), GRACE_PERIOD_MS),
		);
		const other = await Promise.race([otherProbe.catch(() => first), gracePeriod]);
		return isPreferred(other) ? other.url : first.url;
	} finally {
		controller.abort();
	}
};
