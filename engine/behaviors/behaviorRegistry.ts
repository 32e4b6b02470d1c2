import type { BehaviorClass } from './Behavior';
import type { BehaviorDeclaration } from './behaviorDeclarations';
import { ContactDamage } from './combat/ContactDamage';
import { DestroyAfterTime } from './combat/DestroyAfterTime';
import { DestroyOffscreen } from './combat/DestroyOffscreen';
import { Health } from './combat/Health';
import { Projectile } from './combat/Projectile';
import { Spawner } from './combat/Spawner';
import { Weapon } from './combat/Weapon';
import { ChaseTarget } from './enemyAi/ChaseTarget';
import { FaceTarget } from './enemyAi/FaceTarget';
import { LineOfSight } from './enemyAi/LineOfSight';
import { Pathfinding } from './enemyAi/Pathfinding';
import { Patrol } from './enemyAi/Patrol';
import { Wander } from './enemyAi/Wander';
import { Checkpoint } from './gameRules/Checkpoint';
import { Collectible } from './gameRules/Collectible';
import { CountdownTimer } from './gameRules/CountdownTimer';
import { HighScore } from './gameRules/HighScore';
import { Respawn } from './gameRules/Respawn';
import { ScenePortal } from './gameRules/ScenePortal';
import { VariableBinding } from './gameRules/VariableBinding';
import { Breakable } from './level/Breakable';
import { FallingPlatform } from './level/FallingPlatform';
import { ForceField } from './level/ForceField';
import { JumpPad } from './level/JumpPad';
import { Ladder } from './level/Ladder';
import { OneWayPlatform } from './level/OneWayPlatform';
import { AttachToElement } from './movement/AttachToElement';
import { ConstantRotation } from './movement/ConstantRotation';
import { FollowPath } from './movement/FollowPath';
import { KeepInBounds } from './movement/KeepInBounds';
import { LinearMovement } from './movement/LinearMovement';
import { OrbitTarget } from './movement/OrbitTarget';
import { Oscillate } from './movement/Oscillate';
import { ScreenWrap } from './movement/ScreenWrap';
import { FirstPersonController } from './playerControl/FirstPersonController';
import { GridMovement } from './playerControl/GridMovement';
import { LaneRunner } from './playerControl/LaneRunner';
import { PlatformerController } from './playerControl/PlatformerController';
import { TapImpulse } from './playerControl/TapImpulse';
import { ThirdPersonController } from './playerControl/ThirdPersonController';
import { TopDownController } from './playerControl/TopDownController';
import { VehicleController } from './playerControl/VehicleController';
import { AimControl } from './touchInput/AimControl';
import { Draggable } from './touchInput/Draggable';
import { MoveToTouch } from './touchInput/MoveToTouch';
import { Slingshot } from './touchInput/Slingshot';
import { TapButton } from './touchInput/TapButton';
import { TiltControl } from './touchInput/TiltControl';
import { CameraFollow } from './visuals/CameraFollow';
import { DepthSort } from './visuals/DepthSort';
import { Flash } from './visuals/Flash';
import { MovementAnimator } from './visuals/MovementAnimator';
import { OrbitCamera } from './visuals/OrbitCamera';
import { Parallax } from './visuals/Parallax';
import { Shake } from './visuals/Shake';
import { Tween } from './visuals/Tween';

/** In the picker's order. */
export const BEHAVIOR_CLASSES: readonly BehaviorClass[] = [
  PlatformerController,
  TopDownController,
  ThirdPersonController,
  FirstPersonController,
  VehicleController,
  TapImpulse,
  GridMovement,
  LaneRunner,
  TapButton,
  Draggable,
  Slingshot,
  MoveToTouch,
  AimControl,
  TiltControl,
  LinearMovement,
  Oscillate,
  ConstantRotation,
  FollowPath,
  OrbitTarget,
  AttachToElement,
  ScreenWrap,
  KeepInBounds,
  Patrol,
  ChaseTarget,
  Pathfinding,
  Wander,
  LineOfSight,
  FaceTarget,
  Health,
  ContactDamage,
  Weapon,
  Projectile,
  Spawner,
  DestroyAfterTime,
  DestroyOffscreen,
  OneWayPlatform,
  FallingPlatform,
  Ladder,
  JumpPad,
  ForceField,
  Breakable,
  Collectible,
  Checkpoint,
  Respawn,
  ScenePortal,
  CountdownTimer,
  HighScore,
  VariableBinding,
  CameraFollow,
  OrbitCamera,
  Tween,
  Shake,
  Flash,
  MovementAnimator,
  Parallax,
  DepthSort,
];

export const BEHAVIORS: readonly BehaviorDeclaration[] = BEHAVIOR_CLASSES.map(
  ({ declaration }) => declaration,
);

const classesByKey = new Map(
  BEHAVIOR_CLASSES.map((behaviorClass) => [behaviorClass.declaration.key, behaviorClass]),
);

export function findBehaviorClass(key: string): BehaviorClass | undefined {
  return classesByKey.get(key);
}

export function findBehavior(key: string): BehaviorDeclaration | undefined {
  return classesByKey.get(key)?.declaration;
}
