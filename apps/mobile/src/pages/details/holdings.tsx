import { useDownloads } from "@reelhand/state/downloads/use-downloads";
import { getServiceName, useSettings } from "@reelhand/state/settings/store";
import type { TitleDetails } from "@reelhand/state/titles/details";
import { Fragment, type ReactNode } from "react";
import { CopyCard } from "./copy-card";
import { SeasonList } from "./season-list";

/** Every server's copy of a title. It is a component of its own so that only it renders on a queue poll. */
export const Holdings = ({ holdings }: Pick<TitleDetails, "holdings">): ReactNode => {
	const settings = useSettings();
	const queueServices = settings.services.filter(
		(service) =>
			service.type === "downloader" || holdings.some(({ item }) => item.serviceId === service.id),
	);
	const { data: downloads } = useDownloads(queueServices);
	return holdings.map(({ item, copy }) => (
		<Fragment key={item.serviceId}>
			<CopyCard
				item={item}
				copy={copy}
				downloads={downloads.items.filter(
					({ title }) => title?.serviceId === item.serviceId && title.remoteId === item.remoteId,
				)}
			/>
			{copy && copy.seasons.length > 0 && (
				<SeasonList
					copy={copy}
					caption={holdings.length > 1 ? getServiceName(settings, item.serviceId) : undefined}
				/>
			)}
		</Fragment>
	));
};
