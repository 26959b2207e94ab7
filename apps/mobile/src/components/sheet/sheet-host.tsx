import { BlurTargetView } from "expo-blur";
import { useAtomValue } from "jotai";
import { type PropsWithChildren, type ReactElement, useRef } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";
import { FILL_STYLE } from "../../theme/layout";
import { SheetView } from "./sheet-view";
import { removeSheet, sheetsAtom } from "./store";

/** Draws the open sheets over `children`, which assistive technology skips meanwhile. */
export const SheetHost = ({ children }: PropsWithChildren): ReactElement => {
	const sheets = useAtomValue(sheetsAtom);
	const blurTarget = useRef<View>(null);
	const topmostSheet = sheets.filter((sheet) => !sheet.isClosing).at(-1);
	return (
		<>
			<BlurTargetView ref={blurTarget} style={FILL_STYLE}>
				<View collapsable={false} aria-hidden={topmostSheet !== undefined} style={FILL_STYLE}>
					{children}
				</View>
			</BlurTargetView>
			{sheets.map((sheet) => (
				<ErrorBoundary key={sheet.id} fallback={null} onError={() => removeSheet(sheet.id)}>
					<SheetView sheet={sheet} isTopmost={sheet === topmostSheet} blurTarget={blurTarget} />
				</ErrorBoundary>
			))}
		</>
	);
};
