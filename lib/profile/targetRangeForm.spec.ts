import {
  changeFormUnit,
  createTargetRangeForm,
  parseRangeBound,
  readTargetRangeForm,
} from './targetRangeForm';

const form = createTargetRangeForm('mgdl', { rangeLow: 100, rangeHigh: 170 });

it('changes no stored bound when the unit changes', () => {
  expect(readTargetRangeForm(changeFormUnit(form, 'mmoll'))).toEqual({
    unit: 'mmoll',
    rangeLow: 100,
    rangeHigh: 170,
  });
});

it('reads a bound that was typed before its unit was selected', () => {
  const typedForm = { ...form, rangeLow: parseRangeBound('4,0', 'mgdl') };

  expect(readTargetRangeForm(changeFormUnit(typedForm, 'mmoll'))?.rangeLow).toBe(72);
});

it.each(['53', '170', '', 'abc'])('refuses a rangeLow of "%s"', (text) => {
  expect(readTargetRangeForm({ ...form, rangeLow: parseRangeBound(text, 'mgdl') })).toBeNull();
});
