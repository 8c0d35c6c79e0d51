/** A tab of a competition's page, by the start of its name. */
export const tabOf = (office, title) =>
  office.page.locator('.tabs').getByRole('link', { name: new RegExp(`^${title}`) });

export const openTab = (office, title) => tabOf(office, title).click();

export const isOnTab = (office, title) =>
  tabOf(office, title).and(office.page.locator('[aria-current]')).waitFor();

/** Opens the first menu `within` a row or the page, and gives its action called `name`. */
export async function inMenu(office, name, within = office.page) {
  await office.control('More actions', within).first().click();
  return office.control(name, within.locator(':popover-open'));
}

/** Opens one of To do's lists, by its title. */
export const openToDo = (office, title) => office.tap('To do', new RegExp(`^\\d+ ${title}`));

/** A list of referees is filled as it is opened. */
export async function chooseReferee(choice, { id }) {
  await choice.focus();
  await choice.selectOption(id);
}
