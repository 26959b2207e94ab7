import type { DownloaderQueue } from "@reelhand/models/downloader";
import type { Service } from "@reelhand/models/service";
import { createDownloaderCommand } from "@reelhand/state/downloads/commands";
import { createCategoriesQuery } from "@reelhand/state/downloads/queries";
import { useServiceQuery } from "@reelhand/state/query/hooks";
import type { QueryStatus } from "@reelhand/state/query/status";
import { useRuntime } from "@reelhand/state/runtime-context";
import { describeQueueActivity, describeQueueFacts } from "@reelhand/ui/describe-download";
import { MoreIcon, PauseIcon, PlayIcon, WarningIcon } from "@reelhand/ui/icons";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createCommandAction } from "../../actions/commands";
import { openDownloaderMenu } from "../../actions/downloads/downloader-menu";
import { openWarnings } from "../../actions/downloads/warnings-sheet";
import { Button } from "../../components/button";
import { IconButton } from "../../components/icon-button";
import { Card } from "../../primitives/card";
import { SkeletonText } from "../../primitives/skeleton";
import { Sparkline } from "../../primitives/sparkline";
import { HStack, VStack, WrapStack } from "../../primitives/stack";
import { Caption } from "../../primitives/text";

type Props = { service: Service; queue: DownloaderQueue | undefined; status: QueryStatus };

export const DownloaderCard = ({
	service,
	queue,
	status: { updatedAt, error },
}: Props): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	// Loaded here so that a job's Category menu opens without a request.
	useServiceQuery(createCategoriesQuery(service.id));
	const pauseAction = queue?.isPaused
		? createCommandAction(runtime, { label: t("downloads.resumeAll"), icon: PlayIcon }, [
				createDownloaderCommand(service.id, { type: "resumeAll" }),
			])
		: createCommandAction(runtime, { label: t("downloads.pauseAll"), icon: PauseIcon }, [
				createDownloaderCommand(service.id, { type: "pauseAll" }),
			]);
	return (
		<View role="group" aria-label={service.name}>
			<Card>
				<HStack gap={0.5}>
					<VStack gap={0} isFlexible>
						<Caption numberOfLines={1}>{service.name}</Caption>
						<SkeletonText variant="heading" numberOfLines={1}>
							{error ? t("values.serviceStatus.offline") : queue && describeQueueActivity(queue)}
						</SkeletonText>
					</VStack>
					<Button size="small" {...pauseAction} isDisabled={!queue} />
					<IconButton
						label={t("common.moreFor", { name: service.name })}
						icon={MoreIcon}
						isDisabled={!queue}
						onPress={() => queue && openDownloaderMenu(runtime, service, queue)}
					/>
				</HStack>
				<Sparkline key={String(!queue)} value={queue?.bytesPerSecond ?? 0} sampledAt={updatedAt} />
				<SkeletonText variant="caption" color="neutral">
					{queue &&
						describeQueueFacts(
							error ? { ...queue, secondsLeft: null, pauseSecondsLeft: null } : queue,
						)}
				</SkeletonText>
				{queue && queue.warningCount > 0 && (
					<WrapStack>
						<Button
							label={t("downloads.warningCount", { count: queue.warningCount })}
							icon={WarningIcon}
							size="small"
							variant="secondary"
							onPress={() => openWarnings(runtime, service)}
						/>
					</WrapStack>
				)}
			</Card>
		</View>
	);
};
