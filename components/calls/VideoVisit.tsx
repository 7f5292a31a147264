import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isClosedStatus } from '@/domain/appointments';
import { SECOND_MS } from '@/domain/calendar';
import type { Appointment } from '@/lib/api/generated';
import { getJoinStatus } from '@/lib/appointments/joinStatus';
import type { JoinSettings } from '@/lib/calls/callSnapshot';
import { useCall } from '@/lib/calls/useCall';
import { useFormatter } from '@/lib/format/useFormatter';
import { useNow } from '@/lib/format/useNow';
import { ActiveCall } from './ActiveCall';
import { CallExitNotice } from './CallExitNotice';
import { CallNotice } from './CallNotice';
import { CameraCheck } from './CameraCheck';

interface VideoVisitProps {
  appointment: Appointment;
}

function JoinStep({
  appointment,
  onJoin,
}: VideoVisitProps & { onJoin: (settings: JoinSettings) => void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow(SECOND_MS);
  const { status, start } = appointment;

  switch (getJoinStatus(appointment, nowMs)) {
    case 'open':
      return <CameraCheck appointment={appointment} onJoin={onJoin} />;
    case 'closed':
      return (
        <CallExitNotice
          appointment={appointment}
          exit={{ reason: isClosedStatus(status) ? status : 'missed' }}
        />
      );
    case 'early': {
      const time = formatter.formatDateTime(start, nowMs);
      return (
        <CallNotice
          icon="time-outline"
          tone="primary"
          title={t('calls.earlyTitle')}
          message={t('calls.earlyMessage', { time })}
        />
      );
    }
  }
}

function CallStep({
  appointment,
  settings,
  onRejoin,
}: VideoVisitProps & { settings: JoinSettings; onRejoin: () => void }): ReactNode {
  const call = useCall(appointment.callId, settings);
  const { exit } = call.snapshot;
  return exit ? (
    <CallExitNotice appointment={appointment} exit={exit} onRejoin={onRejoin} />
  ) : (
    <ActiveCall {...call} appointment={appointment} />
  );
}

export function VideoVisit({ appointment }: VideoVisitProps): ReactNode {
  const [settings, setSettings] = useState<JoinSettings | null>(null);
  return settings ? (
    <CallStep appointment={appointment} settings={settings} onRejoin={() => setSettings(null)} />
  ) : (
    <JoinStep appointment={appointment} onJoin={setSettings} />
  );
}
