import { KeyIcon, MovieIcon, PrivacyIcon, SyncIcon } from "@reelhand/ui/icons";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BUILD_CONFIG } from "../../build-config";
import { FeatureLine } from "../../components/feature-line";
import { Logo } from "../../components/logo";
import { Screen } from "../../components/screen";
import { ScrollBody } from "../../components/screen/scroll-body";
import { Section } from "../../components/section";
import { VStack } from "../../primitives/stack";
import { Caption, Text } from "../../primitives/text";

const PRIVACY_TOPICS = [
	{ name: "collection", icon: PrivacyIcon },
	{ name: "secrets", icon: KeyIcon },
	{ name: "artwork", icon: MovieIcon },
	{ name: "sync", icon: SyncIcon },
] as const;

export const AboutPage = (): ReactElement => {
	const { t } = useTranslation();
	return (
		<Screen title={t("details.about")}>
			<ScrollBody>
				<VStack>
					<Logo />
					<Text variant="heading" isCentered>
						{t("common.appName")}
					</Text>
					<Caption isCentered>{t("settings.version", { version: BUILD_CONFIG.version })}</Caption>
				</VStack>
				<Section title={t("settings.privacy")}>
					<VStack gap={2}>
						{PRIVACY_TOPICS.map(({ name, icon }) => (
							<FeatureLine
								key={name}
								icon={icon}
								title={t(`settings.privacyTitle.${name}`)}
								text={t(`settings.privacyText.${name}`)}
							/>
						))}
					</VStack>
				</Section>
				<Caption>{t("settings.independence")}</Caption>
			</ScrollBody>
		</Screen>
	);
};
