import { expect } from './student';

/** Goes through every screen and state, on a first day and then with history, and calls `visit` at each. */
export async function tour(student, visit) {
  const aside = async (control, name) => {
    await student.tap(control);
    await visit(name);
    await student.tap('Back');
  };

  await visit('home-new');
  await aside('History', 'history-new');
  await aside('Bookmarks', 'bookmarks-new');
  await aside('Settings', 'settings');
  await student.byId('exam-EE').click();
  await visit('topics-new');
  await aside(/Your progress/, 'progress-new');
  await student.byId('topic-EE-CIR').click();
  await student.radio('Timed').click();
  await student.radio('90 s').click();
  await visit('setup');

  await student.tap('Start');
  await student.tap('Bookmark');
  await visit('quiz-timed');
  await student.tap('Pause / Quit');
  await visit('paused');
  await student.tap('Save as paused');
  await visit('home-paused');

  await student.setUp('EE-CIR');
  await student.radio('Vitali-3').click();
  await student.tap('Start');
  await student.tap('Discard and start');
  for (const choice of ['right', 'wrong']) {
    await (await student.look())[choice].click();
    await visit(`feedback-${choice}`);
    await student.tap('Next');
  }
  await student.play('--');
  await expect(student.byId('score')).toBeVisible();
  await visit('results');
  await aside('Review 3 missed', 'review');
  await student.tap('Back');
  await visit('setup-missed');
  await aside(/missed. Show the list/, 'progress-topic');
  await student.tap('Back');
  await visit('topics');
  await aside(/Your progress/, 'progress');
  await student.tap('Back');
  await aside('History', 'history');
  await aside('Bookmarks', 'bookmarks');
}
