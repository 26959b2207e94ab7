import { type Download, getDownloadPercent, isDownloadBlocked } from "@reelhand/models/downloads";
import { useDownloads } from "@reelhand/state/downloads/use-downloads";
import { getServiceName, useSettings } from "@reelhand/state/settings/store";
import {
	describeBlockReason,
	describeDownloadContent,
	describeDownloadProgress,
	describeQueueActivity,
	describeQueueFacts,
	getDownloadName,
} from "@reelhand/ui/describe-download";
import { joinFacts } from "@reelhand/ui/format-number";
import { describeDownloadState } from "@reelhand/ui/statuses";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { Heading } from "../components/heading";
import { QueryNotices } from "../components/query-notices";
import { Row } from "../components/row";
import { SCROLL_CONTENT_STYLE } from "../theme";

const DownloadRow = ({ download }: { download: Download }): ReactElement => (
	<Row
		name={getDownloadName(download)}
		detail={
			isDownloadBlocked(download)
				? describeBlockReason(download)
				: joinFacts(describeDownloadProgress(download), describeDownloadContent(download))
		}
		title={download.title}
		percent={isDownloadBlocked(download) ? undefined : getDownloadPercent(download)}
		status={describeDownloadState(download.state)}
	/>
);

export const DownloadsPage = (): ReactElement => {
	const { t } = useTranslation();
	const settings = useSettings();
	const { data, statuses } = useDownloads(settings.services);
	return (
		<>
			{data.downloaderQueues.length === 0 && <Heading title={t("common.tab.downloads")} />}
			{data.downloaderQueues.map((queue) => (
				<Heading
					key={queue.serviceId}
					title={describeQueueActivity(queue)}
					caption={joinFacts(getServiceName(settings, queue.serviceId), describeQueueFacts(queue))}
				/>
			))}
			<QueryNotices
				statuses={statuses}
				emptyText={data.items.length === 0 && t("downloads.emptyQueue")}
			/>
			<FlatList
				data={data.items}
				renderItem={({ item }) => <DownloadRow download={item} />}
				contentContainerStyle={SCROLL_CONTENT_STYLE}
			/>
		</>
	);
};
