import { type Episode, getEpisodeFileStatus, type LibraryItem } from "@reelhand/models/library";
import type { SearchScope } from "@reelhand/models/release";
import { useCurrentTime } from "@reelhand/state/clock";
import { useRuntime } from "@reelhand/state/runtime-context";
import { createEpisodeMonitorCommand } from "@reelhand/state/titles/commands";
import { formatEpisodeNumber } from "@reelhand/ui/describe-title";
import { formatFileSize, joinFacts } from "@reelhand/ui/format-number";
import { formatDate } from "@reelhand/ui/format-time";
import { MonitoredIcon, UnmonitoredIcon } from "@reelhand/ui/icons";
import { describeFileStatus } from "@reelhand/ui/statuses";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { createCommandAction } from "../../actions/commands";
import {
	createChooseReleaseAction,
	createDeleteFileAction,
	createSearchAction,
} from "../../actions/library/media-actions";
import { IconButton } from "../../components/icon-button";
import { Row } from "../../components/row";
import { openMenu } from "../../components/sheet/menu";
import { WrapStack } from "../../primitives/stack";
import { StatusLabel } from "../../primitives/status-label";
import { Caption } from "../../primitives/text";

export const EpisodeRow = ({
	item,
	episode,
}: {
	item: LibraryItem;
	episode: Episode;
}): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const now = useCurrentTime();
	const { serviceId } = item;
	const code = formatEpisodeNumber(episode);
	const fullName = `${item.name} ${code}`;
	const scope: SearchScope = { type: "episode", episodeId: episode.id };
	const monitorAction = createCommandAction(
		runtime,
		episode.monitored
			? { label: t("details.unmonitorEpisode", { code }), icon: MonitoredIcon }
			: { label: t("details.monitorEpisode", { code }), icon: UnmonitoredIcon },
		[createEpisodeMonitorCommand(item, episode, !episode.monitored)],
	);
	const openEpisodeMenu = (): void =>
		openMenu({ title: episode.name || code, subtitle: fullName, artwork: item }, [
			createSearchAction(runtime, serviceId, scope),
			createChooseReleaseAction(serviceId, scope, fullName),
			episode.file && createDeleteFileAction(runtime, serviceId, episode.file, fullName),
		]);
	return (
		<Row
			title={joinFacts(code, episode.name)}
			onPress={openEpisodeMenu}
			controls={<IconButton {...monitorAction} />}
		>
			<WrapStack>
				<StatusLabel {...describeFileStatus(getEpisodeFileStatus(episode, now))} />
				<Caption>
					{episode.file
						? joinFacts(episode.file.quality, formatFileSize(episode.file.sizeBytes))
						: episode.airsAt !== null && formatDate(episode.airsAt)}
				</Caption>
			</WrapStack>
		</Row>
	);
};
