/** Screens behind the current one stay in the page, so look only at what is in view. */
export const inView = (locator) =>
  locator.and(locator.page().locator(':not([aria-hidden=true] *):visible'));
export const byId = (page, testID) => inView(page.getByTestId(testID));
export const tap = (page, testID) => byId(page, testID).click();

/** Waits until `text` (a substring or a pattern) is in view, inside a page or a locator. */
export const sees = (scope, text, options) =>
  inView(scope.getByText(text)).first().waitFor(options);
export const seesNo = (scope, text) =>
  inView(scope.getByText(text)).first().waitFor({ state: 'detached' });
