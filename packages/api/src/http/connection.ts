import type { Service } from "@reelhand/models/service";
import { listSecretValues, type ProxyChallenge } from "@reelhand/models/service";
import { hasErrorKind, isConnectionError, ServiceError } from "@reelhand/models/service-error";
import { SECOND_MS } from "@reelhand/models/units";
import { type ApiRequest, addHeaders } from "./api-request";
import { createProxyHeaders, type Endpoint, sendToAddress } from "./endpoint";
import { readProxyChallenges } from "./probe";
import { findResponseError } from "./response-errors";
import { selectAddress } from "./select-address";
import type { HttpResponse } from "./send-request";

/** After this long without a response the device may be on another network, so the address is probed again. */
const ADDRESS_TTL_MS = 90 * SECOND_MS;
const MAX_DETAIL_LENGTH = 300;

export type ReadConnection = {
	service: Service;
	/** Resolves to a successful response or rejects with a `ServiceError`. */
	read: (request: ApiRequest) => Promise<HttpResponse>;
};

/** Every function that changes a server takes this type, and only the command runner provides it. */
export type WriteConnection = ReadConnection & {
	/** Like `read`, but sends `request` exactly once, to one address. */
	write: (request: ApiRequest) => Promise<HttpResponse>;
};

/** The single request path to one service. It owns the choice of address and the secrets. */
export class ServiceClient {
	readonly #endpoint: Endpoint;
	#address: Promise<string> | undefined;
	#addressExpiresAt = 0;

	constructor(endpoint: Endpoint) {
		this.#endpoint = endpoint;
	}

	get service(): Service {
		return this.#endpoint.service;
	}

	createReadConnection(signal?: AbortSignal): ReadConnection {
		return { service: this.service, read: (request) => this.#sendWithFailover(request, signal) };
	}

	createWriteConnection(): WriteConnection {
		return {
			...this.createReadConnection(),
			write: (request) => this.#send({ timeoutKind: "write", ...request }),
		};
	}

	readProxyChallenges(): Promise<ProxyChallenge[]> {
		return readProxyChallenges(this.#endpoint);
	}

	/** Makes the next request select an address again. */
	resetAddress(): void {
		this.#address = undefined;
	}

	getAddress(): Promise<string> {
		if (!this.#address || Date.now() > this.#addressExpiresAt) {
			this.#addressExpiresAt = Date.now() + ADDRESS_TTL_MS;
			this.#address = selectAddress(this.#endpoint);
			this.#address.catch(() => this.resetAddress());
		}
		return this.#address;
	}

	async #sendWithFailover(request: ApiRequest, signal?: AbortSignal): Promise<HttpResponse> {
		const canFailOver = this.#address !== undefined && this.service.alternateUrl !== null;
		try {
			return await this.#send(request, signal);
		} catch (error) {
			if (canFailOver && hasErrorKind(error, "unreachable", "timeout")) {
				return this.#send(request, signal);
			}
			throw error;
		}
	}

	async #send(request: ApiRequest, signal?: AbortSignal): Promise<HttpResponse> {
		const { protocol, secrets } = this.#endpoint;
		if (secrets.apiKey === "") {
			throw new ServiceError("missingApiKey");
		}
		const baseUrl = await this.getAddress();
		const authorizedRequest = addHeaders(
			protocol.addApiKey(request, secrets.apiKey),
			createProxyHeaders(secrets),
		);
		try {
			const response = await sendToAddress(this.#endpoint, baseUrl, authorizedRequest, signal);
			const error = findResponseError(response, baseUrl, protocol, request.timeoutKind);
			if (error) {
				throw this.#redactSecrets(error);
			}
			this.#addressExpiresAt = Date.now() + ADDRESS_TTL_MS;
			return response;
		} catch (error) {
			if (isConnectionError(error)) {
				this.resetAddress();
			}
			throw error;
		}
	}

	#redactSecrets(error: ServiceError): ServiceError {
		const detail = listSecretValues(this.#endpoint.secrets).reduce(
			(text, secret) => text.replaceAll(secret, "•••"),
			error.detail,
		);
		return new ServiceError(error.kind, detail.slice(0, MAX_DETAIL_LENGTH));
	}
}
