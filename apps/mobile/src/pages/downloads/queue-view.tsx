import { filterServices, type Service } from "@reelhand/models/service";
import { useDownloads } from "@reelhand/state/downloads/use-downloads";
import { DownloadIcon } from "@reelhand/ui/icons";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListBody } from "../../components/screen/list-body";
import { WrapStack } from "../../primitives/stack";
import { Caption } from "../../primitives/text";
import { DownloadRow } from "./download-row";
import { DownloaderCard } from "./downloader-card";

type Props = { services: Service[]; serviceId: string | null; serviceFilter: ReactNode };

export const QueueView = ({ services, serviceId, serviceFilter }: Props): ReactElement => {
	const { t } = useTranslation();
	// All queues load whatever the filter, because a downloader's job gets its title from a manager's row.
	const { data, statuses } = useDownloads(services);
	const downloads = serviceId
		? data.items.filter((download) => download.serviceIds.includes(serviceId))
		: data.items;
	const visibleStatuses = statuses.filter((status) => !serviceId || status.serviceId === serviceId);

	const downloaderCards = filterServices(services, ["downloader"]).map((service) => {
		const status = visibleStatuses.find((candidate) => candidate.serviceId === service.id);
		const queue = data.downloaderQueues.find((candidate) => candidate.serviceId === service.id);
		return (
			status &&
			(queue || !status.error) && (
				<DownloaderCard key={service.id} service={service} queue={queue} status={status} />
			)
		);
	});
	return (
		<ListBody
			items={downloads}
			statuses={visibleStatuses}
			skippedCount={data.skippedCount}
			getKey={(download) => download.key}
			renderItem={(download) => <DownloadRow download={download} />}
			header={
				<>
					{downloaderCards}
					<WrapStack>
						{serviceFilter}
						{downloads.length > 0 && (
							<Caption>{t("downloads.count", { count: downloads.length })}</Caption>
						)}
					</WrapStack>
				</>
			}
			emptyMessage={{
				icon: DownloadIcon,
				title: t("downloads.emptyQueue"),
				text: t("downloads.emptyQueueText"),
			}}
		/>
	);
};
