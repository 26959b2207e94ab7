import { ForwardIcon } from "@reelhand/ui/icons";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "../primitives/icon";
import { SelectionMark } from "../primitives/selection-mark";
import { SkeletonText } from "../primitives/skeleton";
import type { ColorName } from "../primitives/text";
import { Text } from "../primitives/text";
import { Touchable } from "../primitives/touchable";

type Props = PropsWithChildren<{
	/** Undefined draws a skeleton. */
	title: string | undefined;
	titleColor?: ColorName;
	maxTitleLines?: number;
	subtitle?: string;
	leading?: ReactNode;
	/** Drawn at the end of the pressable area. */
	trailing?: ReactNode;
	/** Controls beside the pressable area. */
	controls?: ReactNode;
	onPress?: () => void;
	onLongPress?: () => void;
	isDisabled?: boolean;
	role?: "button" | "link" | "radio" | "checkbox" | "switch";
	isChecked?: boolean;
}>;

export const Row = ({
	title,
	titleColor,
	maxTitleLines = 2,
	subtitle,
	leading,
	trailing,
	controls,
	onPress,
	onLongPress,
	isDisabled,
	role = "button",
	isChecked,
	children,
}: Props): ReactElement => {
	const content = (
		<>
			{leading}
			<View style={styles.text}>
				<SkeletonText variant="label" color={titleColor} numberOfLines={maxTitleLines}>
					{title}
				</SkeletonText>
				{(title === undefined || Boolean(subtitle)) && (
					<SkeletonText variant="caption" color="neutral" numberOfLines={3} skeletonWidth="35%">
						{subtitle}
					</SkeletonText>
				)}
				{children}
			</View>
			{trailing}
		</>
	);
	return (
		<View style={styles.row}>
			{onPress ? (
				<Touchable
					role={role}
					aria-checked={isChecked}
					disabled={isDisabled}
					onPress={onPress}
					onLongPress={onLongPress}
					style={styles.content}
				>
					{content}
				</Touchable>
			) : (
				<View style={styles.content}>{content}</View>
			)}
			{controls}
		</View>
	);
};

export const SkeletonRows = ({ count }: { count: number }): ReactNode =>
	[...Array(count).keys()].map((key) => <Row key={key} title={undefined} />);

export const ValueRow = ({
	label,
	value,
}: {
	label: string;
	value: string | null;
}): ReactElement => (
	<Row
		title={label}
		trailing={
			<Text color="neutral" style={styles.value}>
				{value}
			</Text>
		}
	/>
);

export const CheckboxRow = (props: Props & { isChecked: boolean }): ReactElement => (
	<Row role="checkbox" leading={<SelectionMark isSelected={props.isChecked} />} {...props} />
);

export const Chevron = (): ReactElement => <Icon icon={ForwardIcon} size={16} color="neutral" />;

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.getSpacing(0.75),
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderBottomColor: theme.colors.divider,
	},
	content: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.getSpacing(1.5),
		minHeight: 52,
		paddingVertical: theme.getSpacing(1),
	},
	text: { flex: 1, gap: 2 },
	value: { maxWidth: "60%", textAlign: "right" },
}));
