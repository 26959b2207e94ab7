import type { ServiceStatus } from "./service";

export type ServiceErrorKind =
	/** The write was not sent because the app is on the free tier. */
	| "locked"
	/** The device has no network link. */
	| "noNetwork"
	| "unreachable"
	/** A status call or poll exceeded its timeout. */
	| "timeout"
	/** A call that is allowed to be slow exceeded its longer timeout. The server may be healthy. */
	| "longTimeout"
	| "interrupted"
	| "cancelled"
	| "authentication"
	| "missingApiKey"
	| "basicAuthRequired"
	| "proxyDenied"
	| "hostnameRejected"
	| "externalAccessDenied"
	| "permissionDenied"
	| "htmlResponse"
	| "redirect"
	| "wrongProduct"
	| "unverifiedAddress"
	| "certificateChanged"
	| "unsupportedVersion"
	| "starting"
	| "notFound"
	| "duplicate"
	| "conflict"
	| "staleOptions"
	| "invalidNzb"
	| "rejected"
	| "serverError"
	| "featureDisabled"
	| "invalidResponse"
	| "responseTooLarge"
	| "partialLoad";

/** A failed service call. `detail` is display text from the server and never holds a secret. */
export class ServiceError extends Error {
	readonly kind: ServiceErrorKind;
	readonly detail: string;

	constructor(kind: ServiceErrorKind, detail = "") {
		super(detail ? `${kind}: ${detail}` : kind);
		this.name = "ServiceError";
		this.kind = kind;
		this.detail = detail;
	}
}

export const convertToServiceError = (error: unknown): ServiceError =>
	error instanceof ServiceError ? error : new ServiceError("invalidResponse");

export const hasErrorKind = (error: unknown, ...kinds: ServiceErrorKind[]): boolean =>
	error instanceof ServiceError && kinds.includes(error.kind);

export const isCredentialError = (error: unknown): boolean =>
	hasErrorKind(error, "authentication", "missingApiKey", "basicAuthRequired", "proxyDenied");

/** True if `error` shows that the service as a whole cannot be reached, as opposed to one endpoint. */
export const isConnectionError = (error: unknown): boolean =>
	hasErrorKind(
		error,
		"unreachable",
		"timeout",
		"unverifiedAddress",
		"certificateChanged",
		"redirect",
		"htmlResponse",
		"hostnameRejected",
		"externalAccessDenied",
		"wrongProduct",
		"starting",
	);

export const getStatusForError = (error: unknown): ServiceStatus =>
	isCredentialError(error) ? "authError" : "offline";
