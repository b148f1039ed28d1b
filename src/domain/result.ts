/** The outcome of an operation that can fail in an expected way. `reason` is a code, not a message. */
export type Result<Value, Reason extends string> = Success<Value> | Failure<Reason>;

interface Success<Value> {
  isOk: true;
  value: Value;
}

interface Failure<Reason extends string> {
  isOk: false;
  reason: Reason;
}

export function createSuccess<Value>(value: Value): Success<Value> {
  return { isOk: true, value };
}

export function createFailure<Reason extends string>(reason: Reason): Failure<Reason> {
  return { isOk: false, reason };
}
