export const INSULIN_NAME = [
  'humalog/novolog/novorapid/fiasp/lyumjev/apidra/admelog/lispro/aspart',
  'lantus/levemir/tresiba/toujeo/basaglar/semglee/glargin*/degludec/humulin/novolin/nph',
].join('/');
