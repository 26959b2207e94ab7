import { SuccessIcon } from "@reelhand/ui/icons";
import { View } from "react-native";
import { runHandler } from "../../actions/feedback";
import { Icon } from "../../primitives/icon";
import { Row } from "../row";
import { openSheet } from "./store";

export type PickerOption<Value> = { value: Value; label: string; detail?: string };

export type Picker<Value> = {
	label: string;
	options: PickerOption<Value>[];
	selectedValue?: Value;
	onSelect: (value: Value) => unknown;
};

export const createOptions = <Value,>(
	values: readonly Value[],
	getLabel: (value: Value) => string,
): PickerOption<Value>[] => values.map((value) => ({ value, label: getLabel(value) }));

export const openPicker = <Value,>({
	label,
	options,
	selectedValue,
	onSelect,
}: Picker<Value>): void =>
	openSheet({ title: label }, (close) => (
		<View role="radiogroup" aria-label={label}>
			{options.map((option) => (
				<Row
					key={String(option.value)}
					role="radio"
					isChecked={option.value === selectedValue}
					title={option.label}
					subtitle={option.detail}
					trailing={option.value === selectedValue && <Icon icon={SuccessIcon} isFilled />}
					onPress={() => {
						close();
						void runHandler(() => onSelect(option.value));
					}}
				/>
			))}
		</View>
	));
