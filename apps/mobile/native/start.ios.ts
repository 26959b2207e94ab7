import { startApp } from "../src/start";
import { listenToAppleWatch, publishIosSnapshot } from "./ios-companions";
import { createPhonePorts } from "./phone-ports";

startApp({
	...createPhonePorts(),
	publishSnapshot: publishIosSnapshot,
	listenToWatch: listenToAppleWatch,
});
