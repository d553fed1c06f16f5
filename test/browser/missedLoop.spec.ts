import { expect, test } from './student';

/** Walks from Home to Progress, checking the count on each screen, and stops there. */
async function expectMissed(student, missed) {
  const expectOn = row =>
    missed > 0
      ? expect(row.getByText(`${missed} missed`, { exact: true })).toBeVisible()
      : expect(row).not.toContainText(/\d missed/);
  await expect(student.byId('exam-ME')).toContainText('5 attempted');
  await expectOn(student.byId('exam-ME'));
  await student.byId('exam-ME').click();
  await expectOn(student.button(/Your progress/));
  await expectOn(student.byId('topic-ME-BAS'));
  await student.byId('topic-ME-BAS').click();
  await expect(student.text(new RegExp(`^${missed}Missed$`))).toBeVisible();
  await expect(student.text(new RegExp(`^${5 - missed}Right$`))).toBeVisible();
  await student.tap('Back');
  await student.tap(/Your progress/);
  await expect(student.heading('Missed questions')).toBeVisible();
  await expect(student.button(/^Missed (once|\d of \d)/)).toHaveCount(missed);
}

test('a miss is found, reviewed, retried and cleared, and every count agrees', async ({
  student,
}) => {
  await student.open();
  await student.start('ME-BAS', 'Vitali-3');
  const missed = (await student.play('++---')).slice(2);
  await expect(student.text('0 fixed, 3 newly missed')).toBeVisible();
  await student.radio('Missed (3)').click();
  await expect(student.button(/^Question \d/)).toHaveCount(3);
  await student.tap('Home');
  await expectMissed(student, 3);
  await student.restart();
  await expectMissed(student, 3);

  await student
    .button(/^Missed once/)
    .first()
    .click();
  for (const [index, id] of missed.entries()) {
    await expect(student.byId('question-id')).toHaveText(id);
    await expect(student.byId('feedback')).toContainText('You chose');
    await student.tap(index < 2 ? 'Next' : 'Done');
  }

  await student.tap('Quiz missed questions');
  expect((await student.play('++-')).sort()).toEqual(missed.sort());
  await expect(student.text('2 fixed, 0 newly missed')).toBeVisible();
  await student.tap('Home');
  await expectMissed(student, 1);
  await expect(student.button(/^Missed 2 of 2 times/)).toBeVisible();

  await student.tap('Quiz missed questions');
  await student.play('+');
  await student.tap('Home');
  await expectMissed(student, 0);
  await student.restart();
  await expectMissed(student, 0);
});

test('the weakest skill is three taps from Home, and sample history stays in its own store', async ({
  student,
  page,
}) => {
  await student.open('?sample');
  await student.byId('exam-EE').click({ timeout: 120_000 });
  await student.tap(/Your progress/);
  await expect(
    page.getByRole('img', { name: /oldest first: (\d+, ){19}\d+$/ }),
  ).toBeVisible();
  await student.tap('Quiz this skill');
  await expect(student.byId('question-id')).toBeVisible();

  await student.open();
  await expect(
    student.byId('exam-EE').getByText('0 attempted', { exact: true }),
  ).toBeVisible();
});

test('the verdict and the reason come into view by themselves', async ({
  student,
}) => {
  await student.open();
  await student.start('EE-CIR');
  for (let count = 0; count < 6; count++) {
    await expect(student.byId('question-id')).toBeInViewport();
    await (await student.look()).wrong.click();
    await expect(student.byId('feedback').getByRole('alert')).toBeInViewport({
      ratio: 1,
    });
    await expect(student.text(/^The answer is$/)).toBeInViewport();
    await student.tap('Next');
  }
});

test('the topic list arrives whole, even when it is left as it opens', async ({
  student,
}) => {
  await student.open();
  await student.setUp('EE-ALG');
  await student.tap('Back');
  await expect(student.byId(/^topic-/)).toHaveCount(32);
});
