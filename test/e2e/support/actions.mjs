export const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();
