import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const { modules: linkedPackages } = JSON.parse(
  execSync('npx expo-modules-autolinking resolve --platform apple --json', { encoding: 'utf8' }),
);

describe.each([
  ['audio-interruptions', 'AudioInterruptions'],
  ['store-billing', 'StoreBilling'],
])('the local module %s', (packageName, moduleName) => {
  const className = `${moduleName}Module`;

  test('is autolinked with its pod and class', () => {
    expect(
      linkedPackages.find((linkedPackage) => linkedPackage.packageName === packageName),
    ).toMatchObject({
      pods: [{ podName: moduleName }],
      modules: [{ class: className }],
    });
  });

  // Autolinking does not check that the class exists.
  test('defines the autolinked class and its Name in Swift', () => {
    const swiftSource = readFileSync(`modules/${packageName}/ios/${className}.swift`, 'utf8');

    expect(swiftSource).toContain(`class ${className}: Module`);
    expect(swiftSource).toContain(`Name("${moduleName}")`);
  });
});

// Without its native module, @bacons/apple-targets discards the snapshot and reports no error.
test('the ExtensionStorage pod is autolinked', () => {
  const podNames = linkedPackages.flatMap(({ pods }) => pods.map((pod) => pod.podName));

  expect(podNames).toContain('ExtensionStorage');
});
