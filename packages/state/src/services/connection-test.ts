import type { ServiceClient } from "@reelhand/api/http/connection";
import { createServiceClient, fetchServiceVersion } from "@reelhand/api/service-client";
import { getOrigin, isHttpsUrl } from "@reelhand/models/base-url";
import { isDefined } from "@reelhand/models/collections";
import { type CertificatePin, getServiceUrls, type ProxyChallenge } from "@reelhand/models/service";
import { convertToServiceError, type ServiceError } from "@reelhand/models/service-error";
import type { ServiceDraft } from "@reelhand/models/service-form";
import type { Runtime } from "../runtime";

export type ConnectionTestResult =
	{ version: string; error?: undefined } | { version?: undefined; error: ServiceError };

const createDraftClient = (runtime: Runtime, { secrets, ...fields }: ServiceDraft): ServiceClient =>
	createServiceClient(runtime.ports.transport, { ...fields, id: "", secretsRef: "" }, secrets);

export const findProxyChallenges = (
	runtime: Runtime,
	draft: ServiceDraft,
): Promise<ProxyChallenge[]> => createDraftClient(runtime, draft).readProxyChallenges();

/** Calls the status endpoint of a service that has not been stored. */
export const testConnection = async (
	runtime: Runtime,
	draft: ServiceDraft,
): Promise<ConnectionTestResult> => {
	try {
		return {
			version: await fetchServiceVersion(createDraftClient(runtime, draft).createReadConnection()),
		};
	} catch (error) {
		return { error: convertToServiceError(error) };
	}
};

type UnacceptedCertificate = CertificatePin & { replacesPin: boolean };

/**
 * Reads the certificates of the draft's HTTPS addresses and returns the first that the user must
 * accept: one that differs from the origin's pin, or one without a pin that the system rejects.
 */
export const findUnacceptedCertificate = async (
	runtime: Runtime,
	draft: ServiceDraft,
): Promise<UnacceptedCertificate | undefined> => {
	const inspectOrigin = async (origin: string): Promise<UnacceptedCertificate | undefined> => {
		// An unreachable address is reported by the connection test that follows.
		const certificate = await runtime.ports.transport
			.inspectCertificate?.(origin)
			.catch(() => undefined);
		if (!certificate) {
			return undefined;
		}
		const pin = draft.certificatePins.find((candidate) => candidate.origin === origin);
		const isAccepted = pin
			? pin.fingerprint === certificate.fingerprint
			: certificate.isTrustedBySystem;
		return isAccepted
			? undefined
			: { origin, fingerprint: certificate.fingerprint, replacesPin: pin !== undefined };
	};
	const certificates = await Promise.all(
		getServiceUrls(draft).filter(isHttpsUrl).map(getOrigin).map(inspectOrigin),
	);
	return certificates.find(isDefined);
};
