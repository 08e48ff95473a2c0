import path from 'node:path';

import { transformSync } from '@babel/core';

const RELEASE_SETTINGS = {
  API_URL: 'https://api.example.com',
  STORE_URL: 'https://store.example.com/wayprint',
  MAP_STYLE_URL: 'https://maps.example.com/light.json',
  MAP_STYLE_DARK_URL: 'https://maps.example.com/dark.json',
};

const { assertReleaseSettings } = jest.requireActual('./buildSettings');

describe('assertReleaseSettings', () => {
  it('accepts settings without a map style', () => {
    expect(() =>
      assertReleaseSettings({ ...RELEASE_SETTINGS, MAP_STYLE_URL: undefined }),
    ).not.toThrow();
  });

  it.each(['API_URL', 'STORE_URL'])('rejects a missing %s', name => {
    expect(() => assertReleaseSettings({ ...RELEASE_SETTINGS, [name]: undefined })).toThrow(
      `A release build requires ${name}`,
    );
  });

  it.each([
    'http://api.example.com',
    'api.example.com',
    'https://localhost:5000',
    'https://192.0.2.24',
    'https://laptop.local',
  ])('rejects API_URL %s', apiUrl => {
    expect(() => assertReleaseSettings({ ...RELEASE_SETTINGS, API_URL: apiUrl })).toThrow(
      'API_URL must be an https URL',
    );
  });
});

describe('the entry point', () => {
  function compileImport(name: string, envName: string, environment: Record<string, string>) {
    jest.replaceProperty(process, 'env', { ...process.env, ...RELEASE_SETTINGS, ...environment });
    return transformSync(`import { ${name} } from '@env'; console.log(${name});`, {
      cwd: __dirname,
      filename: path.join(__dirname, 'index.js'),
      envName,
    })?.code;
  }

  afterEach(() => jest.restoreAllMocks());

  it('inlines a development address in a debug build', () => {
    const code = compileImport('API_URL', 'development', { API_URL: 'http://localhost:5000' });

    expect(code).toContain('"http://localhost:5000"');
  });

  it('does not compile with a development address in a release build', () => {
    expect(() =>
      compileImport('API_URL', 'production', { API_URL: 'http://localhost:5000' }),
    ).toThrow('API_URL must be an https URL');
  });

  it('cannot import a server setting', () => {
    expect(() => compileImport('SECRET_KEY', 'development', { SECRET_KEY: 'secret' })).toThrow(
      'allowlist',
    );
  });
});
