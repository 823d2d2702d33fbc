import { fireEvent, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { openTab, pressButton } from './interactions';
import { renderApp } from './renderApp';
import { createProState } from '../../dev/createProState';
import { createUserScenario } from '../../dev/scenarios';

/** Like renderApp, but every achievement and milestone of `scenario.sessions` is stored as seen. */
export function renderAppWithHistory({ sessions, ...scenario }) {
  const { achievements, milestones } = createUserScenario(sessions, new Date());
  return renderApp({ sessions, achievements, milestones, ...scenario });
}

export async function openStats(scenario) {
  const services = await renderAppWithHistory(scenario);
  await openTab('Stats');
  return services;
}

/** Opens the detail screen of the statistic named `title`, with Pro. */
export async function openStatDetail(title, scenario) {
  const services = await openStats({ ...createProState(new Date()), ...scenario });
  await pressButton(`${title}, See your whole history`);
  return services;
}

/** Fires the layout event without which a chart draws nothing, and returns the last mounted plot. */
export function layOutLastChart() {
  const plot = screen.getAllByTestId('chart-plot', { includeHiddenElements: true }).at(-1);
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 320, height: 140 } } });
  return plot;
}

/** Counts the bars and markers of `plot` that have a visible dashed outline. */
export function countDashedShapes(plot) {
  return plot
    .findAllByType(Path)
    .filter(({ props }) => props.strokeDasharray && props.stroke !== 'none').length;
}
