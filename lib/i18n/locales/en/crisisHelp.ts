export const crisisHelp = {
  open: 'Get crisis help now',
  crisis: {
    title: "You don't have to face this alone",
    message:
      "If you're thinking about hurting yourself, or it all feels like too much, talk to someone now. Help is there day and night.",
  },
  urgent_medical: {
    title: 'This may need urgent care',
    message:
      "Don't wait for a reply here. Call for emergency help now, follow your care plan, and ask someone nearby to stay with you.",
  },
  call: 'Call {{phoneNumber}}',
  text: 'Text {{phoneNumber}}',
  callEmergency: 'Emergency: call {{phoneNumber}}',
  localEmergencyNumber: 'Call your local emergency number, or go to the nearest emergency room.',
  phoneUnavailable: "This device can't do that. Use a phone to reach {{phoneNumber}}.",
};
