import { getHistoryEventKey, type HistoryEvent } from "@reelhand/models/history";
import type { Service } from "@reelhand/models/service";
import { createDownloaderCommand } from "@reelhand/state/downloads/commands";
import { createHistoryQuery } from "@reelhand/state/downloads/queries";
import { useCompositeQuery } from "@reelhand/state/query/hooks";
import { isAnyLoading } from "@reelhand/state/query/status";
import { useRuntime } from "@reelhand/state/runtime-context";
import { formatEpisodeRange } from "@reelhand/ui/describe-title";
import { formatFileSize, joinFacts } from "@reelhand/ui/format-number";
import { ClockIcon, RefreshIcon } from "@reelhand/ui/icons";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { createCommandAction } from "../../actions/commands";
import { openTitle } from "../../actions/navigation";
import { HistoryEventFacts } from "../../components/history-event-facts";
import { IconButton } from "../../components/icon-button";
import { Poster } from "../../components/poster";
import { Row } from "../../components/row";
import { ListBody } from "../../components/screen/list-body";
import { Spinner } from "../../primitives/spinner";
import { WrapStack } from "../../primitives/stack";

const HistoryRow = ({ event }: { event: HistoryEvent }): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { title } = event;
	const retryAction = createCommandAction(
		runtime,
		{ label: t("downloads.retryJob"), icon: RefreshIcon, successMessage: t("downloads.nzbAdded") },
		[createDownloaderCommand(event.serviceId, { type: "retryJob", jobId: event.id })],
	);
	return (
		<Row
			role="link"
			title={title?.name ?? event.name}
			subtitle={joinFacts(
				formatEpisodeRange(event.episodes),
				event.quality,
				event.sizeBytes && formatFileSize(event.sizeBytes),
			)}
			leading={<Poster title={title} isThumbnail />}
			controls={event.canRetry && <IconButton {...retryAction} />}
			onPress={title ? () => openTitle(title) : undefined}
		>
			<HistoryEventFacts event={event} />
		</Row>
	);
};

export const HistoryView = ({
	services,
	serviceFilter,
}: {
	services: Service[];
	serviceFilter: ReactNode;
}): ReactElement => {
	const { t } = useTranslation();
	const [pageCount, setPageCount] = useState(1);
	const { data, statuses } = useCompositeQuery(createHistoryQuery(services, pageCount));
	const isLoading = isAnyLoading(statuses);
	const canLoadMore = data.hasNextPage && !isLoading && data.loadedPageCount === pageCount;
	return (
		<ListBody
			items={data.events}
			statuses={statuses}
			getKey={getHistoryEventKey}
			renderItem={(event) => <HistoryRow event={event} />}
			header={<WrapStack>{serviceFilter}</WrapStack>}
			footer={isLoading && data.events.length > 0 && <Spinner />}
			onEndReached={() => canLoadMore && setPageCount(pageCount + 1)}
			emptyMessage={{
				icon: ClockIcon,
				title: t("downloads.emptyHistory"),
				text: t("downloads.emptyHistoryText"),
			}}
		/>
	);
};
