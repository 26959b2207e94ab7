import { fetchPosterBytes } from "@reelhand/api/manager/library";
import { hasErrorKind, ServiceError } from "@reelhand/models/service-error";
import type { CopyRef, TitleSummary } from "@reelhand/models/title";
import { MINUTE_MS, SECOND_MS } from "@reelhand/models/units";
import { skipToken, useQuery } from "@tanstack/react-query";
import pLimit from "p-limit";
import { isOnlineAtom, memoizePerRuntime, type Runtime } from "./runtime";
import { useRuntime } from "./runtime-context";
import { getServiceClient } from "./services/clients";
import { findServiceHealth, storedHealth } from "./services/health";
import { readStoredValue } from "./storage/stored-value";

// Leaves connections free for data requests to the same host.
const DOWNLOAD_CONCURRENCY = 3;

const getDownloadQueues = memoizePerRuntime(() => new Map<string, ReturnType<typeof pLimit>>());

/**
 * Owned posters go through the request path instead of the image view, which would forward secret
 * headers on a redirect and knows nothing of address selection or pinned certificates.
 */
const loadOwnedPoster = async (
	runtime: Runtime,
	{ serviceId, remoteId }: CopyRef,
	name: string,
	signal: AbortSignal,
): Promise<string> => {
	const { posterStore } = runtime.ports;
	const storedUri = await posterStore.find(serviceId, name);
	if (storedUri) {
		return storedUri;
	}
	const queues = getDownloadQueues(runtime);
	const enqueue = queues.get(serviceId) ?? pLimit(DOWNLOAD_CONCURRENCY);
	queues.set(serviceId, enqueue);
	return enqueue(async () => {
		const { status } = findServiceHealth(readStoredValue(runtime, storedHealth), serviceId);
		if (
			signal.aborted ||
			status === "offline" ||
			status === "authError" ||
			!runtime.store.get(isOnlineAtom)
		) {
			throw new ServiceError("cancelled");
		}
		const bytes = await fetchPosterBytes(
			getServiceClient(runtime, serviceId).createReadConnection(signal),
			remoteId,
		);
		return posterStore.save(serviceId, name, bytes);
	});
};

/** Returns a URI that needs no credentials, undefined while it loads, or null if there is no artwork. */
export const usePosterUri = (title: TitleSummary | undefined): string | null | undefined => {
	const runtime = useRuntime();
	const { serviceId, remoteId, externalId, posterUrl } = title ?? {};
	const copy = serviceId && remoteId ? { serviceId, remoteId } : undefined;
	const { data, isError } = useQuery(
		{
			queryKey: [serviceId, "poster", externalId],
			queryFn: copy
				? ({ signal }) => loadOwnedPoster(runtime, copy, `${externalId}.jpg`, signal)
				: skipToken,
			staleTime: Number.POSITIVE_INFINITY,
			gcTime: MINUTE_MS,
			// A manager downloads a new title's poster in the seconds after the add.
			retry: (failureCount, error) =>
				failureCount < 1 && !posterUrl && hasErrorKind(error, "notFound"),
			retryDelay: 3 * SECOND_MS,
		},
		runtime.queryClient,
	);
	return copy && !isError ? data : (posterUrl ?? null);
};
