import { CONTAINER_FILTERS, type ContainerFilter, filterContainers } from "@reelhand/models/unraid";
import { useRuntime } from "@reelhand/state/runtime-context";
import { useContainers } from "@reelhand/state/server/queries";
import { ContainerIcon } from "@reelhand/ui/icons";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { openContainerMenu } from "../../actions/server/power-actions";
import { SearchField } from "../../components/form/search-field";
import { SelectPill } from "../../components/form/select";
import { SkeletonRows } from "../../components/row";
import { ListBody } from "../../components/screen/list-body";
import { createOptions } from "../../components/sheet/picker";
import { VStack, WrapStack } from "../../primitives/stack";
import { Caption } from "../../primitives/text";
import { RunStateRow } from "./run-state-row";

export const ContainersView = ({
	serviceId,
	serverPicker,
}: {
	serviceId: string;
	serverPicker: ReactNode;
}): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { data, statuses, hasExtras } = useContainers(serviceId);
	const [query, setQuery] = useState("");
	const [filter, setFilter] = useState<ContainerFilter>("all");
	const containers = filterContainers(data ?? [], filter, query);
	const filters = CONTAINER_FILTERS.filter((value) => hasExtras || value !== "updates");
	return (
		<ListBody
			items={containers}
			statuses={statuses}
			getKey={(container) => container.id}
			renderItem={(container) => (
				<RunStateRow
					item={container}
					subtitle={container.statusText}
					onPress={() => openContainerMenu(runtime, serviceId, container, hasExtras)}
				>
					{container.hasUpdate && <Caption color="warning">{t("server.updateAvailable")}</Caption>}
				</RunStateRow>
			)}
			header={
				<VStack gap={0.5}>
					<SearchField label={t("server.searchContainers")} value={query} onChange={setQuery} />
					<WrapStack>
						{serverPicker}
						<SelectPill
							label={t("common.filter")}
							options={createOptions(filters, (value) => t(`server.containerFilter.${value}`))}
							selectedValue={filter}
							onSelect={setFilter}
						/>
						{data && <Caption>{t("server.containerCount", { count: containers.length })}</Caption>}
					</WrapStack>
				</VStack>
			}
			loadingView={<SkeletonRows count={8} />}
			emptyMessage={{ icon: ContainerIcon, title: t("server.noContainers") }}
		/>
	);
};
