import './notificationCards.css';
import type { LocalNotification, NotificationEvent } from '@/lib/notifications/notificationService';

const cardsById = new Map<string, HTMLElement>();
const container = document.body.appendChild(createElement('div', 'notifications'));

function createElement(tagName: string, className: string, ...children: (Node | string)[]): HTMLElement {
  const element = document.createElement(tagName);
  element.className = className;
  element.append(...children);
  return element;
}

export function removeCard(id: string): void {
  cardsById.get(id)?.remove();
  cardsById.delete(id);
}

export function removeAllCards(): void {
  for (const id of cardsById.keys()) removeCard(id);
}

/** Draws what the phone's system would: the notification, its actions and a way to dismiss it. */
export function showCard(
  { id, title, body, actions }: LocalNotification,
  onPress: (eventType: NotificationEvent['type']) => void,
): void {
  function createButton(
    className: string,
    eventType: NotificationEvent['type'] | null,
    ...children: (Node | string)[]
  ): HTMLElement {
    const button = createElement('button', className, ...children);
    button.addEventListener('click', () => {
      removeCard(id);
      if (eventType) onPress(eventType);
    });
    return button;
  }

  const dismissButton = createButton('dismiss', null, '×');
  dismissButton.ariaLabel = 'Dismiss notification';
  const card = createElement(
    'section',
    'notification',
    createButton(
      'content',
      'opened',
      createElement('small', 'source', 'Evenday'),
      createElement('strong', 'title', title),
      createElement('span', 'body', body),
    ),
    dismissButton,
    ...actions.map((action) =>
      createButton('action', action.id === 'snooze' ? 'snoozed' : 'opened', action.title),
    ),
  );
  card.role = 'status';
  card.ariaLabel = 'Notification';

  removeCard(id);
  cardsById.set(id, card);
  container.prepend(card);
}
