import { HOUR_MS } from '@/domain/calendar';
import type { NotificationService, NotificationTrigger } from '@/lib/notifications/notificationService';

/** Android can deliver an inexact alarm this late. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

function isAwaitingDelivery({ repeatFrequency, timestampMs }: NotificationTrigger, nowMs: number): boolean {
  return repeatFrequency === 'none' && timestampMs <= nowMs && timestampMs > nowMs - MAX_DELIVERY_DELAY_MS;
}

/** Applies the difference between the pending triggers and `plannedTriggers`. */
export async function reconcileTriggers(
  notifications: NotificationService,
  plannedTriggers: NotificationTrigger[],
  { nowMs, shouldRecreateAll }: { nowMs: number; shouldRecreateAll: boolean },
): Promise<void> {
  const pendingTriggers = await notifications.listTriggers();

  const plannedIds = new Set(plannedTriggers.map(({ notification }) => notification.id));
  const obsoleteTriggers = pendingTriggers.filter(
    (trigger) => !plannedIds.has(trigger.notification.id) && !isAwaitingDelivery(trigger, nowMs),
  );
  await Promise.all(obsoleteTriggers.map(({ notification }) => notifications.cancelTrigger(notification.id)));

  const serializedTriggers = new Set(pendingTriggers.map((trigger) => JSON.stringify(trigger)));
  await notifications.createTriggers(
    plannedTriggers.filter(
      (trigger) => shouldRecreateAll || !serializedTriggers.has(JSON.stringify(trigger)),
    ),
  );
}
