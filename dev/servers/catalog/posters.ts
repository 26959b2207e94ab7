import { html } from "hono/html";
import sharp from "sharp";
import { createRandom, type Random } from "../random";
import type { CatalogTitle } from "./catalog";

const WIDTH = 334;
const HEIGHT = 500;
const MAX_LINE_LENGTH = 13;

const formatColor = (hue: number, saturation: number, lightness: number): string =>
	`hsl(${hue % 360},${saturation}%,${lightness}%)`;

const drawRepeated = (count: number, drawShape: (index: number) => string): string =>
	Array.from({ length: count }, (_, index) => drawShape(index)).join("");

type SceneRenderer = (random: Random, hue: number) => string;

const drawSun: SceneRenderer = (random, hue) =>
	`<circle cx="${random.getInteger(90, 244)}" cy="${random.getInteger(120, 190)}" r="${random.getInteger(44, 84)}" fill="${formatColor(hue + 70, 90, 84)}"/>`;

const drawMountains: SceneRenderer = (random, hue) =>
	drawSun(random, hue) +
	drawRepeated(4, (layer) => {
		const ridge = drawRepeated(
			7,
			(index) => `${index * 56},${205 + layer * 42 + random.getInteger(-34, 30)} `,
		);
		return `<polygon points="0,${HEIGHT} ${ridge} ${WIDTH},${HEIGHT}" fill="${formatColor(hue, 45, 42 - layer * 10)}"/>`;
	});

const drawSkyline: SceneRenderer = (random, hue) =>
	drawSun(random, hue) +
	drawRepeated(20, (index) => {
		const layer = Math.floor(index / 10);
		return `<rect x="${(index % 10) * 36 - layer * 14}" y="${random.getInteger(150, 260) + layer * 70}" width="33" height="${HEIGHT}" fill="${formatColor(hue, 45, 28 - layer * 15)}"/>`;
	});

const drawWaves: SceneRenderer = (random, hue) =>
	drawSun(random, hue) +
	drawRepeated(
		7,
		(layer) =>
			`<path d="M${-random.getInteger(0, 90)},${215 + layer * 26} q45,-26 90,0 t90,0 t90,0 t90,0 t90,0 V${HEIGHT} H-90z" fill="${formatColor(hue, 55, 48 - layer * 6)}"/>`,
	);

const drawPlanet: SceneRenderer = (random, hue) =>
	`<rect width="100%" height="100%" fill="${formatColor(hue, 50, 9)}"/>
	${drawRepeated(70, () => `<circle cx="${random.getInteger(0, WIDTH)}" cy="${random.getInteger(0, HEIGHT)}" r="${random.getInteger(4, 14) / 10}" fill="white"/>`)}
	<circle cx="167" cy="180" r="96" fill="url(#sky)"/>
	<ellipse cx="167" cy="180" rx="156" ry="24" fill="none" stroke="${formatColor(hue + 70, 80, 82)}" stroke-width="3" transform="rotate(${random.getInteger(-35, 35)} 167 180)"/>`;

const drawRings: SceneRenderer = (random, hue) => {
	const centerX = random.getInteger(120, 214);
	return `${drawRepeated(8, (index) => `<circle cx="${centerX}" cy="185" r="${330 - index * 41}" fill="${formatColor(hue + index * 9, 68, 18 + index * 8)}"/>`)}
	<path d="M${centerX - 11},184 h22 l9,62 h-11 l22,160 h-62 l22,-160 h-11z" fill="${formatColor(hue, 50, 9)}"/><circle cx="${centerX}" cy="171" r="10" fill="${formatColor(hue, 50, 9)}"/>`;
};

const wrapWords = (text: string): string[] =>
	text.match(new RegExp(`\\S.{0,${MAX_LINE_LENGTH - 1}}(?=\\s|$)|\\S+`, "g"))?.slice(0, 4) ?? [];

const drawPoster = (title: CatalogTitle): string => {
	const random = createRandom(title.externalId + 1);
	const hue = random.getInteger(0, 359);
	const drawScene = random.pickItem([drawMountains, drawSkyline, drawWaves, drawPlanet, drawRings]);
	const lines = wrapWords(title.name.toUpperCase());
	return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
		<linearGradient id="sky" x2="0" y2="0.7"><stop stop-color="${formatColor(hue, 60, 26)}"/><stop offset="1" stop-color="${formatColor(hue + 55, 80, 68)}"/></linearGradient>
		<linearGradient id="shade" x2="0" y2="1"><stop offset="0.5" stop-opacity="0"/><stop offset="1" stop-opacity="0.75"/></linearGradient>
		<rect width="100%" height="100%" fill="url(#sky)"/>
		${drawScene(random, hue)}
		<rect width="100%" height="100%" fill="url(#shade)"/>
		<g fill="white" text-anchor="middle" font-family="${random.pickItem(["Georgia, serif", "Helvetica, Arial, sans-serif"])}">
			${lines.map((line, index) => html`<text x="167" y="${440 - (lines.length - 1 - index) * 36}" font-size="31" font-weight="bold">${line}</text>`).join("")}
			<text x="167" y="474" font-size="10" letter-spacing="3" opacity="0.8">${title.studio.toUpperCase()}</text>
		</g>
	</svg>`;
};

const postersByKey = new Map<string, Promise<Buffer>>();

export const createPosterResponse = async (title: CatalogTitle): Promise<Response> => {
	const key = `${title.externalId}:${title.name}`;
	const poster =
		postersByKey.get(key) ??
		sharp(Buffer.from(drawPoster(title)))
			.jpeg({ quality: 85 })
			.toBuffer();
	postersByKey.set(key, poster);
	return new Response(new Uint8Array(await poster), {
		headers: { "Content-Type": "image/jpeg", "Cache-Control": "max-age=31536000, public" },
	});
};
