import type { LibraryEntry } from "@reelhand/models/library";
import { useRuntime } from "@reelhand/state/runtime-context";
import { ExpandIcon } from "@reelhand/ui/icons";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { createLibraryActions } from "../../actions/library/library-actions";
import { Button } from "../../components/button";
import { openMenu } from "../../components/sheet/menu";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";

type Props = { selectedEntries: LibraryEntry[]; onSelectAll: () => void; onFinish: () => void };

export const SelectionToolbar = ({
	selectedEntries,
	onSelectAll,
	onFinish,
}: Props): ReactElement => {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const title = t("library.selectedCount", { count: selectedEntries.length });
	const openBulkMenu = (): void => {
		const [firstItem, ...otherItems] = selectedEntries.flat();
		if (firstItem) {
			openMenu(
				{ title },
				Object.values(createLibraryActions(runtime, [firstItem, ...otherItems], onFinish)),
			);
		}
	};
	return (
		<HStack>
			<VStack isFlexible>
				<Text variant="label" numberOfLines={1}>
					{title}
				</Text>
			</VStack>
			<Button
				label={t("library.selectAll")}
				size="small"
				variant="secondary"
				onPress={onSelectAll}
			/>
			<Button
				label={t("library.actions")}
				size="small"
				trailingIcon={ExpandIcon}
				isDisabled={selectedEntries.length === 0}
				onPress={openBulkMenu}
			/>
		</HStack>
	);
};
