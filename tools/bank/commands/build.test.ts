import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import {
  calculation,
  drawing,
  skillFile,
  workspaceWith,
  written,
} from '../../../test/fixtures/content';

const FILES = {
  'EE-CIR/a.yaml': skillFile(
    written({ figure: 'loop', explain: 'Even 5 μA has one path.' }),
    calculation(),
  ),
  'EE-CIR/figures/loop.svg': drawing(),
};

async function built(resave = text => text) {
  const bank = workspaceWith(
    Object.fromEntries(
      Object.entries(FILES).map(([name, text]) => [name, resave(text)]),
    ),
  );
  expect(await bank.run()).toEqual({
    ok: true,
    text: 'Built 3 questions from 2 problems.',
  });
  const files = [
    'index.json',
    'topics/EE-CIR.json',
    'figures/ee_cir_loop.png',
  ].map(name => readFileSync(path.join(bank.outDir, 'bank', name), 'base64'));
  return [
    ...files,
    bank.compile().topics[0].problems.map(problem => problem.fingerprint),
  ];
}

test.each([
  ['CRLF', text => text.replaceAll('\n', '\r\n')],
  ['a BOM', text => `\ufeff${text}`],
  ['blank lines', text => text.replaceAll('\n', '\n\n')],
  [
    'the ohm and micro signs',
    text => text.replaceAll('\u03a9', '\u2126').replaceAll('\u03bc', '\u00b5'),
  ],
])('content saved with %s builds the same bytes', async (_, resave) => {
  expect(await built(resave)).toEqual(await built());
});

test('the build is skipped until the content or its output changes', async () => {
  const bank = workspaceWith(FILES);
  await bank.run();
  expect((await bank.run()).text).toBe('The bank is up to date.');
  rmSync(path.join(bank.outDir, 'bank/index.json'));
  expect((await bank.run()).text).toMatch('Built 3');
  bank.write('EE-CIR/a.yaml', skillFile(written({ figure: 'loop' })));
  expect((await bank.run()).text).toMatch('Built 1');
});

test('a broken topic stops the build, but not the check of another topic', async () => {
  const bank = workspaceWith({ ...FILES, 'ME-BAS/a.yaml': 'skill: [' });
  expect((await bank.run()).ok).toBe(false);
  expect(existsSync(bank.outDir)).toBe(false);
  expect(await bank.run('check', 'EE-CIR')).toEqual({
    ok: true,
    text: expect.stringContaining('| EE-CIR | 3 | 2 | 1 | 1 | 1 |'),
  });
});
