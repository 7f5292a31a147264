export const notifications = {
  sectionTitle: 'Alerts',
  title: 'Notifications',
  subtitle: 'Reminders, visits and messages',
  allowed: 'On',
  denied: 'Off',
  channels: {
    reminders: 'Reminders',
    visits: 'Visits',
    messages: 'Messages',
  },
  actions: {
    log: 'Log now',
    snooze: 'Snooze',
  },
  restrictions: {
    permission: {
      message: "Notifications are off, so reminders can't reach you.",
      action: 'Open Settings',
    },
    reminderChannel: {
      message: "Reminders are muted in your phone's settings.",
      action: 'Unmute',
    },
    exactAlarms: {
      message: 'Reminders may be late until you allow Evenday to set alarms.',
      action: 'Allow alarms',
    },
    battery: {
      message: 'Battery saving can hold reminders back. Turn it off for Evenday.',
      action: 'Battery settings',
    },
  },
  reminderBodies: {
    glucose_check: "Log your reading when you're ready.",
    insulin: "Log it once you've taken it.",
    meal: 'Log your carbs when you eat.',
    activity: "Log it when you're done.",
    appointment: 'Tap to see your visits.',
    medication: "Log it once you've taken it.",
    a1c: 'Log the result when you have it.',
    custom: "It's the time you chose.",
  },
  visit: {
    dayBefore: {
      title: 'Video visit tomorrow',
      body: 'It starts at {{time}}. Tap for the details.',
    },
    soon: {
      title: 'Video visit in 15 minutes',
      body: 'It starts at {{time}}. Tap to get ready.',
    },
  },
  push: {
    message: {
      title: 'You have a new message',
      body: 'Tap to read it.',
    },
    care_invitation: {
      title: 'A patient invited you',
      body: 'Tap to answer.',
    },
    appointment_booked: {
      title: 'A visit was booked',
      body: 'Tap for the details.',
    },
    appointment_cancelled: {
      title: 'A visit was cancelled',
      body: 'Tap for the details.',
    },
    community_reply: {
      title: 'Someone replied to your post',
      body: 'Tap to read the reply.',
    },
    community_hidden: {
      title: 'Something you posted was hidden',
      body: 'Tap for the details.',
    },
  },
};
