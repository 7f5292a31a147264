import type { InsulinActionClass } from './entries';

export interface Insulin {
  name: string;
  brandName: string | null;
  rxcui: string;
  actionClass: InsulinActionClass;
  /** Additional search terms, such as the product's name in other countries. */
  aliases: string[];
}

/** Names and rxcui values are from RxNorm, US National Library of Medicine. */
// prettier-ignore
export const INSULINS: readonly Insulin[] = [
  { name: 'Insulin glargine', brandName: null, rxcui: '274783', actionClass: 'long', aliases: [] },
  { name: 'Insulin lispro', brandName: null, rxcui: '86009', actionClass: 'rapid', aliases: ['Liprolog', 'Insulin lispro Sanofi'] },
  { name: 'Insulin aspart', brandName: null, rxcui: '51428', actionClass: 'rapid', aliases: ['Insulin aspart Sanofi'] },
  { name: 'Insulin glulisine', brandName: null, rxcui: '400008', actionClass: 'rapid', aliases: [] },
  { name: 'Insulin detemir', brandName: null, rxcui: '139825', actionClass: 'long', aliases: [] },
  { name: 'Insulin degludec', brandName: null, rxcui: '1670007', actionClass: 'long', aliases: [] },
  { name: 'Insulin icodec', brandName: null, rxcui: '2740394', actionClass: 'long', aliases: [] },
  { name: 'Regular human insulin', brandName: null, rxcui: '253182', actionClass: 'short', aliases: ['Actrapid'] },
  { name: 'Insulin isophane (NPH)', brandName: null, rxcui: '1605101', actionClass: 'intermediate', aliases: ['Insulatard', 'Protaphane'] },
  { name: 'Insulin isophane / regular mix', brandName: null, rxcui: '1008501', actionClass: 'premixed', aliases: ['Mixtard', 'Actraphane'] },
  { name: 'Insulin lispro protamine / lispro mix', brandName: null, rxcui: '816726', actionClass: 'premixed', aliases: [] },
  { name: 'Insulin aspart protamine / aspart mix', brandName: null, rxcui: '1007184', actionClass: 'premixed', aliases: ['NovoMix'] },
  { name: 'Insulin glargine', brandName: 'Lantus', rxcui: '261551', actionClass: 'long', aliases: [] },
  { name: 'Insulin glargine', brandName: 'Basaglar', rxcui: '1736859', actionClass: 'long', aliases: ['Abasaglar'] },
  { name: 'Insulin glargine', brandName: 'Toujeo', rxcui: '1604540', actionClass: 'long', aliases: [] },
  { name: 'Insulin glargine', brandName: 'Semglee', rxcui: '2377130', actionClass: 'long', aliases: [] },
  { name: 'Insulin glargine', brandName: 'Rezvoglar', rxcui: '2589010', actionClass: 'long', aliases: [] },
  { name: 'Insulin lispro', brandName: 'Humalog', rxcui: '135805', actionClass: 'rapid', aliases: [] },
  { name: 'Insulin lispro', brandName: 'Admelog', rxcui: '1992165', actionClass: 'rapid', aliases: [] },
  { name: 'Insulin lispro', brandName: 'Lyumjev', rxcui: '2380232', actionClass: 'rapid', aliases: ['Liumjev'] },
  { name: 'Insulin aspart', brandName: 'NovoLog', rxcui: '284810', actionClass: 'rapid', aliases: ['NovoRapid'] },
  { name: 'Insulin aspart', brandName: 'Fiasp', rxcui: '1986350', actionClass: 'rapid', aliases: [] },
  { name: 'Insulin aspart', brandName: 'Merilog', rxcui: '2705734', actionClass: 'rapid', aliases: [] },
  { name: 'Insulin aspart', brandName: 'Kirsty', rxcui: '2720524', actionClass: 'rapid', aliases: ['Kixelle'] },
  { name: 'Insulin glulisine', brandName: 'Apidra', rxcui: '607583', actionClass: 'rapid', aliases: [] },
  { name: 'Insulin detemir', brandName: 'Levemir', rxcui: '400560', actionClass: 'long', aliases: [] },
  { name: 'Insulin degludec', brandName: 'Tresiba', rxcui: '1670012', actionClass: 'long', aliases: [] },
  { name: 'Insulin icodec', brandName: 'Awiqli', rxcui: '2740403', actionClass: 'long', aliases: [] },
  { name: 'Regular human insulin', brandName: 'Humulin R', rxcui: '92881', actionClass: 'short', aliases: [] },
  { name: 'Insulin isophane (NPH)', brandName: 'Humulin N', rxcui: '92880', actionClass: 'intermediate', aliases: [] },
  { name: 'Regular human insulin', brandName: 'Novolin R', rxcui: '93560', actionClass: 'short', aliases: [] },
  { name: 'Insulin isophane (NPH)', brandName: 'Novolin N', rxcui: '93558', actionClass: 'intermediate', aliases: [] },
  { name: 'Regular human insulin', brandName: 'Afrezza', rxcui: '1543203', actionClass: 'rapid', aliases: [] },
  { name: 'Insulin degludec / aspart mix', brandName: 'Ryzodeg', rxcui: '1994312', actionClass: 'premixed', aliases: [] },
  { name: 'Insulin lispro protamine / lispro mix', brandName: 'Humalog Mix', rxcui: '261542', actionClass: 'premixed', aliases: [] },
  { name: 'Insulin aspart protamine / aspart mix', brandName: 'NovoLog Mix', rxcui: '1372741', actionClass: 'premixed', aliases: [] },
  { name: 'Insulin lispro protamine / lispro mix', brandName: 'Humalog Mix 75/25', rxcui: '752388', actionClass: 'premixed', aliases: ['Humalog Mix25'] },
  { name: 'Insulin lispro protamine / lispro mix', brandName: 'Humalog Mix 50/50', rxcui: '731281', actionClass: 'premixed', aliases: ['Humalog Mix50'] },
  { name: 'Insulin aspart protamine / aspart mix', brandName: 'NovoLog Mix 70/30', rxcui: '977842', actionClass: 'premixed', aliases: ['NovoMix 30'] },
  { name: 'Insulin isophane / regular mix', brandName: 'Humulin 70/30', rxcui: '106892', actionClass: 'premixed', aliases: ['Humulin M3'] },
  { name: 'Insulin isophane / regular mix', brandName: 'Novolin 70/30', rxcui: '213442', actionClass: 'premixed', aliases: ['Mixtard 30'] },
];
