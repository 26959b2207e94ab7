import {
	type BillingOutcome,
	purchaseUnlock,
	restorePurchase,
	storedEntitlement,
} from "@reelhand/state/entitlement";
import { useRuntime } from "@reelhand/state/runtime-context";
import { useStoredValue } from "@reelhand/state/storage/stored-value";
import { BackupIcon, DownloadIcon, LibraryIcon, ServerIcon } from "@reelhand/ui/icons";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { showSuccess } from "../actions/feedback";
import { navigateBack } from "../actions/navigation";
import { BUILD_CONFIG } from "../build-config";
import { Banner } from "../components/banner";
import { Button } from "../components/button";
import { FeatureLine } from "../components/feature-line";
import { LogoHeading } from "../components/logo-heading";
import { Screen } from "../components/screen";
import { ScrollBody } from "../components/screen/scroll-body";
import { VStack } from "../primitives/stack";
import { Caption } from "../primitives/text";

const LOCKED_FEATURES = [
	{ name: "library", icon: LibraryIcon },
	{ name: "downloads", icon: DownloadIcon },
	{ name: "server", icon: ServerIcon },
	{ name: "backups", icon: BackupIcon },
] as const;

const PurchaseControls = (): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { source, unlocked } = useStoredValue(storedEntitlement);
	const [outcome, setOutcome] = useState<BillingOutcome | undefined>(
		runtime.ports.billing ? undefined : "unavailable",
	);
	const runBilling = async (operation: typeof purchaseUnlock): Promise<void> => {
		setOutcome(undefined);
		const result = await operation(runtime, BUILD_CONFIG.firstFreeVersion);
		if (result !== "unlocked") {
			return setOutcome(result);
		}
		showSuccess(t("unlock.outcome.unlocked"));
		navigateBack();
	};
	if (unlocked) {
		return (
			<Banner
				tone="success"
				message={t("unlock.outcome.unlocked")}
				detail={t(`unlock.source.${source}`)}
			/>
		);
	}
	return (
		<VStack>
			{outcome && (
				<Banner
					tone={outcome === "failed" ? "warning" : "neutral"}
					message={t(`unlock.outcome.${outcome}`)}
				/>
			)}
			<Button
				label={t("unlock.buy")}
				isDisabled={outcome === "unavailable"}
				onPress={() => runBilling(purchaseUnlock)}
			/>
			<Button
				label={t("unlock.restore")}
				variant="secondary"
				isDisabled={outcome === "unavailable"}
				onPress={() => runBilling(restorePurchase)}
			/>
			<Caption isCentered>{t("unlock.legacyNote")}</Caption>
		</VStack>
	);
};

export const PaywallPage = (): ReactElement => {
	const { t } = useTranslation();
	return (
		<Screen title="">
			<ScrollBody>
				<VStack gap={4}>
					<VStack gap={1.5}>
						<LogoHeading title={t("unlock.title")} subtitle={t("unlock.intro")} />
					</VStack>
					<VStack gap={2}>
						{LOCKED_FEATURES.map(({ name, icon }) => (
							<FeatureLine
								key={name}
								icon={icon}
								title={t(`unlock.featureTitle.${name}`)}
								text={t(`unlock.featureText.${name}`)}
							/>
						))}
					</VStack>
					<PurchaseControls />
				</VStack>
			</ScrollBody>
		</Screen>
	);
};
