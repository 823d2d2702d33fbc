import { ExtensionStorage } from '@bacons/apple-targets';

// targets/widget/Snapshot.swift reads the same group and key.
const APP_GROUP = 'group.app.glint.brushing';
const SNAPSHOT_KEY = 'widgetSnapshot';

/** Shares a snapshot with the Home Screen widgets, and has iOS redraw them. */
export function createWidgets() {
  const storage = new ExtensionStorage(APP_GROUP);

  return {
    /** `snapshot` is a result of buildWidgetSnapshot. */
    writeSnapshot(snapshot) {
      storage.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
      ExtensionStorage.reloadWidget();
    },

    /** Returns the widgets to their state for no data. */
    clearSnapshot() {
      storage.remove(SNAPSHOT_KEY);
      ExtensionStorage.reloadWidget();
    },
  };
}
