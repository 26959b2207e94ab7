import type { Page } from "@playwright/test";
import { expectText, getLink, pressButton } from "./helpers";

type ScreenVisit = {
	path: string;
	expectedText: string;
	openScreen?: (page: Page) => Promise<unknown>;
};

/** Every screen and kind of sheet, with a text that shows that it has loaded. */
export const SCREENS: Record<string, ScreenVisit> = {
	Onboarding: { path: "/onboarding", expectedText: "Bring your own servers" },
	Discover: { path: "/discover", expectedText: "In library" },
	"See all": { path: "/browse/topRatedMovies", expectedText: "In library" },
	Library: { path: "/library", expectedText: "36 movies" },
	"Movie details": { path: "/movie/9000053", expectedText: "Monitor" },
	Season: {
		path: "/series/9001001",
		openScreen: (page) => getLink(page, "Season 3").click(),
		expectedText: "S03E01",
	},
	Releases: {
		path: "/movie/9000005",
		openScreen: (page) => pressButton(page, "Choose release"),
		expectedText: "NewsHarbour",
	},
	"Add sheet": {
		path: "/movie/9000000",
		openScreen: (page) => pressButton(page, "Add"),
		expectedText: "TB free",
	},
	Radar: { path: "/calendar", expectedText: "Glass Harbour" },
	Month: { path: "/calendar?view=month", expectedText: "Glass Harbour" },
	Queue: { path: "/downloads", expectedText: "5 downloads" },
	"Download menu": {
		path: "/downloads",
		openScreen: (page) => pressButton(page, /^Velvet/),
		expectedText: "Import by hand",
	},
	History: { path: "/downloads?view=history", expectedText: "Grabbed" },
	Wanted: { path: "/downloads?view=wanted", expectedText: "Northbound" },
	Server: { path: "/server", expectedText: "appdata" },
	Containers: { path: "/server?view=containers", expectedText: "Update available" },
	VMs: { path: "/server?view=vms", expectedText: "Windows 11" },
	Backups: { path: "/server?view=backups", expectedText: "Automatic" },
	Services: { path: "/services", expectedText: "Online" },
	"Service editor": {
		path: "/services",
		openScreen: (page) => pressButton(page, /^Radarr/),
		expectedText: "Base URL",
	},
	Settings: { path: "/settings", expectedText: "Restore purchase" },
	Picker: {
		path: "/settings",
		openScreen: (page) => pressButton(page, /^Appearance/),
		expectedText: "Light",
	},
	Presets: { path: "/settings/presets", expectedText: "Everyday HD" },
	Sync: { path: "/settings/sync", expectedText: "Join with a sync code" },
	About: { path: "/settings/about", expectedText: "Version 2.0.0" },
	Paywall: { path: "/paywall", expectedText: "Manage your library" },
	Intent: { path: "/intent/add-movie?title=the", expectedText: "Which of these" },
};

export const visitScreen = async (page: Page, { path, openScreen, expectedText }: ScreenVisit) => {
	await page.goto(path);
	await openScreen?.(page);
	await expectText(page, expectedText);
};
