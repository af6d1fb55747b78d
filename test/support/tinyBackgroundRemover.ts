import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { MASK_SIZE } from '../../backend/src/cutout/mask';
import { ModelBackgroundRemover } from '../../backend/src/cutout/modelBackgroundRemover';
import { OnnxGraph } from '../../backend/src/models/onnxGraph';
import { createTemporaryDirectory } from './temporaryDirectory';

/**
 * Returns the real background remover on a model that keeps the green pixels, so the drawn plants
 * get a cutout and the drawn non-plant gets `no_foreground`. The caller closes it.
 */
export function createTinyBackgroundRemover(): ModelBackgroundRemover {
  const graph = new OnnxGraph();
  const greenness = graph.addNode('Conv', [
    graph.addInput('image', [1, 3, MASK_SIZE, MASK_SIZE]),
    graph.addConstant(Float32Array.of(-50, 100, -50), [1, 3, 1, 1]),
    graph.addConstant(Float32Array.of(-10)),
  ]);
  graph.addOutput('mask', graph.addNode('Sigmoid', [greenness]));

  const modelPath = path.join(createTemporaryDirectory(), 'cutout.onnx');
  writeFileSync(modelPath, graph.encode());
  const backgroundRemover = new ModelBackgroundRemover();
  backgroundRemover.useModel(modelPath);
  return backgroundRemover;
}
