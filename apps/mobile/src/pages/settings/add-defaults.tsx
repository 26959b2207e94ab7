import { TITLE_KINDS } from "@reelhand/models/title";
import { useRuntime } from "@reelhand/state/runtime-context";
import { setPreference } from "@reelhand/state/settings/preferences";
import { useSettings } from "@reelhand/state/settings/store";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AddDefaultFields } from "../../components/options/add-option-fields";
import { Screen } from "../../components/screen";
import { ScrollBody } from "../../components/screen/scroll-body";
import { Text } from "../../primitives/text";

export const AddDefaultsPage = (): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { addDefaults } = useSettings().preferences;
	return (
		<Screen title={t("settings.addDefaults")}>
			<ScrollBody>
				<Text color="neutral">{t("settings.addDefaultsIntro")}</Text>
				<View>
					<AddDefaultFields
						kinds={TITLE_KINDS}
						values={addDefaults}
						onChange={(changes) =>
							setPreference(runtime, "addDefaults", { ...addDefaults, ...changes })
						}
					/>
				</View>
			</ScrollBody>
		</Screen>
	);
};
