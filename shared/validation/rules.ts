import 'reflect-metadata';
import { type ClassConstructor, Expose, Transform, Type } from 'class-transformer';
import { isBoolean, isInt, isObject, isUUID, ValidateBy, ValidateNested } from 'class-validator';
import type { Range } from '../limits';
import { isStorable, textLength } from '../text';
import type { Rule } from './wording';

export interface Problem {
  rule: Rule;
  values?: Partial<Range> & { options?: string };
}

interface ListOptions {
  each?: boolean;
}

const within = (count: number, { min, max }: Range) => count >= min && count <= max;

export function All(...decorators: PropertyDecorator[]): PropertyDecorator {
  return (target, property) => decorators.forEach(decorate => decorate(target, property));
}

function Check(problem: Problem, validate: (value: unknown) => boolean, list?: ListOptions) {
  return All(
    Expose(),
    ValidateBy(
      { name: problem.rule, validator: { validate } },
      { ...list, message: problem.rule, context: problem },
    ),
  );
}

export const CheckText = (
  problem: Problem,
  passes: (text: string) => boolean,
  list?: ListOptions,
) => Check(problem, value => typeof value === 'string' && passes(value), list);

/** Converts typed or query-string text, and leaves any other value for the checks to refuse. */
export const FromText = (convert: (text: string) => unknown) =>
  Transform(({ value }: { value: unknown }) =>
    typeof value === 'string' ? convert(value) : value,
  );

const Storable = (list?: ListOptions) =>
  Check({ rule: 'characters' }, value => typeof value !== 'string' || isStorable(value), list);

export const TextOf = (length: Range, list?: ListOptions) =>
  All(
    FromText(text => text.normalize().trim()),
    Storable(list),
    CheckText(
      { rule: length.min > 0 ? 'length' : 'maxLength', values: length },
      text => within(textLength(text), length),
      list,
    ),
  );

export const WholeNumber = (range: Range) =>
  Check(
    { rule: 'wholeNumber', values: range },
    value => isInt(value) && within(Number(value), range),
  );

export const OneOf = (options: readonly string[], list?: ListOptions) =>
  CheckText(
    { rule: 'oneOf', values: { options: options.join(', ') } },
    text => options.includes(text),
    list,
  );

export const ListOf = (size: Range) =>
  Check(
    { rule: size.min === size.max ? 'exactList' : 'list', values: size },
    value => Array.isArray(value) && within(value.length, size),
  );

export const isId = (text: string) => isUUID(text, 'loose');

export const Id = (list?: ListOptions) =>
  All(
    FromText(text => text.toLowerCase()),
    CheckText({ rule: 'id' }, isId, list),
  );

export const YesOrNo = () => Check({ rule: 'yesOrNo' }, isBoolean);

export const Nested = (shape: ClassConstructor<object>) =>
  All(
    Type(() => shape),
    Check({ rule: 'object' }, isObject),
    ValidateNested(),
  );
