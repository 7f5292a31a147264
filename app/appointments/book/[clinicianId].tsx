import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { BookingConfirmation } from '@/components/appointments/BookingConfirmation';
import { BookingForm } from '@/components/appointments/BookingForm';
import type { Appointment } from '@/lib/api/generated';

export default function BookingRoute(): ReactNode {
  const { clinicianId } = useLocalSearchParams<{ clinicianId: string }>();
  const [appointment, setAppointment] = useState<Appointment | null>(null);
  return appointment ? (
    <BookingConfirmation appointment={appointment} />
  ) : (
    <BookingForm clinicianId={clinicianId} onBooked={setAppointment} />
  );
}
