import type { ComponentProps, ReactElement } from "react";
import { Platform, TVFocusGuideView, View } from "react-native";

/** Lets focus enter from any side, also where no child lines up with the view that it leaves. */
export const FocusRegion = (props: ComponentProps<typeof View>): ReactElement =>
	Platform.isTV ? <TVFocusGuideView autoFocus {...props} /> : <View {...props} />;
