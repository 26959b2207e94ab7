import { getOrigin } from "@reelhand/models/base-url";
import { deduplicateBy } from "@reelhand/models/collections";
import {
	type CertificatePin,
	getServiceUrls,
	listSecretValues,
	type ProxyChallenge,
	type Service,
	type ServiceSecrets,
} from "@reelhand/models/service";
import {
	createServiceDraft,
	type ServiceDraft,
	type ServiceFormValues,
} from "@reelhand/models/service-form";
import type { Runtime } from "@reelhand/state/runtime";
import { useRuntime } from "@reelhand/state/runtime-context";
import {
	findProxyChallenges,
	findUnacceptedCertificate,
} from "@reelhand/state/services/connection-test";
import { t } from "@reelhand/translations";
import { useRef } from "react";
import { type Confirmation, openConfirmation } from "../../components/sheet/confirmation";

type DraftHandler = (draft: ServiceDraft) => unknown;

/** What the user has approved, in earlier saves or while this form is open. */
type Approvals = { origins: string[]; pins: CertificatePin[]; challenges: ProxyChallenge[] };

type ApprovalRequest = Omit<Confirmation, "onConfirm"> & { approvals: Partial<Approvals> };

const formatFingerprint = (fingerprint: string): string =>
	fingerprint.toUpperCase().replace(/(..)(?!$)/g, "$1 ");

const replaceByOrigin = <Entry extends { origin: string }>(
	entries: Entry[],
	replacements: Entry[],
): Entry[] => deduplicateBy([...replacements, ...entries], (entry) => entry.origin);

const checkOrigins = (
	draft: ServiceDraft,
	storedSecrets: ServiceSecrets,
	{ origins }: Approvals,
): ApprovalRequest | undefined => {
	const reusesSecret = listSecretValues(draft.secrets).some((secret) =>
		listSecretValues(storedSecrets).includes(secret),
	);
	const origin = getServiceUrls(draft)
		.map(getOrigin)
		.find((candidate) => !origins.includes(candidate));
	return reusesSecret && origin
		? {
				title: t("services.newAddress.title"),
				message: t("services.newAddress.message", { origin }),
				confirmLabel: t("services.newAddress.confirm"),
				isDestructive: false,
				approvals: { origins: [...origins, origin] },
			}
		: undefined;
};

const checkCertificates = async (
	runtime: Runtime,
	draft: ServiceDraft,
	{ pins }: Approvals,
): Promise<ApprovalRequest | undefined> => {
	const certificate = await findUnacceptedCertificate(runtime, draft);
	if (!certificate) {
		return undefined;
	}
	const { origin, fingerprint, replacesPin } = certificate;
	return {
		title: replacesPin ? t("services.certificate.changedTitle") : t("services.certificate.title"),
		message: t("services.certificate.message", {
			origin,
			fingerprint: formatFingerprint(fingerprint),
		}),
		confirmLabel: t("services.certificate.confirm"),
		isDestructive: replacesPin,
		approvals: { pins: replaceByOrigin(pins, [{ origin, fingerprint }]) },
	};
};

const checkChallenges = (
	currentChallenges: ProxyChallenge[],
	{ challenges }: Approvals,
): ApprovalRequest | undefined => {
	const changed = currentChallenges.find((current) =>
		challenges.some(
			({ origin, signature }) => origin === current.origin && signature !== current.signature,
		),
	);
	return (
		changed && {
			title: t("services.changedProxy.title"),
			message: t("services.changedProxy.message", { origin: changed.origin }),
			confirmLabel: t("services.newAddress.confirm"),
			approvals: { challenges: replaceByOrigin(challenges, [changed]) },
		}
	);
};

/** Returns a function that passes a draft to a handler once the user has approved where its secrets will go. */
export const useDraftApproval = (
	service: Service | undefined,
	storedSecrets: ServiceSecrets,
): ((values: ServiceFormValues, handleDraft: DraftHandler) => Promise<void>) => {
	const runtime = useRuntime();
	const approvalsRef = useRef<Approvals>({
		origins: service ? getServiceUrls(service).map(getOrigin) : [],
		pins: service?.certificatePins ?? [],
		challenges: service?.proxyChallenges ?? [],
	});

	const submitWhenApproved = async (
		values: ServiceFormValues,
		handleDraft: DraftHandler,
	): Promise<void> => {
		const approvals = approvalsRef.current;
		const draft = createServiceDraft(values, approvals.pins);
		const challenges = await findProxyChallenges(runtime, draft);
		const request =
			checkOrigins(draft, storedSecrets, approvals) ??
			checkChallenges(challenges, approvals) ??
			(values.allowSelfSigned ? await checkCertificates(runtime, draft, approvals) : undefined);
		if (!request) {
			await handleDraft({
				...draft,
				proxyChallenges: replaceByOrigin(approvals.challenges, challenges),
			});
			return;
		}
		openConfirmation({
			...request,
			onConfirm: () => {
				approvalsRef.current = { ...approvals, ...request.approvals };
				return submitWhenApproved(values, handleDraft);
			},
		});
	};
	return submitWhenApproved;
};
