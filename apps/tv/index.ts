import { createDevicePorts } from "@reelhand/device/ports";
import { startTvApp } from "./src/start";

startTvApp(createDevicePorts());
