import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { test } from "./fixtures";
import { selectOption } from "./helpers";
import { SCREENS, visitScreen } from "./screens";

for (const [name, screen] of Object.entries(SCREENS)) {
	test(`${name} has no serious accessibility violation in light or dark`, async ({ page }) => {
		await visitScreen(page, screen);
		for (const colorScheme of ["light", "dark"] as const) {
			await page.emulateMedia({ colorScheme });
			const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
			const seriousViolations = violations.filter(
				({ impact }) => impact === "serious" || impact === "critical",
			);
			expect(seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
		}
	});
}

test("the Appearance setting overrides the system's colour scheme", async ({ page }) => {
	await page.goto("/settings");
	await selectOption(page, "Appearance", "Dark");
	await page.reload();
	await expect(page.getByRole("heading", { name: "Display" })).toHaveCSS(
		"color",
		"rgb(246, 242, 238)",
	);
});
