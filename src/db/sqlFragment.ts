import type { SqlValue } from '@/device/SqliteConnection';

/** Part of a statement, with the values of its `?` parameters. */
export interface SqlFragment {
  text: string;
  parameters: SqlValue[];
}

/** A template tag that inlines fragments and turns every other value into a parameter. */
export function buildSql(strings: TemplateStringsArray, ...values: (SqlFragment | SqlValue)[]): SqlFragment {
  const fragments = values.map((value) =>
    value !== null && typeof value === 'object' ? value : { text: '?', parameters: [value] },
  );
  return {
    text: strings.map((text, index) => text + (fragments[index]?.text ?? '')).join(''),
    parameters: fragments.flatMap((fragment) => fragment.parameters),
  };
}

/** Joins at least one expression with `operator`, and parenthesizes the operands and the result. */
export function joinSql(operator: 'AND' | 'OR' | '+', operands: SqlFragment[]): SqlFragment {
  return {
    text: `(${operands.map((operand) => `(${operand.text})`).join(` ${operator} `)})`,
    parameters: operands.flatMap((operand) => operand.parameters),
  };
}

/** The right side of `IN`. It has one parameter however long `values` is. */
export function buildSqlList(values: SqlValue[]): SqlFragment {
  return buildSql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** The operand of `LIMIT` or `OFFSET`. With a bare parameter there, SQLite prepares the statement again on every run. */
export function buildRowCount(rowCount: number): SqlFragment {
  return buildSql`CAST(${rowCount} AS INTEGER)`;
}
