import type { LibraryEntry } from "@reelhand/models/library";
import { filterServices } from "@reelhand/models/service";
import { getManagerType, type TitleSummary } from "@reelhand/models/title";
import { createLibraryIndexQuery } from "@reelhand/state/library/queries";
import { readCompositeQuery } from "@reelhand/state/query/cache-access";
import type { Runtime } from "@reelhand/state/runtime";
import { getServiceName, getSettings } from "@reelhand/state/settings/store";
import { joinFacts } from "@reelhand/ui/format-number";
import { openMenu } from "../components/sheet/menu";
import { createTitleHeader } from "../components/sheet/store";
import { createAddAction } from "./add/add-sheet";
import { createQuickAddAction } from "./add/quick-add";
import { createLibraryActions } from "./library/library-actions";
import { createDetailsAction } from "./navigation";

/** Opens the long-press menu of a title. `entry` holds its copies if it is in the library. */
export const openTitleMenu = (
	runtime: Runtime,
	title: TitleSummary,
	entry: LibraryEntry | undefined,
): void => {
	const managers = filterServices(getSettings(runtime).services, [getManagerType(title.kind)]);
	const owners = readCompositeQuery(runtime, createLibraryIndexQuery(managers, title.kind)).get(
		title.externalId,
	);
	const otherManagers = managers.filter(({ id }) => !owners?.some((item) => item.serviceId === id));
	const actions = entry && createLibraryActions(runtime, entry);
	// A filtered library passes only some copies, so the menu names the servers that it acts on.
	const serviceNames =
		entry?.map((item) => getServiceName(getSettings(runtime), item.serviceId)) ?? [];
	openMenu({ ...createTitleHeader(title), subtitle: joinFacts(title.year, ...serviceNames) }, [
		...otherManagers.map((service) => createQuickAddAction(runtime, title, service)),
		(!entry || otherManagers.length > 0) && createAddAction(title, otherManagers),
		entry?.some((item) => item.monitored) ? actions?.unmonitor : actions?.monitor,
		actions?.changeProfile,
		actions?.search,
		createDetailsAction(title),
		actions?.delete,
	]);
};
