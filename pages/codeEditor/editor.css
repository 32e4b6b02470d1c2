/* The custom properties are the app's theme colours. `body` outranks CodeMirror's base theme. */

@font-face {
  font-family: 'JetBrains Mono';
  src: url('@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: none;
}

body .cm-editor {
  height: 100%;
  color: var(--text);
  background: var(--background);
}
body .cm-editor.cm-focused {
  outline: none;
}
body .cm-editor .cm-scroller {
  font-family: 'JetBrains Mono', monospace;
  font-variant-ligatures: none;
  line-height: 1.7;
  overscroll-behavior: none;
}
body .cm-editor .cm-content {
  padding: 8px 0 96px;
  caret-color: var(--accent);
}
body .cm-editor .cm-line {
  padding: 0 8px 0 calc(4px + var(--hanging-indent, 0px));
  text-indent: calc(-1 * var(--hanging-indent, 0px));
}
body .cm-editor .cm-line * {
  text-indent: 0;
}
body .cm-editor ::selection {
  background: var(--selection);
}

body .cm-editor .cm-gutters {
  border: none;
  color: var(--mutedText);
  background: var(--background);
}
body .cm-editor .cm-lineNumbers .cm-gutterElement {
  min-width: 2ch;
  box-sizing: content-box;
  padding: 0 6px 0 8px;
}
body .cm-editor .cm-activeLine,
body .cm-editor .cm-activeLineGutter {
  background: var(--activeLine);
}
body .cm-editor .cm-activeLineGutter {
  color: var(--text);
}
body .cm-editor .error-line {
  background: var(--errorFill);
}
body .cm-editor .cm-gutterElement.error-line {
  color: var(--error);
}

body .cm-editor.cm-focused .cm-matchingBracket {
  border-radius: 3px;
  outline: 1px solid var(--outline);
  background: var(--selectedFill);
}
body .cm-editor.cm-focused .cm-nonmatchingBracket {
  color: var(--error);
  background: none;
}
body .cm-editor .cm-specialChar {
  color: var(--error);
}

body .cm-editor .cm-panels {
  border: none;
}
body .cm-editor .cm-searchMatch {
  border-radius: 3px;
  background: var(--searchMatch);
}
body .cm-editor .cm-searchMatch-selected {
  outline: 1.5px solid var(--warning);
}

body .cm-editor .cm-lintRange {
  padding: 0;
  background: none;
  text-decoration: underline wavy var(--error);
  text-decoration-skip-ink: none;
  text-underline-offset: 3px;
}
body .cm-editor .cm-lintRange-warning {
  text-decoration-color: var(--warning);
}
body .cm-editor .cm-lintPoint::after {
  border-bottom-color: var(--error);
}
