import type { Preferences } from "@reelhand/models/settings";
import { useSettings } from "@reelhand/state/settings/store";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactElement, useLayoutEffect } from "react";
import { Appearance, Platform } from "react-native";
import { UnistylesRuntime, useUnistyles } from "react-native-unistyles";

const applyAppearance = (appearance: Preferences["appearance"]): void => {
	UnistylesRuntime.setAdaptiveThemes(appearance === "system");
	if (appearance !== "system") {
		UnistylesRuntime.setTheme(appearance);
	}
	// The keyboard and system sheets follow this.
	if (Platform.OS !== "web") {
		Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
	}
};

/** Applies the Appearance setting to the app, the status bar and the navigator's own surfaces. */
export const AppTheme = ({ children }: PropsWithChildren): ReactElement => {
	const { appearance } = useSettings().preferences;
	const { theme } = useUnistyles();
	useLayoutEffect(() => applyAppearance(appearance), [appearance]);
	const baseTheme = theme.name === "dark" ? DarkTheme : DefaultTheme;
	return (
		<ThemeProvider
			value={{ ...baseTheme, colors: { ...baseTheme.colors, background: theme.colors.background } }}
		>
			<StatusBar style={theme.name === "dark" ? "light" : "dark"} />
			{children}
		</ThemeProvider>
	);
};
