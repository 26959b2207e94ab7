import type { Preferences } from "@reelhand/models/settings";
import { useOfflineServiceRecovery } from "@reelhand/state/services/status";
import { useSettings, useSettingsProblem } from "@reelhand/state/settings/store";
import { t } from "@reelhand/translations";
import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useLayoutEffect } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { UnistylesRuntime, useUnistyles } from "react-native-unistyles";
import { showToast } from "../actions/feedback";
import { ScreenBoundary } from "../components/screen/boundary";
import { SheetHost } from "../components/sheet/sheet-host";
import { ToastHost } from "../components/toast-host";
import { useSystemEntryPoints } from "../hooks/use-system-entry-points";

const applyAppearance = (appearance: Preferences["appearance"]): void => {
	UnistylesRuntime.setAdaptiveThemes(appearance === "system");
	if (appearance !== "system") {
		UnistylesRuntime.setTheme(appearance);
	}
};

/** Holds the app-wide subscriptions, so that their updates do not render the navigator again. */
const AppEffects = (): ReactElement => {
	const { appearance } = useSettings().preferences;
	const { theme } = useUnistyles();
	useLayoutEffect(() => applyAppearance(appearance), [appearance]);
	useOfflineServiceRecovery();
	useSystemEntryPoints();
	const settingsProblem = useSettingsProblem();
	useEffect(() => {
		if (settingsProblem) {
			showToast("error", t(`settings.problem.${settingsProblem}`));
		}
	}, [settingsProblem]);
	return <StatusBar style={theme.name === "dark" ? "light" : "dark"} />;
};

export const RootLayout = (): ReactElement => (
	<KeyboardProvider>
		<AppEffects />
		<SheetHost>
			<Stack
				screenOptions={{ headerShown: false }}
				screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
			/>
		</SheetHost>
		<ToastHost />
	</KeyboardProvider>
);
