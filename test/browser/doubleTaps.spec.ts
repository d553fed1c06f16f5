import { expect, test } from './student';

test('a second tap presses nothing on the next screen', async ({ student }) => {
  await student.openFixture();
  await student.byId('exam-EE').dblclick();
  await expect(student.text('Pick a topic')).toBeVisible();

  await student.byId('topic-EE-BIG').click();
  await student.radio('Vitali-3').click();
  await student.button('Start').dblclick({ position: { x: 20, y: 20 } });
  await student.play('--');
  await (await student.look()).wrong.dblclick();
  await student.button('Next').dblclick();
  await expect(student.heading('Results')).toBeVisible();
  await expect(student.radio('All (3)')).toBeVisible();
});

test('a second tap neither skips a question nor falls through a dialog', async ({
  student,
}) => {
  await student.openFixture();
  await student.start('EE-BIG');
  await (await student.look()).right.click();
  await student.button('Next').dblclick();
  await student.tap('Pause / Quit');
  await student.button('Keep going').dblclick();
  await expect(student.heading('Question 2 of 20')).toBeVisible();
  await expect(student.button('Next')).toBeDisabled();
});
