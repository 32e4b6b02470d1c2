/** The language allows a registry that never calls back. */
class InertFinalizationRegistry {
  register(): void {}

  unregister(): boolean {
    return false;
  }
}

// three.js's renderer needs this class, which Hermes lacks. It only prunes the renderer's tables of
// objects that were not disposed.
globalThis.FinalizationRegistry ??=
  InertFinalizationRegistry as unknown as FinalizationRegistryConstructor;
