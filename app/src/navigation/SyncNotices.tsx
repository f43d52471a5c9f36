import { MINUTE } from '@hct/domain/time';
import type { ReactElement } from 'react';
import { Notice } from '../components';
import { t } from '../i18n';
import { formatDuration } from '../i18n/format';
import { dismissDroppedWrites, useDroppedWrites, useSyncStatus } from '../sync';

const CLOCK_TOLERANCE = 5 * MINUTE;

export const SyncNotices = (): ReactElement => {
  const { isOnline, pendingCount, clockOffset } = useSyncStatus();
  const dropped = useDroppedWrites();
  const drift = Math.abs(clockOffset);
  return (
    <>
      {!isOnline && (
        <Notice
          testID="offline"
          tone="neutral"
          icon="cloud-off-outline"
          message={
            pendingCount > 0 ? t('shell.sync.offlineWithChanges', { count: pendingCount }) : t('shell.sync.offline')
          }
        />
      )}
      {dropped.length > 0 && (
        <Notice
          tone="danger"
          message={t('shell.sync.dropped', { count: dropped.length, reason: dropped.at(-1)?.refusal.message ?? '' })}
          action={{ label: t('shell.sync.understood'), onPress: dismissDroppedWrites }}
        />
      )}
      {drift > CLOCK_TOLERANCE && (
        <Notice
          tone="middling"
          icon="clock-alert-outline"
          message={t(clockOffset < 0 ? 'shell.sync.clockFast' : 'shell.sync.clockSlow', {
            span: formatDuration(drift),
          })}
        />
      )}
    </>
  );
};
