import { LockIcon } from "@reelhand/ui/icons";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Action } from "../../actions/action";
import { useAction } from "../../hooks/use-action";
import { Icon } from "../../primitives/icon";
import { HStack } from "../../primitives/stack";
import { Row } from "../row";

type Props = Pick<Action, "label" | "writesTo"> & {
	subtitle?: string;
	value: boolean;
	onChange: (value: boolean) => unknown;
};

/** The whole row is the switch, which gives it a full-size touch target. */
export const SwitchRow = ({ label, subtitle, value, onChange, writesTo }: Props): ReactElement => {
	const { onPress, isDisabled, isLocked } = useAction({
		writesTo,
		onPress: () => onChange(!value),
	});
	const indicator = (
		<HStack>
			{isLocked && <Icon icon={LockIcon} size={16} color="neutral" />}
			<View style={styles.track(value)}>
				<View style={styles.thumb(value)} />
			</View>
		</HStack>
	);
	return (
		<Row
			role="switch"
			isChecked={value}
			title={label}
			subtitle={subtitle}
			trailing={indicator}
			isDisabled={isDisabled}
			onPress={onPress}
		/>
	);
};

const styles = StyleSheet.create(({ colors }) => ({
	track: (isOn: boolean) => ({
		width: 48,
		height: 28,
		justifyContent: "center",
		alignItems: isOn ? "flex-end" : "flex-start",
		paddingHorizontal: 3,
		borderRadius: 14,
		borderWidth: 1.5,
		borderColor: isOn ? colors.text : colors.neutral,
		backgroundColor: isOn ? colors.text : "transparent",
	}),
	thumb: (isOn: boolean) => ({
		width: 20,
		height: 20,
		borderRadius: 10,
		backgroundColor: isOn ? colors.background : colors.neutral,
	}),
}));
