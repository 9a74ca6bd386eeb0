import { type ClassConstructor, plainToInstance } from 'class-transformer';
import { validateSync, type ValidationError } from 'class-validator';
import type { Problem } from './rules';

export interface CheckedPayload<Payload> {
  payload: Payload;
  /** By field; a nested field reads `filter.notes`. */
  problems: Record<string, Problem>;
}

function problemsOf(errors: ValidationError[], prefix = ''): [string, Problem][] {
  return errors.flatMap(({ property, contexts = {}, children = [] }) => {
    const [problem] = Object.values<Problem>(contexts);
    return problem ? [[prefix + property, problem]] : problemsOf(children, `${property}.`);
  });
}

/** Cleans plain input and checks it against a payload class. Unknown fields are dropped. */
export function checkPayload<Payload extends object>(
  shape: ClassConstructor<Payload>,
  input: object,
): CheckedPayload<Payload> {
  const payload = plainToInstance(shape, input, {
    excludeExtraneousValues: true,
    exposeDefaultValues: true,
  });
  const errors = validateSync(payload, { stopAtFirstError: true });
  return { payload, problems: Object.fromEntries(problemsOf(errors)) };
}
