export type HttpMethod = "GET" | "POST" | "PUT" | "DELETE";

export type TransportRequest = {
	url: string;
	method: HttpMethod;
	headers: Record<string, string>;
	body?: string | Uint8Array<ArrayBuffer>;
	/** If set, the transport accepts the certificate with this SHA-256 fingerprint and no other. */
	pinnedFingerprint?: string;
};

export type TransportResponse = {
	/** 0 for a redirect whose status a browser hides. */
	status: number;
	headers: Pick<Headers, "get">;
	body: ReadableStream<Uint8Array> | null;
};

export type CertificateInfo = { fingerprint: string; isTrustedBySystem: boolean };

/** Sends one HTTP request. It must not follow redirects, since a request carries secrets. */
export type Transport = {
	/** Rejects with a `certificateChanged` `ServiceError` if `pinnedFingerprint` does not match. */
	send: (
		request: TransportRequest,
		signal: AbortSignal,
		maxResponseBytes: number,
	) => Promise<TransportResponse>;
	/** Reads the certificate of `origin` without sending a request. Absent where pinning is unsupported. */
	inspectCertificate?: (origin: string) => Promise<CertificateInfo>;
};

export const fetchTransport: Transport = {
	send: ({ url, method, headers, body }, signal) =>
		fetch(url, { method, headers, body, signal, redirect: "manual", credentials: "omit" }),
};
