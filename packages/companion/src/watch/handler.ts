import { isDefined } from "@reelhand/models/collections";
import { waitForDelay } from "@reelhand/models/delay";
import { parseJson } from "@reelhand/models/json";
import { filterServices } from "@reelhand/models/service";
import { convertToServiceError, ServiceError } from "@reelhand/models/service-error";
import type { Settings } from "@reelhand/models/settings";
import { matchesSchema } from "@reelhand/models/settings-schema";
import { getManagerType, getTitleKey, listManagedKinds } from "@reelhand/models/title";
import { SECOND_MS } from "@reelhand/models/units";
import { fetchServiceQuery } from "@reelhand/state/query/cache-access";
import type { Runtime } from "@reelhand/state/runtime";
import { getServiceName, getSettings } from "@reelhand/state/settings/store";
import { createTitleLookupQuery } from "@reelhand/state/titles/queries";
import { t } from "@reelhand/translations";
import { describeServiceError } from "@reelhand/ui/describe-error";
import { joinFacts } from "@reelhand/ui/format-number";
import * as yup from "yup";
import { buildSnapshot, refreshSnapshotSources } from "../build-snapshot";
import {
	addTitleWithPreset,
	describeMatch,
	findTitleMatches,
	type TitleMatch,
} from "../intents/add-title";
import {
	WATCH_PROTOCOL_VERSION,
	type WatchMatch,
	type WatchRequest,
	type WatchResponse,
} from "./protocol";

const MAX_REQUEST_LENGTH = 4096;
/** The watch gives up on a late reply, so a slow server's saved data is sent instead. */
const OVERVIEW_TIMEOUT_MS = 3 * SECOND_MS;

const RESPONSE_TIMEOUT_MS = 20 * SECOND_MS;

const requestSchema: yup.ObjectSchema<WatchRequest> = yup.object({
	version: yup.number().oneOf([WATCH_PROTOCOL_VERSION]).required(),
	type: yup.string().oneOf(["overview", "search", "add"]).required(),
	term: yup.string(),
	presetId: yup.string(),
	externalId: yup.number().integer(),
});

type ResponseBody = Omit<WatchResponse, "version">;

const handleOverviewRequest = async (runtime: Runtime): Promise<ResponseBody> => {
	await Promise.race([
		refreshSnapshotSources(runtime, Date.now()),
		waitForDelay(OVERVIEW_TIMEOUT_MS),
	]);
	return { overview: buildSnapshot(runtime, Date.now()).watch };
};

const createWatchMatch = (settings: Settings, match: TitleMatch): WatchMatch => {
	const { title, isInLibrary } = match;
	const presets = filterServices(settings.services, [getManagerType(title.kind)]).flatMap(
		(service) =>
			[...new Set([settings.defaultPresets[service.id], ...settings.presets])]
				.filter(isDefined)
				.filter((preset) => preset.serviceId === service.id)
				.map(({ id, name }) => ({ id, title: name, detail: service.name })),
	);
	return {
		id: getTitleKey(title),
		externalId: title.externalId,
		title: title.name,
		detail: joinFacts(
			t(`values.singleKind.${title.kind}`),
			title.year,
			isInLibrary && t("discover.inLibrary"),
		),
		prompt:
			isInLibrary || presets.length > 0 ? describeMatch(match) : t("companion.watch.noPreset"),
		presets: isInLibrary ? [] : presets,
	};
};

const handleSearchRequest = async (runtime: Runtime, term: string): Promise<ResponseBody> => {
	const settings = getSettings(runtime);
	const results = await Promise.all(
		listManagedKinds(settings.services).map((kind) => findTitleMatches(runtime, kind, term)),
	);
	const matches = results
		.flatMap((result) => result.matches)
		.map((match) => createWatchMatch(settings, match));
	const emptyMessage =
		matches.length === 0 ? (results[0]?.sentence ?? t("companion.noService")) : undefined;
	return { matches, message: results.find((result) => result.error)?.sentence ?? emptyMessage };
};

const handleAddRequest = async (
	runtime: Runtime,
	{ presetId, externalId = 0 }: WatchRequest,
): Promise<ResponseBody> => {
	const settings = getSettings(runtime);
	const preset = settings.presets.find(({ id }) => id === presetId);
	if (!preset) {
		return { message: t("companion.watch.noPreset") };
	}
	try {
		const title = await fetchServiceQuery(
			runtime,
			createTitleLookupQuery(preset.serviceId, externalId),
		);
		if (!title) {
			throw new ServiceError("notFound");
		}
		return { message: (await addTitleWithPreset(runtime, title, preset)).sentence };
	} catch (error) {
		return {
			message: describeServiceError(
				convertToServiceError(error),
				getServiceName(settings, preset.serviceId),
			),
		};
	}
};

const createResponseBody = async (runtime: Runtime, requestJson: string): Promise<ResponseBody> => {
	const request = requestJson.length <= MAX_REQUEST_LENGTH ? parseJson(requestJson) : undefined;
	if (!matchesSchema<WatchRequest>(requestSchema, request)) {
		return { message: t("companion.watch.versionMismatch") };
	}
	if (request.type === "overview") {
		return handleOverviewRequest(runtime);
	}
	return request.type === "search"
		? handleSearchRequest(runtime, request.term ?? "")
		: handleAddRequest(runtime, request);
};

export const handleWatchRequest = async (
	runtime: Runtime,
	requestJson: string,
): Promise<string> => {
	const timeoutBody = waitForDelay(RESPONSE_TIMEOUT_MS).then(() => ({
		message: t("companion.watch.stillWorking"),
	}));
	const body = await Promise.race([createResponseBody(runtime, requestJson), timeoutBody]);
	const response: WatchResponse = { version: WATCH_PROTOCOL_VERSION, ...body };
	return JSON.stringify(response);
};
