import type { Problem } from "@reelhand/models/problems";
import type { QueryResult } from "@reelhand/state/query/hooks";
import { isAnyLoading, type QueryStatus } from "@reelhand/state/query/status";
import { useRuntime } from "@reelhand/state/runtime-context";
import { haveChecksFailed } from "@reelhand/state/server/problems";
import { t } from "@reelhand/translations";
import { describeProblem } from "@reelhand/ui/describe-server";
import { CriticalIcon, WarningIcon } from "@reelhand/ui/icons";
import type { StatusDescription } from "@reelhand/ui/statuses";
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
	if (problems.length > 0) {
		return (
			<Section title={t("server.needsAttention")}>
				{problems.map((problem) => (
					<ProblemRow key={problem.key} problem={problem} />
				))}
			</Section>
		);
	}
	const verdict = describeProblemCheck(statuses);
	return <Banner tone={verdict.tone} message={verdict.label} />;
};

/** Says that all is well only if every check has answered. */
const describeProblemCheck = (statuses: QueryStatus[]): StatusDescription => {
	if (isAnyLoading(statuses)) {
		return { tone: "neutral", label: t("server.checking") };
	}
	return haveChecksFailed(statuses)
		? { tone: "neutral", label: t("server.checksIncomplete") }
		: { tone: "success", label: t("server.allWell") };
};
