import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '..');
/** Holds logs and generated files. Git ignores it. */
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
