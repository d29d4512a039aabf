import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import createConfig from './app.config';

const EXAMPLE_SETTINGS = parseEnv(readFileSync(path.join(__dirname, '.env.example'), 'utf8'));

function applySettings(overrides = {}) {
  jest.replaceProperty(process, 'env', { ...EXAMPLE_SETTINGS, ...overrides });
}

afterEach(() => jest.restoreAllMocks());

test('accepts the settings of .env.example', () => {
  applySettings();

  expect(createConfig().name).toBe('PrizeTally');
});

test.each(Object.keys(EXAMPLE_SETTINGS))('names %s when it is missing', (name) => {
  applySettings({ [name]: undefined });

  expect(createConfig).toThrow(`Set ${name} in`);
});

test('names every blank setting at once', () => {
  applySettings({ GOOGLE_MAPS_IOS_API_KEY: '', GOOGLE_MAPS_ANDROID_API_KEY: ' ' });

  expect(createConfig).toThrow('Set GOOGLE_MAPS_IOS_API_KEY, GOOGLE_MAPS_ANDROID_API_KEY in');
});
