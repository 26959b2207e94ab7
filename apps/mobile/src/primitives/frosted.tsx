import { BlurView } from "expo-blur";
import type { ReactElement, RefObject } from "react";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { FILL_STYLE } from "../theme/layout";

/** `blurTarget` is the content behind the surface, which Android needs in order to blur it. */
export const FrostedBackground = ({
	blurTarget,
}: {
	blurTarget: RefObject<View | null>;
}): ReactElement => {
	const { theme } = useUnistyles();
	// BlurView reads the ref once, on mount, which is too early if the target comes later in the tree.
	const [hasTarget, setHasTarget] = useState(false);
	useEffect(() => setHasTarget(true), []);
	return (
		<View style={styles.fill}>
			{hasTarget && (
				<BlurView
					blurTarget={blurTarget}
					blurMethod="dimezisBlurViewSdk31Plus"
					intensity={80}
					tint={theme.name}
					style={FILL_STYLE}
				/>
			)}
			<View style={[styles.fill, styles.tint]} />
		</View>
	);
};

const styles = StyleSheet.create((theme) => ({
	fill: { position: "absolute", inset: 0, pointerEvents: "none" },
	tint: { backgroundColor: theme.colors.frost },
}));
