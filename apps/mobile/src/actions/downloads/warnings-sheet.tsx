import type { Service } from "@reelhand/models/service";
import { useCurrentTime } from "@reelhand/state/clock";
import { createDownloaderCommand } from "@reelhand/state/downloads/commands";
import { createWarningsQuery } from "@reelhand/state/downloads/queries";
import { useServiceQuery } from "@reelhand/state/query/hooks";
import { isAnyLoading } from "@reelhand/state/query/status";
import type { Runtime } from "@reelhand/state/runtime";
import { t } from "@reelhand/translations";
import { formatMoment } from "@reelhand/ui/format-time";
import { SuccessIcon } from "@reelhand/ui/icons";
import type { ReactElement } from "react";
import { Banner } from "../../components/banner";
import { FailureBanners } from "../../components/query-failures";
import { SkeletonRows } from "../../components/row";
import { openMenu } from "../../components/sheet/menu";
import { VStack } from "../../primitives/stack";
import { createCommandAction } from "../commands";

const WarningList = ({ serviceId }: { serviceId: string }): ReactElement => {
	const now = useCurrentTime();
	const { data: warnings = [], statuses } = useServiceQuery(createWarningsQuery(serviceId));
	return (
		<VStack>
			<FailureBanners statuses={statuses} />
			{isAnyLoading(statuses) && <SkeletonRows count={1} />}
			{warnings.map(({ text, loggedAt }) => (
				<Banner key={text} tone="warning" message={text} detail={formatMoment(loggedAt, now)} />
			))}
		</VStack>
	);
};

export const openWarnings = (runtime: Runtime, service: Service): void =>
	openMenu(
		{ title: t("downloads.warnings"), subtitle: service.name },
		[
			createCommandAction(runtime, { label: t("downloads.clearWarnings"), icon: SuccessIcon }, [
				createDownloaderCommand(service.id, { type: "clearWarnings" }),
			]),
		],
		<WarningList serviceId={service.id} />,
	);
