import { screen } from '@testing-library/react-native';

import { createScenario } from '../../dev/scenarios';
import { renderApp } from '../utils/renderApp';

const mockEvaluatedLibraries = [];

jest.mock('papaparse', () => mockEvaluatedLibraries.push('papaparse'));
jest.mock('react-native-calendars', () => mockEvaluatedLibraries.push('react-native-calendars'));
jest.mock('victory-native/lib/components/victory-bar', () =>
  mockEvaluatedLibraries.push('victory-bar'),
);
jest.mock('victory-native/lib/components/victory-area', () =>
  mockEvaluatedLibraries.push('victory-area'),
);

test('Home renders without evaluating the chart, calendar and CSV libraries', async () => {
  await renderApp(createScenario('pro', new Date()));

  expect(screen.getByRole('button', { name: 'Start brushing' })).toBeOnTheScreen();
  expect(mockEvaluatedLibraries).toEqual([]);
});
