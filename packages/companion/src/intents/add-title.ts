import type { AddPreset } from "@reelhand/models/add-options";
import { normalizeSearchText } from "@reelhand/models/search-text";
import { filterServices, PRODUCT_NAMES } from "@reelhand/models/service";
import { convertToServiceError, type ServiceError } from "@reelhand/models/service-error";
import {
	getManagerType,
	type Title,
	type TitleKind,
	type TitleSummary,
} from "@reelhand/models/title";
import { runCommand } from "@reelhand/state/command";
import { createSearchQuery, MAX_SEARCH_LENGTH } from "@reelhand/state/discover/search";
import { createPresetAddCommand } from "@reelhand/state/library/commands";
import { createLibraryIndexQuery } from "@reelhand/state/library/queries";
import { fetchServiceQuery, readCompositeQuery } from "@reelhand/state/query/cache-access";
import type { Runtime } from "@reelhand/state/runtime";
import { selectHealthyService, storedHealth } from "@reelhand/state/services/health";
import { getServiceName, getSettings } from "@reelhand/state/settings/store";
import { readStoredValue } from "@reelhand/state/storage/stored-value";
import { t } from "@reelhand/translations";
import { describeServiceError } from "@reelhand/ui/describe-error";
import { formatTitleWithYear } from "@reelhand/ui/describe-title";

const MAX_MATCH_COUNT = 5;

export type TitleMatch = { title: Title; isInLibrary: boolean };

/** `error` is set if the lookup failed, as opposed to finding nothing. */
export type MatchResult = { sentence: string; matches: TitleMatch[]; error?: ServiceError };

/** Keeps only the titles named exactly `term`, with or without a year, if there are any. */
const selectBestMatches = (titles: Title[], term: string): Title[] => {
	const exactMatches = titles.filter(({ name, year }) =>
		[name, `${name} ${year}`].map(normalizeSearchText).includes(normalizeSearchText(term)),
	);
	return (exactMatches.length > 0 ? exactMatches : titles).slice(0, MAX_MATCH_COUNT);
};

export const describeMatch = ({ title, isInLibrary }: TitleMatch): string => {
	const name = formatTitleWithYear(title);
	return isInLibrary
		? t("companion.add.inLibrary", { name })
		: t("companion.add.confirm", { name });
};

const describeMatches = (matches: TitleMatch[], term: string): string => {
	if (!matches[0]) {
		return t("companion.add.noMatch", { term });
	}
	return matches.length === 1
		? describeMatch(matches[0])
		: t("companion.add.severalMatches", { count: matches.length });
};

/** Looks up a spoken or typed title. It changes nothing: the user confirms a match first. */
export const findTitleMatches = async (
	runtime: Runtime,
	kind: TitleKind,
	input: string,
): Promise<MatchResult> => {
	const term = input.trim();
	const managerType = getManagerType(kind);
	const managers = filterServices(getSettings(runtime).services, [managerType]);
	const manager = selectHealthyService(managers, readStoredValue(runtime, storedHealth));
	if (!manager) {
		return {
			matches: [],
			sentence: t("companion.add.noManager", { product: PRODUCT_NAMES[managerType] }),
		};
	}
	if (term === "") {
		return { matches: [], sentence: t("companion.add.askTitle") };
	}
	if (term.length > MAX_SEARCH_LENGTH) {
		return { matches: [], sentence: t("companion.add.tooLong") };
	}
	try {
		const titles = await fetchServiceQuery(runtime, createSearchQuery(manager.id, term));
		const libraryQuery = createLibraryIndexQuery(managers, kind);
		const index = readCompositeQuery(runtime, libraryQuery);
		// The lookup knows its own server's library, and the index knows the others'.
		const matches = selectBestMatches(titles, term).map((title) => ({
			title,
			isInLibrary: title.remoteId !== undefined || index.has(title.externalId),
		}));
		return { matches, sentence: describeMatches(matches, term) };
	} catch (cause) {
		const error = convertToServiceError(cause);
		return { matches: [], sentence: describeServiceError(error, manager.name), error };
	}
};

/** Adds `title` through the same unlock and network checks as every other change. */
export const addTitleWithPreset = async (
	runtime: Runtime,
	title: TitleSummary,
	preset: AddPreset,
): Promise<{ sentence: string; error: ServiceError | null }> => {
	const error = await runCommand(runtime, createPresetAddCommand(title, preset));
	const service = getServiceName(getSettings(runtime), preset.serviceId);
	return {
		error,
		sentence: error
			? describeServiceError(error, service)
			: t("companion.add.added", { name: title.name, service }),
	};
};
