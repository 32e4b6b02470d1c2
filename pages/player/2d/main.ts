import { startPlayer } from '../startPlayer';
import { loadBox2d } from './loadBox2d';
import { Renderer2d } from './Renderer2d';

startPlayer({
  // Shapes antialias their own edges, and multisampling would sample outside atlas frames.
  contextAttributes: { antialias: false, depth: false },
  maxPixelRatio: 3,
  loadPhysics: loadBox2d,
  createRenderer: ({ painter }) => new Renderer2d(painter),
});
