import { CareRecordScreen } from './CareRecordScreen';
import { SHEET_OPTIONS } from '../../navigation/presentations';

export const CARE_ROUTES = [
  { name: 'CareRecord', component: CareRecordScreen, options: SHEET_OPTIONS },
];
