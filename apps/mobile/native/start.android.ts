import { startApp } from "../src/start";
import { registerAndroidWidget, updateAndroidWidget } from "./android-widget";
import { createPhonePorts } from "./phone-ports";

const runtime = startApp({ ...createPhonePorts(), publishSnapshot: updateAndroidWidget });

registerAndroidWidget(runtime);
