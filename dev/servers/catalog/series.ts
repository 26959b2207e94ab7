import type { CatalogRow } from "./movies";

/** Invented series. The offset is the premiere of the latest season. */
// biome-ignore format: one title per line
export const SERIES_ROWS: [...CatalogRow, seasonEpisodeCounts: number[]][] = [
	["The Tidewater Files", "Crime", -30, "A coroner reopens one case for every house that the sea takes.", [8, 8]],
	["Halcyon Station", "Science Fiction", -21, "The crew of a refuelling stop meets everyone who is running from something.", [10, 10, 10]],
	["Second Kitchen", "Comedy", -13, "A starred chef starts again in a hospital canteen.", [8, 8]],
	["Crown of Thistles", "Fantasy", -200, "Nobody wants the throne, and five houses go to war to avoid it.", [10, 10, 8]],
	["Night Dispatch", "Drama", -39, "Twelve hours in an emergency call centre, one call at a time.", [12, 12]],
	["Field Notes", "Documentary", 4, "One square metre of ground, filmed for a year.", [6]],
	["The Embassy Annex", "Thriller", -9, "The diplomats who were left behind keep issuing visas for a country that is gone.", [6, 6]],
	["Pocket Universe", "Animation", -25, "Two siblings keep a civilisation in a shoebox.", [13, 13]],
	["Blackwater Parish", "Mystery", -500, "A new vicar finds that the burial register runs ahead of the deaths.", [6, 6, 6]],
	["Overtime", "Comedy", -60, "A fourth-division club is bought by its own groundskeeper.", [10]],
	["The Long Acre", "History", -900, "A droving family walks cattle through two centuries.", [8, 8, 8, 8]],
	["Cipher Street", "Thriller", -18, "Every resident of one cul-de-sac is in witness protection.", [8]],
	["Wintering", "Drama", -120, "Nine people stay at the pole after the last plane leaves.", [7]],
	["Small Claims", "Comedy", -320, "The pettiest cases in the county get the finest legal minds.", [10, 10, 10]],
	["Saltmarsh", "Mystery", 10, "A bird warden's camera records more than birds.", [6, 6]],
	["Iron Meridian", "Western", -75, "Two railway companies build towards each other, a mile apart.", [9, 9]],
	["The Apprentice Moon", "Fantasy", -640, "The night sky has a vacancy.", [12]],
	["Open Plan", "Comedy", -1300, "An architecture firm cannot agree on its own office.", [6, 6, 6]],
	["Deadwater", "Horror", -44, "A drought uncovers the village under the reservoir, with the lights on.", [8]],
	["Relay", "Science Fiction", -250, "A generation ship's story, one generation per episode.", [8, 8]],
	["Market Day", "Documentary", -410, "From the first van to the last broom in twelve cities.", [12]],
	["The Ferryman's Daughters", "Drama", -15, "Three sisters run the only crossing between two feuding towns.", [8, 8]],
	["Señora Justicia", "Crime", -150, "A retired judge in Valparaíso revisits the verdicts that keep her awake.", [10, 10]],
	["Skyward Pirates", "Animation", -2000, "A cabin boy searches every floating island for his captain's hat.", [1200]],
	["Lantern Year", "Romance", -100, "Twelve months, twelve festivals and one badly timed proposal.", [12]],
	["Proof of Life", "Thriller", -800, "A hostage negotiator gets a call in her own voice.", [6, 6]],
];
