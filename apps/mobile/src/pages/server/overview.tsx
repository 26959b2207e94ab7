import type { Service } from "@reelhand/models/service";
import { hasErrorKind } from "@reelhand/models/service-error";
import { useServiceQueries, useServiceQuery } from "@reelhand/state/query/hooks";
import { listUnavailable } from "@reelhand/state/query/status";
import { useProblems } from "@reelhand/state/server/problems";
import {
	createMetricsQuery,
	createSharesQuery,
	createUnraidInfoQuery,
} from "@reelhand/state/server/queries";
import { ServerIcon } from "@reelhand/ui/icons";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { createAddServiceAction } from "../../actions/navigation";
import { MessageView } from "../../components/message-view";
import { FailureBanners, FailureView } from "../../components/query-failures";
import { ScrollBody } from "../../components/screen/scroll-body";
import { AttentionSection } from "./attention-section";
import { isServerWideFailure } from "./panel";
import { ArrayPanels, SharesPanel } from "./storage-panels";
import { SystemPanel } from "./system-panel";

/** `server` is undefined if no Unraid is connected. The other services' problems still show. */
export const ServerOverview = ({
	server,
	serverPicker,
}: {
	server: Service | undefined;
	serverPicker: ReactNode;
}): ReactElement => {
	const { t } = useTranslation();
	const problems = useProblems();
	const { statuses: infoStatuses } = useServiceQuery(
		server ? createUnraidInfoQuery(server.id) : null,
	);
	const panels = useServiceQueries<unknown>(
		server ? [createMetricsQuery(server.id), createSharesQuery(server.id)] : [],
	);
	const statuses = [...problems.statuses, ...infoStatuses, ...panels.statuses];
	const isServerUnavailable = listUnavailable(infoStatuses).some(
		(status) => isServerWideFailure(status) || hasErrorKind(status.error, "unsupportedVersion"),
	);
	const bannerStatuses = problems.statuses.filter(
		(status) =>
			hasErrorKind(status.error, "noNetwork") ||
			(status.serviceId === server?.id && isServerWideFailure(status)),
	);
	return (
		<ScrollBody statuses={statuses}>
			{!isServerUnavailable && <FailureBanners statuses={bannerStatuses} />}
			<AttentionSection {...problems} />
			{serverPicker}
			{isServerUnavailable && <FailureView statuses={infoStatuses} />}
			{server && !isServerUnavailable && (
				<Fragment key={server.id}>
					<SystemPanel service={server} />
					<ArrayPanels serviceId={server.id} />
					<SharesPanel serviceId={server.id} />
				</Fragment>
			)}
			{!server && (
				<MessageView
					icon={ServerIcon}
					title={t("server.noUnraid")}
					text={t("server.needsService")}
					action={createAddServiceAction("server")}
				/>
			)}
		</ScrollBody>
	);
};
