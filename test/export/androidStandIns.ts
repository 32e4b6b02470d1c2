import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

// Minimal classes of our own with the signatures that the DEX calls, so that a JVM can verify and
// run it. They show that the bytecode is well formed, not that Android behaves like them.

const printCall = (name, type = '') =>
  `public void ${name}(${type && `${type} value`}) { System.out.println("${name}${type ? ' " + value' : '"'}); }`;

const DECLARATIONS = {
  'android.os.Bundle': 'class Bundle {}',
  'android.os.Build': 'class Build { public static class VERSION { public static int SDK_INT; } }',
  'android.content.Context': 'class Context {}',
  'android.content.res.AssetManager':
    'class AssetManager { public InputStream open(String path) throws IOException { return new FileInputStream("assets/" + path); } }',
  'android.net.Uri':
    'record Uri(java.net.URI uri) { public String getHost() { return uri.getHost(); } public String getPath() { return uri.getPath(); } }',
  'android.view.View': `class View { public void setBackgroundColor(int color) {} public void setKeepScreenOn(boolean value) {} public void setFitsSystemWindows(boolean value) {} ${printCall('setSystemUiVisibility', 'int')} }`,
  'android.widget.FrameLayout':
    'class FrameLayout extends View { public FrameLayout(Context context) {} public void addView(View view) {} }',
  'android.window.OnBackInvokedCallback':
    'interface OnBackInvokedCallback { void onBackInvoked(); }',
  'android.window.OnBackInvokedDispatcher':
    'interface OnBackInvokedDispatcher { void registerOnBackInvokedCallback(int priority, OnBackInvokedCallback callback); }',
  'android.webkit.RenderProcessGoneDetail': 'class RenderProcessGoneDetail {}',
  'android.webkit.ValueCallback': 'interface ValueCallback { void onReceiveValue(Object value); }',
  'android.webkit.WebResourceRequest': 'interface WebResourceRequest { Uri getUrl(); }',
  'android.webkit.WebResourceResponse':
    'record WebResourceResponse(String mimeType, String encoding, InputStream stream) {}',
  'android.webkit.WebSettings': `class WebSettings { ${['setJavaScriptEnabled', 'setDomStorageEnabled', 'setAllowFileAccess', 'setMediaPlaybackRequiresUserGesture'].map((name) => printCall(name, 'boolean')).join(' ')} }`,
  'android.webkit.WebViewClient': `class WebViewClient {
    public WebResourceResponse shouldInterceptRequest(WebView view, WebResourceRequest request) { return null; }
    public boolean onRenderProcessGone(WebView view, RenderProcessGoneDetail detail) { return false; } }`,
  'android.webkit.WebView': `class WebView extends View {
    public static WebViewClient client;
    public static String scriptResult;
    public WebView(Context context) {}
    public WebSettings getSettings() { return new WebSettings(); }
    public void setWebViewClient(WebViewClient value) { client = value; }
    public void evaluateJavascript(String script, ValueCallback callback) { callback.onReceiveValue(scriptResult); }
    ${printCall('loadUrl', 'String')} ${printCall('onPause')} ${printCall('onResume')} ${printCall('destroy')} }`,
  'android.app.Activity': `class Activity extends Context {
    public OnBackInvokedCallback backCallback;
    public void onCreate(Bundle state) {} public void onResume() {} public void onPause() {} public void onDestroy() {}
    public void onBackPressed() {} public void onWindowFocusChanged(boolean hasFocus) {}
    public void setVolumeControlStream(int stream) {} public void setContentView(View view) {}
    public AssetManager getAssets() { return new AssetManager(); }
    public OnBackInvokedDispatcher getOnBackInvokedDispatcher() { return (priority, callback) -> backCallback = callback; }
    public boolean moveTaskToBack(boolean isAnyActivity) { System.out.println("moveTaskToBack"); return true; }
    ${printCall('recreate')} }`,
  'driver.Driver': `class Driver {
    /** Arguments: the SDK version, an action, and the action's value. */
    public static void main(String[] arguments) throws Exception {
      Build.VERSION.SDK_INT = Integer.parseInt(arguments[0]);
      Activity activity = (Activity) Class.forName("org.glowsmith.player.GameActivity").getConstructor().newInstance();
      activity.onCreate(null);
      switch (arguments[1]) {
        case "lifecycle" -> { activity.onResume(); activity.onWindowFocusChanged(true); activity.onPause(); activity.onDestroy(); }
        case "crash" -> System.out.println(WebView.client.onRenderProcessGone(null, null));
        case "back" -> {
          WebView.scriptResult = arguments[2];
          System.out.println(activity.backCallback == null ? "legacyBack" : "predictiveBack");
          if (activity.backCallback == null) activity.onBackPressed(); else activity.backCallback.onBackInvoked();
        }
        case "request" -> {
          WebResourceResponse response = WebView.client.shouldInterceptRequest(null, () -> new Uri(java.net.URI.create(arguments[2])));
          System.out.println(response == null ? "declined" : response.mimeType() + " " + response.stream().readAllBytes().length);
        }
      }
    } }`,
};

const getPackageName = (className) => className.slice(0, className.lastIndexOf('.'));

/** Writes the Java sources below `directory`, and returns their paths. */
export function writeAndroidStandIns(directory) {
  const imports = ['java.io.*', ...Object.keys(DECLARATIONS)]
    .map((name) => `import ${name};`)
    .join(' ');
  return Object.entries(DECLARATIONS).map(([className, declaration]) => {
    const path = join(directory, `${className.replaceAll('.', '/')}.java`);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, `package ${getPackageName(className)}; ${imports} public ${declaration}`);
    return path;
  });
}
