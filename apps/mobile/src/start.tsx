import { startCompanions } from "@reelhand/companion/start-companions";
import { createRuntime } from "@reelhand/state/create-runtime";
import { verifyEntitlement } from "@reelhand/state/entitlement";
import type { Runtime } from "@reelhand/state/runtime";
import { RuntimeContext } from "@reelhand/state/runtime-context";
import { startAutomaticSync } from "@reelhand/state/sync/membership";
import { i18n } from "@reelhand/translations";
import { ExpoRoot } from "expo-router";
import { I18nextProvider } from "react-i18next";
import { BUILD_CONFIG } from "./build-config";
import { type AppPorts, AppPortsContext } from "./ports";
import "@expo/metro-runtime";
// Unistyles must be configured before any component creates a style sheet.
import "./theme";
import { registerRootComponent } from "expo";

const routes = require.context("./app");

/** Starts the app on the `ports` of an entry point. It also runs when the system launches the app without a screen. */
export const startApp = (ports: AppPorts): Runtime => {
	const runtime = createRuntime(ports);
	void verifyEntitlement(runtime, BUILD_CONFIG.firstFreeVersion);
	startAutomaticSync(runtime);
	startCompanions(runtime, ports);
	registerRootComponent(() => (
		<AppPortsContext value={ports}>
			<RuntimeContext value={runtime}>
				<I18nextProvider i18n={i18n}>
					<ExpoRoot context={routes} />
				</I18nextProvider>
			</RuntimeContext>
		</AppPortsContext>
	));
	return runtime;
};
