import type { BackendJoint, JointDefinition, Pose } from '../physicsBackend';
import { DRAG_FRICTION_LEVER } from '../physicsBackend';
import { getPlanarAngle } from '../poses';
import type { Box2dBody } from './Box2dBody';
import type {
  Box2dContext,
  Box2dJointId,
  Box2dModule,
  Box2dTransform,
  Box2dWorldId,
} from './box2dModule';
import { useAndDelete } from './box2dModule';

type CommonDefinition = ReturnType<Box2dModule['b2DefaultWeldJointDef']>['base'];

function writeFrame(context: Box2dContext, target: Box2dTransform, frame: Pose): void {
  target.p = context.convertVector(frame.position);
  target.q = context.convertAngle(getPlanarAngle(frame));
}

function createJointId(
  context: Box2dContext,
  worldId: Box2dWorldId,
  definition: JointDefinition,
): Box2dJointId {
  const { box2d } = context;
  const {
    hasLimit,
    limit,
    hasSpring,
    hasMotor,
    springFrequency,
    springDamping,
    length,
    maxMotorForce,
    collidesConnected,
  } = definition.settings;
  function create<Native extends { base: CommonDefinition; delete(): void }>(
    native: Native,
    fields: Partial<Native>,
    createJoint: (worldId: Box2dWorldId, native: Native) => Box2dJointId,
  ): Box2dJointId {
    const { base } = Object.assign(native, fields);
    base.bodyIdA = (definition.first as Box2dBody).id;
    base.bodyIdB = (definition.second as Box2dBody).id;
    base.collideConnected = collidesConnected;
    writeFrame(context, base.localFrameA, definition.firstFrame);
    writeFrame(context, base.localFrameB, definition.secondFrame);
    return useAndDelete(native, () => createJoint(worldId, native));
  }
  const movableFields = {
    enableLimit: hasLimit,
    enableSpring: hasSpring,
    hertz: hasSpring ? springFrequency : 0,
    dampingRatio: springDamping,
  };
  switch (definition.type) {
    case 'revolute':
      return create(
        box2d.b2DefaultRevoluteJointDef(),
        { ...movableFields, lowerAngle: limit.min, upperAngle: limit.max },
        box2d.b2CreateRevoluteJoint,
      );
    case 'prismatic':
      return create(
        box2d.b2DefaultPrismaticJointDef(),
        { ...movableFields, lowerTranslation: limit.min, upperTranslation: limit.max },
        box2d.b2CreatePrismaticJoint,
      );
    case 'distance': {
      // The joint is rigid, and ignores its limit and motor, unless a spring is enabled, even one of 0 Hz.
      const enableSpring = hasSpring || hasLimit || hasMotor;
      const range = hasLimit ? { minLength: limit.min, maxLength: limit.max } : {};
      return create(
        box2d.b2DefaultDistanceJointDef(),
        { ...movableFields, ...range, enableSpring, length },
        box2d.b2CreateDistanceJoint,
      );
    }
    case 'weld':
      return create(box2d.b2DefaultWeldJointDef(), {}, box2d.b2CreateWeldJoint);
    case 'drag':
      return create(
        box2d.b2DefaultMotorJointDef(),
        {
          linearHertz: springFrequency,
          linearDampingRatio: springDamping,
          maxSpringForce: maxMotorForce,
          maxVelocityTorque: maxMotorForce * DRAG_FRICTION_LEVER,
        },
        box2d.b2CreateMotorJoint,
      );
    case 'filter':
      return create(box2d.b2DefaultFilterJointDef(), {}, box2d.b2CreateFilterJoint);
  }
}

export function createBox2dJoint(
  context: Box2dContext,
  worldId: Box2dWorldId,
  definition: JointDefinition,
): BackendJoint {
  const { box2d } = context;
  const id = createJointId(context, worldId, definition);
  return {
    setMotor(speed, maxForce) {
      if (definition.type === 'revolute') {
        box2d.b2RevoluteJoint_EnableMotor(id, true);
        box2d.b2RevoluteJoint_SetMotorSpeed(id, speed);
        box2d.b2RevoluteJoint_SetMaxMotorTorque(id, maxForce);
      } else if (definition.type === 'prismatic') {
        box2d.b2PrismaticJoint_EnableMotor(id, true);
        box2d.b2PrismaticJoint_SetMotorSpeed(id, speed);
        box2d.b2PrismaticJoint_SetMaxMotorForce(id, maxForce);
      } else {
        box2d.b2DistanceJoint_EnableSpring(id, true);
        box2d.b2DistanceJoint_EnableMotor(id, true);
        box2d.b2DistanceJoint_SetMotorSpeed(id, speed);
        box2d.b2DistanceJoint_SetMaxMotorForce(id, maxForce);
      }
      box2d.b2Joint_WakeBodies(id);
    },
    destroy: () => box2d.b2DestroyJoint(id, true),
  };
}
