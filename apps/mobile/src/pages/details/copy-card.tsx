import { isDefined } from "@reelhand/models/collections";
import type { Download } from "@reelhand/models/downloads";
import { getFileStatus, type LibraryItem, type TitleCopy } from "@reelhand/models/library";
import { createOptionsQuery } from "@reelhand/state/library/queries";
import { useServiceQuery } from "@reelhand/state/query/hooks";
import { useRuntime } from "@reelhand/state/runtime-context";
import { getServiceName, useSettings } from "@reelhand/state/settings/store";
import { describeCopyFiles, formatEpisodeRange } from "@reelhand/ui/describe-title";
import { joinFacts } from "@reelhand/ui/format-number";
import { describeFileStatus } from "@reelhand/ui/statuses";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createEditAction } from "../../actions/library/edit-sheet";
import { createLibraryActions } from "../../actions/library/library-actions";
import {
	createChooseReleaseAction,
	createDeleteFileAction,
} from "../../actions/library/media-actions";
import { Button } from "../../components/button";
import { DownloadProgress } from "../../components/download-progress";
import { SwitchRow } from "../../components/form/switch-row";
import { Card } from "../../primitives/card";
import { SkeletonText } from "../../primitives/skeleton";
import { HStack, VStack, WrapStack } from "../../primitives/stack";
import { StatusLabel } from "../../primitives/status-label";
import { Text } from "../../primitives/text";

type Props = { item: LibraryItem; copy: TitleCopy | undefined; downloads: Download[] };

/** One server's copy of a title, with its state and actions. */
export const CopyCard = ({ item, copy, downloads }: Props): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { serviceId, remoteId } = item;
	const serviceName = getServiceName(useSettings(), serviceId);
	const { data: options } = useServiceQuery(createOptionsQuery(serviceId));
	const profileName = options?.qualityProfiles.find(({ id }) => id === item.qualityProfileId)?.name;
	const actions = createLibraryActions(runtime, [item]);
	const buttons = [
		actions.search,
		item.kind === "movie"
			? createChooseReleaseAction(serviceId, { type: "title", remoteId }, item.name)
			: null,
		createEditAction(serviceId, copy),
		copy?.file && createDeleteFileAction(runtime, serviceId, copy.file, item.name),
		actions.delete,
	].filter(isDefined);
	return (
		<View role="group" aria-label={serviceName}>
			<Card>
				<VStack gap={0.25}>
					<HStack>
						<VStack isFlexible>
							<Text variant="title" numberOfLines={1}>
								{serviceName}
							</Text>
						</VStack>
						<StatusLabel {...describeFileStatus(getFileStatus(item))} />
					</HStack>
					<Text>{describeCopyFiles(item, copy) || t("details.noFile")}</Text>
					<SkeletonText variant="caption" color="neutral">
						{joinFacts(profileName, copy?.rootFolderPath) || undefined}
					</SkeletonText>
				</VStack>
				{downloads.map((download) => (
					<VStack key={download.key} gap={0.25}>
						{download.episodes.length > 0 && (
							<Text variant="smallLabel">{formatEpisodeRange(download.episodes)}</Text>
						)}
						<DownloadProgress download={download} />
					</VStack>
				))}
				<SwitchRow
					label={t("library.monitor")}
					writesTo={[serviceId]}
					value={item.monitored}
					onChange={(monitored) => void (monitored ? actions.monitor : actions.unmonitor).onPress()}
				/>
				<WrapStack>
					{buttons.map((action) => (
						<Button key={action.label} size="small" variant="secondary" {...action} />
					))}
				</WrapStack>
			</Card>
		</View>
	);
};
