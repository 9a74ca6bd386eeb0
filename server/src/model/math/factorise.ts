import { EigenvalueDecomposition, Matrix } from 'ml-matrix';
import { dot, type Embedding, emptyEmbedding } from './embedding';
import { seededRandom } from './numbers';
import { type Sparse, transpose } from './sparse';

const ITERATION_COUNT = 12;
const NEGLIGIBLE = 1e-8;

function multiply({ height, starts, columns, values }: Sparse, other: Embedding): Embedding {
  const { size, values: factors } = other;
  const products = new Float32Array(height * size);
  for (let row = 0; row < height; row++) {
    for (let at = starts[row]; at < starts[row + 1]; at++) {
      const value = values[at];
      const from = columns[at] * size;
      for (let index = 0; index < size; index++) {
        products[row * size + index] += value * factors[from + index];
      }
    }
  }
  return { size, values: products };
}

function gramOf({ size, values }: Embedding): Matrix {
  const gram = new Float64Array(size * size);
  for (let start = 0; start < values.length; start += size) {
    for (let one = 0; one < size; one++) {
      for (let other = 0; other < size; other++) {
        gram[one * size + other] += values[start + one] * values[start + other];
      }
    }
  }
  return Matrix.from1DArray(size, size, gram);
}

/** Makes the dimensions orthonormal. Those that the data does not fill become zero. */
function orthonormalise(embedding: Embedding): Embedding {
  const { size } = embedding;
  const count = embedding.values.length / size;
  const { realEigenvalues, eigenvectorMatrix } = new EigenvalueDecomposition(gramOf(embedding));
  const result = emptyEmbedding(count, size);
  realEigenvalues.forEach((variance, index) => {
    if (variance > NEGLIGIBLE * Math.max(...realEigenvalues)) {
      const axis = Float32Array.from(
        eigenvectorMatrix.getColumn(index),
        value => value / Math.sqrt(variance),
      );
      for (let item = 0; item < count; item++) {
        result.values[item * size + index] = dot(embedding, item, axis);
      }
    }
  });
  return result;
}

/** Projects the rows of `matrix` onto `size` dimensions: a truncated SVD by subspace iteration. */
export function factoriseMatrix(matrix: Sparse, size: number): Embedding {
  const random = seededRandom(1);
  const transposed = transpose(matrix);
  let basis: Embedding = {
    size,
    values: new Float32Array(matrix.width * size).map(() => random() - 0.5),
  };
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    basis = orthonormalise(multiply(transposed, multiply(matrix, basis)));
  }
  return multiply(matrix, basis);
}
