import { FRACTION } from '../../catalog/elements/sharedProperties';
import {
  addVector,
  copyVector,
  createVector,
  getLength,
  setLength,
  subtractVector,
} from '../../runtime/vectorMath';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { AXIS_OPTIONS, restrictToAxes } from '../shared/axisLimits';
import { declareAcceleration, declareAction, declareFlag } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'tiltControl',
  icon: 'smartphone',
  category: 'touchInput',
  writesPosition: true,
  body: { type: 'dynamic', shape: 'circle', linearDamping: 0.5 },
  properties: {
    // The acceleration with the phone on its side.
    strength: declareAcceleration(25),
    axes: AXIS_OPTIONS,
    deadZone: { ...FRACTION, default: 0.03 },
    calibrateOnStart: declareFlag(true),
    // For devices that cannot sense tilt.
    moveAction: declareAction('move'),
  },
  functions: { calibrate: {} },
});

/** The tilt that a fully deflected stick stands for. */
const STICK_TILT = 0.5;

const tilt = createVector();
const stick = createVector();

export class TiltControl
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private readonly neutralTilt = createVector();
  private isCalibrated = false;

  override start(): void {
    const isSeenFromAbove = this.world.dimension === '2d' && this.params.axes !== 'horizontal';
    this.entity.body?.updateSettings(
      isSeenFromAbove ? { type: 'dynamic', gravityScale: 0 } : { type: 'dynamic' },
    );
  }

  override update(deltaSeconds: number): void {
    const { params, world } = this;
    const { body } = this.entity;
    const { input } = world.game;
    // The first reading can arrive several frames after the start.
    if (params.calibrateOnStart && !this.isCalibrated && getLength(input.tilt) > 0)
      this.calibrate();
    subtractVector(copyVector(tilt, input.tilt), this.neutralTilt);
    setLength(tilt, Math.max(0, getLength(tilt) - params.deadZone));
    restrictToAxes(
      addVector(tilt, input.getStick(params.moveAction, stick), STICK_TILT),
      params.axes,
    );
    if (body && getLength(tilt) > 0)
      body.applyImpulse(
        world.camera.convertStick(tilt, tilt),
        params.strength * body.settings.mass * deltaSeconds,
      );
  }

  calibrate(): void {
    copyVector(this.neutralTilt, this.world.game.input.tilt);
    this.isCalibrated = true;
  }
}
