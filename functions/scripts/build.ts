import path from 'node:path';
import { bundleFunctions } from './bundleFunctions';

void bundleFunctions({
  entryPoint: path.join(__dirname, '../src/index.ts'),
  outputDirectory: path.join(__dirname, '../build'),
});
