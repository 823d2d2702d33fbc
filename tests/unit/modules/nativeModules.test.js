// Compares the names that the adapters use with the definitions in the local Swift modules.
import { readdirSync, readFileSync } from 'node:fs';

function readSources(directory, extension) {
  return readdirSync(directory, { recursive: true })
    .filter((filePath) => filePath.endsWith(extension))
    .map((filePath) => readFileSync(`${directory}/${filePath}`, 'utf8'));
}

/** Returns the Set of the first capture group of each match of `pattern`. */
function findNames(source, pattern) {
  return new Set([...source.matchAll(pattern)].map(([, name]) => name));
}

const swiftSources = readSources('modules', '.swift');
const javaScriptSource = readSources('src', '.js').join('\n');
const requiredModules = [
  ...javaScriptSource.matchAll(/const (\w+) = requireNativeModule\('(\w+)'\)/g),
].map(([, variableName, moduleName]) => ({ variableName, moduleName }));

function findSwiftSource(moduleName) {
  return swiftSources.find((source) => source.includes(`Name("${moduleName}")`));
}

test('JavaScript requires exactly the modules that Swift defines', () => {
  const requiredNames = new Set(requiredModules.map(({ moduleName }) => moduleName));

  expect(requiredNames).toEqual(findNames(swiftSources.join('\n'), /\bName\("(\w+)"\)/g));
});

describe.each(requiredModules)('$moduleName', ({ variableName, moduleName }) => {
  const swiftSource = findSwiftSource(moduleName);
  // Every Expo module inherits addListener.
  const functionPattern = new RegExp(`\\b${variableName}\\.(?!addListener)(\\w+)\\(`, 'g');
  const eventPattern = new RegExp(`\\b${variableName}\\.addListener\\('(\\w+)'`, 'g');

  test('defines exactly the functions that JavaScript calls', () => {
    const definedNames = findNames(swiftSource, /Function\("(\w+)"\)/g);

    expect(definedNames).toEqual(findNames(javaScriptSource, functionPattern));
  });

  test('declares exactly the events that JavaScript listens for', () => {
    const [declaration] = swiftSource.match(/\bEvents\(.*\)/);

    expect(findNames(declaration, /"(\w+)"/g)).toEqual(findNames(javaScriptSource, eventPattern));
  });

  test('sends exactly the events that JavaScript listens for', () => {
    const sentNames = findNames(swiftSource, /sendEvent\("(\w+)"/g);

    expect(sentNames).toEqual(findNames(javaScriptSource, eventPattern));
  });
});

describe('the results of StoreBilling', () => {
  const swiftSource = findSwiftSource('StoreBilling');

  test('have the keys of a Product, a Subscription and a purchase result', () => {
    expect(findNames(swiftSource, /"(\w+)"(?::|\] =)/g)).toEqual(
      new Set(['id', 'price', 'displayPrice', 'productId', 'expiresAt', 'status', 'subscription']),
    );
  });

  test('have the statuses of purchase and restore', () => {
    expect(findNames(swiftSource, /(?:"status":|return) "(\w+)"/g)).toEqual(
      new Set(['purchased', 'pending', 'cancelled', 'synced']),
    );
  });
});
