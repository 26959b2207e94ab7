import { isCredentialError } from "@reelhand/models/service-error";
import { useCurrentTime } from "@reelhand/state/clock";
import {
	listFailures,
	type QueryFailure,
	type QueryStatus,
	refreshAll,
} from "@reelhand/state/query/status";
import { getServiceName, useSettings } from "@reelhand/state/settings/store";
import { t } from "@reelhand/translations";
import { describeServiceError } from "@reelhand/ui/describe-error";
import { formatLastUpdated } from "@reelhand/ui/format-time";
import { OfflineIcon } from "@reelhand/ui/icons";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Action } from "../actions/action";
import { openServiceEditor } from "../actions/navigation";
import { Banner } from "./banner";
import { MessageView } from "./message-view";

const createRecoveryAction = ({ serviceId, error, retry }: QueryFailure): Action | undefined => {
	if (error.kind === "noNetwork") {
		return undefined;
	}
	return isCredentialError(error) || error.kind === "certificateChanged"
		? { label: t("services.edit"), onPress: () => openServiceEditor(serviceId) }
		: { label: t("common.retry"), onPress: retry };
};

/** One banner for each failing service, with the age of the data that is still shown. */
export const FailureBanners = ({ statuses }: { statuses: QueryStatus[] }): ReactNode => {
	const settings = useSettings();
	const now = useCurrentTime();
	return listFailures(statuses).map((failure) => (
		<Banner
			key={failure.serviceId}
			tone="warning"
			icon={failure.error.kind === "noNetwork" ? OfflineIcon : undefined}
			message={describeServiceError(failure.error, getServiceName(settings, failure.serviceId))}
			detail={failure.updatedAt ? formatLastUpdated(failure.updatedAt, now) : undefined}
			action={createRecoveryAction(failure)}
		/>
	));
};

/** Shown in place of content that has never loaded. */
export const FailureView = ({ statuses }: { statuses: QueryStatus[] }): ReactNode => {
	const { t } = useTranslation();
	const settings = useSettings();
	const failures = listFailures(statuses);
	const [firstFailure] = failures;
	if (!firstFailure) {
		return null;
	}
	const causes = failures.map(({ error, serviceId }) =>
		describeServiceError(error, getServiceName(settings, serviceId)),
	);
	return (
		<MessageView
			icon={OfflineIcon}
			title={t("common.loadFailed")}
			text={
				firstFailure.error.kind === "noNetwork" ? t("common.notSavedOffline") : causes.join("\n")
			}
			action={createRecoveryAction({ ...firstFailure, retry: () => refreshAll(statuses) })}
		/>
	);
};
