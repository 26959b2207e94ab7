import { getOrigin, isHttpsUrl } from "@reelhand/models/base-url";
import { isDefined } from "@reelhand/models/collections";
import { getServiceUrls, type ProxyChallenge } from "@reelhand/models/service";
import {
	hasErrorKind,
	isConnectionError,
	isCredentialError,
	ServiceError,
} from "@reelhand/models/service-error";
import { addHeaders } from "./api-request";
import { createProxyHeaders, type Endpoint, hasProxyCredentials, sendToAddress } from "./endpoint";
import { findResponseError } from "./response-errors";
import type { HttpResponse } from "./send-request";

type ProbeResult = { error?: ServiceError; challengeSignature?: string };

// The version in a Server header is left out, because it changes with every proxy update.
const getChallengeSignature = ({ status, headers }: HttpResponse): string =>
	[status, headers.get("www-authenticate"), headers.get("server")?.split("/")[0]].join("|");

/** Checks whether `url` answers as the service. Over plain HTTP the request carries no secret. */
const sendProbe = async (
	endpoint: Endpoint,
	url: string,
	signal?: AbortSignal,
): Promise<ProbeResult> => {
	const { protocol, secrets } = endpoint;
	const request = addHeaders(
		protocol.probeRequest,
		isHttpsUrl(url) ? createProxyHeaders(secrets) : {},
	);
	const response = await sendToAddress(endpoint, url, request, signal);
	if (protocol.isProbeResponse(response)) {
		return {};
	}
	const error = findResponseError(response, url, protocol);
	const hasWithheldCredentials = !isHttpsUrl(url) && hasProxyCredentials(secrets);
	if (hasWithheldCredentials && isCredentialError(error)) {
		return {
			error: new ServiceError("unverifiedAddress"),
			challengeSignature: getChallengeSignature(response),
		};
	}
	const explainsFailure =
		isConnectionError(error) ||
		hasErrorKind(error, "basicAuthRequired", "proxyDenied", "serverError");
	return { error: explainsFailure ? error : new ServiceError("unverifiedAddress") };
};

/** Resolves to `url` if it answers as the service, or as the proxy that the service was set up behind. */
export const verifyAddress = async (
	endpoint: Endpoint,
	url: string,
	signal: AbortSignal,
): Promise<string> => {
	const { error, challengeSignature } = await sendProbe(endpoint, url, signal);
	const isKnownProxy = endpoint.service.proxyChallenges.some(
		({ origin, signature }) => origin === getOrigin(url) && signature === challengeSignature,
	);
	if (error && !isKnownProxy) {
		throw error;
	}
	return url;
};

/** Returns the challenge of each plain-HTTP address at which a proxy asks for credentials now. */
export const readProxyChallenges = async (endpoint: Endpoint): Promise<ProxyChallenge[]> => {
	const urls = getServiceUrls(endpoint.service).filter(
		(url) => !isHttpsUrl(url) && hasProxyCredentials(endpoint.secrets),
	);
	const challenges = await Promise.all(
		urls.map(async (url) => {
			const signature = (await sendProbe(endpoint, url).catch(() => undefined))?.challengeSignature;
			return signature ? { origin: getOrigin(url), signature } : null;
		}),
	);
	return challenges.filter(isDefined);
};
