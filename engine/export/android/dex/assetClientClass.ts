import { defineConstructor } from './defineConstructor';
import {
  CONSTRUCTOR_NAME,
  type DexClass,
  type DexMethod,
  referenceMethod,
  type Statement,
} from './dexModel';
import {
  branchIfZero,
  createInstance,
  getObjectField,
  invokeMethod,
  loadInteger,
  loadString,
  moveResult,
  moveResultObject,
  returnObject,
  returnValue,
} from './instructions';
import { JAVA_TYPES } from './javaTypes';

const {
  Activity,
  AssetClient,
  AssetManager,
  InputStream,
  IOException,
  RenderProcessGoneDetail,
  Uri,
  WebResourceRequest,
  WebResourceResponse,
  WebView,
  WebViewClient,
} = JAVA_TYPES;
const STRING = JAVA_TYPES.String;

/** Reserved for apps' own assets. An https origin gives the game a lasting localStorage. */
export const ASSET_HOST = 'appassets.androidplatform.net';
/** The directory below `assets/` that holds the web game. */
export const GAME_ASSET_DIRECTORY = 'game';

const activityField = { classType: AssetClient, name: 'activity', type: Activity };

/** Answers requests to ASSET_HOST from the APK. Returns null for other hosts and missing files. */
function defineShouldInterceptRequest(): DexMethod {
  const [uri, path, text, result, stream, mimeType, self, , request] = [0, 1, 2, 3, 4, 5, 6, 7, 8];
  const selectMimeType = (extension: string, value: string): Statement[] => [
    loadString(text, extension),
    invokeMethod('virtual', referenceMethod(STRING, 'endsWith', [STRING], 'Z'), path, text),
    moveResult(result),
    branchIfZero(result, extension),
    loadString(mimeType, value),
    { label: extension },
  ];
  return {
    reference: referenceMethod(
      AssetClient,
      'shouldInterceptRequest',
      [WebView, WebResourceRequest],
      WebResourceResponse,
    ),
    localCount: 6,
    tryBlock: {
      startLabel: 'open',
      endLabel: 'opened',
      handlerLabel: 'decline',
      exceptionType: IOException,
    },
    statements: [
      // if (!ASSET_HOST.equals(request.getUrl().getHost())) return null;
      invokeMethod('interface', referenceMethod(WebResourceRequest, 'getUrl', [], Uri), request),
      moveResultObject(uri),
      invokeMethod('virtual', referenceMethod(Uri, 'getHost', [], STRING), uri),
      moveResultObject(result),
      loadString(text, ASSET_HOST),
      invokeMethod(
        'virtual',
        referenceMethod(STRING, 'equals', [JAVA_TYPES.Object], 'Z'),
        text,
        result,
      ),
      moveResult(result),
      branchIfZero(result, 'decline'),

      // stream = activity.getAssets().open(GAME_ASSET_DIRECTORY + uri.getPath());
      invokeMethod('virtual', referenceMethod(Uri, 'getPath', [], STRING), uri),
      moveResultObject(path),
      loadString(text, GAME_ASSET_DIRECTORY),
      invokeMethod('virtual', referenceMethod(STRING, 'concat', [STRING], STRING), text, path),
      moveResultObject(path),
      getObjectField(result, self, activityField),
      invokeMethod('virtual', referenceMethod(Activity, 'getAssets', [], AssetManager), result),
      moveResultObject(result),
      { label: 'open' },
      invokeMethod(
        'virtual',
        referenceMethod(AssetManager, 'open', [STRING], InputStream),
        result,
        path,
      ),
      moveResultObject(stream),
      { label: 'opened' },

      // return new WebResourceResponse(mimeType, "UTF-8", stream);
      loadString(mimeType, 'application/octet-stream'),
      ...selectMimeType('.html', 'text/html'),
      ...selectMimeType('.js', 'text/javascript'),
      loadString(text, 'UTF-8'),
      createInstance(result, WebResourceResponse),
      invokeMethod(
        'direct',
        referenceMethod(WebResourceResponse, CONSTRUCTOR_NAME, [STRING, STRING, InputStream]),
        result,
        mimeType,
        text,
        stream,
      ),
      returnObject(result),

      { label: 'decline' },
      loadInteger(result, 0),
      returnObject(result),
    ],
  };
}

/** Restarts the game when the WebView's process dies. Returning false would end the app. */
function defineOnRenderProcessGone(): DexMethod {
  const [value, self] = [0, 1];
  return {
    reference: referenceMethod(
      AssetClient,
      'onRenderProcessGone',
      [WebView, RenderProcessGoneDetail],
      'Z',
    ),
    localCount: 1,
    statements: [
      getObjectField(value, self, activityField),
      invokeMethod('virtual', referenceMethod(Activity, 'recreate'), value),
      loadInteger(value, 1),
      returnValue(value),
    ],
  };
}

/** The WebViewClient that serves the game from the APK's assets. */
export const assetClientClass: DexClass = {
  type: AssetClient,
  superType: WebViewClient,
  interfaceTypes: [],
  fields: [activityField],
  methods: [
    defineConstructor(AssetClient, WebViewClient, [activityField]),
    defineShouldInterceptRequest(),
    defineOnRenderProcessGone(),
  ],
};
