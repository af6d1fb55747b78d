import { onnx } from 'onnx-proto';

const { DataType } = onnx.TensorProto;
const { AttributeType } = onnx.AttributeProto;

/** The name of an optional operator input that is not given. */
export const OMITTED_INPUT = '';

const CONTRIB_DOMAIN = 'com.microsoft';
const CONTRIB_OPERATORS = new Set(['DynamicQuantizeMatMul', 'Gelu', 'MultiHeadAttention']);

/** A bare number is an integer attribute; wrap a floating-point one as `{ float }`. */
type AttributeValue = number | number[] | string | { float: number };
type TensorValues = Float32Array | Int8Array | BigInt64Array;

function encodeAttribute([name, value]: [string, AttributeValue]): onnx.IAttributeProto {
  if (typeof value === 'number') return { name, type: AttributeType.INT, i: value };
  if (typeof value === 'string') return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value };
  return { name, type: AttributeType.FLOAT, f: value.float };
}

function getDataType(values: TensorValues): onnx.TensorProto.DataType {
  if (values instanceof Int8Array) return DataType.INT8;
  return values instanceof BigInt64Array ? DataType.INT64 : DataType.FLOAT;
}

/** Builds an ONNX model in memory. Each `add…` method returns the name of the value it defines. */
export class OnnxGraph {
  private readonly inputs: onnx.IValueInfoProto[] = [];
  private readonly outputs: onnx.IValueInfoProto[] = [];
  private readonly constants: onnx.ITensorProto[] = [];
  private readonly nodes: onnx.INodeProto[] = [];

  /** A string in `shape` names a dimension whose size is given at run time. */
  addInput(name: string, shape: (number | string)[]): string {
    const dim = shape.map(size =>
      typeof size === 'number' ? { dimValue: size } : { dimParam: size },
    );
    this.inputs.push({ name, type: { tensorType: { elemType: DataType.FLOAT, shape: { dim } } } });
    return name;
  }

  addOutput(name: string, value: string): void {
    this.nodes.push({ opType: 'Identity', input: [value], output: [name] });
    this.outputs.push({ name, type: { tensorType: { elemType: DataType.FLOAT } } });
  }

  addConstant(values: TensorValues, shape = [values.length]): string {
    const name = `constant_${this.constants.length}`;
    const rawData = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
    this.constants.push({ name, dims: shape, dataType: getDataType(values), rawData });
    return name;
  }

  addIntegers(...values: number[]): string {
    return this.addConstant(BigInt64Array.from(values, BigInt));
  }

  addNode(
    opType: string,
    input: string[],
    attributes: Record<string, AttributeValue> = {},
  ): string {
    const name = `${opType}_${this.nodes.length}`;
    this.nodes.push({
      opType,
      domain: CONTRIB_OPERATORS.has(opType) ? CONTRIB_DOMAIN : '',
      input,
      output: [name],
      attribute: Object.entries(attributes).map(encodeAttribute),
    });
    return name;
  }

  encode(): Uint8Array {
    return onnx.ModelProto.encode({
      irVersion: 8,
      opsetImport: [{ version: 17 }, { domain: CONTRIB_DOMAIN, version: 1 }],
      graph: {
        name: 'main',
        input: this.inputs,
        output: this.outputs,
        initializer: this.constants,
        node: this.nodes,
      },
    }).finish();
  }
}
