import { PaywallScreen } from './PaywallScreen';
import { SHEET_OPTIONS } from '../../navigation/presentations';

export const PRO_ROUTES = [{ name: 'Paywall', component: PaywallScreen, options: SHEET_OPTIONS }];
