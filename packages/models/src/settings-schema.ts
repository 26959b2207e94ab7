import { validate as isUuid } from "uuid";
import * as yup from "yup";
import {
	type AddPreset,
	MINIMUM_AVAILABILITIES,
	MONITOR_OPTIONS,
	SERIES_TYPES,
} from "./add-options";
import { parseBaseUrl } from "./base-url";
import { SERVICE_TYPES, type Service, type ServiceSecrets } from "./service";
import {
	APPEARANCES,
	type PortableSettings,
	type Preferences,
	REFRESH_INTERVALS_SECONDS,
	type SettingsRecord,
} from "./settings";

const MAX_RECORD_COUNT = 5000;

const textSchema = yup.string().defined();
const idSchema = textSchema.test("uuid", (id) => isUuid(id));
const timestampSchema = yup.number().integer().min(0).max(Number.MAX_SAFE_INTEGER).required();

const isNormalizedUrl = (url: string | null): boolean =>
	typeof url !== "string" || parseBaseUrl(url).url === url;

const serviceSchema: yup.ObjectSchema<Service> = yup.object({
	id: idSchema,
	type: yup.string().oneOf(SERVICE_TYPES).required(),
	name: textSchema,
	baseUrl: textSchema.test("baseUrl", isNormalizedUrl),
	alternateUrl: textSchema.nullable().test("baseUrl", isNormalizedUrl),
	secretsRef: idSchema,
	certificatePins: yup
		.array(yup.object({ origin: textSchema, fingerprint: textSchema }))
		.required(),
	proxyChallenges: yup.array(yup.object({ origin: textSchema, signature: textSchema })).required(),
});

export const secretsSchema: yup.ObjectSchema<ServiceSecrets> = yup.object({
	apiKey: textSchema,
	basicUser: textSchema,
	basicPassword: textSchema,
	headers: yup.array(yup.object({ name: textSchema, value: textSchema })).required(),
});

const addDefaultsSchema = yup.object({
	monitored: yup.boolean().required(),
	searchOnAdd: yup.boolean().required(),
	minimumAvailability: yup.string().oneOf(MINIMUM_AVAILABILITIES).required(),
	monitorOption: yup.string().oneOf(MONITOR_OPTIONS).required(),
	seriesType: yup.string().oneOf(SERIES_TYPES).required(),
});

const presetSchema: yup.ObjectSchema<AddPreset> = yup.object({
	id: idSchema,
	name: textSchema,
	serviceId: idSchema,
	options: addDefaultsSchema
		.shape({ qualityProfileId: yup.number().integer().required(), rootFolderPath: textSchema })
		.required(),
});

const preferenceSchema: yup.ObjectSchema<Partial<Preferences>> = yup
	.object({
		appearance: yup.string().oneOf(APPEARANCES),
		refreshIntervalSeconds: yup.number().oneOf(REFRESH_INTERVALS_SECONDS),
		addDefaults: addDefaultsSchema.optional(),
		serviceOrder: yup.array(idSchema),
	})
	.noUnknown();

const VALUE_SCHEMAS = new Map<string, yup.Schema>([
	["service", serviceSchema],
	["preset", presetSchema],
	["defaultPreset", textSchema],
	["preference", preferenceSchema],
]);

const recordSchema = yup.object({
	kind: textSchema.oneOf([...VALUE_SCHEMAS.keys()]),
	id: textSchema,
	createdAt: timestampSchema,
	editedAt: timestampSchema,
	editId: textSchema,
	value: yup
		.mixed()
		.when("kind", ([kind], schema) => (VALUE_SCHEMAS.get(kind) ?? schema).nullable().defined()),
});

/** Checks `value` against `schema` without coercion. */
export const matchesSchema = <Value>(schema: yup.Schema<Value>, value: unknown): value is Value =>
	value !== undefined && schema.isValidSync(value, { strict: true });

export const isSettingsRecordList = (value: unknown): value is SettingsRecord[] =>
	Array.isArray(value) &&
	value.length <= MAX_RECORD_COUNT &&
	value.every((record) => matchesSchema(recordSchema, record));

const portableSettingsSchema = yup.object({
	records: yup.array().required(),
	secrets: yup.object().required(),
});

export const isPortableSettings = (value: unknown): value is PortableSettings =>
	matchesSchema(portableSettingsSchema, value) &&
	isSettingsRecordList(value.records) &&
	Object.values(value.secrets).every((secrets) => matchesSchema(secretsSchema, secrets));
