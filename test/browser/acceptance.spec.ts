import { palettes } from '../../src/theme/palettes';
import { expect, rgb, test } from './student';

test('check 1: a fresh install is empty', async ({ student }) => {
  await student.open();
  await student.tap('History');
  await expect(
    student.text('No quizzes yet. Pick a topic to start.'),
  ).toBeVisible();
  await student.tap('Back');
  await student.tap('Bookmarks');
  await expect(
    student.text('Tap the bookmark icon during a quiz to save questions.'),
  ).toBeVisible();
  await student.tap('Back');
  await student.byId('exam-EE').click();
  await expect(student.byId('topic-EE-CIR')).toContainText('—');
});

test('check 2: the slider stops at 20 and 100', async ({ student, page }) => {
  await student.openFixture();
  await student.setUp('EE-BIG');
  const slider = page.getByRole('slider');
  await student.drag(slider, 0.05, 1.3);
  await expect(slider).toHaveAttribute('aria-valuenow', '100');
  await student.drag(slider, 0.95, -0.3);
  await expect(slider).toHaveAttribute('aria-valuenow', '20');
});

test('check 3: a topic of 37 gives 37 questions without repeats', async ({
  student,
}) => {
  await student.openFixture();
  await student.setUp('EE-MID');
  for (let count = 20; count < 40; count += 5)
    await student.tap('More questions');
  await expect(student.text('Only 37 available')).toBeVisible();
  await student.tap('Start');
  expect(new Set(await student.play('+'.repeat(37))).size).toBe(37);
  await expect(student.byId('score')).toHaveText('37 / 37');
});

test('check 4: a wrong answer is locked and explained', async ({ student }) => {
  await student.open();
  await student.start('EE-CIR');
  const { right, wrong } = await student.look();
  await wrong.click();
  await expect(wrong).toHaveCSS('border-color', rgb(palettes.light.wrong));
  await expect(right).toHaveCSS('border-color', rgb(palettes.light.correct));
  await expect(student.byId('feedback')).toContainText(
    /Incorrect.*You chose.*Explanation.+/,
  );

  await right.click({ force: true });
  await expect(wrong).toHaveAccessibleName(/Incorrect$/);
  await expect(student.byId('feedback')).toContainText(/^Incorrect/);
});

test('check 5: time runs out and the clock stops', async ({
  student,
  page,
}) => {
  await page.clock.install();
  await student.open();
  await student.start('ME-BAS', 'Timed', '30 s');
  await page.clock.fastForward(30_000);
  await expect(student.byId('feedback')).toContainText("Time's up");
  await expect(student.byId('feedback')).not.toContainText('You chose');

  await page.clock.fastForward(60_000);
  await expect(page.getByRole('timer')).toHaveText('0 s');
  await expect(student.heading('Question 1 of 20')).toBeVisible();
  await student.restart();
  await expect(student.byId('exam-ME')).toContainText('1 missed');
});

test('check 6: the third mistake ends Vitali-3 and sets the best', async ({
  student,
}) => {
  await student.open();
  await student.start('ME-BAS', 'Vitali-3');
  await student.play('++-++-+-');
  await expect(student.byId('score')).toHaveText('5');
  await expect(student.text('New best!')).toBeVisible();
  await student.restart();
  await student.byId('exam-ME').click();
  await expect(student.byId('topic-ME-BAS')).toContainText('Vitali-3 best: 5');
});

test('check 7: a lower score leaves the best', async ({ student }) => {
  await student.open();
  await student.start('ME-BAS', 'Vitali-3');
  await student.play('+++++---');
  await student.tap('Retry same settings');
  await student.play('++---');
  await expect(student.byId('score')).toHaveText('2');
  await expect(student.text('New best!')).toBeHidden();
  await student.tap('Home');
  await student.byId('exam-ME').click();
  await expect(student.byId('topic-ME-BAS')).toContainText('Vitali-3 best: 5');
});

