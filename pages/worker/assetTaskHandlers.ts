import { inspectModel } from '@glowsmith/engine/assets/models/checkModelStructure';
import { convertModel } from '@glowsmith/engine/assets/models/convertModel';
import type { assetTasks } from '@glowsmith/engine/worker/assetTasks';
import type { WorkerTaskHandlers } from '@glowsmith/engine/worker/workerProtocol';
import dracoBinary from 'draco3dgltf/draco_decoder_gltf.wasm';
import basisSource from 'three/examples/jsm/libs/basis/basis_transcoder.js';
import basisBinary from 'three/examples/jsm/libs/basis/basis_transcoder.wasm';

import { createModelCodecs } from './codecs/createModelCodecs';
import { resizeOnCanvas } from './codecs/resizeOnCanvas';

const codecs = createModelCodecs({
  dracoBinary,
  basisSource,
  basisBinary,
  resizeImage: resizeOnCanvas,
});

export const assetTaskHandlers: WorkerTaskHandlers<keyof typeof assetTasks> = {
  inspectModel,
  convertModel: (request) => convertModel(request, codecs),
  resizeImage: resizeOnCanvas,
};
