import { isDefined } from "@reelhand/models/collections";
import { parseJson } from "@reelhand/models/json";
import { ServiceError } from "@reelhand/models/service-error";
import { addHeaders } from "../http/api-request";
import type { ServiceProtocol } from "../http/protocol";
import type { HttpResponse } from "../http/send-request";
import { readEnum, readRecord, readRedactedString, type WireRecord } from "../wire";

const DUPLICATE_CODES = ["MovieExistsValidator", "SeriesExistsValidator"];
const STALE_OPTION_CODES = ["QualityProfileExistsValidator", "RootFolderExistsValidator"];

const createValidationError = (failures: WireRecord[]): ServiceError => {
	const hasCode = (codes: string[]): boolean =>
		failures.some((failure) => readEnum(failure.errorCode, codes));
	if (hasCode(DUPLICATE_CODES)) {
		return new ServiceError("duplicate");
	}
	if (hasCode(STALE_OPTION_CODES)) {
		return new ServiceError("staleOptions");
	}
	return new ServiceError(
		"rejected",
		failures
			.map((failure) => readRedactedString(failure.errorMessage))
			.filter(isDefined)
			.join(". "),
	);
};

const findManagerError = ({ status, text }: HttpResponse): ServiceError | undefined => {
	if (status < 400 || status === 401 || status === 403 || status === 404) {
		return undefined;
	}
	const body = parseJson(text);
	if (Array.isArray(body)) {
		return createValidationError(body.map(readRecord));
	}
	const { errorMessage, message, title } = readRecord(body);
	if (status === 503 && errorMessage) {
		return new ServiceError("starting");
	}
	const detail = readRedactedString(message ?? title);
	if (status === 409) {
		return new ServiceError("conflict", detail ?? "HTTP 409");
	}
	// A 503 with a message comes from the manager's metadata service, so the manager itself is up.
	return detail ? new ServiceError(status >= 500 ? "serverError" : "rejected", detail) : undefined;
};

export const managerProtocol: ServiceProtocol = {
	addApiKey: (request, apiKey) => addHeaders(request, { "X-Api-Key": apiKey }),
	probeRequest: { path: "/api/v3/system/status" },
	isProbeResponse: ({ status, text, headers }) =>
		status === 401 && text === "" && !headers.get("www-authenticate"),
	findError: findManagerError,
};
