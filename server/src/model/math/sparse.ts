import { range } from './numbers';

/** A sparse vector: position → value. */
export type Row = Map<number, number>;

/** A matrix in compressed rows: row `r` has the entries from `starts[r]` to `starts[r + 1]`. */
export interface Sparse {
  height: number;
  width: number;
  starts: Int32Array;
  columns: Int32Array;
  values: Float32Array;
}

export function buildSparse<T>(items: Iterable<T>, width: number, toRow: (item: T) => Row): Sparse {
  const starts = [0];
  const columns: number[] = [];
  const values: number[] = [];
  for (const item of items) {
    toRow(item).forEach((value, column) => {
      columns.push(column);
      values.push(value);
    });
    starts.push(columns.length);
  }
  return {
    height: starts.length - 1,
    width,
    starts: new Int32Array(starts),
    columns: new Int32Array(columns),
    values: new Float32Array(values),
  };
}

export const rowSize = ({ starts }: Sparse, row: number) => starts[row + 1] - starts[row];

export function rowOf({ starts, columns, values }: Sparse, row: number): Row {
  const entries: Row = new Map();
  for (let at = starts[row]; at < starts[row + 1]; at++) {
    entries.set(columns[at], values[at]);
  }
  return entries;
}

export function hasEntry({ starts, columns }: Sparse, row: number, column: number): boolean {
  return columns.subarray(starts[row], starts[row + 1]).includes(column);
}

export function toDense(row: Row, length: number): Float32Array {
  const values = new Float32Array(length);
  row.forEach((value, index) => (values[index] = value));
  return values;
}

export function mapRows(
  matrix: Sparse,
  change: (entries: Row) => Row,
  width = matrix.width,
): Sparse {
  return buildSparse(range(matrix.height), width, row => change(rowOf(matrix, row)));
}

export function transpose({ height, width, starts, columns, values }: Sparse): Sparse {
  const turned = {
    height: width,
    width: height,
    starts: new Int32Array(width + 1),
    columns: new Int32Array(columns.length),
    values: new Float32Array(values.length),
  };
  columns.forEach(column => turned.starts[column + 1]++);
  for (let column = 0; column < width; column++) {
    turned.starts[column + 1] += turned.starts[column];
  }
  const free = turned.starts.slice();
  for (let row = 0; row < height; row++) {
    for (let at = starts[row]; at < starts[row + 1]; at++) {
      const target = free[columns[at]]++;
      turned.columns[target] = row;
      turned.values[target] = values[at];
    }
  }
  return turned;
}

/** The weighted sum of some rows. */
export function sumRows({ starts, columns, values }: Sparse, rows: Row): Row {
  const sums: Row = new Map();
  for (const [row, weight] of rows) {
    for (let at = starts[row]; at < starts[row + 1]; at++) {
      addTo(sums, columns[at], weight * values[at]);
    }
  }
  return sums;
}

export function addTo<Key>(sums: Map<Key, number>, key: Key, amount: number): void {
  sums.set(key, (sums.get(key) ?? 0) + amount);
}

/** Changes each value, and drops those that become zero. */
export function mapRow(row: Row, change: (value: number, position: number) => number): Row {
  const changed: Row = new Map();
  row.forEach((value, position) => {
    const result = change(value, position);
    if (result !== 0) {
      changed.set(position, result);
    }
  });
  return changed;
}

export function unitRow(row: Row): Row {
  const length = Math.hypot(...row.values()) || 1;
  return mapRow(row, value => value / length);
}

/** The entries that lie furthest from zero, strongest first. */
export function strongest(entries: Iterable<[number, number]>, count: number): Row {
  const sorted = [...entries].sort((one, other) => Math.abs(other[1]) - Math.abs(one[1]));
  return new Map(sorted.slice(0, count));
}
