import { listSecretValues, type Service, type ServiceSecrets } from "@reelhand/models/service";
import {
	createServiceDraft,
	findNewOrigins,
	type ServiceDraft,
	type ServiceFormValues,
} from "@reelhand/models/service-form";
import { useRuntime } from "@reelhand/state/runtime-context";
import { findUnacceptedCertificate } from "@reelhand/state/services/connection-test";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { openConfirmation } from "../../components/sheet/confirmation";

type DraftHandler = (draft: ServiceDraft) => unknown;

const formatFingerprint = (fingerprint: string): string =>
	fingerprint.toUpperCase().replace(/(..)(?!$)/g, "$1 ");

/**
 * Returns a function that passes a draft to a handler once the user has approved where its secrets
 * will go: to a new address, or to a server with a self-signed certificate.
 */
export const useDraftApproval = (
	service: Service | undefined,
	storedSecrets: ServiceSecrets,
): ((values: ServiceFormValues, handleDraft: DraftHandler) => Promise<void>) => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const approvals = useRef({ origins: new Set<string>(), pins: service?.certificatePins ?? [] });

	const findUnapprovedOrigin = (draft: ServiceDraft): string | undefined => {
		const reusesSecret = listSecretValues(draft.secrets).some((secret) =>
			listSecretValues(storedSecrets).includes(secret),
		);
		return service && reusesSecret
			? findNewOrigins(service, draft).find((origin) => !approvals.current.origins.has(origin))
			: undefined;
	};

	const withApprovedDraft = async (
		values: ServiceFormValues,
		handleDraft: DraftHandler,
	): Promise<void> => {
		const draft = createServiceDraft(values, approvals.current.pins);
		const newOrigin = findUnapprovedOrigin(draft);
		if (newOrigin) {
			return openConfirmation({
				title: t("services.newAddress.title"),
				message: t("services.newAddress.message", { origin: newOrigin }),
				confirmLabel: t("services.newAddress.confirm"),
				isDestructive: false,
				onConfirm: () => {
					approvals.current.origins.add(newOrigin);
					return withApprovedDraft(values, handleDraft);
				},
			});
		}
		const certificate = values.allowSelfSigned
			? await findUnacceptedCertificate(runtime, draft)
			: undefined;
		if (certificate) {
			const { origin, fingerprint, replacesPin } = certificate;
			return openConfirmation({
				title: replacesPin
					? t("services.certificate.changedTitle")
					: t("services.certificate.title"),
				message: t("services.certificate.message", {
					origin,
					fingerprint: formatFingerprint(fingerprint),
				}),
				confirmLabel: t("services.certificate.confirm"),
				isDestructive: replacesPin,
				onConfirm: () => {
					approvals.current.pins = [
						...approvals.current.pins.filter((pin) => pin.origin !== origin),
						{ origin, fingerprint },
					];
					return withApprovedDraft(values, handleDraft);
				},
			});
		}
		await handleDraft(draft);
	};
	return withApprovedDraft;
};
