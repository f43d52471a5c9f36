import { toast } from '../components';
import { describeError } from '../i18n';

/** For taps on rows and chips, which do not report a failure themselves as buttons do. */
export const showError = (error: unknown): void => toast(describeError(error), { tone: 'danger' });
