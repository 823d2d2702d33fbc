import { createFakeServices } from '../../../../dev/createFakeServices';
import { SECOND_MS } from '../../../../src/domain/days';
import { loadAppStore } from '../../../utils/store';

const UNDO_TOAST = { message: 'Session deleted', actions: [{ label: 'Undo', onPress() {} }] };

test.each([
  [false, 6, null],
  [true, 24, UNDO_TOAST],
  [true, 26, null],
])(
  'with isScreenReaderEnabled %s, a toast with actions after %i s is %j',
  async (isScreenReaderEnabled, seconds, expectedToast) => {
    const { store, actions } = await loadAppStore(
      createFakeServices({ fakeDevice: { isScreenReaderEnabled } }),
    );

    actions.showToast(UNDO_TOAST);
    await jest.advanceTimersByTimeAsync(seconds * SECOND_MS);

    expect(store.getState().toast).toBe(expectedToast);
  },
);
