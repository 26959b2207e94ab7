import type { Download } from "@reelhand/models/downloads";
import type { Service } from "@reelhand/models/service";
import { useMemo } from "react";
import { type QueryResult, useCompositeQuery } from "../query/hooks";
import { createDownloadsQuery, type DownloadList } from "./queries";

/** Returns the joined queue. A download whose source is failing keeps its progress, but has no speed or time left. */
export const useDownloads = (services: Service[]): QueryResult<DownloadList> => {
	const { data, statuses } = useCompositeQuery(
		useMemo(() => createDownloadsQuery(services), [services]),
	);
	const isOutdated = ({ serviceIds }: Download): boolean =>
		statuses.some(({ serviceId, error }) => error && serviceId === serviceIds[0]);
	const items = data.items.map((download) =>
		isOutdated(download) ? { ...download, bytesPerSecond: null, secondsLeft: null } : download,
	);
	return { data: { ...data, items }, statuses };
};
