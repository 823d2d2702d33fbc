import { BackupsScreen } from './BackupsScreen';
import { RestoreBackupScreen } from './RestoreBackupScreen';

export const BACKUP_ROUTES = [
  { name: 'Backups', component: BackupsScreen },
  { name: 'RestoreBackup', component: RestoreBackupScreen },
];
