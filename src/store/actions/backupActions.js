import { requestNotificationPermission } from './reminderActions';
import { buildBackup, getRestoreChanges, summarizeBackupSessions } from '../../domain/backup';
import { formatIsoDate, getDayIndex } from '../../domain/days';
import { countEnabledReminders } from '../../domain/reminders';
import { readBackupFile, serializeBackup } from '../backupFile';
import { commitHistoryChanges } from '../commitHistoryChanges';

export function createBackupActions({ store, services, persistence }) {
  /** Shares the result of `buildText(state)` as a dated file. Resolves to false on a failure. */
  async function exportFile({ baseName, extension, buildText }) {
    const name = `${baseName}-${formatIsoDate(getDayIndex(new Date()))}.${extension}`;
    try {
      await services.files.shareFile({ name, text: await buildText(store.getState()) });
      return true;
    } catch (error) {
      services.crashReporter.reportError(error);
      return false;
    }
  }

  return {
    exportFile,

    exportBackup() {
      const buildText = (state) => serializeBackup(buildBackup(state, new Date()));
      return exportFile({ baseName: 'glint-backup', extension: 'json', buildText });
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

    /** Resolves to whether the restored data is stored. */
    async restoreBackup(backup) {
      commitHistoryChanges(store, {
        ...getRestoreChanges(store.getState(), backup, new Date()),
        damageReports: [],
      });
      const isSaved = await persistence.saveCollections();
      if (countEnabledReminders(backup.reminders) > 0) {
        await requestNotificationPermission({ store, services });
      }
      return isSaved;
    },
  };
}
