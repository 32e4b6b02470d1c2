import type { ValueType } from '../catalog/gameplayDeclarations';
import type { PropertyDeclaration } from '../catalog/propertyDeclarations';
import type { Diagnostic } from './diagnostics/DiagnosticList';
import type { SourceRange, SourceText } from './diagnostics/SourceFile';
import type { IrFunction, IrProgram } from './ir/nodes';

/** A function that code and blocks can both call. Values are represented as `ValueType` lists. */
export interface SharedSignature {
  /** A custom block's name as its creator typed it, or `Class.Method` for code. */
  name: string;
  parameters: { name: string; type: ValueType }[];
  returns: ValueType | null;
}

export interface SharedFunction extends SharedSignature {
  /**
   * Takes the calling script's element (or null) and then the parameters. Code waits for a custom
   * block that is a generator.
   */
  target: IrFunction;
}

export interface CompilationInput {
  /** Every file of one language. Front ends cache the syntax tree of a text that is unchanged. */
  files: readonly SourceText[];
  /** A `game` has the gameplay API and `Script` subclasses; a `console` program has a main function. */
  target: 'game' | 'console';
  /** Each target's `isGenerator` is final. Its body may be filled in later. */
  customBlocks?: readonly SharedFunction[];
}

export interface CompilationOutput {
  diagnostics: Diagnostic[];
  /** Null if any diagnostic is an error. */
  program: IrProgram | null;
  /** The public static methods that blocks can call. */
  exportedFunctions: SharedFunction[];
}

export interface SourcePosition {
  path: string;
  offset: number;
}

export interface SymbolDescription {
  name: string;
  kind:
    'keyword' | 'namespace' | 'type' | 'variable' | 'field' | 'property' | 'method' | 'constant';
  /** The declaration in the language's own syntax, such as `void Move(Vector3 offset)`. */
  signature: string;
  /** The catalog key of a gameplay member. Its help is the gameplay message `<key>.help`. */
  catalogKey?: string;
  /** The documentation comment of the creator's own declaration. */
  documentation?: string;
}

export interface CompletionList {
  /** Where the word that a completion replaces starts. The editor filters by that word. */
  start: number;
  /** `insertText` is absent if it equals the name. */
  items: (SymbolDescription & { insertText?: string })[];
}

export interface SignatureHelp {
  /** Each of `parameters` is a part of `signature`. */
  overloads: (SymbolDescription & { parameters: string[] })[];
  activeOverloadIndex: number;
  activeParameterIndex: number;
}

/** A public field. `ScriptAttachment.params` stores its value under `name`. */
export interface ScriptField {
  name: string;
  declaration: PropertyDeclaration;
}

export interface ApiReferenceSection {
  typeName: string;
  members: SymbolDescription[];
}

/** The compiler and language service of one language. No method throws because of a script's text. */
export interface LanguageFrontEnd {
  check(input: CompilationInput): Diagnostic[];
  compile(input: CompilationInput): CompilationOutput;
  listCompletions(input: CompilationInput, position: SourcePosition): CompletionList;
  /** Returns null outside an argument list. */
  getSignatureHelp(input: CompilationInput, position: SourcePosition): SignatureHelp | null;
  /** Returns null unless the name at `position` is declared in one of the input's files. */
  findDefinition(input: CompilationInput, position: SourcePosition): SourceRange | null;
  /** Returns null if the file has no `Script` subclass that can be attached to an element. */
  listScriptFields(input: CompilationInput, path: string): ScriptField[] | null;
  listExportedFunctions(input: CompilationInput): SharedSignature[];
  /** The gameplay API as this language spells it. */
  listApiReference(): ApiReferenceSection[];
  /** Returns a working script whose class is named `className`. */
  createStarterScript(className: string): string;
}
