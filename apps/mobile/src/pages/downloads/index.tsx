import { MANAGER_TYPES } from "@reelhand/models/service";
import { DOWNLOAD_SERVICE_TYPES } from "@reelhand/state/downloads/queries";
import { useServices } from "@reelhand/state/settings/store";
import { DownloadIcon } from "@reelhand/ui/icons";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AddServicePrompt } from "../../components/add-service-prompt";
import { ServiceFilter } from "../../components/form/service-filter";
import { Screen } from "../../components/screen";
import { useViewParam } from "../../hooks/use-view-param";
import { SegmentedControl } from "../../primitives/segmented-control";
import { HistoryView } from "./history-view";
import { QueueView } from "./queue-view";
import { WantedView } from "./wanted-view";

const DOWNLOAD_VIEWS = ["queue", "history", "wanted"] as const;

const DownloadsContent = ({ view }: { view: (typeof DOWNLOAD_VIEWS)[number] }): ReactElement => {
	const services = useServices(view === "wanted" ? MANAGER_TYPES : DOWNLOAD_SERVICE_TYPES);
	const [chosenId, setChosenId] = useState<string | null>(null);
	const selectedService = services.find(({ id }) => id === chosenId);
	const serviceId = selectedService?.id ?? null;
	const selectedServices = selectedService ? [selectedService] : services;
	const serviceFilter = (
		<ServiceFilter services={services} selectedId={serviceId} onSelect={setChosenId} />
	);
	switch (view) {
		case "queue":
			return <QueueView services={services} serviceId={serviceId} serviceFilter={serviceFilter} />;
		case "history":
			return (
				<HistoryView key={serviceId} services={selectedServices} serviceFilter={serviceFilter} />
			);
		case "wanted":
			return <WantedView services={selectedServices} serviceFilter={serviceFilter} />;
	}
};

export const DownloadsPage = (): ReactElement => {
	const { t } = useTranslation();
	const hasServices = useServices(DOWNLOAD_SERVICE_TYPES).length > 0;
	const [view, setView] = useViewParam(DOWNLOAD_VIEWS);
	return (
		<Screen
			isTab
			title={t("common.tab.downloads")}
			toolbar={
				hasServices && (
					<SegmentedControl
						values={DOWNLOAD_VIEWS}
						selectedValue={view}
						getLabel={(value) => t(`downloads.view.${value}`)}
						onSelect={setView}
					/>
				)
			}
		>
			{hasServices ? (
				<DownloadsContent view={view} />
			) : (
				<AddServicePrompt
					icon={DownloadIcon}
					type="downloader"
					text={t("downloads.needsService")}
				/>
			)}
		</Screen>
	);
};
