export type StatusTone = "neutral" | "success" | "warning" | "danger";

export type Palette = Record<
	StatusTone | "background" | "text" | "surface" | "divider" | "frost",
	string
>;

export const PALETTES = {
	light: {
		background: "#f4f1ed",
		text: "#201c1a",
		neutral: "#463f3b",
		surface: "rgba(32, 28, 26, 0.07)",
		divider: "rgba(32, 28, 26, 0.13)",
		frost: "rgba(244, 241, 237, 0.66)",
		success: "#0f4f32",
		warning: "#603b00",
		danger: "#891a13",
	},
	dark: {
		background: "#1c1918",
		text: "#f6f2ee",
		neutral: "#d6cfc9",
		surface: "rgba(246, 242, 238, 0.09)",
		divider: "rgba(246, 242, 238, 0.13)",
		frost: "rgba(28, 25, 24, 0.62)",
		success: "#94e3b2",
		warning: "#f6cb72",
		danger: "#ffc0b8",
	},
} as const satisfies Record<string, Palette>;

/** The most that artwork can tint a page while an all-white or all-black poster leaves text readable. */
export const BACKDROP_OPACITY = 0.2;

/** Colours for content drawn on a poster, which does not follow the theme. */
export const POSTER_COLORS = {
	text: "#ffffff",
	ornament: "rgba(0, 0, 0, 0.16)",
	scrim: "rgba(16, 14, 13, 0.82)",
};

const PLACEHOLDER_COLORS = [
	"#5b4137",
	"#37504a",
	"#3b4660",
	"#594056",
	"#5a5034",
	"#34505c",
	"#603c40",
	"#474f38",
];

export const getPlaceholderColor = (externalId: number): string | undefined =>
	PLACEHOLDER_COLORS[externalId % PLACEHOLDER_COLORS.length];

export const FONT_FAMILY = "Rubik";

export const TYPOGRAPHY = {
	display: { fontSize: 28, lineHeight: 34, fontWeight: "600" },
	heading: { fontSize: 22, lineHeight: 28, fontWeight: "500" },
	title: { fontSize: 17, lineHeight: 24, fontWeight: "500" },
	label: { fontSize: 15, lineHeight: 20, fontWeight: "500" },
	body: { fontSize: 15, lineHeight: 22, fontWeight: "400" },
	smallLabel: { fontSize: 13, lineHeight: 18, fontWeight: "500" },
	caption: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
	micro: { fontSize: 11, lineHeight: 14, fontWeight: "500" },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const getSpacing = (units: number): number => units * 8;

export const CORNER_RADIUS = 8;
export const MIN_TOUCH_SIZE = 44;
export const POSTER_ASPECT_RATIO = 2 / 3;
