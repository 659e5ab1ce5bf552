// Finding things as a person does: by the words on the screen. `page` may be any locator.

/** A string must match whole; use a pattern for part of a name. */
export const control = (page, role, name) =>
  page.getByRole(role, {name, exact: true});

export const button = (page, name) => control(page, 'button', name);

const field = (page, label) =>
  page.getByLabel(label, {exact: true}).filter({visible: true}).last();

/** The first visible text that contains these words. */
export const shown = (page, words) =>
  page.getByText(words).filter({visible: true}).first();

/** Of two controls with one name it takes the last, which is the one in front. */
export const press = (page, name, role = 'button') =>
  control(page, role, name).last().click();

export const openTab = (page, name) => press(page, name, 'tab');

export const fill = (page, label, text) => field(page, label).fill(text);
