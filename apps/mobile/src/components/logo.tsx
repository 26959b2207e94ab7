import { Image } from "expo-image";
import type { ReactElement } from "react";
import appIcon from "../../assets/icon.png";

const LOGO_STYLE = { width: 88, height: 88, borderRadius: 20, alignSelf: "center" } as const;

export const Logo = (): ReactElement => (
	<Image source={appIcon} accessibilityLabel="" style={LOGO_STYLE} />
);
