import { startReconciler } from './startReconciler';
import { createFormatters } from '../i18n/createFormatters';
import { buildWidgetSnapshot } from '../presenters/widgetSnapshot';
import { getDefaultValues } from '../store/collections';
import { selectLanguage, selectStatistics } from '../store/selectors';

/** Sends the widgets a snapshot after each change of sessions, day, plan or language. */
export function startWidgetSync(runtime) {
  const { store, services, i18n } = runtime;

  function publishSnapshot(state) {
    const language = selectLanguage(state);
    const t = i18n.getFixedT(language);
    const { uses24HourClock } = state.deviceSettings;
    const context = {
      statistics: selectStatistics(state),
      brushingTimes: state.plan.brushingTimes,
      t,
      formatters: createFormatters({ t, language, uses24HourClock }),
    };
    const snapshot = buildWidgetSnapshot(context, new Date());
    const { entries, ...figures } = snapshot;
    services.widgets.writeSnapshot(snapshot);
    store.setState({ widgetSnapshot: figures });
  }

  function clearSnapshot() {
    services.widgets.clearSnapshot();
    store.setState(getDefaultValues(['widgetSnapshot']));
  }

  return startReconciler(runtime, {
    name: 'widgets',
    selectInputs: (state) => [
      selectStatistics(state),
      selectLanguage(state),
      state.plan.brushingTimes,
      state.preferences.onboarded,
    ],
    async reconcileState(state) {
      if (state.preferences.onboarded) publishSnapshot(state);
      else clearSnapshot();
    },
  });
}
