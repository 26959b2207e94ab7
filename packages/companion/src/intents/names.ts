export const STATUS_INTENTS = ["downloads", "upcoming", "library", "server"] as const;
export type StatusIntent = (typeof STATUS_INTENTS)[number];

export const INTENT_NAMES = ["add-movie", "add-show", ...STATUS_INTENTS] as const;
export type IntentName = (typeof INTENT_NAMES)[number];
