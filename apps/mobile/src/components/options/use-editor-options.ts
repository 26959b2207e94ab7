import type { ManagerOptions } from "@reelhand/models/add-options";
import { createOptionsQuery } from "@reelhand/state/library/queries";
import { invalidateQueries } from "@reelhand/state/query/cache-access";
import { type QueryResult, useServiceQueries } from "@reelhand/state/query/hooks";
import { useRuntime } from "@reelhand/state/runtime-context";
import { useEffect, useEffectEvent } from "react";

/** Returns each service's profiles and root folders. An editor checks them again whenever it opens. */
export const useEditorOptions = (
	serviceIds: string[],
): QueryResult<(ManagerOptions | undefined)[]> => {
	const runtime = useRuntime();
	const revalidateOptions = useEffectEvent(() => {
		for (const serviceId of serviceIds) {
			void invalidateQueries(runtime, serviceId, "options");
		}
	});
	useEffect(() => revalidateOptions(), []);
	return useServiceQueries(serviceIds.map(createOptionsQuery));
};
