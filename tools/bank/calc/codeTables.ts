import path from 'node:path';
import { z } from 'zod';
import type { Faults } from '../fault';
import { conform, readYaml } from '../source/readYaml';
import type { Functions } from './functions';
import { parseGiven } from './given';
import { type Amount, math, type Quantity } from './math';

const tableSchema = z
  .strictObject({
    source: z.string(),
    keyUnit: z.string().default(''),
    unit: z.string().default(''),
    columns: z.array(z.string()).default(['']),
    rows: z.array(z.array(z.string())),
  })
  .refine(
    ({ columns, rows }) => rows.every(row => row.length === columns.length + 1),
    'give each row a key and one cell a column',
  );

type Table = z.infer<typeof tableSchema>;
interface Row {
  key: Amount;
  cell: Amount;
}

const NOT_LISTED = '-';
const COOLEST_LISTED = '21 °C';

function findRow(
  table: Table,
  column: string | number,
  fits: (row: Row) => boolean,
): Row {
  const index = table.columns.indexOf(String(column)) + 1;
  if (index === 0)
    throw new Error(`The table's columns are ${table.columns.join(', ')}`);
  const read = (text: string, unit: string) =>
    parseGiven(`${text} ${unit}`.trim()).amount;
  const row = table.rows
    .filter(cells => cells[index] !== NOT_LISTED)
    .map(cells => ({
      key: read(cells[0], table.keyUnit),
      cell: read(cells[index], table.unit),
    }))
    .find(fits);
  if (!row) throw new Error(`No row fits in the table from ${table.source}`);
  return row;
}

const same = (a: Amount, b: Amount): boolean =>
  typeof a === 'string'
    ? a === b
    : Boolean(math.equal(a as Quantity, b as Quantity));
const atLeast = (a: Amount, b: Amount): boolean =>
  Boolean(math.largerEq(a as Quantity, b as Quantity));

/** Look-ups in `content/code-tables.yaml`, as functions for formulas. */
export function readCodeTables(contentDir: string, faults: Faults): Functions {
  const yaml = readYaml(path.join(contentDir, 'code-tables.yaml'), faults);
  const tables =
    yaml &&
    conform(z.record(z.string(), tableSchema), yaml.data, yaml.at, faults);
  if (!tables) return {};

  const listed =
    (name: string) =>
    (key: Amount, column = '') =>
      findRow(tables[name], column, row => same(row.key, key)).cell;
  const upTo =
    (name: string) =>
    (key: Amount, column = '') =>
      findRow(tables[name], column, row => atLeast(row.key, key)).cell;
  const smallestFor =
    (name: string) =>
    (need: Amount, column = '') =>
      findRow(tables[name], column, row => atLeast(row.cell, need)).key;

  return {
    ampacity: listed('copperAmpacity'),
    conductor: smallestFor('copperAmpacity'),
    ambientFactor: (ambient: Amount, column: string) => {
      if (!atLeast(ambient, parseGiven(COOLEST_LISTED).amount))
        throw new Error(`The table starts at ${COOLEST_LISTED}`);
      return upTo('ambientCorrection')(ambient, column);
    },
    bundleFactor: upTo('bundlingAdjustment'),
    wireArea: listed('insulatedWireArea'),
    conduitArea: listed('racewayAreaAt40Percent'),
    conduit: smallestFor('racewayAreaAt40Percent'),
    motorCurrent: listed('motorFullLoadCurrent'),
    lightingLoad: listed('generalLightingLoad'),
    equipmentGround: upTo('equipmentGround'),
    electrodeConductor: upTo('electrodeConductor'),
    rangeDemand: listed('rangeDemand'),
    dryerDemand: upTo('dryerDemand'),
    breaker: upTo('standardRatings'),
    breakerBelow: (limit: Amount) => {
      const { rows, ...table } = tables.standardRatings;
      return findRow({ ...table, rows: [...rows].reverse() }, '', row =>
        atLeast(limit, row.key),
      ).cell;
    },
  };
}
