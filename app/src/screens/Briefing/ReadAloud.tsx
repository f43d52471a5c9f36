import { useEffect, useState, type ReactElement } from 'react';
import { Button, toast } from '../../components';
import { speak, stopSpeaking } from '../../device/speech';
import { describeError, t } from '../../i18n';

export const ReadAloud = ({ text, tone }: { text: string; tone: 'primary' | 'secondary' }): ReactElement => {
  const [isReading, setReading] = useState(false);
  useEffect(() => stopSpeaking, []);

  // Not returned to the button, which would stay busy and could not be pressed to stop.
  const start = (): void => {
    setReading(true);
    speak(text)
      .catch((error) => toast(describeError(error), { tone: 'danger' }))
      .finally(() => setReading(false));
  };

  return isReading ? (
    <Button tone="secondary" icon="stop" label={t('briefing.stopReading')} onPress={stopSpeaking} />
  ) : (
    <Button tone={tone} icon="volume-high" label={t('briefing.readAloud')} onPress={start} />
  );
};
