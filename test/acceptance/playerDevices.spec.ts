import { readFileSync } from 'node:fs';

import { AUDIO_PROBE_SCRIPT, createLevelWav } from '../support/audioProbe';
import { expect } from '../support/fixtures';
import { createPixelProject, test, WHITE } from '../support/playerPixels';
import { advanceFrames } from '../support/standaloneGame';

/** Returns a project whose one script has the members in `body`. */
function createScriptedProject(body: string) {
  const project = createPixelProject('2d');
  project.add({ kind: 'empty', scripts: [project.addScript('Probe', body)] });
  return project;
}

test.describe('sound', () => {
  /** Plays a project with one sound named `tone`, and returns a poll of the output's peak. */
  async function listen(
    { page, drawGame },
    statements: string,
    bytes: Uint8Array,
    durationSeconds: number,
  ) {
    const project = createScriptedProject(`public override void Start() { ${statements} }`);
    project.addAsset('tone.ogg', { type: 'sound', durationSeconds }, bytes);
    await page.addInitScript(AUDIO_PROBE_SCRIPT);
    await drawGame(project);
    await page.touchscreen.tap(10, 10);
    return expect.poll(() => page.evaluate('readPeak()'));
  }

  test('effects overlap', async ({ page, drawGame }) => {
    const peak = await listen(
      { page, drawGame },
      'Audio.Play("tone"); Audio.Play("tone", 0.5f);',
      createLevelWav(0.25, 20),
      20,
    );
    await peak.toBeCloseTo(0.375);
  });

  test('music loops', async ({ page, drawGame }) => {
    const peak = await listen(
      { page, drawGame },
      'Audio.PlayMusic("tone");',
      createLevelWav(0.25, 0.1),
      0.1,
    );
    await page.waitForTimeout(500);
    await peak.toBeCloseTo(0.25);
  });

  for (const codec of ['vorbis', 'opus']) {
    test(`Ogg ${codec} plays in a web view that cannot decode it`, async ({ page, drawGame }) => {
      await page.addInitScript(
        `BaseAudioContext.prototype.decodeAudioData = () => Promise.reject(new DOMException('Decoding failed', 'EncodingError'))`,
      );
      const bytes = readFileSync(new URL(`../fixtures/sounds/${codec}.ogg`, import.meta.url));
      await (
        await listen({ page, drawGame }, 'Audio.PlayMusic("tone");', bytes, 1)
      ).toBeCloseTo(0.5, 1);
    });
  }
});

test.describe('input', () => {
  /** Plays a script that prints `expression` in each step, runs `act`, and returns the last line. */
  async function readExpression(
    { page, drawGame },
    expression: string,
    act: () => Promise<unknown>,
  ) {
    const lines = [];
    page.on('console', (message) => message.type() === 'log' && lines.push(message.text()));
    await drawGame(
      createScriptedProject(
        `public override void Update(float delta) { System.Console.WriteLine(${expression}); }`,
      ),
    );
    await act();
    await advanceFrames(page, 2);
    return lines.at(-1);
  }

  test('each of two fingers has its own world position', async ({ page, drawGame }) => {
    const session = await page.context().newCDPSession(page);
    const touchPoints = [
      { id: 0, x: 50, y: 100 },
      { id: 1, x: 150, y: 50 },
    ];
    const expression =
      'Input.TouchCount < 2 ? "" : Input.GetTouchPosition(0).X + " " + Input.GetTouchPosition(1).Y';
    expect(
      await readExpression({ page, drawGame }, expression, () =>
        session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints }),
      ),
    ).toBe('-1 1');
  });

  test('a key drives its input action', async ({ page, drawGame }) => {
    expect(
      await readExpression({ page, drawGame }, 'Input.GetStickX("move")', () =>
        page.keyboard.down('ArrowLeft'),
      ),
    ).toBe('-1');
  });

  test('a gamepad drives the stick and button actions', async ({ page, drawGame }) => {
    const connectGamepad = `navigator.getGamepads = () => [null, { connected: true, axes: [0, -1, 0, 0], buttons: [{ pressed: true }] }]; dispatchEvent(new Event('gamepadconnected'))`;
    const expression = 'Input.GetStickY("move") + " " + Input.IsActionDown("jump")';
    expect(
      await readExpression({ page, drawGame }, expression, () => page.evaluate(connectGamepad)),
    ).toBe('1 True');
  });

  test('lowering the right edge tilts to the right', async ({ page, drawGame }) => {
    const tiltDevice = `Object.defineProperty(screen.orientation, 'angle', { value: 0 }); dispatchEvent(new DeviceOrientationEvent('deviceorientation', { beta: 0, gamma: 30 }))`;
    expect(
      Number(
        await readExpression({ page, drawGame }, 'Input.Tilt.X', () => page.evaluate(tiltDevice)),
      ),
    ).toBeCloseTo(Math.sin(Math.PI / 6));
  });
});

test('an exported game keeps its saved data across a reload', async ({ page, drawGame }) => {
  await drawGame(
    createScriptedProject(
      'public override void Start() { SaveData.Set("runs", SaveData.GetNumber("runs", 0) + 1); System.Console.WriteLine(SaveData.GetNumber("runs", 0)); }',
    ),
    1,
  );
  const [message] = await Promise.all([
    page.waitForEvent('console', (candidate) => candidate.type() === 'log'),
    page.reload(),
  ]);
  expect(message.text()).toBe('2');
});

test.describe('the builds of Box2D', () => {
  async function expectBoxToFall(drawGame) {
    const project = createPixelProject('2d');
    project.add({ body: {} });
    // Half a second of free fall is 1.2 m.
    expect((await drawGame(project, 30)).getColor(0, -1.2)).toBe(WHITE);
  }

  test('a page that is not cross-origin isolated runs the SIMD build', async ({
    page,
    drawGame,
  }) => {
    await page.addInitScript(`{
      const { instantiate } = WebAssembly;
      WebAssembly.instantiate = (bytes, imports) => ((window.binaryLength = bytes.length), instantiate(bytes, imports));
    }`);
    await expectBoxToFall(drawGame);
    const simdBinaryUrl = new URL('deluxe/Box2D.deluxe.wasm', import.meta.resolve('box2d3-wasm'));
    expect(await page.evaluate('binaryLength')).toBe(readFileSync(simdBinaryUrl).length);
  });

  test('a web view without shared memory still has physics', async ({ page, drawGame }) => {
    await page.addInitScript(
      `WebAssembly.Memory = function () { throw new TypeError('Shared memory is disabled'); }`,
    );
    await expectBoxToFall(drawGame);
  });
});
