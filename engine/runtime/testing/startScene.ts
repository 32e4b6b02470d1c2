import { TestScene } from './TestScene';

export async function startScene(build, dimension = '2d', options = {}) {
  const scene = new TestScene(dimension);
  const recorded = build(scene);
  return { ...(await scene.start(options)), recorded };
}
