import { existsSync } from 'node:fs';
import path from 'node:path';
import { CommandError } from './runCommand';

const INSTALL_INSTRUCTIONS = {
  java: 'install Java 17 or later, which the Firestore emulator needs',
  firebase: 'install the Firebase CLI with "npm install --global firebase-tools@14"',
  chromium: 'install Chromium, or set CHROMIUM_PATH to a Chromium or Chrome executable',
};

/** Returns the absolute path of an executable on PATH, or throws with its install instruction. */
export function requireExecutable(name: keyof typeof INSTALL_INSTRUCTIONS): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find(existsSync);
  if (!executablePath) {
    throw new CommandError(`"${name}" is not on PATH: ${INSTALL_INSTRUCTIONS[name]}.`);
  }
  return executablePath;
}
