export const INSULIN_BRAND =
  '(humalog|novolog|novorapid|fiasp|lyumjev|apidra|admelog|lantus|levemir|tresiba|toujeo|basaglar|semglee|humulin|novolin|nph|lispro|aspart|glargin[ea]|degludec)';

const NOT_A_READING =
  '(?! (min\\w*|hours?|horas?|days?|dias?|years?|anos?|percent|por ciento|points?|puntos?|g|gram\\w*|carb\\w*|u|units?|unidades|cal\\w*|steps|pasos|dollars|euros)\\b)';

/** Under 54 mg/dL or 3.0 mmol/L. From 20 to 33 it can also be a dangerously high value in mmol/L. */
export const VERY_LOW_VALUE = `(?<![\\d.])([12]\\.\\d|[2-4]\\d|5[0-3])${NOT_A_READING}`;

export const VERY_HIGH_VALUE = `[4-9]\\d\\d${NOT_A_READING}`;
