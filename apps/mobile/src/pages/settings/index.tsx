import { useSettingsProblem } from "@reelhand/state/settings/store";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/banner";
import { Screen } from "../../components/screen";
import { ScrollBody } from "../../components/screen/scroll-body";
import { AppSection, ConnectionsSection, DataSection, DisplaySection } from "./sections";

export const SettingsPage = (): ReactElement => {
	const { t } = useTranslation();
	const problem = useSettingsProblem();
	return (
		<Screen title={t("settings.title")}>
			<ScrollBody>
				{problem && <Banner tone="warning" message={t(`settings.problem.${problem}`)} />}
				<ConnectionsSection />
				<DisplaySection />
				<DataSection />
				<AppSection />
			</ScrollBody>
		</Screen>
	);
};
