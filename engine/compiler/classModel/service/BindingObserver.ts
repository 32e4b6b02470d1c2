import type { Binder } from '../binding/Binder';
import type { LocalSymbol, Operand } from '../binding/operands';
import type { MemberReference, MethodSymbol } from '../symbols/members';
import type { DeclarationContext, TypeDefinition } from '../symbols/TypeDefinition';
import type { ArgumentSyntax, Identifier } from '../syntaxTree';
import type { Span } from '../../diagnostics/SourceFile';

/** How the language service watches the binder. A name can be visited more than once. */
export interface BindingObserver {
  /** `name` is looked up in a scope: that of `binder`, or outside a body only among types. */
  visitSimpleName?(context: DeclarationContext, name: Identifier, binder: Binder | null): void;
  /** `name` is looked up in `target`. */
  visitQualifiedName?(context: DeclarationContext, name: Identifier, target: Operand): void;
  visitReference?(
    context: DeclarationContext,
    name: Span,
    symbol: MemberReference | TypeDefinition | LocalSymbol,
  ): void;
  visitCall?(
    context: DeclarationContext,
    call: Span & { arguments: ArgumentSyntax[] },
    candidates: readonly MemberReference<MethodSymbol>[],
    isExtension: boolean,
  ): void;
}
