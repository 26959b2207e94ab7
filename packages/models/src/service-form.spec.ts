import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { PROPERTY_TEST_OPTIONS } from "../../../test/support/environment";
import { parseBaseUrl } from "./base-url";
import { EMPTY_SECRETS } from "./service";
import { serviceFormSchema } from "./service-form";

const VALID_VALUES = {
	...EMPTY_SECRETS,
	type: "movies",
	name: "Radarr",
	baseUrl: "http://tower:7878",
	alternateUrl: "",
	allowSelfSigned: false,
	apiKey: "abc",
};

const validateForm = (changes: object) =>
	serviceFormSchema.validateSync({ ...VALID_VALUES, ...changes });

describe("serviceFormSchema", () => {
	it.each([
		[" HTTP://tower:7878/radarr/ ", "http://tower:7878/radarr"],
		["http://[::1]:7878", "http://[::1]:7878"],
		["https://Tower.Example:443//\r\n", "https://tower.example"],
		["\ufeffhttp://tower", "http://tower"],
	])("normalizes the base URL %j", (baseUrl, expectedUrl) => {
		expect(validateForm({ baseUrl }).baseUrl).toBe(expectedUrl);
	});

	it("trims a key pasted with a line end", () => {
		expect(validateForm({ apiKey: "abc123\r\n" }).apiKey).toBe("abc123");
	});

	it("keeps the spaces of a password", () => {
		expect(validateForm({ basicPassword: " secret " }).basicPassword).toBe(" secret ");
	});

	it("accepts an Unraid server without a key", () => {
		expect(validateForm({ type: "server", apiKey: "" }).apiKey).toBe("");
	});

	it.each([
		[{ baseUrl: "" }, "urlRequired"],
		[{ baseUrl: "tower:7878" }, "urlScheme"],
		[{ baseUrl: "ftp://tower" }, "urlScheme"],
		[{ baseUrl: "http://tower:99999" }, "urlInvalid"],
		[{ baseUrl: "http://me:secret@tower" }, "urlCredentials"],
		[{ baseUrl: "http://tower/api?apikey=abc" }, "urlQuery"],
		[{ apiKey: " " }, "apiKeyRequired"],
		[{ apiKey: "ab\ncd" }, "apiKeyInvalid"],
		[{ name: " " }, "nameRequired"],
		[{ headers: [{ name: "X Token", value: "a" }] }, "headerNameInvalid"],
		[{ headers: [{ name: "X-Token", value: "a\r\nHost: b" }] }, "headerValueInvalid"],
	])("rejects %j with %s", (changes, expectedError) => {
		expect(() => validateForm(changes)).toThrow(expectedError);
	});
});

describe("parseBaseUrl", () => {
	it("returns an error or a URL that parses to itself, for any input", () => {
		const inputArbitrary = fc.oneof(
			fc.string({ unit: "binary" }),
			fc.webUrl(),
			fc.string().map((text) => `http://${text}`),
			fc.string().map((text) => `http://tower/${text}`),
		);
		fc.assert(
			fc.property(inputArbitrary, (input) => {
				const { url, error } = parseBaseUrl(input);
				expect(error ?? parseBaseUrl(url).url).toBe(error ?? url);
			}),
			{ ...PROPERTY_TEST_OPTIONS, numRuns: 3000 },
		);
	});
});
