import { isHttpsUrl } from "@reelhand/models/base-url";
import { waitForDelay } from "@reelhand/models/delay";
import { getServiceUrls } from "@reelhand/models/service";
import { convertToServiceError, hasErrorKind } from "@reelhand/models/service-error";
import type { Endpoint } from "./endpoint";
import { verifyAddress } from "./probe";

/** How long a working plain-HTTP address waits for the HTTPS address to answer. */
const HTTPS_GRACE_PERIOD_MS = 500;

/** Rejects with the error of an address that answered, which says more than one that did not. */
const waitForFirstSuccess = async (probes: Promise<string>[]): Promise<string> => {
	try {
		return await Promise.any(probes);
	} catch {
		const errors = await Promise.all(probes.map((probe) => probe.catch(convertToServiceError)));
		throw errors.find((error) => !hasErrorKind(error, "unreachable", "timeout")) ?? errors[0];
	}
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
	const probes = urls.map((url) => verifyAddress(endpoint, url, controller.signal));
	const httpsProbe = probes[urls.findIndex(isHttpsUrl)];
	try {
		const firstUrl = await waitForFirstSuccess(probes);
		if (!httpsProbe || isHttpsUrl(firstUrl)) {
			return firstUrl;
		}
		return await Promise.race([
			httpsProbe.catch(() => firstUrl),
			waitForDelay(HTTPS_GRACE_PERIOD_MS).then(() => firstUrl),
		]);
	} finally {
		controller.abort();
	}
};
