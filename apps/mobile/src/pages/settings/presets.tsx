import { MANAGER_TYPES } from "@reelhand/models/service";
import { useServices, useSettings } from "@reelhand/state/settings/store";
import { joinFacts } from "@reelhand/ui/format-number";
import { AddIcon, PresetIcon } from "@reelhand/ui/icons";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { openPresetEditor } from "../../actions/add/preset-editor";
import { ActionRow } from "../../components/action-row";
import { AddServicePrompt } from "../../components/add-service-prompt";
import { Chevron, Row } from "../../components/row";
import { Screen } from "../../components/screen";
import { ScrollBody } from "../../components/screen/scroll-body";
import { Section } from "../../components/section";
import { Icon } from "../../primitives/icon";
import { Text } from "../../primitives/text";

export const PresetsPage = (): ReactElement => {
	const { t } = useTranslation();
	const { presets, defaultPresets } = useSettings();
	const managers = useServices(MANAGER_TYPES);
	const introduction = t("settings.presetsIntro");
	return (
		<Screen title={t("settings.presets")}>
			{managers.length === 0 ? (
				<AddServicePrompt icon={PresetIcon} text={introduction} />
			) : (
				<ScrollBody>
					<Text color="neutral">{introduction}</Text>
					{managers.map((service) => (
						<Section key={service.id} title={service.name}>
							{presets
								.filter((preset) => preset.serviceId === service.id)
								.map((preset) => (
									<Row
										key={preset.id}
										title={preset.name}
										subtitle={joinFacts(
											defaultPresets[service.id] === preset && t("add.defaultPreset"),
											preset.options.rootFolderPath,
										)}
										leading={
											<Icon icon={PresetIcon} isFilled={defaultPresets[service.id] === preset} />
										}
										trailing={<Chevron />}
										onPress={() => openPresetEditor({ service, preset })}
									/>
								))}
							<ActionRow
								label={t("add.newPreset")}
								icon={AddIcon}
								onPress={() => openPresetEditor({ service })}
							/>
						</Section>
					))}
				</ScrollBody>
			)}
		</Screen>
	);
};
