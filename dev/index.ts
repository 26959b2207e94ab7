import { startApp } from "../apps/mobile/src/start";
import { loadBrowserFonts } from "./fonts";
import { createFakeBilling } from "./ports/billing";
import { createBrowserCompanions } from "./ports/browser-companions";
import { browserFiles, createBrowserPorts, createLocalStore } from "./ports/browser-ports";
import { deriveWebPbkdf2Key } from "./ports/web-pbkdf2";
import { prepareDevInstall } from "./seed";

const devStore = createLocalStore("dev");
const ports = createBrowserPorts();

loadBrowserFonts();
prepareDevInstall(ports, devStore);
startApp({
	...ports,
	...createBrowserCompanions(devStore),
	billing: createFakeBilling(devStore),
	pbkdf2: deriveWebPbkdf2Key,
	files: browserFiles,
});
