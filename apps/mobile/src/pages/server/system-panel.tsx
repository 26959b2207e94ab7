import { isDefined } from "@reelhand/models/collections";
import type { Service } from "@reelhand/models/service";
import { useCurrentTime } from "@reelhand/state/clock";
import { useServiceQuery } from "@reelhand/state/query/hooks";
import { getOldestUpdateTime } from "@reelhand/state/query/status";
import { createMetricsQuery, createUnraidInfoQuery } from "@reelhand/state/server/queries";
import { describeUnraidInfo } from "@reelhand/ui/describe-server";
import { formatFileSize, formatPercent, joinFacts } from "@reelhand/ui/format-number";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../primitives/card";
import { Sparkline } from "../../primitives/sparkline";
import { HStack, VStack } from "../../primitives/stack";
import { Caption, Text } from "../../primitives/text";
import { Panel } from "./panel";

type MetricProps = { label: string; percent: number | null | undefined; sampledAt: number | null };

const MetricCard = ({ label, percent, sampledAt }: MetricProps): ReactNode =>
	isDefined(percent) && (
		<VStack isFlexible>
			<Card>
				<VStack gap={0}>
					<Caption numberOfLines={1}>{label}</Caption>
					<Text variant="heading">{formatPercent(Math.round(percent))}</Text>
				</VStack>
				<Sparkline value={percent} sampledAt={sampledAt} maxValue={100} />
			</Card>
		</VStack>
	);

export const SystemPanel = ({ service }: { service: Service }): ReactElement => {
	const { t } = useTranslation();
	const now = useCurrentTime();
	const info = useServiceQuery(createUnraidInfoQuery(service.id));
	const { data: metrics, statuses } = useServiceQuery(createMetricsQuery(service.id));
	const sampledAt = getOldestUpdateTime(statuses);
	return (
		<Panel
			title={service.name}
			caption={info.data && describeUnraidInfo(info.data, now)}
			statuses={[...info.statuses, ...statuses]}
		>
			<HStack>
				<MetricCard label={t("server.cpu")} percent={metrics?.cpuPercent} sampledAt={sampledAt} />
				<MetricCard
					label={joinFacts(
						t("server.memory"),
						metrics?.memoryBytes && formatFileSize(metrics.memoryBytes),
					)}
					percent={metrics?.memoryPercent}
					sampledAt={sampledAt}
				/>
			</HStack>
		</Panel>
	);
};
