/** Stands in for the phone's largest text setting, which a browser lacks. */
export const doubleTextSize = page =>
  page.evaluate(() => {
    for (const { style } of document.getElementById('react-native-stylesheet')
      .sheet.cssRules) {
      if (!style || style.font) continue;
      for (const name of ['fontSize', 'lineHeight'].filter(each =>
        style[each].endsWith('px'),
      ))
        style[name] = `${2 * parseFloat(style[name])}px`;
    }
  });

/** The visible text and controls that stick out of the screen's sides, and controls too small for a thumb. */
export const layoutFaults = page =>
  page.evaluate(() =>
    [
      ...document.querySelectorAll(
        '[dir=auto], button, [role=radio], [role=switch]',
      ),
    ].flatMap(element => {
      const { left, right, width, height } = element.getBoundingClientRect();
      if (width === 0) return [];
      if (left < -1 || right > innerWidth + 1)
        return `Sticks out: ${element.textContent}`;
      return !element.dir && Math.min(width, height) < 44
        ? `Too small: ${element.outerHTML}`
        : [];
    }),
  );
