import { expect, test } from "@/test/support/browser/screenshot-fixtures";

const ROLE_TABS = [
  { role: "staff", tab: "inbox" },
  { role: "therapist", tab: "schedule" },
] as const;

for (const { role, tab } of ROLE_TABS) {
  test(`six tabs for the ${role} role`, async ({ app, page, t, capture }) => {
    await app.launch({ as: role });
    const tabButton = page.getByRole("tab", { name: t(`common:tabs.${tab}`) });

    await tabButton.click();

    await expect(tabButton).toHaveAttribute("aria-selected", "true");
    await capture(role);
  });
}
