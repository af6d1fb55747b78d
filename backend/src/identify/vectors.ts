export function computeDotProduct(left: Float32Array, right: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) {
    sum += (left[index] ?? 0) * (right[index] ?? 0);
  }
  return sum;
}

/** Adds `factor × source` to `target` in place. */
function addScaledVector(target: Float32Array, source: Float32Array, factor: number): void {
  for (let index = 0; index < target.length; index++) {
    target[index] = (target[index] ?? 0) + (source[index] ?? 0) * factor;
  }
}

/** Returns `vector` scaled to unit length. A zero vector stays zero. */
export function normalizeVector(vector: Float32Array): Float32Array {
  const length = Math.sqrt(computeDotProduct(vector, vector)) || 1;
  return vector.map(value => value / length);
}

/** A vector without an entry in `weights` has the weight 1. */
export function sumVectors(vectors: Float32Array[], weights: number[] = []): Float32Array {
  const sum = new Float32Array(vectors[0]?.length ?? 0);
  vectors.forEach((vector, index) => addScaledVector(sum, vector, weights[index] ?? 1));
  return sum;
}

/** Returns views of the rows of a row-major matrix. */
export function splitRows(values: Float32Array, rowLength: number): Float32Array[] {
  return Array.from({ length: values.length / rowLength }, (_, row) =>
    values.subarray(row * rowLength, (row + 1) * rowLength),
  );
}

export function joinRows(rows: Float32Array[]): Float32Array {
  const values = new Float32Array(rows.length * (rows[0]?.length ?? 0));
  rows.forEach((row, index) => values.set(row, index * row.length));
  return values;
}

/** Returns the columns. A row that is shorter than the first is padded with zeros. */
export function transposeRows(rows: ArrayLike<number>[]): Float32Array[] {
  return Array.from(
    rows[0] ?? [],
    (_, column) => new Float32Array(rows.map(row => row[column] ?? 0)),
  );
}

/** Rounds each row to integers within ±`maxLevel`, such that row ≈ integers × scale. */
export function quantizeRows(rows: Float32Array[], maxLevel: number) {
  const values = new Int8Array(rows.length * (rows[0]?.length ?? 0));
  const scales = new Float32Array(rows.length);
  rows.forEach((row, rowIndex) => {
    const scale = row.reduce((max, value) => Math.max(max, Math.abs(value)), 0) / maxLevel || 1;
    scales[rowIndex] = scale;
    values.set(
      row.map(value => Math.round(value / scale)),
      rowIndex * row.length,
    );
  });
  return { values, scales };
}
