import type { PropsWithChildren, ReactElement } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { ReadableColumn } from "./readable-column";

/** Leaves room under the focused field for its error message. */
const KEYBOARD_OFFSET = 64;

export const FormBody = ({ children }: PropsWithChildren): ReactElement => (
	<KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} keyboardShouldPersistTaps="handled">
		<ReadableColumn>{children}</ReadableColumn>
	</KeyboardAwareScrollView>
);
