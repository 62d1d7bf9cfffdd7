import type { Page } from "@playwright/test";

/**
 * Passes each JSON response whose URL matches `pattern` through `reviver`, for content that the
 * demo data lacks. Call it after `app.launch`, because the latest route takes precedence.
 */
export async function rewriteResponses(
  page: Page,
  pattern: RegExp,
  reviver: (key: string, value: unknown) => unknown,
): Promise<void> {
  await page.route(pattern, async (route) => {
    if (route.request().resourceType() !== "fetch") return route.fallback();
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: JSON.parse(await response.text(), reviver),
    });
  });
}
