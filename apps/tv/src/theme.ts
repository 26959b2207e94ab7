import { PALETTES } from "@reelhand/ui/tokens";
import { Dimensions } from "react-native";

export const COLORS = PALETTES.dark;

// Layouts are drawn on a canvas 960 units wide. Apple TV reports 1920 points and Android TV 960.
const UNIT = Dimensions.get("window").width / 960;

export const scaleSize = (size: number): number => size * UNIT;

/** Keeps content out of the edge that televisions crop. */
export const OVERSCAN_MARGIN = scaleSize(40);
export const TILE_WIDTH = scaleSize(118);

export const SCROLL_CONTENT_STYLE = { paddingBottom: OVERSCAN_MARGIN };
