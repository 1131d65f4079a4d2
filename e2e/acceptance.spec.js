import { expect, test } from "./support/fixtures";

test("1. a fresh install shows the empty Library and asks for no sign-in", async ({ app, page }) => {
  await expect(app.text("No records yet")).toBeVisible();
  await expect(page.getByText(/sign in|log in|password/i)).toHaveCount(0);
});
