import {
  calculation,
  skillFile,
  workspaceWith,
  written,
} from '../../../test/fixtures/content';

function topicOf(...problems) {
  const bank = workspaceWith({});
  const run = (command, sheet) =>
    bank.run(
      command,
      'EE-CIR',
      ...(sheet === undefined ? [] : [bank.write('../sheet.txt', sheet)]),
    );
  const save = (...current) =>
    bank.write('EE-CIR/a.yaml', skillFile(...current));
  save(...problems);
  /** Answers each waiting problem with the first choice that matches. */
  async function solve(choice = /Current|2645|480/) {
    const items = (await run('blind')).text.split('\n[').slice(1);
    const letterIn = item =>
      item
        .split('\n')
        .slice(1)
        .find(line => choice.test(line))
        .trim()[0];
    return run(
      'mark',
      items.map(item => `${parseInt(item, 10)} ${letterIn(item)}`).join('\r\n'),
    );
  }
  return { run, save, solve };
}

async function passedTopic() {
  const topic = topicOf(written(), calculation());
  await topic.solve();
  await topic.run('pass', '');
  expect((await topic.run('verify')).ok).toBe(true);
  return topic;
}

test('nothing gives a key away before the answers are marked', async () => {
  const { run } = topicOf(written(), calculation());
  const { text } = await run('blind');
  expect(text.match(/^\[/gm)).toHaveLength(2);
  expect(text).not.toMatch(/one path|divides|Halved|✓/);
  expect((await run('read')).text).toBe('');
});

test('a problem passes only once it is solved and then read without a flag', async () => {
  const { run, solve } = topicOf(written(), calculation());
  await run('pass', '');
  expect((await run('verify')).text).toMatch('2 to mend');
  await solve();
  expect((await run('verify')).text).toMatch('solved but not read');
  expect((await run('read')).text).toMatch(/\[11\].*Halved.*\[12\]/s);
  await run('pass', '11 The values are not met in practice.');
  expect((await run('verify')).text).toMatch(
    /EE-CIR-0011 is disputed.*\n1 to mend/,
  );
});

test('a mismatch cannot be answered again until it is mended, and stays on record', async () => {
  const { run, save, solve } = topicOf(written());
  expect((await solve(/Voltage/)).text).toMatch('0 of 1 agreed');
  expect((await run('mark', '1 A')).ok).toBe(false);

  save(written({ stem: 'What do all parts of a series circuit share?' }));
  await solve();
  await run('pass', '');
  expect((await run('verify')).ok).toBe(true);
  expect((await run('check')).text).toMatch('| 0 of 1 | 1 |');
});

test.each([
  ['a written key', [written({ answer: 'Charge' }), calculation()]],
  [
    'a formula',
    [
      written(),
      calculation({ work: { I: 'V / R | A', answer: 'V * I / 5 | W' } }),
    ],
  ],
  [
    'an explanation',
    [written({ explain: 'There are two paths.' }), calculation()],
  ],
])('editing %s afterwards fails the check', async (_, problems) => {
  const { run, save } = await passedTopic();
  save(...problems);
  expect(await run('verify')).toEqual({
    ok: false,
    text: expect.stringContaining('has changed since its blind check'),
  });
});

test('a removed id must be retired, and is never used again', async () => {
  const { run, save } = await passedTopic();
  save(calculation());
  expect((await run('verify')).text).toMatch('The id 1 has left the source');
  await run('retire');
  expect((await run('verify')).ok).toBe(true);
  save(written(), calculation());
  expect((await run('verify')).text).toMatch('The id 1 is retired');
});

test('a sheet with a bad line records nothing', async () => {
  const { run } = topicOf(written(), calculation());
  expect((await run('mark', '1 A\n11 maybe')).text).toMatch('sheet.txt:2');
  expect((await run('blind')).text).toMatch('2 to solve');
});
