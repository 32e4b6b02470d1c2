import { ASSET_HOST } from './assetClientClass';
import { defineConstructor } from './defineConstructor';
import {
  CONSTRUCTOR_NAME,
  type DexClass,
  type DexMethod,
  referenceMethod,
  type Statement,
} from './dexModel';
import {
  branchIfLess,
  branchIfZero,
  getStaticField,
  moveResult,
  createInstance,
  getObjectField,
  invokeMethod,
  loadInteger,
  loadString,
  moveResultObject,
  returnVoid,
  setObjectField,
} from './instructions';
import { JAVA_TYPES } from './javaTypes';

const {
  Activity,
  AssetClient,
  BackCallback,
  BuildVersion,
  OnBackInvokedCallback,
  OnBackInvokedDispatcher,
  ValueCallback,
  Bundle,
  Context,
  FrameLayout,
  GameActivity,
  View,
  WebSettings,
  WebView,
  WebViewClient,
} = JAVA_TYPES;

export const GAME_ACTIVITY_NAME = 'org.glowsmith.player.GameActivity';

const STREAM_MUSIC = 3;
/** View.SYSTEM_UI_FLAG_ IMMERSIVE_STICKY, FULLSCREEN and HIDE_NAVIGATION. */
const IMMERSIVE_FLAGS = 0x1000 | 0x4 | 0x2;
const TRANSPARENT_COLOR = 0;
const PREDICTIVE_BACK_SDK_VERSION = 33;
const DEFAULT_BACK_PRIORITY = 0;
const BACK_SCRIPT = 'window.glowsmithHandleBack && glowsmithHandleBack()';

const webViewField = { classType: GameActivity, name: 'webView', type: WebView };
const registerBackCallbackMethod = referenceMethod(GameActivity, 'registerBackCallback');

function defineOnCreate(): DexMethod {
  const [webView, settings, frame, value, self, savedState] = [0, 1, 2, 3, 4, 5];
  const callSetter = (
    target: number,
    classType: string,
    name: string,
    argument: boolean | number,
  ): Statement[] => [
    loadInteger(value, Number(argument)),
    invokeMethod(
      'virtual',
      referenceMethod(classType, name, [typeof argument === 'boolean' ? 'Z' : 'I']),
      target,
      value,
    ),
  ];
  return {
    reference: referenceMethod(GameActivity, 'onCreate', [Bundle]),
    localCount: 4,
    statements: [
      invokeMethod('super', referenceMethod(Activity, 'onCreate', [Bundle]), self, savedState),
      ...callSetter(self, Activity, 'setVolumeControlStream', STREAM_MUSIC),

      createInstance(webView, WebView),
      invokeMethod('direct', referenceMethod(WebView, CONSTRUCTOR_NAME, [Context]), webView, self),
      setObjectField(webView, self, webViewField),
      ...callSetter(webView, WebView, 'setBackgroundColor', TRANSPARENT_COLOR),
      ...callSetter(webView, WebView, 'setKeepScreenOn', true),
      createInstance(value, AssetClient),
      invokeMethod(
        'direct',
        referenceMethod(AssetClient, CONSTRUCTOR_NAME, [Activity]),
        value,
        self,
      ),
      invokeMethod(
        'virtual',
        referenceMethod(WebView, 'setWebViewClient', [WebViewClient]),
        webView,
        value,
      ),

      invokeMethod('virtual', referenceMethod(WebView, 'getSettings', [], WebSettings), webView),
      moveResultObject(settings),
      ...callSetter(settings, WebSettings, 'setJavaScriptEnabled', true),
      ...callSetter(settings, WebSettings, 'setDomStorageEnabled', true),
      ...callSetter(settings, WebSettings, 'setAllowFileAccess', false),
      ...callSetter(settings, WebSettings, 'setMediaPlaybackRequiresUserGesture', false),

      // Android draws edge to edge, so a frame pads the game clear of cutouts and the keyboard.
      createInstance(frame, FrameLayout),
      invokeMethod(
        'direct',
        referenceMethod(FrameLayout, CONSTRUCTOR_NAME, [Context]),
        frame,
        self,
      ),
      ...callSetter(frame, FrameLayout, 'setFitsSystemWindows', true),
      invokeMethod('virtual', referenceMethod(FrameLayout, 'addView', [View]), frame, webView),
      invokeMethod('virtual', referenceMethod(Activity, 'setContentView', [View]), self, frame),

      loadString(value, `https://${ASSET_HOST}/index.html`),
      invokeMethod(
        'virtual',
        referenceMethod(WebView, 'loadUrl', [JAVA_TYPES.String]),
        webView,
        value,
      ),
      invokeMethod('virtual', registerBackCallbackMethod, self),
      returnVoid(),
    ],
  };
}

