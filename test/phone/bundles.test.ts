import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { reactNative, run } from './reactNativeCli';

const HOST = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[
  process.platform
];
const HERMESC = `node_modules/hermes-compiler/hermesc/${HOST}/hermesc`;
const BANK = 'generated/bank';

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  const dir = path.join('build', platform);
  const [bundle, map, bytecode] = [
    'index.bundle',
    'index.map',
    'index.hbc',
  ].map(name => path.join(dir, name));

  beforeAll(async () => {
    rmSync(dir, { recursive: true, force: true });
    mkdirSync(dir, { recursive: true });
    await reactNative(
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${map}`,
      `--assets-dest=${dir}`,
    );
  }, 600_000);

  test('compiles to Hermes bytecode', async () => {
    await run(HERMESC, '-O', '-w', '-emit-binary', '-out', bytecode, bundle);
    expect(readFileSync(bytecode).toString('hex', 0, 4)).toBe('c61fbc03');
  });

  test('holds every question and figure', () => {
    const ids = readdirSync(`${BANK}/topics`).flatMap(name =>
      JSON.parse(readFileSync(`${BANK}/topics/${name}`, 'utf8')).map(
        question => question.id,
      ),
    );
    expect(
      readFileSync(bundle, 'utf8')
        .match(/(?<="id": ?")\w\w-\w{3}-\d{4}/g)
        .sort(),
    ).toEqual(ids.sort());
    expect(
      readdirSync(dir, { recursive: true }).map(file =>
        path.basename(file).replace('generated_bank_figures_', ''),
      ),
    ).toEqual(expect.arrayContaining(readdirSync(`${BANK}/figures`)));
  });

  test('holds nothing from development', () => {
    const files = JSON.parse(readFileSync(map, 'utf8')).sources.map(file =>
      path.relative('.', file),
    );
    expect(files).toContain('App.tsx');
    expect(
      files.filter(file =>
        /^(dev|test|tools|bench)\/|\.test\.|node_modules\/(mathjs|yaml|react-dom|react-native-web)\//.test(
          file,
        ),
      ),
    ).toEqual([]);
  });
});
