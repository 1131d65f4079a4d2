export const PASSWORD = "four words or more";

export const passwordField = (page, name = "Password") => page.getByLabel(name, { exact: true });

/** Answers the question for a new password. */
export async function protect({ page, tap }) {
  for (const name of ["Password", "Repeat password"]) await passwordField(page, name).fill(PASSWORD);
  await tap("Protect");
}

export async function openProtected({ page, tap }, password = PASSWORD) {
  await passwordField(page).fill(password);
  await tap("Open");
}
