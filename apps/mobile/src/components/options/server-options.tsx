import type { ManagerOptions } from "@reelhand/models/add-options";
import type { QueryStatus } from "@reelhand/state/query/status";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../banner";
import { SkeletonRows } from "../row";

type Props = {
	available: ManagerOptions | undefined;
	status: QueryStatus | undefined;
	children: (available: ManagerOptions) => ReactNode;
};

/** Renders the rows that need a server's profiles and root folders, or explains why it cannot. */
export const ServerOptions = ({ available, status, children }: Props): ReactElement => {
	const { t } = useTranslation();
	return (
		<>
			{status?.error && (
				<Banner
					tone="warning"
					message={t("add.profilesUnavailable")}
					action={{ label: t("common.retry"), onPress: status.refresh }}
				/>
			)}
			{available ? children(available) : !status?.error && <SkeletonRows count={2} />}
		</>
	);
};
