import {
	CalendarIcon,
	DiscoverIcon,
	DownloadIcon,
	type IconComponent,
	LibraryIcon,
	ServerIcon,
} from "./icons";

export const TAB_NAMES = ["discover", "library", "calendar", "downloads", "server"] as const;
export type TabName = (typeof TAB_NAMES)[number];

export const TAB_ICONS: Record<TabName, IconComponent> = {
	discover: DiscoverIcon,
	library: LibraryIcon,
	calendar: CalendarIcon,
	downloads: DownloadIcon,
	server: ServerIcon,
};
