import { CORNER_RADIUS, getSpacing, PALETTES, type Palette } from "@reelhand/ui/tokens";
import { StyleSheet } from "react-native-unistyles";

const createTheme = (name: "light" | "dark"): Theme => ({
	name,
	colors: PALETTES[name],
	getSpacing,
	radius: CORNER_RADIUS,
});

type Theme = {
	name: "light" | "dark";
	colors: Palette;
	getSpacing: typeof getSpacing;
	radius: number;
};

declare module "react-native-unistyles" {
	interface UnistylesThemes {
		light: Theme;
		dark: Theme;
	}
}

StyleSheet.configure({
	themes: { light: createTheme("light"), dark: createTheme("dark") },
	settings: { adaptiveThemes: true },
});
