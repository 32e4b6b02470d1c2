import isDeepEqual from 'fast-deep-equal';

import { convertToNumber, convertToText } from '../../runtime/Variable';
import { clamp, createVector, getSmoothingFraction, interpolate } from '../../runtime/vectorMath';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import {
  declareDuration,
  declareNumber,
  DEFAULT_SCORE_NAME,
  POSITIVE,
  VARIABLE_REFERENCE,
} from '../shared/parameters';

const declaration = declareBehavior({
  key: 'variableBinding',
  icon: 'variable',
  category: 'gameRules',
  properties: {
    variable: VARIABLE_REFERENCE,
    // {value} is the value, {max} is maxValue, and {time} is the value as minutes and seconds.
    format: { type: 'text', default: '{value}' },
    maxValue: declareNumber(100, undefined, { ...POSITIVE, step: 1 }),
    smoothing: declareDuration(0),
  },
});

/** Smoothing ends once it is this close. */
const SETTLED_DIFFERENCE = 0.005;

const scale = createVector();

function formatTime(seconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(seconds));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

function formatText(format: string, value: unknown, maxValue: number, seconds: number): string {
  return format.replace(/\{(value|max|time)\}/g, (_, name: string) =>
    name === 'time' ? formatTime(seconds) : convertToText(name === 'max' ? maxValue : value),
  );
}

/**
 * What it shows depends on the element: a bar widget fills, a text shows `format`, an element with
 * children shows that many of them, and any other element is scaled along x like a bar.
 */
export class VariableBinding extends Behavior<typeof declaration> {
  static readonly declaration = declaration;
  private shownValue: unknown;
  private fullScaleX = 1;
  /** The latest text, and what it was formatted from. Null after a change of parameters. */
  private text: string | null = null;
  private formattedValue: unknown;
  private formattedSeconds = 0;

  override start(): void {
    this.fullScaleX = this.entity.getScale(scale).x;
    this.updateForView(Infinity);
  }

  override onParameterChange(): void {
    this.shownValue = undefined;
    this.text = null;
  }

  override updateForView(deltaSeconds: number): void {
    const { params, shownValue } = this;
    const value = this.findVariable(params.variable ?? DEFAULT_SCORE_NAME)?.value;
    if (value === undefined || (value === shownValue && !Array.isArray(value))) return;
    const isSmoothing =
      typeof value === 'number' &&
      typeof shownValue === 'number' &&
      Math.abs(value - shownValue) > SETTLED_DIFFERENCE;
    this.shownValue = isSmoothing
      ? interpolate(shownValue, value, getSmoothingFraction(params.smoothing, deltaSeconds))
      : value;
    const number = Array.isArray(value) ? value.length : convertToNumber(this.shownValue);
    this.show(number, Number.isInteger(value) ? Math.round(number) : this.shownValue);
  }

  private show(number: number, textValue: unknown): void {
    const { entity } = this;
    const { maxValue } = this.params;
    const widget = entity.getProp('widget');
    if (widget === 'progressBar' || widget === 'slider') {
      entity.setProp('maxValue', maxValue);
      entity.setProp('value', clamp(number, 0, maxValue));
    } else if (
      widget === 'text' ||
      widget === 'button' ||
      entity.getProp('appearance') === 'text'
    ) {
      entity.setProp('text', this.getText(textValue, Math.floor(number)));
    } else if (entity.children.length > 0) {
      for (let index = 0; index < entity.children.length; index += 1)
        entity.children[index].setVisible(index < Math.round(number));
    } else {
      entity.getScale(scale).x = this.fullScaleX * clamp(number / maxValue, 0, 1);
      entity.setScale(scale);
    }
  }

  /** A list and a smoothed number are shown in each step, mostly with the same text. */
  private getText(value: unknown, seconds: number): string {
    const isCurrent = seconds === this.formattedSeconds && isDeepEqual(value, this.formattedValue);
    if (this.text === null || !isCurrent) {
      this.text = formatText(this.params.format, value, this.params.maxValue, seconds);
      this.formattedValue = Array.isArray(value) ? [...value] : value;
      this.formattedSeconds = seconds;
    }
    return this.text;
  }
}
