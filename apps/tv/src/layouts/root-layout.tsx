import { ScreenVisibilityContext } from "@reelhand/state/runtime-context";
import { useStoredValue } from "@reelhand/state/storage/stored-value";
import { storedSyncState } from "@reelhand/state/sync/membership";
import { Stack, useIsFocused, usePathname } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../components/button";
import { Heading } from "../components/heading";
import { COLORS } from "../theme";

const ScreenError = ({ resetErrorBoundary }: FallbackProps): ReactElement => {
	const { t } = useTranslation();
	return (
		<View style={styles.error}>
			<Heading title={t("errors.screenTitle")} />
			<Button label={t("common.retry")} hasPreferredFocus onPress={resetErrorBoundary} />
		</View>
	);
};

export const ScreenBoundary = ({ children }: PropsWithChildren): ReactElement => (
	<ScreenVisibilityContext value={useIsFocused()}>
		<ErrorBoundary FallbackComponent={ScreenError} resetKeys={[usePathname()]}>
			{children}
		</ErrorBoundary>
	</ScreenVisibilityContext>
);

export const RootLayout = (): ReactElement => {
	const { enabled: hasJoined } = useStoredValue(storedSyncState);
	return (
		<Stack
			screenOptions={{ headerShown: false, contentStyle: { backgroundColor: COLORS.background } }}
			screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
		>
			<Stack.Protected guard={!hasJoined}>
				<Stack.Screen name="join" />
			</Stack.Protected>
			<Stack.Protected guard={hasJoined}>
				<Stack.Screen name="(rail)" />
				<Stack.Screen name="[kind]/[externalId]" />
			</Stack.Protected>
		</Stack>
	);
};

const styles = StyleSheet.create({
	error: { flex: 1, alignItems: "center", justifyContent: "center" },
});
