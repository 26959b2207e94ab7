import {
	type DocumentNode,
	execute,
	type GraphQLSchema,
	getOperationAST,
	Kind,
	parse,
	validate,
} from "graphql";
import { Hono } from "hono";
import { cors } from "hono/cors";
import type { FakeApp, FakeEnv } from "../fake-server";
import { createMutationResolvers, createQueryResolvers } from "./resolvers";
import { buildUnraidSchema } from "./schema";
import type { FakeUnraid } from "./state";

const schemasByVersion = new Map<string, GraphQLSchema>();

const createErrorList = (errors: readonly { message: string }[], code: string): object[] =>
	errors.map(({ message }) => ({ message, extensions: { code } }));

const isPublicOperation = (document: DocumentNode): boolean =>
	getOperationAST(document)?.selectionSet.selections.every(
		(selection) => selection.kind === Kind.FIELD && selection.name.value === "isSSOEnabled",
	) === true;

export const createUnraidApp = (state: FakeUnraid): FakeApp =>
	new Hono<FakeEnv>().use(cors()).post("/graphql", async (context) => {
		const schema = schemasByVersion.get(state.apiVersion) ?? buildUnraidSchema(state.apiVersion);
		schemasByVersion.set(state.apiVersion, schema);
		const { query, variables } = await context.req.json<{
			query: string;
			variables?: Record<string, unknown>;
		}>();
		const document = parse(query);
		const validationErrors = validate(schema, document);
		if (validationErrors.length > 0) {
			return context.json(
				{ errors: createErrorList(validationErrors, "GRAPHQL_VALIDATION_FAILED") },
				400,
			);
		}
		if (isPublicOperation(document)) {
			return context.json({ data: { isSSOEnabled: false } });
		}
		if (context.req.header("x-api-key") !== state.apiKey) {
			return context.json({
				data: null,
				errors: createErrorList([{ message: "API key validation failed" }], "UNAUTHENTICATED"),
			});
		}
		const isMutation = getOperationAST(document)?.operation === "mutation";
		if (isMutation && state.isKeyReadOnly) {
			return context.json({
				data: null,
				errors: createErrorList([{ message: "Forbidden resource" }], "FORBIDDEN"),
			});
		}
		const { data, errors } = await execute({
			schema,
			document,
			variableValues: variables,
			rootValue: isMutation ? createMutationResolvers(state) : createQueryResolvers(state),
		});
		return context.json({
			data,
			errors: errors && createErrorList(errors, "INTERNAL_SERVER_ERROR"),
		});
	});
