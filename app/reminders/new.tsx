import type { ReactNode } from 'react';
import { ReminderForm } from '@/components/reminders/ReminderForm';

export default function NewReminderRoute(): ReactNode {
  return <ReminderForm />;
}
