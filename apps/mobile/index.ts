import { createDevicePorts } from "@reelhand/device/ports";
import { deviceFiles } from "./native/files";
import { derivePbkdf2Key } from "./native/pbkdf2";
import { startApp } from "./src/start";

startApp({ ...createDevicePorts(), pbkdf2: derivePbkdf2Key, files: deviceFiles });
