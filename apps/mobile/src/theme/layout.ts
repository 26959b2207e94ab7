export const SCREEN_PADDING = 16;
export const READABLE_WIDTH = 720;
export const HEADER_HEIGHT = 52;
export const TOOLBAR_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 58;

/** Half of the gap between neighbouring tiles. */
export const TILE_PADDING = 4;

const MIN_TILE_WIDTH = 124;

export const getGridColumnCount = (windowWidth: number): number =>
	Math.min(8, Math.max(3, Math.floor((windowWidth - SCREEN_PADDING) / MIN_TILE_WIDTH)));

/** A plain style for third-party views, which do not accept Unistyles styles. */
export const FILL_STYLE = { flex: 1 };
