import { createRuntime } from "@reelhand/state/create-runtime";
import type { StatePorts } from "@reelhand/state/ports";
import { RuntimeContext } from "@reelhand/state/runtime-context";
import { startAutomaticSync } from "@reelhand/state/sync/membership";
import { i18n } from "@reelhand/translations";
import { ExpoRoot } from "expo-router";
import { I18nextProvider } from "react-i18next";
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";

const routes = require.context("./app");

export const startTvApp = (ports: StatePorts): void => {
	const runtime = createRuntime(ports);
	startAutomaticSync(runtime);
	registerRootComponent(() => (
		<RuntimeContext value={runtime}>
			<I18nextProvider i18n={i18n}>
				<ExpoRoot context={routes} />
			</I18nextProvider>
		</RuntimeContext>
	));
};
