import type { TitleSummary } from "@reelhand/models/title";
import { joinFacts } from "@reelhand/ui/format-number";
import { atom, getDefaultStore } from "jotai";
import type { ReactNode } from "react";
import { Keyboard } from "react-native";

export type SheetHeader = { title: string; subtitle?: string; artwork?: TitleSummary | null };

export const createTitleHeader = (title: TitleSummary): SheetHeader => ({
	title: title.name,
	subtitle: joinFacts(title.year),
	artwork: title,
});

export type Sheet = SheetHeader & { id: number; isClosing: boolean; content: ReactNode };

/** The open sheets, bottom first. */
export const sheetsAtom = atom<Sheet[]>([]);

let lastSheetId = 0;

const updateSheets = (update: (sheets: Sheet[]) => Sheet[]): void =>
	getDefaultStore().set(sheetsAtom, update);

/** Starts the sheet's closing animation, which ends in `removeSheet`. */
export const closeSheet = (id: number): void =>
	updateSheets((sheets) =>
		sheets.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)),
	);

export const removeSheet = (id: number): void =>
	updateSheets((sheets) => sheets.filter((sheet) => sheet.id !== id));

export const closeAllSheets = (): void =>
	updateSheets((sheets) => sheets.map((sheet) => ({ ...sheet, isClosing: true })));

export const hasOpenSheet = (): boolean =>
	getDefaultStore()
		.get(sheetsAtom)
		.some((sheet) => !sheet.isClosing);

export const openSheet = (
	header: SheetHeader,
	renderContent: (close: () => void) => ReactNode,
): void => {
	const id = ++lastSheetId;
	Keyboard.dismiss();
	updateSheets((sheets) => [
		...sheets,
		{ ...header, id, isClosing: false, content: renderContent(() => closeSheet(id)) },
	]);
};
