import type { BrowserContext } from "@playwright/test";
import type { FakeServiceName } from "../../dev/logins";
import type { DevSeed } from "../../dev/seed";
import type { FakeStack } from "../../dev/servers/stack";

export const seedBrowser = (context: BrowserContext, seed: DevSeed) =>
	context.addInitScript((value) => {
		globalThis.reelhandDevSeed = value;
	}, seed);

export const getServiceUrlsByName = (stack: FakeStack, names: readonly FakeServiceName[]) =>
	Object.fromEntries(names.map((name) => [name, stack[name].url]));
