import type { ModelFile } from './modelFile';

/** Meta's DINOv2 ViT-S/14 (Apache-2.0). */
export const BACKBONE_MODEL: ModelFile = {
  fileName: 'dinov2_vits14_pretrain.pth',
  url: 'https://dl.fbaipublicfiles.com/dinov2/dinov2_vits14/dinov2_vits14_pretrain.pth',
  byteLength: 88_283_115,
  sha256: 'b938bf1bc15cd2ec0feacfe3a1bb553fe8ea9ca46a7e1d8d00217f29aef60cd9',
};

/** IS-Net (Apache-2.0), as exported by the rembg project. */
export const CUTOUT_MODEL: ModelFile = {
  fileName: 'isnet-general-use.onnx',
  url: 'https://github.com/danielgatis/rembg/releases/download/v0.0.0/isnet-general-use.onnx',
  byteLength: 178_648_008,
  sha256: '60920e99c45464f2ba57bee2ad08c919a52bbf852739e96947fbb4358c0d964a',
};
