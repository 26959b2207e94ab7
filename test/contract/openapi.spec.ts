import type { Transport } from "@reelhand/api/http/transport";
import Ajv from "ajv";
import { beforeAll, describe, expect, it } from "vitest";
import type { RecordedRequest } from "../../dev/servers/fake-server";
import { CLIENT_CALLS } from "../support/client-calls";
import { REPLIES_DIRECTORY, readRecording } from "../support/environment";
import { carriesApiKey } from "../support/requests";
import { connectTo } from "../support/test-device";
import { startTestStack } from "../support/test-servers";

// The descriptions omit command arguments.
const UNDESCRIBED_REQUEST_BODIES = ["/api/v3/command"];

const loadDescription = (product: string) => {
	// Ajv refuses `nullable` on a schema without a type, which allows null anyway.
	const description = JSON.parse(readRecording(`${product}/openapi.json`), (_, value) =>
		value?.nullable && !value.type ? {} : value,
	);
	const ajv = new Ajv({ strict: false, validateFormats: false }).addSchema(
		{ components: description.components },
		"api",
	);
	const listErrors = (schema: object, value: unknown) => {
		const validate = ajv.compile(JSON.parse(JSON.stringify(schema).replaceAll('"#/', '"api#/')));
		return validate(value) ? [] : validate.errors;
	};
	const findOperation = ({ method, url }: RecordedRequest) => {
		const template = Object.keys(description.paths).find((path) =>
			new RegExp(`^${path.replace(/\{\w+\}/g, "\\d+")}$`).test(url.pathname),
		);
		return description.paths[template ?? ""]?.[method.toLowerCase()];
	};
	return { listErrors, findOperation };
};

describe.runIf(REPLIES_DIRECTORY).each(["radarr", "sonarr"] as const)(
	"%s OpenAPI description",
	(product) => {
		let description: ReturnType<typeof loadDescription>;
		beforeAll(() => {
			description = loadDescription(product);
		});

		it.each(CLIENT_CALLS.filter((call) => call.serviceName === product))(
			"describes the requests and fake responses of $name",
			async ({ run }) => {
				const stack = await startTestStack();
				const responseTexts = new Map<string, Promise<string>>();
				const transport: Transport = {
					send: async ({ url, ...init }) => {
						const response = await fetch(url, init);
						responseTexts.set(`${init.method} ${url}`, response.clone().text());
						return response;
					},
				};
				await run(connectTo(product, stack[product].url, { transport }), stack);

				for (const request of stack[product].requests.filter(carriesApiKey)) {
					const operation = description.findOperation(request);
					expect(operation, request.url.pathname).toBeDefined();
					const parameterNames = (operation.parameters ?? []).map(
						(parameter: { name: string }) => parameter.name,
					);
					expect(parameterNames).toEqual(
						expect.arrayContaining([...request.url.searchParams.keys()]),
					);
					if (request.body && !UNDESCRIBED_REQUEST_BODIES.includes(request.url.pathname)) {
						expect(
							description.listErrors(
								operation.requestBody.content["application/json"].schema,
								JSON.parse(request.body),
							),
						).toEqual([]);
					}
					const responseSchema = operation.responses["200"]?.content?.["application/json"]?.schema;
					if (responseSchema) {
						expect(
							description.listErrors(
								responseSchema,
								JSON.parse((await responseTexts.get(`${request.method} ${request.url}`)) ?? ""),
							),
						).toEqual([]);
					}
				}
			},
		);
	},
);