/** With predictive Back, Android calls a registered callback instead of `onBackPressed`. */
function defineRegisterBackCallback(): DexMethod {
  const [first, second, callback, self] = [0, 1, 2, 3];
  return {
    reference: registerBackCallbackMethod,
    localCount: 3,
    statements: [
      getStaticField(first, { classType: BuildVersion, name: 'SDK_INT', type: 'I' }),
      loadInteger(second, PREDICTIVE_BACK_SDK_VERSION),
      branchIfLess(first, second, 'end'),
      createInstance(callback, BackCallback),
      invokeMethod(
        'direct',
        referenceMethod(BackCallback, CONSTRUCTOR_NAME, [Activity]),
        callback,
        self,
      ),
      invokeMethod(
        'virtual',
        referenceMethod(Activity, 'getOnBackInvokedDispatcher', [], OnBackInvokedDispatcher),
        self,
      ),
      moveResultObject(first),
      loadInteger(second, DEFAULT_BACK_PRIORITY),
      invokeMethod(
        'interface',
        referenceMethod(OnBackInvokedDispatcher, 'registerOnBackInvokedCallback', [
          'I',
          OnBackInvokedCallback,
        ]),
        first,
        second,
        callback,
      ),
      { label: 'end' },
      returnVoid(),
    ],
  };
}

/** Offers Back to the game, whose answer arrives in `onReceiveValue`. */
function defineOnBackPressed(): DexMethod {
  const [webView, script, self] = [0, 1, 2];
  return {
    reference: referenceMethod(GameActivity, 'onBackPressed'),
    localCount: 2,
    statements: [
      getObjectField(webView, self, webViewField),
      loadString(script, BACK_SCRIPT),
      invokeMethod(
        'virtual',
        referenceMethod(WebView, 'evaluateJavascript', [JAVA_TYPES.String, ValueCallback]),
        webView,
        script,
        self,
      ),
      returnVoid(),
    ],
  };
}

/** Leaves the game unless it handled Back. */
function defineOnReceiveValue(): DexMethod {
  const [value, self, answer] = [0, 1, 2];
  return {
    reference: referenceMethod(GameActivity, 'onReceiveValue', [JAVA_TYPES.Object]),
    localCount: 1,
    statements: [
      loadString(value, 'true'),
      invokeMethod(
        'virtual',
        referenceMethod(JAVA_TYPES.String, 'equals', [JAVA_TYPES.Object], 'Z'),
        value,
        answer,
      ),
      moveResult(value),
      branchIfZero(value, 'leave'),
      returnVoid(),
      { label: 'leave' },
      loadInteger(value, 1),
      invokeMethod('virtual', referenceMethod(Activity, 'moveTaskToBack', ['Z'], 'Z'), self, value),
      returnVoid(),
    ],
  };
}

/** Hides the system bars, which Android shows again whenever the window loses focus. */
function defineOnWindowFocusChanged(): DexMethod {
  const [webView, flags, self, hasFocus] = [0, 1, 2, 3];
  return {
    reference: referenceMethod(GameActivity, 'onWindowFocusChanged', ['Z']),
    localCount: 2,
    statements: [
      invokeMethod(
        'super',
        referenceMethod(Activity, 'onWindowFocusChanged', ['Z']),
        self,
        hasFocus,
      ),
      getObjectField(webView, self, webViewField),
      loadInteger(flags, IMMERSIVE_FLAGS),
      invokeMethod(
        'virtual',
        referenceMethod(WebView, 'setSystemUiVisibility', ['I']),
        webView,
        flags,
      ),
      returnVoid(),
    ],
  };
}

function defineLifecycleMethod(name: string, webViewMethodName: string): DexMethod {
  const [webView, self] = [0, 1];
  return {
    reference: referenceMethod(GameActivity, name),
    localCount: 1,
    statements: [
      invokeMethod('super', referenceMethod(Activity, name), self),
      getObjectField(webView, self, webViewField),
      invokeMethod('virtual', referenceMethod(WebView, webViewMethodName), webView),
      returnVoid(),
    ],
  };
}

/** The app's only Activity: a full-screen WebView. */
export const gameActivityClass: DexClass = {
  type: GameActivity,
  superType: Activity,
  interfaceTypes: [ValueCallback],
  fields: [webViewField],
  methods: [
    defineConstructor(GameActivity, Activity, []),
    defineOnCreate(),
    defineRegisterBackCallback(),
    defineOnBackPressed(),
    defineOnReceiveValue(),
    defineOnWindowFocusChanged(),
    defineLifecycleMethod('onResume', 'onResume'),
    defineLifecycleMethod('onPause', 'onPause'),
    defineLifecycleMethod('onDestroy', 'destroy'),
  ],
};
