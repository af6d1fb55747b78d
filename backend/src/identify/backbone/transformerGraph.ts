import { OMITTED_INPUT, OnnxGraph } from '../../models/onnxGraph';
import { CHANNEL_COUNT } from '../../models/rgbImage';
import { type Checkpoint, getWeight } from './checkpoint';
import { addLinearLayer, type Precision } from './linearLayer';

export const PATCH_SIZE = 14;
export const INPUT_NAME = 'pixels';
export const OUTPUT_NAME = 'tokens';

const ATTENTION_HEAD_SIZE = 64;
const LAYER_NORM_EPSILON = 1e-6;

/** Describes a DINOv2 vision transformer, whose width and depth come from the checkpoint. */
class TransformerBuilder {
  private readonly graph = new OnnxGraph();
  private readonly width: number;

  constructor(
    private readonly checkpoint: Checkpoint,
    private readonly precision: Precision,
  ) {
    this.width = this.getValues('cls_token').length;
  }

  buildModel(): Uint8Array {
    const pixels = this.graph.addInput(INPUT_NAME, [1, CHANNEL_COUNT, 'height', 'width']);
    let tokens = this.addTokenEmbedding(pixels);
    for (let index = 0; this.checkpoint.has(`blocks.${index}.norm1.weight`); index++) {
      tokens = this.addBlock(tokens, `blocks.${index}`);
    }
    this.graph.addOutput(OUTPUT_NAME, this.addLayerNorm(tokens, 'norm'));
    return this.graph.encode();
  }

  private addTokenEmbedding(pixels: string): string {
    const { graph, width } = this;
    const patches = graph.addNode('Conv', [pixels, ...this.addParameters('patch_embed.proj')], {
      strides: [PATCH_SIZE, PATCH_SIZE],
    });

    // The first position belongs to the class token, and the rest form a square grid.
    const positions = this.getValues('pos_embed');
    const gridSize = Math.sqrt(positions.length / width - 1);
    const grid = graph.addConstant(positions.subarray(width), [1, gridSize, gridSize, width]);
    const channelsFirstGrid = graph.addNode('Transpose', [grid], { perm: [0, 3, 1, 2] });
    const resizedGrid = graph.addNode(
      'Resize',
      [channelsFirstGrid, OMITTED_INPUT, OMITTED_INPUT, graph.addNode('Shape', [patches])],
      { mode: 'cubic' },
    );

    const positioned = graph.addNode('Add', [patches, resizedGrid]);
    const flattened = graph.addNode('Reshape', [positioned, graph.addIntegers(1, width, -1)]);
    const patchTokens = graph.addNode('Transpose', [flattened], { perm: [0, 2, 1] });
    const classToken = graph.addNode('Add', [
      this.addWeight('cls_token'),
      graph.addConstant(positions.subarray(0, width)),
    ]);
    return graph.addNode('Concat', [classToken, patchTokens], { axis: 1 });
  }

  private addBlock(input: string, block: string): string {
    const { graph } = this;
    const attention = this.addAttention(this.addLayerNorm(input, `${block}.norm1`), block);
    const attended = this.addResidual(input, attention, `${block}.ls1.gamma`);

    const normalized = this.addLayerNorm(attended, `${block}.norm2`);
    const hidden = graph.addNode('Gelu', [this.addLinear(normalized, `${block}.mlp.fc1`)]);
    const perceptron = this.addLinear(hidden, `${block}.mlp.fc2`);
    return this.addResidual(attended, perceptron, `${block}.ls2.gamma`);
  }

  private addAttention(input: string, block: string): string {
    const { graph, width } = this;
    const packed = this.addLinear(input, `${block}.attn.qkv`);
    const lastAxis = graph.addIntegers(-1);
    const queryKeyValue = [0, width, 2 * width].map(start =>
      graph.addNode('Slice', [
        packed,
        graph.addIntegers(start),
        graph.addIntegers(start + width),
        lastAxis,
      ]),
    );
    const attention = graph.addNode('MultiHeadAttention', queryKeyValue, {
      num_heads: width / ATTENTION_HEAD_SIZE,
    });
    return this.addLinear(attention, `${block}.attn.proj`);
  }

  private addResidual(input: string, update: string, layerScaleName: string): string {
    const scaledUpdate = this.graph.addNode('Mul', [update, this.addWeight(layerScaleName)]);
    return this.graph.addNode('Add', [input, scaledUpdate]);
  }

  private addLinear(input: string, layer: string): string {
    const weights = this.getValues(`${layer}.weight`);
    const bias = this.getValues(`${layer}.bias`);
    return addLinearLayer(this.graph, input, { weights, bias }, this.precision);
  }

  private addLayerNorm(input: string, layer: string): string {
    return this.graph.addNode('LayerNormalization', [input, ...this.addParameters(layer)], {
      epsilon: { float: LAYER_NORM_EPSILON },
    });
  }

  private addParameters(layer: string): string[] {
    return [this.addWeight(`${layer}.weight`), this.addWeight(`${layer}.bias`)];
  }

  private addWeight(name: string): string {
    const { values, shape } = getWeight(this.checkpoint, name);
    return this.graph.addConstant(values, shape);
  }

  private getValues(name: string): Float32Array {
    return getWeight(this.checkpoint, name).values;
  }
}

/** Returns an ONNX model that maps an image to its class token, followed by its patch tokens. */
export function buildTransformerModel(checkpoint: Checkpoint, precision: Precision): Uint8Array {
  return new TransformerBuilder(checkpoint, precision).buildModel();
}
