import { containsDoseAdvice } from './doseAdvice';

describe('containsDoseAdvice', () => {
  it.each([
    'Take 4 units now.',
    'Try 2.5u before dinner.',
    'Two extra units should do it.',
    'You could try lowering your evening basal.',
    'Go up to 1000mg of metformin.',
    'Ponte tres unidades.',
    'Sube tu dosis esta noche.',
  ])('detects "%s"', (reply) => {
    expect(containsDoseAdvice(reply)).toBe(true);
  });

  it.each([
    'Seeing 280 mg/dL is frustrating.',
    'Breathe in for 4 and out for 6.',
    'Your care team can help with questions about your dose.',
  ])('accepts "%s"', (reply) => {
    expect(containsDoseAdvice(reply)).toBe(false);
  });
});
