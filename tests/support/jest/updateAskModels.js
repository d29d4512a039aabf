const { execFileSync } = require('node:child_process');

const TRAINING_SCRIPT = require.resolve('../../../functions/scripts/trainAskModels.ts');

/** Jest's global setup. It keeps the tests from using a model of earlier examples. */
module.exports = function updateAskModels() {
  execFileSync(process.execPath, ['--import', 'tsx', TRAINING_SCRIPT], { stdio: 'inherit' });
};
