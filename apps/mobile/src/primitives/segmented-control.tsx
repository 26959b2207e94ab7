import { MIN_TOUCH_SIZE } from "@reelhand/ui/tokens";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Props<Value> = {
	values: readonly Value[];
	selectedValue: Value;
	getLabel: (value: Value) => string;
	onSelect: (value: Value) => void;
};

export const SegmentedControl = <Value extends string>({
	values,
	selectedValue,
	getLabel,
	onSelect,
}: Props<Value>): ReactElement => (
	<View role="tablist" style={styles.root}>
		<View style={styles.track} />
		{values.map((value) => (
			<Touchable
				key={value}
				role="tab"
				aria-selected={value === selectedValue}
				onPress={() => onSelect(value)}
				style={styles.target}
			>
				<View style={styles.segment(value === selectedValue)}>
					<Text
						variant="smallLabel"
						color={value === selectedValue ? "background" : "text"}
						numberOfLines={1}
						maxFontSizeMultiplier={1.2}
					>
						{getLabel(value)}
					</Text>
				</View>
			</Touchable>
		))}
	</View>
);

const styles = StyleSheet.create((theme) => ({
	root: { flexDirection: "row" },
	track: {
		position: "absolute",
		top: 4,
		bottom: 4,
		left: 0,
		right: 0,
		borderRadius: theme.radius,
		backgroundColor: theme.colors.surface,
	},
	target: { flexGrow: 1, flexShrink: 1, height: MIN_TOUCH_SIZE, paddingVertical: 4 },
	segment: (isSelected: boolean) => ({
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: theme.getSpacing(0.5),
		borderRadius: theme.radius,
		backgroundColor: isSelected ? theme.colors.text : "transparent",
	}),
}));
