export const wellbeing = {
  title: 'Bienestar',
  description: 'Tu ánimo, ejercicios de calma y un espacio para hablar',
  exercisesSection: 'Tómate un momento',
  homeLinks: {
    wellbeingSubtitle: 'Respira, relájate o habla',
    community: 'Comunidad',
    communitySubtitle: 'Gente que te entiende',
  },
};
