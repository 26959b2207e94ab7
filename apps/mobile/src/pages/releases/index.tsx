import { isDefined } from "@reelhand/models/collections";
import {
	applyReleaseView,
	RELEASE_SORT_KEYS,
	type Release,
	type ReleaseView,
	type SearchScope,
} from "@reelhand/models/release";
import { useServiceQuery } from "@reelhand/state/query/hooks";
import { refreshAll } from "@reelhand/state/query/status";
import { useService } from "@reelhand/state/settings/store";
import { createReleasesQuery } from "@reelhand/state/titles/queries";
import { DescendingIcon, ReleaseIcon, SearchIcon } from "@reelhand/ui/icons";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { navigateBack } from "../../actions/navigation";
import { PillRow } from "../../components/form/pill-row";
import { SelectPill } from "../../components/form/select";
import { MessageView } from "../../components/message-view";
import { Screen } from "../../components/screen";
import { ListBody } from "../../components/screen/list-body";
import { createOptions } from "../../components/sheet/picker";
import { NotFoundPage } from "../not-found";
import { ReleaseRow } from "./release-row";

type ReleaseParams = Partial<
	Record<"serviceId" | "name" | "remoteId" | "seasonNumber" | "episodeId", string>
>;

const DEFAULT_VIEW: ReleaseView = { sortKey: "best", hideRejected: false, quality: null };

const parseSearchScope = ({ remoteId, seasonNumber, episodeId }: ReleaseParams): SearchScope => {
	if (episodeId) {
		return { type: "episode", episodeId: Number(episodeId) };
	}
	return seasonNumber
		? { type: "season", remoteId: Number(remoteId), seasonNumber: Number(seasonNumber) }
		: { type: "title", remoteId: Number(remoteId) };
};

const ReleaseControls = ({
	releases,
	view,
	onChange,
}: {
	releases: Release[];
	view: ReleaseView;
	onChange: (view: ReleaseView) => void;
}): ReactElement => {
	const { t } = useTranslation();
	const qualities = [
		null,
		...new Set(releases.map((release) => release.quality).filter(isDefined)),
	];
	return (
		<PillRow>
			<SelectPill
				label={t("common.sortBy")}
				icon={DescendingIcon}
				options={createOptions(RELEASE_SORT_KEYS, (key) => t(`details.releases.sort.${key}`))}
				selectedValue={view.sortKey}
				onSelect={(sortKey) => onChange({ ...view, sortKey })}
			/>
			<SelectPill
				label={t("common.filter")}
				options={[
					{ value: false, label: t("details.releases.all") },
					{ value: true, label: t("details.releases.approved") },
				]}
				selectedValue={view.hideRejected}
				onSelect={(hideRejected) => onChange({ ...view, hideRejected })}
			/>
			<SelectPill
				label={t("details.releases.quality")}
				options={createOptions(qualities, (quality) => quality ?? t("details.releases.anyQuality"))}
				selectedValue={view.quality}
				onSelect={(quality) => onChange({ ...view, quality })}
			/>
		</PillRow>
	);
};

/** Leaving the page unmounts the query, which cancels its request. */
const SearchInProgress = (): ReactElement => {
	const { t } = useTranslation();
	return (
		<MessageView
			icon={SearchIcon}
			isBusy
			title={t("details.releases.searching")}
			text={t("details.releases.searchingText")}
			action={{ label: t("common.cancel"), onPress: navigateBack }}
		/>
	);
};

export const ReleasesPage = (): ReactElement => {
	const { t } = useTranslation();
	const params = useLocalSearchParams<ReleaseParams>();
	const service = useService(params.serviceId);
	const { data: releases = [], statuses } = useServiceQuery(
		service ? createReleasesQuery(service.id, parseSearchScope(params)) : null,
	);
	const [view, setView] = useState(DEFAULT_VIEW);
	const [grabbedGuids, setGrabbedGuids] = useState<string[]>([]);
	if (!service) {
		return <NotFoundPage />;
	}
	return (
		<Screen title={params.name ?? t("details.chooseRelease")}>
			<ListBody
				items={applyReleaseView(releases, view)}
				statuses={statuses}
				getKey={(release) => release.guid}
				renderItem={(release) => (
					<ReleaseRow
						serviceId={service.id}
						release={release}
						isGrabbed={grabbedGuids.includes(release.guid)}
						onGrabbed={(guid) => setGrabbedGuids((guids) => [...guids, guid])}
					/>
				)}
				header={
					releases.length > 0 && (
						<ReleaseControls releases={releases} view={view} onChange={setView} />
					)
				}
				loadingView={<SearchInProgress />}
				emptyMessage={{
					icon: ReleaseIcon,
					title: t("details.releases.none"),
					action:
						releases.length > 0
							? { label: t("common.clearFilters"), onPress: () => setView(DEFAULT_VIEW) }
							: { label: t("details.releases.searchAgain"), onPress: () => refreshAll(statuses) },
				}}
			/>
		</Screen>
	);
};
