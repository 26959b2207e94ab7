import * as yup from "yup";
import { getOrigin } from "./base-url";
import { baseUrlField, MAX_FIELD_LENGTH, nameField, optionalBaseUrlField } from "./form-fields";
import {
	type CertificatePin,
	getServiceUrls,
	SERVICE_TYPES,
	type Service,
	type ServiceSecrets,
	type ServiceType,
} from "./service";

export const MAX_SECRET_HEADER_COUNT = 10;

// RFC 9110: a field name is a token, and a field value is printable ASCII.
const HEADER_NAME_PATTERN = /^[\w!#$%&'*+.^`|~-]+$/;
const HEADER_VALUE_PATTERN = /^[\x20-\x7e]+$/;
const API_KEY_PATTERN = /^[\x21-\x7e]*$/;

const untrimmedField = yup.string().defined().max(MAX_FIELD_LENGTH, "tooLong");
const trimmedField = untrimmedField.trim();

export type ServiceFormValues = ServiceSecrets & {
	type: ServiceType;
	name: string;
	baseUrl: string;
	alternateUrl: string;
	allowSelfSigned: boolean;
};

export const serviceFormSchema: yup.ObjectSchema<ServiceFormValues> = yup.object({
	type: yup.string().oneOf(SERVICE_TYPES).required(),
	name: nameField,
	baseUrl: baseUrlField,
	alternateUrl: optionalBaseUrlField,
	allowSelfSigned: yup.boolean().required(),
	apiKey: trimmedField
		.matches(API_KEY_PATTERN, "apiKeyInvalid")
		.when("type", ([type], field) =>
			type === "server" ? field : field.required("apiKeyRequired"),
		),
	// RFC 7617: the user ends at the first colon.
	basicUser: trimmedField.matches(/^[^:]*$/, "basicUserInvalid"),
	basicPassword: untrimmedField,
	headers: yup
		.array(
			yup.object({
				name: trimmedField.matches(HEADER_NAME_PATTERN, "headerNameInvalid"),
				value: trimmedField.matches(HEADER_VALUE_PATTERN, "headerValueInvalid"),
			}),
		)
		.required(),
});

/** A service that has passed validation but has not been stored. */
export type ServiceDraft = Omit<Service, "id" | "secretsRef"> & { secrets: ServiceSecrets };

/** Builds a draft that keeps only the `pins` for the origins in `values`. */
export const createServiceDraft = (
	values: ServiceFormValues,
	pins: CertificatePin[],
): ServiceDraft => {
	const { type, name, baseUrl, alternateUrl, allowSelfSigned, ...secrets } = values;
	const urls = {
		baseUrl,
		alternateUrl: alternateUrl && alternateUrl !== baseUrl ? alternateUrl : null,
	};
	const origins = getServiceUrls(urls).map(getOrigin);
	const certificatePins = allowSelfSigned ? pins.filter((pin) => origins.includes(pin.origin)) : [];
	return { type, name, ...urls, certificatePins, proxyChallenges: [], secrets };
};
