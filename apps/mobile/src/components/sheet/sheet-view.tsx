import BottomSheet, {
	BottomSheetBackdrop,
	type BottomSheetBackdropProps,
	BottomSheetScrollView,
	BottomSheetTextInput,
} from "@gorhom/bottom-sheet";
import { CloseIcon } from "@reelhand/ui/icons";
import { type ReactElement, type RefObject, useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, Platform, TextInput, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { FrostedBackground } from "../../primitives/frosted";
import { InputComponentContext } from "../../primitives/input";
import { HStack, VStack } from "../../primitives/stack";
import { Caption, Text } from "../../primitives/text";
import { FILL_STYLE, READABLE_WIDTH, SCREEN_PADDING } from "../../theme/layout";
import { IconButton } from "../icon-button";
import { Poster } from "../poster";
import { closeSheet, removeSheet, type Sheet } from "./store";

const ANIMATION_CONFIG = { duration: 220 };

// BottomSheetTextInput calls a TextInput API that only the native platforms have.
const SheetInput = Platform.OS === "web" ? TextInput : BottomSheetTextInput;

// The header's Close button is the accessible way out.
const Backdrop = (props: BottomSheetBackdropProps): ReactElement => (
	<View aria-hidden style={styles.layer(false)}>
		<BottomSheetBackdrop
			{...props}
			appearsOnIndex={0}
			disappearsOnIndex={-1}
			accessible={false}
			accessibilityRole="none"
		/>
	</View>
);

const Handle = (): ReactElement => <View style={styles.handle} />;

type Props = { sheet: Sheet; isTopmost: boolean; blurTarget: RefObject<View | null> };

export const SheetView = ({ sheet, isTopmost, blurTarget }: Props): ReactElement => {
	const { t } = useTranslation();
	const { top } = useSafeAreaInsets();
	const sheetRef = useRef<BottomSheet>(null);
	const { id, isClosing } = sheet;

	useEffect(() => {
		if (isClosing) {
			Keyboard.dismiss();
			sheetRef.current?.forceClose();
			// `onClose` does not fire for a sheet that is closed before it has finished opening.
			const timer = setTimeout(() => removeSheet(id), ANIMATION_CONFIG.duration);
			return () => clearTimeout(timer);
		}
		if (Platform.OS !== "android") {
			return undefined;
		}
		return BackHandler.addEventListener("hardwareBackPress", () => {
			closeSheet(id);
			return true;
		}).remove;
	}, [id, isClosing]);

	const renderBackground = useCallback(
		() => (
			<View style={styles.background}>
				<FrostedBackground blurTarget={blurTarget} />
			</View>
		),
		[blurTarget],
	);

	return (
		<View
			role="dialog"
			aria-modal
			aria-label={sheet.title}
			aria-hidden={!isTopmost}
			style={styles.layer(isClosing)}
		>
			<GestureHandlerRootView style={FILL_STYLE}>
				<BottomSheet
					ref={sheetRef}
					accessible={false}
					accessibilityRole="none"
					accessibilityLabel={null}
					topInset={top + SCREEN_PADDING}
					enablePanDownToClose
					keyboardBlurBehavior="restore"
					animationConfigs={ANIMATION_CONFIG}
					backdropComponent={Backdrop}
					backgroundComponent={renderBackground}
					handleComponent={Handle}
					onClose={() => removeSheet(id)}
				>
					<BottomSheetScrollView keyboardShouldPersistTaps="handled">
						<View style={styles.content}>
							<HStack gap={1.5}>
								{sheet.artwork !== undefined && <Poster title={sheet.artwork} isThumbnail />}
								<VStack gap={0} isFlexible>
									<Text role="heading" variant="title" numberOfLines={3}>
										{sheet.title}
									</Text>
									{Boolean(sheet.subtitle) && <Caption numberOfLines={3}>{sheet.subtitle}</Caption>}
								</VStack>
								<IconButton
									label={t("common.close")}
									icon={CloseIcon}
									onPress={() => closeSheet(id)}
								/>
							</HStack>
							<InputComponentContext value={SheetInput}>{sheet.content}</InputComponentContext>
						</View>
					</BottomSheetScrollView>
				</BottomSheet>
			</GestureHandlerRootView>
		</View>
	);
};

const styles = StyleSheet.create((theme, { insets }) => ({
	layer: (isClosing: boolean) => ({
		position: "absolute",
		inset: 0,
		pointerEvents: isClosing ? "none" : "auto",
	}),
	background: {
		position: "absolute",
		inset: 0,
		overflow: "hidden",
		borderTopLeftRadius: 2 * theme.radius,
		borderTopRightRadius: 2 * theme.radius,
		backgroundColor: theme.colors.frost,
	},
	handle: {
		alignSelf: "center",
		width: 36,
		height: 4,
		marginVertical: theme.getSpacing(1),
		borderRadius: 2,
		backgroundColor: theme.colors.neutral,
	},
	content: {
		alignSelf: "center",
		width: "100%",
		maxWidth: READABLE_WIDTH,
		gap: theme.getSpacing(1),
		paddingHorizontal: SCREEN_PADDING,
		paddingBottom: insets.bottom + SCREEN_PADDING,
	},
}));
