import { readFileSync } from 'node:fs';

import { ExtensionStorage } from '@bacons/apple-targets';

import { createWidgets } from '../../../src/services/widgets';

const mockCalls = [];

jest.mock('@bacons/apple-targets', () => ({
  ExtensionStorage: Object.assign(
    jest.fn(() => ({
      set: (key, value) => mockCalls.push(['set', key, value]),
      remove: (key) => mockCalls.push(['remove', key]),
    })),
    { reloadWidget: () => mockCalls.push(['reloadWidget']) },
  ),
}));

beforeEach(() => {
  mockCalls.length = 0;
});

test('writeSnapshot stores JSON and then reloads the widgets', () => {
  createWidgets().writeSnapshot({ currentStreak: 3 });

  expect(mockCalls).toEqual([['set', 'widgetSnapshot', '{"currentStreak":3}'], ['reloadWidget']]);
});

test('clearSnapshot removes the key and then reloads the widgets', () => {
  createWidgets().clearSnapshot();

  expect(mockCalls).toEqual([['remove', 'widgetSnapshot'], ['reloadWidget']]);
});

test('Snapshot.swift reads the App Group and the key that writeSnapshot writes', () => {
  const swiftSource = readFileSync('targets/widget/Snapshot.swift', 'utf8');

  createWidgets().writeSnapshot({});

  const [appGroup] = ExtensionStorage.mock.lastCall;
  const [[, key]] = mockCalls;
  expect(swiftSource).toContain(`UserDefaults(suiteName: "${appGroup}")`);
  expect(swiftSource).toContain(`string(forKey: "${key}")`);
});
