import { readFileSync } from 'node:fs';

import { InferenceSession, Tensor } from 'onnxruntime-node';

import { drawPicture } from '../../../../test/support/drawnPictures';
import { createSolidImage } from '../../../../test/support/photoRequests';
import { HAS_REAL_BACKBONE, REAL_BACKBONE_PATH } from '../../../../test/support/realModel';
import { inspectPhoto } from '../../images/photo';
import { createSessionOptions } from '../../models/inference';
import { loadBackbone } from '../backbone/backbone';
import { parseCheckpoint } from '../backbone/checkpoint';
import { buildTransformerModel } from '../backbone/transformerGraph';
import { ModelIdentifier } from '../modelIdentifier';
import { computeDotProduct } from '../vectors';
import { extractViewFeatures } from '../viewFeatures';
import { renderFullView } from '../views';

const describeWithRealModel = HAS_REAL_BACKBONE ? describe : describe.skip;

describeWithRealModel('DINOv2', () => {
  it("returns PyTorch's class token for an all-zero input", async () => {
    const model = buildTransformerModel(parseCheckpoint(readFileSync(REAL_BACKBONE_PATH)), 'float');
    const session = await InferenceSession.create(model, createSessionOptions(1));
    const pixels = new Tensor('float32', new Float32Array(3 * 224 * 224), [1, 3, 224, 224]);

    const { tokens } = await session.run({ pixels });

    expect([...tokens.data.slice(0, 4)]).toEqual(
      [2.431, 1.881, 0.723, 0.392].map(value => expect.closeTo(value, 2)),
    );
  });

  it('returns a similar embedding when quantized', async () => {
    const view = await renderFullView(await inspectPhoto(await drawPicture('spiderPlant')));
    const embedView = async precision => {
      const backbone = await loadBackbone({ backbonePath: REAL_BACKBONE_PATH, precision });
      return (await extractViewFeatures(backbone, view)).embedding;
    };

    expect(
      computeDotProduct(await embedView('float'), await embedView('quantized')),
    ).toBeGreaterThan(0.95);
  });
});

describeWithRealModel('DINOv2 with the committed head', () => {
  const identifier = new ModelIdentifier();
  beforeAll(() => identifier.load({ backbonePath: REAL_BACKBONE_PATH }));
  afterAll(() => identifier.close());

  it.each([
    ['a mug', () => drawPicture('nonPlant')],
    ['a black frame', () => createSolidImage(600, 800, 'black').jpeg().toBuffer()],
    ['a green wall', () => createSolidImage(600, 800, 'green').jpeg().toBuffer()],
  ])('finds no plant in %s', async (_name, createPicture) => {
    expect(await identifier.identify(await inspectPhoto(await createPicture()))).toHaveLength(0);
  });

  it('finds a plant in a drawing of one', async () => {
    const photo = await inspectPhoto(await drawPicture('spiderPlant'));

    expect(await identifier.identify(photo)).not.toHaveLength(0);
  });
});
