/** The control called `name` in the row with `text`, in a section of the office's page. */
export const inRow = (office, section, text, name) =>
  office.control(
    name,
    office.page
      .getByRole('region', { name: section, exact: true })
      .getByRole('row')
      .filter({ hasText: text }),
  );
