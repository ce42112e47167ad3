import { borderedPng } from '../test/drawings';
import { expect, test } from './fixtures';

/** The visible controls that have no name, are too small or run off the side. */
const faultyControls = app =>
  app.page
    .locator(
      'input, [role=button], [role=radio], [role=switch], [role=slider], [role=tab]',
    )
    .filter({ visible: true })
    .evaluateAll(controls =>
      controls
        .filter(control => {
          const { left, right, width, height } =
            control.getBoundingClientRect();
          const named = control.ariaLabel || control.textContent;
          return (
            !named ||
            Math.min(width, height) < 44 ||
            left < 0 ||
            right > window.innerWidth
          );
        })
        .map(control => control.outerHTML),
    );

for (const [width, height] of [
  [1194, 834],
  [834, 1194],
  [507, 834],
  [390, 844],
]) {
  test(`at ${width} × ${height}, every control is named, reachable and 44 pt or more`, async ({
    app,
  }) => {
    const check = () => expect.poll(() => faultyControls(app)).toEqual([]);
    await app.page.setViewportSize({ width, height });
    await check();

    await app.importFile(await borderedPng(), `${'Wide name '.repeat(6)}.png`);
    await expect(app.button('Print')).toBeInViewport({ ratio: 1 });
    await expect(app.button('Export PDF')).toBeInViewport({ ratio: 1 });
    for (const next of [
      'Adjust',
      'Done',
      'Back',
      /^Options for/,
      'Rename',
      'Cancel',
    ]) {
      await check();
      await app.button(next).tap();
    }
    await app.page.getByRole('tab', { name: 'Settings' }).tap();
    await check();
  });
}
