import { hasErrorKind, isConnectionError, isCredentialError } from "@reelhand/models/service-error";
import { isAnyLoading, type QueryStatus } from "@reelhand/state/query/status";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { FailureBanners } from "../../components/query-failures";
import { SkeletonRows } from "../../components/row";
import { Section } from "../../components/section";

/** True for a failure of the whole server, which the page reports once rather than in each panel. */
export const isServerWideFailure = ({ error }: QueryStatus): boolean =>
	isConnectionError(error) || isCredentialError(error) || hasErrorKind(error, "noNetwork");

type Props = PropsWithChildren<{
	title: string;
	caption?: string;
	control?: ReactNode;
	statuses: QueryStatus[];
}>;

/** A section that loads and fails independently of the others. */
export const Panel = ({ statuses, children, ...heading }: Props): ReactElement => (
	<Section {...heading}>
		<FailureBanners statuses={statuses.filter((status) => !isServerWideFailure(status))} />
		{isAnyLoading(statuses) ? <SkeletonRows count={2} /> : children}
	</Section>
);
