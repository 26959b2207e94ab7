import { getTitlePath, type TitleSummary } from "@reelhand/models/title";
import type { StatusDescription } from "@reelhand/ui/statuses";
import { CORNER_RADIUS } from "@reelhand/ui/tokens";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Focusable } from "../primitives/focusable";
import { InvertedContext, Text } from "../primitives/text";
import { COLORS, scaleSize } from "../theme";
import { Poster } from "./poster";

type Props = {
	name: string;
	detail?: string;
	title?: TitleSummary | null;
	status?: StatusDescription;
	percent?: number;
};

/** Every row takes focus, which is how a remote scrolls. A row with a `title` opens its Details. */
export const Row = ({ name, detail, title, status, percent }: Props): ReactElement => (
	<Focusable
		role={title ? "button" : "group"}
		onPress={() => title && router.push(getTitlePath(title))}
	>
		{(isFocused) => (
			<InvertedContext value={isFocused}>
				<View style={[styles.row, isFocused && styles.focused]}>
					{title && <Poster title={title} width={scaleSize(32)} />}
					<View style={styles.text}>
						<Text variant="label" numberOfLines={1}>
							{name}
						</Text>
						{percent !== undefined && (
							<View style={styles.track}>
								<View
									style={{
										flex: 1,
										width: `${percent}%`,
										backgroundColor: isFocused ? COLORS.background : COLORS.text,
									}}
								/>
							</View>
						)}
						{Boolean(detail) && (
							<Text variant="caption" color="neutral" numberOfLines={2}>
								{detail}
							</Text>
						)}
					</View>
					{status && (
						<Text variant="label" color={status.tone} style={styles.status}>
							{status.label}
						</Text>
					)}
				</View>
			</InvertedContext>
		)}
	</Focusable>
);

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: scaleSize(14),
		minHeight: scaleSize(44),
		marginBottom: scaleSize(4),
		paddingHorizontal: scaleSize(14),
		paddingVertical: scaleSize(6),
		borderRadius: scaleSize(CORNER_RADIUS),
		backgroundColor: COLORS.surface,
	},
	focused: { backgroundColor: COLORS.text },
	text: { flex: 1 },
	track: {
		height: scaleSize(3),
		marginVertical: scaleSize(3),
		overflow: "hidden",
		borderRadius: scaleSize(2),
		backgroundColor: COLORS.divider,
	},
	status: { minWidth: scaleSize(100), textAlign: "right" },
});
