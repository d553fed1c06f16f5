import { rmSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import type { CompiledBank } from '../compile/compileBank';
import { assetNameOf } from '../figures/readFigure';
import { renderFigure } from '../figures/render';
import type { Symbols } from '../figures/symbols';
import type { CompiledTopic, Figure } from '../model';
import { indexOf } from './bankIndex';
import { writeFile } from './writeFile';

/** The module that hands the bank to the app. Vite loads its imports lazily; Metro embeds them. */
function loaderOf(topics: CompiledTopic[]): string {
  const figures = topics.flatMap(topic =>
    topic.figures.map(figure => ({
      ...figure,
      asset: assetNameOf(topic.id, figure),
    })),
  );
  return [
    "import type { BankSource } from '../../src/services/bank/types';",
    ...figures.map(
      ({ asset }, index) => `import figure${index} from './figures/${asset}';`,
    ),
    '',
    'export const bundledBank: BankSource = {',
    "  index: () => import('./index.json'),",
    '  topics: {',
    ...topics.map(
      ({ id }) => `    '${id}': () => import('./topics/${id}.json'),`,
    ),
    '  },',
    '  figures: {',
    ...figures.map(
      ({ asset, width, height }, index) =>
        `    '${asset}': { source: figure${index}, aspectRatio: ${width} / ${height} },`,
    ),
    '  },',
    '};',
    '',
  ].join('\n');
}

/** Grey with alpha, which is all that a tinted drawing needs. */
async function pngOf(figure: Figure, symbols: Symbols): Promise<Buffer> {
  const { pixels, width, height } = await renderFigure(figure.svg, symbols);
  return sharp(pixels, { raw: { width, height, channels: 4 } })
    .toColourspace('b-w')
    .png()
    .toBuffer();
}

export async function writeBank(
  bank: CompiledBank,
  dir: string,
): Promise<void> {
  rmSync(dir, { recursive: true, force: true });
  writeFile(path.join(dir, 'index.json'), JSON.stringify(indexOf(bank)));
  writeFile(path.join(dir, 'bundledBank.ts'), loaderOf(bank.topics));
  for (const { id, problems, figures } of bank.topics) {
    const questions = problems.flatMap(({ variants }) =>
      variants.map(({ question }) => question),
    );
    writeFile(
      path.join(dir, 'topics', `${id}.json`),
      JSON.stringify(questions),
    );
    await Promise.all(
      figures.map(async figure =>
        writeFile(
          path.join(dir, 'figures', assetNameOf(id, figure)),
          await pngOf(figure, bank.symbols),
        ),
      ),
    );
  }
}
