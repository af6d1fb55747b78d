import path from 'node:path';

import { unzipSync } from 'fflate';
import { Parser } from 'pickleparser';

interface WeightTensor {
  shape: number[];
  values: Float32Array;
}

/** A PyTorch state dictionary: parameter name to tensor. */
export type Checkpoint = Map<string, WeightTensor>;

type StorageId = [kind: 'storage', storageType: unknown, key: string];
type TensorArguments = [storage: Float32Array, offset: number, shape: number[]];

function rebuildTensor(...[storage, offset, shape]: TensorArguments): WeightTensor {
  const length = shape.reduce((product, size) => product * size, 1);
  return { shape, values: storage.subarray(offset, offset + length) };
}

/** The Python callables that the pickle uses to build tensors. All others are ignored. */
const PICKLE_CALLABLES: Record<string, (...args: never[]) => unknown> = {
  _rebuild_tensor_v2: rebuildTensor,
  _rebuild_from_type_v2: (_rebuild: unknown, _tensorType: unknown, args: TensorArguments) =>
    rebuildTensor(...args),
};

/** Parses a `.pth` file whose tensors are all contiguous float32. */
export function parseCheckpoint(fileBytes: Uint8Array): Checkpoint {
  const entries = new Map(
    Object.entries(unzipSync(fileBytes)).map(([name, bytes]) => [path.posix.basename(name), bytes]),
  );
  const readEntry = (name: string) => {
    const bytes = entries.get(name);
    if (!bytes) throw new Error(`The checkpoint archive has no entry named "${name}".`);
    return bytes;
  };
  const readStorage = (storageId: unknown) => {
    const { buffer, byteOffset, byteLength } = readEntry((storageId as StorageId)[2]);
    return new Float32Array(buffer, byteOffset, byteLength / Float32Array.BYTES_PER_ELEMENT);
  };
  const parser = new Parser({
    nameResolver: { resolve: (_module, name) => PICKLE_CALLABLES[name] ?? (() => null) },
    persistentResolver: { resolve: readStorage },
    unpicklingTypeOfDictionary: 'Map',
  });
  return parser.parse<Checkpoint>(readEntry('data.pkl'));
}

export function getWeight(checkpoint: Checkpoint, name: string): WeightTensor {
  const tensor = checkpoint.get(name);
  if (!tensor) throw new Error(`The checkpoint has no tensor named "${name}".`);
  return tensor;
}
