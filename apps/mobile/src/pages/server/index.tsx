import type { NonEmptyArray } from "@reelhand/models/collections";
import { filterServices, MANAGER_TYPES, type Service } from "@reelhand/models/service";
import { useServices } from "@reelhand/state/settings/store";
import { ServerIcon } from "@reelhand/ui/icons";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AddServicePrompt } from "../../components/add-service-prompt";
import { SelectPill } from "../../components/form/select";
import { Screen } from "../../components/screen";
import { useViewParam } from "../../hooks/use-view-param";
import { SegmentedControl } from "../../primitives/segmented-control";
import { WrapStack } from "../../primitives/stack";
import { BackupsView } from "./backups-view";
import { ContainersView } from "./containers-view";
import { ServerOverview } from "./overview";
import { VmsView } from "./vms-view";

type ServerView = "overview" | "containers" | "vms" | "backups";

const listServerViews = (services: Service[]): NonEmptyArray<ServerView> => {
	if (filterServices(services, ["server"]).length > 0) {
		return ["overview", "containers", "vms", "backups"];
	}
	return filterServices(services, MANAGER_TYPES).length > 0
		? ["overview", "backups"]
		: ["overview"];
};

const ServerContent = ({
	view,
	servers,
}: {
	view: ServerView;
	servers: Service[];
}): ReactElement => {
	const { t } = useTranslation();
	const [chosenId, setChosenId] = useState<string>();
	const server = servers.find(({ id }) => id === chosenId) ?? servers[0];
	const serverPicker = servers.length > 1 && (
		<WrapStack>
			<SelectPill
				label={t("common.server")}
				options={servers.map(({ id, name }) => ({ value: id, label: name }))}
				selectedValue={server?.id}
				onSelect={setChosenId}
			/>
		</WrapStack>
	);
	if (view === "backups") {
		return <BackupsView />;
	}
	if (view === "overview" || !server) {
		return <ServerOverview server={server} serverPicker={serverPicker} />;
	}
	const ListView = view === "containers" ? ContainersView : VmsView;
	return <ListView serviceId={server.id} serverPicker={serverPicker} />;
};

export const ServerPage = (): ReactElement => {
	const { t } = useTranslation();
	const services = useServices();
	const views = listServerViews(services);
	const [view, setView] = useViewParam(views);
	return (
		<Screen
			isTab
			title={t("common.tab.server")}
			toolbar={
				views.length > 1 && (
					<SegmentedControl
						values={views}
						selectedValue={view}
						getLabel={(value) => t(`server.view.${value}`)}
						onSelect={setView}
					/>
				)
			}
		>
			{services.length > 0 ? (
				<ServerContent view={view} servers={filterServices(services, ["server"])} />
			) : (
				<AddServicePrompt icon={ServerIcon} type="server" text={t("server.needsService")} />
			)}
		</Screen>
	);
};
