import { startTvApp } from "../../apps/tv/src/start";
import { loadBrowserFonts } from "../fonts";
import { createBrowserPorts } from "../ports/browser-ports";
import { installKeyboardRemote } from "./keyboard-remote";

loadBrowserFonts();
installKeyboardRemote();
startTvApp(createBrowserPorts());
