import type { Problem } from "@reelhand/models/problems";
import type { QueryResult } from "@reelhand/state/query/hooks";
import { isAnyLoading } from "@reelhand/state/query/status";
import { useRuntime } from "@reelhand/state/runtime-context";
import { listFailedChecks } from "@reelhand/state/server/problems";
import { getServiceName, useSettings } from "@reelhand/state/settings/store";
import { describeServiceError } from "@reelhand/ui/describe-error";
import { describeProblem } from "@reelhand/ui/describe-server";
import { CriticalIcon, WarningIcon } from "@reelhand/ui/icons";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { createRemedyAction } from "../../actions/server/remedies";
import { Banner } from "../../components/banner";
import { Button } from "../../components/button";
import { Row } from "../../components/row";
import { Section } from "../../components/section";
import { Icon } from "../../primitives/icon";

const ProblemRow = ({ problem }: { problem: Problem }): ReactElement => {
	const runtime = useRuntime();
	const { title, detail } = describeProblem(problem);
	return (
		<Row
			title={title}
			maxTitleLines={4}
			subtitle={detail}
			leading={
				<Icon
					icon={problem.isCritical ? CriticalIcon : WarningIcon}
					color={problem.isCritical ? "danger" : "warning"}
				/>
			}
			trailing={
				<Button
					size="small"
					variant="secondary"
					{...createRemedyAction(runtime, problem)}
					icon={undefined}
				/>
			}
		/>
	);
};

export const AttentionSection = ({
	data: problems,
	statuses,
}: QueryResult<Problem[]>): ReactNode => {
	const { t } = useTranslation();
	const settings = useSettings();
	const failureCauses = listFailedChecks(statuses).map(({ serviceId, error }) =>
		describeServiceError(error, getServiceName(settings, serviceId)),
	);
	const failureBanner = failureCauses.length > 0 && (
		<Banner
			tone="neutral"
			message={t("server.checksIncomplete")}
			detail={failureCauses.join("\n")}
		/>
	);
	if (problems.length > 0) {
		return (
			<>
				<Section title={t("server.needsAttention")}>
					{problems.map((problem) => (
						<ProblemRow key={problem.key} problem={problem} />
					))}
				</Section>
				{failureBanner}
			</>
		);
	}
	if (isAnyLoading(statuses)) {
		return <Banner tone="neutral" message={t("server.checking")} />;
	}
	return failureBanner || <Banner tone="success" message={t("server.allWell")} />;
};