test('check 8: a closed Timed quiz resumes with its time', async ({
  student,
  page,
}) => {
  const timer = page.getByRole('timer');
  await page.clock.install();
  await student.open();
  await student.start('EE-CIR', 'Timed');
  await student.play('+-+');
  const { id } = await student.look();
  const choices = await student.byId(/^choice-/).allTextContents();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.clock.runFor(400);
  await expect(async () => {
    if ((await timer.textContent()) !== '40 s') await page.clock.runFor(200);
    expect(await timer.textContent()).toBe('40 s');
  }).toPass({ intervals: [20] });

  await student.restart();
  await page.clock.fastForward('10:00');
  await student.tap(/Continue quiz/);
  await expect(student.heading('Question 4 of 20')).toBeVisible();
  await expect(timer).toHaveText('40 s');
  await expect(student.byId('question-id')).toHaveText(id);
  await expect(student.byId(/^choice-/)).toHaveText(choices);
});

test('check 9: Pink survives a restart, on every screen', async ({
  student,
  page,
}) => {
  await student.openFixture();
  await student.tap('Settings');
  await student.radio('Pink').click();
  await student.restart();

  const expectPink = async title => {
    await expect(student.heading(title)).toHaveCSS(
      'color',
      rgb(palettes.pink.onHeader),
    );
    const grounds = await page.evaluate(() =>
      document
        .elementsFromPoint(2, 2)
        .map(element => getComputedStyle(element).backgroundColor),
    );
    expect(grounds).toEqual(
      expect.arrayContaining([
        rgb(palettes.pink.header),
        rgb(palettes.pink.page),
      ]),
    );
  };
  for (const name of ['History', 'Bookmarks', 'Settings']) {
    await expectPink('Ohmstretch');
    await student.tap(name);
    await expectPink(name);
    await student.tap('Back');
  }
  await student.byId('exam-ME').click();
  await expectPink('Master Electrician');
  await student.byId('topic-ME-FEW').click();
  await expectPink('Small topic');
  await student.tap('Start');
  await expectPink('Question 1 of 6');
  await student.play('-+++++');
  await expectPink('Results');
  await student.tap('Review 1 missed');
  await expectPink('Review 1 of 1');
});

test('check 10: "Quiz these" asks exactly the bookmarks', async ({
  student,
}) => {
  await student.open();
  await student.start('EE-CIR');
  const saved = [];
  for (const mark of '+-+') {
    await student.tap('Bookmark');
    saved.push(...(await student.play(mark)));
  }
  await student.tap('Pause / Quit');
  await student.tap('Discard');
  await student.tap('Bookmarks');
  await student.tap('Quiz these');
  expect((await student.play('+++')).sort()).toEqual(saved.sort());
  await expect(student.byId('score')).toHaveText('3 / 3');
  await expect(student.text(/^Normal$/)).toBeVisible();
});

test('check 11: deleting the attempt empties History and accuracy', async ({
  student,
}) => {
  await student.open();
  await student.start('ME-BAS');
  await student.play('+-'.repeat(10));
  await student.tap('Home');
  await student.byId('exam-ME').click();
  await expect(student.byId('topic-ME-BAS')).toContainText('50%');
  await student.tap('Back');
  await student.tap('History');
  await student.drag(student.button(/10 \/ 20/), 0.9, 0.3);
  await student.tap('Delete');
  await expect(
    student.text('No quizzes yet. Pick a topic to start.'),
  ).toBeVisible();
  await student.tap('Back');
  await student.byId('exam-ME').click();
  await expect(student.byId('topic-ME-BAS')).toContainText('—');
});

test('check 12: a full quiz asks for nothing beyond the app’s own files', async ({
  student,
  page,
  baseURL,
}) => {
  const callsOut = [];
  page.on('websocket', socket => callsOut.push(socket.url()));
  await page.route('**', route => {
    const request = route.request();
    if (
      request.url().startsWith(baseURL) &&
      !['fetch', 'xhr', 'ping'].includes(request.resourceType())
    )
      return route.continue();
    callsOut.push(request.url());
    return route.abort();
  });
  await student.open();
  await student.start('EE-CIR');
  await student.play('+++-'.repeat(5));
  await expect(student.byId('score')).toHaveText('15 / 20');
  expect(callsOut).toEqual([]);
});
