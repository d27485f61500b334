import { getTableColumns } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { useServer } from '../support/server';
import { rulesOf, schemaOf } from './inspection';

const server = useServer();
let schema, rules, foreignKeys, leadingIndexColumns;

beforeAll(async () => {
  schema = await schemaOf(server);
  rules = rulesOf(server);
  foreignKeys = await server.query(`
    select conrelid::regclass::text as child, confrelid::regclass::text as parent, attname::text as "column",
      confdeltype = 'c' as cascades
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1] where contype = 'f'`);
  const indexed = await server.query(`
    select indrelid::regclass::text || '.' || attname as "column"
    from pg_index join pg_attribute on attrelid = indrelid and attnum = indkey[0]
    where indpred is null or pg_get_expr(indpred, indrelid) = '(' || attname || ' IS NOT NULL)'`);
  leadingIndexColumns = indexed.map(({ column }) => column);
});

const ofKind = (...kinds) => rules.filter(({ kind }) => kinds.includes(kind));
const ruleFor = (table) => rules.find(({ name }) => name === table);
const loses = (table) => ['cascade', 'delete'].includes(ruleFor(table)?.kind);
const columnName = (rule, key) => getTableColumns(rule.table)[key]?.name;

describe('erasure rules, against the real schema', () => {
  it('give every table exactly one rule', () => {
    expect(rules.map(({ name }) => name).sort()).toEqual(Object.keys(schema).sort());
  });

  it('name every column of a table whose rows stay', () => {
    for (const rule of ofKind('anonymise', 'impersonal')) {
      const named = rule.kind === 'anonymise' ? Object.keys(rule.columns) : rule.columns;
      expect
        .soft(named.map((key) => columnName(rule, key)).sort(), rule.name)
        .toEqual(schema[rule.name].map(({ name }) => name).sort());
    }
  });

  it('clear the owner of a row that stays, and only columns that can be null', () => {
    for (const rule of ofKind('anonymise')) {
      const cleared = Object.keys(rule.columns)
        .filter((key) => rule.columns[key] === 'clear')
        .map((key) => columnName(rule, key));
      expect.soft(cleared, rule.name).toContain(rule.owner.name);
      expect
        .soft(schema[rule.name].filter(({ name, nullable }) => cleared.includes(name) && !nullable))
        .toEqual([]);
    }
  });

  it('rely on a cascade only where there is one', () => {
    const reached = new Set(ofKind('delete').map(({ name }) => name));
    for (const parent of reached) {
      for (const key of foreignKeys) if (key.parent === parent && key.cascades) reached.add(key.child);
    }
    expect(
      ofKind('cascade')
        .map(({ name }) => name)
        .filter((name) => !reached.has(name)),
    ).toEqual([]);
  });

  it('call no table impersonal that points to a donor, or to a row of theirs', () => {
    const personal = rules.filter(({ kind }) => kind !== 'impersonal').map(({ name }) => name);
    const pointing = ofKind('impersonal').filter(
      ({ name }) =>
        schema[name].some((column) => /^(user|donor|donation|parcel|session)_id$/.test(column.name)) ||
        foreignKeys.some(({ child, parent }) => child === name && personal.includes(parent)),
    );
    expect(pointing.map(({ name }) => name)).toEqual([]);
  });

  it('find the rows to erase through an index', () => {
    const needed = [
      ...ofKind('delete', 'anonymise').map(({ name, owner }) => `${name}.${owner.name}`),
      ...foreignKeys.filter(({ parent }) => loses(parent)).map(({ child, column }) => `${child}.${column}`),
    ];
    expect(needed.filter((column) => !leadingIndexColumns.includes(column))).toEqual([]);
  });
});
