import { KeyIcon, PrivacyIcon, ServerIcon } from "@reelhand/ui/icons";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { createAddServiceAction } from "../actions/navigation";
import { Button } from "../components/button";
import { FeatureLine } from "../components/feature-line";
import { LogoHeading } from "../components/logo-heading";
import { VStack } from "../primitives/stack";

const startWithService = (): void => {
	router.replace("/discover");
	router.push("/services/new");
};

export const OnboardingPage = (): ReactElement => {
	const { t } = useTranslation();
	return (
		<ScrollView style={styles.root} contentContainerStyle={styles.scrollContent}>
			<View style={styles.content}>
				<VStack gap={2}>
					<LogoHeading title={t("common.appName")} subtitle={t("services.onboarding.tagline")} />
				</VStack>
				<VStack gap={2.5}>
					<FeatureLine
						icon={ServerIcon}
						title={t("services.onboarding.serversTitle")}
						text={t("services.onboarding.serversText")}
					/>
					<FeatureLine
						icon={KeyIcon}
						title={t("services.onboarding.connectTitle")}
						text={t("services.onboarding.connectText")}
					/>
					<FeatureLine
						icon={PrivacyIcon}
						title={t("services.onboarding.privacyTitle")}
						text={t("services.onboarding.privacyText")}
					/>
				</VStack>
				<VStack>
					<Button {...createAddServiceAction()} onPress={startWithService} />
					<Button
						label={t("services.onboarding.skip")}
						variant="secondary"
						onPress={() => router.replace("/discover")}
					/>
				</VStack>
			</View>
		</ScrollView>
	);
};

const styles = StyleSheet.create((theme, { insets }) => ({
	root: { backgroundColor: theme.colors.background },
	scrollContent: { flexGrow: 1, justifyContent: "center" },
	content: {
		alignSelf: "center",
		width: "100%",
		maxWidth: 440,
		gap: theme.getSpacing(5),
		paddingHorizontal: theme.getSpacing(3),
		paddingTop: insets.top + theme.getSpacing(3),
		paddingBottom: insets.bottom + theme.getSpacing(3),
	},
}));
