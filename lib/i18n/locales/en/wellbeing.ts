export const wellbeing = {
  title: 'Wellbeing',
  description: 'Your mood, calming exercises and a place to talk',
  exercisesSection: 'Take a moment',
  homeLinks: {
    wellbeingSubtitle: 'Breathe, unwind or talk',
    community: 'Community',
    communitySubtitle: 'People who get it',
  },
};
