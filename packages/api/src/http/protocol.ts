import type { ServiceError } from "@reelhand/models/service-error";
import type { ApiRequest } from "./api-request";
import type { HttpResponse } from "./send-request";

/** What differs between products at the HTTP level. */
export type ServiceProtocol = {
	addApiKey: (request: ApiRequest, apiKey: string) => ApiRequest;
	/** A request that the product answers recognizably without an API key. */
	probeRequest: ApiRequest;
	isProbeResponse: (response: HttpResponse) => boolean;
	/** Recognizes the product's own error responses. */
	findError: (response: HttpResponse) => ServiceError | undefined;
};
