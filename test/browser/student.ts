import { readFileSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import { topicIdOf } from '../../src/domain/bank';
import { spokenText } from '../../src/domain/markup';

export const questionsOf = topicId =>
  JSON.parse(readFileSync(`generated/bank/topics/${topicId}.json`, 'utf8'));

/** Uses the app through its controls. */
export class Student {
  isOnFixture = false;

  constructor(page) {
    this.page = page;
  }

  button = name =>
    this.page.getByRole('button', { name, exact: typeof name === 'string' });
  radio = name => this.page.getByRole('radio', { name });
  heading = name => this.page.getByRole('heading', { name, exact: true });
  // Covered screens stay in the page, so these two keep to what is visible.
  text = text => this.page.getByText(text).filter({ visible: true });
  byId = id => this.page.getByTestId(id).filter({ visible: true });
  tap = name => this.button(name).click();

  async open(query = '') {
    await this.page.goto(`/dev/${query}`);
  }

  async openFixture(options = {}) {
    this.isOnFixture = !options.question;
    await this.page.addInitScript(
      given => (window.fixtureOptions = given),
      options,
    );
    await this.page.goto('/test/browser/fixture/');
  }

  async setUp(topicId) {
    await this.byId(`exam-${topicId.slice(0, 2)}`).click();
    await this.byId(`topic-${topicId}`).click();
  }

  async start(topicId, ...options) {
    await this.setUp(topicId);
    for (const option of options) await this.radio(option).click();
    await this.tap('Start');
    await expect(this.byId('question-id')).toBeVisible();
  }

  /** The question on screen, with its right choice and a wrong one. */
  async look() {
    await expect(this.byId('choice-0')).toBeEnabled();
    const id = await this.byId('question-id').textContent();
    const question = this.isOnFixture
      ? undefined
      : questionsOf(topicIdOf(id)).find(each => each.id === id);
    const key = question
      ? spokenText(question.choices[question.correctIndex])
      : 'The key';
    const labels = await this.byId(/^choice-/).evaluateAll(choices =>
      choices.map(choice => choice.ariaLabel.slice(3)),
    );
    const place = labels.indexOf(key);
    return {
      id,
      question,
      right: this.byId(`choice-${place}`),
      wrong: this.byId(`choice-${(place + 1) % 4}`),
    };
  }

  /** Answers and moves on, right for each + and wrong for each -. Returns the ids asked. */
  async play(marks) {
    const ids = [];
    for (const mark of marks) {
      const { id, right, wrong } = await this.look();
      await (mark === '+' ? right : wrong).click();
      await this.tap('Next');
      ids.push(id);
    }
    return ids;
  }

  async drag(locator, from, to) {
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    await this.page.mouse.move(x + from * width, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + to * width, y + height / 2, { steps: 12 });
    await this.page.mouse.up();
  }

  setAppVisible(isVisible) {
    return this.page.evaluate(
      value => {
        Object.defineProperty(document, 'visibilityState', {
          value,
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isVisible ? 'visible' : 'hidden',
    );
  }

  /** Closes the app and opens it again, no faster than a person could. */
  async restart() {
    await this.setAppVisible(false);
    await this.page.waitForTimeout(1000);
    await this.page.reload();
  }
}

/** Makes a test draw the same questions on every run, and other ones after each reload. */
function seedRandom() {
  sessionStorage.loads = Number(sessionStorage.loads ?? 0) + 1;
  let state = sessionStorage.loads * 7_654_321;
  Math.random = () =>
    (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Every test also fails on a console warning or error. */
export const test = base.extend({
  student: async ({ page }, run) => {
    const complaints = [];
    page.on('pageerror', error => complaints.push(error.message));
    page.on(
      'console',
      message =>
        ['warning', 'error'].includes(message.type()) &&
        complaints.push(message.text()),
    );
    await page.addInitScript(seedRandom);
    await run(new Student(page));
    expect(complaints).toEqual([]);
  },
});

export const rgb = hex =>
  `rgb(${hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16))
    .join(', ')})`;

export { expect };
