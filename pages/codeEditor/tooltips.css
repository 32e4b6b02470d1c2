@font-face {
  font-family: Poppins;
  src: url('@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf');
}
@font-face {
  font-family: Rubik;
  src: url('@expo-google-fonts/rubik/400Regular/Rubik_400Regular.ttf');
}

body .cm-editor .cm-tooltip {
  box-sizing: border-box;
  max-width: min(440px, 100vw - 16px);
  overflow: hidden;
  border: 1px solid var(--outline);
  border-radius: 12px;
  color: var(--text);
  background: var(--card);
  box-shadow: 0 6px 24px var(--shadow);
  font:
    13px/1.5 'JetBrains Mono',
    monospace;
  font-variant-ligatures: none;
}

.help-text,
body .cm-editor .cm-diagnostic {
  font:
    12px/18px Poppins,
    Rubik,
    sans-serif;
}
:is(:lang(ru), :lang(ar)) :is(.help-text, .cm-editor .cm-diagnostic) {
  font-family: Rubik, sans-serif;
}
.help-text {
  color: var(--mutedText);
}
.help-signature {
  font-size: 12px;
  overflow-wrap: anywhere;
}

body .cm-editor .cm-diagnostic {
  margin: 0;
  padding: 8px 12px;
  border: none;
  unicode-bidi: plaintext;
}

.signature-help {
  display: grid;
  gap: 2px;
  padding: 8px 12px;
}
.active-parameter {
  color: var(--accent);
  text-decoration: underline;
  text-underline-offset: 3px;
}
.overload-number {
  margin-right: 8px;
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--raised);
}

body .cm-editor .cm-tooltip.cm-tooltip-autocomplete {
  display: flex;
  flex-direction: column;
  width: 320px;
}
body .cm-editor .cm-tooltip.cm-tooltip-autocomplete > ul {
  min-width: 0;
  min-height: 44px;
  height: auto;
  max-width: none;
  max-height: 198px;
  font-family: inherit;
}
body .cm-editor .cm-tooltip.cm-tooltip-autocomplete > ul > li {
  padding: 0 12px;
  line-height: 44px;
}
body .cm-editor .cm-tooltip.cm-tooltip-autocomplete > ul > li[aria-selected] {
  color: inherit;
  background: var(--selectedFill);
}
body .cm-editor .cm-completionMatchedText {
  color: var(--accent);
  text-decoration: none;
}
body .cm-editor .cm-completionDetail {
  margin: 0;
  color: var(--mutedText);
  font-size: 11.5px;
  font-style: normal;
}

body .cm-editor .cm-tooltip.cm-completionInfo {
  position: static;
  flex: none;
  width: auto;
  max-width: none;
  padding: 9px 12px;
  border: none;
  border-top: 1px solid var(--border);
  border-radius: 0;
  box-shadow: none;
  white-space: normal;
}

.completion-icon {
  margin-right: 10px;
  color: var(--accent);
}
.completion-icon svg {
  width: 15px;
  height: 15px;
  vertical-align: -3px;
}
.completion-icon-method {
  color: var(--syntaxCall);
}
.completion-icon-type,
.completion-icon-namespace {
  color: var(--syntaxType);
}
.completion-icon-keyword {
  color: var(--syntaxKeyword);
}
.completion-icon-constant {
  color: var(--syntaxNumber);
}
