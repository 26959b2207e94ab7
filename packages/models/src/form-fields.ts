import * as yup from "yup";
import { type BaseUrlError, isWebUrl, parseBaseUrl } from "./base-url";

const MAX_NAME_LENGTH = 60;
export const MAX_FIELD_LENGTH = 2000;

/** Validation messages are these codes; the UI translates them. */
export type FieldError =
	| BaseUrlError
	| "nameRequired"
	| "tooLong"
	| "apiKeyRequired"
	| "apiKeyInvalid"
	| "basicUserInvalid"
	| "headerNameInvalid"
	| "headerValueInvalid"
	| "passphraseRequired"
	| "passphraseTooShort"
	| "passphraseMismatch"
	| "syncCodeLength"
	| "syncCodeChecksum";

export const nameField = yup
	.string()
	.trim()
	.required("nameRequired")
	.max(MAX_NAME_LENGTH, "tooLong");

/** Accepts an empty string, or a base URL, which it normalizes. */
export const optionalBaseUrlField = yup
	.string()
	.defined()
	.transform((text: string) => parseBaseUrl(text).url ?? text.trim())
	.test("baseUrl", (text, context) => {
		const { error } = parseBaseUrl(text);
		return text === "" || !error || context.createError({ message: error });
	});

export const baseUrlField = optionalBaseUrlField.required("urlRequired");

export const webUrlField = yup
	.string()
	.trim()
	.defined()
	.max(MAX_FIELD_LENGTH, "tooLong")
	.test("webUrl", "urlScheme", isWebUrl);
