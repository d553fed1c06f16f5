import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

// Without NODE_ENV=test, which would switch on the Babel settings meant for Jest.
export const run = (file, ...words) =>
  promisify(execFile)(file, words, {
    env: { ...process.env, NODE_ENV: undefined },
    maxBuffer: Infinity,
  });

export const reactNative = (...words) =>
  run(process.execPath, 'node_modules/react-native/cli.js', ...words);
