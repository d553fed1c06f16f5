import path from 'node:path';
import { runCommand } from './commands';

const workspace = {
  contentDir: path.resolve('content'),
  outDir: path.resolve('generated'),
};

runCommand(workspace, process.argv.slice(2)).then(({ ok, lines }) => {
  console.log(lines.join('\n'));
  process.exitCode = ok ? 0 : 1;
});
