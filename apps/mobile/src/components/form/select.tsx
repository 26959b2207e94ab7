import { ExpandIcon, type IconComponent } from "@reelhand/ui/icons";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "../../primitives/icon";
import { Caption, Text } from "../../primitives/text";
import { Button } from "../button";
import { Chevron, Row } from "../row";
import { openPicker, type Picker, type PickerOption } from "../sheet/picker";

const findSelectedOption = <Value,>(picker: Picker<Value>): PickerOption<Value> | undefined =>
	picker.options.find((option) => option.value === picker.selectedValue);

/** A row that shows the selected option and opens a picker. `placeholder` shows if none matches. */
export const SelectRow = <Value,>({
	icon,
	placeholder,
	...picker
}: Picker<Value> & { icon?: IconComponent; placeholder?: string }): ReactElement => {
	const { t } = useTranslation();
	const option = findSelectedOption(picker);
	const selection = (
		<>
			<View style={styles.value}>
				<Text
					color={option || placeholder ? "neutral" : "warning"}
					numberOfLines={1}
					ellipsizeMode="head"
					style={styles.valueText}
				>
					{option?.label ?? placeholder ?? t("common.choose")}
				</Text>
				{option?.detail !== undefined && <Caption>{option.detail}</Caption>}
			</View>
			<Chevron />
		</>
	);
	return (
		<Row
			title={picker.label}
			leading={icon && <Icon icon={icon} />}
			trailing={selection}
			onPress={() => openPicker(picker)}
		/>
	);
};

/** A filter pill that shows the selected option and opens a picker. */
export const SelectPill = <Value,>({
	icon,
	...picker
}: Picker<Value> & { icon?: IconComponent }): ReactElement => {
	const label = findSelectedOption(picker)?.label ?? picker.label;
	return (
		<Button
			size="small"
			label={label}
			accessibilityLabel={`${picker.label}: ${label}`}
			icon={icon}
			trailingIcon={icon ? undefined : ExpandIcon}
			onPress={() => openPicker(picker)}
		/>
	);
};

const styles = StyleSheet.create({
	value: { maxWidth: "50%", alignItems: "flex-end" },
	valueText: { maxWidth: "100%" },
});
