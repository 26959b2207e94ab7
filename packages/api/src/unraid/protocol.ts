import { parseJson } from "@reelhand/models/json";
import { ServiceError } from "@reelhand/models/service-error";
import { type ApiRequest, addHeaders } from "../http/api-request";
import type { ReadConnection, WriteConnection } from "../http/connection";
import type { ServiceProtocol } from "../http/protocol";
import type { HttpResponse } from "../http/send-request";
import { readArray, readRecord, readRedactedString, requireRecord, type WireRecord } from "../wire";
import { UNRAID_DOCUMENTS, type UnraidDocumentName } from "./documents";

const DISABLED_FEATURE_PATTERN = /VMs are not available|Docker socket unavailable|docker\.sock/i;

/** The resource names of Unraid's API key permissions. */
type PermissionResource =
	"INFO" | "ARRAY" | "VARS" | "SHARE" | "FLASH" | "NOTIFICATIONS" | "DOCKER" | "VMS";

type Operation = { document: UnraidDocumentName; resource: PermissionResource; id?: string };

const createGraphqlRequest = (document: UnraidDocumentName, id?: string): ApiRequest => ({
	method: "POST",
	path: "/graphql",
	json: { query: UNRAID_DOCUMENTS[document], variables: { id } },
});

const findGraphqlError = (body: WireRecord, permission = ""): ServiceError | undefined => {
	const [error] = readArray(body.errors, readRecord);
	if (!error) {
		return undefined;
	}
	const { code } = readRecord(error.extensions);
	const message = readRedactedString(error.message) ?? "";
	if (code === "UNAUTHENTICATED") {
		return new ServiceError("authentication");
	}
	if (code === "FORBIDDEN") {
		return new ServiceError("permissionDenied", permission);
	}
	return DISABLED_FEATURE_PATTERN.test(message)
		? new ServiceError("featureDisabled")
		: new ServiceError("rejected", message);
};

const isUnraidProbeResponse = ({ text }: HttpResponse): boolean => {
	const { data, errors } = readRecord(parseJson(text));
	// An API that predates the probed field rejects it by name.
	return (
		typeof readRecord(data).isSSOEnabled === "boolean" ||
		readArray(errors, readRecord).some(
			(error) => readRecord(error.extensions).code === "GRAPHQL_VALIDATION_FAILED",
		)
	);
};

export const unraidProtocol: ServiceProtocol = {
	addApiKey: (request, apiKey) => addHeaders(request, { "x-api-key": apiKey }),
	probeRequest: createGraphqlRequest("probe"),
	isProbeResponse: isUnraidProbeResponse,
	findError: ({ status, text }) =>
		status >= 400 ? findGraphqlError(readRecord(parseJson(text))) : undefined,
};

/**
 * Runs a query and maps its `data`. A response can hold usable data beside errors, so an error
 * is reported only if `mapData` throws for a missing value.
 */
export const runUnraidQuery = async <Result>(
	connection: ReadConnection,
	operation: Operation,
	mapData: (data: WireRecord) => Result,
): Promise<Result> => {
	const response = await connection.read(createGraphqlRequest(operation.document, operation.id));
	const body = readRecord(parseJson(response.text));
	try {
		return mapData(requireRecord(body.data));
	} catch (error) {
		throw findGraphqlError(body, `${operation.resource}: READ_ANY`) ?? error;
	}
};

export const runUnraidMutation = async (
	connection: WriteConnection,
	operation: Operation,
): Promise<void> => {
	const response = await connection.write(createGraphqlRequest(operation.document, operation.id));
	const body = readRecord(parseJson(response.text));
	const error = findGraphqlError(body, `${operation.resource}: UPDATE_ANY`);
	if (error) {
		throw error;
	}
	requireRecord(body.data);
};
