import { COLLECTION_NAMES, getDefaultValues } from '../collections';

const ERASED_COLLECTION_NAMES = COLLECTION_NAMES.filter((name) => name !== 'entitlement');

export function createStorageActions({ store, services, persistence }) {
  return {
    saveCollections: persistence.saveCollections,
    readDamagedText: persistence.readDamagedText,

    /** Lets the default values of the unreadable collections overwrite the stored ones. */
    discardUnreadableCollections() {
      store.setState({ unreadableNames: [] });
    },

    dismissDamageReports() {
      store.setState({ damageReports: [] });
    },

    /** Resolves to whether everything was deleted. */
    async deleteAllData() {
      try {
        // Copies are deleted first, so that none remains once `onboarded` is false.
        await persistence.deleteDamagedTexts();
        await services.files.deleteCopies();
        // The Undo of a toast would restore a record.
        store.setState({
          ...getDefaultValues(ERASED_COLLECTION_NAMES),
          toast: null,
        });
        const isSaved = await persistence.saveCollections();
        await services.notifier.cancelAll();
        return isSaved;
      } catch (error) {
        services.crashReporter.reportError(error);
        return false;
      }
    },
  };
}
