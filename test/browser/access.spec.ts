import { readdirSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { doubleTextSize, layoutFaults } from './layout';
import { expect, questionsOf, test } from './student';
import { tour } from './tour';

// The other themes differ only in colour, which src/theme/palettes.test.ts covers.
for (const theme of (process.env.THEMES ?? 'Light,Dark').split(',')) {
  test(`axe finds nothing on any screen in ${theme}`, async ({
    student,
    page,
  }, { outputDir }) => {
    await student.open();
    await student.tap('Settings');
    await student.radio(theme).click();
    await student.tap('Back');
    await tour(student, async name => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      await page.screenshot({ path: `${outputDir}/${name}.png` });
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          name,
        )
        .toEqual([]);
    });
  });
}

test.describe('at 320 wide with text at 200%', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('every screen can be used, and nothing sticks out', async ({
    student,
    page,
  }) => {
    await student.open();
    await expect(student.byId('exam-EE')).toBeVisible();
    await doubleTextSize(page);
    await expect(student.heading('Ohmstretch')).toHaveCSS('font-size', '40px');
    await tour(student, async name =>
      expect.soft(await layoutFaults(page), name).toEqual([]),
    );
  });

  test('the bank’s longest texts fit, and Next stays within reach', async ({
    student,
    page,
  }) => {
    const bank = readdirSync('generated/bank/topics').flatMap(name =>
      questionsOf(name.replace('.json', '')),
    );
    const longest = field =>
      bank.flatMap(each => each[field]).sort((a, b) => b.length - a.length);
    const { imageAsset, imageAlt } = bank.find(each => each.imageAsset);
    await student.openFixture({
      question: {
        stem: longest('stem')[0],
        choices: longest('choices').slice(0, 4),
        explanation: longest('explanation')[0],
        imageAsset,
        imageAlt,
      },
    });
    await student.start('ME-FEW');
    await doubleTextSize(page);
    await expect(student.text('More choices')).toBeVisible();
    await student.byId('choice-3').click();
    await expect(student.byId('feedback').getByRole('alert')).toBeInViewport();
    await expect(student.button('Next')).toBeInViewport({ ratio: 1 });
    expect(await layoutFaults(page)).toEqual([]);
  });
});
