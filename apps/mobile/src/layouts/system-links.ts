import { closeAllSheets } from "../components/sheet/store";

/** The router calls this for every link that the system hands to the app. */
export const redirectSystemPath = ({ path }: { path: string }): string => {
	// Sheets are drawn above every screen, including the one that the link opens.
	closeAllSheets();
	// The router decodes the query of a custom-scheme URL twice, which cuts "Law & Order" at the ampersand.
	return path.replace(/^reelhand:\/*/, "/");
};
