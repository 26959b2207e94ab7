import { groupBy } from "@reelhand/models/collections";
import type { LibraryItem } from "@reelhand/models/library";
import type { Command } from "@reelhand/state/command";
import { createEditCommands } from "@reelhand/state/library/commands";
import { getServiceName, useSettings } from "@reelhand/state/settings/store";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/button";
import { QualityProfileRow } from "../../components/options/option-rows";
import { ServerOptions } from "../../components/options/server-options";
import { useEditorOptions } from "../../components/options/use-editor-options";
import { VStack } from "../../primitives/stack";
import { Caption } from "../../primitives/text";

type Props = { items: LibraryItem[]; onSubmit: (commands: Command[]) => unknown };

/** Profile ids differ between servers, so the form has one choice for each server in `items`. */
export const ProfileForm = ({ items, onSubmit }: Props): ReactElement => {
	const { t } = useTranslation();
	const settings = useSettings();
	const itemsByService = groupBy(items, (item) => item.serviceId);
	const serviceIds = [...itemsByService.keys()];
	const { data, statuses } = useEditorOptions(serviceIds);
	const [profileIds, setProfileIds] = useState<Record<string, number>>({});
	const commands = Object.entries(profileIds).flatMap(([serviceId, qualityProfileId]) =>
		createEditCommands(itemsByService.get(serviceId) ?? [], { qualityProfileId }),
	);
	return (
		<VStack gap={2}>
			{serviceIds.map((serviceId, index) => (
				<View key={serviceId}>
					<Caption>{getServiceName(settings, serviceId)}</Caption>
					<ServerOptions available={data[index]} status={statuses[index]}>
						{(available) => (
							<QualityProfileRow
								available={available}
								value={profileIds[serviceId]}
								placeholder={t("library.noChange")}
								onChange={(id) => setProfileIds({ ...profileIds, [serviceId]: id })}
							/>
						)}
					</ServerOptions>
				</View>
			))}
			<Button
				label={t("common.save")}
				writesTo={serviceIds}
				isDisabled={commands.length === 0}
				onPress={() => onSubmit(commands)}
			/>
		</VStack>
	);
};
