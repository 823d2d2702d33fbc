import { readFileSync } from 'node:fs';

function readExportedJson(filePath) {
  return JSON.parse(readFileSync(`dist/${filePath}`, 'utf8'));
}

const bundlePath = readExportedJson('metadata.json').fileMetadata.ios.bundle;
const { sources } = readExportedJson(`${bundlePath}.map`);

describe('the production bundle', () => {
  test('includes createServices.js', () => {
    expect(sources).toContain('/src/services/createServices.js');
  });

  test('contains one installation of victory-core', () => {
    const entryPoints = sources.filter((source) => source.endsWith('/victory-core/lib/index.js'));

    expect(entryPoints).toHaveLength(1);
  });

  test.each(['/dev/', '/tests/', '/node_modules/react-native-web/'])(
    'includes no module from %s',
    (directoryPath) => {
      expect(sources.filter((source) => source.startsWith(directoryPath))).toEqual([]);
    },
  );
});
