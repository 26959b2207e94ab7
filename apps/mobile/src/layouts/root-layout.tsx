import { useOfflineServiceRecovery } from "@reelhand/state/services/status";
import { useSettingsProblem } from "@reelhand/state/settings/store";
import { t } from "@reelhand/translations";
import { Stack } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { showToast } from "../actions/feedback";
import { ScreenBoundary } from "../components/screen/boundary";
import { SheetHost } from "../components/sheet/sheet-host";
import { ToastHost } from "../components/toast-host";
import { useSystemEntryPoints } from "../hooks/use-system-entry-points";
import { AppTheme } from "./app-theme";

/** Holds the app-wide subscriptions, so that their updates do not render the navigator again. */
const AppEffects = (): null => {
	useOfflineServiceRecovery();
	useSystemEntryPoints();
	const settingsProblem = useSettingsProblem();
	useEffect(() => {
		if (settingsProblem) {
			showToast("error", t(`settings.problem.${settingsProblem}`));
		}
	}, [settingsProblem]);
	return null;
};

export const RootLayout = (): ReactElement => (
	<KeyboardProvider>
		<AppTheme>
			<SheetHost>
				<Stack
					screenOptions={{ headerShown: false }}
					screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
				/>
			</SheetHost>
			<ToastHost />
		</AppTheme>
		<AppEffects />
	</KeyboardProvider>
);
