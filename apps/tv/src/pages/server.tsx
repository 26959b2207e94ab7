import { isDefined } from "@reelhand/models/collections";
import { filterServices, type Service } from "@reelhand/models/service";
import { getUsagePercent } from "@reelhand/models/unraid";
import { useCurrentTime } from "@reelhand/state/clock";
import { useServiceQuery } from "@reelhand/state/query/hooks";
import { useProblems } from "@reelhand/state/server/problems";
import {
	createArrayQuery,
	createContainersQuery,
	createMetricsQuery,
	createUnraidInfoQuery,
	createVmsQuery,
} from "@reelhand/state/server/queries";
import { useServices } from "@reelhand/state/settings/store";
import {
	describeDiskCapacity,
	describeProblem,
	describeUnraidInfo,
	describeUsage,
} from "@reelhand/ui/describe-server";
import { formatPercent, joinFacts } from "@reelhand/ui/format-number";
import { describeArrayState, describeDiskStatus, describeRunState } from "@reelhand/ui/statuses";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Heading } from "../components/heading";
import { QueryNotices } from "../components/query-notices";
import { Row } from "../components/row";
import { SCROLL_CONTENT_STYLE } from "../theme";

const UnraidSections = ({ service }: { service: Service }): ReactElement => {
	const { t } = useTranslation();
	const now = useCurrentTime();
	const { data: info } = useServiceQuery(createUnraidInfoQuery(service.id));
	const metrics = useServiceQuery(createMetricsQuery(service.id));
	const array = useServiceQuery(createArrayQuery(service.id));
	const containers = useServiceQuery(createContainersQuery(service.id));
	const vms = useServiceQuery(createVmsQuery(service.id));
	const gauges = [
		{ name: t("server.cpu"), percent: metrics.data?.cpuPercent },
		{ name: t("server.memory"), percent: metrics.data?.memoryPercent },
	];
	return (
		<>
			<Heading title={service.name} caption={info && describeUnraidInfo(info, now)} />
			<QueryNotices statuses={metrics.statuses} />
			{gauges.map(
				({ name, percent }) =>
					isDefined(percent) && (
						<Row
							key={name}
							name={name}
							percent={percent}
							status={{ label: formatPercent(Math.round(percent)), tone: "neutral" }}
						/>
					),
			)}

			<Heading
				title={t("server.storage")}
				caption={
					array.data &&
					joinFacts(
						describeArrayState(array.data.state).label,
						array.data.usage && describeUsage(array.data.usage),
					)
				}
			/>
			<QueryNotices statuses={array.statuses} />
			{array.data?.disks.map((disk) => (
				<Row
					key={disk.name}
					name={disk.name}
					detail={describeDiskCapacity(disk)}
					percent={disk.usage ? getUsagePercent(disk.usage) : undefined}
					status={describeDiskStatus(disk)}
				/>
			))}

			<Heading title={t("server.view.containers")} />
			<QueryNotices
				statuses={containers.statuses}
				emptyText={!containers.data?.length && t("server.noContainers")}
			/>
			{containers.data?.map(({ id, name, state }) => (
				<Row key={id} name={name} status={describeRunState(state)} />
			))}

			<Heading title={t("server.view.vms")} />
			<QueryNotices statuses={vms.statuses} emptyText={!vms.data?.length && t("server.noVms")} />
			{vms.data?.map(({ id, name, state }) => (
				<Row key={id} name={name} status={describeRunState(state)} />
			))}
		</>
	);
};

export const ServerPage = (): ReactElement => {
	const { t } = useTranslation();
	const servers = filterServices(useServices(), ["server"]);
	const { data: problems, statuses } = useProblems();
	return (
		<ScrollView contentContainerStyle={SCROLL_CONTENT_STYLE}>
			<Heading title={problems.length > 0 ? t("server.needsAttention") : t("common.tab.server")} />
			{problems.length === 0 && (
				<QueryNotices statuses={statuses} emptyText={t("server.allWell")} />
			)}
			{problems.map((problem) => {
				const { title, detail } = describeProblem(problem);
				return (
					<Row
						key={problem.key}
						name={title}
						detail={detail}
						status={
							problem.isCritical
								? { label: t("tv.critical"), tone: "danger" }
								: { label: t("tv.warning"), tone: "warning" }
						}
					/>
				);
			})}
			{servers.map((service) => (
				<UnraidSections key={service.id} service={service} />
			))}
		</ScrollView>
	);
};
