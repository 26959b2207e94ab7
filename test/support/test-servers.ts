import type { Service } from "@reelhand/models/service";
import { Hono } from "hono";
import { onTestFinished } from "vitest";
import type { FakeServiceName } from "../../dev/logins";
import { connectFakeService } from "../../dev/seed";
import { type FakeContext, type FakeEnv, startFakeServer } from "../../dev/servers/fake-server";
import { type FakeStackOptions, startFakeStack } from "../../dev/servers/stack";
import { createTestDevice } from "./test-device";

/** Closes `resource` when the current test ends. */
export const closeAfterTest = async <Resource extends { close: () => unknown }>(
	resource: Promise<Resource>,
) => {
	const started = await resource;
	onTestFinished(async () => void (await started.close()));
	return started;
};

export const startTestStack = (options?: FakeStackOptions) =>
	closeAfterTest(startFakeStack(options));

/** Starts a server that answers every request with `handleRequest`. */
export const startStubServer = (
	handleRequest: (context: FakeContext) => Response | Promise<Response>,
) => closeAfterTest(startFakeServer(new Hono<FakeEnv>().all("*", handleRequest)));

/** Starts the fake servers and a device that is connected to `serviceNames`. */
export const startConnectedDevice = async <Name extends FakeServiceName>(
	...serviceNames: Name[]
) => {
	const stack = await startTestStack();
	const device = createTestDevice();
	const entries = serviceNames.map((name) => [
		name,
		connectFakeService(device.runtime, name, stack[name].url, true),
	]);
	return { ...device, stack, services: Object.fromEntries(entries) as Record<Name, Service> };
};
