import { existsSync } from 'node:fs';
import path from 'node:path';

import { BACKBONE_MODEL } from '../../backend/src/models/publishedModels';

const MODEL_DIRECTORY = process.env.MODEL_DIRECTORY || '.data/models';

export const REAL_BACKBONE_PATH = path.resolve(MODEL_DIRECTORY, BACKBONE_MODEL.fileName);
export const HAS_REAL_BACKBONE = existsSync(REAL_BACKBONE_PATH);
