import { isDefined } from "@reelhand/models/collections";
import type { LibraryItem, TitleCopy } from "@reelhand/models/library";
import type { Service } from "@reelhand/models/service";
import { STARTER_PICKS } from "@reelhand/models/starter-picks";
import type { Title, TitleKind, TitleRef } from "@reelhand/models/title";
import { createLibraryQueries } from "../library/queries";
import { useServiceQueries, useServiceQuery } from "../query/hooks";
import type { QueryStatus } from "../query/status";
import { selectHealthyService, storedHealth } from "../services/health";
import { useManagers } from "../settings/store";
import { useStoredValue } from "../storage/stored-value";
import { createCopyQuery, createTitleLookupQuery } from "./queries";

export type TitleDetails = {
	/** Undefined until a source supplies it. */
	title: Title | undefined;
	/** One element for each server that has the title. `copy` loads after `item`. */
	holdings: { item: LibraryItem; copy: TitleCopy | undefined }[];
	/** The managers that do not have the title. */
	otherManagers: Service[];
	statuses: QueryStatus[];
};

export const useLookupManager = (kind: TitleKind): Service | undefined =>
	selectHealthyService(useManagers(kind), useStoredValue(storedHealth));

export const useTitleDetails = (ref: TitleRef): TitleDetails => {
	const managers = useManagers(ref.kind);
	const lookupManager = useLookupManager(ref.kind);
	const libraries = useServiceQueries(createLibraryQueries(managers, ref.kind));
	const copies = useServiceQueries(managers.map(({ id }) => createCopyQuery(id, ref)));
	const holdings = managers.flatMap((_, index) => {
		const copy = copies.data[index] ?? undefined;
		const item =
			copy?.item ??
			libraries.data[index]?.items.find(({ externalId }) => externalId === ref.externalId);
		return item ? [{ item, copy }] : [];
	});
	const lookup = useServiceQuery(
		lookupManager && holdings.length === 0
			? createTitleLookupQuery(lookupManager.id, ref.externalId)
			: null,
	);
	return {
		title:
			copies.data.find(isDefined)?.title ??
			lookup.data ??
			STARTER_PICKS[ref.kind].find((pick) => pick.externalId === ref.externalId),
		holdings,
		otherManagers: managers.filter(({ id }) => !holdings.some(({ item }) => item.serviceId === id)),
		statuses: [...copies.statuses, ...lookup.statuses],
	};
};
