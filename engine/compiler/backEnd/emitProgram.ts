import type { IrClass, IrField, IrFunction, IrProgram, IrScript, Statement } from '../ir/nodes';
import { createAssignment, evaluate, readField, readVariable } from '../ir/builders';
import type { ProgramCode } from '../programInterface';
import { CostAnalysis } from './CostSummary';
import { emitLiteral } from './emitLiteral';
import { FunctionEmitter } from './FunctionEmitter';
import { POLL_INTERVAL } from './LoopEmitter';
import { CONSTRUCTED_OBJECT, ProgramSymbols } from './ProgramSymbols';

function listFields(irClass: IrClass): IrField[] {
  return irClass.base ? [...listFields(irClass.base), ...irClass.fields] : irClass.fields;
}

function emitJson(value: unknown): string {
  return `JSON.parse(${emitLiteral(JSON.stringify(value))})`;
}

class ProgramEmitter {
  private readonly symbols = new ProgramSymbols();
  private readonly functionEmitters = new Map<IrFunction, FunctionEmitter>();
  private readonly constructors = new Map<IrClass, FunctionEmitter>();
  private readonly copyFunctions = new Map<IrClass, string>();
  /** In an order in which each class follows its base. */
  private readonly classDefinitions: string[] = [];

  emitProgram(program: IrProgram): ProgramCode {
    const { symbols } = this;
    const exports = this.emitExports(program);
    this.emitReachedDeclarations();
    const analysis = new CostAnalysis(
      (target) => this.functionEmitters.get(target)?.expressions.cost,
    );
    const constructors = [...this.constructors].map(([irClass, emitter]) =>
      emitter.emitFunction(symbols.classes.getName(irClass), analysis),
    );
    const functions = [...this.functionEmitters].map(([target, emitter]) =>
      emitter.emitFunction(symbols.functions.getName(target), analysis),
    );
    const globals = [...symbols.globals.entries].map(([variable, name]) => {
      const value = emitLiteral(variable.initialValue ?? null);
      return variable.isAddressTaken ? `const ${name}={value:${value}};` : `var ${name}=${value};`;
    });
    return [
      `"use strict";var calls=${POLL_INTERVAL};`,
      ...[...symbols.libraryFunctions.entries].map(
        ([key, name]) => `const ${name}=linker.getLibraryFunction(${emitLiteral(key)});`,
      ),
      ...[...symbols.gameplayFunctions.entries].map(
        ([key, name]) => `const ${name}=linker.getGameplayFunction(${emitLiteral(key)});`,
      ),
      ...globals,
      ...constructors,
      ...this.copyFunctions.values(),
      ...functions,
      ...this.classDefinitions,
      `return{${exports},locations:JSON.parse(${symbols.emitLocations()})};`,
    ].join('\n');
  }

  private emitExports({ scripts, nativeClasses = {}, ...entryPoints }: IrProgram): string {
    const { functions, classes } = this.symbols;
    const emitScript = ({ origin, create, handlers }: IrScript) => {
      const handlerList = handlers.map(
        ({ eventKey, filters, target }) =>
          `{eventKey:${emitLiteral(eventKey)},filters:${emitJson(filters)},canWait:${!!target.isGenerator},invoke:${functions.getName(target)}}`,
      );
      return `{origin:${emitJson(origin)},create:${functions.getName(create)},handlers:[${handlerList.join(',')}]}`;
    };
    const nativeList = Object.entries(nativeClasses).map(
      ([kind, irClass]) => `${kind}:${classes.getName(irClass)}.prototype`,
    );
    return [
      `scripts:[${scripts.map(emitScript).join(',')}]`,
      `nativeClasses:{${nativeList.join(',')}}`,
      ...Object.entries(entryPoints).flatMap(([name, target]) =>
        target ? [`${name}:${functions.getName(target)}`] : [],
      ),
    ].join(',');
  }

  /** Emitting a declaration names others, so this repeats until every named one is emitted. */
  private emitReachedDeclarations(): void {
    const { functions, classes, copiedClasses } = this.symbols;
    while (
      this.functionEmitters.size < functions.entries.size ||
      this.constructors.size < classes.entries.size ||
      this.copyFunctions.size < copiedClasses.entries.size
    ) {
      for (const target of functions.entries.keys()) {
        if (!this.functionEmitters.has(target))
          this.functionEmitters.set(target, new FunctionEmitter(this.symbols, target));
      }
      for (const irClass of copiedClasses.entries.keys()) this.emitCopyFunction(irClass);
      for (const irClass of classes.entries.keys()) this.emitClass(irClass);
    }
  }

  private emitClass(irClass: IrClass): void {
    if (this.constructors.has(irClass)) return;
    const { symbols } = this;
    const name = symbols.classes.getName(irClass);
    if (irClass.base) this.emitClass(irClass.base);

    const body: Statement[] = listFields(irClass).map(({ member, initialValue }) =>
      evaluate(createAssignment(readField(readVariable(CONSTRUCTED_OBJECT), member), initialValue)),
    );
    this.constructors.set(irClass, new FunctionEmitter(symbols, { parameters: [], body }));

    const members = [
      ...[irClass, ...irClass.interfaces].map(
        (supertype) => `${symbols.classMarkers.getName(supertype)}:true`,
      ),
      ...[...irClass.virtualMethods].map(
        ([selector, target]) =>
          `${symbols.getMemberName(selector)}:${symbols.functions.getName(target)}`,
      ),
    ];
    const base = irClass.base ? symbols.classes.getName(irClass.base) : 'null';
    this.classDefinitions.push(
      `${symbols.getLibraryName('defineClass')}(${name},${base},${emitLiteral(irClass.name)},{${members.join(',')}});`,
    );
  }

  private emitCopyFunction(irClass: IrClass): void {
    if (this.copyFunctions.has(irClass)) return;
    const { symbols } = this;
    const assignments = listFields(irClass).map(({ member, valueClass }) => {
      const field = symbols.getMemberName(member);
      const value = `source.${field}`;
      return `copy.${field}=${valueClass && !valueClass.isImmutable ? `${value}&&${symbols.copiedClasses.getName(valueClass)}(${value})` : value};`;
    });
    this.copyFunctions.set(
      irClass,
      `function ${symbols.copiedClasses.getName(irClass)}(source){const copy=new ${symbols.classes.getName(irClass)}();${assignments.join('')}return copy}`,
    );
  }
}

/** Returns the body of a function that takes a `Linker` and returns a `LinkedProgram`. */
export function emitProgram(program: IrProgram): ProgramCode {
  return new ProgramEmitter().emitProgram(program);
}
