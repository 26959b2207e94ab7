import { SECOND_MS } from "@reelhand/models/units";
import { Hono } from "hono";
import { csrf } from "hono/csrf";
import { html } from "hono/html";
import { FAKE_API_KEYS, FAKE_SERVICE_NAMES, FAKE_SERVICES, type FakeServiceName } from "../logins";
import { STORE_ACCOUNTS } from "../ports/billing";
import { seedLongQueue } from "./demo-data";
import type { FakeApp, FakeEnv } from "./fake-server";
import { requireFound } from "./manager/http";
import type { FakeManager } from "./manager/state";
import type { FakeStack } from "./stack";
import type { FakeUnraid } from "./unraid/state";

const SLOW_RESPONSE_MS = 2 * SECOND_MS;
const TIMED_OUT_RESPONSE_MS = 12 * SECOND_MS;
const LONG_QUEUE_ROW_COUNT = 250;

type FaultSwitch = {
	group: string;
	label: string;
	isOn: () => boolean;
	setOn: (isOn: boolean) => void;
};

/** Creates a switch that sets `target[key]` to `onValue`, and back to its present value. */
const createValueSwitch = <Target, Key extends keyof Target>(
	group: string,
	label: string,
	target: Target,
	key: Key,
	onValue: Target[Key],
): FaultSwitch => {
	const offValue = target[key];
	return {
		group,
		label,
		isOn: () => target[key] === onValue,
		setOn: (isOn) => {
			target[key] = isOn ? onValue : offValue;
		},
	};
};

const createManagerSwitches = (group: string, manager: FakeManager): FaultSwitch[] => [
	{
		group,
		label: "Queue of 250 items",
		isOn: () => manager.downloads.length >= LONG_QUEUE_ROW_COUNT,
		setOn: (isOn) => seedLongQueue(manager, isOn ? LONG_QUEUE_ROW_COUNT : 0),
	},
	createValueSwitch(
		group,
		"Queue drops after the first page",
		manager.faults,
		"dropsLaterQueuePages",
		true,
	),
	createValueSwitch(group, "Quality profiles fail", manager.faults, "failsProfiles", true),
	createValueSwitch(
		group,
		"Duplicate add answers 409, not 400",
		manager.faults,
		"answersDuplicateWith409",
		true,
	),
];

const createUnraidSwitches = (group: string, unraid: FakeUnraid): FaultSwitch[] => [
	createValueSwitch(group, "API 4.25.3", unraid, "apiVersion", "4.25.3"),
	createValueSwitch(group, "Read-only key", unraid, "isKeyReadOnly", true),
	createValueSwitch(group, "Docker off", unraid, "isDockerEnabled", false),
	createValueSwitch(group, "VMs off", unraid, "areVmsEnabled", false),
	createValueSwitch(group, "A disk is missing", unraid, "missingDiskCount", 1),
];

const createSwitches = (stack: FakeStack): FaultSwitch[] => [
	...FAKE_SERVICE_NAMES.flatMap((serviceName) => {
		const { state, faults } = stack[serviceName];
		const { name } = FAKE_SERVICES[serviceName];
		return [
			createValueSwitch(name, "Wrong key", state, "apiKey", "another-key"),
			createValueSwitch(name, "Down", faults, "isDown", true),
			createValueSwitch(name, "Answers after 2 s", faults, "delayMs", SLOW_RESPONSE_MS),
			createValueSwitch(name, "Answers after 12 s", faults, "delayMs", TIMED_OUT_RESPONSE_MS),
		];
	}),
	...createManagerSwitches(FAKE_SERVICES.radarr.name, stack.radarr.state),
	createValueSwitch(
		FAKE_SERVICES.radarr.name,
		"Too old for Discover lists",
		stack.radarr.state.faults,
		"lacksDiscoverLists",
		true,
	),
	...createManagerSwitches(FAKE_SERVICES.sonarr.name, stack.sonarr.state),
	...createUnraidSwitches(FAKE_SERVICES.unraid.name, stack.unraid.state),
];

/** Serves the page of fault and receipt switches, which keeps dev controls out of the app. */
export const createControlApp = (stack: FakeStack, appUrl: string): FakeApp => {
	const switches = createSwitches(stack);
	const renderSwitch = (faultSwitch: FaultSwitch): unknown =>
		html`<button formaction="/switches/${switches.indexOf(faultSwitch)}" aria-pressed="${String(faultSwitch.isOn())}">${faultSwitch.label}</button>`;
	const renderService = (serviceName: FakeServiceName): unknown =>
		html`<h2>${FAKE_SERVICES[serviceName].name}</h2>
			<p><code>${stack[serviceName].url}</code> · <code>${FAKE_API_KEYS[serviceName]}</code></p>
			<form method="post">${switches.filter(({ group }) => group === FAKE_SERVICES[serviceName].name).map(renderSwitch)}</form>`;
	return new Hono<FakeEnv>()
		.use(csrf())
		.post("/switches/:index", (context) => {
			const faultSwitch = requireFound(switches[Number(context.req.param("index"))]);
			faultSwitch.setOn(!faultSwitch.isOn());
			return context.redirect("/");
		})
		.get("/", (context) =>
			context.html(html`<!doctype html>
			<html lang="en">
			<title>Reelhand dev controls</title>
			<meta name="viewport" content="width=device-width">
			<style>
				body { font: 16px/1.5 system-ui; max-width: 46rem; margin: 2rem auto; padding: 0 1rem }
				button, a { display: inline-block; font: inherit; color: inherit; background: #eee; border: 0; border-radius: 8px; padding: 10px 14px; margin: 0 8px 8px 0; text-decoration: none; cursor: pointer }
				[aria-pressed="true"] { background: #222; color: white }
			</style>
			<h1>Reelhand dev controls</h1>
			<a href="${appUrl}/?demo">Reset to the demo</a><a href="${appUrl}/?fresh">Reset to a fresh install</a>
			<h2>App store account</h2>
			<p>Each link opens the app with that account. Use Buy once or Restore purchase there.</p>
			${Object.entries(STORE_ACCOUNTS).map(([name, { label }]) => html`<a href="${appUrl}/settings?account=${name}">${label}</a>`)}
			${FAKE_SERVICE_NAMES.map(renderService)}
			</html>`),
		);
};
