import { OMITTED_INPUT, type OnnxGraph } from '../../models/onnxGraph';
import { quantizeRows, splitRows } from '../vectors';

export type Precision = 'float' | 'quantized';

/** Seven bits: with eight, the 16-bit sums of AVX2's integer multiply-add saturate. */
const MAX_QUANTIZED_WEIGHT = 63;

interface LinearLayer {
  /** One row per output, as PyTorch stores it. */
  weights: Float32Array;
  bias: Float32Array;
}

/** Adds `input × weightsᵀ + bias`. The runtime folds the transpose when it loads the graph. */
export function addLinearLayer(
  graph: OnnxGraph,
  input: string,
  { weights, bias }: LinearLayer,
  precision: Precision,
): string {
  const inputSize = weights.length / bias.length;
  const addTransposed = (values: Float32Array | Int8Array) =>
    graph.addNode('Transpose', [graph.addConstant(values, [bias.length, inputSize])]);

  if (precision === 'float') {
    const product = graph.addNode('MatMul', [input, addTransposed(weights)]);
    return graph.addNode('Add', [product, graph.addConstant(bias)]);
  }
  const { values, scales } = quantizeRows(splitRows(weights, inputSize), MAX_QUANTIZED_WEIGHT);
  return graph.addNode('DynamicQuantizeMatMul', [
    input,
    addTransposed(values),
    graph.addConstant(scales),
    OMITTED_INPUT,
    graph.addConstant(bias),
  ]);
}
