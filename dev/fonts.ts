import { Rubik_400Regular } from "@expo-google-fonts/rubik/400Regular";
import { Rubik_500Medium } from "@expo-google-fonts/rubik/500Medium";
import { Rubik_600SemiBold } from "@expo-google-fonts/rubik/600SemiBold";
import { FONT_FAMILY } from "@reelhand/ui/tokens";
import { Asset } from "expo-asset";

/** Registers the font that native builds embed. */
export const loadBrowserFonts = (): void => {
	for (const [weight, font] of Object.entries({
		400: Rubik_400Regular,
		500: Rubik_500Medium,
		600: Rubik_600SemiBold,
	})) {
		const fontFace = new FontFace(FONT_FAMILY, `url(${Asset.fromModule(font).uri})`, {
			weight,
			display: "swap",
		});
		document.fonts.add(fontFace);
		void fontFace.load();
	}
};
