import { zipSync } from 'fflate';

const WIDTH = 64;
const HIDDEN_SIZE = 128;
const PATCH_AREA = 14 * 14;

type TensorEntry = [name: string, shape: number[], getValue: (index: number) => number];

/** Returns a fixed pseudorandom value between -1 and 1 for each `seed`. */
function getNoise(seed: number): number {
  return (Math.sin(seed + 1) * 43_758.5453) % 1;
}

function getIdentityValue(index: number): number {
  return Number(index >= 0 && index % (WIDTH + 1) === 0);
}

function describeLayer(...[name, shape, getValue]: TensorEntry): TensorEntry[] {
  return [
    [`${name}.weight`, shape, getValue],
    [`${name}.bias`, shape.slice(0, 1), () => 0],
  ];
}

/** Queries and keys are zero, so the class token becomes the mean of the patches' color features. */
const TENSORS: TensorEntry[] = [
  ['cls_token', [1, 1, WIDTH], () => 0],
  ['pos_embed', [1, 5, WIDTH], () => 0],
  [
    'patch_embed.proj.weight',
    [WIDTH, 3, 14, 14],
    index => getNoise(Math.floor(index / PATCH_AREA)) / PATCH_AREA,
  ],
  ['patch_embed.proj.bias', [WIDTH], index => getNoise(1000 + index)],
  ...describeLayer('blocks.0.norm1', [WIDTH], () => 1),
  ...describeLayer('blocks.0.attn.qkv', [3 * WIDTH, WIDTH], index =>
    getIdentityValue(index - 2 * WIDTH * WIDTH),
  ),
  ...describeLayer('blocks.0.attn.proj', [WIDTH, WIDTH], getIdentityValue),
  ['blocks.0.ls1.gamma', [WIDTH], () => 1],
  ...describeLayer('blocks.0.norm2', [WIDTH], () => 1),
  ...describeLayer('blocks.0.mlp.fc1', [HIDDEN_SIZE, WIDTH], index => getNoise(2000 + index) / 4),
  ...describeLayer('blocks.0.mlp.fc2', [WIDTH, HIDDEN_SIZE], index => getNoise(20_000 + index) / 4),
  ['blocks.0.ls2.gamma', [WIDTH], () => 1],
  ...describeLayer('norm', [WIDTH], () => 1),
];

/** Returns the pickle (protocol 0) of a key and its call to `_rebuild_tensor_v2`. */
function pickleTensor([name, shape]: TensorEntry, storageKey: number): string {
  const storage = `(Vstorage\nctorch\nFloatStorage\nV${storageKey}\ntQ`;
  const size = `(${shape.map(length => `I${length}\n`).join('')}t`;
  return `V${name}\nctorch._utils\n_rebuild_tensor_v2\n(${storage}I0\n${size}tR`;
}

/** Returns a `.pth` file of a one-block transformer that tells pictures apart by their colors. */
export function buildTinyCheckpoint(): Uint8Array {
  const storages = TENSORS.map(([, shape, getValue], storageKey) => {
    const length = shape.reduce((product, size) => product * size);
    const values = Float32Array.from({ length }, (_, index) => getValue(index));
    return [`tiny/data/${storageKey}`, new Uint8Array(values.buffer)];
  });
  const pickle = Buffer.from(`}(${TENSORS.map(pickleTensor).join('')}u.`);
  return zipSync({ 'tiny/data.pkl': pickle, ...Object.fromEntries(storages) }, { level: 0 });
}
