import { EXPO_CLI, EXPO_ENV, runStep } from './command.js';
import './install.js';

// Bundling for both phones catches imports that only the web accepts. Hermes's compiler has no
// build for Arm Linux.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const args = [
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  '.expo/native',
];
runStep(process.execPath, [EXPO_CLI, ...args, ...bytecode], { cwd: 'mobile', env: EXPO_ENV });
