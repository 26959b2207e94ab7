import type { SearchScope } from "@reelhand/models/release";
import type { Service } from "@reelhand/models/service";
import { WANTED_LISTS, type WantedItem, type WantedList } from "@reelhand/models/wanted";
import { createWantedSearchCommand } from "@reelhand/state/downloads/commands";
import { createWantedQuery } from "@reelhand/state/downloads/queries";
import { useCompositeQuery } from "@reelhand/state/query/hooks";
import { useRuntime } from "@reelhand/state/runtime-context";
import { getServiceName, useSettings } from "@reelhand/state/settings/store";
import { formatEpisodeNumber } from "@reelhand/ui/describe-title";
import { joinFacts } from "@reelhand/ui/format-number";
import { SearchIcon, SuccessIcon } from "@reelhand/ui/icons";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { submitCommands } from "../../actions/commands";
import { createSearchAction } from "../../actions/library/media-actions";
import { openTitle } from "../../actions/navigation";
import { AddServicePrompt } from "../../components/add-service-prompt";
import { Button } from "../../components/button";
import { PillRow } from "../../components/form/pill-row";
import { SelectPill } from "../../components/form/select";
import { IconButton } from "../../components/icon-button";
import { Poster } from "../../components/poster";
import { Row } from "../../components/row";
import { ListBody } from "../../components/screen/list-body";
import { openConfirmation } from "../../components/sheet/confirmation";
import { createOptions } from "../../components/sheet/picker";
import { VStack } from "../../primitives/stack";
import { Caption } from "../../primitives/text";

const WantedRow = ({
	item: { serviceId, id, title, episode },
}: {
	item: WantedItem;
}): ReactElement => {
	const runtime = useRuntime();
	const settings = useSettings();
	const scope: SearchScope = episode
		? { type: "episode", episodeId: id }
		: { type: "title", remoteId: id };
	return (
		<Row
			role="link"
			title={title.name}
			subtitle={joinFacts(
				episode ? formatEpisodeNumber(episode) : title.year,
				episode?.name,
				getServiceName(settings, serviceId),
			)}
			leading={<Poster title={title} isThumbnail />}
			controls={<IconButton {...createSearchAction(runtime, serviceId, scope)} />}
			onPress={() => openTitle(title)}
		/>
	);
};

export const WantedView = ({
	services,
	serviceFilter,
}: {
	services: Service[];
	serviceFilter: ReactNode;
}): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const [list, setList] = useState<WantedList>("missing");
	const {
		data: { items, skippedCount },
		statuses,
	} = useCompositeQuery(createWantedQuery(services, list));
	if (services.length === 0) {
		return <AddServicePrompt icon={SearchIcon} text={t("downloads.wantedNeedsManager")} />;
	}

	const serviceIds = [...new Set(items.map((item) => item.serviceId))];
	const confirmSearchAll = (): void =>
		openConfirmation({
			title: t("downloads.searchAllTitle", { count: items.length }),
			message: t("downloads.searchAllMessage"),
			confirmLabel: t("downloads.searchAll"),
			isDestructive: false,
			onConfirm: () =>
				submitCommands(
					runtime,
					serviceIds.map((serviceId) => createWantedSearchCommand(serviceId, list)),
					t("library.searchStarted"),
				),
		});
	return (
		<ListBody
			items={items}
			statuses={statuses}
			skippedCount={skippedCount}
			getKey={(item) => `${item.serviceId}:${item.id}`}
			renderItem={(item) => <WantedRow item={item} />}
			header={
				<VStack gap={0.5}>
					<PillRow>
						<SelectPill
							label={t("common.filter")}
							options={createOptions(WANTED_LISTS, (value) => t(`downloads.wanted.${value}`))}
							selectedValue={list}
							onSelect={setList}
						/>
						{serviceFilter}
						<Button
							label={t("downloads.searchAll")}
							icon={SearchIcon}
							size="small"
							variant="secondary"
							writesTo={serviceIds}
							isDisabled={items.length === 0}
							onPress={confirmSearchAll}
						/>
					</PillRow>
					{items.length > 0 && (
						<Caption>{t("downloads.wantedCount", { count: items.length })}</Caption>
					)}
				</VStack>
			}
			emptyMessage={{ icon: SuccessIcon, title: t(`downloads.emptyWanted.${list}`) }}
		/>
	);
};
