export const exercises = {
  minutes: '{{minutes}} min',
  length: 'How long do you have?',
  start: 'Start · {{minutes}} min',
  pause: 'Pause',
  resume: 'Resume',
  previousStep: 'Previous step',
  nextStep: 'Next step',
  repeat: 'Again',
  remainingTime: '{{time}} left',
  pausedTime: 'Paused · {{time}} left',
  offer: {
    title: 'That sounds hard',
    message: 'Your check-in is saved. If you have {{minutes}} minutes, this might take the edge off.',
  },
  intensity: {
    before: 'How strong is the urge?',
    after: 'How strong is it now?',
    scale: '1 is barely there, 10 is overwhelming.',
    decreased: 'From {{before}} down to {{after}}. It eased while you watched.',
    unchanged: 'Still at {{after}}. Some waves are longer. Go again, or reach out to someone.',
    increased:
      "From {{before}} up to {{after}}. That happens, and it's a good moment to reach out to someone.",
  },
  catalog: {
    breathing: {
      title: 'Paced breathing',
      purpose: 'Ease stress',
      introduction:
        'A longer breath out tells your body it can slow down. Breathe in for 4 and out for 6. Your phone taps at each turn, so you can close your eyes.',
      safetyNote: 'If you feel dizzy, stop, breathe normally and check your glucose.',
      endingTitle: 'You made some room',
      ending: 'Let your breath find its own pace again. Even three slow breaths can help, wherever you are.',
    },
    grounding: {
      title: 'Grounding',
      purpose: 'Calm anxiety',
      introduction:
        "Worry runs ahead. Your senses stay right here. Go through all five, one at a time, and move on whenever you're ready.",
      safetyNote: "A low can feel like anxiety. If you're shaky or sweaty, check your glucose first.",
      endingTitle: "You're here, now",
      ending: 'Take one more look around. If the worry comes back, your five senses will still be with you.',
    },
    urgeSurfing: {
      title: 'Urge surfing',
      purpose: 'Ride out a hard moment',
      introduction:
        'An urge builds, peaks and fades like a wave. You can watch it pass without acting on it.',
      safetyNote: 'Sudden hunger can be a low. Check first, and never wait out a low.',
      endingTitle: 'You stayed with it',
      ending: 'You put time between feeling and doing.',
    },
    recharge: {
      title: 'A kind break',
      purpose: 'Recharge from burnout',
      introduction:
        "Diabetes gives no days off, and being tired of it makes sense. For a few minutes there's nothing to count or fix.",
      safetyNote: 'If most days feel this heavy, tell your care team. Burnout is common, and they can help.',
      endingTitle: 'That was care, too',
      ending: 'You are more than your numbers. Take that kinder voice into the rest of your day.',
    },
    muscleRelaxation: {
      title: 'Muscle relaxation',
      purpose: 'Relax your body',
      introduction:
        'Gently tighten one group of muscles, then let it go and feel the difference. A firm tap means tighten, and a light one means let go.',
      safetyNote: "Use half your strength and keep breathing. Skip any area that's sore or injured.",
      endingTitle: 'A little looser',
      ending: "Stay as long as you like. When you're ready, move your fingers and toes and get up slowly.",
    },
  },
  steps: {
    inhale: {
      title: 'Breathe in',
      instruction: 'Through your nose, down into your belly.',
    },
    exhale: {
      title: 'Breathe out',
      instruction: 'Long and slow. Let your shoulders drop.',
    },
    sight: {
      title: 'See 5 things',
      instruction:
        'Look around slowly and name each one. Notice its color, its edges and how the light falls on it.',
    },
    touch: {
      title: 'Feel 4 things',
      instruction: 'Your sleeve, your seat, the air on your face. Is each one warm or cool, rough or smooth?',
    },
    hearing: {
      title: 'Hear 3 sounds',
      instruction: 'Start with the nearest, then listen for the one farthest away.',
    },
    smell: {
      title: 'Find 2 scents',
      instruction:
        'Soap on your hands, or the air in the room. If there are none, remember two that you love.',
    },
    taste: {
      title: 'Notice 1 taste',
      instruction: 'Whatever is there right now, or a slow sip of water.',
    },
    nameUrge: {
      title: 'Name the urge',
      instruction:
        'Say to yourself, "I notice an urge to…" Having it is not a failure, and it\'s not an order.',
    },
    locateUrge: {
      title: 'Find it in your body',
      instruction: 'Your chest, jaw, stomach or hands? Notice whether it feels tight, hot or restless.',
    },
    breatheWithUrge: {
      title: 'Let it rise',
      instruction:
        'Breathe toward that spot. If the feeling grows, give it room. Your breath keeps you afloat.',
    },
    observePeak: {
      title: 'Ride the crest',
      instruction:
        'This may be the strongest part. You only need to stay for this breath, and then the next.',
    },
    observeChange: {
      title: 'Watch it change',
      instruction: 'Go back to that spot. Has the feeling moved, softened or changed shape?',
    },
    chooseAction: {
      title: 'Come to shore',
      instruction: 'What do you really need right now? Choose one small, kind thing to do next.',
    },
    startBreak: {
      title: 'Set it all down',
      instruction: 'Picture the counting and planning as a bag on your back. Put it on the floor beside you.',
    },
    acknowledgeEffort: {
      title: 'It is a lot',
      instruction:
        'You make decisions all day that nobody sees. Tell yourself, "This is hard, and I\'m allowed to be tired."',
    },
    rememberOthers: {
      title: 'You have company',
      instruction:
        "Right now, someone else is sighing at a number they didn't expect. They would understand you.",
    },
    speakKindly: {
      title: 'Be your own friend',
      instruction:
        'Rest a hand on your chest. What would you tell a friend who had your week? Say it to yourself.',
    },
    recallAchievement: {
      title: 'Give yourself credit',
      instruction:
        'Think of one thing you did for yourself today. It counts, whatever the reading said afterward.',
    },
    planRest: {
      title: 'One thing for you',
      instruction:
        'Choose something small for later that has nothing to do with diabetes. A song, a call, some fresh air.',
    },
    getComfortable: {
      title: 'Get comfortable',
      instruction: 'Sit or lie down, and let whatever is under you take your weight.',
    },
    hands: {
      title: 'Make two fists',
      instruction: 'Curl your fingers in, and hold.',
    },
    arms: {
      title: 'Tighten your arms',
      instruction: 'Bend your elbows, draw them in, and hold.',
    },
    shoulders: {
      title: 'Lift your shoulders',
      instruction: 'Raise them toward your ears, and hold.',
    },
    face: {
      title: 'Scrunch your face',
      instruction: 'Wrinkle your nose, press your lips together, and hold.',
    },
    stomach: {
      title: 'Firm your stomach',
      instruction: 'Draw it in gently, and keep breathing.',
    },
    legs: {
      title: 'Tighten your legs',
      instruction: 'Squeeze your thighs, pull your toes toward you, and hold.',
    },
    release: {
      title: 'And let go',
      instruction: 'Breathe out and let the muscles go soft. Notice how different that feels.',
    },
    restBody: {
      title: 'Rest',
      instruction: "Let your whole body be heavy and still. There's nothing left to do.",
    },
  },
};
