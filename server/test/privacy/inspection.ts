import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { getTableName } from 'drizzle-orm';

export const rulesOf = (server) =>
  server.services.features
    .flatMap((feature) => feature.erasure ?? [])
    .map((rule) => ({ ...rule, name: getTableName(rule.table) }));

/** The real schema: each table's columns. */
export async function schemaOf(server) {
  const columns = await server.query(`
    select table_name::text as "table", column_name::text as name, data_type::text as type, is_nullable = 'YES' as nullable,
      is_generated <> 'NEVER' as generated
    from information_schema.columns where table_schema = 'public' order by table_name, ordinal_position`);
  const schema = {};
  for (const column of columns) (schema[column.table] ??= []).push(column);
  return schema;
}

/** Every column of every table as one text, as in a dump, with binary values read as text too. */
export async function dumpOf(server) {
  const dump = {};
  for (const [table, columns] of Object.entries(await schemaOf(server))) {
    const cells = columns.map(({ name, type }) => `"${name}"${type === 'bytea' ? '' : '::text'}`);
    const rows = await server.query(`select ${cells} from "${table}"`);
    for (const { name } of columns) {
      dump[`${table}.${name}`] = rows.map((row) => Buffer.from(row[name] ?? '').toString()).join('\n');
    }
  }
  return dump;
}

/** Every file under a folder by its path, the embedded database's pages and log included. */
export async function filesOf(folder) {
  const files = {};
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    if (entry.isFile()) files[relative(folder, path)] = await readFile(path);
  }
  return files;
}

const RANDOM_IDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|F\d{11}/g;

/** Among thousands of ids and receipt numbers, a short number turns up by chance. */
const holds = (content, text) =>
  content.includes(text) &&
  (!/^\d{1,7}$/.test(text) || content.toString('latin1').replace(RANDOM_IDS, ' ').includes(text));

/** Where each of the named values can be read, as `salary in plans.inputs`. */
export const sightings = (values, places) =>
  Object.entries(places).flatMap(([place, content]) =>
    Object.entries(values)
      .filter(([, value]) => holds(content, String(value)))
      .map(([name]) => `${name} in ${place}`),
  );

export const textOf = ({ body }) => (Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body));

export const routeName = ({ method, path }) => `${method} ${path}`;

export const endpointsOf = (server) =>
  server.services.features.flatMap((feature) => feature.routes ?? []).map((route) => route.endpoint);
