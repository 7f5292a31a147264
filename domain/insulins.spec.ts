import { INSULINS } from './insulinList';
import { identifyInsulin, searchInsulins } from './insulins';

describe('INSULINS', () => {
  it.each([
    { rxcui: '261551', name: 'Insulin glargine', brandName: 'Lantus' },
    { rxcui: '274783', name: 'Insulin glargine', brandName: null },
  ])('holds $rxcui with the brand $brandName', (insulin) => {
    expect(INSULINS).toContainEqual(expect.objectContaining(insulin));
  });

  it('holds each rxcui once', () => {
    expect(new Set(INSULINS.map((insulin) => insulin.rxcui)).size).toBe(INSULINS.length);
  });
});

describe('searchInsulins', () => {
  it.each([
    ['a brand prefix in any case', ' LAN', 'Lantus'],
    ['an alias', 'novorapid', 'NovoLog'],
    ['words in any order', 'glargine toujeo', 'Toujeo'],
  ])('matches %s', (_title, query, expectedBrandName) => {
    expect(searchInsulins(query)).toMatchObject([{ brandName: expectedBrandName }]);
  });

  it('lists a prefix match before other matches', () => {
    expect(searchInsulins('hum')[0]?.brandName).toBe('Humalog');
  });

  it('returns the whole list for an empty query', () => {
    expect(searchInsulins('')).toEqual(INSULINS);
  });

  it('treats pattern characters as text', () => {
    expect(searchInsulins('.*')).toEqual([]);
  });
});

describe('identifyInsulin', () => {
  it('prefers the rxcui to the name', () => {
    expect(identifyInsulin('Humalog', '261551')).toEqual({ rxcui: '261551', insulinActionClass: 'long' });
  });

  it.each([
    [' humalog ', '135805', 'rapid'],
    ['NovoRapid', '284810', 'rapid'],
    ['Insulin glargine', '274783', 'long'],
    ['Humalog Mix25', '752388', 'premixed'],
  ])('identifies "%s" by name', (insulinName, rxcui, insulinActionClass) => {
    expect(identifyInsulin(insulinName, null)).toEqual({ rxcui, insulinActionClass });
  });

  it.each(['My blue pen', 'Huma', '', null])('gives %p the action class unknown', (insulinName) => {
    expect(identifyInsulin(insulinName, null)).toEqual({ rxcui: null, insulinActionClass: 'unknown' });
  });

  it('keeps an rxcui that is not in the list', () => {
    expect(identifyInsulin(null, '999')).toEqual({ rxcui: '999', insulinActionClass: 'unknown' });
  });
});
