import { describe, expect, it } from "vitest";
import { BACKDROP_OPACITY, PALETTES } from "./tokens";

const parseColor = (color: string) =>
	color.startsWith("#")
		? [...Buffer.from(color.slice(1), "hex"), 1]
		: Array.from(color.matchAll(/[\d.]+/g), Number);

const blendColors = (base: number[], overlay: number[]) =>
	base.slice(0, 3).map((channel, index) => channel + (overlay[index] - channel) * overlay[3]);

// Relative luminance and contrast ratio as WCAG 2 defines them.
const getLuminance = (color: number[]) => {
	const [red, green, blue] = color.map((channel) =>
		channel <= 10 ? channel / 255 / 12.92 : ((channel / 255 + 0.055) / 1.055) ** 2.4,
	);
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (...colors: number[][]) =>
	(Math.max(...colors.map(getLuminance)) + 0.05) / (Math.min(...colors.map(getLuminance)) + 0.05);

describe.each([
	["light", 0],
	["dark", 255],
] as const)("the %s palette", (name, posterChannel) => {
	it.each(["text", "neutral", "success", "warning", "danger"] as const)(
		"keeps %s at 4.5:1 on a card over the least favourable poster",
		(colorName) => {
			const palette = PALETTES[name];
			const backdrop = blendColors(parseColor(palette.background), [
				posterChannel,
				posterChannel,
				posterChannel,
				BACKDROP_OPACITY,
			]);
			expect(
				getContrast(
					parseColor(palette[colorName]),
					blendColors(backdrop, parseColor(palette.surface)),
				),
			).toBeGreaterThanOrEqual(4.5);
		},
	);
});
