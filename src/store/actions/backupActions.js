import { requestNotificationPermission } from './reminderActions';
import { buildBackup, getRestoreChanges, summarizeBackupSessions } from '../../domain/backup';
import { formatIsoDate, getDayIndex } from '../../domain/days';
import { countEnabledReminders } from '../../domain/reminders';
import { buildSessionsCsv } from '../../domain/sessionsCsv';
import { readBackupFile, serializeBackup } from '../backupFile';
import { COLLECTION_NAMES } from '../collections';
import { commitSessionChanges } from '../commitSessionChanges';
import { selectHasUnreadData, selectLanguage } from '../selectors';

const ERASED_COLLECTION_NAMES = COLLECTION_NAMES.filter((name) => name !== 'entitlement');

function createFileName(baseName, extension) {
  return `${baseName}-${formatIsoDate(getDayIndex(new Date()))}.${extension}`;
}

export function createBackupActions({ store, services, persistence }) {
  // Flushing first retries the failed reads.
  async function hasUnreadCollections() {
    await persistence.flushStorage();
    return selectHasUnreadData(store.getState());
  }

  /** Resolves to the failure, 'unreadStorage' or 'exportFailed', or to null. */
  async function exportFile(name, buildText) {
    if (await hasUnreadCollections()) return 'unreadStorage';
    try {
      await services.files.shareFile({ name, text: buildText(store.getState()) });
      return null;
    } catch (error) {
      services.crashReporter.reportError(error);
      return 'exportFailed';
    }
  }

  return {
    exportBackup() {
      return exportFile(createFileName('glint-backup', 'json'), (state) =>
        serializeBackup(buildBackup(state, new Date())),
      );
    },

    exportSessionsCsv(labels) {
      return exportFile(createFileName('glint-sessions', 'csv'), (state) =>
        buildSessionsCsv(state.sessions, { labels, language: selectLanguage(state) }),
      );
    },

    /**
     * Shows the file picker and validates the choice, without changing the state. Resolves to
     * `{ fileName, backup, summary }`, to `{ fileName, failure, invalidPath }`, or to null if
     * cancelled.
     */
    async pickBackup() {
      let file;
      try {
        file = await services.files.pickFile();
      } catch {
        // The error is not reported, because its message contains the name of the person's file.
        return { failure: 'unreadable' };
      }
      if (!file) return null;

      const { backup, failure, invalidPath } = await readBackupFile(file);
      if (failure) return { fileName: file.name, failure, invalidPath };
      const summary = summarizeBackupSessions(backup, store.getState().sessions);
      return { fileName: file.name, backup, summary };
    },

    /** Resolves to the failure, 'unreadStorage' or 'unsaved', or to null once all is stored. */
    async restoreBackup(backup) {
      // Duplicates cannot be found among records that are unread.
      if (await hasUnreadCollections()) return 'unreadStorage';

      commitSessionChanges(store, getRestoreChanges(store.getState(), backup));
      const isSaved = await persistence.flushStorage();
      if (countEnabledReminders(backup.reminders) > 0) {
        await requestNotificationPermission({ store, services });
      }
      return isSaved ? null : 'unsaved';
    },

    /** Resolves to whether everything was deleted. */
    async deleteAllData() {
      // The action of a toast could undo a deletion, and so bring a record back.
      store.setState({ pendingMilestone: null, toast: null });
      const isErased = await persistence.eraseCollections(ERASED_COLLECTION_NAMES);
      try {
        await Promise.all([services.notifier.cancelAll(), services.files.deleteCopies()]);
        return isErased;
      } catch (error) {
        services.crashReporter.reportError(error);
        return false;
      }
    },
  };
}
