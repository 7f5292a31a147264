import { findCrisisLine } from './crisisLines';

describe('findCrisisLine', () => {
  it.each([
    ['US', '988'],
    ['CA', '988'],
    ['GB', '116 123'],
    ['IE', '116 123'],
    ['AU', '13 11 14'],
    ['ES', '024'],
    ['mx', '800 911 2000'],
  ])('returns the line for region %s', (regionCode, expectedPhoneNumber) => {
    expect(findCrisisLine(regionCode)?.phoneNumber).toBe(expectedPhoneNumber);
  });

  it.each(['FR', null])('returns null for region %s', (regionCode) => {
    expect(findCrisisLine(regionCode)).toBeNull();
  });
});
