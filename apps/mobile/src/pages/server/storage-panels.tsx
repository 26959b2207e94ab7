import {
	type Disk,
	getUsagePercent,
	isNearlyFull,
	type StorageUsage,
} from "@reelhand/models/unraid";
import { useServiceQuery } from "@reelhand/state/query/hooks";
import { createArrayQuery, createSharesQuery } from "@reelhand/state/server/queries";
import {
	describeDiskCapacity,
	describeParityCheck,
	describeUsage,
} from "@reelhand/ui/describe-server";
import { formatDiskSize } from "@reelhand/ui/format-number";
import { describeArrayState, describeDiskStatus } from "@reelhand/ui/statuses";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Row, ValueRow } from "../../components/row";
import { Section } from "../../components/section";
import { Card } from "../../primitives/card";
import { ProgressBar } from "../../primitives/progress-bar";
import { HStack, VStack } from "../../primitives/stack";
import { StatusLabel } from "../../primitives/status-label";
import { Caption, Text } from "../../primitives/text";
import { Panel } from "./panel";

const UsageBar = ({ usage, label }: { usage: StorageUsage | null; label: string }): ReactNode =>
	usage && (
		<ProgressBar
			percent={getUsagePercent(usage)}
			label={label}
			color={isNearlyFull(usage) ? "warning" : "text"}
		/>
	);

const DiskRow = ({ disk }: { disk: Disk }): ReactElement => {
	const status = describeDiskStatus(disk);
	return (
		<View role="group" aria-label={disk.name}>
			<Row title={disk.name}>
				<UsageBar usage={disk.usage} label={disk.name} />
				<HStack>
					<VStack isFlexible>
						<Caption>{describeDiskCapacity(disk)}</Caption>
					</VStack>
					<Caption color={status.tone}>{status.label}</Caption>
				</HStack>
			</Row>
		</View>
	);
};

export const ArrayPanels = ({ serviceId }: { serviceId: string }): ReactElement => {
	const { t } = useTranslation();
	const { data: array, statuses } = useServiceQuery(createArrayQuery(serviceId));
	const poolDisks = array?.disks.filter((disk) => disk.role === "pool") ?? [];
	return (
		<>
			<Panel
				title={t("server.storage")}
				control={array && <StatusLabel {...describeArrayState(array.state)} />}
				statuses={statuses}
			>
				{array?.usage && (
					<Card>
						<Text variant="title">{describeUsage(array.usage)}</Text>
						<UsageBar usage={array.usage} label={t("server.storage")} />
						{array.parityCheck && <Caption>{describeParityCheck(array.parityCheck)}</Caption>}
					</Card>
				)}
				{array?.disks
					.filter((disk) => disk.role !== "pool")
					.map((disk) => (
						<DiskRow key={disk.name} disk={disk} />
					))}
			</Panel>
			{poolDisks.length > 0 && (
				<Section title={t("server.pools")}>
					{poolDisks.map((disk) => (
						<DiskRow key={disk.name} disk={disk} />
					))}
				</Section>
			)}
		</>
	);
};

export const SharesPanel = ({ serviceId }: { serviceId: string }): ReactNode => {
	const { t } = useTranslation();
	const { data: shares, statuses } = useServiceQuery(createSharesQuery(serviceId));
	return (
		shares?.length !== 0 && (
			<Panel title={t("server.shares")} statuses={statuses}>
				{shares?.map(({ name, usage }) => (
					<ValueRow
						key={name}
						label={name}
						value={
							usage &&
							t("values.freeSpace", { size: formatDiskSize(usage.sizeBytes - usage.usedBytes) })
						}
					/>
				))}
			</Panel>
		)
	);
};
