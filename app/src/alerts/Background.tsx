import { isEmergency, type Alert } from '@hct/domain/alerts';
import { noop, sortBy } from 'lodash-es';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { toast } from '../components';
import { notifyNow } from '../device/notifications';
import { formatAge } from '../i18n/format';
import { navigate } from '../navigation/navigate';
import { now, onServerEvent, request } from '../sync';
import { refreshAlerts, useAlerts } from './queries';
import { resumeSos, useSos } from './sos';
import { SosProgress } from './SosProgress';
import { useCaller } from './useCaller';

const REFRESHING_EVENTS = ['alert', 'doseMissed', 'alertAck', 'ready', 'membershipChanged'];

function announce(alert: Alert): void {
  const urgent = isEmergency(alert.kind) && !alert.resolved;
  const age = formatAge(alert.at, now());
  const onPress = (): void => navigate('AlertsInbox');
  toast(alert.text, { tone: urgent ? 'danger' : 'info', detail: age, sticky: urgent, onPress });
  if (AppState.currentState !== 'active')
    notifyNow({ id: alert.id, title: alert.text, body: age, open: ['AlertsInbox'], urgent }).catch(noop);
}

/** Mounted for as long as someone is signed in, also while the app is locked. */
export const AlertsBackground = (): ReactElement => {
  const caller = useCaller();
  const { data, dataUpdatedAt } = useAlerts();
  const announced = useRef(new Set<string>());
  const resume = useEffectEvent(() => resumeSos(caller).catch(noop));

  useEffect(() => onServerEvent(({ type }) => void (REFRESHING_EVENTS.includes(type) && refreshAlerts())), []);

  useEffect(() => {
    void resume();
    return () => useSos.setState({ attempt: undefined });
  }, [caller.id]);

  useEffect(() => {
    // Emergencies come last, so that theirs is the banner that stays.
    for (const alert of sortBy(data, ({ kind }) => isEmergency(kind), 'at')) {
      if (!alert.recipients.some(({ userId, reached }) => userId === caller.id && !reached)) continue;
      if (!announced.current.has(alert.id)) announce(alert);
      announced.current.add(alert.id);
      // A lost receipt is posted again after the next poll.
      request('POST', `/alerts/${alert.id}/receipt`).catch(noop);
    }
  }, [data, dataUpdatedAt, caller.id]);

  return <SosProgress />;
};
