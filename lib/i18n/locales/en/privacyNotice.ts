export const privacyNotice = {
  title: 'Privacy notice',
  description: "What's stored and who sees it",
  heading: 'Your data is yours',
  introduction:
    'Evenday has no ads and no trackers. Health data is shared only with the people a patient chooses.',
  topics: {
    server: {
      title: 'What Evenday stores',
      message:
        "Your e-mail address, profile and device names, and what you add: entries, moods, reminders, messages, visits and posts. They stay on Evenday's server until you delete them or your account.",
    },
    phone: {
      title: 'On your phone',
      message:
        "A patient's phone keeps the logbook so that it works offline, and signing out clears it. A care team member's phone keeps no readings. Evenday never sees your face or fingerprint data.",
    },
    careTeam: {
      title: 'What a care team sees',
      message:
        'Report access starts off, and the patient can turn it on or off for each member at any time. It covers entries and their notes, the report, the care plan and mood counts. Mood notes, mood tags and the support chat are never shared with them.',
    },
    messages: {
      title: 'Messages and video visits',
      message:
        "A conversation is shown only to the two people in it. Video visits are encrypted, and Evenday doesn't record them. E-mails never include readings or message text.",
    },
    ai: {
      title: 'Voice and AI',
      message:
        'Evenday asks before it first sends a recording or a chat message to an AI service, and you can withdraw that in Settings. Evenday keeps no recordings, and only the last 30 chat messages.',
    },
    community: {
      title: 'In the community',
      message:
        'Every member can read what you post. Patients appear under an alias, and nothing from a logbook is ever added to a post.',
    },
    choices: {
      title: 'Your choices',
      message:
        'In Settings you can correct your profile, export your data or delete your account. Deletion is immediate, though backups can hold a copy for up to 30 days.',
    },
  },
  operator:
    'The organization that runs the server at {{host}} is responsible for your data, and its administrators can access it. Contact them with any privacy question.',
};
